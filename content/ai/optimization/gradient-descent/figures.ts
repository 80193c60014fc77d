import {
  drawPlane,
  drawPlot,
  formatCellValue,
  type Mark,
  type PlotMark,
  type Point,
  type Tone,
} from '@kit';
import {
  SAMPLE_POLYNOMIAL,
  SAMPLE_SETTINGS,
  SAMPLE_START,
  createPolynomial,
  evaluatePolynomial,
  gradientDescent,
  type Settings,
  type Term,
} from './algorithm';

const QUARTIC = createPolynomial([
  [1, 4, 0],
  [-4, 2, 0],
  [1, 1, 0],
]);

function listPoints(terms: Term[], start: Point, settings: Settings): Point[] {
  return [...gradientDescent(terms, start, settings)].map(({point}) => point);
}

/** The contours of x² + 4y² are ellipses twice as wide as they are high. */
function createContour(point: Point): Mark {
  const radius = Math.sqrt(evaluatePolynomial(SAMPLE_POLYNOMIAL, point));
  return {
    curve: angle => [radius * Math.cos(angle), (radius / 2) * Math.sin(angle)],
    range: [0, 2 * Math.PI],
    tone: 'info',
    strokeWidth: 0.75,
  };
}

function createErrorSeries(learningRate: number, tone: Tone): PlotMark {
  const points = listPoints(SAMPLE_POLYNOMIAL, SAMPLE_START, {
    learningRate,
    tolerance: 0,
    maxSteps: 15,
  });
  return {
    polyline: points.map((point, step) => ({
      x: step,
      y: evaluatePolynomial(SAMPLE_POLYNOMIAL, point),
    })),
    tone,
    label: `η = ${formatCellValue(learningRate)}`,
  };
}

function createQuarticDescent(
  startX: number,
  tone: Tone,
  label: string,
): PlotMark[] {
  const points = listPoints(
    QUARTIC,
    {x: startX, y: 0},
    {learningRate: 0.02, tolerance: 0.01, maxSteps: 100},
  ).map(point => ({x: point.x, y: evaluatePolynomial(QUARTIC, point)}));
  const end = points[points.length - 1];
  return [
    {points, tone, radius: 3},
    {point: points[0], tone, radius: 5, hollow: true, label: 'start'},
    {text: label, at: [end.x, end.y - 0.9], tone},
  ];
}

const path = listPoints(SAMPLE_POLYNOMIAL, SAMPLE_START, SAMPLE_SETTINGS);

export const trajectory = drawPlane(
  {x: [-1, 4.5], y: [-1.5, 1.5], grid: false},
  [
    ...path.slice(0, -1).map(createContour),
    {polyline: path, tone: 'accent', strokeWidth: 2.5},
    {points: path, tone: 'accent', radius: 3},
    {point: SAMPLE_START, tone: 'accent', label: 'start'},
    {point: path[path.length - 1], tone: 'success'},
  ],
);

export const learningRates = drawPlot(
  {
    x: {range: [0, 15], title: 'liczba kroków'},
    y: {range: [1e-6, 1e3], log: true, title: 'f(x, y)'},
    height: 210,
  },
  [
    createErrorSeries(0.02, 'neutral'),
    createErrorSeries(0.1, 'primary'),
    createErrorSeries(0.2, 'success'),
    createErrorSeries(0.26, 'danger'),
  ],
);

export const localMinimum = drawPlot(
  {x: {range: [-2.5, 2.5], title: 'x'}, y: {range: [-7.5, 4], title: 'f(x)'}},
  [
    {fn: x => evaluatePolynomial(QUARTIC, {x, y: 0}), tone: 'neutral'},
    ...createQuarticDescent(2, 'warning', 'lokalne'),
    ...createQuarticDescent(0, 'success', 'globalne'),
  ],
);
