// Algorytm Kadane'a: niepusty spójny podciąg o największej sumie.
// Wejście: n (co najmniej 1), a potem n liczb.
// Wyjście: największa suma, a pod nią indeksy końców fragmentu.
'use strict';

const fs = require('node:fs');

// Tablica values nie może być pusta.
function findMaximumSubarray(values) {
  let best = {sum: values[0], left: 0, right: 0};
  // Suma i początek najlepszego fragmentu o końcu w bieżącym elemencie.
  let currentSum = values[0];
  let start = 0;
  for (let i = 1; i < values.length; i++) {
    // Przedłużać opłaca się tylko fragment o dodatniej sumie.
    if (currentSum > 0) {
      currentSum += values[i];
    } else {
      currentSum = values[i];
      start = i;
    }
    if (currentSum > best.sum) {
      best = {sum: currentSum, left: start, right: i};
    }
  }
  return best;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  const {sum, left, right} = findMaximumSubarray(values);
  console.log(`${sum}\n${left} ${right}`);
}

main();
