// Nieograniczony problem plecakowy: przedmioty mogą się powtarzać.
// Wejście: n i pojemność W, a potem n par: dodatnia waga i wartość.
// Wyjście: największa wartość, a pod nią liczby sztuk kolejnych rodzajów.
'use strict';

const fs = require('node:fs');

// Zwraca największą wartość i liczbę sztuk każdego rodzaju.
function solveUnboundedKnapsack(items, capacity) {
  const best = new Array(capacity + 1).fill(0);
  // Rodzaj ostatniej sztuki w najlepszym zestawie dla każdej pojemności.
  const lastItem = new Array(capacity + 1).fill(null);
  for (let c = 1; c <= capacity; c++) {
    items.forEach(({weight, value}, i) => {
      // Mniejszy zestaw może już zawierać ten sam rodzaj.
      if (weight <= c && best[c - weight] + value > best[c]) {
        best[c] = best[c - weight] + value;
        lastItem[c] = i;
      }
    });
  }

  const quantities = items.map(() => 0);
  let remaining = capacity;
  while (lastItem[remaining] !== null) {
    const index = lastItem[remaining];
    quantities[index]++;
    remaining -= items[index].weight;
  }
  return {value: best[capacity], quantities};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, capacity, ...numbers] = tokens.map(Number);
  const items = Array.from({length: count}, (_, i) => ({
    weight: numbers[2 * i],
    value: numbers[2 * i + 1],
  }));
  const {value, quantities} = solveUnboundedKnapsack(items, capacity);
  console.log(`${value}\n${quantities.join(' ')}`);
}

main();
