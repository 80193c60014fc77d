// Algorytm Prima: minimalne drzewo rozpinające rosnące od wierzchołka 0.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i wiersze „rodzic v waga” albo BRAK (graf niespójny).
'use strict';

const fs = require('node:fs');

// graph[u] to tablica krawędzi {target, weight} wierzchołka u.
// Wierzchołki, których nie udało się dołączyć, mają koszt Infinity.
function prim(graph, root) {
  const parents = new Array(graph.length).fill(null);
  const costs = new Array(graph.length).fill(Infinity);
  const inTree = new Array(graph.length).fill(false);
  const queue = new MinHeap();
  costs[root] = 0;
  queue.push({cost: 0, vertex: root});
  while (queue.size > 0) {
    const u = queue.pop().vertex;
    // Ten wierzchołek dołączyła już lżejsza krawędź.
    if (inTree[u]) {
      continue;
    }
    inTree[u] = true;
    for (const {target: v, weight} of graph[u]) {
      // Liczy się sama waga krawędzi, a nie odległość od korzenia.
      if (!inTree[v] && weight < costs[v]) {
        costs[v] = weight;
        parents[v] = u;
        queue.push({cost: weight, vertex: v});
      }
    }
  }
  return {parents, costs};
}

// Kopiec binarny z najmniejszym kosztem w korzeniu.
class MinHeap {
  #entries = [];

  get size() {
    return this.#entries.length;
  }

  push(entry) {
    const entries = this.#entries;
    let i = entries.length;
    while (i > 0) {
      const parent = Math.floor((i - 1) / 2);
      if (entries[parent].cost <= entry.cost) {
        break;
      }
      entries[i] = entries[parent];
      i = parent;
    }
    entries[i] = entry;
  }

  pop() {
    const top = this.#entries[0];
    const last = this.#entries.pop();
    if (this.size > 0) {
      this.#replaceRoot(last);
    }
    return top;
  }

  #replaceRoot(entry) {
    const entries = this.#entries;
    let i = 0;
    for (let child = 1; child < entries.length; child = 2 * i + 1) {
      const sibling = entries[child + 1];
      if (sibling && sibling.cost < entries[child].cost) {
        child++;
      }
      if (entry.cost <= entries[child].cost) {
        break;
      }
      entries[i] = entries[child];
      i = child;
    }
    entries[i] = entry;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...edgeData] = tokens.map(Number);
  const graph = Array.from({length: n}, () => []);
  for (let i = 0; i < m; i++) {
    const [u, v, weight] = edgeData.slice(3 * i, 3 * i + 3);
    graph[u].push({target: v, weight});
    graph[v].push({target: u, weight});
  }

  const {parents, costs} = prim(graph, 0);

  if (costs.includes(Infinity)) {
    console.log('BRAK');
    return;
  }
  const lines = [costs.reduce((sum, cost) => sum + cost, 0)];
  for (let v = 1; v < n; v++) {
    lines.push(`${parents[v]} ${v} ${costs[v]}`);
  }
  console.log(lines.join('\n'));
}

main();
