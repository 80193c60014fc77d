// Drzewo przedziałowe dla dowolnego działania łącznego, tutaj dla sumy.
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
'use strict';

const fs = require('node:fs');

class SegmentTree {
  // Korzeń ma numer 1, a liście zajmują drugą połowę tablicy.
  #nodes;
  #leafCount = 1;
  #combine;
  #identity;

  // Działanie combine musi być łączne, a identity neutralne.
  constructor(values, combine, identity) {
    this.#combine = combine;
    this.#identity = identity;
    while (this.#leafCount < values.length) {
      this.#leafCount *= 2;
    }
    this.#nodes = new Array(2 * this.#leafCount).fill(identity);
    for (const [index, value] of values.entries()) {
      this.#nodes[this.#leafCount + index] = value;
    }
    for (let v = this.#leafCount - 1; v >= 1; v--) {
      this.#updateNode(v);
    }
  }

  getValue(index) {
    return this.#nodes[this.#leafCount + index];
  }

  setValue(index, value) {
    let v = this.#leafCount + index;
    this.#nodes[v] = value;
    while (v > 1) {
      v = Math.floor(v / 2);
      this.#updateNode(v);
    }
  }

  queryRange(left, right) {
    // Dwa wyniki częściowe zachowują kolejność argumentów działania.
    let leftResult = this.#identity;
    let rightResult = this.#identity;
    let i = this.#leafCount + left;
    let j = this.#leafCount + right;
    // Do policzenia zostają węzły od i do j - 1.
    while (i < j) {
      if (i % 2 === 1) {
        leftResult = this.#combine(leftResult, this.#nodes[i]);
        i++;
      }
      if (j % 2 === 1) {
        j--;
        rightResult = this.#combine(this.#nodes[j], rightResult);
      }
      // Obie liczby są już parzyste, więc dzielenie nie da ułamka.
      i /= 2;
      j /= 2;
    }
    return this.#combine(leftResult, rightResult);
  }

  #updateNode(v) {
    this.#nodes[v] = this.#combine(this.#nodes[2 * v], this.#nodes[2 * v + 1]);
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const n = readNumber();
  const q = readNumber();
  const values = Array.from({length: n}, readNumber);
  const tree = new SegmentTree(values, (a, b) => a + b, 0);

  const answers = [];
  for (let i = 0; i < q; i++) {
    if (readNumber() === 0) {
      const index = readNumber();
      tree.setValue(index, tree.getValue(index) + readNumber());
    } else {
      const left = readNumber();
      const right = readNumber();
      answers.push(tree.queryRange(left, right));
    }
  }
  console.log(answers.join('\n'));
}

main();
