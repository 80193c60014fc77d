import {
  addCaption,
  drawMatrix,
  drawPlane,
  drawPlot,
  drawSteps,
  formatCellValue,
  type Coordinates,
  type Drawing,
  type Tone,
} from '@kit';
import {WORKED_EXAMPLE, traceDeterminant, type Matrix} from './algorithm';

const CELL_WIDTH = 34;
const MIN_PASCAL_SIZE = 6;
const MAX_PASCAL_SIZE = 20;

function drawParallelogram(
  first: [number, number],
  second: [number, number],
): Drawing {
  const corner: Coordinates = [first[0] + second[0], first[1] + second[1]];
  return drawPlane(
    {x: [-1, 7], y: [-1, 6], axes: false, margin: 2, maxWidth: 152},
    [
      {polygon: [[0, 0], first, corner, second], tone: 'info', strokeWidth: 1},
      {vector: [[0, 0], first], tone: 'primary'},
      {vector: [[0, 0], second], tone: 'warning'},
    ],
  );
}

/** `rows` lists the row of each factor, from left to right. */
function drawDiagonals(rows: number[], tone: Tone): Drawing {
  const extended = WORKED_EXAMPLE.map(row => [...row, row[0], row[1]]);
  const products = [0, 1, 2].map(firstColumn =>
    rows.reduce(
      (product, row, offset) => product * extended[row][firstColumn + offset],
      1,
    ),
  );
  const sum = products.reduce((total, product) => total + product);
  return addCaption(
    drawMatrix(extended, {
      dividerBefore: 3,
      cellWidth: 44,
      cellHeight: 36,
      arrows: products.flatMap((_, column) => [
        {from: [rows[0], column], to: [rows[1], column + 1], tone},
        {from: [rows[1], column + 1], to: [rows[2], column + 2], tone},
      ]),
    }),
    `${products.map(formatCellValue).join(' + ')} = ${formatCellValue(sum)}`,
  );
}

function createPascalMatrix(n: number): Matrix {
  const matrix = Array.from({length: n}, () => new Array<number>(n).fill(1));
  for (let i = 1; i < n; i++) {
    for (let j = 1; j < n; j++) {
      matrix[i][j] = matrix[i - 1][j] + matrix[i][j - 1];
    }
  }
  return matrix;
}

function measurePascalErrors(): Coordinates[] {
  const errors: Coordinates[] = [];
  for (let n = MIN_PASCAL_SIZE; n <= MAX_PASCAL_SIZE; n++) {
    const {product} = traceDeterminant(createPascalMatrix(n))[n - 1];
    errors.push([n, Math.abs(product - 1)]);
  }
  return errors;
}

export const shear = drawSteps(
  [
    {label: 'boki (4, 2) i (2, 3)', drawing: drawParallelogram([4, 2], [2, 3])},
    {label: 'boki (4, 2) i (0, 2)', drawing: drawParallelogram([4, 2], [0, 2])},
  ],
  {columns: 2},
);

export const sarrus = drawSteps([
  {label: 'iloczyny dodawane', drawing: drawDiagonals([0, 1, 2], 'success')},
  {label: 'iloczyny odejmowane', drawing: drawDiagonals([2, 1, 0], 'danger')},
]);

export const triangularForm = drawSteps(
  [
    {
      label: 'dane',
      drawing: addCaption(
        drawMatrix(WORKED_EXAMPLE, {cellWidth: CELL_WIDTH}),
        'd = 1',
      ),
    },
    ...traceDeterminant(WORKED_EXAMPLE).map((step, k) => ({
      label: step.isSwapped ? `kolumna ${k}, zamiana` : `kolumna ${k}`,
      drawing: addCaption(
        drawMatrix(step.matrix, {
          cellWidth: CELL_WIDTH,
          tones: (row, column) =>
            row === column && row <= k && {tone: 'accent', solid: row === k},
        }),
        `d = ${formatCellValue(step.product)}`,
      ),
    })),
  ],
  {columns: 2},
);

export const pascalError = drawPlot(
  {
    x: {
      range: [MIN_PASCAL_SIZE - 1, MAX_PASCAL_SIZE + 1],
      title: 'liczba wierszy n',
    },
    y: {range: [1e-15, 1e3], log: true, title: 'błąd wyznacznika'},
  },
  [
    {horizontal: 1, tone: 'danger', dashed: true, label: 'błąd 100%'},
    {polyline: measurePascalErrors(), markers: true, tone: 'primary'},
  ],
);
