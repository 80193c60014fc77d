// Sortowanie przez zliczanie: porządkuje liczby z wąskiego zakresu.
// Wejście: n, a potem n liczb całkowitych różniących się najwyżej o milion.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

function countingSort(values) {
  if (values.length === 0) {
    return [];
  }
  const minimum = values.reduce((a, b) => Math.min(a, b));
  const maximum = values.reduce((a, b) => Math.max(a, b));

  // Po odjęciu minimum także liczby ujemne są poprawnymi indeksami.
  const counts = new Uint32Array(maximum - minimum + 1);
  for (const value of values) {
    counts[value - minimum]++;
  }

  // Blok danej wartości zaczyna się za wszystkimi mniejszymi.
  const positions = new Uint32Array(counts.length);
  for (let key = 1; key < counts.length; key++) {
    positions[key] = positions[key - 1] + counts[key - 1];
  }

  // Bloki wypełniamy od lewej, więc równe klucze zachowują kolejność.
  const result = new Array(values.length);
  for (const value of values) {
    result[positions[value - minimum]++] = value;
  }
  return result;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  console.log(countingSort(values).join(' '));
}

main();
