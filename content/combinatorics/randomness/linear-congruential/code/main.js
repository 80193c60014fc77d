// Liniowy generator kongruencyjny: wytwarza liczby pseudolosowe.
// Wejście: n, a potem mnożnik, przyrost, moduł (do 2^32) i ziarno.
// Wyjście: n kolejnych wyrazów ciągu w jednym wierszu.
'use strict';

const fs = require('node:fs');

class LinearCongruential {
  #multiplier;
  #increment;
  #modulus;
  #state;

  // Argumenty są typu BigInt, bo iloczyn może przekroczyć 2^53.
  constructor(multiplier, increment, modulus, seed) {
    this.#multiplier = multiplier;
    this.#increment = increment;
    this.#modulus = modulus;
    this.#state = seed;
  }

  generateValue() {
    const product = this.#multiplier * this.#state;
    this.#state = (product + this.#increment) % this.#modulus;
    return this.#state;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const [a, c, m, seed] = tokens.slice(1).map(BigInt);
  const generator = new LinearCongruential(a, c, m, seed);
  const values = Array.from({length: count}, () => generator.generateValue());
  console.log(values.join(' '));
}

main();
