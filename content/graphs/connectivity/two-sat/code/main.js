// Problem 2-SAT: wartości zmiennych z silnie spójnych składowych grafu.
// Wejście: n i m, a potem m klauzul a b (liczba ujemna oznacza negację).
// Wyjście: NIE albo TAK, a pod nim wartości zmiennych (0 lub 1).
'use strict';

const fs = require('node:fs');

// Zwraca null, gdy formuła jest niespełnialna.
function solveTwoSat(n, clauses) {
  const graph = Array.from({length: 2 * n}, () => []);
  for (const [a, b] of clauses) {
    graph[getVertex(-a)].push(getVertex(b));
    graph[getVertex(-b)].push(getVertex(a));
  }
  const components = findComponents(graph);
  const values = [];
  for (let x = 1; x <= n; x++) {
    const positive = components[getVertex(x)];
    const negative = components[getVertex(-x)];
    if (positive === negative) {
      return null;
    }
    values.push(positive > negative);
  }
  return values;
}

// Literały 1, -1, 2, -2 mają numery 0, 1, 2, 3: negacją v jest v ^ 1.
function getVertex(literal) {
  return 2 * (Math.abs(literal) - 1) + (literal < 0 ? 1 : 0);
}

// Algorytm Kosaraju: numeruje składowe w porządku topologicznym.
function findComponents(graph) {
  const visited = new Array(graph.length).fill(false);
  const order = [];
  const components = new Array(graph.length).fill(null);

  function visitVertex(u) {
    visited[u] = true;
    for (const v of graph[u]) {
      if (!visited[v]) {
        visitVertex(v);
      }
    }
    order.push(u);
  }

  function assignComponent(u, component) {
    components[u] = component;
    // Graf odwrócony: poprzedniki u to negacje sąsiadów negacji u.
    for (const v of graph[u ^ 1]) {
      if (components[v ^ 1] === null) {
        assignComponent(v ^ 1, component);
      }
    }
  }

  for (const u of graph.keys()) {
    if (!visited[u]) {
      visitVertex(u);
    }
  }
  let componentCount = 0;
  for (const u of order.reverse()) {
    if (components[u] === null) {
      assignComponent(u, componentCount++);
    }
  }
  return components;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...literals] = tokens.map(Number);
  const clauses = [];
  for (let i = 0; i < m; i++) {
    clauses.push(literals.slice(2 * i, 2 * i + 2));
  }

  const values = solveTwoSat(n, clauses);

  if (values === null) {
    console.log('NIE');
  } else {
    console.log('TAK');
    console.log(values.map(Number).join(' '));
  }
}

main();
