// Podziały liczby: zlicza i wypisuje rozkłady n na dodatnie składniki.
// Wejście: liczba n od 0 do 405.
// Wyjście: p(n), a dla n od 1 do 20 także podziały, po jednym w wierszu.
'use strict';

const fs = require('node:fs');

const MAX_LISTED_N = 20;

function countPartitions(n) {
  const ways = new Array(n + 1).fill(0n);
  ways[0] = 1n;
  for (let part = 1; part <= n; part++) {
    // Sumy rosną, więc składnik part może wystąpić wiele razy.
    for (let total = part; total <= n; total++) {
      ways[total] += ways[total - part];
    }
  }
  return ways[n];
}

// Zamienia podział w następny. Dla samych jedynek zwraca fałsz.
function advancePartition(parts) {
  const index = parts.findLastIndex(part => part > 1);
  if (index < 0) {
    return false;
  }
  // Znaleziony składnik i jedynki za nim rozkładamy od nowa.
  const suffix = parts.splice(index);
  const maxPart = suffix[0] - 1;
  let remaining = suffix.reduce((sum, part) => sum + part);
  while (remaining > 0) {
    const part = Math.min(maxPart, remaining);
    parts.push(part);
    remaining -= part;
  }
  return true;
}

function main() {
  const n = Number(fs.readFileSync(0, 'utf8'));
  console.log(String(countPartitions(n)));
  if (n >= 1 && n <= MAX_LISTED_N) {
    const parts = [n];
    do {
      console.log(parts.join(' '));
    } while (advancePartition(parts));
  }
}

main();
