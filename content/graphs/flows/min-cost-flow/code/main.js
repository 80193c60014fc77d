// Przepływ o minimalnym koszcie: najtaniej przesyła do k jednostek z s do t.
// Wejście: n, m, s, t i k, a potem m krawędzi u v c w (bez ujemnych cykli).
// Wyjście: wartość i koszt przepływu, a pod nimi przepływy na krawędziach.
'use strict';

const fs = require('node:fs');

class MinCostFlow {
  #adjacency;
  #edges = [];

  constructor(vertexCount) {
    this.#adjacency = Array.from({length: vertexCount}, () => []);
  }

  addEdge(u, v, capacity, cost) {
    this.#adjacency[u].push(this.#edges.length);
    this.#edges.push({target: v, residual: capacity, cost});
    // Krawędź wsteczna do e ma numer e ^ 1 i zwraca poniesiony koszt.
    this.#adjacency[v].push(this.#edges.length);
    this.#edges.push({target: u, residual: 0, cost: -cost});
  }

  sendFlow(source, sink, limit) {
    const flow = {value: 0, cost: 0};
    while (flow.value < limit) {
      const path = this.#findPath(source, sink);
      if (path.length === 0) {
        break;
      }
      const amount = path.reduce(
        (minimum, e) => Math.min(minimum, this.#edges[e].residual),
        limit - flow.value,
      );
      for (const e of path) {
        this.#edges[e].residual -= amount;
        this.#edges[e ^ 1].residual += amount;
        flow.cost += amount * this.#edges[e].cost;
      }
      flow.value += amount;
    }
    return flow;
  }

  getFlows() {
    return this.#edges.filter((_, e) => e % 2 === 1).map(edge => edge.residual);
  }

  // Najtańsza ścieżka, od końca: algorytm Bellmana-Forda z kolejką.
  #findPath(source, sink) {
    const distances = this.#adjacency.map(() => Infinity);
    const parentEdges = this.#adjacency.map(() => null);
    distances[source] = 0;
    // Set pamięta kolejność dodawania, więc jest kolejką bez powtórzeń.
    const queue = new Set([source]);
    for (const u of queue) {
      queue.delete(u);
      for (const e of this.#adjacency[u]) {
        const {target: v, residual, cost} = this.#edges[e];
        if (residual > 0 && distances[u] + cost < distances[v]) {
          distances[v] = distances[u] + cost;
          parentEdges[v] = e;
          queue.add(v);
        }
      }
    }

    const path = [];
    let e = parentEdges[sink];
    while (e !== null) {
      path.push(e);
      e = parentEdges[this.#edges[e ^ 1].target];
    }
    return path;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, source, sink, limit, ...edgeData] = tokens.map(Number);
  const network = new MinCostFlow(n);
  for (let i = 0; i < m; i++) {
    network.addEdge(...edgeData.slice(4 * i, 4 * i + 4));
  }

  const {value, cost} = network.sendFlow(source, sink, limit);

  console.log(`${value} ${cost}`);
  console.log(network.getFlows().join(' '));
}

main();
