// Kolejka monotoniczna: maksimum każdego okna złożonego z k kolejnych liczb.
// Wejście: n i k, a potem n liczb całkowitych.
// Wyjście: maksima kolejnych okien w jednym wierszu.
'use strict';

const fs = require('node:fs');

class MonotonicQueue {
  // Klucze od #head do #tail - 1 tworzą kolejkę dwustronną. Tablica się tu
  // nie nadaje, bo jej metoda `shift` może przesuwać wszystkie elementy.
  #candidates = new Map();
  #head = 0;
  #tail = 0;
  // Wartości kandydatów maleją, a okno to numery od #left do #right - 1.
  #left = 0;
  #right = 0;

  addValue(value) {
    // Starszy element, który nie jest większy, nie będzie już potrzebny.
    while (
      this.#candidates.size > 0 &&
      this.#candidates.get(this.#tail - 1).value <= value
    ) {
      this.#candidates.delete(--this.#tail);
    }
    this.#candidates.set(this.#tail++, {position: this.#right, value});
    this.#right++;
  }

  removeOldest() {
    // Najstarszy element okna mógł zostać wyparty już wcześniej.
    if (this.#getFront().position === this.#left) {
      this.#candidates.delete(this.#head++);
    }
    this.#left++;
  }

  getMaximum() {
    return this.#getFront().value;
  }

  #getFront() {
    if (this.#candidates.size === 0) {
      throw new RangeError('queue is empty');
    }
    return this.#candidates.get(this.#head);
  }
}

function findWindowMaxima(values, k) {
  const queue = new MonotonicQueue();
  const maxima = [];
  for (const [i, value] of values.entries()) {
    if (i >= k) {
      queue.removeOldest();
    }
    queue.addValue(value);
    if (i >= k - 1) {
      maxima.push(queue.getMaximum());
    }
  }
  return maxima;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [, k, ...values] = tokens.map(Number);
  console.log(findWindowMaxima(values, k).join(' '));
}

main();
