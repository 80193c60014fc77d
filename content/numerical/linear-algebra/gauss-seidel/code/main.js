// Metody Jacobiego i Gaussa-Seidla: iteracyjnie rozwiązują układ Ax = b.
// Wejście: n, dokładność, limit iteracji, a potem n wierszy macierzy [A | b].
// Wyjście: dla każdej z metod liczba iteracji i niewiadome albo BRAK.
'use strict';

const fs = require('node:fs');

// Większa zmiana oznacza rozbieżność: przerywamy przed przepełnieniem.
const DIVERGENCE_LIMIT = 1e100;

const Method = Object.freeze({JACOBI: 'jacobi', GAUSS_SEIDEL: 'gaussSeidel'});

function solveIteratively(method, a, b, {tolerance, maxIterations}) {
  if (a.some((row, i) => row[i] === 0)) {
    return null;
  }
  const x = new Array(b.length).fill(0);
  for (let iteration = 1; iteration <= maxIterations; iteration++) {
    // Jacobi czyta kopię sprzed iteracji, a Gauss-Seidel bieżące x.
    const source = method === Method.JACOBI ? [...x] : x;
    let maxChange = 0;
    for (const [i, row] of a.entries()) {
      let total = 0;
      for (let j = 0; j < row.length; j++) {
        if (j !== i) {
          total += row[j] * source[j];
        }
      }
      const value = (b[i] - total) / row[i];
      maxChange = Math.max(maxChange, Math.abs(value - x[i]));
      if (maxChange > DIVERGENCE_LIMIT) {
        return null;
      }
      x[i] = value;
    }
    if (maxChange < tolerance) {
      return {x, iterationCount: iteration};
    }
  }
  return null;
}

function formatSolution({x, iterationCount}) {
  return [iterationCount, ...x.map(value => value.toFixed(6))].join(' ');
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, tolerance, maxIterations, ...values] = tokens.map(Number);
  const a = [];
  const b = [];
  for (let start = 0; start < values.length; start += n + 1) {
    a.push(values.slice(start, start + n));
    b.push(values[start + n]);
  }
  for (const method of Object.values(Method)) {
    const solution = solveIteratively(method, a, b, {tolerance, maxIterations});
    console.log(solution === null ? 'BRAK' : formatSolution(solution));
  }
}

main();
