// Generowanie kombinacji: wybiera k liczb spośród 1, ..., n na każdy sposób.
// Wejście: nieujemne liczby n i k.
// Wyjście: kombinacje w porządku leksykograficznym, a na końcu ich liczba.
'use strict';

const fs = require('node:fs');

// Zamienia kombinację na następną. Dla ostatniej zwraca fałsz.
function advanceCombination(combination, n) {
  const k = combination.length;
  // Element musi zostawić miejsce dla k - 1 - i większych od siebie.
  let i = k - 1;
  while (i >= 0 && combination[i] === n - k + 1 + i) {
    i--;
  }
  if (i < 0) {
    return false;
  }
  combination[i]++;
  for (let j = i + 1; j < k; j++) {
    combination[j] = combination[j - 1] + 1;
  }
  return true;
}

function* generateCombinations(n, k) {
  if (k > n) {
    return;
  }
  const combination = Array.from({length: k}, (_, i) => i + 1);
  do {
    // Zwracamy kopię, bo następny krok zmieni tablicę.
    yield [...combination];
  } while (advanceCombination(combination, n));
}

function main() {
  const [n, k] = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  let combinationCount = 0;
  for (const combination of generateCombinations(n, k)) {
    console.log(combination.join(' '));
    combinationCount++;
  }
  console.log(String(combinationCount));
}

main();
