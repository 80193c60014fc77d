// Dzielenie pisemne dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemna dzielna i nieujemny dzielnik w osobnych wierszach.
// Wyjście: iloraz, a pod nim reszta, albo BRAK dla dzielnika 0.
'use strict';

const fs = require('node:fs');

// Dzielnik b musi być dodatni i nie może mieć zer wiodących.
function divideBig(a, b) {
  const quotient = new Array(a.length).fill(0);
  const remainder = [0];
  for (let i = a.length - 1; i >= 0; i--) {
    // Nowa cyfra jedności przesuwa pozostałe, czyli mnoży je przez 10.
    remainder.unshift(a[i]);
    trimZeros(remainder);
    // Reszta jest mniejsza od 10 * b, więc odejmiemy najwyżej 9 razy.
    while (!isLess(remainder, b)) {
      subtractInPlace(remainder, b);
      quotient[i]++;
    }
  }
  trimZeros(quotient);
  return {quotient, remainder};
}

function isLess(a, b) {
  if (a.length !== b.length) {
    return a.length < b.length;
  }
  const index = a.findLastIndex((digit, i) => digit !== b[i]);
  return index >= 0 && a[index] < b[index];
}

function subtractInPlace(a, b) {
  let borrow = 0;
  for (let i = 0; i < a.length; i++) {
    const column = a[i] - (b[i] ?? 0) - borrow;
    borrow = column < 0 ? 1 : 0;
    a[i] = column + 10 * borrow;
  }
  trimZeros(a);
}

function trimZeros(digits) {
  while (digits.length > 1 && digits.at(-1) === 0) {
    digits.pop();
  }
}

function parseNumber(text) {
  const digits = Array.from(text, Number).reverse();
  trimZeros(digits);
  return digits;
}

function printNumber(digits) {
  console.log(digits.toReversed().join(''));
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [a, b] = tokens.map(parseNumber);
  if (b.every(digit => digit === 0)) {
    console.log('BRAK');
    return;
  }
  const {quotient, remainder} = divideBig(a, b);
  printNumber(quotient);
  printNumber(remainder);
}

main();
