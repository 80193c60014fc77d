// Tablica rzadka: minimum przedziału niezmiennej tablicy w czasie stałym.
// Wejście: n i q, potem n liczb oraz q par l r, w których l < r.
// Wyjście: dla każdej pary minimum przedziału [l, r).
'use strict';

const fs = require('node:fs');

class SparseTable {
  // Poziom k zawiera minima wszystkich odcinków długości 2^k.
  #levels;

  constructor(values) {
    this.#levels = [[...values]];
    for (let half = 1; 2 * half <= values.length; half *= 2) {
      const previous = this.#levels.at(-1);
      const level = [];
      for (let i = 0; i + half < previous.length; i++) {
        level.push(Math.min(previous[i], previous[i + half]));
      }
      this.#levels.push(level);
    }
  }

  // Przedział [start, stop) nie może być pusty.
  getMinimum(start, stop) {
    const k = 31 - Math.clz32(stop - start);
    const level = this.#levels[k];
    // Odcinki mogą na siebie zachodzić: to nie zmienia minimum.
    return Math.min(level[start], level[stop - (1 << k)]);
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const n = readNumber();
  const q = readNumber();
  const table = new SparseTable(Array.from({length: n}, readNumber));

  const minima = [];
  for (let i = 0; i < q; i++) {
    const start = readNumber();
    const stop = readNumber();
    minima.push(table.getMinimum(start, stop));
  }
  console.log(minima.join('\n'));
}

main();
