// Sortowanie przez scalanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

function mergeSort(values) {
  // Jeden bufor wystarcza wszystkim scaleniom.
  sortRange(values, new Array(values.length), 0, values.length - 1);
}

// Sortuje fragment od left do right włącznie.
function sortRange(values, buffer, left, right) {
  if (left >= right) {
    return;
  }
  const middle = Math.floor((left + right) / 2);
  sortRange(values, buffer, left, middle);
  sortRange(values, buffer, middle + 1, right);
  mergeHalves(values, buffer, left, middle, right);
}

function mergeHalves(values, buffer, left, middle, right) {
  for (let index = left; index <= right; index++) {
    buffer[index] = values[index];
  }
  let i = left;
  let j = middle + 1;
  let k = left;
  while (i <= middle && j <= right) {
    // Przy remisie wygrywa lewa połowa: stąd stabilność.
    if (buffer[i] <= buffer[j]) {
      values[k++] = buffer[i++];
    } else {
      values[k++] = buffer[j++];
    }
  }
  // Dopisujemy resztę lewej połowy. Reszta prawej już jest na miejscu.
  while (i <= middle) {
    values[k++] = buffer[i++];
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  mergeSort(values);
  console.log(values.join(' '));
}

main();
