// Metoda węgierska: najtańszy przydział różnych kolumn do wierszy tabeli.
// Wejście: n i m (n <= m), a potem n wierszy po m kosztów.
// Wyjście: najmniejszy koszt, a pod nim kolumny kolejnych wierszy.
'use strict';

const fs = require('node:fs');

// Zwraca kolumnę przydzieloną każdemu wierszowi.
function hungarian(costs) {
  const n = costs.length;
  const m = n === 0 ? 0 : costs[0].length;
  const u = new Array(n).fill(0);
  const v = new Array(m).fill(0);
  const columnOfRow = new Array(n).fill(null);
  const rowOfColumn = new Array(m).fill(null);
  const previousRows = new Array(m).fill(null);

  function findFreeColumn(startRow) {
    // Zapas: najmniejszy koszt zredukowany w odwiedzonych wierszach.
    const slack = new Array(m).fill(Infinity);
    const unvisitedColumns = new Set(slack.keys());
    const visitedColumns = [];
    let row = startRow;
    while (row !== null) {
      let column = null;
      for (const j of unvisitedColumns) {
        const reducedCost = costs[row][j] - u[row] - v[j];
        if (reducedCost < slack[j]) {
          slack[j] = reducedCost;
          previousRows[j] = row;
        }
        if (column === null || slack[j] < slack[column]) {
          column = j;
        }
      }
      // Zmiana potencjałów tworzy nowe zero i zachowuje zera w parach.
      const delta = slack[column];
      u[startRow] += delta;
      for (const j of visitedColumns) {
        u[rowOfColumn[j]] += delta;
        v[j] -= delta;
      }
      for (const j of unvisitedColumns) {
        slack[j] -= delta;
      }
      unvisitedColumns.delete(column);
      visitedColumns.push(column);
      row = rowOfColumn[column];
    }
    return visitedColumns.at(-1);
  }

  for (let startRow = 0; startRow < n; startRow++) {
    let column = findFreeColumn(startRow);
    // Wiersze ze ścieżki biorą nowe kolumny i zwalniają dotychczasowe.
    while (column !== null) {
      const row = previousRows[column];
      const releasedColumn = columnOfRow[row];
      columnOfRow[row] = column;
      rowOfColumn[column] = row;
      column = releasedColumn;
    }
  }
  return columnOfRow;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...cells] = tokens.map(Number);
  const costs = [];
  for (let i = 0; i < n; i++) {
    costs.push(cells.slice(i * m, (i + 1) * m));
  }

  const columns = hungarian(costs);

  const totalCost = columns.reduce((sum, j, i) => sum + costs[i][j], 0);
  console.log(String(totalCost));
  console.log(columns.join(' '));
}

main();
