import {createRandom} from '@cases';
import {
  addLegend,
  addTitle,
  drawPlane,
  drawSteps,
  stackVertically,
  type Drawing,
  type PlaneOptions,
  type Point,
} from '@kit';
import {
  findKeptIndexes,
  projectOntoSegment,
  traceSimplification,
  type RangeTest,
} from './algorithm';

const TOLERANCE = 1;
const ARC_SEGMENT_COUNT = 10;
const POINTS: Point[] = [
  {x: 0, y: 0},
  {x: 2, y: 2},
  {x: 3, y: 5},
  {x: 5, y: 6},
  {x: 7, y: 4},
  {x: 8, y: 3},
  {x: 10, y: 0},
  {x: 12, y: 2},
  {x: 14, y: 2},
];
const STEP_PLANE: PlaneOptions = {
  x: [-1.2, 15.2],
  y: [-2.6, 8.8],
  grid: false,
  axes: false,
  margin: 1,
  maxWidth: 153,
};

const random = createRandom(7);
const route = Array.from({length: 151}, (_, index) => ({
  x: 2 * index,
  y: Math.round(
    24 * Math.sin(index / 13) + 9 * Math.sin(index / 3.7) + random.real(-2, 2),
  ),
}));

/** Returns the outline of all points within `TOLERANCE` of segment `ab`. */
function createToleranceOutline(a: Point, b: Point): Point[] {
  const direction = Math.atan2(b.y - a.y, b.x - a.x);
  const createSemicircle = (center: Point, startAngle: number) =>
    Array.from({length: ARC_SEGMENT_COUNT + 1}, (_, index) => {
      const angle = startAngle + (Math.PI * index) / ARC_SEGMENT_COUNT;
      return {
        x: center.x + TOLERANCE * Math.cos(angle),
        y: center.y + TOLERANCE * Math.sin(angle),
      };
    });
  return [
    ...createSemicircle(b, direction - Math.PI / 2),
    ...createSemicircle(a, direction + Math.PI / 2),
  ];
}

function drawRangeTest({first, last, farthest, isSplit}: RangeTest): Drawing {
  const [a, b, p] = [first, last, farthest].map(index => POINTS[index]);
  return drawPlane(STEP_PLANE, [
    {polygon: createToleranceOutline(a, b), tone: 'primary', stroke: 'none'},
    {polyline: POINTS, strokeWidth: 1},
    {segment: [a, b], tone: 'primary'},
    isSplit && {
      segment: [p, projectOntoSegment(a, b, p)],
      tone: 'warning',
      dashed: true,
    },
    {points: POINTS, radius: 2},
    {points: [a, b], labels: [first, last], tone: 'primary', radius: 3},
    {point: p, label: farthest, tone: 'warning'},
  ]);
}

function drawResult(): Drawing {
  const indexes = findKeptIndexes(POINTS, TOLERANCE);
  const points = indexes.map(index => POINTS[index]);
  return drawPlane(STEP_PLANE, [
    {polyline: POINTS, strokeWidth: 1},
    {polyline: points, tone: 'success', strokeWidth: 2.5},
    {points: POINTS, radius: 2},
    {points, labels: indexes, tone: 'success'},
  ]);
}

function formatDecision({distance, isSplit}: RangeTest): string {
  const distanceText = distance.toFixed(2).replace('.', ',');
  return isSplit
    ? `${distanceText} > ${TOLERANCE}: dzielimy`
    : `${distanceText} ≤ ${TOLERANCE}: wystarczy`;
}

function drawRoute(tolerance: number): Drawing {
  const points = findKeptIndexes(route, tolerance).map(index => route[index]);
  return addTitle(
    drawPlane(
      {x: [-2, 302], y: [-37, 37], grid: false, axes: false, margin: 6},
      [
        {polyline: route, strokeWidth: 1},
        {polyline: points, tone: 'success'},
        {points, tone: 'success', radius: 3},
      ],
    ),
    `${points.length} ze ${route.length} punktów dla ε = ${tolerance}`,
  );
}

export const splits = addLegend(
  drawSteps(
    [
      ...Array.from(traceSimplification(POINTS, TOLERANCE), test => ({
        label: formatDecision(test),
        drawing: drawRangeTest(test),
      })),
      {label: 'wynik', drawing: drawResult()},
    ],
    {columns: 2},
  ),
  [
    {label: 'pas tolerancji', tone: 'primary'},
    {label: 'najdalszy punkt', tone: 'warning', symbol: 'circle', solid: true},
  ],
);

export const tolerances = stackVertically([3, 8, 20].map(drawRoute));
