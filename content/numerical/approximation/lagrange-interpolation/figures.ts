import {
  addTitle,
  arrangeInGrid,
  drawPlot,
  formatCellValue,
  type Coordinates,
  type Drawing,
  type Point,
} from '@kit';
import {
  SAMPLE_ARGUMENT,
  SAMPLE_POINTS,
  evaluateBasis,
  interpolateLagrange,
} from './algorithm';

const ERROR_SAMPLE_COUNT = 1001;
const NODE_COUNTS = [3, 5, 7, 9, 11, 13, 15, 17, 19, 21];

function evaluateRunge(x: number): number {
  return 1 / (1 + 25 * x * x);
}

function sampleRunge(nodes: number[]): Point[] {
  return nodes.map(x => ({x, y: evaluateRunge(x)}));
}

function listUniformNodes(count: number): number[] {
  return Array.from({length: count}, (_, i) => -1 + (2 * i) / (count - 1));
}

function listChebyshevNodes(count: number): number[] {
  return Array.from({length: count}, (_, i) =>
    Math.cos(((2 * i + 1) * Math.PI) / (2 * count)),
  );
}

function measureErrors(listNodes: (count: number) => number[]): Coordinates[] {
  return NODE_COUNTS.map(count => {
    const points = sampleRunge(listNodes(count));
    const errors = listUniformNodes(ERROR_SAMPLE_COUNT).map(t =>
      Math.abs(interpolateLagrange(points, t) - evaluateRunge(t)),
    );
    return [count, Math.max(...errors)];
  });
}

function drawBasis(index: number): Drawing {
  const roots = SAMPLE_POINTS.filter((_, otherIndex) => otherIndex !== index);
  const plot = drawPlot(
    {
      x: {range: [0, 4], ticks: [0, 1, 2, 3, 4]},
      y: {range: [-0.3, 1.3], ticks: [0, 1]},
      width: 152,
      height: 80,
    },
    [
      {fn: t => evaluateBasis(SAMPLE_POINTS, index, t), tone: 'primary'},
      {points: roots.map(({x}) => ({x, y: 0})), tone: 'neutral', hollow: true},
      {point: [SAMPLE_POINTS[index].x, 1], tone: 'primary'},
    ],
  );
  return addTitle(plot, `ℓ_{${index}}(x)`);
}

function drawRiver(): Drawing {
  const level = interpolateLagrange(SAMPLE_POINTS, SAMPLE_ARGUMENT);
  return drawPlot(
    {
      x: {range: [0, 4], ticks: [0, 1, 2, 3, 4], title: 'doba'},
      y: {range: [0, 7], title: 'poziom w metrach'},
    },
    [
      {
        segment: [SAMPLE_POINTS[1], SAMPLE_POINTS[2]],
        tone: 'neutral',
        dashed: true,
      },
      {fn: t => interpolateLagrange(SAMPLE_POINTS, t), tone: 'primary'},
      {points: SAMPLE_POINTS, tone: 'neutral'},
      {
        point: [SAMPLE_ARGUMENT, level],
        tone: 'success',
        label: `p(${SAMPLE_ARGUMENT}) = ${formatCellValue(level)}`,
        labelSide: 'top',
      },
    ],
  );
}

function drawRunge(): Drawing {
  const points = sampleRunge(listUniformNodes(11));
  return drawPlot({x: {range: [-1, 1]}, y: {range: [-0.5, 2]}}, [
    {fn: evaluateRunge, tone: 'neutral', dashed: true, name: 'funkcja'},
    {
      fn: t => interpolateLagrange(points, t),
      tone: 'danger',
      name: 'wielomian stopnia 10',
    },
    {points, tone: 'neutral', radius: 3},
  ]);
}

export const basis = arrangeInGrid(
  SAMPLE_POINTS.map((_, index) => drawBasis(index)),
  {columns: 2},
);

export const river = drawRiver();

export const runge = drawRunge();

export const error = drawPlot(
  {
    x: {range: [3, 21], ticks: NODE_COUNTS, title: 'liczba węzłów'},
    y: {range: [0.01, 100], log: true, title: 'największy błąd'},
  },
  [
    {
      polyline: measureErrors(listUniformNodes),
      markers: true,
      tone: 'danger',
      label: 'równe odstępy',
    },
    {
      polyline: measureErrors(listChebyshevNodes),
      markers: true,
      tone: 'success',
      label: 'węzły Czebyszewa',
    },
  ],
);
