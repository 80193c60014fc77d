// Drzewo przedziałowe z leniwą propagacją: dodawanie i suma na przedziale.
// Wejście: n i q, n liczb, a potem q operacji: 0 l r x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
'use strict';

const fs = require('node:fs');

class LazySegmentTree {
  #size;
  #sums;
  // Przyrost wliczony do sumy węzła, ale jeszcze nie do sum jego dzieci.
  #pending;

  constructor(values) {
    this.#size = values.length;
    this.#sums = new Float64Array(4 * this.#size);
    this.#pending = new Float64Array(4 * this.#size);
    if (this.#size > 0) {
      this.#buildNode(1, 0, this.#size, values);
    }
  }

  addToRange(left, right, delta) {
    this.#updateNode(1, 0, this.#size, left, right, delta);
  }

  sumRange(left, right) {
    return this.#queryNode(1, 0, this.#size, left, right);
  }

  // W metodach pomocniczych węzeł v odpowiada za przedział [start, stop).
  #buildNode(v, start, stop, values) {
    if (stop - start === 1) {
      this.#sums[v] = values[start];
      return;
    }
    const middle = Math.floor((start + stop) / 2);
    this.#buildNode(2 * v, start, middle, values);
    this.#buildNode(2 * v + 1, middle, stop, values);
    this.#sums[v] = this.#sums[2 * v] + this.#sums[2 * v + 1];
  }

  #applyDelta(v, length, delta) {
    this.#sums[v] += delta * length;
    this.#pending[v] += delta;
  }

  #pushPending(v, start, middle, stop) {
    this.#applyDelta(2 * v, middle - start, this.#pending[v]);
    this.#applyDelta(2 * v + 1, stop - middle, this.#pending[v]);
    this.#pending[v] = 0;
  }

  #updateNode(v, start, stop, left, right, delta) {
    if (right <= start || stop <= left) {
      return;
    }
    if (left <= start && stop <= right) {
      this.#applyDelta(v, stop - start, delta);
      return;
    }
    const middle = Math.floor((start + stop) / 2);
    // Dzieci muszą być aktualne, bo zaraz obliczymy z nich sumę węzła.
    this.#pushPending(v, start, middle, stop);
    this.#updateNode(2 * v, start, middle, left, right, delta);
    this.#updateNode(2 * v + 1, middle, stop, left, right, delta);
    this.#sums[v] = this.#sums[2 * v] + this.#sums[2 * v + 1];
  }

  #queryNode(v, start, stop, left, right) {
    if (right <= start || stop <= left) {
      return 0;
    }
    if (left <= start && stop <= right) {
      return this.#sums[v];
    }
    const middle = Math.floor((start + stop) / 2);
    this.#pushPending(v, start, middle, stop);
    return (
      this.#queryNode(2 * v, start, middle, left, right) +
      this.#queryNode(2 * v + 1, middle, stop, left, right)
    );
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const n = readNumber();
  const q = readNumber();
  const tree = new LazySegmentTree(Array.from({length: n}, readNumber));

  for (let i = 0; i < q; i++) {
    const command = readNumber();
    const left = readNumber();
    const right = readNumber();
    if (command === 0) {
      tree.addToRange(left, right, readNumber());
    } else {
      console.log(tree.sumRange(left, right));
    }
  }
}

main();
