// Numer PESEL: sprawdza poprawność, odczytuje datę urodzenia i płeć.
// Wejście: q, a potem q numerów w osobnych wierszach.
// Wyjście: dla każdego numeru data RRRR-MM-DD i płeć (K, M) albo NIE.
'use strict';

const fs = require('node:fs');

const WEIGHTS = [1, 3, 7, 9, 1, 3, 7, 9, 1, 3, 1];
const CENTURIES = [1900, 2000, 2100, 2200, 1800];

function hasValidChecksum(pesel) {
  const products = WEIGHTS.map((weight, i) => weight * Number(pesel[i]));
  return products.reduce((sum, product) => sum + product) % 10 === 0;
}

function parsePesel(pesel) {
  if (!/^\d{11}$/.test(pesel) || !hasValidChecksum(pesel)) {
    return null;
  }
  // Iloraz z dzielenia kodu przez 20 wskazuje stulecie, a reszta miesiąc.
  const monthCode = Number(pesel.slice(2, 4));
  const century = CENTURIES[Math.floor(monthCode / 20)];
  const year = century + Number(pesel.slice(0, 2));
  const monthIndex = (monthCode % 20) - 1;
  const day = Number(pesel.slice(4, 6));
  const birthDate = new Date(Date.UTC(year, monthIndex, day));
  // Date nie zgłasza błędu, tylko przenosi złą datę do innego miesiąca.
  if (birthDate.getUTCMonth() !== monthIndex) {
    return null;
  }
  return {birthDate, sex: Number(pesel[9]) % 2 === 0 ? 'K' : 'M'};
}

function formatPerson({birthDate, sex}) {
  return `${birthDate.toISOString().slice(0, 10)} ${sex}`;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (const pesel of tokens.slice(1)) {
    const person = parsePesel(pesel);
    console.log(person ? formatPerson(person) : 'NIE');
  }
}

main();
