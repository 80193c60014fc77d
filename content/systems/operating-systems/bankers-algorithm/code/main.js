// Algorytm bankiera: spełnia żądanie, jeśli stan pozostanie bezpieczny.
// Wejście: n, m, q, wolne zasoby, n wierszy (przydział, maksimum), q żądań.
// Wyjście: ciąg bezpieczny lub BRAK, potem decyzje TAK, NIE, BRAK lub LIMIT.
'use strict';

const fs = require('node:fs');

const Decision = Object.freeze({
  GRANTED: 'TAK',
  UNSAFE: 'NIE',
  UNAVAILABLE: 'BRAK',
  OVER_LIMIT: 'LIMIT',
});

function isWithin(amounts, limits) {
  return amounts.every((amount, j) => amount <= limits[j]);
}

class Banker {
  #available;
  #processes;

  // Proces to obiekt z tablicami allocation i need.
  constructor(available, processes) {
    this.#available = available;
    this.#processes = processes;
  }

  // Zwraca null w stanie niebezpiecznym.
  findSafeSequence() {
    const work = [...this.#available];
    // Zbiór pamięta kolejność dodawania, więc sam tworzy szukany ciąg.
    const finished = new Set();
    while (finished.size < this.#processes.length) {
      const id = this.#processes.findIndex(
        ({need}, i) => !finished.has(i) && isWithin(need, work),
      );
      if (id === -1) {
        return null;
      }
      // Zasobów w work nie ubywa, więc wyboru nie trzeba cofać.
      for (const [j, amount] of this.#processes[id].allocation.entries()) {
        work[j] += amount;
      }
      finished.add(id);
    }
    return [...finished];
  }

  requestResources(id, amounts) {
    if (!isWithin(amounts, this.#processes[id].need)) {
      return Decision.OVER_LIMIT;
    }
    if (!isWithin(amounts, this.#available)) {
      return Decision.UNAVAILABLE;
    }
    this.#moveResources(id, amounts, 1);
    if (this.findSafeSequence() === null) {
      this.#moveResources(id, amounts, -1);
      return Decision.UNSAFE;
    }
    return Decision.GRANTED;
  }

  // Znak 1 przydziela zasoby, a -1 cofa przydział.
  #moveResources(id, amounts, sign) {
    const {allocation, need} = this.#processes[id];
    for (const [j, amount] of amounts.entries()) {
      this.#available[j] -= sign * amount;
      need[j] -= sign * amount;
      allocation[j] += sign * amount;
    }
  }
}

function parseProcess(row, m) {
  const allocation = row.slice(0, m);
  const need = row.slice(m).map((maximum, j) => maximum - allocation[j]);
  return {allocation, need};
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').trim().split('\n');
  const [[n, m], available, ...rows] = lines.map(line =>
    line.trim().split(/\s+/).map(Number),
  );
  const processes = rows.slice(0, n).map(row => parseProcess(row, m));
  const banker = new Banker(available, processes);
  console.log(banker.findSafeSequence()?.join(' ') ?? 'BRAK');
  for (const [id, ...amounts] of rows.slice(n)) {
    console.log(banker.requestResources(id, amounts));
  }
}

main();
