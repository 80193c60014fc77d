// Sortowanie bąbelkowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

function bubbleSort(values) {
  // Elementy za indeksem last stoją już na swoich miejscach.
  for (let last = values.length - 1; last > 0; last--) {
    let swapped = false;
    for (let i = 0; i < last; i++) {
      // Ostra nierówność zachowuje kolejność równych elementów.
      if (values[i] > values[i + 1]) {
        [values[i], values[i + 1]] = [values[i + 1], values[i]];
        swapped = true;
      }
    }
    if (!swapped) {
      break;
    }
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  bubbleSort(values);
  console.log(values.join(' '));
}

main();
