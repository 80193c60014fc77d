// Algorytm Karacuby: mnoży duże liczby, zapisane od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
'use strict';

const fs = require('node:fs');

const THRESHOLD = 32;

// Mnoży tablice długości n bez przeniesień; wynik ma 2n elementów.
function karatsuba(a, b) {
  if (a.length <= THRESHOLD) {
    return multiplyNaive(a, b);
  }
  const k = Math.floor(a.length / 2);
  const [a0, a1] = [a.slice(0, k), a.slice(k)];
  const [b0, b1] = [b.slice(0, k), b.slice(k)];
  const z2 = karatsuba(a1, b1);
  const z0 = karatsuba(a0, b0);
  const s = karatsuba(addHalves(a1, a0), addHalves(b1, b0));

  // z0 ma dokładnie 2k elementów, więc z2 zaczyna się tuż za nim.
  const product = z0.concat(z2);
  // Dodajemy z1 = s - z2 - z0 z przesunięciem o k pozycji.
  for (let i = 0; i < s.length; i++) {
    product[k + i] += s[i] - z2[i] - (z0[i] ?? 0);
  }
  return product;
}

function multiplyNaive(a, b) {
  const product = new Array(a.length + b.length).fill(0);
  for (let i = 0; i < a.length; i++) {
    for (let j = 0; j < b.length; j++) {
      product[i + j] += a[i] * b[j];
    }
  }
  return product;
}

// Dla nieparzystej długości starsza połowa ma o jeden element więcej.
function addHalves(high, low) {
  return high.map((value, i) => value + (low[i] ?? 0));
}

function propagateCarries(columns) {
  const digits = [...columns];
  for (let i = 0; i + 1 < digits.length; i++) {
    digits[i + 1] += Math.floor(digits[i] / 10);
    digits[i] %= 10;
  }
  while (digits.length > 1 && digits.at(-1) === 0) {
    digits.pop();
  }
  return digits;
}

function parseNumber(text, length) {
  return Array.from(text.padStart(length, '0'), Number).reverse();
}

function main() {
  const [a, b] = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const n = Math.max(a.length, b.length);
  const product = karatsuba(parseNumber(a, n), parseNumber(b, n));
  console.log(propagateCarries(product).reverse().join(''));
}

main();
