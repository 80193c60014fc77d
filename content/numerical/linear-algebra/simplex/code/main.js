// Algorytm sympleks: maksymalizuje cx przy warunkach Ax <= b oraz x >= 0.
// Wejście: n i m, potem n współczynników c oraz m wierszy macierzy [A | b].
// Wyjście: maksimum i wartości zmiennych albo BRAK, albo INF.
'use strict';

const fs = require('node:fs');

const EPSILON = 1e-9;
const NONE = -1;

// Ostatni wiersz opisuje cel, a ostatnia kolumna prawe strony.
class Tableau {
  #rows;
  #basis;

  constructor(a, b, c) {
    this.#basis = b.map((_, i) => c.length + i);
    this.#rows = a.map((row, i) => {
      const slacks = b.map((_, j) => (j === i ? 1 : 0));
      return [...row, ...slacks, b[i]];
    });
    const zeros = new Array(b.length + 1).fill(0);
    this.#rows.push([...c.map(value => -value), ...zeros]);
  }

  // Usuwa ujemne prawe strony, o ile warunki nie są sprzeczne.
  makeFeasible() {
    let row;
    while ((row = this.#findInfeasibleRow()) !== NONE) {
      const column = this.#findNegativeColumn(row);
      if (column === NONE) {
        return false;
      }
      this.#applyPivot(row, column);
    }
    return true;
  }

  // Dochodzi do optimum, o ile funkcja celu jest ograniczona.
  maximizeObjective() {
    const objectiveRow = this.#rows.length - 1;
    let column;
    while ((column = this.#findNegativeColumn(objectiveRow)) !== NONE) {
      const row = this.#findLeavingRow(column);
      if (row === NONE) {
        return false;
      }
      this.#applyPivot(row, column);
    }
    return true;
  }

  getObjectiveValue() {
    return this.#rows.at(-1).at(-1);
  }

  getVariableValue(variable) {
    const row = this.#basis.indexOf(variable);
    return row === NONE ? 0 : this.#rows[row].at(-1);
  }

  // Reguła Blanda: najmniejszy numer zmiennej chroni przed zapętleniem.
  #chooseByBland(isCandidate) {
    const variables = this.#basis.filter((_, i) => isCandidate(i));
    if (variables.length === 0) {
      return NONE;
    }
    return this.#basis.indexOf(Math.min(...variables));
  }

  #findNegativeColumn(row) {
    return this.#rows[row].slice(0, -1).findIndex(value => value < -EPSILON);
  }

  #findInfeasibleRow() {
    return this.#chooseByBland(i => this.#rows[i].at(-1) < -EPSILON);
  }

  #findLeavingRow(column) {
    const ratios = this.#rows
      .slice(0, -1)
      .map(row =>
        row[column] > EPSILON ? row.at(-1) / row[column] : Infinity,
      );
    const minRatio = Math.min(...ratios);
    if (minRatio === Infinity) {
      return NONE;
    }
    return this.#chooseByBland(i => ratios[i] <= minRatio + EPSILON);
  }

  #applyPivot(row, column) {
    const pivot = this.#rows[row][column];
    const pivotRow = this.#rows[row].map(value => value / pivot);
    this.#rows = this.#rows.map(values =>
      values.map((value, j) => value - values[column] * pivotRow[j]),
    );
    this.#rows[row] = pivotRow;
    this.#basis[row] = column;
  }
}

function simplex(a, b, c) {
  const tableau = new Tableau(a, b, c);
  if (!tableau.makeFeasible()) {
    return {status: 'infeasible'};
  }
  if (!tableau.maximizeObjective()) {
    return {status: 'unbounded'};
  }
  const x = c.map((_, j) => tableau.getVariableValue(j));
  return {status: 'optimal', value: tableau.getObjectiveValue(), x};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...numbers] = tokens.map(Number);
  const c = numbers.slice(0, n);
  const a = [];
  const b = [];
  for (let i = 0; i < m; i++) {
    const start = n + i * (n + 1);
    a.push(numbers.slice(start, start + n));
    b.push(numbers[start + n]);
  }
  const solution = simplex(a, b, c);
  if (solution.status === 'optimal') {
    console.log(solution.value.toFixed(6));
    console.log(solution.x.map(value => value.toFixed(6)).join(' '));
  } else {
    console.log(solution.status === 'infeasible' ? 'BRAK' : 'INF');
  }
}

main();
