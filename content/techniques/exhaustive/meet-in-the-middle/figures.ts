import {
  addLegend,
  addTitle,
  drawArrayRows,
  drawGrid,
  stackVertically,
  type CellTone,
  type Drawing,
} from '@kit';

const LEFT_VALUES = [7, 12, 21];
const RIGHT_VALUES = [5, 14, 25];
const LIMIT = 48;

function listSubsetSums(values: number[]): number[] {
  return values.reduce(
    (sums, value) => [...sums, ...sums.map(sum => sum + value)],
    [0],
  );
}

/** Runs the two pointers and returns the tone of each visited "i,j" cell. */
function tracePointers(
  left: number[],
  right: number[],
): Record<string, CellTone> {
  const tones: Record<string, CellTone> = {};
  let best = {sum: 0, cell: '0,0'};
  let i = 0;
  let j = right.length - 1;
  while (i < left.length && j >= 0) {
    const sum = left[i] + right[j];
    const cell = `${i},${j}`;
    if (sum > LIMIT) {
      tones[cell] = {tone: 'danger', dashed: true};
      j--;
    } else {
      tones[cell] = 'primary';
      if (sum > best.sum) {
        best = {sum, cell};
      }
      i++;
    }
  }
  tones[best.cell] = {tone: 'success', solid: true};
  return tones;
}

function drawDoubling(values: number[], title: string): Drawing {
  const rows = values.map((value, step) => ({
    label: `+${value}`,
    values: listSubsetSums(values.slice(0, step + 1)),
    tones: (index: number): CellTone => index >= 2 ** step && 'primary',
  }));
  return addTitle(
    drawArrayRows(rows, {cellHeight: 28, rowGap: 6}),
    `${title}: ${values.join(', ')}`,
  );
}

const leftSums = listSubsetSums(LEFT_VALUES).sort((a, b) => a - b);
const rightSums = listSubsetSums(RIGHT_VALUES).sort((a, b) => a - b);

export const doubling = addLegend(
  stackVertically(
    [
      drawDoubling(LEFT_VALUES, 'lewa połowa'),
      drawDoubling(RIGHT_VALUES, 'prawa połowa'),
    ],
    {gap: 18},
  ),
  [{tone: 'primary', label: 'sumy dopisane w tym kroku'}],
);

export const staircase = addLegend(
  drawGrid(
    leftSums.map(left => rightSums.map(right => left + right)),
    {
      rowHeaders: leftSums,
      columnHeaders: rightSums,
      rowTitle: 'lewa suma L[i]',
      columnTitle: 'prawa suma P[j]',
      tones: tracePointers(leftSums, rightSums),
    },
  ),
  [
    {tone: 'primary', label: 'mieści się'},
    {tone: 'danger', dashed: true, label: `ponad ${LIMIT}`},
    {tone: 'success', solid: true, label: 'wynik'},
  ],
);
