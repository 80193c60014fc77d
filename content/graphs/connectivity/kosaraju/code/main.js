// Algorytm Kosaraju: wyznacza silnie spójne składowe dwoma przeszukiwaniami.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
'use strict';

const fs = require('node:fs');

const UNASSIGNED = -1;

function computeExitOrder(graph) {
  const visited = new Array(graph.length).fill(false);
  const order = [];

  function visitVertex(u) {
    visited[u] = true;
    for (const v of graph[u]) {
      if (!visited[v]) {
        visitVertex(v);
      }
    }
    order.push(u);
  }

  for (const u of graph.keys()) {
    if (!visited[u]) {
      visitVertex(u);
    }
  }
  return order;
}

function transposeGraph(graph) {
  const transposed = graph.map(() => []);
  for (const [u, neighbors] of graph.entries()) {
    for (const v of neighbors) {
      transposed[v].push(u);
    }
  }
  return transposed;
}

// Zwraca liczbę składowych i ich numery, nadane w porządku topologicznym.
function findSccKosaraju(graph) {
  const transposed = transposeGraph(graph);
  const components = new Array(graph.length).fill(UNASSIGNED);

  function assignComponent(u, label) {
    components[u] = label;
    for (const v of transposed[u]) {
      if (components[v] === UNASSIGNED) {
        assignComponent(v, label);
      }
    }
  }

  // Przy tej kolejności startów odwrócona krawędź może wyprowadzić
  // ze składowej tylko do takiej, która ma już numer.
  let count = 0;
  for (const u of computeExitOrder(graph).reverse()) {
    if (components[u] === UNASSIGNED) {
      assignComponent(u, count);
      count++;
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

  const {count, components} = findSccKosaraju(graph);

  console.log(count);
  console.log(components.join(' '));
}

main();
