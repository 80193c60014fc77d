import {
  addCaption,
  drawArray,
  drawFlowchart,
  drawGrid,
  stackHorizontally,
  type CellTone,
  type Drawing,
} from '@kit';
import {encodeRunLength, formatRun, type Run} from './algorithm';

const PIXELS = 'BBBBBCCCBCCCCBBB';
const IMAGE_SIZE = 8;

function findRuns(text: string): Run[] {
  return [...encodeRunLength(text)].at(-1)?.runs ?? [];
}

function getPixelTone(pixel: string): CellTone {
  return pixel === 'C'
    ? {fill: '#111111', color: '#ffffff'}
    : {fill: '#ffffff', color: '#111111'};
}

export const flowchart = drawFlowchart([
  {input: 't, n'},
  'i ← 0',
  {
    while: 'i < n',
    do: [
      'c ← t[i]\ng ← min(n, i + 255)\nj ← i + 1',
      {while: 'j < g oraz t[j] = c', do: ['j ← j + 1']},
      {output: '(j − i, c)'},
      'i ← j',
    ],
  },
]);

const runs = findRuns(PIXELS);

export const pixelRuns = drawArray(PIXELS, {
  tones: index => getPixelTone(PIXELS[index]),
  gapsBefore: runs.slice(1).map(run => run.start),
  ranges: runs.map(run => ({
    from: run.start,
    to: run.start + run.length - 1,
    label: formatRun(run),
    tone: 'primary',
  })),
});

function drawStripes(direction: 'horizontal' | 'vertical'): Drawing {
  const rows = Array.from({length: IMAGE_SIZE}, (_, row) =>
    direction === 'horizontal'
      ? 'CB'[row % 2].repeat(IMAGE_SIZE)
      : 'CB'.repeat(IMAGE_SIZE / 2),
  );
  const runCount = findRuns(rows.join('')).length;
  const image = drawGrid(
    rows.map(row => Array.from(row, () => null)),
    {
      variant: 'lines',
      cellWidth: 17,
      cellHeight: 17,
      tones: (row, column) => getPixelTone(rows[row][column]),
    },
  );
  return addCaption(image, `${runCount} × 2 = ${2 * runCount} bajtów`);
}

export const stripes = stackHorizontally(
  [drawStripes('horizontal'), drawStripes('vertical')],
  {gap: 28},
);
