// Wyszukiwanie binarne po wyniku: dobiera ładowność promu.
// Wejście: n i limit kursów k, a potem masy n kolejnych pojazdów.
// Wyjście: najmniejsza ładowność, przy której wystarcza k kursów.
'use strict';

const fs = require('node:fs');

// Zwraca najmniejszą liczbę z [left, right], która spełnia warunek.
// Warunek musi być monotoniczny i prawdziwy dla right.
function binarySearchOnAnswer(left, right, isFeasible) {
  while (left < right) {
    // Przesunięcie bitowe obcięłoby liczbę do 32 bitów.
    const middle = left + Math.floor((right - left) / 2);
    if (isFeasible(middle)) {
      right = middle;
    } else {
      left = middle + 1;
    }
  }
  return left;
}

// Zakłada, że żadna masa nie przekracza capacity.
function countTrips(weights, capacity) {
  let tripCount = 1;
  let load = 0;
  for (const weight of weights) {
    if (load + weight > capacity) {
      tripCount++;
      load = 0;
    }
    load += weight;
  }
  return tripCount;
}

function findMinCapacity(weights, tripLimit) {
  const maxWeight = weights.reduce((max, weight) => Math.max(max, weight), 0);
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return binarySearchOnAnswer(
    maxWeight,
    totalWeight,
    capacity => countTrips(weights, capacity) <= tripLimit,
  );
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, tripLimit, ...weights] = tokens.map(Number);
  console.log(findMinCapacity(weights.slice(0, count), tripLimit));
}

main();
