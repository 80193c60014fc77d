import {
  ORIGIN,
  drawFlowchart,
  drawGrid,
  drawPlane,
  type Drawing,
  type Mark,
} from '@kit';
import {getPath, simulateWalk} from './algorithm';

const SEED = 2027;
const SHORT_STEP_COUNT = 6;
const LONG_STEP_COUNT = 2500;

function drawPathCounts(): Drawing {
  const positions = Array.from(
    {length: 2 * SHORT_STEP_COUNT + 1},
    (_, column) => column - SHORT_STEP_COUNT,
  );
  const rows: number[][] = [
    positions.map(position => (position === 0 ? 1 : 0)),
  ];
  for (let step = 1; step <= SHORT_STEP_COUNT; step++) {
    const previous = rows[step - 1];
    rows.push(
      previous.map((_, i) => (previous[i - 1] ?? 0) + (previous[i + 1] ?? 0)),
    );
  }
  return drawGrid(
    rows.map(row => row.map(count => (count > 0 ? count : null))),
    {
      variant: 'plain',
      rowHeaders: true,
      columnHeaders: positions,
      rowTitle: 'liczba kroków',
      columnTitle: 'położenie',
      tones: (row, column) => rows[row][column] > 0 && 'primary',
    },
  );
}

function drawFirstSteps(): Drawing {
  const moves = simulateWalk(SHORT_STEP_COUNT, SEED);
  const end = moves[moves.length - 1].to;
  return drawPlane({x: [-0.25, 2.25], y: [-0.25, 2.25]}, [
    {segment: [ORIGIN, end], tone: 'success', dashed: true},
    ...moves.map(({from, to}): Mark => ({vector: [from, to], tone: 'primary'})),
    {
      points: moves.map(move => move.to),
      labels: moves.map((_, index) => index + 1),
      radius: 2,
      tone: 'primary',
    },
  ]);
}

function drawLongWalk(): Drawing {
  const path = getPath(simulateWalk(LONG_STEP_COUNT, SEED));
  const radius = Math.sqrt(LONG_STEP_COUNT);
  const extent = radius + 2;
  return drawPlane(
    {
      fit: [...path, [-extent, -extent], [extent, extent]],
      grid: false,
      axes: false,
      margin: 8,
    },
    [
      {circle: ORIGIN, radius, tone: 'warning', dashed: true},
      {polyline: path, tone: 'primary', strokeWidth: 0.7},
      {point: ORIGIN, label: 'start'},
      {point: path[path.length - 1], label: 'koniec', tone: 'success'},
    ],
  );
}

export const pathCounts = drawPathCounts();

export const flowchart = drawFlowchart([
  {input: 'n'},
  'x ← 0\ny ← 0',
  {
    for: 'i',
    from: 1,
    to: 'n',
    do: [
      'kąt ← 2 · π · losuj()\nx ← x + cos(kąt)\ny ← y + sin(kąt)',
      {output: 'x, y'},
    ],
  },
  {output: '√(x² + y²)'},
]);

export const firstSteps = drawFirstSteps();

export const longWalk = drawLongWalk();
