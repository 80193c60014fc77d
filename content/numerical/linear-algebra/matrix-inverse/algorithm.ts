export type Matrix = number[][];

export const WORKED_EXAMPLE: Matrix = [
  [0, 2, 2],
  [2, 4, 2],
  [1, 3, 3],
];

/**
 * Returns [A | I], then the augmented matrix after each column.
 * `matrix` must be nonsingular.
 */
export function traceGaussJordan(matrix: Matrix): Matrix[] {
  const a = matrix.map((row, i) => [
    ...row,
    ...row.map((_, j) => Number(i === j)),
  ]);
  const states = [[...a]];
  for (let k = 0; k < a.length; k++) {
    const magnitudes = a.slice(k).map(row => Math.abs(row[k]));
    const pivotRow = k + magnitudes.indexOf(Math.max(...magnitudes));
    [a[k], a[pivotRow]] = [a[pivotRow], a[k]];
    const pivot = a[k][k];
    a[k] = a[k].map(value => value / pivot);
    for (let i = 0; i < a.length; i++) {
      if (i !== k) {
        const multiplier = a[i][k];
        a[i] = a[i].map((value, j) => value - multiplier * a[k][j]);
      }
    }
    states.push([...a]);
  }
  return states;
}

export function createMatrix(
  n: number,
  getEntry: (i: number, j: number) => number,
): Matrix {
  const indexes = Array.from({length: n}, (_, index) => index);
  return indexes.map(i => indexes.map(j => getEntry(i, j)));
}
