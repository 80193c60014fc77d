export type Matrix = number[][];

export const ORDERS: Matrix = [
  [2, 1, 3],
  [4, 0, 1],
];

export const RECIPES: Matrix = [
  [6, 1],
  [3, 4],
  [5, 2],
];

/** The state after adding `a[i][k] * b[k][j]` to `sum`. */
export interface Term {
  i: number;
  j: number;
  k: number;
  sum: number;
  isLast: boolean;
  /** Partial sums; null where no term has been added yet. */
  product: (number | null)[][];
}

export function createEmptyProduct(a: Matrix, b: Matrix): Term['product'] {
  return a.map(() => b[0].map(() => null));
}

export function* generateTerms(a: Matrix, b: Matrix): Generator<Term> {
  const product = createEmptyProduct(a, b);
  for (let i = 0; i < a.length; i++) {
    for (let j = 0; j < b[0].length; j++) {
      let sum = 0;
      for (let k = 0; k < b.length; k++) {
        sum += a[i][k] * b[k][j];
        product[i][j] = sum;
        const isLast = k === b.length - 1;
        yield {i, j, k, sum, isLast, product: product.map(row => [...row])};
      }
    }
  }
}

export function multiplyMatrices(a: Matrix, b: Matrix): Matrix {
  return a.map(row =>
    b[0].map((_, j) => row.reduce((sum, value, k) => sum + value * b[k][j], 0)),
  );
}
