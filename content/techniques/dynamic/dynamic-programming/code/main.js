// Programowanie dynamiczne: najtańsza trasa po planszy, w prawo i w dół.
// Wejście: n i m, a potem n wierszy po m kosztów.
// Wyjście: koszt trasy, a pod nim jej kroki (D: w dół, P: w prawo).
'use strict';

const fs = require('node:fs');

// Zwraca koszt najtańszego dojścia do każdego pola.
function computeCheapestTotals(costs) {
  const totals = costs.map(row => [...row]);
  // Idziemy wierszami, więc górny i lewy sąsiad mają już swoje wyniki.
  for (let i = 0; i < costs.length; i++) {
    for (let j = 0; j < costs[i].length; j++) {
      if (i > 0 && j > 0) {
        totals[i][j] += Math.min(totals[i - 1][j], totals[i][j - 1]);
      } else if (i > 0) {
        totals[i][j] += totals[i - 1][j];
      } else if (j > 0) {
        totals[i][j] += totals[i][j - 1];
      }
    }
  }
  return totals;
}

function restoreRoute(totals) {
  let i = totals.length - 1;
  let j = totals[0].length - 1;
  const moves = [];
  // Cofamy się z mety, zawsze do sąsiada o tańszym dojściu.
  while (i > 0 || j > 0) {
    if (j === 0 || (i > 0 && totals[i - 1][j] <= totals[i][j - 1])) {
      moves.push('D');
      i--;
    } else {
      moves.push('P');
      j--;
    }
  }
  return moves.reverse().join('');
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...numbers] = tokens.map(Number);
  const costs = Array.from({length: n}, (_, i) =>
    numbers.slice(i * m, (i + 1) * m),
  );
  const totals = computeCheapestTotals(costs);
  console.log(`${totals[n - 1][m - 1]}\n${restoreRoute(totals)}`);
}

main();
