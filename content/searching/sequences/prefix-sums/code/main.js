// Sumy prefiksowe: suma dowolnego fragmentu tablicy w stałym czasie.
// Wejście: n i q, potem n liczb oraz q par indeksów l r.
// Wyjście: suma a[l..r] dla każdej pary, w osobnych wierszach.
'use strict';

const fs = require('node:fs');

function buildPrefixSums(values) {
  // Pod indeksem i stoi suma pierwszych i elementów.
  const prefixSums = [0];
  for (const value of values) {
    prefixSums.push(prefixSums.at(-1) + value);
  }
  return prefixSums;
}

// Zwraca sumę elementów o indeksach od left do right włącznie.
function sumRange(prefixSums, left, right) {
  return prefixSums[right + 1] - prefixSums[left];
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, queryCount, ...numbers] = tokens.map(Number);
  const prefixSums = buildPrefixSums(numbers.slice(0, count));
  const answers = [];
  for (let i = 0; i < queryCount; i++) {
    const left = numbers[count + 2 * i];
    const right = numbers[count + 2 * i + 1];
    answers.push(sumRange(prefixSums, left, right));
  }
  console.log(answers.join('\n'));
}

main();
