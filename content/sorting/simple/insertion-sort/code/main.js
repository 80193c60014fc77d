// Sortowanie przez wstawianie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

function insertionSort(values) {
  // Elementy przed indeksem i są uporządkowane między sobą.
  for (let i = 1; i < values.length; i++) {
    const key = values[i];
    let j = i;
    // Ustępują tylko większe elementy, więc równe zachowują kolejność.
    while (j > 0 && values[j - 1] > key) {
      values[j] = values[j - 1];
      j--;
    }
    values[j] = key;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  insertionSort(values);
  console.log(values.join(' '));
}

main();
