// Pakowanie do pojemników metodą FFD: wynik bliski najmniejszemu możliwemu.
// Wejście: n i pojemność, a potem n dodatnich rozmiarów.
// Wyjście: liczba pojemników i zawartość każdego z nich albo BRAK.
'use strict';

const fs = require('node:fs');

// Zwraca null, gdy któryś przedmiot przekracza pojemność.
function packFirstFitDecreasing(sizes, capacity) {
  if (sizes.some(size => size > capacity)) {
    return null;
  }
  const bins = [];
  // Małe przedmioty zostają na koniec, żeby wypełnić luki po dużych.
  for (const size of sizes.toSorted((a, b) => b - a)) {
    const target = bins.find(bin => bin.freeSpace >= size);
    if (target) {
      target.sizes.push(size);
      target.freeSpace -= size;
    } else {
      bins.push({sizes: [size], freeSpace: capacity - size});
    }
  }
  return bins;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, capacity, ...numbers] = tokens.map(Number);
  const bins = packFirstFitDecreasing(numbers.slice(0, count), capacity);
  if (bins === null) {
    console.log('BRAK');
    return;
  }
  const lines = bins.map(bin => bin.sizes.join(' '));
  console.log([bins.length, ...lines].join('\n'));
}

main();
