// Naturalna funkcja sklejana trzeciego stopnia: gładko łączy dane punkty.
// Wejście: n >= 2 i q, potem n par x y (x rosnąco) oraz q argumentów.
// Wyjście: q wartości funkcji sklejanej, po jednej w wierszu.
'use strict';

const fs = require('node:fs');

// Wyznacza drugie pochodne w węzłach (`moments`) algorytmem Thomasa.
function buildCubicSpline(x, y) {
  const n = x.length;
  const h = x.slice(1).map((next, i) => next - x[i]);
  const slopes = h.map((width, i) => (y[i + 1] - y[i]) / width);
  const diagonal = new Float64Array(n);
  const rightSide = new Float64Array(n);
  for (let i = 1; i < n - 1; i++) {
    diagonal[i] = 2 * (h[i - 1] + h[i]);
    rightSide[i] = 6 * (slopes[i] - slopes[i - 1]);
    if (i > 1) {
      const factor = h[i - 1] / diagonal[i - 1];
      diagonal[i] -= factor * h[i - 1];
      rightSide[i] -= factor * rightSide[i - 1];
    }
  }
  // Na obu końcach zostają zera: to warunek naturalny.
  const moments = new Float64Array(n);
  for (let i = n - 2; i > 0; i--) {
    moments[i] = (rightSide[i] - h[i] * moments[i + 1]) / diagonal[i];
  }
  return {x, y, moments};
}

// Zwraca indeks od 0 do n - 2, także dla t równego ostatniemu węzłowi.
function findInterval(x, t) {
  let left = 0;
  let right = x.length - 1;
  while (right - left > 1) {
    const middle = Math.floor((left + right) / 2);
    if (x[middle] <= t) {
      left = middle;
    } else {
      right = middle;
    }
  }
  return left;
}

function evaluateCubicSpline({x, y, moments}, t) {
  const i = findInterval(x, t);
  const h = x[i + 1] - x[i];
  const v = (t - x[i]) / h;
  const u = 1 - v;
  const correction = (u ** 3 - u) * moments[i] + (v ** 3 - v) * moments[i + 1];
  return u * y[i] + v * y[i + 1] + (correction * h * h) / 6;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, queryCount, ...numbers] = tokens.map(Number);
  const x = Array.from({length: n}, (_, i) => numbers[2 * i]);
  const y = Array.from({length: n}, (_, i) => numbers[2 * i + 1]);
  const spline = buildCubicSpline(x, y);
  for (const t of numbers.slice(2 * n, 2 * n + queryCount)) {
    console.log(evaluateCubicSpline(spline, t).toFixed(6));
  }
}

main();
