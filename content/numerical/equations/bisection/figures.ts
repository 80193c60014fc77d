import {
  addTitle,
  createPlot,
  drawCircle,
  drawFlowchart,
  drawLine,
  drawPlot,
  drawText,
  overlay,
  stackHorizontally,
  type Drawing,
  type Plot,
} from '@kit';
import {
  createPolynomial,
  getMidpoint,
  listBrackets,
  type Bracket,
  type RealFunction,
} from './algorithm';

const ROOT = 1.43342766386382;
const INITIAL_BRACKET = {a: 1, b: 2};
const FIRST_ROW_Y = 178;
const ROW_HEIGHT = 30;

const f = createPolynomial([1, 1, 0, -5]);

function drawBracketRow(
  plot: Plot,
  bracket: Bracket,
  {y, isLast}: {y: number; isLast: boolean},
): Drawing {
  const midpoint = getMidpoint(bracket);
  const [left, center, right] = [bracket.a, midpoint, bracket.b].map(x => ({
    x: plot.toDrawing([x, 0]).x,
    y,
  }));
  const sign = f(midpoint) < 0 ? '−' : '+';
  return overlay(
    drawLine(left, right, {
      tone: isLast ? 'success' : 'primary',
      strokeWidth: 3,
    }),
    isLast
      ? drawText(
          'końcowy przedział',
          {x: right.x + 10, y},
          {anchor: 'left', tone: 'success'},
        )
      : [
          drawText(
            sign,
            {x: center.x, y: y - 14},
            {font: 'semibold', plate: true},
          ),
          drawCircle(center, 3.5, {tone: 'warning', solid: true}),
        ],
  );
}

function drawIntervals(): Drawing {
  const brackets = listBrackets(f, INITIAL_BRACKET, 0.02);
  const plot = createPlot({
    x: {range: [1, 2], ticks: [1, 1.25, 1.5, 1.75, 2]},
    y: {range: [-4, 8], ticks: [-4, 0, 4, 8]},
    height: 130,
  });
  const root = plot.toDrawing([ROOT, 0]);
  const bottom = FIRST_ROW_Y + (brackets.length - 0.5) * ROW_HEIGHT;
  return overlay(
    drawLine(
      root,
      {x: root.x, y: bottom},
      {tone: 'success', dashed: true, strokeWidth: 1},
    ),
    drawPlot(plot, [
      {fn: f, tone: 'primary', label: 'x³ + x² − 5'},
      {point: [ROOT, 0], tone: 'success'},
    ]),
    brackets.map((bracket, index) =>
      drawBracketRow(plot, bracket, {
        y: FIRST_ROW_Y + index * ROW_HEIGHT,
        isLast: index === brackets.length - 1,
      }),
    ),
  );
}

function drawFailure(title: string, fn: RealFunction): Drawing {
  return addTitle(
    drawPlot(
      {
        x: {range: [-1.3, 2.3], ticks: [-1, 0, 1, 2]},
        y: {range: [-5, 5], ticks: [-4, 0, 4]},
        width: 154,
        height: 140,
      },
      [
        {fn, range: [-1, 2], tone: 'primary'},
        {
          points: [
            [-1, fn(-1)],
            [2, fn(2)],
          ],
          labels: ['a', 'b'],
          tone: 'warning',
        },
      ],
    ),
    title,
  );
}

export const flowchart = drawFlowchart([
  {input: 'a, b, ε'},
  'z ← znak(f(a))',
  {
    while: 'b − a > 2ε',
    do: [
      's ← (a + b) / 2\ny ← f(s)',
      {if: 'y = 0', then: [{return: 's'}]},
      {if: 'znak(y) = z', then: ['a ← s'], else: ['b ← s']},
    ],
  },
  {return: '(a + b) / 2'},
]);

export const intervals = drawIntervals();

export const convergence = drawPlot(
  {
    x: {range: [0, 20], title: 'liczba iteracji'},
    y: {range: [1e-8, 1], log: true, title: 'odległość od miejsca zerowego'},
  },
  [
    {fn: k => 2 ** -(k + 1), tone: 'warning', dashed: true, name: 'gwarancja'},
    {
      polyline: listBrackets(f, INITIAL_BRACKET, 1e-6).map((bracket, k) => [
        k,
        Math.abs(getMidpoint(bracket) - ROOT),
      ]),
      markers: true,
      tone: 'primary',
      name: 'rzeczywisty błąd',
    },
  ],
);

export const failures = stackHorizontally([
  drawFailure('f(x) = x²', x => x * x),
  drawFailure('f(x) = 1/x', x => 1 / x),
]);
