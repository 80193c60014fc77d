// Numery NIP i REGON: sprawdza cyfry kontrolne liczone modulo 11.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: NIP, REGON albo NIE dla każdego wiersza.
'use strict';

const fs = require('node:fs');

const NIP_WEIGHTS = [6, 5, 7, 2, 3, 4, 5, 6, 7];
const REGON_WEIGHTS = [8, 9, 2, 3, 4, 5, 6, 7];
const LOCAL_WEIGHTS = [2, 4, 8, 5, 0, 9, 7, 3, 6, 1, 2, 4, 8];

function computeRemainder(digits, weights) {
  const products = weights.map((weight, i) => weight * Number(digits[i]));
  return products.reduce((sum, product) => sum + product) % 11;
}

function isValidNip(nip) {
  if (!/^\d{10}$/.test(nip)) {
    return false;
  }
  // Reszta 10 nie jest równa żadnej cyfrze, więc taki numer odpada.
  return computeRemainder(nip, NIP_WEIGHTS) === Number(nip[9]);
}

function hasRegonCheckDigit(regon, weights) {
  // REGON zapisuje resztę 10 jako 0.
  const expected = computeRemainder(regon, weights) % 10;
  return Number(regon[weights.length]) === expected;
}

function isValidRegon(regon) {
  // Numer jednostki lokalnej zaczyna się od pełnego numeru podmiotu.
  return (
    /^(\d{9}|\d{14})$/.test(regon) &&
    hasRegonCheckDigit(regon, REGON_WEIGHTS) &&
    (regon.length === 9 || hasRegonCheckDigit(regon, LOCAL_WEIGHTS))
  );
}

function main() {
  const [header, ...lines] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  for (const line of lines.slice(0, Number(header))) {
    const number = line.replace(/[ -]/g, '');
    if (isValidNip(number)) {
      console.log('NIP');
    } else {
      console.log(isValidRegon(number) ? 'REGON' : 'NIE');
    }
  }
}

main();
