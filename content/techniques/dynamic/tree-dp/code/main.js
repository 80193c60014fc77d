// Programowanie dynamiczne na drzewie: zbiór niezależny o największej wadze.
// Wejście: n (co najmniej 1), wagi n wierzchołków i n - 1 krawędzi u v.
// Wyjście: największa suma wag, a pod nią wybrane wierzchołki, rosnąco.
'use strict';

const fs = require('node:fs');

const ROOT = 0;

function findIndependentSet(neighbors, weights) {
  const {order, parents} = rootTree(neighbors);
  const withVertex = [...weights];
  const withoutVertex = new Array(weights.length).fill(0);
  // Od liści: gdy u dolicza się do rodzica, ma już sumy swoich dzieci.
  for (const u of order.slice(1).reverse()) {
    withVertex[parents[u]] += withoutVertex[u];
    withoutVertex[parents[u]] += Math.max(withVertex[u], withoutVertex[u]);
  }

  // Od korzenia: wybór ma tylko dziecko pominiętego rodzica.
  const selected = new Array(weights.length).fill(false);
  for (const u of order) {
    if (u === ROOT || !selected[parents[u]]) {
      selected[u] = withVertex[u] > withoutVertex[u];
    }
  }
  return {
    weight: Math.max(withVertex[ROOT], withoutVertex[ROOT]),
    vertices: [...selected.keys()].filter(v => selected[v]),
  };
}

// Zwraca kolejność przeszukiwania wszerz i rodziców wierzchołków.
function rootTree(neighbors) {
  const order = [ROOT];
  const parents = new Array(neighbors.length).fill(null);
  for (let i = 0; i < order.length; i++) {
    const v = order[i];
    for (const u of neighbors[v]) {
      if (u !== parents[v]) {
        parents[u] = v;
        order.push(u);
      }
    }
  }
  return {order, parents};
}

function main() {
  const numbers = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  const n = numbers[0];
  const weights = numbers.slice(1, n + 1);
  const endpoints = numbers.slice(n + 1);
  const neighbors = Array.from({length: n}, () => []);
  for (let i = 0; i < n - 1; i++) {
    const u = endpoints[2 * i];
    const v = endpoints[2 * i + 1];
    neighbors[u].push(v);
    neighbors[v].push(u);
  }

  const {weight, vertices} = findIndependentSet(neighbors, weights);

  console.log(`${weight}\n${vertices.join(' ')}`);
}

main();
