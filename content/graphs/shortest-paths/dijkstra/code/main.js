// Algorytm Dijkstry: najkrótsze ścieżki ze źródła s przy nieujemnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości od s (lub INF), a pod nimi ścieżka do n - 1 (lub BRAK).
'use strict';

const fs = require('node:fs');

// graph[u] to tablica krawędzi {target, weight} wychodzących z u.
function dijkstra(graph, source) {
  const distances = new Array(graph.length).fill(Infinity);
  const previous = new Array(graph.length).fill(null);
  const queue = new MinHeap();
  distances[source] = 0;
  queue.push({distance: 0, vertex: source});
  while (queue.size > 0) {
    const {distance, vertex: u} = queue.pop();
    // Nieaktualny wpis: do u znaleźliśmy już krótszą ścieżkę.
    if (distance > distances[u]) {
      continue;
    }
    for (const {target: v, weight} of graph[u]) {
      const candidate = distance + weight;
      if (candidate < distances[v]) {
        distances[v] = candidate;
        previous[v] = u;
        queue.push({distance: candidate, vertex: v});
      }
    }
  }
  return {distances, previous};
}

// Cel musi być osiągalny ze źródła.
function restorePath(previous, target) {
  const path = [];
  for (let v = target; v !== null; v = previous[v]) {
    path.push(v);
  }
  return path.reverse();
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
  const [n, m, source, ...edgeData] = tokens.map(Number);
  const graph = Array.from({length: n}, () => []);
  for (let i = 0; i < m; i++) {
    const [u, target, weight] = edgeData.slice(3 * i, 3 * i + 3);
    graph[u].push({target, weight});
  }

  const {distances, previous} = dijkstra(graph, source);

  console.log(distances.map(d => (d === Infinity ? 'INF' : d)).join(' '));
  if (distances[n - 1] === Infinity) {
    console.log('BRAK');
  } else {
    console.log(restorePath(previous, n - 1).join(' '));
  }
}

main();
