import {createRandom} from '@cases';
import {
  addCaption,
  addLegend,
  addTitle,
  drawArrayRows,
  drawPlot,
  stackHorizontally,
  type Drawing,
  type Tone,
} from '@kit';

type Range = [l: number, r: number];

const VALUES = [3, 1, 3, 2, 1, 4, 4, 2, 5, 2, 2, 1];
const QUERIES: Range[] = [
  [5, 12],
  [0, 5],
  [7, 11],
  [1, 10],
  [4, 9],
  [2, 7],
];
const BLOCK_TONES: Tone[] = ['primary', 'accent'];
const PLOTTED_LENGTH = 100;

function getBlockSize(n: number, queries: Range[]): number {
  return Math.floor(n / Math.sqrt(queries.length));
}

function sortQueries(n: number, queries: Range[]): Range[] {
  const size = getBlockSize(n, queries);
  return [...queries].sort(
    ([l1, r1], [l2, r2]) =>
      Math.floor(l1 / size) - Math.floor(l2 / size) || r1 - r2,
  );
}

function countMoves(queries: Range[]): number {
  let moveCount = 0;
  let [left, right] = [0, 0];
  for (const [l, r] of queries) {
    moveCount += Math.abs(l - left) + Math.abs(r - right);
    [left, right] = [l, r];
  }
  return moveCount;
}

function drawRoute(
  title: string,
  queries: Range[],
  tone: Tone,
  boundaries: number[] = [],
): Drawing {
  const ticks = [0, PLOTTED_LENGTH / 2, PLOTTED_LENGTH];
  const plot = drawPlot(
    {
      x: {range: [0, PLOTTED_LENGTH], ticks, title: 'lewy koniec'},
      y: {range: [0, PLOTTED_LENGTH], ticks, title: 'prawy koniec'},
      width: 156,
      height: 140,
      grid: false,
    },
    [
      ...boundaries.map(x => ({vertical: x, dashed: true, strokeWidth: 1})),
      {polyline: queries, tone, strokeWidth: 1},
      {points: queries, tone, radius: 2},
    ],
  );
  return addCaption(
    addTitle(plot, title),
    `przesunięcia: ${countMoves(queries)}`,
  );
}

const blockSize = getBlockSize(VALUES.length, QUERIES);

export const windows = addLegend(
  drawArrayRows(
    sortQueries(VALUES.length, QUERIES).map(([l, r], row) => ({
      values: VALUES,
      label: `w = ${new Set(VALUES.slice(l, r)).size}`,
      indexes: row === 0,
      gapsBefore: [blockSize, 2 * blockSize],
      tones: (index: number) =>
        l <= index && index < r
          ? BLOCK_TONES[Math.floor(l / blockSize)]
          : 'muted',
    })),
    {rowGap: 6, cellHeight: 28},
  ),
  BLOCK_TONES.map((tone, block) => ({
    tone,
    label: `początek w bloku ${block}`,
  })),
);

const random = createRandom(3);
const randomQueries = random.array<Range>(40, () => {
  const ends = random.integers(2, 0, PLOTTED_LENGTH);
  return [Math.min(...ends), Math.max(...ends)];
});
const plottedBlockSize = getBlockSize(PLOTTED_LENGTH, randomQueries);
const blockBoundaries = Array.from(
  {length: Math.floor(PLOTTED_LENGTH / plottedBlockSize)},
  (_, block) => (block + 1) * plottedBlockSize - 0.5,
);

export const routes = stackHorizontally([
  drawRoute('bez sortowania', randomQueries, 'danger'),
  drawRoute(
    'kolejność Mo',
    sortQueries(PLOTTED_LENGTH, randomQueries),
    'success',
    blockBoundaries,
  ),
]);
