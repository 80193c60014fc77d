// Wyszukiwanie binarne: znajduje klucz w posortowanej tablicy.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
'use strict';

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

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, queryCount, ...numbers] = tokens.map(Number);
  const values = numbers.slice(0, count);
  const keys = numbers.slice(count, count + queryCount);
  console.log(keys.map(key => binarySearch(values, key)).join('\n'));
}

main();
