export type Matrix = number[][];

export const WORKED_EXAMPLE: Matrix = [
  [2, 3, 1],
  [4, 2, -2],
  [-2, 0, 5],
];

/** The state after one column has been eliminated. */
export interface ColumnStep {
  matrix: Matrix;
  isSwapped: boolean;
  /** The signed product of the pivots so far. */
  product: number;
}

/** `matrix` must be nonsingular. */
export function traceDeterminant(matrix: Matrix): ColumnStep[] {
  const a = matrix.map(row => [...row]);
  const steps: ColumnStep[] = [];
  let product = 1;
  for (let k = 0; k < a.length; k++) {
    const magnitudes = a.slice(k).map(row => Math.abs(row[k]));
    const pivotRow = k + magnitudes.indexOf(Math.max(...magnitudes));
    const isSwapped = pivotRow !== k;
    if (isSwapped) {
      [a[k], a[pivotRow]] = [a[pivotRow], a[k]];
      product = -product;
    }
    product *= a[k][k];
    for (let i = k + 1; i < a.length; i++) {
      const multiplier = a[i][k] / a[k][k];
      a[i] = a[i].map((value, j) => value - multiplier * a[k][j]);
    }
    steps.push({matrix: [...a], isSwapped, product});
  }
  return steps;
}
