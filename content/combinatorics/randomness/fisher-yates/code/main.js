// Tasowanie Fishera-Yatesa: ustawia liczby w losowej kolejności.
// Wejście: n i ziarno (od 1 do 2^31 - 2), a potem n liczb.
// Wyjście: potasowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

// Iloczyn tych stałych jest mniejszy od 2^53, więc mnożenie jest dokładne.
const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

class LehmerGenerator {
  #state;

  constructor(seed) {
    this.#state = seed;
  }

  // Zwraca liczbę od 0 do bound - 1.
  generateIndex(bound) {
    // Stany od 1 do limit dają każdą resztę tyle samo razy.
    const limit = MODULUS - 1 - ((MODULUS - 1) % bound);
    do {
      this.#state = (this.#state * MULTIPLIER) % MODULUS;
    } while (this.#state > limit);
    return (this.#state - 1) % bound;
  }
}

function fisherYatesShuffle(values, generator) {
  for (let i = values.length - 1; i > 0; i--) {
    // Pula obejmuje też indeks i: element może zostać na miejscu.
    const j = generator.generateIndex(i + 1);
    [values[i], values[j]] = [values[j], values[i]];
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [, seed, ...values] = tokens.map(Number);
  fisherYatesShuffle(values, new LehmerGenerator(seed));
  console.log(values.join(' '));
}

main();
