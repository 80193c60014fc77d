// Wyszukiwanie binarne: znajduje klucz w posortowanej tablicy.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
'use strict';

const assert = require('node:assert/strict');
const fs = require('node:fs');

function binarySearch(values, key) {
  let left = 0;
  let right = values.length;
  // Elementy przed left są mniejsze od klucza, a od right wzwyż nie są.
  while (left < right) {
    const middle = Math.floor((left + right) / 2);
    if (values[middle] < key) {
      left = middle + 1;
    } else {
      right = middle;
    }
  }
  return left < values.length && values[left] === key ? left : -1;
}

// Niezbadany przedział to [left, right), na początku cała tablica.
function binarySearchRecursive(values, key, left = 0, right = values.length) {
  if (left === right) {
    return left < values.length && values[left] === key ? left : -1;
  }
  const middle = Math.floor((left + right) / 2);
  if (values[middle] < key) {
    return binarySearchRecursive(values, key, middle + 1, right);
  }
  return binarySearchRecursive(values, key, left, middle);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, queryCount, ...numbers] = tokens.map(Number);
  const values = numbers.slice(0, count);
  const keys = numbers.slice(count, count + queryCount);
  const indexes = keys.map(key => binarySearch(values, key));
  const recursiveIndexes = keys.map(key => binarySearchRecursive(values, key));
  // Obie wersje muszą wskazać te same indeksy.
  assert.deepEqual(recursiveIndexes, indexes);
  console.log(indexes.join('\n'));
}

main();
