// Metoda bisekcji: szuka miejsca zerowego wielomianu w przedziale [a, b].
// Wejście: stopień, współczynniki od najwyższej potęgi, a, b, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy na końcach nie ma zmiany znaku.
'use strict';

const fs = require('node:fs');

function findRootBisection(f, a, b, epsilon) {
  const leftSign = Math.sign(f(a));
  const rightSign = Math.sign(f(b));
  if (leftSign === 0 || rightSign === 0) {
    return leftSign === 0 ? a : b;
  }
  if (leftSign === rightSign) {
    return null;
  }
  // Niezmiennik: f(a) i f(b) mają różne znaki.
  while (b - a > 2 * epsilon) {
    const midpoint = (a + b) / 2;
    const sign = Math.sign(f(midpoint));
    // Środek równy końcowi oznacza, że przedziału nie da się skrócić.
    if (sign === 0 || midpoint === a || midpoint === b) {
      return midpoint;
    }
    if (sign === leftSign) {
      a = midpoint;
    } else {
      b = midpoint;
    }
  }
  return (a + b) / 2;
}

function evaluatePolynomial(coefficients, x) {
  return coefficients.reduce((value, coefficient) => value * x + coefficient);
}

function main() {
  const numbers = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  const coefficients = numbers.slice(1, -3);
  const [a, b, epsilon] = numbers.slice(-3);
  const f = x => evaluatePolynomial(coefficients, x);
  const root = findRootBisection(f, a, b, epsilon);
  console.log(root === null ? 'BRAK' : root.toFixed(10));
}

main();
