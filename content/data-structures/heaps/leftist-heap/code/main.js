// Kopiec lewicowy: kolejka priorytetowa ze scalaniem w czasie O(log n).
// Wejście: k, q, a potem q poleceń: push a x, pop a, top a, merge a b.
// Wyjście: minimum kopca albo BRAK dla każdego pop i top.
'use strict';

const fs = require('node:fs');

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
    const node = {key, rank: 1, left: null, right: null};
    this.#root = mergeTrees(this.#root, node);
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
  for (const [command, heapIndex, argument] of commands.slice(0, q)) {
    const heap = heaps[Number(heapIndex)];
    if (command === 'push') {
      heap.push(Number(argument));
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
