// Test Millera-Rabina: rozstrzyga, czy liczba jest pierwsza.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (pierwsza) albo NIE.
'use strict';

const fs = require('node:fs');

// Te podstawy wykrywają każdą liczbę złożoną do 10^18.
const BASES = [2n, 3n, 5n, 7n, 11n, 13n, 17n, 19n, 23n];

// Kwadrat reszty może mieć 120 bitów, stąd typ BigInt.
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

function isWitness(a, n) {
  // Zapisujemy n - 1 jako 2^s * d, gdzie d jest nieparzyste.
  let d = n - 1n;
  let s = 0;
  while (d % 2n === 0n) {
    d /= 2n;
    s++;
  }
  let x = powerMod(a, d, n);
  if (x === 1n) {
    return false;
  }
  // Dla liczby pierwszej kolejne kwadraty dochodzą do 1 przez n - 1.
  for (let i = 0; i < s; i++) {
    if (x === n - 1n) {
      return false;
    }
    x = (x * x) % n;
  }
  return true;
}

function millerRabin(n) {
  if (n < 2n) {
    return false;
  }
  if (BASES.some(a => n % a === 0n)) {
    return BASES.includes(n);
  }
  return !BASES.some(a => isWitness(a, n));
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const numbers = tokens.slice(1).map(BigInt);
  const answers = numbers.map(n => (millerRabin(n) ? 'TAK' : 'NIE'));
  console.log(answers.join('\n'));
}

main();
