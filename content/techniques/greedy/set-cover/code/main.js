// Pokrycie zbioru: zachłanny algorytm aproksymacyjny.
// Wejście: n i m, a potem m zbiorów: rozmiar i elementy od 0 do n - 1.
// Wyjście: liczba wybranych zbiorów, a pod nią ich numery, albo BRAK.
'use strict';

const fs = require('node:fs');

function greedySetCover(n, sets) {
  const uncovered = new Set(Array(n).keys());
  const chosen = [];
  while (uncovered.size > 0) {
    let bestIndex = -1;
    let bestGain = 0;
    // Poprzedni wybór zmienił zyski, więc liczymy je od nowa.
    for (const [index, set] of sets.entries()) {
      const gain = set.filter(element => uncovered.has(element)).length;
      if (gain > bestGain) {
        bestIndex = index;
        bestGain = gain;
      }
    }
    if (bestGain === 0) {
      // Pozostałych elementów nie zawiera żaden zbiór.
      return null;
    }
    chosen.push(bestIndex);
    sets[bestIndex].forEach(element => uncovered.delete(element));
  }
  return chosen;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const readSet = () => Array.from({length: readNumber()}, readNumber);
  const n = readNumber();
  const sets = Array.from({length: readNumber()}, readSet);

  const chosen = greedySetCover(n, sets);

  console.log(chosen ? `${chosen.length}\n${chosen.join(' ')}` : 'BRAK');
}

main();
