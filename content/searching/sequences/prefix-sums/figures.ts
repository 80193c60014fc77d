import {
  addCaption,
  addLegend,
  addTitle,
  drawFlowchart,
  drawGrid,
  stackHorizontally,
} from '@kit';
import {buildPrefixSums, sumRange} from './algorithm';
import {drawPrefixSums} from './drawing';

const VALUES = [12, 7, 5, 15, 9, 21, 4, 11];
const QUERY = {left: 2, right: 5};
const MATRIX = [
  [3, 1, 4, 2],
  [2, 5, 1, 3],
  [4, 2, 6, 1],
  [1, 3, 2, 5],
];
/** `bottom` and `right` are excluded. */
const RECTANGLE = {top: 2, bottom: 4, left: 1, right: 3};

function buildMatrixSums(matrix: number[][]): number[][] {
  const sums = [new Array<number>(matrix[0].length + 1).fill(0)];
  matrix.forEach((row, i) => {
    sums.push(buildPrefixSums(row).map((rowSum, j) => sums[i][j] + rowSum));
  });
  return sums;
}

export const flowchart = drawFlowchart([
  {input: 'n, q, a'},
  'p[0] ← 0',
  {for: 'i', from: 0, to: 'n − 1', do: ['p[i + 1] ← p[i] + a[i]']},
  {
    for: 'k',
    from: 1,
    to: 'q',
    do: [{input: 'ℓ, r'}, {output: 'p[r + 1] − p[ℓ]'}],
  },
]);

const prefixSums = buildPrefixSums(VALUES);

export const rangeQuery = addLegend(
  addCaption(
    drawPrefixSums(VALUES, prefixSums, QUERY),
    `${prefixSums[QUERY.right + 1]} − ${prefixSums[QUERY.left]} = ${sumRange(prefixSums, QUERY)}`,
    {font: 'semibold', size: 14},
  ),
  [
    {tone: 'warning', label: 'fragment a[ℓ..r]'},
    {tone: 'accent', label: 'p[ℓ]'},
    {tone: 'primary', label: 'p[r + 1]'},
  ],
);

const matrixSums = buildMatrixSums(MATRIX);
const {top, bottom, left, right} = RECTANGLE;
const totalSum = matrixSums[bottom][right];
const topSum = matrixSums[top][right];
const leftSum = matrixSums[bottom][left];
const cornerSum = matrixSums[top][left];
const rectangleSum = totalSum - topSum - leftSum + cornerSum;

const matrixGrid = drawGrid(MATRIX, {
  rowHeaders: true,
  columnHeaders: true,
  cellWidth: 29,
  cellHeight: 29,
  tones: (row, column) =>
    top <= row && row < bottom && left <= column && column < right && 'warning',
});

const sumGrid = drawGrid(matrixSums, {
  rowHeaders: true,
  columnHeaders: true,
  cellWidth: 29,
  cellHeight: 29,
  tones: {
    [`${bottom},${right}`]: 'primary',
    [`${top},${right}`]: 'accent',
    [`${bottom},${left}`]: 'accent',
    [`${top},${left}`]: 'primary',
  },
});

export const rectangleQuery = addLegend(
  addCaption(
    stackHorizontally(
      [addTitle(matrixGrid, 'tablica a'), addTitle(sumGrid, 'tablica p')],
      {gap: 18},
    ),
    `${totalSum} − ${topSum} − ${leftSum} + ${cornerSum} = ${rectangleSum}`,
    {font: 'semibold', size: 14},
  ),
  [
    {tone: 'warning', label: 'prostokąt'},
    {tone: 'primary', label: 'dodajemy'},
    {tone: 'accent', label: 'odejmujemy'},
  ],
);
