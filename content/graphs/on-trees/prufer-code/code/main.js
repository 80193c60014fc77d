// Kod Prüfera: zamienia drzewo na ciąg i ciąg na drzewo w czasie liniowym.
// Wejście: n, n - 1 krawędzi do zakodowania i n - 2 liczby do zdekodowania.
// Wyjście: kod drzewa, a pod nim krawędzie odczytane z podanego kodu.
'use strict';

const fs = require('node:fs');

// edges to tablica par [u, v].
function encodePrufer(edges) {
  const n = edges.length + 1;
  const degrees = new Array(n).fill(0);
  // XOR numerów sąsiadów: w liściu jest to numer jedynego sąsiada.
  const neighborXor = new Array(n).fill(0);
  for (const [u, v] of edges) {
    degrees[u]++;
    degrees[v]++;
    neighborXor[u] ^= v;
    neighborXor[v] ^= u;
  }
  const leaves = new LeafQueue(degrees);
  const code = [];
  while (code.length < n - 2) {
    const neighbor = neighborXor[leaves.smallest];
    code.push(neighbor);
    neighborXor[neighbor] ^= leaves.smallest;
    leaves.removeSmallest(neighbor);
  }
  return code;
}

function decodePrufer(code) {
  const n = code.length + 2;
  const degrees = new Array(n).fill(1);
  for (const v of code) {
    degrees[v]++;
  }
  const leaves = new LeafQueue(degrees);
  const edges = [];
  for (const neighbor of code) {
    edges.push([leaves.smallest, neighbor]);
    leaves.removeSmallest(neighbor);
  }
  edges.push([leaves.smallest, n - 1]);
  return edges;
}

// Wskazuje najmniejszy liść drzewa, z którego odrywamy liście.
class LeafQueue {
  #degrees;
  #scanIndex;

  constructor(degrees) {
    this.#degrees = degrees;
    this.#scanIndex = degrees.indexOf(1);
    this.smallest = this.#scanIndex;
  }

  removeSmallest(neighbor) {
    this.#degrees[neighbor]--;
    // Nowy liść na lewo od indeksu jest mniejszy od wszystkich innych.
    if (this.#degrees[neighbor] === 1 && neighbor < this.#scanIndex) {
      this.smallest = neighbor;
    } else {
      this.#scanIndex = this.#degrees.indexOf(1, this.#scanIndex + 1);
      this.smallest = this.#scanIndex;
    }
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...numbers] = tokens.map(Number);
  const edges = [];
  for (let i = 0; i < n - 1; i++) {
    edges.push(numbers.slice(2 * i, 2 * i + 2));
  }
  const code = numbers.slice(2 * edges.length);

  console.log(encodePrufer(edges).join(' '));
  const edgeLines = decodePrufer(code).map(edge => edge.join(' '));
  console.log(edgeLines.join('\n'));
}

main();
