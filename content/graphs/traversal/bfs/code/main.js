// Przeszukiwanie wszerz: najkrótsze ścieżki ze źródła s w grafie bez wag.
// Wejście: n, m i s, a potem m krawędzi nieskierowanych u v.
// Wyjście: kolejność, odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
'use strict';

const fs = require('node:fs');

// graph[u] to tablica sąsiadów wierzchołka u.
function bfs(graph, source) {
  const distances = new Array(graph.length).fill(Infinity);
  const previous = new Array(graph.length).fill(null);
  const order = [source];
  distances[source] = 0;
  // Kolejką jest część tablicy order od indeksu head do końca.
  for (let head = 0; head < order.length; head++) {
    const u = order[head];
    for (const v of graph[u]) {
      if (distances[v] === Infinity) {
        // Oznaczamy v od razu, żeby trafił do kolejki tylko raz.
        distances[v] = distances[u] + 1;
        previous[v] = u;
        order.push(v);
      }
    }
  }
  return {order, distances, previous};
}

// Cel musi być osiągalny ze źródła.
function restorePath(previous, target) {
  const path = [];
  for (let v = target; v !== null; v = previous[v]) {
    path.push(v);
  }
  return path.reverse();
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, source, ...ends] = tokens.map(Number);
  const graph = Array.from({length: n}, () => []);
  for (let i = 0; i < m; i++) {
    const [u, v] = ends.slice(2 * i, 2 * i + 2);
    graph[u].push(v);
    graph[v].push(u);
  }

  const {order, distances, previous} = bfs(graph, source);

  console.log(order.join(' '));
  console.log(distances.map(d => (d === Infinity ? 'INF' : d)).join(' '));
  const isReachable = distances[n - 1] < Infinity;
  console.log(isReachable ? restorePath(previous, n - 1).join(' ') : 'BRAK');
}

main();
