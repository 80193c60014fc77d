// Drzewo potęgowe: zmiana elementu i suma przedziału w czasie O(log n).
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
'use strict';

const fs = require('node:fs');

class FenwickTree {
  // Komórka i to suma ostatnich i & -i elementów przed indeksem i.
  #sums;

  constructor(values) {
    this.#sums = [0, ...values];
    for (let i = 1; i < this.#sums.length; i++) {
      // Suma bloku i jest już gotowa, więc przekazujemy ją rodzicowi.
      const parent = i + (i & -i);
      if (parent < this.#sums.length) {
        this.#sums[parent] += this.#sums[i];
      }
    }
  }

  addValue(index, delta) {
    // Elementy liczymy od 0, a komórki drzewa od 1.
    for (let i = index + 1; i < this.#sums.length; i += i & -i) {
      this.#sums[i] += delta;
    }
  }

  sumPrefix(length) {
    let total = 0;
    for (let i = length; i > 0; i -= i & -i) {
      total += this.#sums[i];
    }
    return total;
  }

  sumRange(left, right) {
    return this.sumPrefix(right) - this.sumPrefix(left);
  }
}

function main() {
  const numbers = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  const [n, q] = numbers;
  const tree = new FenwickTree(numbers.slice(2, 2 + n));
  const operations = numbers.slice(2 + n);
  const answers = [];
  for (let i = 0; i < q; i++) {
    const [command, ...operands] = operations.slice(3 * i, 3 * i + 3);
    if (command === 0) {
      tree.addValue(...operands);
    } else {
      answers.push(tree.sumRange(...operands));
    }
  }
  console.log(answers.join('\n'));
}

main();
