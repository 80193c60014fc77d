// Metoda gradientu prostego: szuka minimum wielomianu dwóch zmiennych.
// Wejście: m, m wyrazów c i j, start x y, współczynnik, dokładność, limit.
// Wyjście: liczba kroków i znaleziony punkt albo BRAK.
'use strict';

const fs = require('node:fs');

// Dłuższy gradient uznajemy za rozbieżność, zanim dojdzie do przepełnienia.
const DIVERGENCE_LIMIT = 1e9;

function gradientDescent(gradient, start, learningRate, tolerance, maxSteps) {
  let point = start;
  for (let stepCount = 0; stepCount <= maxSteps; stepCount++) {
    const g = gradient(point);
    const length = Math.hypot(...g);
    if (length < tolerance) {
      return {stepCount, point};
    }
    if (length > DIVERGENCE_LIMIT) {
      break;
    }
    point = point.map((coordinate, i) => coordinate - learningRate * g[i]);
  }
  return null;
}

// Trójka [c, i, j] oznacza wyraz c * x^i * y^j.
function computeGradient(terms, [x, y]) {
  const g = [0, 0];
  for (const [c, i, j] of terms) {
    // Wyraz z zerowym wykładnikiem nie zależy od danej zmiennej.
    if (i > 0) {
      g[0] += c * i * x ** (i - 1) * y ** j;
    }
    if (j > 0) {
      g[1] += c * j * x ** i * y ** (j - 1);
    }
  }
  return g;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [m, ...numbers] = tokens.map(Number);
  const terms = Array.from({length: m}, () => numbers.splice(0, 3));
  const [x, y, learningRate, tolerance, maxSteps] = numbers;
  const result = gradientDescent(
    point => computeGradient(terms, point),
    [x, y],
    learningRate,
    tolerance,
    maxSteps,
  );
  if (result === null) {
    console.log('BRAK');
  } else {
    console.log(String(result.stepCount));
    console.log(result.point.map(value => value.toFixed(6)).join(' '));
  }
}

main();
