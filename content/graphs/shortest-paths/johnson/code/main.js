// Algorytm Johnsona: odległości między wszystkimi parami przy dowolnych wagach.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: macierz odległości (INF to brak ścieżki) albo UJEMNY CYKL.
'use strict';

const fs = require('node:fs');

// graph[u] to tablica krawędzi {target, weight} wychodzących z u.
// Zwraca null, gdy graf ma ujemny cykl.
function johnson(graph) {
  const h = findPotentials(graph);
  if (h === null) {
    return null;
  }
  const reweighted = graph.map((edges, u) =>
    edges.map(({target, weight}) => ({
      target,
      weight: weight + h[u] - h[target],
    })),
  );
  // Każda ścieżka z u do v zmieniła długość o h[u] - h[v].
  return graph.map((_, u) =>
    dijkstra(reweighted, u).map((distance, v) => distance - h[u] + h[v]),
  );
}

// Algorytm Bellmana-Forda. Początkowe zera zastępują dodatkowe źródło.
function findPotentials(graph) {
  const h = new Array(graph.length).fill(0);
  for (let pass = 1; pass <= graph.length; pass++) {
    let hasChanged = false;
    for (const [u, edges] of graph.entries()) {
      for (const {target: v, weight} of edges) {
        if (h[u] + weight < h[v]) {
          h[v] = h[u] + weight;
          hasChanged = true;
        }
      }
    }
    if (!hasChanged) {
      return h;
    }
  }
  return null;
}

function dijkstra(graph, source) {
  const distances = new Array(graph.length).fill(Infinity);
  const queue = new MinHeap();
  distances[source] = 0;
  queue.push({distance: 0, vertex: source});
  while (queue.size > 0) {
    const {distance, vertex: u} = queue.pop();
    if (distance > distances[u]) {
      continue;
    }
    for (const {target: v, weight} of graph[u]) {
      if (distance + weight < distances[v]) {
        distances[v] = distance + weight;
        queue.push({distance: distances[v], vertex: v});
      }
    }
  }
  return distances;
}

// Kopiec binarny z najmniejszą odległością w korzeniu.
class MinHeap {
  #entries = [];

  get size() {
    return this.#entries.length;
  }

  push(entry) {
    const entries = this.#entries;
    let i = entries.length;
    while (i > 0) {
      const parent = Math.floor((i - 1) / 2);
      if (entries[parent].distance <= entry.distance) {
        break;
      }
      entries[i] = entries[parent];
      i = parent;
    }
    entries[i] = entry;
  }

  pop() {
    const entries = this.#entries;
    const top = entries[0];
    const last = entries.pop();
    if (entries.length === 0) {
      return top;
    }
    let i = 0;
    for (let child = 1; child < entries.length; child = 2 * i + 1) {
      const sibling = entries[child + 1];
      if (sibling && sibling.distance < entries[child].distance) {
        child++;
      }
      if (last.distance <= entries[child].distance) {
        break;
      }
      entries[i] = entries[child];
      i = child;
    }
    entries[i] = last;
    return top;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...edgeData] = tokens.map(Number);
  const graph = Array.from({length: n}, () => []);
  for (let i = 0; i < m; i++) {
    const [u, target, weight] = edgeData.slice(3 * i, 3 * i + 3);
    graph[u].push({target, weight});
  }

  const matrix = johnson(graph);

  if (matrix === null) {
    console.log('UJEMNY CYKL');
    return;
  }
  for (const row of matrix) {
    console.log(row.map(d => (d === Infinity ? 'INF' : d)).join(' '));
  }
}

main();
