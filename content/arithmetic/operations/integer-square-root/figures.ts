import {
  addLegend,
  drawFlowchart,
  drawGrid,
  drawTable,
  type CellTone,
  type CellValue,
  type Drawing,
} from '@kit';

const N = 60;

interface Interval {
  left: number;
  right: number;
  /** Null in the final interval, whose ends are adjacent. */
  middle: number | null;
}

function* bisectRoot(n: number): Generator<Interval> {
  let left = 1;
  let right = n;
  while (right - left > 1) {
    const middle = Math.floor((left + right) / 2);
    yield {left, right, middle};
    if (middle * middle <= n) {
      left = middle;
    } else {
      right = middle;
    }
  }
  yield {left, right, middle: null};
}

const intervals = [...bisectRoot(N)];
const root = intervals[intervals.length - 1].left;

function getTileTone(row: number, column: number): CellTone {
  const layer = Math.max(row, column);
  if (layer < root) {
    return {tone: 'primary', solid: layer % 2 === 0};
  }
  // The outer layer fills along the bottom row, then up the right column.
  const indexInLayer = column + root - row;
  return indexInLayer < N - root * root
    ? 'warning'
    : {tone: 'neutral', dashed: true};
}

function drawLayers(): Drawing {
  const indexes = Array.from({length: root + 1}, (_, index) => index);
  const rows = indexes.map(row =>
    indexes.map(column => (row === column ? 2 * row + 1 : '')),
  );
  return addLegend(
    drawGrid(rows, {tones: getTileTone, cellWidth: 28, cellHeight: 28}),
    [
      {tone: 'primary', label: 'pełne warstwy'},
      {tone: 'warning', label: 'reszta'},
      {tone: 'neutral', dashed: true, label: 'brakujące'},
    ],
  );
}

function formatInterval({left, right, middle}: Interval): CellValue[] {
  if (middle === null) {
    return [left, right, null, 'koniec'];
  }
  const square = middle * middle;
  return [left, right, middle, `${square} ${square <= N ? '≤' : '>'} ${N}`];
}

export const layers = drawLayers();

export const bisection = drawTable(intervals.map(formatInterval), {
  headers: ['lewy ℓ', 'prawy r', 'środek s', 's² wobec n'],
  tones: {[`${intervals.length - 1},0`]: 'success'},
});

export const flowchart = drawFlowchart([
  {input: 'n'},
  'x ← n div 2\ny ← (x + n div x) div 2',
  {while: 'y < x', do: ['x ← y\ny ← (x + n div x) div 2']},
  {output: 'x'},
]);
