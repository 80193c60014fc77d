// Algorytm Hopcrofta-Karpa: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a potem pary u v, każda w osobnym wierszu.
'use strict';

const fs = require('node:fs');

const FREE = -1;
const UNREACHED = -1;

// graph[u] to prawi sąsiedzi u. Zwraca pary prawych wierzchołków.
function hopcroftKarp(graph, rightCount) {
  const partners = new Array(rightCount).fill(FREE);
  const levels = new Int32Array(graph.length);
  // Lewe wierzchołki, które są jeszcze wolne.
  let roots = [...graph.keys()];
  // Pierwsza warstwa, która ma wolnego sąsiada.
  let lastLevel = 0;

  function assignLevels() {
    levels.fill(UNREACHED);
    for (const u of roots) {
      levels[u] = 0;
    }
    const queue = [...roots];
    for (let head = 0; head < queue.length; head++) {
      const u = queue[head];
      for (const v of graph[u]) {
        const partner = partners[v];
        if (partner === FREE) {
          lastLevel = levels[u];
          return true;
        }
        if (levels[partner] === UNREACHED) {
          levels[partner] = levels[u] + 1;
          queue.push(partner);
        }
      }
    }
    return false;
  }

  function tryAugment(u) {
    const level = levels[u];
    // Do każdego wierzchołka wchodzimy najwyżej raz na fazę.
    levels[u] = UNREACHED;
    for (const v of graph[u]) {
      const partner = partners[v];
      if (
        partner === FREE ||
        (level < lastLevel &&
          levels[partner] === level + 1 &&
          tryAugment(partner))
      ) {
        partners[v] = u;
        return true;
      }
    }
    return false;
  }

  while (assignLevels()) {
    roots = roots.filter(u => !tryAugment(u));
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

  const partners = hopcroftKarp(graph, rightCount);

  const pairs = partners.flatMap((u, v) => (u === FREE ? [] : [`${u} ${v}`]));
  console.log([pairs.length, ...pairs].join('\n'));
}

main();
