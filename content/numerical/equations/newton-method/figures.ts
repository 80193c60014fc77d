import {drawPlot, type Coordinates, type Drawing, type Mark} from '@kit';
import {computeTangent, evaluatePolynomial, type Tangent} from './algorithm';

const WORKED_POLYNOMIAL = [2, 0, 1, -2];
const WORKED_ROOT = 0.8351223484813665;
const DOUBLE_ROOT_POLYNOMIAL = [1, 0, 0];
const CYCLE_POLYNOMIAL = [1, 0, -5, 0];
const START = 2;

function listTangents(
  coefficients: number[],
  start: number,
  count: number,
): Tangent[] {
  const sequence = [computeTangent(coefficients, start)];
  while (sequence.length < count) {
    const {nextX} = sequence[sequence.length - 1];
    sequence.push(computeTangent(coefficients, nextX));
  }
  return sequence;
}

function createTangentMarks({x, value, nextX}: Tangent): Mark[] {
  return [
    {
      segment: [
        [x, 0],
        [x, value],
      ],
      tone: 'neutral',
      dashed: true,
      strokeWidth: 1,
    },
    {
      segment: [
        [x, value],
        [nextX, 0],
      ],
      tone: 'warning',
    },
    {point: [x, value], tone: 'warning', radius: 3},
  ];
}

function drawTangents(): Drawing {
  const steps = listTangents(WORKED_POLYNOMIAL, START, 3);
  const approximations = [START, ...steps.map(({nextX}) => nextX)];
  return drawPlot(
    {
      x: {range: [0.6, 2.1], ticks: [1, 1.5, 2]},
      y: {range: [-3, 18], ticks: [0, 4, 8, 12, 16]},
      height: 250,
    },
    [
      {fn: x => evaluatePolynomial(WORKED_POLYNOMIAL, x), tone: 'neutral'},
      ...steps.flatMap(createTangentMarks),
      ...approximations.map((x, index): Mark => ({
        point: [x, 0],
        tone: 'primary',
        label: `x_{${index}}`,
        labelSide: 'bottom',
      })),
      {text: '2x³ + x − 2', at: [1.65, 10], anchor: 'right'},
    ],
  );
}

function listErrors(coefficients: number[], root: number): Coordinates[] {
  return listTangents(coefficients, START, 7).map(({x}, index) => [
    index,
    Math.abs(x - root),
  ]);
}

export const tangents = drawTangents();

export const convergence = drawPlot(
  {
    x: {range: [0, 6], title: 'liczba iteracji'},
    y: {range: [1e-15, 10], log: true, title: 'błąd'},
  },
  [
    {
      polyline: listErrors(WORKED_POLYNOMIAL, WORKED_ROOT),
      markers: true,
      tone: 'primary',
      name: '2x³ + x − 2',
    },
    {
      polyline: listErrors(DOUBLE_ROOT_POLYNOMIAL, 0),
      markers: true,
      dashed: true,
      tone: 'danger',
      name: 'x²',
    },
  ],
);

export const cycle = drawPlot(
  {x: {range: [-2.6, 2.6]}, y: {range: [-6, 6], ticks: [-4, 0, 4]}},
  [
    {fn: x => evaluatePolynomial(CYCLE_POLYNOMIAL, x), tone: 'neutral'},
    ...listTangents(CYCLE_POLYNOMIAL, 1, 2).flatMap(createTangentMarks),
    {
      point: [1, 0],
      tone: 'primary',
      label: 'x_{0} = x_{2}',
      labelSide: 'top-right',
    },
    {
      point: [-1, 0],
      tone: 'primary',
      label: 'x_{1} = x_{3}',
      labelSide: 'bottom-left',
    },
    {text: 'x³ − 5x', at: [2.4, 5], anchor: 'right'},
  ],
);
