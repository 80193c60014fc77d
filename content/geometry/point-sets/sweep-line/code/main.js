// Zamiatanie: liczy przecięcia odcinków poziomych z pionowymi.
// Wejście: n, a potem n odcinków x1 y1 x2 y2.
// Wyjście: liczba par (poziomy, pionowy), które mają punkt wspólny.
'use strict';

const fs = require('node:fs');

// Ta kolejność przy równych x sprawia, że liczą się też końce odcinków.
const EventKind = Object.freeze({INSERT: 0, QUERY: 1, REMOVE: 2});

class FenwickTree {
  #sums;

  constructor(size) {
    this.#sums = new Int32Array(size + 1);
  }

  addValue(index, delta) {
    for (let i = index + 1; i < this.#sums.length; i += i & -i) {
      this.#sums[i] += delta;
    }
  }

  sumPrefix(length) {
    let total = 0;
    for (let i = length; i > 0; i -= i & -i) {
      total += this.#sums[i];
    }
    return total;
  }
}

function createEvents(segments) {
  const events = [];
  for (const [x1, y1, x2, y2] of segments) {
    const low = Math.min(y1, y2);
    const high = Math.max(y1, y2);
    if (x1 === x2) {
      events.push({x: x1, kind: EventKind.QUERY, low, high});
    } else {
      events.push({x: Math.min(x1, x2), kind: EventKind.INSERT, low, high});
      events.push({x: Math.max(x1, x2), kind: EventKind.REMOVE, low, high});
    }
  }
  return events.sort((a, b) => a.x - b.x || a.kind - b.kind);
}

// Kompresja współrzędnych: różne y dostają rosnąco numery od 0.
function compressHeights(segments) {
  const heights = [...new Set(segments.flatMap(([, y1, , y2]) => [y1, y2]))];
  heights.sort((a, b) => a - b);
  return new Map(heights.map((y, rank) => [y, rank]));
}

function countIntersections(segments) {
  const ranks = compressHeights(segments);
  const active = new FenwickTree(ranks.size);
  let total = 0;
  for (const event of createEvents(segments)) {
    const low = ranks.get(event.low);
    if (event.kind === EventKind.QUERY) {
      const high = ranks.get(event.high);
      total += active.sumPrefix(high + 1) - active.sumPrefix(low);
    } else {
      active.addValue(low, event.kind === EventKind.INSERT ? 1 : -1);
    }
  }
  return total;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...numbers] = tokens.map(Number);
  const segments = Array.from({length: n}, (_, i) =>
    numbers.slice(4 * i, 4 * i + 4),
  );
  console.log(countIntersections(segments));
}

main();
