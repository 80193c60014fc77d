// Algorytm Edmondsa-Karpa: maksymalny przepływ i minimalny przekrój sieci.
// Wejście: n, m, źródło s i ujście t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią strona przekroju zawierająca źródło.
'use strict';

const fs = require('node:fs');

class EdmondsKarp {
  #adjacency;
  // Krawędzie leżą parami: przeciwna do e ma numer e ^ 1.
  #edges = [];

  constructor(vertexCount) {
    this.#adjacency = Array.from({length: vertexCount}, () => []);
  }

  addEdge(u, v, capacity) {
    this.#adjacency[u].push(this.#edges.length);
    this.#edges.push({target: v, residual: capacity});
    this.#adjacency[v].push(this.#edges.length);
    this.#edges.push({target: u, residual: 0});
  }

  findMaxFlow(source, sink) {
    let value = 0;
    let path = this.#findPath(source, sink);
    while (path.length > 0) {
      const amount = path.reduce(
        (minimum, e) => Math.min(minimum, this.#edges[e].residual),
        Infinity,
      );
      for (const e of path) {
        this.#edges[e].residual -= amount;
        this.#edges[e ^ 1].residual += amount;
      }
      value += amount;
      path = this.#findPath(source, sink);
    }
    return value;
  }

  // Wywołana po findMaxFlow wyznacza minimalny przekrój.
  findSourceSide(source) {
    const reached = this.#findParentEdges(source).keys();
    return [source, ...reached].sort((a, b) => a - b);
  }

  // BFS: którą krawędzią dotarliśmy do każdego wierzchołka.
  #findParentEdges(source) {
    const parentEdges = new Map();
    const queue = [source];
    for (let head = 0; head < queue.length; head++) {
      for (const e of this.#adjacency[queue[head]]) {
        const {target: v, residual} = this.#edges[e];
        if (residual > 0 && v !== source && !parentEdges.has(v)) {
          parentEdges.set(v, e);
          queue.push(v);
        }
      }
    }
    return parentEdges;
  }

  // Krawędzie ścieżki, od końca. Pusta tablica oznacza brak ścieżki.
  #findPath(source, sink) {
    const parentEdges = this.#findParentEdges(source);
    const path = [];
    let v = sink;
    while (parentEdges.has(v)) {
      const e = parentEdges.get(v);
      path.push(e);
      v = this.#edges[e ^ 1].target;
    }
    return path;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, source, sink, ...edgeData] = tokens.map(Number);
  const network = new EdmondsKarp(n);
  for (let i = 0; i < m; i++) {
    network.addEdge(...edgeData.slice(3 * i, 3 * i + 3));
  }

  console.log(String(network.findMaxFlow(source, sink)));
  console.log(network.findSourceSide(source).join(' '));
}

main();
