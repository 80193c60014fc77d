// Dyskretny problem plecakowy: każdy przedmiot wolno wziąć najwyżej raz.
// Wejście: n i pojemność W, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią indeksy wybranych przedmiotów.
'use strict';

const fs = require('node:fs');

// Zwraca wartość najlepszego zestawu i indeksy jego przedmiotów.
function solveKnapsack(items, capacity) {
  const best = new Array(capacity + 1).fill(0);
  // taken[i][c] mówi, czy przedmiot i poprawił wynik dla pojemności c.
  const taken = items.map(() => new Uint8Array(capacity + 1));
  for (const [i, {weight, value}] of items.entries()) {
    // Malejąco: pola po lewej nie uwzględniają jeszcze tego przedmiotu.
    for (let c = capacity; c >= weight; c--) {
      const candidate = best[c - weight] + value;
      if (candidate > best[c]) {
        best[c] = candidate;
        taken[i][c] = 1;
      }
    }
  }

  const indexes = [];
  let remaining = capacity;
  for (let i = items.length - 1; i >= 0; i--) {
    if (taken[i][remaining]) {
      indexes.push(i);
      remaining -= items[i].weight;
    }
  }
  return {value: best[capacity], indexes: indexes.reverse()};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, capacity, ...numbers] = tokens.map(Number);
  const items = Array.from({length: count}, (_, i) => ({
    weight: numbers[2 * i],
    value: numbers[2 * i + 1],
  }));
  const {value, indexes} = solveKnapsack(items, capacity);
  console.log(`${value}\n${indexes.join(' ')}`);
}

main();
