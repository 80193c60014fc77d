// Problem n hetmanów: zlicza ustawienia, przeszukując z nawrotami.
// Wejście: n (co najmniej 1).
// Wyjście: liczba rozwiązań, a pod nią pierwsze z nich albo BRAK.
'use strict';

const fs = require('node:fs');

function solveQueens(n) {
  const queens = new Array(n).fill(0);
  const usedColumns = new Array(n).fill(false);
  // Przekątną wyznacza suma albo różnica współrzędnych pola.
  const usedSums = new Array(2 * n - 1).fill(false);
  const usedDifferences = new Array(2 * n - 1).fill(false);
  let solutionCount = 0;
  let firstSolution = null;

  function placeQueens(row) {
    if (row === n) {
      firstSolution ??= [...queens];
      solutionCount++;
      return;
    }
    for (let column = 0; column < n; column++) {
      const s = row + column;
      const d = row - column + n - 1;
      if (usedColumns[column] || usedSums[s] || usedDifferences[d]) {
        continue;
      }
      queens[row] = column;
      usedColumns[column] = usedSums[s] = usedDifferences[d] = true;
      placeQueens(row + 1);
      // Nawrót: zwalniamy kolumnę i obie przekątne.
      usedColumns[column] = usedSums[s] = usedDifferences[d] = false;
    }
  }

  placeQueens(0);
  return {solutionCount, firstSolution};
}

function main() {
  const n = Number(fs.readFileSync(0, 'utf8'));
  const {solutionCount, firstSolution} = solveQueens(n);
  console.log(String(solutionCount));
  console.log(firstSolution === null ? 'BRAK' : firstSolution.join(' '));
}

main();
