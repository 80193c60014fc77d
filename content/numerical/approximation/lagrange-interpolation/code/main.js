// Interpolacja Lagrange'a: oblicza wartości wielomianu interpolacyjnego.
// Wejście: n i q, potem n par x y, a na końcu q argumentów.
// Wyjście: q wartości wielomianu albo BRAK, gdy węzeł się powtarza.
'use strict';

const fs = require('node:fs');

function interpolateLagrange(points, t) {
  let total = 0;
  for (const [i, point] of points.entries()) {
    // Waga wynosi 1 w węźle i, a 0 w każdym innym węźle.
    let weight = 1;
    for (const [j, other] of points.entries()) {
      if (j !== i) {
        weight *= (t - other.x) / (point.x - other.x);
      }
    }
    total += point.y * weight;
  }
  return total;
}

function hasDuplicateNodes(points) {
  return new Set(points.map(point => point.x)).size < points.length;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, queryCount, ...numbers] = tokens.map(Number);
  const points = Array.from({length: n}, (_, i) => ({
    x: numbers[2 * i],
    y: numbers[2 * i + 1],
  }));
  if (hasDuplicateNodes(points)) {
    console.log('BRAK');
    return;
  }
  for (const t of numbers.slice(2 * n, 2 * n + queryCount)) {
    console.log(interpolateLagrange(points, t).toFixed(6));
  }
}

main();
