// Całkowity pierwiastek kwadratowy: największe k, dla którego k * k <= n.
// Wejście: q, a potem q nieujemnych liczb całkowitych.
// Wyjście: dla każdej liczby wynik połowienia i wynik metody Herona.
'use strict';

const fs = require('node:fs');

// Typ BigInt się nie przepełnia, a jego dzielenie odrzuca resztę.
function integerSqrt(n) {
  if (n < 2n) {
    return n;
  }
  // Niezmiennik: left * left <= n < right * right.
  let left = 1n;
  let right = n;
  while (right - left > 1n) {
    const middle = (left + right) / 2n;
    if (middle * middle <= n) {
      left = middle;
    } else {
      right = middle;
    }
  }
  return left;
}

function integerSqrtHeron(n) {
  if (n < 2n) {
    return n;
  }
  let x = n / 2n;
  let y = (x + n / x) / 2n;
  // Przybliżenia maleją, dopóki x jest większe od wyniku.
  while (y < x) {
    x = y;
    y = (x + n / x) / 2n;
  }
  return x;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (const n of tokens.slice(1).map(BigInt)) {
    console.log(`${integerSqrt(n)} ${integerSqrtHeron(n)}`);
  }
}

main();
