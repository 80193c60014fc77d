// Zliczanie inwersji: liczy pary, w których większa liczba stoi wcześniej.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: liczba inwersji.
'use strict';

const fs = require('node:fs');

function countInversions(values) {
  // Sortujemy kopię, żeby nie zmienić danych.
  return sortAndCount([...values], new Array(values.length), 0, values.length);
}

// Sortuje fragment [start, end) i zwraca liczbę jego inwersji.
function sortAndCount(values, buffer, start, end) {
  if (end - start < 2) {
    return 0;
  }
  const middle = Math.floor((start + end) / 2);
  let inversions = sortAndCount(values, buffer, start, middle);
  inversions += sortAndCount(values, buffer, middle, end);

  for (let k = start; k < end; k++) {
    buffer[k] = values[k];
  }
  let i = start;
  let j = middle;
  for (let k = start; k < end; k++) {
    if (i < middle && (j === end || buffer[i] <= buffer[j])) {
      values[k] = buffer[i++];
    } else {
      values[k] = buffer[j++];
      // Cała reszta lewej połowy jest większa od tego elementu.
      inversions += middle - i;
    }
  }
  return inversions;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  console.log(countInversions(values));
}

main();
