// Dekompozycja centroidowa: odległość do najbliższego zaznaczonego wierzchołka.
// Wejście: n i q, n - 1 krawędzi, potem operacje 0 v (zaznacz), 1 v (zapytaj).
// Wyjście: rodzice w drzewie centroidów, a pod nimi odległości (lub INF).
'use strict';

const fs = require('node:fs');

const NONE = -1;
const MARK = 0;

class CentroidDecomposition {
  #tree;
  #removed;
  // Centroidy obszarów, w których leży wierzchołek, wraz z odległościami.
  #ancestors;
  // Odległość centroidu od najbliższego zaznaczenia w jego obszarze.
  #nearest;

  // tree[u] to tablica sąsiadów wierzchołka u.
  constructor(tree) {
    this.parents = new Array(tree.length).fill(NONE);
    this.#tree = tree;
    this.#removed = new Array(tree.length).fill(false);
    this.#ancestors = tree.map(() => []);
    this.#nearest = new Array(tree.length).fill(Infinity);
    this.#decomposeComponent(0, NONE);
  }

  markVertex(v) {
    for (const {centroid, distance} of this.#ancestors[v]) {
      this.#nearest[centroid] = Math.min(this.#nearest[centroid], distance);
    }
  }

  findNearestDistance(v) {
    const candidates = this.#ancestors[v].map(
      ({centroid, distance}) => distance + this.#nearest[centroid],
    );
    return Math.min(...candidates);
  }

  #decomposeComponent(start, parent) {
    const centroid = this.#findCentroid(start);
    this.parents[centroid] = parent;
    for (const {vertex, distance} of this.#traverseComponent(centroid)) {
      this.#ancestors[vertex].push({centroid, distance});
    }
    this.#removed[centroid] = true;
    for (const v of this.#tree[centroid]) {
      if (!this.#removed[v]) {
        this.#decomposeComponent(v, centroid);
      }
    }
  }

  // Idąc od liści, szukamy pierwszego poddrzewa większego niż pół obszaru.
  #findCentroid(start) {
    const visits = this.#traverseComponent(start);
    const halfSize = visits.length / 2;
    let visit = visits.pop();
    while (visit.size <= halfSize) {
      visit.parent.size += visit.size;
      visit = visits.pop();
    }
    return visit.vertex;
  }

  // Przeszukuje obszar wszerz: pętla obejmuje też wpisy dodane w jej trakcie.
  #traverseComponent(start) {
    const visits = [{vertex: start, parent: null, distance: 0, size: 1}];
    for (const visit of visits) {
      const distance = visit.distance + 1;
      for (const vertex of this.#tree[visit.vertex]) {
        if (vertex !== visit.parent?.vertex && !this.#removed[vertex]) {
          visits.push({vertex, parent: visit, distance, size: 1});
        }
      }
    }
    return visits;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  let position = 0;
  const readNumber = () => Number(tokens[position++]);
  const n = readNumber();
  const q = readNumber();
  const tree = Array.from({length: n}, () => []);
  for (let i = 0; i < n - 1; i++) {
    const u = readNumber();
    const v = readNumber();
    tree[u].push(v);
    tree[v].push(u);
  }

  const decomposition = new CentroidDecomposition(tree);

  const lines = [decomposition.parents.join(' ')];
  for (let i = 0; i < q; i++) {
    const operation = readNumber();
    const v = readNumber();
    if (operation === MARK) {
      decomposition.markVertex(v);
    } else {
      const distance = decomposition.findNearestDistance(v);
      lines.push(distance === Infinity ? 'INF' : distance);
    }
  }
  console.log(lines.join('\n'));
}

main();
