// Najniższy wspólny przodek metodą skoków binarnych. Korzeń ma numer 0.
// Wejście: n i q, rodzice wierzchołków od 1 do n - 1, a potem q par u v.
// Wyjście: dla każdej pary jej najniższy wspólny przodek.
'use strict';

const fs = require('node:fs');

class LowestCommonAncestor {
  #depths;
  // Wiersz k podaje przodków leżących 2^k poziomów wyżej.
  #ancestors;

  // Korzeń musi być własnym rodzicem: parents[0] === 0.
  constructor(parents) {
    this.#depths = computeDepths(parents);
    const height = this.#depths.reduce((a, b) => Math.max(a, b));
    this.#ancestors = [Int32Array.from(parents)];
    for (let length = 2; length <= height; length *= 2) {
      const previous = this.#ancestors.at(-1);
      this.#ancestors.push(previous.map(ancestor => previous[ancestor]));
    }
  }

  findLca(u, v) {
    if (this.#depths[u] < this.#depths[v]) {
      [u, v] = [v, u];
    }
    for (let k = this.#ancestors.length - 1; k >= 0; k--) {
      if (this.#depths[u] - this.#depths[v] >= 1 << k) {
        u = this.#ancestors[k][u];
      }
    }
    if (u === v) {
      return u;
    }
    // Pomijamy skoki kończące się spotkaniem, bo mogłyby minąć cel.
    for (let k = this.#ancestors.length - 1; k >= 0; k--) {
      const row = this.#ancestors[k];
      if (row[u] !== row[v]) {
        u = row[u];
        v = row[v];
      }
    }
    return this.#ancestors[0][u];
  }
}

function computeDepths(parents) {
  const depths = new Array(parents.length).fill(null);
  depths[0] = 0;
  // Na stosie czekają wierzchołki o nieznanej jeszcze głębokości.
  const stack = [];
  for (const start of parents.keys()) {
    for (let v = start; depths[v] === null; v = parents[v]) {
      stack.push(v);
    }
    while (stack.length > 0) {
      const v = stack.pop();
      depths[v] = depths[parents[v]] + 1;
    }
  }
  return depths;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const n = readNumber();
  const q = readNumber();
  const parents = [0, ...Array.from({length: n - 1}, readNumber)];

  const tree = new LowestCommonAncestor(parents);
  const answers = [];
  for (let i = 0; i < q; i++) {
    const u = readNumber();
    const v = readNumber();
    answers.push(tree.findLca(u, v));
  }
  console.log(answers.join('\n'));
}

main();
