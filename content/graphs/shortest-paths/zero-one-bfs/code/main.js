// BFS 0-1: odległości od źródła s w grafie o wagach 0 i 1.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości kolejnych wierzchołków (lub INF) w jednym wierszu.
'use strict';

const fs = require('node:fs');

// graph[u] to tablica krawędzi {target, weight} wychodzących z u.
function zeroOneBfs(graph, source) {
  const n = graph.length;
  const distances = new Array(n).fill(Infinity);
  // Kolejka zajmuje komórki [head, tail). Wierzchołek trafia na każdy jej
  // koniec najwyżej raz, więc wystarczy po n komórek z obu stron.
  const queue = new Array(2 * n).fill(null);
  let head = n;
  let tail = n;
  distances[source] = 0;
  queue[tail++] = {distance: 0, vertex: source};
  // Odległości w kolejce nie maleją i różnią się najwyżej o 1.
  while (head < tail) {
    const {distance, vertex: u} = queue[head++];
    // Ten wpis wyprzedziła już para z mniejszą odległością.
    if (distance > distances[u]) {
      continue;
    }
    for (const {target: v, weight} of graph[u]) {
      const candidate = distance + weight;
      if (candidate < distances[v]) {
        distances[v] = candidate;
        if (weight === 0) {
          queue[--head] = {distance: candidate, vertex: v};
        } else {
          queue[tail++] = {distance: candidate, vertex: v};
        }
      }
    }
  }
  return distances;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, source, ...edgeData] = tokens.map(Number);
  const graph = Array.from({length: n}, () => []);
  for (let i = 0; i < m; i++) {
    const [u, target, weight] = edgeData.slice(3 * i, 3 * i + 3);
    graph[u].push({target, weight});
  }

  const distances = zeroOneBfs(graph, source);

  console.log(distances.map(d => (d === Infinity ? 'INF' : d)).join(' '));
}

main();
