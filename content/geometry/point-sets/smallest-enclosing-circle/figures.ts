import {
  addLegend,
  drawPlane,
  drawSteps,
  type Drawing,
  type Point,
  type Tone,
} from '@kit';
import {createCircle, listAttempts, type Attempt} from './algorithm';

const POINTS = [
  {x: 2, y: 2},
  {x: 6, y: 4},
  {x: 10, y: 2},
  {x: 8, y: 5},
  {x: 6, y: 10},
  {x: 3, y: 7},
];
const NAMES = [...'ABCDEF'];
const PANEL_OPTIONS = {axes: false, grid: false, maxWidth: 153, margin: 2};

function drawTriangleCircles(triangle: Point[]): Drawing {
  const attempts = listAttempts(triangle);
  const smallest = attempts[attempts.length - 1].circle;
  const circumcircle = createCircle(triangle);
  return drawPlane({x: [-5.5, 5.5], y: [-5.5, 7.5], ...PANEL_OPTIONS}, [
    {
      circle: circumcircle.center,
      radius: circumcircle.radius,
      tone: 'neutral',
      dashed: true,
    },
    {
      circle: smallest.center,
      radius: smallest.radius,
      tone: 'success',
      filled: true,
    },
    {polygon: triangle, tone: 'neutral', fill: 'none'},
    {points: triangle},
    {point: smallest.center, tone: 'success', hollow: true, radius: 3},
  ]);
}

export const support = addLegend(
  drawSteps(
    [
      {
        label: 'trzy punkty na brzegu',
        drawing: drawTriangleCircles([
          {x: -4, y: 3},
          {x: 4, y: 3},
          {x: 0, y: -5},
        ]),
      },
      {
        label: 'dwa punkty na brzegu',
        drawing: drawTriangleCircles([
          {x: -4, y: 3},
          {x: 4, y: 3},
          {x: 0, y: 5},
        ]),
      },
    ],
    {columns: 2, numbered: false},
  ),
  [
    {tone: 'success', label: 'najmniejszy okrąg', symbol: 'line'},
    {tone: 'neutral', label: 'okrąg opisany', symbol: 'line', dashed: true},
  ],
);

function getPointTone(attempt: Attempt, index: number): Tone {
  if (index === attempt.outlier) {
    return 'danger';
  }
  return attempt.support.includes(index) ? 'primary' : 'neutral';
}

function formatAttemptLabel(attempt: Attempt): string {
  const names = attempt.support.map(index => NAMES[index]).join('');
  return attempt.outlier === undefined
    ? `${names}: wynik`
    : `${names}: wystaje ${NAMES[attempt.outlier]}`;
}

function drawAttempt(attempt: Attempt): Drawing {
  const {center, radius} = attempt.circle;
  const visitedPoints = POINTS.slice(0, attempt.visitedCount);
  return drawPlane({x: [-1, 13], y: [-2.5, 12], ...PANEL_OPTIONS}, [
    {
      circle: center,
      radius,
      filled: true,
      tone: attempt.outlier === undefined ? 'success' : 'primary',
    },
    ...visitedPoints.map((point, index) => ({
      point,
      label: NAMES[index],
      tone: getPointTone(attempt, index),
    })),
  ]);
}

export const growth = addLegend(
  drawSteps(
    listAttempts(POINTS)
      .filter(({circle}) => circle.radius > 0)
      .map(attempt => ({
        label: formatAttemptLabel(attempt),
        drawing: drawAttempt(attempt),
      })),
    {columns: 2},
  ),
  [
    {tone: 'primary', label: 'wyznacza okrąg', symbol: 'circle', solid: true},
    {tone: 'danger', label: 'wystaje', symbol: 'circle', solid: true},
  ],
);
