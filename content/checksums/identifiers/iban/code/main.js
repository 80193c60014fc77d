// Numer IBAN: sprawdza format i cyfry kontrolne liczone modulo 97.
// Wejście: q, a potem q wierszy z numerami (spacje są pomijane).
// Wyjście: TAK albo NIE dla każdego numeru.
'use strict';

const fs = require('node:fs');

const POLISH_FORMAT = /^PL\d{26}$/;
const GENERAL_FORMAT = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;

function computeIbanRemainder(iban) {
  let remainder = 0;
  for (const symbol of iban.slice(4) + iban.slice(0, 4)) {
    // Litera ma wartość od 10 do 35, więc dopisuje dwie cyfry.
    const value = parseInt(symbol, 36);
    const multiplier = value < 10 ? 10 : 100;
    remainder = (remainder * multiplier + value) % 97;
  }
  return remainder;
}

function isValidIban(iban) {
  const format = iban.startsWith('PL') ? POLISH_FORMAT : GENERAL_FORMAT;
  if (!format.test(iban)) {
    return false;
  }
  // Cyfry 00, 01 i 99 mogą dać resztę 1, ale nie są nadawane.
  const check = Number(iban.slice(2, 4));
  return check >= 2 && check <= 98 && computeIbanRemainder(iban) === 1;
}

function main() {
  const [header, ...lines] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  for (const line of lines.slice(0, Number(header))) {
    const iban = line.replaceAll(' ', '').toUpperCase();
    console.log(isValidIban(iban) ? 'TAK' : 'NIE');
  }
}

main();
