// Algorytm Tarjana: wyznacza silnie spójne składowe jednym przeszukiwaniem.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
'use strict';

const fs = require('node:fs');

const UNASSIGNED = -1;

// Zwraca liczbę składowych i ich numery, nadane w kolejności zamykania.
function findSccTarjan(graph) {
  // Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
  const entryTimes = new Array(graph.length).fill(0);
  const low = new Array(graph.length).fill(0);
  const components = new Array(graph.length).fill(UNASSIGNED);
  const stack = [];
  let time = 0;
  let count = 0;

  // Składową tworzy korzeń i wszystko, co leży na stosie nad nim.
  function closeComponent(root) {
    for (const vertex of stack.splice(stack.lastIndexOf(root))) {
      components[vertex] = count;
    }
    count++;
  }

  function visitVertex(u) {
    entryTimes[u] = ++time;
    low[u] = time;
    stack.push(u);
    for (const v of graph[u]) {
      if (entryTimes[v] === 0) {
        visitVertex(v);
        low[u] = Math.min(low[u], low[v]);
      } else if (components[v] === UNASSIGNED) {
        // Odwiedzony wierzchołek bez składowej leży na stosie.
        low[u] = Math.min(low[u], entryTimes[v]);
      }
    }
    if (low[u] === entryTimes[u]) {
      closeComponent(u);
    }
  }

  for (const u of graph.keys()) {
    if (entryTimes[u] === 0) {
      visitVertex(u);
    }
  }
  return {count, components};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...ends] = tokens.map(Number);
  const graph = Array.from({length: n}, () => []);
  for (let i = 0; i < m; i++) {
    const [u, v] = ends.slice(2 * i, 2 * i + 2);
    graph[u].push(v);
  }

  const {count, components} = findSccTarjan(graph);

  console.log(count);
  console.log(components.join(' '));
}

main();
