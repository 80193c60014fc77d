// Kopiec Fibonacciego: kolejka priorytetowa z tanim zmniejszaniem klucza.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer węzła albo BRAK dla każdego pop i top.
'use strict';

const fs = require('node:fs');

class HeapNode {
  degree = 0;
  isMarked = false;
  parent = null;
  child = null;
  // Sąsiedzi na cyklicznej liście korzeni albo rodzeństwa.
  previous = this;
  next = this;

  constructor(key, id) {
    this.key = key;
    this.id = id;
  }

  // Wyjmuje węzeł z listy i zwraca jej resztę.
  unlink() {
    const rest = this.next !== this ? this.next : null;
    this.previous.next = this.next;
    this.next.previous = this.previous;
    this.previous = this;
    this.next = this;
    return rest;
  }
}

function joinLists(a, b) {
  if (!a || !b) {
    return a ?? b;
  }
  [a.previous, b.previous] = [b.previous, a.previous];
  a.previous.next = a;
  b.previous.next = b;
  return a;
}

function linkTrees(a, b) {
  const [root, child] = b.key < a.key ? [b, a] : [a, b];
  child.parent = root;
  root.child = joinLists(root.child, child);
  root.degree++;
  return root;
}

class FibonacciHeap {
  #minimum = null;

  isEmpty() {
    return this.#minimum === null;
  }

  top() {
    if (this.isEmpty()) {
      throw new RangeError('heap is empty');
    }
    return this.#minimum;
  }

  push(key, id) {
    const node = new HeapNode(key, id);
    this.#addRoots(node);
    return node;
  }

  pop() {
    const node = this.top();
    this.remove(node);
    return node;
  }

  // Przejmuje korzenie drugiego kopca i zostawia go pustym.
  merge(other) {
    if (other !== this && !other.isEmpty()) {
      this.#addRoots(other.#minimum);
      other.#minimum = null;
    }
  }

  // Klucz większy od obecnego niczego nie zmienia.
  decreaseKey(node, key) {
    node.key = Math.min(node.key, key);
    if (node.parent && node.key < node.parent.key) {
      this.#cutNode(node);
    }
    if (node.key < this.#minimum.key) {
      this.#minimum = node;
    }
  }

  remove(node) {
    this.#cutNode(node);
    this.#consolidateRoots(joinLists(node.unlink(), node.child));
  }

  // Dołącza listę korzeni, wskazaną przez najmniejszy z nich.
  #addRoots(root) {
    this.#minimum = joinLists(this.#minimum, root);
    if (root.key < this.#minimum.key) {
      this.#minimum = root;
    }
  }

  #consolidateRoots(roots) {
    const treesByDegree = new Map();
    while (roots) {
      let tree = roots;
      roots = tree.unlink();
      tree.parent = null;
      tree.isMarked = false;
      while (treesByDegree.has(tree.degree)) {
        const other = treesByDegree.get(tree.degree);
        treesByDegree.delete(tree.degree);
        tree = linkTrees(tree, other);
      }
      treesByDegree.set(tree.degree, tree);
    }
    this.#minimum = null;
    for (const tree of treesByDegree.values()) {
      this.#addRoots(tree);
    }
  }

  // Odcina węzeł oraz kolejnych zaznaczonych przodków.
  #cutNode(node) {
    while (node.parent) {
      const {parent} = node;
      parent.child = node.unlink();
      parent.degree--;
      node.parent = null;
      node.isMarked = false;
      this.#addRoots(node);
      if (!parent.isMarked) {
        // Korzeni nie zaznaczamy.
        parent.isMarked = parent.parent !== null;
        break;
      }
      node = parent;
    }
  }
}

function main() {
  const [header, ...commands] = fs
    .readFileSync(0, 'utf8')
    .split('\n')
    .map(line => line.trim().split(/\s+/));
  const [k, q] = header.map(Number);
  const heaps = Array.from({length: k}, () => new FibonacciHeap());
  const nodes = [];
  const answers = [];
  for (const [command, ...tokens] of commands.slice(0, q)) {
    const [heapIndex, argument, newKey] = tokens.map(Number);
    const heap = heaps[heapIndex];
    if (command === 'push') {
      nodes.push(heap.push(argument, nodes.length));
    } else if (command === 'merge') {
      heap.merge(heaps[argument]);
    } else if (command === 'decrease') {
      heap.decreaseKey(nodes[argument], newKey);
    } else if (command === 'remove') {
      heap.remove(nodes[argument]);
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
