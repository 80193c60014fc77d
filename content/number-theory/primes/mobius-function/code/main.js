// Funkcja Möbiusa: pojedyncze wartości, sito i pary względnie pierwsze.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, wartości dla 1, ..., m i liczba par.
'use strict';

const fs = require('node:fs');

function computeMobius(n) {
  let sign = 1;
  for (let p = 2; p * p <= n; p++) {
    if (n % p === 0) {
      n /= p;
      if (n % p === 0) {
        return 0;
      }
      sign = -sign;
    }
  }
  // Czynnik pierwszy, który został w n, też zmienia znak.
  return n > 1 ? -sign : sign;
}

function sieveMobius(limit) {
  const mobius = new Int32Array(limit + 1);
  mobius[1] = 1;
  // Wartości dla dzielników liczby większej od 1 sumują się do zera.
  for (let d = 1; 2 * d <= limit; d++) {
    for (let multiple = 2 * d; multiple <= limit; multiple += d) {
      mobius[multiple] -= mobius[d];
    }
  }
  return mobius;
}

function countCoprimePairs(mobius, limit) {
  let pairCount = 0;
  for (let d = 1; d <= limit; d++) {
    // Każda para wielokrotności d wnosi do sumy mobius[d].
    pairCount += mobius[d] * Math.floor(limit / d) ** 2;
  }
  return pairCount;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [, limit, ...numbers] = tokens.map(Number);
  const mobius = sieveMobius(limit);
  console.log(numbers.map(computeMobius).join(' '));
  console.log(mobius.subarray(1).join(' '));
  console.log(countCoprimePairs(mobius, limit));
}

main();
