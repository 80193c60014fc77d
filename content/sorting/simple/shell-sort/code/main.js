// Sortowanie Shella: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

function shellSort(values) {
  // Odstępy Knutha: 1, 4, 13, 40... Dzielenie przez 3 cofa o jeden wyraz.
  let firstGap = 1;
  while (firstGap < Math.floor(values.length / 3)) {
    firstGap = 3 * firstGap + 1;
  }
  for (let gap = firstGap; gap >= 1; gap = Math.floor(gap / 3)) {
    // Przed indeksem i każda grupa (co gap elementów) jest uporządkowana.
    for (let i = gap; i < values.length; i++) {
      const key = values[i];
      let j = i;
      while (j >= gap && values[j - gap] > key) {
        values[j] = values[j - gap];
        j -= gap;
      }
      values[j] = key;
    }
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  shellSort(values);
  console.log(values.join(' '));
}

main();
