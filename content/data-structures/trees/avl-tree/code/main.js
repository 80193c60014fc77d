// Drzewo AVL: zbiór liczb całkowitych równoważony rotacjami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
'use strict';

const fs = require('node:fs');

class AvlTree {
  #root = null;

  contains(key) {
    let node = this.#root;
    while (node && node.key !== key) {
      node = key < node.key ? node.left : node.right;
    }
    return node !== null;
  }

  insert(key) {
    this.#root = insertKey(this.#root, key);
  }

  remove(key) {
    this.#root = removeKey(this.#root, key);
  }

  listPreorder() {
    return [...traversePreorder(this.#root)];
  }
}

function getHeight(node) {
  return node ? node.height : -1;
}

function getBalance(node) {
  return getHeight(node.left) - getHeight(node.right);
}

function updateHeight(node) {
  node.height = 1 + Math.max(getHeight(node.left), getHeight(node.right));
}

function rotateLeft(node) {
  const child = node.right;
  node.right = child.left;
  child.left = node;
  updateHeight(node);
  updateHeight(child);
  return child;
}

function rotateRight(node) {
  const child = node.left;
  node.left = child.right;
  child.right = node;
  updateHeight(node);
  updateHeight(child);
  return child;
}

// Zwraca nowy korzeń poddrzewa.
function rebalanceNode(node) {
  const balance = getBalance(node);
  if (balance > 1) {
    // Nadmiar po wewnętrznej stronie wymaga rotacji podwójnej.
    if (getBalance(node.left) < 0) {
      node.left = rotateLeft(node.left);
    }
    return rotateRight(node);
  }
  if (balance < -1) {
    if (getBalance(node.right) > 0) {
      node.right = rotateRight(node.right);
    }
    return rotateLeft(node);
  }
  updateHeight(node);
  return node;
}

function insertKey(node, key) {
  if (!node) {
    return {key, height: 0, left: null, right: null};
  }
  if (key < node.key) {
    node.left = insertKey(node.left, key);
  } else if (key > node.key) {
    node.right = insertKey(node.right, key);
  }
  return rebalanceNode(node);
}

function removeKey(node, key) {
  if (!node) {
    return null;
  }
  if (key < node.key) {
    node.left = removeKey(node.left, key);
  } else if (key > node.key) {
    node.right = removeKey(node.right, key);
  } else if (node.left && node.right) {
    // Klucz zastępujemy następnikiem, który nie ma lewego dziecka.
    let successor = node.right;
    while (successor.left) {
      successor = successor.left;
    }
    node.key = successor.key;
    node.right = removeKey(node.right, node.key);
  } else {
    return node.left ?? node.right;
  }
  return rebalanceNode(node);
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
  const tree = new AvlTree();
  const lines = [];
  for (let i = 0; i < q; i++) {
    const command = tokens[2 * i + 1];
    const key = Number(tokens[2 * i + 2]);
    if (command === '+') {
      tree.insert(key);
    } else if (command === '-') {
      tree.remove(key);
    } else {
      lines.push(tree.contains(key) ? 'TAK' : 'NIE');
    }
  }
  lines.push(tree.listPreorder().join(' '));
  console.log(lines.join('\n'));
}

main();
