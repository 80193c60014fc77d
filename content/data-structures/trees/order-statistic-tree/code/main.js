// Drzewo statystyk pozycyjnych, równoważone według rozmiarów poddrzew.
// Wejście: q, a potem q poleceń: insert x, remove x, select k lub rank x.
// Wyjście: klucz o indeksie k (lub BRAK); liczba kluczy mniejszych od x.
'use strict';

const fs = require('node:fs');

// Dla tych stałych jedna rotacja, zwykła lub podwójna, naprawia węzeł.
const MAX_WEIGHT_RATIO = 3;
const DOUBLE_ROTATION_RATIO = 2;

class OrderStatisticTree {
  #root = null;

  insert(key) {
    this.#root = insertKey(this.#root, key);
  }

  // Usuwa jedno wystąpienie klucza, jeśli istnieje.
  remove(key) {
    this.#root = removeKey(this.#root, key);
  }

  // Najmniejszy klucz ma indeks 0.
  selectKey(index) {
    let node = this.#root;
    while (node) {
      const leftSize = getSize(node.left);
      if (index === leftSize) {
        return node.key;
      }
      if (index < leftSize) {
        node = node.left;
      } else {
        index -= leftSize + 1;
        node = node.right;
      }
    }
    return undefined;
  }

  // Zwraca liczbę kluczy mniejszych od key.
  getRank(key) {
    let rank = 0;
    let node = this.#root;
    while (node) {
      if (key <= node.key) {
        node = node.left;
      } else {
        rank += getSize(node.left) + 1;
        node = node.right;
      }
    }
    return rank;
  }
}

function getSize(node) {
  return node?.size ?? 0;
}

function getWeight(node) {
  return getSize(node) + 1;
}

function updateSize(node) {
  node.size = getSize(node.left) + 1 + getSize(node.right);
}

function rotateLeft(node) {
  const child = node.right;
  node.right = child.left;
  child.left = node;
  // Rozmiar child zależy od rozmiaru node, stąd ta kolejność.
  updateSize(node);
  updateSize(child);
  return child;
}

function rotateRight(node) {
  const child = node.left;
  node.left = child.right;
  child.right = node;
  updateSize(node);
  updateSize(child);
  return child;
}

function needsDoubleRotation(inner, outer) {
  return getWeight(inner) >= DOUBLE_ROTATION_RATIO * getWeight(outer);
}

// Przelicza rozmiar i zwraca nowy korzeń poddrzewa.
function rebalanceNode(node) {
  const {left, right} = node;
  if (getWeight(left) > MAX_WEIGHT_RATIO * getWeight(right)) {
    if (needsDoubleRotation(left.right, left.left)) {
      node.left = rotateLeft(left);
    }
    return rotateRight(node);
  }
  if (getWeight(right) > MAX_WEIGHT_RATIO * getWeight(left)) {
    if (needsDoubleRotation(right.left, right.right)) {
      node.right = rotateRight(right);
    }
    return rotateLeft(node);
  }
  updateSize(node);
  return node;
}

function insertKey(node, key) {
  if (!node) {
    return {key, size: 1, left: null, right: null};
  }
  if (key < node.key) {
    node.left = insertKey(node.left, key);
  } else {
    node.right = insertKey(node.right, key);
  }
  return rebalanceNode(node);
}

function findMinimum(node) {
  return node.left ? findMinimum(node.left) : node.key;
}

function removeMinimum(node) {
  if (!node.left) {
    return node.right;
  }
  node.left = removeMinimum(node.left);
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
  } else if (!node.right) {
    return node.left;
  } else {
    // Miejsce usuwanego klucza zajmuje jego następnik.
    node.key = findMinimum(node.right);
    node.right = removeMinimum(node.right);
  }
  return rebalanceNode(node);
}

function main() {
  const [header, ...lines] = fs.readFileSync(0, 'utf8').split('\n');
  const tree = new OrderStatisticTree();
  for (const line of lines.slice(0, Number(header))) {
    const [command, argument] = line.trim().split(/\s+/);
    const value = Number(argument);
    if (command === 'insert') {
      tree.insert(value);
    } else if (command === 'remove') {
      tree.remove(value);
    } else if (command === 'rank') {
      console.log(tree.getRank(value));
    } else {
      console.log(tree.selectKey(value) ?? 'BRAK');
    }
  }
}

main();
