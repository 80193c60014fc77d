// Algorytm Borůvki: minimalne drzewo rozpinające budowane fazami.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
'use strict';

const fs = require('node:fs');

// Krawędzie to obiekty {u, v, weight}.
// Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi.
function boruvka(n, edges) {
  const sets = new UnionFind(n);
  const tree = [];
  let selected;
  do {
    const roots = Array.from({length: n}, (_, v) => sets.findRoot(v));
    selected = selectLightestEdges(roots, edges);
    for (const edge of selected) {
      // Krawędź wybraną przez obie składowe dodajemy tylko raz.
      if (sets.uniteSets(edge.u, edge.v)) {
        tree.push(edge);
      }
    }
  } while (selected.length > 0);
  return tree;
}

// Wybiera najlżejszą krawędź wychodzącą z każdej składowej.
function selectLightestEdges(roots, edges) {
  const lightest = new Array(roots.length).fill(null);
  for (const edge of edges) {
    if (roots[edge.u] === roots[edge.v]) {
      continue;
    }
    for (const root of [roots[edge.u], roots[edge.v]]) {
      // Przy remisie zostaje krawędź wcześniejsza na liście.
      if (lightest[root] === null || edge.weight < lightest[root].weight) {
        lightest[root] = edge;
      }
    }
  }
  return lightest.filter(edge => edge !== null);
}

// Zbiory rozłączne z kompresją ścieżki i łączeniem według rozmiaru.
class UnionFind {
  #parents;
  #sizes;

  constructor(n) {
    this.#parents = Array.from({length: n}, (_, v) => v);
    this.#sizes = new Array(n).fill(1);
  }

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

  const tree = boruvka(n, edges);

  if (tree.length < n - 1) {
    console.log('BRAK');
    return;
  }
  const totalWeight = tree.reduce((sum, {weight}) => sum + weight, 0);
  const lines = tree.map(({u, v, weight}) => `${u} ${v} ${weight}`);
  console.log([totalWeight, ...lines].join('\n'));
}

main();
