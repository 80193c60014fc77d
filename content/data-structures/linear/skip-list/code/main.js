// Lista z przeskokami: uporządkowany zbiór liczb z losowymi skrótami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, potem poziomy od najwyższego.
'use strict';

const fs = require('node:fs');

const MAX_HEIGHT = 32;
const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

function createNode(key, height) {
  return {key, next: new Array(height).fill(null)};
}

class SkipList {
  // Klucza głowy nigdy nie odczytujemy.
  #head = createNode(-Infinity, MAX_HEIGHT);
  #levelCount = 0;
  #randomState;

  // Ziarno musi być liczbą od 1 do MODULUS - 1.
  constructor(seed) {
    this.#randomState = seed;
  }

  get levelCount() {
    return this.#levelCount;
  }

  contains(key) {
    return this.#findPredecessors(key)[0].next[0]?.key === key;
  }

  insert(key) {
    const predecessors = this.#findPredecessors(key);
    if (predecessors[0].next[0]?.key === key) {
      return;
    }
    const height = this.#generateHeight();
    const node = createNode(key, height);
    for (let level = 0; level < height; level++) {
      node.next[level] = predecessors[level].next[level];
      predecessors[level].next[level] = node;
    }
    this.#levelCount = Math.max(this.#levelCount, height);
  }

  remove(key) {
    const predecessors = this.#findPredecessors(key);
    const node = predecessors[0].next[0];
    if (node?.key !== key) {
      return;
    }
    for (const [level, successor] of node.next.entries()) {
      predecessors[level].next[level] = successor;
      if (this.#head.next[level] === null) {
        this.#levelCount--;
      }
    }
  }

  *traverseLevel(level) {
    for (let node = this.#head.next[level]; node; node = node.next[level]) {
      yield node.key;
    }
  }

  #findPredecessors(key) {
    // Na pustych poziomach poprzednikiem pozostaje głowa.
    const predecessors = new Array(MAX_HEIGHT).fill(this.#head);
    let node = this.#head;
    for (let level = this.#levelCount - 1; level >= 0; level--) {
      while (node.next[level] !== null && node.next[level].key < key) {
        node = node.next[level];
      }
      predecessors[level] = node;
    }
    return predecessors;
  }

  // Każdy następny poziom węzeł osiąga z prawdopodobieństwem 1/2.
  #generateHeight() {
    let height = 1;
    while (height < MAX_HEIGHT && this.#generateBit() === 1) {
      height++;
    }
    return height;
  }

  #generateBit() {
    this.#randomState = (this.#randomState * MULTIPLIER) % MODULUS;
    return this.#randomState % 2;
  }
}

function main() {
  const [q, ...tokens] = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const list = new SkipList(324);
  const lines = [];
  for (let i = 0; i < Number(q); i++) {
    const command = tokens[2 * i];
    const key = Number(tokens[2 * i + 1]);
    if (command === '+') {
      list.insert(key);
    } else if (command === '-') {
      list.remove(key);
    } else {
      lines.push(list.contains(key) ? 'TAK' : 'NIE');
    }
  }
  for (let level = list.levelCount - 1; level >= 0; level--) {
    lines.push([...list.traverseLevel(level)].join(' '));
  }
  console.log(lines.join('\n'));
}

main();
