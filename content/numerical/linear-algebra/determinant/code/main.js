// Wyznacznik macierzy: oblicza go eliminacją Gaussa.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wyznacznik z sześcioma cyframi po kropce.
'use strict';

const fs = require('node:fs');

// Nadpisuje podaną macierz.
function computeDeterminant(a) {
  const n = a.length;
  let determinant = 1;
  for (let k = 0; k < n; k++) {
    let pivotRow = k;
    for (let i = k + 1; i < n; i++) {
      if (Math.abs(a[i][k]) > Math.abs(a[pivotRow][k])) {
        pivotRow = i;
      }
    }
    // Progu nie stosujemy: mały czynnik nie oznacza małego iloczynu.
    if (a[pivotRow][k] === 0) {
      return 0;
    }
    if (pivotRow !== k) {
      [a[k], a[pivotRow]] = [a[pivotRow], a[k]];
      determinant = -determinant;
    }
    determinant *= a[k][k];
    // Odejmowanie wielokrotności wiersza zachowuje wyznacznik.
    for (let i = k + 1; i < n; i++) {
      const multiplier = a[i][k] / a[k][k];
      for (let j = k; j < n; j++) {
        a[i][j] -= multiplier * a[k][j];
      }
    }
  }
  return determinant;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...values] = tokens.map(Number);
  const a = Array.from({length: n}, (_, i) => values.slice(i * n, (i + 1) * n));
  console.log(computeDeterminant(a).toFixed(6));
}

main();
