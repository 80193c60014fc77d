// Suma podzbioru: wybiera elementy, które dają dokładnie sumę S.
// Wejście: n i S, a potem n nieujemnych liczb całkowitych.
// Wyjście: TAK, a pod nim indeksy wybranych elementów, albo NIE.
'use strict';

const fs = require('node:fs');

// Zwraca rosnące indeksy elementów albo null, gdy podzbioru nie ma.
function solveSubsetSum(values, target) {
  const reachable = new Array(target + 1).fill(false);
  // Indeks elementu, dzięki któremu suma po raz pierwszy stała się osiągalna.
  const reachedBy = new Int32Array(target + 1);
  reachable[0] = true;
  for (const [i, value] of values.entries()) {
    // Od największej sumy, żeby nie dodać tego elementu dwa razy.
    for (let s = target; s >= value; s--) {
      if (reachable[s - value] && !reachable[s]) {
        reachable[s] = true;
        reachedBy[s] = i;
      }
    }
  }
  if (!reachable[target]) {
    return null;
  }

  const indexes = [];
  for (let s = target; s > 0; s -= values[reachedBy[s]]) {
    indexes.push(reachedBy[s]);
  }
  return indexes.reverse();
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, target, ...numbers] = tokens.map(Number);
  const indexes = solveSubsetSum(numbers.slice(0, count), target);
  console.log(indexes === null ? 'NIE' : `TAK\n${indexes.join(' ')}`);
}

main();
