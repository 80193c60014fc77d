// Sprawdzanie dwudzielności: koloruje graf dwoma kolorami, idąc wszerz.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: TAK i kolory wierzchołków albo NIE i cykl nieparzysty.
'use strict';

const fs = require('node:fs');

function restoreCycle(parents, u, v) {
  // Oba końce są tak samo daleko od startu, więc cofamy się równym krokiem.
  const left = [];
  const right = [];
  while (u !== v) {
    left.push(u);
    right.push(v);
    u = parents[u];
    v = parents[v];
  }
  return [...left, u, ...right.reverse()];
}

// Zwraca kolory albo cykl nieparzysty. Drugie pole ma wartość null.
function checkBipartite(graph) {
  const colors = new Array(graph.length).fill(null);
  const parents = new Array(graph.length).fill(null);
  for (const source of graph.keys()) {
    if (colors[source] !== null) {
      continue;
    }
    // Pierwszy kolor w składowej jest dowolny, pozostałe są wymuszone.
    colors[source] = 0;
    const queue = [source];
    // Pętla obejmie też wierzchołki dopisane w trakcie jej działania.
    for (const u of queue) {
      for (const v of graph[u]) {
        if (colors[v] === colors[u]) {
          return {colors: null, oddCycle: restoreCycle(parents, u, v)};
        }
        if (colors[v] === null) {
          colors[v] = 1 - colors[u];
          parents[v] = u;
          queue.push(v);
        }
      }
    }
  }
  return {colors, oddCycle: null};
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

  const {colors, oddCycle} = checkBipartite(graph);

  console.log(colors ? 'TAK' : 'NIE');
  console.log((colors ?? oddCycle).join(' '));
}

main();
