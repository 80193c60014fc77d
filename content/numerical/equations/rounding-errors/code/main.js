// Sumowanie Kahana: dodaje liczby, odzyskując błędy zaokrągleń.
// Wejście: n, a potem n liczb rzeczywistych.
// Wyjście: zwykła suma, a pod nią suma Kahana.
'use strict';

const fs = require('node:fs');

function computeKahanSum(values) {
  let sum = 0;
  let compensation = 0;
  for (const value of values) {
    const term = value + compensation;
    const nextSum = sum + term;
    // W nawiasie jest to, o ile suma naprawdę urosła.
    compensation = term - (nextSum - sum);
    sum = nextSum;
  }
  return sum;
}

function computeNaiveSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const values = tokens.slice(1).map(Number);
  console.log(computeNaiveSum(values).toFixed(6));
  console.log(computeKahanSum(values).toFixed(6));
}

main();
