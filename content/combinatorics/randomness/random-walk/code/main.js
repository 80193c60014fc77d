// Błądzenie losowe: symuluje ruchy Browna krokami długości 1.
// Wejście: liczba kroków n i ziarno (od 1 do 2^31 - 2).
// Wyjście: x i y po każdym kroku, a na końcu odległość od startu.
'use strict';

const fs = require('node:fs');

const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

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

function advanceRandomWalk({x, y}, generator) {
  // Kąt jest w radianach i obejmuje pełny obrót.
  const angle = 2 * Math.PI * generator.generateReal();
  return {x: x + Math.cos(angle), y: y + Math.sin(angle)};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [stepCount, seed] = tokens.map(Number);
  const generator = new LehmerGenerator(seed);
  let position = {x: 0, y: 0};
  for (let i = 0; i < stepCount; i++) {
    position = advanceRandomWalk(position, generator);
    console.log(position.x.toFixed(4), position.y.toFixed(4));
  }
  console.log(Math.hypot(position.x, position.y).toFixed(4));
}

main();
