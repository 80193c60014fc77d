// Drzewiec: drzewo poszukiwań, które jest kopcem losowych priorytetów.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
'use strict';

const fs = require('node:fs');

// Iloczyn stanu i mnożnika jest mniejszy niż 2^53, a więc dokładny.
const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

class Treap {
  #root = null;
  #randomState;

  // Ziarno musi być liczbą od 1 do MODULUS - 1.
  constructor(seed) {
    this.#randomState = seed;
  }

  contains(key) {
    let node = this.#root;
    while (node && node.key !== key) {
      node = key < node.key ? node.left : node.right;
    }
    return node !== null;
  }

  insert(key) {
    if (this.contains(key)) {
      return;
    }
    const [left, right] = splitTree(this.#root, key);
    const priority = this.#generatePriority();
    const node = {key, priority, left: null, right: null};
    this.#root = mergeTrees(mergeTrees(left, node), right);
  }

  remove(key) {
    this.#root = removeKey(this.#root, key);
  }

  listPreorder() {
    return [...traversePreorder(this.#root)];
  }

  #generatePriority() {
    this.#randomState = (this.#randomState * MULTIPLIER) % MODULUS;
    return this.#randomState;
  }
}

// Zwraca drzewo kluczy mniejszych od key i drzewo pozostałych.
function splitTree(node, key) {
  if (!node) {
    return [null, null];
  }
  if (node.key < key) {
    const [left, right] = splitTree(node.right, key);
    node.right = left;
    return [node, right];
  }
  const [left, right] = splitTree(node.left, key);
  node.left = right;
  return [left, node];
}

// Każdy klucz z left musi być mniejszy od każdego klucza z right.
function mergeTrees(left, right) {
  if (!left || !right) {
    return left ?? right;
  }
  if (left.priority > right.priority) {
    left.right = mergeTrees(left.right, right);
    return left;
  }
  right.left = mergeTrees(left, right.left);
  return right;
}

function removeKey(node, key) {
  if (!node) {
    return null;
  }
  if (key === node.key) {
    return mergeTrees(node.left, node.right);
  }
  const side = key < node.key ? 'left' : 'right';
  node[side] = removeKey(node[side], key);
  return node;
}

function* traversePreorder(node) {
  if (node) {
    yield node.key;
    yield* traversePreorder(node.left);
    yield* traversePreorder(node.right);
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const q = Number(tokens[0]);
  const treap = new Treap(123456789);
  const lines = [];
  for (let i = 0; i < q; i++) {
    const command = tokens[2 * i + 1];
    const key = Number(tokens[2 * i + 2]);
    if (command === '+') {
      treap.insert(key);
    } else if (command === '-') {
      treap.remove(key);
    } else {
      lines.push(treap.contains(key) ? 'TAK' : 'NIE');
    }
  }
  lines.push(treap.listPreorder().join(' '));
  console.log(lines.join('\n'));
}

main();
