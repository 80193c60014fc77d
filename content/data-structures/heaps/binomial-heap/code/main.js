// Kopiec dwumianowy: kolejka priorytetowa z drzew o różnych stopniach.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer elementu albo BRAK dla każdego pop i top.
'use strict';

const fs = require('node:fs');

function linkTrees(a, b) {
  const [root, child] = b.item.key < a.item.key ? [b, a] : [a, b];
  child.parent = root;
  root.children.push(child);
  return root;
}

// Element zmienia węzły, więc pamięta, w którym się teraz znajduje.
function swapItems(a, b) {
  [a.item, b.item] = [b.item, a.item];
  a.item.node = a;
  b.item.node = b;
}

class BinomialHeap {
  #treesByDegree = new Map();

  isEmpty() {
    return this.#treesByDegree.size === 0;
  }

  top() {
    if (this.isEmpty()) {
      throw new RangeError('heap is empty');
    }
    const items = Array.from(this.#treesByDegree.values(), root => root.item);
    return items.reduce((a, b) => (b.key < a.key ? b : a));
  }

  push(key, id) {
    const item = {key, id, node: null};
    item.node = {item, parent: null, children: []};
    this.#addTree(item.node);
    return item;
  }

  pop() {
    const minimum = this.top();
    this.remove(minimum);
    return minimum;
  }

  // Przejmuje drzewa drugiego kopca i zostawia go pustym.
  merge(other) {
    const trees = [...other.#treesByDegree.values()];
    other.#treesByDegree.clear();
    for (const tree of trees) {
      this.#addTree(tree);
    }
  }

  // Klucz większy od obecnego niczego nie zmienia.
  decreaseKey(item, key) {
    item.key = Math.min(item.key, key);
    while (item.node.parent && item.key < item.node.parent.item.key) {
      swapItems(item.node, item.node.parent);
    }
  }

  remove(item) {
    while (item.node.parent) {
      swapItems(item.node, item.node.parent);
    }
    const {children} = item.node;
    this.#treesByDegree.delete(children.length);
    for (const child of children) {
      child.parent = null;
      this.#addTree(child);
    }
  }

  #addTree(tree) {
    // Zajęte miejsce daje przeniesienie, jak w dodawaniu dwójkowym.
    let degree = tree.children.length;
    while (this.#treesByDegree.has(degree)) {
      tree = linkTrees(tree, this.#treesByDegree.get(degree));
      this.#treesByDegree.delete(degree);
      degree++;
    }
    this.#treesByDegree.set(degree, tree);
  }
}

function main() {
  const [header, ...commands] = fs
    .readFileSync(0, 'utf8')
    .split('\n')
    .map(line => line.trim().split(/\s+/));
  const [k, q] = header.map(Number);
  const heaps = Array.from({length: k}, () => new BinomialHeap());
  const items = [];
  const answers = [];
  for (const [command, ...tokens] of commands.slice(0, q)) {
    const [heapIndex, argument, newKey] = tokens.map(Number);
    const heap = heaps[heapIndex];
    if (command === 'push') {
      items.push(heap.push(argument, items.length));
    } else if (command === 'merge') {
      heap.merge(heaps[argument]);
    } else if (command === 'decrease') {
      heap.decreaseKey(items[argument], newKey);
    } else if (command === 'remove') {
      heap.remove(items[argument]);
    } else if (heap.isEmpty()) {
      answers.push('BRAK');
    } else {
      const {key, id} = command === 'pop' ? heap.pop() : heap.top();
      answers.push(`${key} ${id}`);
    }
  }
  console.log(answers.join('\n'));
}

main();
