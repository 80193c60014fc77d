// Przeszukiwanie w głąb: obchodzi cały graf, notując czasy wejścia i wyjścia.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: kolejność wejść, czasy wejścia i czasy wyjścia w trzech wierszach.
'use strict';

const fs = require('node:fs');

// graph[u] to tablica końców krawędzi wychodzących z u.
function dfs(graph) {
  const order = [];
  // Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
  const entryTimes = new Array(graph.length).fill(0);
  const exitTimes = new Array(graph.length).fill(0);
  let time = 0;

  function visitVertex(u) {
    // Oznaczamy u przed pętlą, żeby nie wejść do niego ponownie po cyklu.
    entryTimes[u] = ++time;
    order.push(u);
    for (const v of graph[u]) {
      if (entryTimes[v] === 0) {
        visitVertex(v);
      }
    }
    exitTimes[u] = ++time;
  }

  for (const u of graph.keys()) {
    if (entryTimes[u] === 0) {
      visitVertex(u);
    }
  }
  return {order, entryTimes, exitTimes};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...ends] = tokens.map(Number);
  const graph = Array.from({length: n}, () => []);
  for (let i = 0; i < m; i++) {
    const [u, v] = ends.slice(2 * i, 2 * i + 2);
    graph[u].push(v);
  }

  const {order, entryTimes, exitTimes} = dfs(graph);

  console.log(order.join(' '));
  console.log(entryTimes.join(' '));
  console.log(exitTimes.join(' '));
}

main();
