// Algorytm Hoare'a: znajduje liczbę, która po posortowaniu ma indeks k.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: znaleziona liczba dla każdego k, w osobnym wierszu.
'use strict';

const fs = require('node:fs');

const SEED = 1;

// Przestawia tablicę. Losuje generatorem Lehmera; 0 < seed < 2^31 - 1.
function quickselect(values, k, seed) {
  // Bez tego sprawdzenia pętla mogłaby się nigdy nie skończyć.
  if (k < 0 || k >= values.length) {
    throw new RangeError(`k = ${k} is outside [0, ${values.length})`);
  }
  let state = seed;
  let left = 0;
  let right = values.length;
  // Indeks k przez cały czas leży w [left, right).
  for (;;) {
    state = (state * 48271) % 2147483647;
    const pivot = values[left + (state % (right - left))];
    const bounds = partitionRange(values, left, right, pivot);
    if (k < bounds.equalStart) {
      right = bounds.equalStart;
    } else if (k >= bounds.largerStart) {
      left = bounds.largerStart;
    } else {
      return pivot;
    }
  }
}

// Dzieli [left, right) na liczby mniejsze od pivot, równe i większe.
function partitionRange(values, left, right, pivot) {
  let equalStart = left;
  let largerStart = right;
  let i = left;
  while (i < largerStart) {
    if (values[i] < pivot) {
      [values[i], values[equalStart]] = [values[equalStart], values[i]];
      equalStart++;
      i++;
    } else if (values[i] > pivot) {
      // Zamiana przynosi niezbadaną liczbę, więc i stoi w miejscu.
      largerStart--;
      [values[i], values[largerStart]] = [values[largerStart], values[i]];
    } else {
      i++;
    }
  }
  return {equalStart, largerStart};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, queryCount, ...numbers] = tokens.map(Number);
  const values = numbers.slice(0, count);
  for (const k of numbers.slice(count, count + queryCount)) {
    console.log(quickselect(values, k, SEED));
  }
}

main();
