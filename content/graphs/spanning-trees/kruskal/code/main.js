// Algorytm Kruskala: minimalne drzewo rozpinające z posortowanych krawędzi.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
'use strict';

const fs = require('node:fs');

// Krawędzie to obiekty {u, v, weight}.
// Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi.
function kruskal(n, edges) {
  const sets = new UnionFind(n);
  const tree = [];
  for (const edge of edges.toSorted((a, b) => a.weight - b.weight)) {
    // Krawędź wewnątrz jednego zbioru zamknęłaby cykl.
    if (sets.uniteSets(edge.u, edge.v)) {
      tree.push(edge);
      if (tree.length === n - 1) {
        break;
      }
    }
  }
  return tree;
}

class UnionFind {
  #parents;
  #sizes;

  constructor(n) {
    this.#parents = Array.from({length: n}, (_, v) => v);
    this.#sizes = new Array(n).fill(1);
  }

  // Łączenie według rozmiaru ogranicza głębokość rekurencji do log n.
  findRoot(v) {
    if (this.#parents[v] !== v) {
      this.#parents[v] = this.findRoot(this.#parents[v]);
    }
    return this.#parents[v];
  }

  // Zwraca false, gdy u i v już były w jednym zbiorze.
  uniteSets(u, v) {
    let a = this.findRoot(u);
    let b = this.findRoot(v);
    if (a === b) {
      return false;
    }
    if (this.#sizes[a] < this.#sizes[b]) {
      [a, b] = [b, a];
    }
    this.#parents[b] = a;
    this.#sizes[a] += this.#sizes[b];
    return true;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...edgeData] = tokens.map(Number);
  const edges = Array.from({length: m}, (_, i) => {
    const [u, v, weight] = edgeData.slice(3 * i, 3 * i + 3);
    return {u, v, weight};
  });

  const tree = kruskal(n, edges);

  if (tree.length < n - 1) {
    console.log('BRAK');
    return;
  }
  const totalWeight = tree.reduce((sum, {weight}) => sum + weight, 0);
  const lines = tree.map(({u, v, weight}) => `${u} ${v} ${weight}`);
  console.log([totalWeight, ...lines].join('\n'));
}

main();
