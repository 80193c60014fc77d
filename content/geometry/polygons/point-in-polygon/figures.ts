import {
  addLegend,
  drawFlowchart,
  drawPlane,
  drawTable,
  interpolatePoint,
  stackVertically,
  type CellValue,
  type Mark,
  type Point,
  type Tone,
} from '@kit';
import {
  SAMPLE_POINT,
  SAMPLE_POLYGON,
  VERTEX_NAMES,
  castRay,
  describeDirection,
  type EdgeTest,
} from './algorithm';

const MAX_X = 13;
// In clockwise order, castRay numbers the crossings from left to right.
const CONCAVE_POLYGON: Point[] = [
  {x: 0, y: 6},
  {x: 5, y: 7},
  {x: 3.5, y: 1.5},
  {x: 8, y: 1.5},
  {x: 7, y: 6.5},
  {x: 10, y: 7},
  {x: 11.5, y: 4},
  {x: 10, y: 0},
  {x: 1, y: 0},
];

const edgeTests = [...castRay(SAMPLE_POLYGON, SAMPLE_POINT)];

function isCrossing({relation}: EdgeTest): boolean {
  return relation === 'crossing';
}

function createRayMarks(point: Point, label: string, tone: Tone): Mark[] {
  return [
    {vector: [point, [MAX_X, point.y]], tone, dashed: true},
    {point, label, tone, radius: 5, labelSide: 'top'},
  ];
}

function createParityMarks(point: Point, label: string): Mark[] {
  const crossings = [...castRay(CONCAVE_POLYGON, point)].filter(isCrossing);
  const tone = crossings.length % 2 === 1 ? 'success' : 'danger';
  return [
    ...createRayMarks(point, label, tone),
    ...crossings.map(({edge: [u, v], crossingCount}): Mark => ({
      point: interpolatePoint(u, v, (point.y - u.y) / (v.y - u.y)),
      label: crossingCount,
      tone,
      hollow: true,
    })),
  ];
}

function formatRow(test: EdgeTest): CellValue[] {
  const {name, relation, cross, crossingCount} = test;
  if (relation === 'above' || relation === 'below') {
    const position = relation === 'above' ? 'końce górne' : 'końce dolne';
    return [name, position, null, crossingCount];
  }
  return [name, describeDirection(test), cross, crossingCount];
}

export const parity = drawPlane(
  {x: [-0.5, MAX_X], y: [-0.5, 7.5], grid: false, axes: false, margin: 6},
  [
    {polygon: CONCAVE_POLYGON, tone: 'primary'},
    ...createParityMarks({x: 2, y: 5}, 'K'),
    ...createParityMarks({x: 5.5, y: 2.7}, 'L'),
  ],
);

export const flowchart = drawFlowchart([
  {input: 'W, P'},
  'k ← 0',
  {
    while: 'jest kolejny bok',
    do: [
      'UV ← kolejny bok',
      {if: 'P leży na UV', then: [{return: '„BRZEG”'}]},
      {if: 'UV przecina półprostą', then: ['k ← k + 1']},
    ],
  },
  {if: 'k mod 2 = 1', then: [{return: '„TAK”'}]},
  {return: '„NIE”'},
]);

export const trace = stackVertically([
  addLegend(
    drawPlane({x: [0, MAX_X], y: [0, 8]}, [
      {polygon: SAMPLE_POLYGON},
      ...edgeTests.filter(isCrossing).map(({edge}): Mark => ({
        vector: edge,
        tone: 'success',
        strokeWidth: 3,
      })),
      ...createRayMarks(SAMPLE_POINT, 'P', 'accent'),
      {points: SAMPLE_POLYGON, labels: VERTEX_NAMES},
    ]),
    [{label: 'zaliczony bok', tone: 'success', symbol: 'arrow'}],
  ),
  drawTable(edgeTests.map(formatRow), {
    headers: ['bok', 'przebieg', 'iloczyn d', 'licznik k'],
    tones: row => isCrossing(edgeTests[row]) && 'success',
  }),
]);
