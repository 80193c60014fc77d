// Metoda siecznych: szuka miejsca zerowego wielomianu bez pochodnej.
// Wejście: stopień, współczynniki od najwyższej potęgi, x0, x1, epsilon, delta.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
'use strict';

const fs = require('node:fs');

const MAX_ITERATIONS = 100;

function findRootSecant(f, x0, x1, epsilon, delta) {
  let y0 = f(x0);
  let y1 = f(x1);
  for (let i = 0; i < MAX_ITERATIONS; i++) {
    if (y1 === 0) {
      return x1;
    }
    // Sieczna jest pozioma albo nastąpiło przepełnienie.
    if (y1 === y0 || !Number.isFinite(y1)) {
      return null;
    }
    const step = (y1 * (x1 - x0)) / (y1 - y0);
    [x0, y0] = [x1, y1];
    x1 -= step;
    y1 = f(x1);
    // Stroma sieczna daje mały krok także daleko od miejsca zerowego.
    if (Math.abs(step) <= epsilon && Math.abs(y1) <= delta) {
      return x1;
    }
  }
  return null;
}

function evaluatePolynomial(coefficients, x) {
  return coefficients.reduce((value, coefficient) => value * x + coefficient);
}

function main() {
  const numbers = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  const coefficients = numbers.slice(1, -4);
  const [x0, x1, epsilon, delta] = numbers.slice(-4);
  const f = x => evaluatePolynomial(coefficients, x);
  const root = findRootSecant(f, x0, x1, epsilon, delta);
  console.log(root === null ? 'BRAK' : root.toFixed(10));
}

main();
