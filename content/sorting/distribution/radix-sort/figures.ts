import {
  addLegend,
  addTitle,
  drawArray,
  drawFlowchart,
  drawGrid,
  stackHorizontally,
  stackVertically,
  type Drawing,
} from '@kit';
import {radixSort} from './algorithm';
import {drawBucketColumns} from './drawing';

const INPUT = [352, 47, 915, 340, 72, 358, 905];
const DIGIT_COUNT = 3;
const TITLES = ['dane', 'jedności', 'dziesiątki', 'setki'];

const states = [...radixSort(INPUT)];
const [firstDistribution] = states.filter(
  ({index}) => index === INPUT.length - 1,
);
const passResults = states
  .filter(({action}) => action === 'collect')
  .map(({values}) => values);

function drawDigits(values: number[], passCount: number): Drawing {
  const currentColumn = DIGIT_COUNT - passCount;
  const rows = values.map(value => String(value).padStart(DIGIT_COUNT, '0'));
  const grid = drawGrid(rows, {
    variant: 'lines',
    cellWidth: 22,
    cellHeight: 28,
    tones: (_, column) =>
      column === currentColumn
        ? 'primary'
        : column > currentColumn && 'success',
  });
  return addTitle(grid, TITLES[passCount]);
}

export const flowchart = drawFlowchart([
  {input: 'n, a, M, b'},
  'w ← 1',
  {
    while: 'w ≤ M',
    do: [
      'opróżnij kubełki',
      {
        for: 'i',
        from: 0,
        to: 'n − 1',
        do: ['c ← (a[i] div w) mod b\ndopisz a[i] do K[c]'],
      },
      'a ← połączone kubełki\nw ← w · b',
    ],
  },
  {output: 'a'},
]);

export const firstPass = stackVertically(
  [
    addTitle(drawArray(INPUT, {indexes: false}), 'dane'),
    drawBucketColumns(firstDistribution.buckets),
    addTitle(drawArray(passResults[0], {indexes: false}), 'po zebraniu'),
  ],
  {gap: 16},
);

export const allPasses = addLegend(
  stackHorizontally([INPUT, ...passResults].map(drawDigits), {gap: 16}),
  [
    {tone: 'primary', label: 'cyfra z tego przebiegu'},
    {tone: 'success', label: 'cyfry z poprzednich'},
  ],
);
