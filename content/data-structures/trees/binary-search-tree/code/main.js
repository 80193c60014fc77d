// Binarne drzewo poszukiwań: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x, ? x, > x albo < x.
// Wyjście: odpowiedź na każde pytanie, na końcu klucze w preorder.
'use strict';

const fs = require('node:fs');

class BinarySearchTree {
  #root = null;

  contains(key) {
    return this.#findPosition(key).node !== null;
  }

  insert(key) {
    const {parent, node} = this.#findPosition(key);
    if (!node) {
      this.#setLink(parent, key, {key, left: null, right: null});
    }
  }

  remove(key) {
    const {parent, node} = this.#findPosition(key);
    if (!node) {
      return;
    }
    if (!node.left || !node.right) {
      this.#setLink(parent, key, node.left ?? node.right);
      return;
    }
    // Wytniemy węzeł następnika, bo ten nie ma lewego dziecka.
    let successorParent = node;
    let successor = node.right;
    while (successor.left) {
      successorParent = successor;
      successor = successor.left;
    }
    this.#setLink(successorParent, successor.key, successor.right);
    node.key = successor.key;
  }

  findSuccessor(key) {
    let candidate = null;
    let node = this.#root;
    while (node) {
      if (node.key > key) {
        candidate = node.key;
        node = node.left;
      } else {
        node = node.right;
      }
    }
    return candidate;
  }

  findPredecessor(key) {
    let candidate = null;
    let node = this.#root;
    while (node) {
      if (node.key < key) {
        candidate = node.key;
        node = node.right;
      } else {
        node = node.left;
      }
    }
    return candidate;
  }

  // Drzewo bywa ścieżką, więc zamiast rekurencji używamy stosu.
  listPreorder() {
    const keys = [];
    const stack = [this.#root];
    while (stack.length > 0) {
      const node = stack.pop();
      if (node) {
        keys.push(node.key);
        stack.push(node.right, node.left);
      }
    }
    return keys;
  }

  // Zwraca rodzica i węzeł, na których kończy się szukanie klucza.
  #findPosition(key) {
    let parent = null;
    let node = this.#root;
    while (node && node.key !== key) {
      parent = node;
      node = key < node.key ? node.left : node.right;
    }
    return {parent, node};
  }

  // Podpina dziecko po tej stronie rodzica, po której leży klucz.
  #setLink(parent, key, child) {
    if (!parent) {
      this.#root = child;
    } else if (key < parent.key) {
      parent.left = child;
    } else {
      parent.right = child;
    }
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const q = Number(tokens[0]);
  const tree = new BinarySearchTree();
  const lines = [];
  for (let i = 0; i < q; i++) {
    const command = tokens[2 * i + 1];
    const key = Number(tokens[2 * i + 2]);
    if (command === '+') {
      tree.insert(key);
    } else if (command === '-') {
      tree.remove(key);
    } else if (command === '>') {
      lines.push(tree.findSuccessor(key) ?? 'BRAK');
    } else if (command === '<') {
      lines.push(tree.findPredecessor(key) ?? 'BRAK');
    } else {
      lines.push(tree.contains(key) ? 'TAK' : 'NIE');
    }
  }
  lines.push(tree.listPreorder().join(' '));
  console.log(lines.join('\n'));
}

main();
