// Sortowanie pozycyjne: porządkuje liczby całkowite od najmłodszej cyfry.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

const BASE = 256;

function radixSort(values) {
  if (values.length === 0) {
    return;
  }
  // Kluczem jest odległość od minimum, więc nigdy nie jest on ujemny.
  const minimum = values.reduce((a, b) => Math.min(a, b));
  const maxKey = values.reduce((a, b) => Math.max(a, b)) - minimum;
  for (let weight = 1; weight <= maxKey; weight *= BASE) {
    sortByDigit(values, minimum, weight);
  }
}

function sortByDigit(values, minimum, weight) {
  const getDigit = value => Math.floor((value - minimum) / weight) % BASE;
  const counts = new Uint32Array(BASE);
  for (const value of values) {
    counts[getDigit(value)]++;
  }
  const positions = new Uint32Array(BASE);
  for (let digit = 1; digit < BASE; digit++) {
    positions[digit] = positions[digit - 1] + counts[digit - 1];
  }
  // Liczby o równych cyfrach zachowują kolejność z poprzedniego przebiegu.
  const buffer = values.slice();
  for (const value of buffer) {
    values[positions[getDigit(value)]++] = value;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  radixSort(values);
  console.log(values.join(' '));
}

main();
