// Najdłuższy spójny podciąg niemalejący (przy remisie pierwszy).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
'use strict';

const fs = require('node:fs');

function findLongestRun(values) {
  let best = {start: 0, length: 0};
  let start = 0;
  for (let i = 0; i < values.length; i++) {
    // Element mniejszy od poprzednika otwiera nową serię.
    if (i > 0 && values[i] < values[i - 1]) {
      start = i;
    }
    // Mierzymy w każdym kroku, bo ostatniej serii nie kończy spadek.
    const length = i - start + 1;
    if (length > best.length) {
      best = {start, length};
    }
  }
  return best;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  const {start, length} = findLongestRun(values);
  console.log(length);
  console.log(values.slice(start, start + length).join(' '));
}

main();
