import {
  addLegend,
  drawArrayRows,
  drawGrid,
  drawLabel,
  overlay,
  type ArrayRow,
} from '@kit';
import {buildCountTable, listBlocks, type Block} from './algorithm';

const LIMIT = 2315;
const DIGIT_SUM = 10;
const MAX_LENGTH = 3;

const counts = buildCountTable(MAX_LENGTH, DIGIT_SUM);
const limitBlocks = [...listBlocks(LIMIT, DIGIT_SUM)];

export const countTable = addLegend(
  drawGrid(counts, {
    rowHeaders: true,
    columnHeaders: true,
    rowTitle: 'długość L',
    columnTitle: 'suma cyfr t',
    cellHeight: 30,
    tones(length, sum) {
      if (length === MAX_LENGTH) {
        return sum === DIGIT_SUM && 'primary';
      }
      return length === MAX_LENGTH - 1 && DIGIT_SUM - sum <= 9 && 'warning';
    },
  }),
  [
    {tone: 'primary', label: `w[${MAX_LENGTH}][${DIGIT_SUM}]`},
    {tone: 'warning', label: 'jego składniki'},
  ],
);

function createBlockRow({prefix, freeLength}: Block): ArrayRow {
  const smallerIndex = prefix.length - 1;
  return {
    values: prefix.join('') + '?'.repeat(freeLength),
    tone: 'muted',
    tones: prefix.map((_, i) => (i === smallerIndex ? 'warning' : 'accent')),
  };
}

function formatBlockCount({freeLength, remainingSum}: Block): string {
  const count = counts[freeLength][remainingSum];
  return `w[${freeLength}][${remainingSum}] = ${count}`;
}

const blockRows = drawArrayRows(
  [
    {label: 'x', values: `${LIMIT}`, tone: {tone: 'accent', solid: true}},
    ...limitBlocks.map(createBlockRow),
  ],
  {cellHeight: 25, rowGap: 4},
);

export const blocks = addLegend(
  overlay(
    blockRows,
    limitBlocks.map((block, i) =>
      drawLabel(
        formatBlockCount(block),
        blockRows.getCellBox(i + 1, MAX_LENGTH),
        'right',
        {gap: 14},
      ),
    ),
  ),
  [
    {tone: 'accent', label: 'jak w x'},
    {tone: 'warning', label: 'mniejsza'},
    {tone: 'muted', label: 'dowolna'},
  ],
);
