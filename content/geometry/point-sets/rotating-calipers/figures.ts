import {
  addLegend,
  drawPlane,
  drawSteps,
  getDistance,
  offsetPoint,
  type Drawing,
} from '@kit';
import {rotateCalipers, type Measurement} from './algorithm';

const HULL = [
  {x: 1, y: 3},
  {x: 5, y: 1},
  {x: 9, y: 1},
  {x: 12, y: 5},
  {x: 8, y: 8},
  {x: 3, y: 7},
];
const NAMES = [...'ABCDEF'];

const measurements = [...rotateCalipers(HULL)];
const maximum = Math.max(
  ...measurements.map(({squaredDistance}) => squaredDistance),
);

function formatStepLabel({
  edgeStart,
  edgeEnd,
  opposite,
  squaredDistance,
}: Measurement): string {
  const [a, b, c] = [edgeStart, edgeEnd, opposite].map(index => NAMES[index]);
  return `bok ${a}${b}: |${a}${c}|² = ${squaredDistance}`;
}

function drawMeasurement({
  edgeStart,
  edgeEnd,
  opposite,
  squaredDistance,
}: Measurement): Drawing {
  const [a, b, c] = [edgeStart, edgeEnd, opposite].map(index => HULL[index]);
  return drawPlane(
    {
      x: [-1, 14],
      y: [-1, 10],
      axes: false,
      grid: false,
      maxWidth: 153,
      margin: 4,
    },
    [
      {polygon: HULL, tone: 'neutral', strokeWidth: 1},
      {line: [a, b], tone: 'primary'},
      {line: [c, offsetPoint(c, b.x - a.x, b.y - a.y)], tone: 'primary'},
      squaredDistance === maximum
        ? {segment: [a, c], tone: 'success', strokeWidth: 3}
        : {segment: [a, c], tone: 'warning', dashed: true},
      {points: HULL, labels: NAMES, radius: 3},
    ],
  );
}

export const rotation = addLegend(
  drawSteps(
    measurements.map(measurement => ({
      label: formatStepLabel(measurement),
      drawing: drawMeasurement(measurement),
    })),
    {columns: 2, numbered: false},
  ),
  [
    {tone: 'primary', label: 'szczęki', symbol: 'line'},
    {tone: 'warning', label: 'pomiar', symbol: 'line', dashed: true},
    {tone: 'success', label: 'średnica', symbol: 'line'},
  ],
);

const P = {x: 0, y: -3};
const Q = {x: 0, y: 3};
const R = {x: -4, y: 0};
const S = {x: 4, y: 0};

export const rhombus = addLegend(
  drawPlane({x: [-5, 5], y: [-4, 4], axes: false, maxHeight: 210, margin: 4}, [
    {polygon: [P, S, Q, R], tone: 'neutral', fill: 'none'},
    {segment: [P, S], tone: 'neutral', label: getDistance(P, S)},
    {segment: [Q, S], tone: 'neutral', label: getDistance(Q, S)},
    {segment: [P, Q], tone: 'danger', dashed: true},
    {segment: [R, S], tone: 'success', strokeWidth: 3},
    {points: [P, Q, R, S], labels: [...'PQRS']},
  ]),
  [
    {
      tone: 'danger',
      label: `|PQ| = ${getDistance(P, Q)}`,
      symbol: 'line',
      dashed: true,
    },
    {tone: 'success', label: `|RS| = ${getDistance(R, S)}`, symbol: 'line'},
  ],
);
