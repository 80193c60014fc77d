// Magiczne piątki: wybiera liczbę o indeksie k w kolejności niemalejącej.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: wybrana liczba dla każdego k, w osobnym wierszu.
'use strict';

const fs = require('node:fs');

const GROUP_SIZE = 5;

function selectByMedians(values, k) {
  if (values.length <= GROUP_SIZE) {
    return values.toSorted((a, b) => a - b)[k];
  }
  const pivot = findMedianOfMedians(values);
  // Kopie elementu osiowego nie trafiają do żadnej z części.
  const smaller = values.filter(value => value < pivot);
  const larger = values.filter(value => value > pivot);
  if (k < smaller.length) {
    return selectByMedians(smaller, k);
  }
  const largerStart = values.length - larger.length;
  if (k >= largerStart) {
    return selectByMedians(larger, k - largerStart);
  }
  return pivot;
}

// Po każdej stronie wyniku leży najwyżej 7n/10 + 2 spośród n liczb.
function findMedianOfMedians(values) {
  const medians = [];
  for (let start = 0; start < values.length; start += GROUP_SIZE) {
    const group = values.slice(start, start + GROUP_SIZE).sort((a, b) => a - b);
    medians.push(group[Math.floor(group.length / 2)]);
  }
  // Sortowanie wszystkich median zepsułoby czas liniowy.
  return selectByMedians(medians, Math.floor(medians.length / 2));
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, queryCount, ...numbers] = tokens.map(Number);
  const values = numbers.slice(0, count);
  for (const k of numbers.slice(count, count + queryCount)) {
    console.log(selectByMedians(values, k));
  }
}

main();
