// Dekompozycja pierwiastkowa: dodawanie na przedziale i suma przedziału.
// Wejście: n, q, n liczb i q operacji: 0 l r x (dodaj x) lub 1 l r (suma).
// Wyjście: dla każdego zapytania suma przedziału [l, r).
'use strict';

const fs = require('node:fs');

class SqrtDecomposition {
  #blockSize;
  #values;
  #sums;
  // Dodatki bloków są wliczone w sumy, ale nie w elementy.
  #pending;

  constructor(values) {
    this.#blockSize = Math.max(1, Math.floor(Math.sqrt(values.length)));
    const blockCount = Math.ceil(values.length / this.#blockSize);
    this.#values = [...values];
    this.#sums = new Array(blockCount).fill(0);
    this.#pending = new Array(blockCount).fill(0);
    values.forEach((value, i) => {
      this.#sums[Math.floor(i / this.#blockSize)] += value;
    });
  }

  addToRange(start, stop, delta) {
    let i = start;
    while (i < stop) {
      const block = Math.floor(i / this.#blockSize);
      if (this.#isFullBlock(i, stop)) {
        this.#pending[block] += delta;
        this.#sums[block] += this.#blockSize * delta;
        i += this.#blockSize;
      } else {
        this.#values[i] += delta;
        this.#sums[block] += delta;
        i++;
      }
    }
  }

  getSum(start, stop) {
    let total = 0;
    let i = start;
    while (i < stop) {
      const block = Math.floor(i / this.#blockSize);
      if (this.#isFullBlock(i, stop)) {
        total += this.#sums[block];
        i += this.#blockSize;
      } else {
        total += this.#values[i] + this.#pending[block];
        i++;
      }
    }
    return total;
  }

  // Krótszy ostatni blok zawsze obsługujemy element po elemencie.
  #isFullBlock(index, stop) {
    return index % this.#blockSize === 0 && index + this.#blockSize <= stop;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const n = readNumber();
  const q = readNumber();
  const blocks = new SqrtDecomposition(Array.from({length: n}, readNumber));

  const sums = [];
  for (let i = 0; i < q; i++) {
    const operation = readNumber();
    const start = readNumber();
    const stop = readNumber();
    if (operation === 0) {
      blocks.addToRange(start, stop, readNumber());
    } else {
      sums.push(blocks.getSum(start, stop));
    }
  }
  console.log(sums.join('\n'));
}

main();
