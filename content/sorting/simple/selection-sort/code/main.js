// Sortowanie przez wybieranie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

function selectionSort(values) {
  // Przed indeksem i stoją najmniejsze elementy, już uporządkowane.
  for (let i = 0; i < values.length - 1; i++) {
    let minIndex = i;
    for (let j = i + 1; j < values.length; j++) {
      if (values[j] < values[minIndex]) {
        minIndex = j;
      }
    }
    // Minimum znamy dopiero po obejrzeniu całej reszty tablicy.
    if (minIndex !== i) {
      [values[i], values[minIndex]] = [values[minIndex], values[i]];
    }
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  selectionSort(values);
  console.log(values.join(' '));
}

main();
