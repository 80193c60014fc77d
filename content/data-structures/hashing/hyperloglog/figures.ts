import {
  addLegend,
  addTitle,
  drawArrayRows,
  drawBars,
  drawLabel,
  drawPlot,
  overlay,
  stackVertically,
  type Drawing,
  type Point,
  type Tone,
} from '@kit';
import {
  HyperLogLog,
  SAMPLE_PRECISION,
  SAMPLE_VISITS,
  createIdentifiers,
  splitHash,
} from './algorithm';

const VISIBLE_BIT_COUNT = 10;
const BAR_HEIGHT_PER_RANK = 9;

const identifiers = createIdentifiers(100_000);
const visitors = [...new Set(SAMPLE_VISITS)].map(name => ({
  name,
  ...splitHash(name, SAMPLE_PRECISION),
}));

function getBitTone(position: number, rank: number): Tone {
  if (position < SAMPLE_PRECISION) {
    return 'primary';
  }
  return position < SAMPLE_PRECISION + rank ? 'warning' : 'muted';
}

function drawRegisters(words: string[], title: string): Drawing {
  const ranks = new HyperLogLog(SAMPLE_PRECISION, words).registers;
  const height = BAR_HEIGHT_PER_RANK * Math.max(...ranks);
  return addTitle(
    drawBars(ranks, {height, tone: 'warning', indexes: true}),
    title,
  );
}

/** Samples the error in percent at counts from 10^2 to 10^5. */
function measureErrors(precision: number): Point[] {
  const sketch = new HyperLogLog(precision);
  const points: Point[] = [];
  let previousCount = 0;
  for (let step = 0; step <= 60; step++) {
    const count = Math.round(10 ** (2 + step / 20));
    sketch.addWords(identifiers.slice(previousCount, count));
    points.push({x: count, y: 100 * (sketch.estimateCount() / count - 1)});
    previousCount = count;
  }
  return points;
}

const hashRows = drawArrayRows(
  visitors.map(({bits, rank}) => ({
    values: bits.slice(0, VISIBLE_BIT_COUNT),
    tones: (position: number) => getBitTone(position, rank),
  })),
  {cellWidth: 19, cellHeight: 26, rowGap: 6, font: 'mono'},
);

export const hashes = addLegend(
  overlay(
    hashRows,
    visitors.map(({name}, row) =>
      drawLabel(name, hashRows.getCellBox(row, 0), 'left', {
        font: 'mono',
        gap: 8,
      }),
    ),
    visitors.map(({index, rank}, row) =>
      drawLabel(
        `j = ${index}, r = ${rank}`,
        hashRows.getCellBox(row, VISIBLE_BIT_COUNT - 1),
        'right',
        {gap: 8},
      ),
    ),
  ),
  [
    {tone: 'primary', label: 'numer rejestru j'},
    {tone: 'warning', label: 'bity liczone do rangi r'},
  ],
);

export const registers = stackVertically(
  [
    drawRegisters(SAMPLE_VISITS, '6 osób'),
    drawRegisters(identifiers.slice(0, 1000), '1000 osób'),
  ],
  {gap: 20},
);

export const errors = drawPlot(
  {
    x: {range: [100, 100_000], log: true, title: 'liczba różnych elementów n'},
    y: {range: [-35, 35], title: 'błąd w procentach'},
  },
  [
    {horizontal: 0, tone: 'neutral', strokeWidth: 1},
    {polyline: measureErrors(6), tone: 'danger', dashed: true, name: 'm = 64'},
    {polyline: measureErrors(12), tone: 'primary', name: 'm = 4096'},
  ],
);
