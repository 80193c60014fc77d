// Sito segmentowe: wyznacza liczby pierwsze z przedziału od a do b.
// Wejście: liczby całkowite a i b, gdzie 0 <= a <= b.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
'use strict';

const fs = require('node:fs');

const MIN_SEGMENT_SIZE = 32768;

function findBasePrimes(limit) {
  const primes = [];
  const isPrime = new Uint8Array(limit + 1).fill(1);
  for (let p = 2; p <= limit; p++) {
    if (isPrime[p]) {
      primes.push(p);
      for (let multiple = p * p; multiple <= limit; multiple += p) {
        isPrime[multiple] = 0;
      }
    }
  }
  return primes;
}

function* sieveSegment(left, right, basePrimes) {
  const isPrime = new Uint8Array(right - left + 1).fill(1);
  for (const p of basePrimes) {
    // Pierwsza wielokrotność p od left wzwyż, ale nie mniejsza od p * p.
    const start = Math.max(p * p, Math.ceil(left / p) * p);
    for (let multiple = start; multiple <= right; multiple += p) {
      isPrime[multiple - left] = 0;
    }
  }
  for (let x = left; x <= right; x++) {
    if (isPrime[x - left]) {
      yield x;
    }
  }
}

function* segmentedSieve(a, b) {
  const limit = Math.floor(Math.sqrt(b));
  const basePrimes = findBasePrimes(limit);
  const segmentSize = Math.max(limit, MIN_SEGMENT_SIZE);
  // Zera i jedynki nic by nie wykreśliło, więc je pomijamy.
  for (let left = Math.max(a, 2); left <= b; left += segmentSize) {
    const right = Math.min(left + segmentSize - 1, b);
    yield* sieveSegment(left, right, basePrimes);
  }
}

function main() {
  const [a, b] = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  const primes = [...segmentedSieve(a, b)];
  console.log(String(primes.length));
  console.log(primes.join(' '));
}

main();
