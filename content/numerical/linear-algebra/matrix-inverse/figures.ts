import {
  addLegend,
  drawMatrix,
  drawPlot,
  drawSteps,
  type Coordinates,
  type Drawing,
} from '@kit';
import {
  WORKED_EXAMPLE,
  createMatrix,
  traceGaussJordan,
  type Matrix,
} from './algorithm';

const HILBERT_SIZES = Array.from({length: 12}, (_, index) => index + 2);

function drawAugmentedMatrix(matrix: Matrix, finishedCount: number): Drawing {
  const n = matrix.length;
  return drawMatrix(matrix, {
    dividerBefore: n,
    cellWidth: 44,
    tones: (_, column) =>
      column < n
        ? column < finishedCount && 'primary'
        : finishedCount === n && 'success',
  });
}

function computeBinomial(n: number, k: number): number {
  return k === 0 ? 1 : (computeBinomial(n - 1, k - 1) * n) / k;
}

function createHilbertMatrix(n: number): Matrix {
  return createMatrix(n, (i, j) => 1 / (i + j + 1));
}

/** Uses the closed form, whose entries are integers. */
function createHilbertInverse(n: number): Matrix {
  return createMatrix(
    n,
    (i, j) =>
      (-1) ** (i + j) *
      (i + j + 1) *
      computeBinomial(n + i, n - j - 1) *
      computeBinomial(n + j, n - i - 1) *
      computeBinomial(i + j, i) ** 2,
  );
}

function computeNorm(matrix: Matrix): number {
  return Math.max(
    ...matrix.map(row => row.reduce((sum, value) => sum + Math.abs(value), 0)),
  );
}

function measureError(n: number): Coordinates {
  const expected = createHilbertInverse(n);
  const augmented = traceGaussJordan(createHilbertMatrix(n))[n];
  const error = createMatrix(n, (i, j) => augmented[i][n + j] - expected[i][j]);
  return [n, computeNorm(error) / computeNorm(expected)];
}

function estimateError(n: number): Coordinates {
  const conditionNumber =
    computeNorm(createHilbertMatrix(n)) * computeNorm(createHilbertInverse(n));
  return [n, conditionNumber * 1e-16];
}

export const gaussJordan = addLegend(
  drawSteps(
    traceGaussJordan(WORKED_EXAMPLE).map((matrix, index) => ({
      label:
        index === 0 ? 'dane i macierz jednostkowa' : `po kolumnie ${index - 1}`,
      drawing: drawAugmentedMatrix(matrix, index),
    })),
    {numbered: false},
  ),
  [
    {tone: 'primary', label: 'gotowe kolumny'},
    {tone: 'success', label: 'macierz odwrotna'},
  ],
);

export const hilbertError = drawPlot(
  {
    x: {range: [1, 14], title: 'rozmiar macierzy n'},
    y: {range: [1e-17, 1e3], log: true, title: 'błąd względny'},
    height: 200,
  },
  [
    {
      polyline: HILBERT_SIZES.map(estimateError),
      tone: 'warning',
      dashed: true,
      name: 'κ · 10^{−16}',
    },
    {
      polyline: HILBERT_SIZES.map(measureError),
      markers: true,
      tone: 'primary',
      name: 'zmierzony błąd',
    },
  ],
);
