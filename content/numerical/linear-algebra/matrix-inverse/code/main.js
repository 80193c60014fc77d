// Macierz odwrotna: wyznacza ją metodą Gaussa-Jordana.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wiersze macierzy odwrotnej albo BRAK dla macierzy osobliwej.
'use strict';

const fs = require('node:fs');

// Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
const EPSILON = 1e-11;

// Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
function computeTolerances(a) {
  return a[0].map((_, j) => {
    const magnitudes = a.map(row => Math.abs(row[j]));
    return EPSILON * Math.max(...magnitudes);
  });
}

// Dla macierzy osobliwej zwraca `null`.
function invertMatrix(matrix) {
  const n = matrix.length;
  const identity = matrix.map((row, i) => row.map((_, j) => Number(i === j)));
  const a = matrix.map((row, i) => [...row, ...identity[i]]);
  const tolerances = computeTolerances(matrix);
  for (let k = 0; k < n; k++) {
    let pivotRow = k;
    for (let i = k + 1; i < n; i++) {
      if (Math.abs(a[i][k]) > Math.abs(a[pivotRow][k])) {
        pivotRow = i;
      }
    }
    const pivot = a[pivotRow][k];
    if (Math.abs(pivot) <= tolerances[k]) {
      return null;
    }
    [a[k], a[pivotRow]] = [a[pivotRow], a[k]];
    a[k] = a[k].map(value => value / pivot);
    // Zerujemy kolumnę zarówno pod przekątną, jak i nad nią.
    for (const row of a.filter((_, i) => i !== k)) {
      const multiplier = row[k];
      for (let j = k; j < 2 * n; j++) {
        row[j] -= multiplier * a[k][j];
      }
    }
  }
  return a.map(row => row.slice(n));
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...values] = tokens.map(Number);
  const matrix = Array.from({length: n}, (_, i) =>
    values.slice(i * n, (i + 1) * n),
  );
  const inverse = invertMatrix(matrix);
  if (inverse === null) {
    console.log('BRAK');
    return;
  }
  for (const row of inverse) {
    console.log(row.map(value => value.toFixed(6)).join(' '));
  }
}

main();
