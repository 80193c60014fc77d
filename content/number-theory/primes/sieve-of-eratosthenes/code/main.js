// Sito Eratostenesa: wyznacza wszystkie liczby pierwsze od 2 do n.
// Wejście: nieujemna liczba całkowita n.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
'use strict';

const fs = require('node:fs');

function sieveOfEratosthenes(n) {
  // Jeden bajt na liczbę: 1 oznacza prawdę. Indeksy 0 i 1 zostają zerami.
  const isPrime = new Uint8Array(n + 1).fill(1, 2);
  for (let p = 2; p * p <= n; p++) {
    if (isPrime[p]) {
      // Wielokrotności poniżej p * p są już wykreślone.
      for (let multiple = p * p; multiple <= n; multiple += p) {
        isPrime[multiple] = 0;
      }
    }
  }

  const primes = [];
  for (let i = 2; i <= n; i++) {
    if (isPrime[i]) {
      primes.push(i);
    }
  }
  return primes;
}

function main() {
  const primes = sieveOfEratosthenes(Number(fs.readFileSync(0, 'utf8')));
  console.log(String(primes.length));
  console.log(primes.join(' '));
}

main();
