// Dodawanie i odejmowanie dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: suma a + b, a pod nią różnica a - b.
'use strict';

const fs = require('node:fs');

function addBig(a, b) {
  const sum = [];
  let carry = 0;
  for (let i = 0; i < Math.max(a.length, b.length); i++) {
    // Za końcem krótszej liczby odczytujemy zera.
    const column = (a[i] ?? 0) + (b[i] ?? 0) + carry;
    sum.push(column % 10);
    carry = Math.floor(column / 10);
  }
  if (carry > 0) {
    sum.push(carry);
  }
  return sum;
}

// Wymaga, aby a >= b.
function subtractBig(a, b) {
  const difference = [];
  let borrow = 0;
  for (let i = 0; i < a.length; i++) {
    const column = a[i] - (b[i] ?? 0) - borrow;
    borrow = column < 0 ? 1 : 0;
    difference.push(column + 10 * borrow);
  }
  trimZeros(difference);
  return difference;
}

function isLess(a, b) {
  // Bez zer wiodących krótsza liczba jest zawsze mniejsza.
  if (a.length !== b.length) {
    return a.length < b.length;
  }
  const index = a.findLastIndex((digit, i) => digit !== b[i]);
  return index >= 0 && a[index] < b[index];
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

function formatNumber(digits) {
  return digits.toReversed().join('');
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [a, b] = tokens.map(parseNumber);
  console.log(formatNumber(addBig(a, b)));
  if (isLess(a, b)) {
    console.log(`-${formatNumber(subtractBig(b, a))}`);
  } else {
    console.log(formatNumber(subtractBig(a, b)));
  }
}

main();
