// Sortowanie kubełkowe: n kubełków, każdy sortowany przez wstawianie.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

function bucketSort(values) {
  if (values.length === 0) {
    return;
  }
  const minimum = values.reduce((a, b) => Math.min(a, b));
  const maximum = values.reduce((a, b) => Math.max(a, b));
  // Dzięki dodanej jedynce numer kubełka jest zawsze mniejszy od n.
  const rangeSize = maximum - minimum + 1;

  const buckets = Array.from(values, () => []);
  for (const value of values) {
    const index = Math.floor(((value - minimum) * buckets.length) / rangeSize);
    buckets[index].push(value);
  }

  // Wcześniejszy kubełek ma mniejsze liczby, więc wystarczy je skleić.
  let position = 0;
  for (const bucket of buckets) {
    insertionSort(bucket);
    for (const value of bucket) {
      values[position++] = value;
    }
  }
}

function insertionSort(bucket) {
  for (let i = 1; i < bucket.length; i++) {
    const value = bucket[i];
    let j = i;
    while (j > 0 && bucket[j - 1] > value) {
      bucket[j] = bucket[j - 1];
      j--;
    }
    bucket[j] = value;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  bucketSort(values);
  console.log(values.join(' '));
}

main();
