// Algorytm Kuhna: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a pod nią para każdego prawego wierzchołka lub -1.
'use strict';

const fs = require('node:fs');

const FREE = -1;

// graph[u] to prawi sąsiedzi u. Zwraca pary prawych wierzchołków.
function findMaximumMatching(graph, rightCount) {
  const partners = new Array(rightCount).fill(FREE);

  function tryAugment(u, visited) {
    for (const v of graph[u]) {
      if (visited.has(v)) {
        continue;
      }
      visited.add(v);
      // Zajęte v dostaniemy, jeśli jego para znajdzie inne miejsce.
      if (partners[v] === FREE || tryAugment(partners[v], visited)) {
        partners[v] = u;
        return true;
      }
    }
    return false;
  }

  for (let root = 0; root < graph.length; root++) {
    tryAugment(root, new Set());
  }
  return partners;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [leftCount, rightCount, m, ...endpoints] = tokens.map(Number);
  const graph = Array.from({length: leftCount}, () => []);
  for (let i = 0; i < m; i++) {
    graph[endpoints[2 * i]].push(endpoints[2 * i + 1]);
  }

  const partners = findMaximumMatching(graph, rightCount);

  console.log(String(partners.filter(u => u !== FREE).length));
  console.log(partners.join(' '));
}

main();
