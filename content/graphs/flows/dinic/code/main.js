// Algorytm Dinica: maksymalny przepływ ze źródła s do ujścia t.
// Wejście: n, m, s i t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią przepływy na kolejnych krawędziach.
'use strict';

const fs = require('node:fs');

const UNREACHED = -1;

class Dinic {
  #adjacency;
  // Krawędź e i przeciwna do niej e ^ 1 zajmują sąsiednie pozycje.
  #edges = [];
  #levels;
  #current;

  constructor(vertexCount) {
    this.#adjacency = Array.from({length: vertexCount}, () => []);
    this.#levels = new Int32Array(vertexCount);
    this.#current = new Int32Array(vertexCount);
  }

  addEdge(u, v, capacity) {
    this.#adjacency[u].push(this.#edges.length);
    this.#edges.push({target: v, residual: capacity});
    this.#adjacency[v].push(this.#edges.length);
    this.#edges.push({target: u, residual: 0});
  }

  findMaxFlow(source, sink) {
    let value = 0;
    while (this.#assignLevels(source, sink)) {
      this.#current.fill(0);
      let amount;
      do {
        amount = this.#pushFlow(source, sink, Infinity);
        value += amount;
      } while (amount > 0);
    }
    return value;
  }

  // Przepływ na krawędzi to zapas jej krawędzi wstecznej.
  getFlows() {
    return this.#edges.filter((_, e) => e % 2 === 1).map(edge => edge.residual);
  }

  #assignLevels(source, sink) {
    const levels = this.#levels.fill(UNREACHED);
    levels[source] = 0;
    const queue = [source];
    for (let head = 0; head < queue.length; head++) {
      const u = queue[head];
      for (const e of this.#adjacency[u]) {
        const {target: v, residual} = this.#edges[e];
        if (levels[v] === UNREACHED && residual > 0) {
          levels[v] = levels[u] + 1;
          queue.push(v);
        }
      }
    }
    return levels[sink] > 0;
  }

  // Zapełnia jedną ścieżkę sieci warstwowej. Zwraca 0, gdy jej nie ma.
  #pushFlow(u, sink, limit) {
    if (u === sink) {
      return limit;
    }
    while (this.#current[u] < this.#adjacency[u].length) {
      const e = this.#adjacency[u][this.#current[u]];
      const {target: v, residual} = this.#edges[e];
      if (residual > 0 && this.#levels[v] === this.#levels[u] + 1) {
        const amount = this.#pushFlow(v, sink, Math.min(limit, residual));
        if (amount > 0) {
          this.#edges[e].residual -= amount;
          this.#edges[e ^ 1].residual += amount;
          return amount;
        }
      }
      // Ta krawędź nie przyda się już do końca fazy.
      this.#current[u]++;
    }
    return 0;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, source, sink, ...edgeData] = tokens.map(Number);
  const network = new Dinic(n);
  for (let i = 0; i < m; i++) {
    network.addEdge(...edgeData.slice(3 * i, 3 * i + 3));
  }

  console.log(String(network.findMaxFlow(source, sink)));
  console.log(network.getFlows().join(' '));
}

main();
