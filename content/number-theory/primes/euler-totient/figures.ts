import {
  ORIGIN,
  addCaption,
  addLegend,
  drawCircle,
  drawFlowchart,
  drawGrid,
  drawPolygon,
  drawText,
  overlay,
  rotatePoint,
  stackHorizontally,
  type Drawing,
  type Point,
  type Tone,
} from '@kit';
import {sieveTotients} from './algorithm';

const VERTEX_COUNT = 12;
const STAR_RADIUS = 54;
const LABEL_RADIUS = 68;
const COLUMN_COUNT = 10;
const FACTOR_TONES: Tone[] = ['muted', 'warning', 'accent'];
const COPRIME_STYLE = {tone: 'success', solid: true} as const;

function createRange(start: number, length: number): number[] {
  return Array.from({length}, (_, index) => start + index);
}

function getVertexPosition(vertex: number, radius: number): Point {
  return rotatePoint({x: 0, y: -radius}, ORIGIN, (360 * vertex) / VERTEX_COUNT);
}

function drawStar(step: number): Drawing {
  const visited = [0];
  for (
    let vertex = step;
    vertex !== 0;
    vertex = (vertex + step) % VERTEX_COUNT
  ) {
    visited.push(vertex);
  }
  const star = overlay(
    drawPolygon(
      visited.map(vertex => getVertexPosition(vertex, STAR_RADIUS)),
      {tone: 'primary', fill: 'none'},
    ),
    createRange(1, VERTEX_COUNT).map(vertex => [
      drawCircle(
        getVertexPosition(vertex, STAR_RADIUS),
        3.5,
        visited.includes(vertex % VERTEX_COUNT)
          ? {tone: 'primary', solid: true}
          : {stroke: 'line'},
      ),
      drawText(String(vertex), getVertexPosition(vertex, LABEL_RADIUS), {
        size: 12,
      }),
    ]),
  );
  return addCaption(star, `k = ${step}`);
}

function drawElimination(n: number): Drawing {
  const primeFactors = [...sieveTotients(n)]
    .map(({prime}) => prime)
    .filter(prime => n % prime === 0);
  const rows = createRange(0, n / COLUMN_COUNT).map(row =>
    createRange(row * COLUMN_COUNT + 1, COLUMN_COUNT),
  );
  const findFactorIndex = (value: number) =>
    primeFactors.findIndex(prime => value % prime === 0);
  const countValues = (factorIndex: number) =>
    rows.flat().filter(value => findFactorIndex(value) === factorIndex).length;
  const grid = drawGrid(rows, {
    tones: (row, column) =>
      FACTOR_TONES[findFactorIndex(rows[row][column])] ?? COPRIME_STYLE,
  });
  return addLegend(grid, [
    ...primeFactors.map((prime, index) => ({
      tone: FACTOR_TONES[index],
      label: `usunięte przez ${prime} (${countValues(index)})`,
    })),
    {...COPRIME_STYLE, label: `pozostałe (${countValues(-1)})`},
  ]);
}

function drawSieve(limit: number): Drawing {
  const passes = [...sieveTotients(limit)];
  const grid = drawGrid(
    passes.map(({totients}) => totients),
    {
      rowHeaders: passes.map(({prime}) => `p = ${prime}`),
      columnHeaders: 1,
      cellHeight: 28,
      tones: (row, column) =>
        (column + 1) % passes[row].prime === 0 && 'warning',
    },
  );
  return addLegend(grid, [
    {tone: 'warning', label: 'wielokrotności p po zmianie'},
  ]);
}

export const stars = stackHorizontally([drawStar(5), drawStar(8)], {gap: 24});

export const elimination = drawElimination(60);

export const flowchart = drawFlowchart([
  {input: 'n'},
  'w ← n\np ← 2',
  {
    while: 'p · p ≤ n',
    do: [
      {
        if: 'n mod p = 0',
        then: ['w ← w − w div p', {while: 'n mod p = 0', do: ['n ← n div p']}],
      },
      'p ← p + 1',
    ],
  },
  {if: 'n > 1', then: ['w ← w − w div n']},
  {output: 'w'},
]);

export const sieve = drawSieve(12);
