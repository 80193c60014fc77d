// Optymalizacja otoczką wypukłą: skok kosztuje kwadrat długości plus c.
// Wejście: n (co najmniej 1) i c, a potem n rosnących położeń.
// Wyjście: najmniejszy koszt trasy z 0 do n - 1, a pod nim jej czujniki.
'use strict';

const fs = require('node:fs');

function evaluateAt({slope, intercept}, x) {
  return slope * x + intercept;
}

// Czy r wyprzedza q nie później, niż q wyprzedza p?
function isRedundant(p, q, r) {
  // Tylko te iloczyny mogą przekroczyć 2^53.
  const left = BigInt(r.intercept - q.intercept) * BigInt(p.slope - q.slope);
  const right = BigInt(q.intercept - p.intercept) * BigInt(q.slope - r.slope);
  return left <= right;
}

class LowerEnvelope {
  #lines = [];
  // Proste przed indeksem head opuściły już kolejkę.
  #head = 0;

  // Nachylenia kolejnych prostych muszą maleć.
  addLine(line) {
    const lines = this.#lines;
    while (
      lines.length - this.#head >= 2 &&
      isRedundant(lines.at(-2), lines.at(-1), line)
    ) {
      lines.pop();
    }
    lines.push(line);
  }

  // Punkty kolejnych zapytań nie mogą maleć.
  findLowestLine(x) {
    const lines = this.#lines;
    while (
      lines.length - this.#head >= 2 &&
      evaluateAt(lines[this.#head + 1], x) <= evaluateAt(lines[this.#head], x)
    ) {
      this.#head++;
    }
    return lines[this.#head];
  }
}

function findCheapestRoute(positions, fixedCost) {
  const envelope = new LowerEnvelope();
  const senders = new Array(positions.length).fill(0);
  let cost = 0;
  for (const [i, x] of positions.entries()) {
    if (i > 0) {
      const lowest = envelope.findLowestLine(x);
      cost = x * x + fixedCost + evaluateAt(lowest, x);
      senders[i] = lowest.source;
    }
    envelope.addLine({slope: -2 * x, intercept: cost + x * x, source: i});
  }

  const sensors = [positions.length - 1];
  while (sensors.at(-1) !== 0) {
    sensors.push(senders[sensors.at(-1)]);
  }
  return {cost, sensors: sensors.reverse()};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, fixedCost, ...positions] = tokens.map(Number);
  const {cost, sensors} = findCheapestRoute(positions.slice(0, n), fixedCost);
  console.log(`${cost}\n${sensors.join(' ')}`);
}

main();
