// Algorytm rho Pollarda: rozkłada duże liczby na czynniki pierwsze.
// Wejście: q, a potem q liczb od 2 do 10^18.
// Wyjście: dla każdej liczby wiersz z jej czynnikami, niemalejąco.
'use strict';

const fs = require('node:fs');

// Z tymi podstawami test Millera-Rabina nie myli się do 10^18.
const BASES = [2n, 3n, 5n, 7n, 11n, 13n, 17n, 19n, 23n];

function computeGcd(a, b) {
  return b === 0n ? a : computeGcd(b, a % b);
}

function getNextTerm(x, c, n) {
  return (x * x + c) % n;
}

// Zwraca dzielnik liczby złożonej n (typu BigInt) różny od 1 i od n.
function pollardRho(n) {
  if (n % 2n === 0n) {
    return 2n;
  }
  for (let c = 1n; ; c++) {
    let x = 2n;
    let y = 2n;
    let divisor = 1n;
    while (divisor === 1n) {
      x = getNextTerm(x, c, n);
      y = getNextTerm(getNextTerm(y, c, n), c, n);
      divisor = computeGcd(x > y ? x - y : y - x, n);
    }
    // Wynik n oznacza, że x = y. Próbujemy wtedy z następnym c.
    if (divisor < n) {
      return divisor;
    }
  }
}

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

// Próba Millera-Rabina: czy podstawa a dowodzi złożoności n?
function isWitness(a, n) {
  let exponent = n - 1n;
  while (exponent % 2n === 0n) {
    exponent /= 2n;
  }
  let power = powerMod(a, exponent, n);
  if (power === 1n) {
    return false;
  }
  for (; exponent < n - 1n; exponent *= 2n) {
    if (power === n - 1n) {
      return false;
    }
    power = (power * power) % n;
  }
  return true;
}

function isPrime(n) {
  if (BASES.some(a => n % a === 0n)) {
    return BASES.includes(n);
  }
  return n > 1n && !BASES.some(a => isWitness(a, n));
}

// Zwraca czynniki w dowolnej kolejności.
function findPrimeFactors(n) {
  if (n === 1n) {
    return [];
  }
  if (isPrime(n)) {
    return [n];
  }
  const divisor = pollardRho(n);
  return [...findPrimeFactors(divisor), ...findPrimeFactors(n / divisor)];
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (const n of tokens.slice(1).map(BigInt)) {
    const factors = findPrimeFactors(n).sort((a, b) => Number(a - b));
    console.log(factors.join(' '));
  }
}

main();
