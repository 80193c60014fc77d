import {
  ORIGIN,
  addLegend,
  drawArray,
  drawFlowchart,
  drawPlane,
  drawSteps,
  formatCellValue,
  type Drawing,
} from '@kit';
import {sieveMobius, type SievePass} from './algorithm';

const LIMIT = 6;

function computeGcd(a: number, b: number): number {
  return b === 0 ? a : computeGcd(b, a % b);
}

function drawLattice(): Drawing {
  const coordinates = Array.from({length: LIMIT}, (_, index) => index + 1);
  const points = coordinates.flatMap(x => coordinates.map(y => ({x, y})));
  const visiblePoint = {x: 2, y: 3};
  const hiddenPoint = {x: 4, y: 6};
  const plane = drawPlane({x: [0, LIMIT + 0.6], y: [0, LIMIT + 0.6]}, [
    {segment: [ORIGIN, visiblePoint], tone: 'primary'},
    {segment: [visiblePoint, hiddenPoint], tone: 'primary', dashed: true},
    ...points.map(point =>
      computeGcd(point.x, point.y) === 1
        ? {point, radius: 6, tone: 'success' as const}
        : {point, radius: 6, tone: 'danger' as const, hollow: true},
    ),
  ]);
  return addLegend(plane, [
    {tone: 'success', solid: true, symbol: 'circle', label: 'widoczne'},
    {tone: 'danger', symbol: 'circle', label: 'zasłonięte'},
  ]);
}

function drawPass({divisor, multiples, values}: SievePass): Drawing {
  return drawArray(values, {
    cellWidth: 44,
    indexes: 1,
    indexSide: 'bottom',
    tones: index =>
      index + 1 === divisor
        ? 'primary'
        : multiples.includes(index + 1) && 'warning',
    arcs: multiples.map(multiple => ({
      from: divisor - 1,
      to: multiple - 1,
      tone: 'primary',
    })),
  });
}

export const lattice = drawLattice();

export const flowchart = drawFlowchart([
  {input: 'n'},
  'znak ← 1\np ← 2',
  {
    while: 'p · p ≤ n',
    do: [
      {
        if: 'n mod p = 0',
        then: [
          'n ← n div p',
          {if: 'n mod p = 0', then: [{output: '0'}, {stop: true}]},
          'znak ← −znak',
        ],
      },
      'p ← p + 1',
    ],
  },
  {if: 'n > 1', then: ['znak ← −znak']},
  {output: 'znak'},
]);

export const sieve = addLegend(
  drawSteps(
    [...sieveMobius(LIMIT)].map(pass => ({
      label: `po odjęciu μ(${pass.divisor}) = ${formatCellValue(pass.values[pass.divisor - 1])}`,
      drawing: drawPass(pass),
    })),
    {columns: 1},
  ),
  [
    {tone: 'primary', label: 'komórka d'},
    {tone: 'warning', label: 'dalsze wielokrotności'},
  ],
);
