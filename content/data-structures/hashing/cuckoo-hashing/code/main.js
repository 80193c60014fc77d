// Haszowanie kukułcze: każdy klucz leży w jednej z dwóch komórek.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
'use strict';

const fs = require('node:fs');

const INITIAL_TABLE_LENGTH = 8;
const MAX_LOAD_FACTOR = 0.4;
const MAX_EVICTIONS = 100;
const KEY_BYTES = 8;

class CuckooHashSet {
  // Pierwsze m komórek to tablica 0, następne m to tablica 1.
  #cells;
  #m;
  #size = 0;
  // Każda z dwóch funkcji ma osobną tabelę dla każdego bajtu klucza.
  #byteHashes;
  #randomState;

  // Ziarno jest liczbą od 1 do 2^31 - 2.
  constructor(seed) {
    this.#randomState = seed;
    this.#resetTables(INITIAL_TABLE_LENGTH);
  }

  contains(key) {
    return this.#findIndex(key) !== -1;
  }

  insert(key) {
    if (this.contains(key)) {
      return;
    }
    this.#size++;
    if (this.#size > MAX_LOAD_FACTOR * this.#cells.length) {
      this.#rehashKeys(2 * this.#m, key);
      return;
    }
    const evicted = this.#placeKey(key);
    if (evicted !== null) {
      this.#rehashKeys(this.#m, evicted);
    }
  }

  remove(key) {
    const index = this.#findIndex(key);
    if (index !== -1) {
      this.#cells[index] = null;
      this.#size--;
    }
  }

  #generateRandom() {
    this.#randomState = (this.#randomState * 48271) % (2 ** 31 - 1);
    return this.#randomState;
  }

  #resetTables(m) {
    this.#m = m;
    this.#cells = new Array(2 * m).fill(null);
    this.#byteHashes = Array.from({length: 2 * KEY_BYTES}, () =>
      Array.from({length: 256}, () => this.#generateRandom()),
    );
  }

  #getIndex(side, key) {
    let hash = 0;
    for (let i = 0; i < KEY_BYTES; i++) {
      hash ^= this.#byteHashes[side * KEY_BYTES + i][key & 0xff];
      // Operator >> obciąłby klucz do 32 bitów.
      key = Math.floor(key / 256);
    }
    return side * this.#m + (hash % this.#m);
  }

  #findIndex(key) {
    for (const side of [0, 1]) {
      const index = this.#getIndex(side, key);
      if (this.#cells[index] === key) {
        return index;
      }
    }
    return -1;
  }

  // Zwraca klucz, który został bez miejsca, albo null.
  #placeKey(key) {
    for (let turn = 0; key !== null && turn < MAX_EVICTIONS; turn++) {
      const index = this.#getIndex(turn % 2, key);
      [key, this.#cells[index]] = [this.#cells[index], key];
    }
    return key;
  }

  #rehashKeys(m, extraKey) {
    const keys = [...this.#cells.filter(key => key !== null), extraKey];
    do {
      this.#resetTables(m);
    } while (keys.some(key => this.#placeKey(key) !== null));
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const q = Number(tokens[0]);
  const keys = new CuckooHashSet(123456789);
  const answers = [];
  for (let i = 0; i < q; i++) {
    const command = tokens[2 * i + 1];
    const key = Number(tokens[2 * i + 2]);
    if (command === '+') {
      keys.insert(key);
    } else if (command === '-') {
      keys.remove(key);
    } else {
      answers.push(keys.contains(key) ? 'TAK' : 'NIE');
    }
  }
  console.log(answers.join('\n'));
}

main();
