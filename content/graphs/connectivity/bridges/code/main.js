// Mosty: znajduje krawędzie, których usunięcie rozdziela ich końce.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba mostów i mosty w kolejności wczytania, po jednym w wierszu.
'use strict';

const fs = require('node:fs');

// Krawędzie, także te zwracane, są parami [u, v].
function findBridges(n, edges) {
  const graph = Array.from({length: n}, () => []);
  for (const [index, [u, v]] of edges.entries()) {
    graph[u].push({vertex: v, index});
    graph[v].push({vertex: u, index});
  }
  // Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
  const entryTimes = new Array(n).fill(0);
  const low = new Array(n).fill(0);
  const isBridge = new Array(edges.length).fill(false);
  let time = 0;

  function visitVertex(u, parentEdge) {
    entryTimes[u] = ++time;
    low[u] = time;
    for (const {vertex: v, index} of graph[u]) {
      if (entryTimes[v] === 0) {
        visitVertex(v, index);
        low[u] = Math.min(low[u], low[v]);
        // Most: z poddrzewa v nie ma objazdu do u ani wyżej.
        isBridge[index] = low[v] > entryTimes[u];
      } else if (index !== parentEdge) {
        // Druga krawędź do rodzica też jest objazdem.
        low[u] = Math.min(low[u], entryTimes[v]);
      }
    }
  }

  for (const u of graph.keys()) {
    if (entryTimes[u] === 0) {
      visitVertex(u, null);
    }
  }
  return edges.filter((_, index) => isBridge[index]);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...ends] = tokens.map(Number);
  const edges = Array.from({length: m}, (_, i) => ends.slice(2 * i, 2 * i + 2));

  const bridges = findBridges(n, edges);

  const lines = bridges.map(bridge => bridge.join(' '));
  console.log([bridges.length, ...lines].join('\n'));
}

main();
