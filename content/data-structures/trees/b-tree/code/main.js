// B-drzewo: zbiór liczb całkowitych z wieloma kluczami w węźle.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu poziomy drzewa.
'use strict';

const fs = require('node:fs');

class BTreeNode {
  constructor(keys, children) {
    this.keys = keys;
    this.children = children;
  }

  get isLeaf() {
    return this.children.length === 0;
  }

  // Zwraca liczbę kluczy węzła mniejszych od key.
  findIndex(key) {
    let low = 0;
    let high = this.keys.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.keys[middle] < key) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  findMinimum() {
    return this.isLeaf ? this.keys[0] : this.children[0].findMinimum();
  }

  findMaximum() {
    return this.isLeaf ? this.keys.at(-1) : this.children.at(-1).findMaximum();
  }

  splitChild(index) {
    const child = this.children[index];
    const middle = Math.floor(child.keys.length / 2);
    const [median, ...rightKeys] = child.keys.splice(middle);
    const right = new BTreeNode(rightKeys, child.children.splice(middle + 1));
    this.keys.splice(index, 0, median);
    this.children.splice(index + 1, 0, right);
  }

  // Scala dzieci index i index + 1 z rozdzielającym je kluczem.
  mergeChildren(index) {
    const left = this.children[index];
    const [right] = this.children.splice(index + 1, 1);
    const [separator] = this.keys.splice(index, 1);
    left.keys.push(separator, ...right.keys);
    left.children.push(...right.children);
  }

  borrowFromLeft(index) {
    const child = this.children[index];
    const sibling = this.children[index - 1];
    child.keys.unshift(this.keys[index - 1]);
    this.keys[index - 1] = sibling.keys.pop();
    if (!sibling.isLeaf) {
      child.children.unshift(sibling.children.pop());
    }
  }

  borrowFromRight(index) {
    const child = this.children[index];
    const sibling = this.children[index + 1];
    child.keys.push(this.keys[index]);
    this.keys[index] = sibling.keys.shift();
    if (!sibling.isLeaf) {
      child.children.push(sibling.children.shift());
    }
  }
}

class BTree {
  #minDegree;
  #root = new BTreeNode([], []);

  // Stopień minimalny musi wynosić co najmniej 2.
  constructor(minDegree) {
    this.#minDegree = minDegree;
  }

  contains(key) {
    let node = this.#root;
    while (node) {
      const index = node.findIndex(key);
      if (node.keys[index] === key) {
        return true;
      }
      node = node.children[index];
    }
    return false;
  }

  insert(key) {
    if (this.contains(key)) {
      return;
    }
    if (this.#isFull(this.#root)) {
      this.#root = new BTreeNode([], [this.#root]);
      this.#root.splitChild(0);
    }
    // Niezmiennik: node nie jest pełny.
    let node = this.#root;
    while (!node.isLeaf) {
      let index = node.findIndex(key);
      if (this.#isFull(node.children[index])) {
        node.splitChild(index);
        index = node.findIndex(key);
      }
      node = node.children[index];
    }
    node.keys.splice(node.findIndex(key), 0, key);
  }

  remove(key) {
    // Niezmiennik: node jest korzeniem albo może stracić klucz.
    let node = this.#root;
    while (!node.isLeaf) {
      let index = node.findIndex(key);
      if (node.keys[index] !== key) {
        index = this.#fillChild(node, index);
      } else if (this.#hasSpareKey(node.children[index])) {
        // Dalej usuwamy już klucz, który zajął miejsce szukanego.
        key = node.children[index].findMaximum();
        node.keys[index] = key;
      } else if (this.#hasSpareKey(node.children[index + 1])) {
        key = node.children[index + 1].findMinimum();
        node.keys[index] = key;
        index++;
      } else {
        node.mergeChildren(index);
      }
      node = node.children[index];
    }
    node.keys = node.keys.filter(other => other !== key);
    if (this.#root.children.length === 1) {
      this.#root = this.#root.children[0];
    }
  }

  listLevels() {
    const levels = [];
    let nodes = [this.#root];
    while (nodes.length > 0) {
      levels.push(nodes.map(node => [...node.keys]));
      nodes = nodes.flatMap(node => node.children);
    }
    return levels;
  }

  #isFull(node) {
    return node.keys.length === 2 * this.#minDegree - 1;
  }

  #hasSpareKey(node) {
    return node.keys.length >= this.#minDegree;
  }

  // Zapewnia dziecku zapasowy klucz i zwraca jego nowy indeks.
  #fillChild(parent, index) {
    if (this.#hasSpareKey(parent.children[index])) {
      return index;
    }
    const hasRight = index < parent.keys.length;
    if (index > 0 && this.#hasSpareKey(parent.children[index - 1])) {
      parent.borrowFromLeft(index);
    } else if (hasRight && this.#hasSpareKey(parent.children[index + 1])) {
      parent.borrowFromRight(index);
    } else {
      index = hasRight ? index : index - 1;
      parent.mergeChildren(index);
    }
    return index;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const q = Number(tokens[0]);
  const tree = new BTree(2);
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
  for (const level of tree.listLevels()) {
    lines.push(level.map(keys => `[${keys.join(' ')}]`).join(' '));
  }
  console.log(lines.join('\n'));
}

main();
