// Sortowanie topologiczne algorytmem Kahna: każda krawędź ma biec naprzód.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: wierzchołki w porządku topologicznym albo BRAK, gdy jest cykl.
'use strict';

const fs = require('node:fs');

// graph[u] to tablica końców krawędzi z u. Dla grafu z cyklem zwraca null.
function topologicalSort(graph) {
  const inDegrees = new Array(graph.length).fill(0);
  for (const neighbors of graph) {
    for (const v of neighbors) {
      inDegrees[v]++;
    }
  }
  const order = [...graph.keys()].filter(v => inDegrees[v] === 0);
  // Kolejką jest część tablicy order od indeksu head do końca.
  for (let head = 0; head < order.length; head++) {
    const u = order[head];
    for (const v of graph[u]) {
      inDegrees[v]--;
      // Zero oznacza, że wszystkie poprzedniki v są już w wyniku.
      if (inDegrees[v] === 0) {
        order.push(v);
      }
    }
  }
  // Wierzchołki cyklu nigdy nie trafiają do kolejki.
  return order.length === graph.length ? order : null;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...ends] = tokens.map(Number);
  const graph = Array.from({length: n}, () => []);
  for (let i = 0; i < m; i++) {
    const [u, v] = ends.slice(2 * i, 2 * i + 2);
    graph[u].push(v);
  }

  const order = topologicalSort(graph);

  console.log(order === null ? 'BRAK' : order.join(' '));
}

main();
