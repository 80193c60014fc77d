// Wyszukiwanie interpolacyjne: szacuje indeks klucza z jego wartości.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
'use strict';

const fs = require('node:fs');

// Wymaga values[left] < key <= values[right], więc nie dzieli przez zero.
function estimateIndex(values, left, right, key) {
  // W serii kopii klucza wzór cofałby się tylko o jedną komórkę.
  if (values[right - 1] === key && values[right] === key) {
    return Math.floor((left + right) / 2);
  }
  const offset = key - values[left];
  const span = values[right] - values[left];
  return left + Math.floor((offset * (right - left)) / span);
}

function interpolationSearch(values, key) {
  let left = 0;
  let right = values.length - 1;
  let found = -1;
  while (left <= right && values[left] <= key && key <= values[right]) {
    if (values[left] === key) {
      return left;
    }
    const probe = estimateIndex(values, left, right, key);
    // Po trafieniu szukamy jeszcze wcześniejszej kopii klucza.
    if (values[probe] === key) {
      found = probe;
    }
    if (values[probe] < key) {
      left = probe + 1;
    } else {
      right = probe - 1;
    }
  }
  return found;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, queryCount, ...numbers] = tokens.map(Number);
  const values = numbers.slice(0, count);
  const keys = numbers.slice(count, count + queryCount);
  console.log(keys.map(key => interpolationSearch(values, key)).join('\n'));
}

main();
