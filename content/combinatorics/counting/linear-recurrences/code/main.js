// Rekurencja liniowa: oblicza odległy wyraz ciągu, potęgując macierz.
// Wejście: k, n i moduł, potem k współczynników i k wyrazów początkowych.
// Wyjście: reszta z dzielenia wyrazu o indeksie n przez moduł.
'use strict';

const fs = require('node:fs');

// Wszystkie liczby są typu BigInt, bo iloczyn reszt może przekroczyć 2^53.
function solveLinearRecurrence(coefficients, initialTerms, n, modulus) {
  const reduceModulo = value => ((value % modulus) + modulus) % modulus;
  const k = coefficients.length;
  // Jedynki nad przekątną przesuwają stan, a ostatni wiersz daje nowy wyraz.
  let power = [];
  for (let i = 0; i < k - 1; i++) {
    power.push(new Array(k).fill(0n));
    power[i][i + 1] = 1n;
  }
  power.push(coefficients.map(reduceModulo).reverse());
  let state = initialTerms.map(term => [reduceModulo(term)]);
  // Iloczyn `power^n * state` nie zmienia się między obrotami pętli.
  for (; n > 0n; n /= 2n) {
    if (n % 2n === 1n) {
      state = multiplyMatrices(power, state, modulus);
    }
    power = multiplyMatrices(power, power, modulus);
  }
  return state[0][0];
}

function multiplyMatrices(left, right, modulus) {
  return left.map(row =>
    right[0].map((_, j) => {
      const products = row.map((value, t) => value * right[t][j]);
      return products.reduce((sum, product) => sum + product) % modulus;
    }),
  );
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const k = Number(tokens[0]);
  const [n, modulus, ...values] = tokens.slice(1).map(BigInt);
  const coefficients = values.slice(0, k);
  const terms = values.slice(k);
  console.log(String(solveLinearRecurrence(coefficients, terms, n, modulus)));
}

main();
