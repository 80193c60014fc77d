// Wyszukiwanie idola: osoby znanej wszystkim, która sama nie zna nikogo.
// Wejście: n, a potem macierz n na n; 1 w wierszu i, kolumnie j: i zna j.
// Wyjście: numer idola (od zera) albo BRAK.
'use strict';

const fs = require('node:fs');

function findCelebrity(knows) {
  let candidate = 0;
  for (let person = 1; person < knows.length; person++) {
    // Kandydat odpada, jeśli zna tę osobę; inaczej odpada ona.
    if (knows[candidate][person]) {
      candidate = person;
    }
  }
  // Eliminacja wykluczyła pozostałych, ale nie potwierdziła kandydata.
  return isCelebrity(knows, candidate) ? candidate : null;
}

function isCelebrity(knows, candidate) {
  for (const person of knows.keys()) {
    if (person === candidate) {
      continue;
    }
    if (knows[candidate][person] || !knows[person][candidate]) {
      return false;
    }
  }
  return true;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const answers = tokens.slice(1).map(token => token === '1');
  const knows = [];
  for (let i = 0; i < count; i++) {
    knows.push(answers.slice(i * count, (i + 1) * count));
  }
  console.log(findCelebrity(knows) ?? 'BRAK');
}

main();
