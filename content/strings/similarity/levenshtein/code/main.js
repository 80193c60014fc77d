// Odległość Levenshteina: najmniej operacji zmieniających napis a w napis b.
// Wejście: dwa wiersze, a i b.
// Wyjście: odległość, a pod nią decyzje: = zostaw, Z zamień, U usuń, W wstaw.
'use strict';

const fs = require('node:fs');

const KEEP = '=';
const REPLACE = 'Z';
const DELETE = 'U';
const INSERT = 'W';

// Zwraca odległość i ciąg decyzji, który ją osiąga.
function computeLevenshtein(a, b) {
  let previous = Array.from({length: b.length + 1}, (_, j) => j);
  // moves[i][j] to ostatnia decyzja dla prefiksów o długościach i oraz j.
  const moves = [INSERT.repeat(b.length + 1)];
  for (let i = 1; i <= a.length; i++) {
    const current = [i];
    const rowMoves = [DELETE];
    for (let j = 1; j <= b.length; j++) {
      const isEqual = a[i - 1] === b[j - 1];
      let cost = previous[j - 1] + (isEqual ? 0 : 1);
      let move = isEqual ? KEEP : REPLACE;
      if (previous[j] + 1 < cost) {
        cost = previous[j] + 1;
        move = DELETE;
      }
      if (current[j - 1] + 1 < cost) {
        cost = current[j - 1] + 1;
        move = INSERT;
      }
      current.push(cost);
      rowMoves.push(move);
    }
    moves.push(rowMoves.join(''));
    previous = current;
  }
  const script = traceScript(moves, a.length, b.length);
  return {distance: previous[b.length], script};
}

function traceScript(moves, i, j) {
  const script = [];
  while (i > 0 || j > 0) {
    const move = moves[i][j];
    script.push(move);
    // Wstawienie nie zużywa znaku z a, usunięcie nie zużywa znaku z b.
    if (move !== INSERT) {
      i--;
    }
    if (move !== DELETE) {
      j--;
    }
  }
  return script.reverse().join('');
}

function main() {
  const [a, b = ''] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const {distance, script} = computeLevenshtein(a, b);
  console.log(`${distance}\n${script}`);
}

main();
