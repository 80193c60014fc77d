// Trwałe drzewo przedziałowe: sumy przedziałów w dowolnej wersji tablicy.
// Wejście: n, q, n liczb i q operacji: 0 t p x (nowa wersja) lub 1 t l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r) w wersji t.
'use strict';

const fs = require('node:fs');

class PersistentSegmentTree {
  #size;
  #roots;

  // Niepusta tablica values staje się wersją 0.
  constructor(values) {
    this.#size = values.length;
    this.#roots = [buildTree(values, 0, values.length)];
  }

  // Zwraca numer nowej wersji.
  addValue(version, index, delta) {
    const root = copyPath(this.#roots[version], 0, this.#size, index, delta);
    this.#roots.push(root);
    return this.#roots.length - 1;
  }

  getSum(version, start, stop) {
    return sumRange(this.#roots[version], 0, this.#size, start, stop);
  }
}

function buildTree(values, begin, end) {
  if (end - begin === 1) {
    return {total: values[begin], left: null, right: null};
  }
  const middle = Math.floor((begin + end) / 2);
  const left = buildTree(values, begin, middle);
  const right = buildTree(values, middle, end);
  return {total: left.total + right.total, left, right};
}

function copyPath(node, begin, end, index, delta) {
  // Dziecko spoza ścieżki pozostaje wspólne ze starą wersją.
  const copy = {...node, total: node.total + delta};
  if (end - begin > 1) {
    const middle = Math.floor((begin + end) / 2);
    if (index < middle) {
      copy.left = copyPath(node.left, begin, middle, index, delta);
    } else {
      copy.right = copyPath(node.right, middle, end, index, delta);
    }
  }
  return copy;
}

// Sumuje część wspólną węzła [begin, end) i zapytania [start, stop).
function sumRange(node, begin, end, start, stop) {
  if (stop <= begin || end <= start) {
    return 0;
  }
  if (start <= begin && end <= stop) {
    return node.total;
  }
  const middle = Math.floor((begin + end) / 2);
  return (
    sumRange(node.left, begin, middle, start, stop) +
    sumRange(node.right, middle, end, start, stop)
  );
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const n = readNumber();
  const q = readNumber();
  const tree = new PersistentSegmentTree(Array.from({length: n}, readNumber));

  const sums = [];
  for (let i = 0; i < q; i++) {
    const operation = readNumber();
    const version = readNumber();
    if (operation === 0) {
      const index = readNumber();
      const delta = readNumber();
      tree.addValue(version, index, delta);
    } else {
      const start = readNumber();
      const stop = readNumber();
      sums.push(tree.getSum(version, start, stop));
    }
  }
  console.log(sums.join('\n'));
}

main();
