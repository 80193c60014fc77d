// Sortowanie koktajlowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

function cocktailSort(values) {
  // Elementy spoza zakresu od left do right są już na swoich miejscach.
  let left = 0;
  let right = values.length - 1;
  while (left < right) {
    let lastSwap = left;
    for (let i = left; i < right; i++) {
      if (values[i] > values[i + 1]) {
        [values[i], values[i + 1]] = [values[i + 1], values[i]];
        lastSwap = i;
      }
    }
    // Za ostatnią zamianą wszystko jest uporządkowane.
    right = lastSwap;

    for (let i = right; i > left; i--) {
      if (values[i - 1] > values[i]) {
        [values[i - 1], values[i]] = [values[i], values[i - 1]];
        lastSwap = i;
      }
    }
    // Po przebiegu bez zamian granice się spotykają.
    left = lastSwap;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  cocktailSort(values);
  console.log(values.join(' '));
}

main();
