// Metoda Monte Carlo: przybliża liczbę pi, losując punkty w kwadracie.
// Wejście: liczba punktów n >= 1 i ziarno (od 1 do 2^31 - 2).
// Wyjście: przybliżenie z sześcioma cyframi po kropce.
'use strict';

const fs = require('node:fs');

const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

// Funkcji `Math.random` nie można podać ziarna, stąd własny generator.
class LehmerGenerator {
  #state;

  constructor(seed) {
    this.#state = seed;
  }

  // Zwraca liczbę z przedziału (0, 1).
  generateReal() {
    this.#state = (this.#state * MULTIPLIER) % MODULUS;
    return this.#state / MODULUS;
  }
}

function estimatePiMonteCarlo(pointCount, seed) {
  const generator = new LehmerGenerator(seed);
  let hitCount = 0;
  for (let i = 0; i < pointCount; i++) {
    const x = generator.generateReal();
    const y = generator.generateReal();
    if (x * x + y * y <= 1) {
      hitCount++;
    }
  }
  // Ćwiartka koła zajmuje pi / 4 pola kwadratu.
  return (4 * hitCount) / pointCount;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [pointCount, seed] = tokens.map(Number);
  console.log(estimatePiMonteCarlo(pointCount, seed).toFixed(6));
}

main();
