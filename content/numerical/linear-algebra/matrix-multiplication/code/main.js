// Mnożenie macierzy: oblicza iloczyn dwóch macierzy liczb całkowitych.
// Wejście: n, m, p, potem wierszami macierze A (n x m) i B (m x p).
// Wyjście: iloczyn AB, n wierszy po p liczb.
'use strict';

const fs = require('node:fs');

// Wynik jest dokładny, dopóki moduły sum nie przekraczają 2^53.
function multiplyMatrices(a, b) {
  const n = a.length;
  const m = b.length;
  const p = b[0].length;
  const c = Array.from({length: n}, () => new Array(p));
  for (let i = 0; i < n; i++) {
    for (let j = 0; j < p; j++) {
      // Indeks k biegnie wzdłuż wiersza A i w dół kolumny B.
      let sum = 0;
      for (let k = 0; k < m; k++) {
        sum += a[i][k] * b[k][j];
      }
      c[i][j] = sum;
    }
  }
  return c;
}

function splitIntoRows(values, rowCount, columnCount) {
  return Array.from({length: rowCount}, (_, i) =>
    values.slice(i * columnCount, (i + 1) * columnCount),
  );
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, p, ...values] = tokens.map(Number);
  const a = splitIntoRows(values, n, m);
  const b = splitIntoRows(values.slice(n * m), m, p);
  for (const row of multiplyMatrices(a, b)) {
    console.log(row.join(' '));
  }
}

main();
