// Eliminacja Gaussa: rozwiązuje układ n równań liniowych z n niewiadomymi.
// Wejście: n, potem n wierszy: współczynniki i wyraz wolny równania.
// Wyjście: niewiadome, BRAK (układ sprzeczny) albo INF (nieoznaczony).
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

// Sprowadza macierz do postaci schodkowej i zwraca rząd jej lewej części.
function gaussianElimination(a, tolerances) {
  const n = a.length;
  let rank = 0;
  for (let k = 0; k < n; k++) {
    // Największy element główny daje mnożniki o module najwyżej 1.
    let pivotRow = rank;
    for (let i = rank + 1; i < n; i++) {
      if (Math.abs(a[i][k]) > Math.abs(a[pivotRow][k])) {
        pivotRow = i;
      }
    }
    if (Math.abs(a[pivotRow][k]) <= tolerances[k]) {
      continue;
    }
    [a[rank], a[pivotRow]] = [a[pivotRow], a[rank]];
    for (let i = rank + 1; i < n; i++) {
      const multiplier = a[i][k] / a[rank][k];
      for (let j = k; j <= n; j++) {
        a[i][j] -= multiplier * a[rank][j];
      }
    }
    rank++;
  }
  return rank;
}

// Wymaga postaci schodkowej o rzędzie n.
function substituteBack(a) {
  const n = a.length;
  const x = a.map(row => row[n]);
  for (let i = n - 1; i >= 0; i--) {
    for (let j = i + 1; j < n; j++) {
      x[i] -= a[i][j] * x[j];
    }
    x[i] /= a[i][i];
  }
  return x;
}

// Wiersze bez elementu głównego to równania postaci 0 = c.
function isConsistent(a, rank, tolerance) {
  return a.slice(rank).every(row => Math.abs(row.at(-1)) <= tolerance);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...values] = tokens.map(Number);
  const a = Array.from({length: n}, (_, i) =>
    values.slice(i * (n + 1), (i + 1) * (n + 1)),
  );
  const tolerances = computeTolerances(a);
  const rank = gaussianElimination(a, tolerances);
  if (rank < n) {
    console.log(isConsistent(a, rank, tolerances[n]) ? 'INF' : 'BRAK');
    return;
  }
  const x = substituteBack(a);
  console.log(x.map(value => value.toFixed(6)).join(' '));
}

main();
