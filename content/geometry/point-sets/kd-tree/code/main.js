// Drzewo k-d: znajduje najbliższy punkt zbioru na płaszczyźnie.
// Wejście: n i q, potem n punktów zbioru i q zapytań, każde jako x y.
// Wyjście: dla każdego zapytania najbliższy punkt albo BRAK.
'use strict';

const fs = require('node:fs');

// Punkt to tablica [x, y], więc oś jest po prostu indeksem.
function buildKdTree(points, axis = 0) {
  if (points.length === 0) {
    return null;
  }
  // Podział według indeksu daje równe połowy także przy powtórzeniach.
  const sorted = points.toSorted((a, b) => a[axis] - b[axis]);
  const middle = Math.floor(sorted.length / 2);
  return {
    point: sorted[middle],
    axis,
    left: buildKdTree(sorted.slice(0, middle), 1 - axis),
    right: buildKdTree(sorted.slice(middle + 1), 1 - axis),
  };
}

function getSquaredDistance(a, b) {
  return (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2;
}

function searchSubtree(node, query, best) {
  if (node === null) {
    return best;
  }
  const {point, axis, left, right} = node;
  if (getSquaredDistance(point, query) < getSquaredDistance(best, query)) {
    best = point;
  }
  const offset = query[axis] - point[axis];
  const [near, far] = offset < 0 ? [left, right] : [right, left];
  best = searchSubtree(near, query, best);
  // Żaden punkt za prostą podziału nie leży bliżej niż ona sama.
  if (offset ** 2 < getSquaredDistance(best, query)) {
    best = searchSubtree(far, query, best);
  }
  return best;
}

function findNearest(root, query) {
  return root === null ? null : searchSubtree(root, query, root.point);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, q, ...numbers] = tokens.map(Number);
  const pairs = Array.from({length: n + q}, (_, i) =>
    numbers.slice(2 * i, 2 * i + 2),
  );
  const root = buildKdTree(pairs.slice(0, n));
  for (const query of pairs.slice(n)) {
    console.log(findNearest(root, query)?.join(' ') ?? 'BRAK');
  }
}

main();
