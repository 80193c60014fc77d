// B+ drzewo: zbiór liczb całkowitych trzymanych w połączonych liściach.
// Wejście: q, a potem q poleceń + x, - x, ? x albo P a b.
// Wyjście: TAK lub NIE dla ?, klucze z [a, b] dla P, na końcu poziomy drzewa.
'use strict';

const fs = require('node:fs');

class BPlusNode {
  nextLeaf = null;

  constructor(keys, children) {
    this.keys = keys;
    this.children = children;
  }

  get isLeaf() {
    return this.children.length === 0;
  }

  hasKey(key) {
    return this.keys[this.findIndex(key)] === key;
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

  // Klucz równy separatorowi leży na prawo od niego.
  findChildIndex(key) {
    const index = this.findIndex(key);
    return this.keys[index] === key ? index + 1 : index;
  }

  splitChild(index) {
    const child = this.children[index];
    const middle = Math.floor(child.keys.length / 2);
    const right = new BPlusNode(
      child.keys.splice(middle),
      child.children.splice(middle + 1),
    );
    this.keys.splice(index, 0, right.keys[0]);
    this.children.splice(index + 1, 0, right);
    if (child.isLeaf) {
      right.nextLeaf = child.nextLeaf;
      child.nextLeaf = right;
    } else {
      // Tylko liść zachowuje klucz, który trafił do rodzica.
      right.keys.shift();
    }
  }

  // Scala dzieci index i index + 1.
  mergeChildren(index) {
    const left = this.children[index];
    const [right] = this.children.splice(index + 1, 1);
    const [separator] = this.keys.splice(index, 1);
    if (!left.isLeaf) {
      left.keys.push(separator);
    }
    left.keys.push(...right.keys);
    left.children.push(...right.children);
    left.nextLeaf = right.nextLeaf;
  }
}

class BPlusTree {
  #order;
  #root = new BPlusNode([], []);

  // Węzeł inny niż korzeń ma od order do 2 * order kluczy.
  constructor(order) {
    this.#order = order;
  }

  contains(key) {
    return this.#findLeaf(key).hasKey(key);
  }

  // Zwraca rosnąco klucze od low do high włącznie.
  findRange(low, high) {
    const range = [];
    for (let leaf = this.#findLeaf(low); leaf; leaf = leaf.nextLeaf) {
      for (let i = leaf.findIndex(low); i < leaf.keys.length; i++) {
        if (leaf.keys[i] > high) {
          return range;
        }
        range.push(leaf.keys[i]);
      }
    }
    return range;
  }

  insert(key) {
    this.#insertIntoSubtree(this.#root, key);
    if (this.#isOverfull(this.#root)) {
      this.#root = new BPlusNode([], [this.#root]);
      this.#root.splitChild(0);
    }
  }

  remove(key) {
    this.#removeFromSubtree(this.#root, key);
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

  #isOverfull(node) {
    return node.keys.length > 2 * this.#order;
  }

  #findLeaf(key) {
    let node = this.#root;
    while (!node.isLeaf) {
      node = node.children[node.findChildIndex(key)];
    }
    return node;
  }

  #insertIntoSubtree(node, key) {
    if (!node.isLeaf) {
      const index = node.findChildIndex(key);
      this.#insertIntoSubtree(node.children[index], key);
      if (this.#isOverfull(node.children[index])) {
        node.splitChild(index);
      }
    } else if (!node.hasKey(key)) {
      node.keys.splice(node.findIndex(key), 0, key);
    }
  }

  #removeFromSubtree(node, key) {
    if (node.isLeaf) {
      node.keys = node.keys.filter(other => other !== key);
      return;
    }
    const index = node.findChildIndex(key);
    this.#removeFromSubtree(node.children[index], key);
    if (node.children[index].keys.length < this.#order) {
      // Scalenie i ponowny podział wyrównują węzeł z bratem.
      const leftIndex = Math.max(index - 1, 0);
      node.mergeChildren(leftIndex);
      if (this.#isOverfull(node.children[leftIndex])) {
        node.splitChild(leftIndex);
      }
    }
  }
}

function formatKeys(keys) {
  return `[${keys.join(' ')}]`;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readToken = () => tokens.next().value;
  const q = Number(readToken());
  const tree = new BPlusTree(2);
  const lines = [];
  for (let i = 0; i < q; i++) {
    const command = readToken();
    const key = Number(readToken());
    if (command === '+') {
      tree.insert(key);
    } else if (command === '-') {
      tree.remove(key);
    } else if (command === '?') {
      lines.push(tree.contains(key) ? 'TAK' : 'NIE');
    } else {
      const high = Number(readToken());
      lines.push(formatKeys(tree.findRange(key, high)));
    }
  }
  for (const level of tree.listLevels()) {
    lines.push(level.map(formatKeys).join(' '));
  }
  console.log(lines.join('\n'));
}

main();
