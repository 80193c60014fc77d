// Metoda Simpsona: przybliża całkę z funkcji e^(-x^2) od a do b.
// Wejście: granice a i b oraz liczba par pasków m >= 1.
// Wyjście: przybliżenie z dziewięcioma cyframi po kropce.
'use strict';

const fs = require('node:fs');

function integrateSimpson(f, a, b, pairCount) {
  const n = 2 * pairCount;
  const h = (b - a) / n;
  let total = f(a) + f(b);
  for (let i = 1; i < n; i++) {
    // Środek pary ma wagę 4, a punkt wspólny dwóch par 1 + 1.
    const weight = i % 2 === 1 ? 4 : 2;
    total += weight * f(a + i * h);
  }
  return (total * h) / 3;
}

function evaluateGaussian(x) {
  return Math.exp(-x * x);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [a, b, pairCount] = tokens.map(Number);
  console.log(integrateSimpson(evaluateGaussian, a, b, pairCount).toFixed(9));
}

main();
