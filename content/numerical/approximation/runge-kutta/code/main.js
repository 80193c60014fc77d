// Metody Eulera i Rungego-Kutty: rozwiązują równanie y' = t - y.
// Wejście: chwile a i b, wartość y(a) oraz liczba kroków n >= 1.
// Wyjście: y(b) według metody Eulera, a niżej według RK4.
'use strict';

const fs = require('node:fs');

function solveEuler(f, a, b, y0, n) {
  const h = (b - a) / n;
  let y = y0;
  for (let i = 0; i < n; i++) {
    y += h * f(a + i * h, y);
  }
  return y;
}

function solveRungeKutta(f, a, b, y0, n) {
  const h = (b - a) / n;
  let y = y0;
  for (let i = 0; i < n; i++) {
    const t = a + i * h;
    // Każda próba wychodzi z (t, y), z nachyleniem z poprzedniej próby.
    const k1 = f(t, y);
    const k2 = f(t + h / 2, y + (k1 * h) / 2);
    const k3 = f(t + h / 2, y + (k2 * h) / 2);
    const k4 = f(t + h, y + k3 * h);
    y += (h * (k1 + 2 * k2 + 2 * k3 + k4)) / 6;
  }
  return y;
}

function evaluateSlope(t, y) {
  return t - y;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [a, b, y0, n] = tokens.map(Number);
  console.log(solveEuler(evaluateSlope, a, b, y0, n).toFixed(6));
  console.log(solveRungeKutta(evaluateSlope, a, b, y0, n).toFixed(6));
}

main();
