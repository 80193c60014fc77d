import {
  drawFlowchart,
  drawPlane,
  drawTable,
  stackVertically,
  type Mark,
  type Point,
  type Tone,
} from '@kit';

type Answer = 'TAK' | 'BRZEG' | 'NIE';

const A = {x: 1, y: 1};
const B = {x: 9, y: 3};
const C = {x: 4, y: 7};
const EDGES: [Point, Point][] = [
  [A, B],
  [B, C],
  [C, A],
];
const QUERY_POINTS = {P: {x: 5, y: 4}, Q: {x: 8, y: 6}, R: {x: 2, y: 3}};
const REGION_POINTS: Point[] = [
  {x: 4.7, y: 3.7},
  {x: 6, y: -0.8},
  {x: 9.5, y: 7},
  {x: -0.8, y: 5},
  {x: -2.2, y: -1.5},
  {x: 12.6, y: 2.2},
  {x: 3.2, y: 10},
];
const ANSWER_TONES: Record<Answer, Tone> = {
  TAK: 'success',
  BRZEG: 'warning',
  NIE: 'danger',
};

function computeCrossProducts(p: Point): number[] {
  return EDGES.map(
    ([a, b]) => (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x),
  );
}

function locatePoint(point: Point): Answer {
  const products = computeCrossProducts(point);
  if (Math.min(...products) < 0 && Math.max(...products) > 0) {
    return 'NIE';
  }
  return products.includes(0) ? 'BRZEG' : 'TAK';
}

function formatSigns(point: Point): string {
  return computeCrossProducts(point)
    .map(product => (product > 0 ? '+' : '−'))
    .join(' ');
}

const results = Object.entries(QUERY_POINTS).map(([label, point]) => ({
  label,
  point,
  answer: locatePoint(point),
}));

export const flowchart = drawFlowchart([
  {input: 'A, B, C, P'},
  'd₁ ← det(A, B, P)\nd₂ ← det(B, C, P)\nd₃ ← det(C, A, P)',
  {if: 'są plus i minus', then: [{return: '„NIE”'}]},
  {if: 'jest zero', then: [{return: '„BRZEG”'}]},
  {return: '„TAK”'},
]);

export const queries = stackVertically([
  drawPlane({x: [0, 10], y: [0, 8], maxHeight: 250}, [
    {polygon: [A, B, C], tone: 'primary'},
    ...EDGES.map((vector): Mark => ({vector, tone: 'primary'})),
    {points: [A, B, C], labels: ['A', 'B', 'C']},
    ...results.map(({label, point, answer}) => ({
      point,
      label,
      tone: ANSWER_TONES[answer],
      radius: 5,
    })),
  ]),
  drawTable(
    results.map(({label, point, answer}) => [
      label,
      ...computeCrossProducts(point),
      answer,
    ]),
    {
      headers: ['punkt', 'd₁ (AB)', 'd₂ (BC)', 'd₃ (CA)', 'wynik'],
      tones: (row, column) => column === 4 && ANSWER_TONES[results[row].answer],
    },
  ),
]);

export const regions = drawPlane(
  {x: [-4, 14], y: [-3, 11], grid: false, axes: false, margin: 4},
  [
    ...EDGES.map(line => ({line, dashed: true, strokeWidth: 1})),
    {polygon: [A, B, C], tone: 'success'},
    {points: [A, B, C], labels: ['A', 'B', 'C']},
    ...REGION_POINTS.map(point => ({text: formatSigns(point), at: point})),
  ],
);
