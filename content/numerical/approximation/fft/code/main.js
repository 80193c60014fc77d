// Szybka transformata Fouriera i oparte na niej mnożenie wielomianów.
// Wejście: długości obu wielomianów, potem współczynniki od wyrazu wolnego.
// Wyjście: współczynniki iloczynu w jednym wierszu.
'use strict';

const fs = require('node:fs');

function add(a, b) {
  return {re: a.re + b.re, im: a.im + b.im};
}

function subtract(a, b) {
  return {re: a.re - b.re, im: a.im - b.im};
}

function multiply(a, b) {
  return {re: a.re * b.re - a.im * b.im, im: a.re * b.im + a.im * b.re};
}

function reverseBits(index, n) {
  let reversed = 0;
  for (let bit = 1; bit < n; bit *= 2) {
    reversed = 2 * reversed + (index & bit ? 1 : 0);
  }
  return reversed;
}

// Długość ciągu musi być potęgą dwójki.
function fft(a, {inverse = false} = {}) {
  const n = a.length;
  const angle = ((inverse ? 2 : -2) * Math.PI) / n;
  // Każdy pierwiastek liczymy osobno, żeby błędy się nie kumulowały.
  const roots = Array.from({length: Math.floor(n / 2)}, (_, k) => ({
    re: Math.cos(angle * k),
    im: Math.sin(angle * k),
  }));
  const y = a.map((_, j) => a[reverseBits(j, n)]);
  // Bloki długości `half` są już gotowymi transformatami.
  for (let half = 1; half < n; half *= 2) {
    const stride = n / (2 * half);
    for (let start = 0; start < n; start += 2 * half) {
      for (let k = 0; k < half; k++) {
        const p = y[start + k];
        const t = multiply(roots[k * stride], y[start + k + half]);
        y[start + k] = add(p, t);
        y[start + k + half] = subtract(p, t);
      }
    }
  }
  return inverse ? y.map(({re, im}) => ({re: re / n, im: im / n})) : y;
}

function evaluateAtRoots(a, n) {
  return fft(Array.from({length: n}, (_, j) => ({re: a[j] ?? 0, im: 0})));
}

function multiplyPolynomials(a, b) {
  // Transformata musi pomieścić wszystkie współczynniki iloczynu.
  const productLength = a.length + b.length - 1;
  let n = 1;
  while (n < productLength) {
    n *= 2;
  }
  const aValues = evaluateAtRoots(a, n);
  const bValues = evaluateAtRoots(b, n);
  const values = aValues.map((value, k) => multiply(value, bValues[k]));
  const product = fft(values, {inverse: true}).slice(0, productLength);
  return product.map(({re}) => Math.round(re));
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [aLength, bLength, ...values] = tokens.map(Number);
  const a = values.slice(0, aLength);
  const b = values.slice(aLength, aLength + bLength);
  console.log(multiplyPolynomials(a, b).join(' '));
}

main();
