import {
  addLegend,
  drawGrid,
  drawMatrix,
  drawPlot,
  drawSteps,
  drawTable,
  formatCellValue,
  stackHorizontally,
  type Coordinates,
  type Drawing,
} from '@kit';

/** The coefficients of a linear combination, each −1, 0 or 1. */
type Signs = number[];

const BLOCK_SUBSCRIPTS = ['11', '12', '21', '22'];
const A = [2, 3, 5, 4];
const B = [6, 1, 7, 8];

/** M1 to M7, as combinations of the blocks of A and of B. */
const PRODUCTS: {left: Signs; right: Signs}[] = [
  {left: [1, 0, 0, 1], right: [1, 0, 0, 1]},
  {left: [0, 0, 1, 1], right: [1, 0, 0, 0]},
  {left: [1, 0, 0, 0], right: [0, 1, 0, -1]},
  {left: [0, 0, 0, 1], right: [-1, 0, 1, 0]},
  {left: [1, 1, 0, 0], right: [0, 0, 0, 1]},
  {left: [-1, 0, 1, 0], right: [1, 1, 0, 0]},
  {left: [0, 1, 0, -1], right: [0, 0, 1, 1]},
];

/** The blocks of C, as combinations of M1 to M7. */
const RESULT_SIGNS: Signs[] = [
  [1, 0, 0, 1, -1, 0, 1],
  [0, 0, 1, 0, 1, 0, 0],
  [0, 1, 0, 1, 0, 0, 0],
  [1, -1, 1, 0, 0, 1, 0],
];

const SIZES = Array.from({length: 12}, (_, index) => 2 ** (index + 1));
const LARGE_ENTRIES = Array.from({length: 8}, (_, index) => 10 ** index);
const SMALL_ENTRY = 0.1;
const SMALL_ENTRY_SQUARED = 0.01;

function combineValues(signs: Signs, values: number[]): number {
  return signs.reduce((sum, sign, index) => sum + sign * values[index], 0);
}

function computeProducts(a: number[], b: number[]): number[] {
  return PRODUCTS.map(
    ({left, right}) => combineValues(left, a) * combineValues(right, b),
  );
}

function multiplyByStrassen(a: number[], b: number[]): number[] {
  const products = computeProducts(a, b);
  return RESULT_SIGNS.map(signs => combineValues(signs, products));
}

/** Formats a factor of one or two terms, with the added term first. */
function formatFactor(signs: Signs, values: number[]): string {
  const added = values.filter((_, index) => signs[index] > 0);
  const subtracted = values.filter((_, index) => signs[index] < 0);
  const text = [added.join(' + '), ...subtracted].join(' − ');
  return added.length + subtracted.length > 1 ? `(${text})` : text;
}

/** Formats a combination whose first non-zero sign is positive. */
function formatSum(signs: Signs, values: number[]): string {
  const [first, ...rest] = values
    .map((value, index) => ({value, sign: signs[index]}))
    .filter(({sign}) => sign !== 0);
  const terms = rest.map(({value, sign}) => {
    const operand = value < 0 ? `(${formatCellValue(value)})` : value;
    return `${sign > 0 ? '+' : '−'} ${operand}`;
  });
  return [formatCellValue(first.value), ...terms].join(' ');
}

function drawBlocks(label: string, values: number[]): Drawing {
  return drawMatrix([values.slice(0, 2), values.slice(2)], {label});
}

function drawWorkedExample(): Drawing {
  const products = computeProducts(A, B);
  const result = multiplyByStrassen(A, B);
  const productRows = PRODUCTS.map(({left, right}, index) => [
    `M_{${index + 1}}`,
    `${formatFactor(left, A)} · ${formatFactor(right, B)}`,
    products[index],
  ]);
  const resultRows = RESULT_SIGNS.map((signs, index) => [
    `C_{${BLOCK_SUBSCRIPTS[index]}}`,
    formatSum(signs, products),
    result[index],
  ]);
  return drawSteps(
    [
      {
        label: 'bloki o boku 1',
        drawing: stackHorizontally(
          [drawBlocks('A =', A), drawBlocks('B =', B)],
          {gap: 24},
        ),
      },
      {
        label: 'siedem iloczynów',
        drawing: drawTable(productRows, {
          align: ['left', 'left', 'right'],
          tones: (_, column) => column === 2 && 'info',
        }),
      },
      {
        label: 'ćwiartki wyniku',
        drawing: drawTable(resultRows, {
          align: ['left', 'left', 'right'],
          tones: (_, column) => column === 2 && 'success',
        }),
      },
    ],
    {columns: 1},
  );
}

/** Lists the signed products through which a pair of blocks enters C11. */
function listContributions(leftBlock: number, rightBlock: number): string[] {
  return PRODUCTS.flatMap(({left, right}, index) => {
    const sign = RESULT_SIGNS[0][index] * left[leftBlock] * right[rightBlock];
    return sign === 0 ? [] : [`${sign > 0 ? '+' : '−'} (M_{${index + 1}})`];
  });
}

function drawCancellation(): Drawing {
  const cells = BLOCK_SUBSCRIPTS.map((_left, row) =>
    BLOCK_SUBSCRIPTS.map((_right, column) => listContributions(row, column)),
  );
  const toneByTermCount = ['muted', 'success', 'danger'] as const;
  return addLegend(
    drawGrid(
      cells.map(row => row.map(terms => terms.join('\n'))),
      {
        rowHeaders: BLOCK_SUBSCRIPTS.map(subscript => `A_{${subscript}}`),
        columnHeaders: BLOCK_SUBSCRIPTS.map(subscript => `B_{${subscript}}`),
        cellWidth: 68,
        cellHeight: 52,
        tones: (row, column) => toneByTermCount[cells[row][column].length],
      },
    ),
    [
      {tone: 'success', label: 'zostaje w C_{11}'},
      {tone: 'danger', label: 'redukuje się'},
    ],
  );
}

function countOperations(size: number, threshold: number): number {
  if (size <= threshold) {
    return 2 * size ** 3 - size ** 2;
  }
  return 7 * countOperations(size / 2, threshold) + 18 * (size / 2) ** 2;
}

function listRelativeCosts(threshold: number): Coordinates[] {
  return SIZES.map(size => [
    size,
    (100 * countOperations(size, threshold)) / countOperations(size, size),
  ]);
}

function computeRelativeError(square: number): number {
  return Math.abs(square - SMALL_ENTRY_SQUARED) / SMALL_ENTRY_SQUARED;
}

function measureStrassenError(largeEntry: number): number {
  const diagonal = [largeEntry, 0, 0, SMALL_ENTRY];
  const [, , , c22] = multiplyByStrassen(diagonal, diagonal);
  return computeRelativeError(c22);
}

export const workedExample = drawWorkedExample();

export const cancellation = drawCancellation();

export const operationCounts = drawPlot(
  {
    x: {
      range: [2, 4096],
      log: true,
      ticks: [4, 16, 64, 256, 1024, 4096],
      format: String,
      title: 'bok macierzy n',
    },
    y: {
      range: [0, 250],
      format: value => `${value}%`,
      title: 'liczba działań względem definicji',
    },
  },
  [
    {horizontal: 100, tone: 'neutral', dashed: true},
    {
      polyline: listRelativeCosts(1),
      markers: true,
      tone: 'warning',
      label: 'próg 1',
    },
    {
      polyline: listRelativeCosts(16),
      markers: true,
      tone: 'primary',
      label: 'próg 16',
    },
  ],
);

export const roundingError = drawPlot(
  {
    x: {range: [1, 1e7], log: true, title: 'duży element s'},
    y: {range: [1e-18, 10], log: true, title: 'błąd względny C_{22}'},
  },
  [
    {
      polyline: LARGE_ENTRIES.map(entry => [
        entry,
        measureStrassenError(entry),
      ]),
      markers: true,
      tone: 'danger',
      label: 'Strassen',
    },
    {
      horizontal: computeRelativeError(SMALL_ENTRY * SMALL_ENTRY),
      tone: 'success',
      label: 'z definicji',
    },
  ],
);
