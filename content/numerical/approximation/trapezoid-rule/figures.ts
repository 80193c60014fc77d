import {
  addTitle,
  arrangeInGrid,
  drawFlowchart,
  drawPlot,
  formatCellValue,
  type Drawing,
  type PlotMark,
  type Tone,
} from '@kit';
import {
  SAMPLE_INTEGRAL,
  evaluatePolynomial,
  integrateExactly,
  listSubintervals,
  listVertices,
  sumAreas,
  type Rule,
} from './algorithm';

const RULES: Rule[] = ['left', 'right', 'midpoint', 'trapezoid'];
const RULE_LABELS: Record<Rule, string> = {
  left: 'lewe brzegi',
  right: 'prawe brzegi',
  midpoint: 'środki',
  trapezoid: 'trapezy',
};
const SUBINTERVAL_COUNTS = [4, 8, 16, 32, 64, 128];

function drawRule(rule: Rule): Drawing {
  const subintervals = listSubintervals(SAMPLE_INTEGRAL, rule, 4);
  const plot = drawPlot(
    {
      x: {range: [0, 4], ticks: [0, 1, 2, 3, 4]},
      y: {range: [0, 10], ticks: [0, 5, 10]},
      width: 152,
      height: 110,
      grid: false,
    },
    [
      {
        polygons: subintervals.map(listVertices),
        tone: 'primary',
        strokeWidth: 1,
      },
      {
        fn: x => evaluatePolynomial(SAMPLE_INTEGRAL.coefficients, x),
        tone: 'neutral',
        stroke: 'text',
        strokeWidth: 1.5,
      },
    ],
  );
  return addTitle(
    plot,
    `${RULE_LABELS[rule]}: ${formatCellValue(sumAreas(subintervals))}`,
  );
}

function createErrorSeries(rule: Rule, tone: Tone): PlotMark {
  const exact = integrateExactly(SAMPLE_INTEGRAL);
  return {
    polyline: SUBINTERVAL_COUNTS.map(n => [
      n,
      Math.abs(sumAreas(listSubintervals(SAMPLE_INTEGRAL, rule, n)) - exact),
    ]),
    markers: true,
    label: RULE_LABELS[rule],
    tone,
  };
}

export const flowchart = drawFlowchart([
  {input: 'a, b, n'},
  'h ← (b − a) / n\ns ← (f(a) + f(b)) / 2',
  {for: 'i', from: 1, to: 'n − 1', do: ['s ← s + f(a + i · h)']},
  {output: 's · h'},
]);

export const variants = arrangeInGrid(RULES.map(drawRule), {columns: 2});

export const error = drawPlot(
  {
    x: {
      range: [4, 128],
      log: true,
      ticks: SUBINTERVAL_COUNTS,
      title: 'liczba pasków',
    },
    y: {range: [1e-4, 10], log: true, title: 'błąd w metrach'},
    height: 200,
  },
  [
    createErrorSeries('left', 'danger'),
    createErrorSeries('trapezoid', 'primary'),
    createErrorSeries('midpoint', 'success'),
  ],
);
