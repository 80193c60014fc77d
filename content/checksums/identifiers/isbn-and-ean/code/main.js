// ISBN i EAN-13: sprawdza numery i zamienia ISBN-10 na ISBN-13.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: dla każdego numeru jego 13 cyfr albo NIE, gdy jest błędny.
'use strict';

const fs = require('node:fs');

// Korzysta tylko z dwunastu pierwszych cyfr.
function computeEanCheckDigit(digits) {
  let sum = 0;
  for (let i = 0; i < 12; i += 2) {
    sum += Number(digits[i]) + 3 * Number(digits[i + 1]);
  }
  return (10 - (sum % 10)) % 10;
}

function isValidEan13(ean) {
  return /^\d{13}$/.test(ean) && computeEanCheckDigit(ean) === Number(ean[12]);
}

function isValidIsbn10(isbn) {
  if (!/^\d{9}[\dX]$/i.test(isbn)) {
    return false;
  }
  // Jedyną dozwoloną literą jest końcowe X, które oznacza 10.
  const sum = [...isbn.toUpperCase()]
    .map(symbol => (symbol === 'X' ? 10 : Number(symbol)))
    .reduce((total, value, i) => total + (10 - i) * value, 0);
  return sum % 11 === 0;
}

function convertToIsbn13(isbn) {
  // Stary znak kontrolny pochodzi z innego wzoru, więc go odrzucamy.
  const digits = `978${isbn.slice(0, 9)}`;
  return `${digits}${computeEanCheckDigit(digits)}`;
}

function main() {
  const [header, ...lines] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  for (const line of lines.slice(0, Number(header))) {
    const number = line.replace(/[ -]/g, '');
    if (isValidIsbn10(number)) {
      console.log(convertToIsbn13(number));
    } else {
      console.log(isValidEan13(number) ? number : 'NIE');
    }
  }
}

main();
