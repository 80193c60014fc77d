// Metoda Newtona: przybliża miejsce zerowe wielomianu kolejnymi stycznymi.
// Wejście: stopień, współczynniki od najwyższej potęgi, start, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
'use strict';

const fs = require('node:fs');

const MAX_ITERATIONS = 100;

function findRootNewton(f, derivative, x, epsilon) {
  for (let i = 0; i < MAX_ITERATIONS; i++) {
    const value = f(x);
    if (value === 0) {
      return x;
    }
    const slope = derivative(x);
    // Pozioma styczna nie przecina osi, a pionowa dałaby zerowy krok.
    if (slope === 0 || !Number.isFinite(slope)) {
      return null;
    }
    const step = value / slope;
    x -= step;
    if (Math.abs(step) <= epsilon) {
      return x;
    }
  }
  return null;
}

function createPolynomial(coefficients) {
  return x => coefficients.reduce((value, next) => value * x + next, 0);
}

function differentiatePolynomial(coefficients) {
  const degree = coefficients.length - 1;
  return coefficients
    .slice(0, degree)
    .map((coefficient, i) => (degree - i) * coefficient);
}

function main() {
  const numbers = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  const coefficients = numbers.slice(1, -2);
  const [start, epsilon] = numbers.slice(-2);
  const f = createPolynomial(coefficients);
  const derivative = createPolynomial(differentiatePolynomial(coefficients));
  const root = findRootNewton(f, derivative, start, epsilon);
  console.log(root === null ? 'BRAK' : root.toFixed(10));
}

main();
