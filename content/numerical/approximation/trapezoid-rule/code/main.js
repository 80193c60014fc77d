// Metody prostokątów i trapezów: przybliżają całkę z wielomianu od a do b.
// Wejście: stopień, współczynniki od najwyższej potęgi, potem a, b i n >= 1.
// Wyjście: wynik dla n prostokątów środkowych, a niżej dla n trapezów.
'use strict';

const fs = require('node:fs');

function integrateMidpoint(f, a, b, n) {
  const h = (b - a) / n;
  let total = 0;
  for (let i = 0; i < n; i++) {
    total += f(a + (i + 0.5) * h);
  }
  return total * h;
}

function integrateTrapezoid(f, a, b, n) {
  const h = (b - a) / n;
  // Koniec przedziału należy do jednego trapezu, a inne punkty do dwóch.
  let total = (f(a) + f(b)) / 2;
  for (let i = 1; i < n; i++) {
    total += f(a + i * h);
  }
  return total * h;
}

function evaluatePolynomial(coefficients, x) {
  return coefficients.reduce((value, coefficient) => value * x + coefficient);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [degree, ...numbers] = tokens.map(Number);
  const coefficients = numbers.slice(0, degree + 1);
  const [a, b, n] = numbers.slice(degree + 1);
  const f = x => evaluatePolynomial(coefficients, x);
  console.log(integrateMidpoint(f, a, b, n).toFixed(6));
  console.log(integrateTrapezoid(f, a, b, n).toFixed(6));
}

main();
