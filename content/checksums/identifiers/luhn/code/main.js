// Algorytm Luhna: sprawdza cyfrę kontrolną, na przykład w numerze karty.
// Wejście: wiersz z numerem (spacje są pomijane).
// Wyjście: TAK, jeśli numer jest poprawny, w przeciwnym razie NIE.
'use strict';

const fs = require('node:fs');

// Zwraca sumę cyfr podwojonej cyfry: dla 7 jest to 1 + 4, czyli 14 - 9.
function doubleDigit(digit) {
  return digit < 5 ? 2 * digit : 2 * digit - 9;
}

function isLuhnValid(number) {
  const digits = number.replaceAll(' ', '');
  if (!/^\d{2,}$/.test(digits)) {
    return false;
  }
  let sum = 0;
  // Podwajamy co drugą cyfrę od końca, zaczynając od przedostatniej.
  for (let k = 1; k <= digits.length; k++) {
    const digit = Number(digits.at(-k));
    sum += k % 2 === 0 ? doubleDigit(digit) : digit;
  }
  return sum % 10 === 0;
}

function main() {
  const [line] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  console.log(isLuhnValid(line) ? 'TAK' : 'NIE');
}

main();
