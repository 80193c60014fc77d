import {
  addLegend,
  drawArray,
  drawMatrix,
  drawPlane,
  drawSteps,
  stackHorizontally,
  type Coordinates,
  type Drawing,
} from '@kit';
import {
  ORDERS,
  RECIPES,
  generateTerms,
  multiplyMatrices,
  type Matrix,
  type Term,
} from './algorithm';

const ROTATION = [
  [0, -1],
  [1, 0],
];
const STRETCH = [
  [2, 0],
  [0, 1],
];
/** Each column is one vertex of the letter L. */
const LETTER = [
  [0, 2, 2, 1, 1, 0],
  [0, 0, 1, 1, 3, 3],
];
const MEMORY_MATRIX_SIZE = 3;

function describeEntry({i, j, sum}: Term): string {
  const terms = ORDERS[i].map((value, k) => `${value} · ${RECIPES[k][j]}`);
  return `c_{${i}${j}} = ${terms.join(' + ')} = ${sum}`;
}

function drawEntry({i, j, product}: Term): Drawing {
  return stackHorizontally(
    [
      drawMatrix(ORDERS, {tones: row => row === i && 'primary'}),
      drawMatrix(RECIPES, {
        label: '·',
        tones: (_, column) => column === j && 'primary',
      }),
      drawMatrix(product, {
        label: '=',
        cellWidth: 32,
        tones: {[`${i},${j}`]: 'success'},
      }),
    ],
    {gap: 6},
  );
}

function getVertices([xs, ys]: Matrix): Coordinates[] {
  return xs.map((x, index) => [x, ys[index]]);
}

function drawTransformedLetter(transform: Matrix): Drawing {
  return drawPlane(
    {x: [-7, 3], y: [-1, 5], axes: false, margin: 2, maxWidth: 152},
    [
      {polygon: getVertices(LETTER), tone: 'neutral', dashed: true},
      {
        polygon: getVertices(multiplyMatrices(transform, LETTER)),
        tone: 'primary',
      },
      {point: [0, 0], radius: 3, tone: 'neutral'},
    ],
  );
}

function drawAccessOrder(
  getAccessIndex: (row: number, column: number) => number,
): Drawing {
  const indexes = Array.from({length: MEMORY_MATRIX_SIZE}, (_, index) => index);
  const accessNumbers = indexes.flatMap(row =>
    indexes.map(column => getAccessIndex(row, column) + 1),
  );
  return drawArray(accessNumbers, {
    indexes: false,
    tones: index => accessNumbers[index] <= MEMORY_MATRIX_SIZE && 'primary',
    arcs: indexes.slice(1).map(accessNumber => ({
      from: accessNumbers.indexOf(accessNumber),
      to: accessNumbers.indexOf(accessNumber + 1),
    })),
    ranges: indexes.map(row => ({
      from: row * MEMORY_MATRIX_SIZE,
      to: (row + 1) * MEMORY_MATRIX_SIZE - 1,
      label: `wiersz ${row}`,
      side: 'bottom',
    })),
  });
}

export const products = drawSteps(
  [...generateTerms(ORDERS, RECIPES)]
    .filter(term => term.isLast)
    .map(term => ({label: describeEntry(term), drawing: drawEntry(term)})),
);

export const composition = addLegend(
  drawSteps(
    [
      {
        label: 'RS: rozciągnij, obróć',
        drawing: drawTransformedLetter(multiplyMatrices(ROTATION, STRETCH)),
      },
      {
        label: 'SR: obróć, rozciągnij',
        drawing: drawTransformedLetter(multiplyMatrices(STRETCH, ROTATION)),
      },
    ],
    {columns: 2, numbered: false},
  ),
  [
    {tone: 'neutral', dashed: true, label: 'przed przekształceniem'},
    {tone: 'primary', label: 'po nim'},
  ],
);

export const memoryOrder = drawSteps(
  [
    {
      label: 'pętle w kolejności i, j, k',
      drawing: drawAccessOrder(
        (row, column) => column * MEMORY_MATRIX_SIZE + row,
      ),
    },
    {
      label: 'pętle w kolejności i, k, j',
      drawing: drawAccessOrder(
        (row, column) => row * MEMORY_MATRIX_SIZE + column,
      ),
    },
  ],
  {numbered: false},
);
