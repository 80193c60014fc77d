// Test Fermata: szuka losowej podstawy, która dowodzi złożoności liczby.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (prawdopodobnie pierwsza) albo NIE.
'use strict';

const fs = require('node:fs');

const TRIAL_COUNT = 20;
const SEED = 12345n;

// Argumenty są typu BigInt, bo iloczyn dwóch reszt może mieć 120 bitów.
function powerMod(base, exponent, n) {
  let power = 1n;
  for (; exponent > 0n; exponent /= 2n) {
    if (exponent % 2n === 1n) {
      power = (power * base) % n;
    }
    base = (base * base) % n;
  }
  return power;
}

// Liczba Carmichaela może przejść wszystkie próby, choć jest złożona.
function fermatTest(n, trialCount, seed) {
  if (n < 4n) {
    return n > 1n;
  }
  let state = seed;
  for (let trial = 0; trial < trialCount; trial++) {
    // Generator MINSTD wybiera podstawę od 2 do n - 2.
    state = (state * 48271n) % 2147483647n;
    const base = 2n + (state % (n - 3n));
    if (powerMod(base, n - 1n, n) !== 1n) {
      return false;
    }
  }
  return true;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (const n of tokens.slice(1).map(BigInt)) {
    console.log(fermatTest(n, TRIAL_COUNT, SEED) ? 'TAK' : 'NIE');
  }
}

main();
