import {addLegend, drawGrid, drawPlot, type CellTone, type Drawing} from '@kit';
import {hasDuplicateByPairs} from './algorithm';

const TICKETS = [41, 17, 58, 23, 90, 58];

function drawPairs(): Drawing {
  const cells = TICKETS.map(() => TICKETS.map((): number | null => null));
  let comparisonCount = 0;
  hasDuplicateByPairs(TICKETS, (row, column) => {
    comparisonCount++;
    cells[row][column] = comparisonCount;
  });

  function getCellTone(row: number, column: number): CellTone {
    if (column <= row) {
      return {fill: 'none', stroke: 'grid'};
    }
    if (cells[row][column] === null) {
      return {tone: 'info', dashed: true};
    }
    return TICKETS[row] === TICKETS[column]
      ? {tone: 'success', solid: true}
      : 'warning';
  }

  return addLegend(
    drawGrid(cells, {
      rowHeaders: TICKETS,
      columnHeaders: TICKETS,
      rowTitle: 'a[i]',
      columnTitle: 'a[j]',
      tones: getCellTone,
    }),
    [
      {tone: 'warning', label: 'różne'},
      {tone: 'success', solid: true, label: 'równe'},
      {tone: 'info', dashed: true, label: 'pozostałe pary'},
    ],
  );
}

export const pairs = drawPairs();

export const bounds = drawPlot(
  {x: {range: [0, 18], title: 'n'}, y: {range: [0, 600]}, height: 220},
  [
    {vertical: 10, dashed: true, tone: 'neutral', label: 'n₀ = 10'},
    {fn: n => 2 * n * n, tone: 'accent', dashed: true, label: '2n²'},
    {fn: n => n * n, tone: 'info', dashed: true, label: 'n²'},
    {fn: n => n * n + 8 * n + 20, tone: 'primary', label: 'f(n)'},
    {point: [10, 200], tone: 'primary'},
  ],
);

export const growth = drawPlot(
  {
    x: {range: [1, 30], title: 'n'},
    y: {range: [0, 100], title: 'liczba operacji'},
    height: 220,
  },
  [
    {fn: n => Math.log2(n), label: 'log n'},
    {fn: n => n, label: 'n'},
    {fn: n => n * Math.log2(n), label: 'n log n'},
    {fn: n => n * n, label: 'n^{2}'},
    {fn: n => 2 ** n, label: '2^{n}'},
  ],
);
