// Szkic Count-Min: szacuje z góry liczbę wystąpień klucza.
// Wejście: d, w i q, a potem q poleceń: + x c (dolicz), ? x (oszacuj).
// Wyjście: oszacowanie dla każdego pytania.
'use strict';

const fs = require('node:fs');

const PRIME = 2n ** 31n - 1n;
const RANDOM_MULTIPLIER = 48271n;

class CountMinSketch {
  #rows = [];

  // Klucze to liczby od 0 do PRIME - 1, a ziarno od 1 do PRIME - 1.
  constructor(depth, width, seed) {
    let state = BigInt(seed);
    for (let i = 0; i < depth; i++) {
      // Współczynniki to kolejne stany generatora liniowego.
      const a = (state * RANDOM_MULTIPLIER) % PRIME;
      const b = (a * RANDOM_MULTIPLIER) % PRIME;
      state = b;
      this.#rows.push({a, b, counters: new Array(width).fill(0)});
    }
  }

  add(key, count = 1) {
    for (const row of this.#rows) {
      row.counters[getColumn(row, key)] += count;
    }
  }

  estimateCount(key) {
    // Kolizje tylko zawyżają liczniki, więc najmniejszy jest najlepszy.
    const counts = this.#rows.map(row => row.counters[getColumn(row, key)]);
    return Math.min(...counts);
  }
}

function getColumn({a, b, counters}, key) {
  // Iloczyn może przekroczyć 2^53, dlatego mnożymy w typie BigInt.
  return Number((a * BigInt(key) + b) % PRIME) % counters.length;
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split('\n');
  const [header, ...commands] = lines.map(line => line.trim().split(/\s+/));
  const [depth, width, commandCount] = header.map(Number);
  const sketch = new CountMinSketch(depth, width, 123456789);
  for (const [command, key, count] of commands.slice(0, commandCount)) {
    if (command === '+') {
      sketch.add(Number(key), Number(count));
    } else {
      console.log(sketch.estimateCount(Number(key)));
    }
  }
}

main();
