export type Matrix = number[][];

/** The zero tolerance relative to the largest magnitude in a column. */
export const EPSILON = 1e-11;

export const RECEIPTS: Matrix = [
  [2, 2, 3, 25],
  [4, 2, 2, 26],
  [2, 5, 5, 41],
];

type Operation =
  | {type: 'select' | 'skip'}
  | {type: 'swap'; row: number}
  | {type: 'subtract'; row: number; multiplier: number};

export type EliminationStep = Operation & {
  /** A copy of the augmented matrix after the operation. */
  matrix: Matrix;
  pivotRow: number;
  column: number;
  /** The number of rows that were finished before `column`. */
  rank: number;
};

export interface Elimination {
  steps: EliminationStep[];
  echelonForm: Matrix;
  rank: number;
}

function copyMatrix(matrix: Matrix): Matrix {
  return matrix.map(row => [...row]);
}

/** Returns, for each column, the largest magnitude that counts as zero. */
export function computeTolerances(system: Matrix): number[] {
  return system[0].map(
    (_, j) => EPSILON * Math.max(...system.map(row => Math.abs(row[j]))),
  );
}

function findPivotRow(a: Matrix, firstRow: number, column: number): number {
  let pivotRow = firstRow;
  for (let row = firstRow + 1; row < a.length; row++) {
    if (Math.abs(a[row][column]) > Math.abs(a[pivotRow][column])) {
      pivotRow = row;
    }
  }
  return pivotRow;
}

export function traceElimination(system: Matrix): Elimination {
  const a = copyMatrix(system);
  const n = a.length;
  const tolerances = computeTolerances(system);
  const steps: EliminationStep[] = [];
  let rank = 0;

  function recordStep(
    operation: Operation,
    pivotRow: number,
    column: number,
  ): void {
    steps.push({...operation, matrix: copyMatrix(a), pivotRow, column, rank});
  }

  for (let column = 0; column < n; column++) {
    const pivotRow = findPivotRow(a, rank, column);
    if (Math.abs(a[pivotRow][column]) <= tolerances[column]) {
      recordStep({type: 'skip'}, pivotRow, column);
      continue;
    }
    recordStep({type: 'select'}, pivotRow, column);
    if (pivotRow !== rank) {
      [a[rank], a[pivotRow]] = [a[pivotRow], a[rank]];
      recordStep({type: 'swap', row: pivotRow}, rank, column);
    }
    for (let row = rank + 1; row < n; row++) {
      const multiplier = a[row][column] / a[rank][column];
      for (let j = column; j <= n; j++) {
        a[row][j] -= multiplier * a[rank][j];
      }
      recordStep({type: 'subtract', row, multiplier}, rank, column);
    }
    rank++;
  }
  return {steps, echelonForm: a, rank};
}

export function substituteBack(a: Matrix): number[] {
  const n = a.length;
  const x = new Array<number>(n).fill(0);
  for (let i = n - 1; i >= 0; i--) {
    x[i] = a[i][n];
    for (let j = i + 1; j < n; j++) {
      x[i] -= a[i][j] * x[j];
    }
    x[i] /= a[i][i];
  }
  return x;
}
