// Problem Collatza: wyznacza ciąg liczby n i najdłuższy z ciągów liczb 1..n.
// Wejście: dodatnia liczba całkowita n.
// Wyjście: ciąg; liczba jego kroków; początek i liczba kroków najdłuższego.
'use strict';

const fs = require('node:fs');

// Dzielenia nie wolno zastąpić operatorem >>, który obcina wyraz do 32 bitów.
function computeNextTerm(term) {
  return term % 2 === 0 ? term / 2 : 3 * term + 1;
}

function collatzSequence(start) {
  const terms = [start];
  while (terms.at(-1) !== 1) {
    terms.push(computeNextTerm(terms.at(-1)));
  }
  return terms;
}

function findLongestSequence(n) {
  const stepCounts = new Int32Array(n + 1);
  let bestStart = 1;
  for (let start = 2; start <= n; start++) {
    let term = start;
    let stepCount = 0;
    while (term >= start) {
      term = computeNextTerm(term);
      stepCount++;
    }
    // Wyniki liczb mniejszych od start są już w tablicy.
    stepCounts[start] = stepCount + stepCounts[term];
    if (stepCounts[start] > stepCounts[bestStart]) {
      bestStart = start;
    }
  }
  return {start: bestStart, stepCount: stepCounts[bestStart]};
}

function main() {
  const n = Number(fs.readFileSync(0, 'utf8'));
  const terms = collatzSequence(n);
  console.log(terms.join(' '));
  console.log(String(terms.length - 1));
  const {start, stepCount} = findLongestSequence(n);
  console.log(`${start} ${stepCount}`);
}

main();
