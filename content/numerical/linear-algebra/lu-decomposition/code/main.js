// Rozkład LU: znajduje PA = LU i rozwiązuje wiele układów Ax = b.
// Wejście: n i q, potem n wierszy macierzy A oraz q wektorów b.
// Wyjście: permutacja, wspólna tablica L i U oraz q rozwiązań albo BRAK.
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

// Zastępuje macierz czynnikami: L pod przekątną, U na niej i nad nią.
// Zwraca permutację wierszy albo `null` dla macierzy osobliwej.
function decomposeLu(a) {
  const n = a.length;
  const permutation = [...a.keys()];
  const tolerances = computeTolerances(a);
  for (let k = 0; k < n; k++) {
    let r = k;
    for (let i = k + 1; i < n; i++) {
      if (Math.abs(a[i][k]) > Math.abs(a[r][k])) {
        r = i;
      }
    }
    if (Math.abs(a[r][k]) <= tolerances[k]) {
      return null;
    }
    // Zamieniamy całe wiersze, razem z zapisanymi mnożnikami.
    [a[k], a[r]] = [a[r], a[k]];
    [permutation[k], permutation[r]] = [permutation[r], permutation[k]];
    for (const row of a.slice(k + 1)) {
      row[k] /= a[k][k];
      for (let j = k + 1; j < n; j++) {
        row[j] -= row[k] * a[k][j];
      }
    }
  }
  return permutation;
}

function solveSystem(lu, permutation, b) {
  const n = lu.length;
  const x = permutation.map(index => b[index]);
  // W przód: Ly = Pb. Wektor y powstaje w tablicy x.
  for (let i = 0; i < n; i++) {
    for (let j = 0; j < i; j++) {
      x[i] -= lu[i][j] * x[j];
    }
  }
  // Wstecz: Ux = y.
  for (let i = n - 1; i >= 0; i--) {
    for (let j = i + 1; j < n; j++) {
      x[i] -= lu[i][j] * x[j];
    }
    x[i] /= lu[i][i];
  }
  return x;
}

function printVector(vector) {
  console.log(vector.map(value => value.toFixed(6)).join(' '));
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, q, ...values] = tokens.map(Number);
  const rows = Array.from({length: n + q}, (_, i) =>
    values.slice(i * n, (i + 1) * n),
  );
  const a = rows.slice(0, n);
  const permutation = decomposeLu(a);
  if (permutation === null) {
    console.log('BRAK');
    return;
  }
  console.log(permutation.join(' '));
  a.forEach(printVector);
  for (const b of rows.slice(n)) {
    printVector(solveSystem(a, permutation, b));
  }
}

main();
