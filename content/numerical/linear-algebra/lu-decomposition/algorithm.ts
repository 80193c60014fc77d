export type Matrix = number[][];

export const WORKED_EXAMPLE: Matrix = [
  [2, 2, 4],
  [4, 8, 4],
  [1, 6, 3],
];

export interface Decomposition {
  /** The multipliers of L below the diagonal, and U on and above it. */
  factors: Matrix;
  permutation: number[];
}

export interface DecompositionStep extends Decomposition {
  type: 'start' | 'swap' | 'eliminate';
  finishedColumnCount: number;
}

export function computeDotProduct(u: number[], v: number[]): number {
  return u.reduce((sum, value, index) => sum + value * v[index], 0);
}

/** `matrix` must be nonsingular. */
export function traceDecomposition(matrix: Matrix): DecompositionStep[] {
  const n = matrix.length;
  const a = matrix.map(row => [...row]);
  const p = matrix.map((_, index) => index);
  const steps: DecompositionStep[] = [];

  function recordStep(
    type: DecompositionStep['type'],
    finishedColumnCount: number,
  ): void {
    const factors = a.map(row => [...row]);
    steps.push({type, finishedColumnCount, factors, permutation: [...p]});
  }

  recordStep('start', 0);
  for (let k = 0; k < n - 1; k++) {
    const magnitudes = a.slice(k).map(row => Math.abs(row[k]));
    const pivotRow = k + magnitudes.indexOf(Math.max(...magnitudes));
    if (pivotRow !== k) {
      [a[k], a[pivotRow]] = [a[pivotRow], a[k]];
      [p[k], p[pivotRow]] = [p[pivotRow], p[k]];
      recordStep('swap', k);
    }
    for (let i = k + 1; i < n; i++) {
      a[i][k] /= a[k][k];
      for (let j = k + 1; j < n; j++) {
        a[i][j] -= a[i][k] * a[k][j];
      }
    }
    recordStep('eliminate', k + 1);
  }
  return steps;
}

export function decomposeLu(matrix: Matrix): Decomposition {
  const steps = traceDecomposition(matrix);
  return steps[steps.length - 1];
}

export function solveSystem(
  {factors, permutation}: Decomposition,
  b: number[],
): number[] {
  const n = factors.length;
  const x = permutation.map(index => b[index]);
  for (let i = 0; i < n; i++) {
    x[i] -= computeDotProduct(factors[i].slice(0, i), x);
  }
  for (let i = n - 1; i >= 0; i--) {
    x[i] -= computeDotProduct(factors[i].slice(i + 1), x.slice(i + 1));
    x[i] /= factors[i][i];
  }
  return x;
}

export function splitFactors(factors: Matrix): {lower: Matrix; upper: Matrix} {
  return {
    lower: factors.map((row, i) =>
      row.map((value, j) => (j < i ? value : Number(i === j))),
    ),
    upper: factors.map((row, i) => row.map((value, j) => (j < i ? 0 : value))),
  };
}
