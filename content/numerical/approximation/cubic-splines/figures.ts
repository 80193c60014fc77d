import {
  drawPlot,
  formatCellValue,
  type AxisOptions,
  type Coordinates,
  type PlotMark,
  type Point,
  type Tone,
} from '@kit';
import {buildCubicSpline, evaluateSpline, type Spline} from './algorithm';

const WAYPOINTS: Point[] = [
  {x: 0, y: 0},
  {x: 1, y: 4},
  {x: 3, y: 2},
  {x: 4, y: 2},
];
const QUERY_TIME = 2;
const SEGMENT_TONES: Tone[] = ['primary', 'accent', 'info'];
const TIME_AXIS: AxisOptions = {
  range: [0, 4],
  ticks: [0, 1, 2, 3, 4],
  title: 'czas w sekundach',
};
const NODE_COUNTS = [5, 11, 21, 41, 81];
const ERROR_SAMPLE_COUNT = 2001;

const spline = buildCubicSpline(WAYPOINTS);
const queryHeight = evaluateSpline(spline, QUERY_TIME);
const momentPoints = WAYPOINTS.map(({x}, i) => ({x, y: spline.moments[i]}));

function buildLinearSpline(points: Point[]): Spline {
  return {points, moments: points.map(() => 0)};
}

function sampleRunge(count: number): Point[] {
  return Array.from({length: count}, (_, i) => {
    const x = -1 + (2 * i) / (count - 1);
    return {x, y: 1 / (1 + 25 * x * x)};
  });
}

function measureErrors(
  buildSpline: (points: Point[]) => Spline,
): Coordinates[] {
  return NODE_COUNTS.map(count => {
    const interpolant = buildSpline(sampleRunge(count));
    const errors = sampleRunge(ERROR_SAMPLE_COUNT).map(({x, y}) =>
      Math.abs(evaluateSpline(interpolant, x) - y),
    );
    return [count, Math.max(...errors)];
  });
}

export const route = drawPlot(
  {x: TIME_AXIS, y: {range: [0, 5], title: 'wysokość w metrach'}},
  [
    {polyline: WAYPOINTS, tone: 'neutral', dashed: true, strokeWidth: 1},
    ...SEGMENT_TONES.map((tone, i): PlotMark => ({
      fn: t => evaluateSpline(spline, t),
      range: [WAYPOINTS[i].x, WAYPOINTS[i + 1].x],
      tone,
      strokeWidth: 2.5,
    })),
    {points: WAYPOINTS, tone: 'neutral'},
    {
      point: [QUERY_TIME, queryHeight],
      tone: 'success',
      label: `S(${QUERY_TIME}) = ${formatCellValue(queryHeight)}`,
    },
  ],
);

export const secondDerivative = drawPlot(
  {
    x: TIME_AXIS,
    y: {
      range: [-9, 6],
      ticks: [-9, -6, -3, 0, 3, 6],
      title: 'przyspieszenie S″',
    },
    height: 160,
  },
  [
    ...SEGMENT_TONES.map((tone, i): PlotMark => ({
      segment: [momentPoints[i], momentPoints[i + 1]],
      tone,
      strokeWidth: 2.5,
    })),
    {
      points: momentPoints,
      labels: momentPoints.map((_, i) => `M_{${i}}`),
      tone: 'neutral',
    },
  ],
);

export const error = drawPlot(
  {
    x: {range: [5, 81], log: true, ticks: NODE_COUNTS, title: 'liczba węzłów'},
    y: {range: [1e-5, 1], log: true, title: 'największy błąd'},
  },
  [
    {
      polyline: measureErrors(buildLinearSpline),
      markers: true,
      tone: 'neutral',
      dashed: true,
      label: 'łamana',
    },
    {
      polyline: measureErrors(buildCubicSpline),
      markers: true,
      tone: 'primary',
      label: 'funkcja sklejana',
    },
  ],
);
