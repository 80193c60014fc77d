// Sito liniowe: wyznacza liczby pierwsze i najmniejsze dzielniki pierwsze.
// Wejście: n i q, a potem q liczb od 2 do n.
// Wyjście: wiersz liczb pierwszych do n i po wierszu czynników każdej liczby.
'use strict';

const fs = require('node:fs');

function linearSieve(n) {
  const primes = [];
  const smallestFactors = new Int32Array(n + 1);
  for (let i = 2; i <= n; i++) {
    if (smallestFactors[i] === 0) {
      smallestFactors[i] = i;
      primes.push(i);
    }
    for (const p of primes) {
      // Tworzymy tylko iloczyny, których najmniejszym czynnikiem jest p.
      if (p > smallestFactors[i] || p * i > n) {
        break;
      }
      smallestFactors[p * i] = p;
    }
  }
  return {primes, smallestFactors};
}

function findFactors(value, smallestFactors) {
  const factors = [];
  while (value > 1) {
    factors.push(smallestFactors[value]);
    value /= smallestFactors[value];
  }
  return factors;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, queryCount, ...values] = tokens.map(Number);
  const {primes, smallestFactors} = linearSieve(n);
  const lines = [primes.join(' ')];
  for (const value of values.slice(0, queryCount)) {
    lines.push(findFactors(value, smallestFactors).join(' '));
  }
  console.log(lines.join('\n'));
}

main();
