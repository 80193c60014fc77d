// Dzielenie sekretu Shamira: podział i odtwarzanie, tylko do nauki.
// Wejście: p, n, k, współczynniki, liczba zebranych udziałów i pary x, y.
// Wyjście: wartości n udziałów, a w drugim wierszu odtworzony sekret.
'use strict';

const fs = require('node:fs');

// Pierwszy współczynnik to sekret, a pozostałe muszą być losowe.
// Wszystkie liczby są typu BigInt.
function splitSecret(coefficients, n, p) {
  const shares = [];
  // Numery zaczynają się od 1, bo wartość w zerze jest sekretem.
  for (let x = 1n; x <= n; x++) {
    const y = coefficients.reduceRight(
      (value, coefficient) => (value * x + coefficient) % p,
      0n,
    );
    shares.push({x, y});
  }
  return shares;
}

// Interpolacja Lagrange'a w zerze. Numery udziałów muszą być różne.
function recoverSecret(shares, p) {
  let secret = 0n;
  for (const {x, y} of shares) {
    let numerator = 1n;
    let denominator = 1n;
    for (const other of shares) {
      if (other.x !== x) {
        numerator = (numerator * other.x) % p;
        // Dodanie p chroni przed ujemną resztą.
        denominator = (denominator * (other.x - x + p)) % p;
      }
    }
    const weight = (numerator * computeInverse(denominator, p)) % p;
    secret = (secret + weight * y) % p;
  }
  return secret;
}

// Z małego twierdzenia Fermata odwrotność to potęga o wykładniku p - 2.
function computeInverse(value, p) {
  let result = 1n;
  for (let exponent = p - 2n; exponent > 0n; exponent /= 2n) {
    if (exponent % 2n === 1n) {
      result = (result * value) % p;
    }
    value = (value * value) % p;
  }
  return result;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [p, n, k, ...numbers] = tokens.map(BigInt);
  const coefficients = numbers.slice(0, Number(k));
  const [count, ...coordinates] = numbers.slice(Number(k));
  const collected = Array.from({length: Number(count)}, (_, i) => ({
    x: coordinates[2 * i],
    y: coordinates[2 * i + 1],
  }));
  const shares = splitSecret(coefficients, n, p);
  console.log(shares.map(share => share.y).join(' '));
  console.log(String(recoverSecret(collected, p)));
}

main();
