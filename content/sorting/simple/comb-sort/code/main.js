// Sortowanie grzebieniowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

function combSort(values) {
  let gap = values.length;
  let swapped;
  // Porządek potwierdza dopiero przebieg z odstępem 1 i bez zamian.
  do {
    // Dzielimy odstęp przez 1,3, ale nie schodzimy poniżej 1.
    gap = Math.max(1, Math.floor((gap * 10) / 13));
    swapped = false;
    for (let i = 0; i + gap < values.length; i++) {
      if (values[i] > values[i + gap]) {
        [values[i], values[i + gap]] = [values[i + gap], values[i]];
        swapped = true;
      }
    }
  } while (gap > 1 || swapped);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  combSort(values);
  console.log(values.join(' '));
}

main();
