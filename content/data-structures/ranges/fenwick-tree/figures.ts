import {
  addLegend,
  addTitle,
  drawGrid,
  formatBits,
  stackHorizontally,
  type Drawing,
  type Tone,
} from '@kit';
import {
  SAMPLE_QUERY,
  SAMPLE_UPDATE,
  SAMPLE_VALUES,
  buildTree,
  visitCoveringCells,
  visitPrefixCells,
} from './algorithm';
import {drawBlocks} from './drawing';

const prefixCells = [...visitPrefixCells(SAMPLE_QUERY.right)];
const coveringCells = [
  ...visitCoveringCells(SAMPLE_UPDATE.index, SAMPLE_VALUES.length),
];
const updatedValues = SAMPLE_VALUES.map((value, index) =>
  index === SAMPLE_UPDATE.index ? value + SAMPLE_UPDATE.delta : value,
);

function drawIndexes(title: string, cells: number[], tone: Tone): Drawing {
  const rows = cells.map(cell => formatBits(cell, 4));
  return addTitle(
    drawGrid(rows, {
      rowHeaders: cells,
      tones: (row, column) => column === rows[row].lastIndexOf('1') && tone,
      cellWidth: 28,
      cellHeight: 28,
      font: 'mono',
    }),
    title,
  );
}

export const prefixSum = addLegend(
  drawBlocks(
    SAMPLE_VALUES,
    buildTree(SAMPLE_VALUES),
    cell => (prefixCells.includes(cell) ? 'success' : 'neutral'),
    index => index < SAMPLE_QUERY.right && 'primary',
  ),
  [
    {tone: 'primary', label: `prefiks [0, ${SAMPLE_QUERY.right})`},
    {tone: 'success', label: 'sumowany blok'},
  ],
);

export const update = addLegend(
  drawBlocks(
    updatedValues,
    buildTree(updatedValues),
    cell => (coveringCells.includes(cell) ? 'warning' : 'neutral'),
    {[SAMPLE_UPDATE.index]: 'primary'},
  ),
  [
    {tone: 'primary', label: 'zmieniony element'},
    {tone: 'warning', label: 'zwiększony blok'},
  ],
);

export const indexBits = stackHorizontally(
  [
    drawIndexes('zapytanie: i − b(i)', [...prefixCells, 0], 'success'),
    drawIndexes('aktualizacja: i + b(i)', coveringCells, 'warning'),
  ],
  {gap: 32, align: 'start'},
);
