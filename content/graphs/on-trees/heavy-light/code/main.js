// Dekompozycja heavy-light: maksimum na ścieżce w drzewie ze zmianami wartości.
// Wejście: n, q, n wartości, n - 1 krawędzi i q operacji: 0 v x lub 1 u v.
// Wyjście: dla każdego zapytania największa wartość na ścieżce z u do v.
'use strict';

const fs = require('node:fs');

class HeavyLightDecomposition {
  #parents;
  #depths;
  #heads;
  #positions;
  #segmentTree;

  // Drzewo to listy sąsiedztwa. Korzeniem zostaje wierzchołek 0.
  constructor(graph, values) {
    const n = graph.length;
    this.#parents = new Array(n).fill(null);
    this.#depths = new Array(n).fill(0);
    this.#heads = new Array(n).fill(null);
    this.#positions = new Array(n).fill(0);
    const order = this.#traverseTree(graph);
    const heavyChildren = this.#findHeavyChildren(order);
    const leaves = [];
    for (const head of order) {
      // Wierzchołek spoza dotychczasowych łańcuchów zaczyna nowy.
      if (this.#heads[head] === null) {
        for (let v = head; v !== null; v = heavyChildren[v]) {
          this.#heads[v] = head;
          this.#positions[v] = leaves.length;
          leaves.push(values[v]);
        }
      }
    }
    this.#segmentTree = new SegmentTree(leaves);
  }

  setValue(v, value) {
    this.#segmentTree.setLeaf(this.#positions[v], value);
  }

  getPathMaximum(u, v) {
    const heads = this.#heads;
    let maximum = -Infinity;
    while (heads[u] !== heads[v]) {
      // Głębsza z dwóch głów na pewno leży na ścieżce.
      if (this.#depths[heads[u]] < this.#depths[heads[v]]) {
        [u, v] = [v, u];
      }
      maximum = Math.max(maximum, this.#getChainMaximum(heads[u], u));
      u = this.#parents[heads[u]];
    }
    return Math.max(maximum, this.#getChainMaximum(u, v));
  }

  // Wierzchołki u i v muszą należeć do jednego łańcucha.
  #getChainMaximum(u, v) {
    const first = Math.min(this.#positions[u], this.#positions[v]);
    const last = Math.max(this.#positions[u], this.#positions[v]);
    return this.#segmentTree.getMaximum(first, last);
  }

  // Wyznacza rodziców i głębokości. Zwraca kolejność odwiedzin wszerz.
  #traverseTree(graph) {
    const order = [0];
    for (const u of order) {
      for (const v of graph[u]) {
        if (v !== this.#parents[u]) {
          this.#parents[v] = u;
          this.#depths[v] = this.#depths[u] + 1;
          order.push(v);
        }
      }
    }
    return order;
  }

  #findHeavyChildren(order) {
    const sizes = new Array(order.length).fill(1);
    const heavyChildren = new Array(order.length).fill(null);
    // Idziemy od końca, więc rozmiar poddrzewa v jest już ostateczny.
    for (const v of order.slice(1).reverse()) {
      const parent = this.#parents[v];
      sizes[parent] += sizes[v];
      const heavyChild = heavyChildren[parent];
      if (heavyChild === null || sizes[v] > sizes[heavyChild]) {
        heavyChildren[parent] = v;
      }
    }
    return heavyChildren;
  }
}

// Liście zajmują drugą połowę tablicy. Dzieci węzła i to 2i oraz 2i + 1.
class SegmentTree {
  #size;
  #nodes;

  constructor(leaves) {
    this.#size = leaves.length;
    this.#nodes = new Array(this.#size).fill(0).concat(leaves);
    for (let i = this.#size - 1; i > 0; i--) {
      this.#nodes[i] = Math.max(this.#nodes[2 * i], this.#nodes[2 * i + 1]);
    }
  }

  setLeaf(position, value) {
    let i = this.#size + position;
    this.#nodes[i] = value;
    while (i > 1) {
      i = Math.floor(i / 2);
      this.#nodes[i] = Math.max(this.#nodes[2 * i], this.#nodes[2 * i + 1]);
    }
  }

  // Oba końce należą do przedziału.
  getMaximum(first, last) {
    let maximum = -Infinity;
    let left = this.#size + first;
    let right = this.#size + last;
    while (left <= right) {
      maximum = Math.max(maximum, this.#nodes[left], this.#nodes[right]);
      // Skrajne węzły są policzone, pozostałe zastępujemy rodzicami.
      left = Math.floor((left + 1) / 2);
      right = Math.floor((right - 1) / 2);
    }
    return maximum;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const n = readNumber();
  const q = readNumber();
  const values = Array.from({length: n}, readNumber);
  const graph = Array.from({length: n}, () => []);
  for (let i = 1; i < n; i++) {
    const u = readNumber();
    const v = readNumber();
    graph[u].push(v);
    graph[v].push(u);
  }

  const tree = new HeavyLightDecomposition(graph, values);
  const maxima = [];
  for (let i = 0; i < q; i++) {
    const operation = readNumber();
    const vertex = readNumber();
    if (operation === 0) {
      tree.setValue(vertex, readNumber());
    } else {
      maxima.push(tree.getPathMaximum(vertex, readNumber()));
    }
  }
  console.log(maxima.join('\n'));
}

main();
