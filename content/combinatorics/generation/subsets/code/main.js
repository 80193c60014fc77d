// Generowanie podzbiorów: za pomocą masek bitowych i rekurencyjnie.
// Wejście: n, a potem n liczb.
// Wyjście: podzbiory z pierwszej metody, pusty wiersz i podzbiory z drugiej.
'use strict';

const fs = require('node:fs');

// Operatory bitowe mają 32 bity ze znakiem, co wystarcza dla 30 elementów.
function* generateSubsets(values) {
  for (let mask = 0; mask < 2 ** values.length; mask++) {
    // Bit o wadze 2^i mówi, czy bierzemy element o indeksie i.
    yield values.filter((_, i) => (mask & (1 << i)) !== 0);
  }
}

function* generateSubsetsRecursive(values, index = 0, subset = []) {
  if (index === values.length) {
    // Zwracamy kopię, bo tablica jest wspólna dla wszystkich wywołań.
    yield [...subset];
    return;
  }
  yield* generateSubsetsRecursive(values, index + 1, subset);
  subset.push(values[index]);
  yield* generateSubsetsRecursive(values, index + 1, subset);
  subset.pop();
}

function printSubsets(subsets) {
  for (const subset of subsets) {
    console.log(`{${subset.join(', ')}}`);
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const n = Number(tokens[0]);
  const values = tokens.slice(1, 1 + n).map(Number);
  printSubsets(generateSubsets(values));
  console.log();
  printSubsets(generateSubsetsRecursive(values));
}

main();
