// Zegary Lamporta i wektorowe: nadają znaczniki zdarzeniom n procesów.
// Wejście: n, m, q, potem m zdarzeń (proces, numer wysłania lub -1) i q par.
// Wyjście: znaczniki zdarzeń, a dla pary x y: TAK, gdy x poprzedza y, lub NIE.
'use strict';

const fs = require('node:fs');

const NO_SOURCE = -1;

class LamportClock {
  #time = 0;

  // Zwraca znacznik, który przy wysyłaniu dołączamy do wiadomości.
  recordEvent() {
    return ++this.#time;
  }

  receiveMessage(timestamp) {
    this.#time = Math.max(this.#time, timestamp);
    return this.recordEvent();
  }
}

class VectorClock {
  #processIndex;
  // Licznik i mówi, ile zdarzeń procesu i należy do naszej przeszłości.
  #counters;

  constructor(processIndex, processCount) {
    this.#processIndex = processIndex;
    this.#counters = new Array(processCount).fill(0);
  }

  recordEvent() {
    this.#counters[this.#processIndex]++;
    // Kopia chroni znacznik przed dalszymi zmianami zegara.
    return [...this.#counters];
  }

  receiveMessage(timestamp) {
    for (const [i, counter] of timestamp.entries()) {
      this.#counters[i] = Math.max(this.#counters[i], counter);
    }
    return this.recordEvent();
  }
}

function happenedBefore(first, second) {
  return (
    first.every((counter, i) => counter <= second[i]) &&
    first.some((counter, i) => counter < second[i])
  );
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').trim().split('\n');
  const rows = lines.map(line => line.trim().split(/\s+/).map(Number));
  const [[n, eventCount, queryCount], ...pairs] = rows;
  const lamportClocks = Array.from({length: n}, () => new LamportClock());
  const vectorClocks = Array.from({length: n}, (_, p) => new VectorClock(p, n));
  const times = [];
  const vectors = [];
  for (const [p, source] of pairs.slice(0, eventCount)) {
    if (source === NO_SOURCE) {
      times.push(lamportClocks[p].recordEvent());
      vectors.push(vectorClocks[p].recordEvent());
    } else {
      times.push(lamportClocks[p].receiveMessage(times[source]));
      vectors.push(vectorClocks[p].receiveMessage(vectors[source]));
    }
    console.log([times.at(-1), ...vectors.at(-1)].join(' '));
  }
  for (const [x, y] of pairs.slice(eventCount, eventCount + queryCount)) {
    console.log(happenedBefore(vectors[x], vectors[y]) ? 'TAK' : 'NIE');
  }
}

main();
