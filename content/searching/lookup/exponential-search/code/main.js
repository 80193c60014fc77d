// Wyszukiwanie wykładnicze: podwaja skoki, a potem połowi ostatni z nich.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
'use strict';

const fs = require('node:fs');

function exponentialSearch(values, key) {
  let left = 0;
  let right = 0;
  // Sprawdzamy indeksy 0, 1, 3, 7, ... Elementy przed left są za małe.
  while (right < values.length && values[right] < key) {
    left = right + 1;
    right = 2 * right + 1;
  }
  // Ostatni skok mógł wyjść poza tablicę.
  right = Math.min(right, values.length);
  const index = findLowerBound(values, left, right, key);
  return index < values.length && values[index] === key ? index : -1;
}

// Zwraca pierwszy indeks z [left, right) o wartości >= key albo right.
function findLowerBound(values, left, right, key) {
  while (left < right) {
    const middle = Math.floor((left + right) / 2);
    if (values[middle] < key) {
      left = middle + 1;
    } else {
      right = middle;
    }
  }
  return left;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, queryCount, ...numbers] = tokens.map(Number);
  const values = numbers.slice(0, count);
  const keys = numbers.slice(count, count + queryCount);
  console.log(keys.map(key => exponentialSearch(values, key)).join('\n'));
}

main();
