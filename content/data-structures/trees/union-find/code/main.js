// Zbiory rozłączne z łączeniem według rozmiaru i kompresją ścieżki.
// Wejście: n i q, a potem q operacji: 0 u v (połącz) lub 1 u v (sprawdź).
// Wyjście: dla każdego sprawdzenia 1 (ten sam zbiór) albo 0.
'use strict';

const fs = require('node:fs');

class UnionFind {
  // Korzeń jest własnym rodzicem i tylko on ma aktualny rozmiar.
  #parents;
  #sizes;

  constructor(n) {
    this.#parents = Int32Array.from({length: n}, (_, v) => v);
    this.#sizes = new Int32Array(n).fill(1);
  }

  findRoot(v) {
    let root = v;
    while (this.#parents[root] !== root) {
      root = this.#parents[root];
    }
    // Drugie przejście przepina całą ścieżkę wprost do korzenia.
    while (this.#parents[v] !== root) {
      const parent = this.#parents[v];
      this.#parents[v] = root;
      v = parent;
    }
    return root;
  }

  // Zwraca false, gdy u i v już były w jednym zbiorze.
  uniteSets(u, v) {
    let a = this.findRoot(u);
    let b = this.findRoot(v);
    if (a === b) {
      return false;
    }
    // Mniejsze drzewo trafia pod korzeń większego.
    if (this.#sizes[a] < this.#sizes[b]) {
      [a, b] = [b, a];
    }
    this.#parents[b] = a;
    this.#sizes[a] += this.#sizes[b];
    return true;
  }

  areConnected(u, v) {
    return this.findRoot(u) === this.findRoot(v);
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, q, ...operations] = tokens.map(Number);
  const sets = new UnionFind(n);
  let output = '';
  for (let i = 0; i < q; i++) {
    const [command, u, v] = operations.slice(3 * i, 3 * i + 3);
    if (command === 0) {
      sets.uniteSets(u, v);
    } else {
      output += sets.areConnected(u, v) ? '1\n' : '0\n';
    }
  }
  process.stdout.write(output);
}

main();
