// Algorytm Mo: liczba różnych wartości w każdym z podanych przedziałów.
// Wejście: n i q, potem n liczb oraz q par l r.
// Wyjście: dla każdej pary liczba różnych wartości w przedziale [l, r).
'use strict';

const fs = require('node:fs');

// Zawartość okna: numery wartości od 0 do size - 1.
class DistinctCounter {
  #counts;
  distinctCount = 0;

  constructor(size) {
    this.#counts = new Int32Array(size);
  }

  addValue(value) {
    if (++this.#counts[value] === 1) {
      this.distinctCount++;
    }
  }

  removeValue(value) {
    if (--this.#counts[value] === 0) {
      this.distinctCount--;
    }
  }
}

// Zapytanie to obiekt {start, stop}.
function runMoAlgorithm(values, queries) {
  const ids = compressValues(values);
  const counter = new DistinctCounter(ids.length);
  const answers = new Array(queries.length).fill(0);
  let left = 0;
  let right = 0;
  for (const index of orderQueries(queries, ids.length)) {
    const {start, stop} = queries[index];
    // Najpierw poszerzamy okno, żeby liczniki nie spadły poniżej zera.
    while (left > start) {
      counter.addValue(ids[--left]);
    }
    while (right < stop) {
      counter.addValue(ids[right++]);
    }
    while (left < start) {
      counter.removeValue(ids[left++]);
    }
    while (right > stop) {
      counter.removeValue(ids[--right]);
    }
    answers[index] = counter.distinctCount;
  }
  return answers;
}

// Zwraca numery zapytań w kolejności ich obsługi.
function orderQueries(queries, n) {
  const q = queries.length;
  const blockSize = Math.max(1, Math.floor(n / Math.sqrt(Math.max(1, q))));
  const blocks = queries.map(({start}) => Math.floor(start / blockSize));
  return [...queries.keys()].sort(
    (i, j) => blocks[i] - blocks[j] || queries[i].stop - queries[j].stop,
  );
}

// Zastępuje wartości numerami, które mogą być indeksami liczników.
function compressValues(values) {
  const distinctValues = [...new Set(values)];
  const idByValue = new Map(distinctValues.map((value, id) => [value, id]));
  return values.map(value => idByValue.get(value));
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const n = readNumber();
  const q = readNumber();
  const values = Array.from({length: n}, readNumber);
  const queries = Array.from({length: q}, () => ({
    start: readNumber(),
    stop: readNumber(),
  }));

  console.log(runMoAlgorithm(values, queries).join('\n'));
}

main();
