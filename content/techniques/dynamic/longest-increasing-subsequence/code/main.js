// Najdłuższy podciąg ściśle rosnący w czasie O(n log n).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
'use strict';

const fs = require('node:fs');

// Zwraca liczbę elementów posortowanej tablicy mniejszych od value.
function findLowerBound(sorted, value) {
  let left = 0;
  let right = sorted.length;
  while (left < right) {
    const middle = Math.floor((left + right) / 2);
    if (sorted[middle] < value) {
      left = middle + 1;
    } else {
      right = middle;
    }
  }
  return left;
}

function findLongestIncreasing(values) {
  // tails[k] to najmniejsza końcówka podciągu rosnącego długości k + 1.
  const tails = [];
  const tailIndexes = [];
  const previous = [];
  for (const [i, value] of values.entries()) {
    const k = findLowerBound(tails, value);
    previous.push(k > 0 ? tailIndexes[k - 1] : null);
    tails[k] = value;
    tailIndexes[k] = i;
  }

  // Same końcówki nie muszą tworzyć podciągu, więc idziemy po poprzednikach.
  const subsequence = [];
  let index = tailIndexes.at(-1) ?? null;
  while (index !== null) {
    subsequence.push(values[index]);
    index = previous[index];
  }
  return subsequence.reverse();
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  const subsequence = findLongestIncreasing(values);
  console.log(`${subsequence.length}\n${subsequence.join(' ')}`);
}

main();
