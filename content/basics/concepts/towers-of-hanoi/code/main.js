// Wieże Hanoi: przenosi wieżę ze słupka A na C w najmniejszej liczbie ruchów.
// Wejście: liczba krążków n.
// Wyjście: ruchy (krążek, skąd, dokąd), a na końcu ich liczba.
'use strict';

const fs = require('node:fs');

// Przekazuje kolejne ruchy do onMove i zwraca ich liczbę.
function solveHanoi(n, source, target, auxiliary, onMove) {
  if (n === 0) {
    return 0;
  }
  const before = solveHanoi(n - 1, source, auxiliary, target, onMove);
  // Mniejsze krążki leżą na słupku pomocniczym, więc ruch jest dozwolony.
  onMove(n, source, target);
  const after = solveHanoi(n - 1, auxiliary, target, source, onMove);
  return before + 1 + after;
}

function printMove(disk, source, target) {
  console.log(`${disk} ${source} ${target}`);
}

function main() {
  const n = Number(fs.readFileSync(0, 'utf8'));
  const moveCount = solveHanoi(n, 'A', 'C', 'B', printMove);
  console.log(moveCount);
}

main();
