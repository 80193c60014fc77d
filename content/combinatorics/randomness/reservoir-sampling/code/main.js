// Próbkowanie rezerwuarowe: losuje k liczb ze strumienia.
// Wejście: wiersz z k i ziarnem (od 1 do 2^31 - 2), a potem strumień liczb.
// Wyjście: wylosowana próbka w jednym wierszu.
'use strict';

const readline = require('node:readline');

const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

class Reservoir {
  sample = [];
  #capacity;
  #seenCount = 0;
  #randomState;

  constructor(capacity, seed) {
    this.#capacity = capacity;
    this.#randomState = seed;
  }

  addItem(item) {
    this.#seenCount++;
    if (this.#seenCount <= this.#capacity) {
      this.sample.push(item);
      return;
    }
    // Element wchodzi z prawdopodobieństwem capacity / seenCount.
    const index = this.#generateIndex(this.#seenCount);
    if (index < this.#capacity) {
      this.sample[index] = item;
    }
  }

  // Generator Lehmera: zwraca liczbę od 0 do bound - 1.
  #generateIndex(bound) {
    // Stany powyżej limit odrzucamy, bo faworyzowałyby małe indeksy.
    const limit = MODULUS - 1 - ((MODULUS - 1) % bound);
    do {
      this.#randomState = (this.#randomState * MULTIPLIER) % MODULUS;
    } while (this.#randomState > limit);
    return (this.#randomState - 1) % bound;
  }
}

async function main() {
  let reservoir = null;
  for await (const line of readline.createInterface({input: process.stdin})) {
    const numbers = (line.match(/\S+/g) ?? []).map(Number);
    if (reservoir === null) {
      const [capacity, seed] = numbers;
      reservoir = new Reservoir(capacity, seed);
    } else {
      numbers.forEach(item => reservoir.addItem(item));
    }
  }
  console.log(reservoir.sample.join(' '));
}

main();
