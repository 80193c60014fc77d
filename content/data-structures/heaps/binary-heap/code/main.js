// Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
// Wejście: n, n kluczy, q, a potem q poleceń: push, pop, top, remove, change.
// Wyjście: minima dla pop i top, BRAK przy braku klucza, na końcu tablica.
'use strict';

const fs = require('node:fs');

class BinaryHeap {
  #keys;
  #compare;

  // Buduje kopiec od dołu, w czasie O(n). `compare` działa jak w `sort`.
  constructor(keys = [], compare = (a, b) => a - b) {
    this.#keys = [...keys];
    this.#compare = compare;
    for (let i = Math.floor(this.size / 2) - 1; i >= 0; i--) {
      this.#siftDown(i);
    }
  }

  get size() {
    return this.#keys.length;
  }

  getKeys() {
    return [...this.#keys];
  }

  top() {
    if (this.size === 0) {
      throw new RangeError('heap is empty');
    }
    return this.#keys[0];
  }

  push(key) {
    this.#keys.push(key);
    this.#siftUp(this.size - 1);
  }

  pop() {
    const minimum = this.top();
    this.#swapKeys(0, this.size - 1);
    this.#keys.pop();
    this.#siftDown(0);
    return minimum;
  }

  // Szuka klucza w czasie O(n); gdy go nie ma, zwraca -1.
  findIndex(key) {
    return this.#keys.indexOf(key);
  }

  // Zmiana i usunięcie wymagają indeksu istniejącego elementu.
  changeKey(i, key) {
    this.#keys[i] = key;
    // Najwyżej jedno z dwóch przesiewań coś przestawi.
    this.#siftUp(i);
    this.#siftDown(i);
  }

  removeAt(i) {
    const lastKey = this.#keys.pop();
    if (i < this.size) {
      this.changeKey(i, lastKey);
    }
  }

  #isLess(i, j) {
    return this.#compare(this.#keys[i], this.#keys[j]) < 0;
  }

  #swapKeys(i, j) {
    [this.#keys[i], this.#keys[j]] = [this.#keys[j], this.#keys[i]];
  }

  #siftUp(i) {
    while (i > 0) {
      const parent = Math.floor((i - 1) / 2);
      if (!this.#isLess(i, parent)) {
        break;
      }
      this.#swapKeys(i, parent);
      i = parent;
    }
  }

  #siftDown(i) {
    while (2 * i + 1 < this.size) {
      // Tylko mniejsze dziecko może stanąć nad swoim rodzeństwem.
      let child = 2 * i + 1;
      if (child + 1 < this.size && this.#isLess(child + 1, child)) {
        child++;
      }
      if (!this.#isLess(child, i)) {
        break;
      }
      this.#swapKeys(i, child);
      i = child;
    }
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readToken = () => tokens.next().value;
  const readNumber = () => Number(readToken());
  const n = readNumber();
  const heap = new BinaryHeap(Array.from({length: n}, readNumber));

  const q = readNumber();
  const lines = [];
  for (let i = 0; i < q; i++) {
    const command = readToken();
    if (command === 'push') {
      heap.push(readNumber());
    } else if (command === 'remove') {
      const index = heap.findIndex(readNumber());
      if (index < 0) {
        lines.push('BRAK');
      } else {
        heap.removeAt(index);
      }
    } else if (command === 'change') {
      const index = heap.findIndex(readNumber());
      const newKey = readNumber();
      if (index < 0) {
        lines.push('BRAK');
      } else {
        heap.changeKey(index, newKey);
      }
    } else if (heap.size === 0) {
      lines.push('BRAK');
    } else {
      lines.push(command === 'pop' ? heap.pop() : heap.top());
    }
  }
  lines.push(heap.getKeys().join(' '));
  console.log(lines.join('\n'));
}

main();
