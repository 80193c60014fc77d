// Punkty artykulacji: znajduje wierzchołki, których usunięcie dzieli składową.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba punktów artykulacji, a pod nią ich numery, rosnąco.
'use strict';

const fs = require('node:fs');

function findArticulationPoints(graph) {
  // Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
  const entryTimes = new Array(graph.length).fill(0);
  const low = new Array(graph.length).fill(0);
  const isArticulation = new Array(graph.length).fill(false);
  let time = 0;

  function visitVertex(u, parent) {
    entryTimes[u] = ++time;
    low[u] = time;
    let childCount = 0;
    for (const v of graph[u]) {
      if (entryTimes[v] === 0) {
        childCount++;
        visitVertex(v, u);
        low[u] = Math.min(low[u], low[v]);
        if (low[v] >= entryTimes[u]) {
          // Żadna krawędź z poddrzewa v nie sięga ponad u.
          isArticulation[u] = true;
        }
      } else if (v !== parent) {
        low[u] = Math.min(low[u], entryTimes[v]);
      }
    }
    if (parent === null) {
      // Ponad korzeń nie sięga nic, więc decyduje liczba dzieci.
      isArticulation[u] = childCount >= 2;
    }
  }

  for (const u of graph.keys()) {
    if (entryTimes[u] === 0) {
      visitVertex(u, null);
    }
  }
  return [...graph.keys()].filter(u => isArticulation[u]);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...ends] = tokens.map(Number);
  const graph = Array.from({length: n}, () => []);
  for (let i = 0; i < m; i++) {
    const [u, v] = ends.slice(2 * i, 2 * i + 2);
    graph[u].push(v);
    graph[v].push(u);
  }

  const points = findArticulationPoints(graph);

  console.log(points.length);
  console.log(points.join(' '));
}

main();
