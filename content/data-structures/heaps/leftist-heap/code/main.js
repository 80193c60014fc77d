// Kopiec lewicowy: kolejka priorytetowa ze scalaniem w czasie O(log n).
// Wejście: k, q, a potem q poleceń: push, push_all, pop, top, merge.
// Wyjście: minimum kopca albo BRAK dla każdego pop i top.
'use strict';

const fs = require('node:fs');

function createNode(key) {
  return {key, rank: 1, left: null, right: null};
}

// Ranga to liczba węzłów na prawej ścieżce.
function getRank(node) {
  return node?.rank ?? 0;
}

function mergeTrees(a, b) {
  if (!a || !b) {
    return a ?? b;
  }
  if (b.key < a.key) {
    [a, b] = [b, a];
  }
  a.right = mergeTrees(a.right, b);
  // Krótsza droga do wolnego miejsca musi prowadzić w prawo.
  if (getRank(a.left) < getRank(a.right)) {
    [a.left, a.right] = [a.right, a.left];
  }
  a.rank = getRank(a.right) + 1;
  return a;
}

// Buduje kopiec z kluczy o indeksach [start, end) w czasie liniowym.
function buildTree(keys, start, end) {
  if (start === end) {
    return null;
  }
  if (end - start === 1) {
    return createNode(keys[start]);
  }
  const middle = Math.floor((start + end) / 2);
  return mergeTrees(
    buildTree(keys, start, middle),
    buildTree(keys, middle, end),
  );
}

class LeftistHeap {
  #root = null;

  isEmpty() {
    return this.#root === null;
  }

  top() {
    if (this.isEmpty()) {
      throw new RangeError('heap is empty');
    }
    return this.#root.key;
  }

  push(key) {
    this.#root = mergeTrees(this.#root, createNode(key));
  }

  pushAll(keys) {
    this.#root = mergeTrees(this.#root, buildTree(keys, 0, keys.length));
  }

  pop() {
    const minimum = this.top();
    this.#root = mergeTrees(this.#root.left, this.#root.right);
    return minimum;
  }

  // Przejmuje węzły drugiego kopca i zostawia go pustym.
  merge(other) {
    if (other !== this) {
      this.#root = mergeTrees(this.#root, other.#root);
      other.#root = null;
    }
  }
}

function main() {
  const [header, ...commands] = fs
    .readFileSync(0, 'utf8')
    .split('\n')
    .map(line => line.trim().split(/\s+/));
  const [k, q] = header.map(Number);
  const heaps = Array.from({length: k}, () => new LeftistHeap());
  const answers = [];
  for (const [command, heapIndex, argument, ...keys] of commands.slice(0, q)) {
    const heap = heaps[Number(heapIndex)];
    if (command === 'push') {
      heap.push(Number(argument));
    } else if (command === 'push_all') {
      heap.pushAll(keys.map(Number));
    } else if (command === 'merge') {
      heap.merge(heaps[Number(argument)]);
    } else if (heap.isEmpty()) {
      answers.push('BRAK');
    } else {
      answers.push(command === 'pop' ? heap.pop() : heap.top());
    }
  }
  console.log(answers.join('\n'));
}

main();
