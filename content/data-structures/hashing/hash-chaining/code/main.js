// Tablica haszująca z łańcuchami: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
'use strict';

const fs = require('node:fs');

const INITIAL_BUCKET_COUNT = 5;

class ChainedHashSet {
  #buckets = new Array(INITIAL_BUCKET_COUNT).fill(null);
  #size = 0;

  contains(key) {
    let node = this.#buckets[this.#hashKey(key)];
    while (node && node.key !== key) {
      node = node.next;
    }
    return node !== null;
  }

  insert(key) {
    if (this.contains(key)) {
      return;
    }
    this.#linkNode({key, next: null});
    this.#size++;
    if (this.#size > this.#buckets.length) {
      this.#growTable();
    }
  }

  remove(key) {
    const index = this.#hashKey(key);
    let previous = null;
    let node = this.#buckets[index];
    while (node && node.key !== key) {
      previous = node;
      node = node.next;
    }
    if (node === null) {
      return;
    }
    if (previous === null) {
      this.#buckets[index] = node.next;
    } else {
      previous.next = node.next;
    }
    this.#size--;
  }

  #hashKey(key) {
    // Reszta z dzielenia ujemnego klucza bywa ujemna.
    const m = this.#buckets.length;
    return ((key % m) + m) % m;
  }

  #linkNode(node) {
    const index = this.#hashKey(node.key);
    node.next = this.#buckets[index];
    this.#buckets[index] = node;
  }

  #growTable() {
    const oldBuckets = this.#buckets;
    let bucketCount = 2 * oldBuckets.length + 1;
    while (!isPrime(bucketCount)) {
      bucketCount++;
    }
    this.#buckets = new Array(bucketCount).fill(null);
    for (let node of oldBuckets) {
      while (node) {
        // Dołączenie do nowego łańcucha nadpisze pole next.
        const nextNode = node.next;
        this.#linkNode(node);
        node = nextNode;
      }
    }
  }
}

function isPrime(number) {
  for (let divisor = 2; divisor * divisor <= number; divisor++) {
    if (number % divisor === 0) {
      return false;
    }
  }
  return number >= 2;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const q = Number(tokens[0]);
  const keys = new ChainedHashSet();
  const answers = [];
  for (let i = 0; i < q; i++) {
    const command = tokens[2 * i + 1];
    const key = Number(tokens[2 * i + 2]);
    if (command === '+') {
      keys.insert(key);
    } else if (command === '-') {
      keys.remove(key);
    } else {
      answers.push(keys.contains(key) ? 'TAK' : 'NIE');
    }
  }
  console.log(answers.join('\n'));
}

main();
