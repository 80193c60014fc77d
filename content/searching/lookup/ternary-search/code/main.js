// Wyszukiwanie ternarne: minimum funkcji na przykładzie trasy ratownika.
// Wejście: odległości na lądzie, w wodzie i wzdłuż brzegu, dwie prędkości.
// Wyjście: najlepsze miejsce wejścia do wody i czas dotarcia do celu.
'use strict';

const fs = require('node:fs');

// Stała liczba iteracji kończy pętlę niezależnie od zaokrągleń.
const ITERATION_COUNT = 100;

function ternarySearch(objective, left, right) {
  for (let i = 0; i < ITERATION_COUNT; i++) {
    const p = left + (right - left) / 3;
    const q = right - (right - left) / 3;
    // Minimum nie leży za punktem o większej wartości.
    if (objective(p) < objective(q)) {
      right = q;
    } else {
      left = p;
    }
  }
  return (left + right) / 2;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [land, water, shore, runSpeed, swimSpeed] = tokens.map(Number);
  const computeTime = x =>
    Math.hypot(land, x) / runSpeed + Math.hypot(water, shore - x) / swimSpeed;
  const bestX = ternarySearch(computeTime, 0, shore);
  console.log(bestX.toFixed(2), computeTime(bestX).toFixed(2));
}

main();
