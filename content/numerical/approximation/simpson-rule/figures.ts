import {
  drawArrayRows,
  drawPlot,
  type Coordinates,
  type Drawing,
  type Interval,
  type PlotMark,
  type Tone,
} from '@kit';

type Integrand = (x: number) => number;

interface Parabola {
  fn: Integrand;
  range: Interval;
}

/** The integral of exp(-x^2) over [0, 1]: erf(1) * sqrt(pi) / 2. */
const GAUSSIAN_INTEGRAL = 0.746824132812427;
const SQUARE_ROOT_INTEGRAL = 2 / 3;
const SAMPLE_NODES = [0, 0.25, 0.5, 0.75, 1];
const SUBINTERVAL_COUNTS = [2, 4, 8, 16, 32, 64];
const PAIR_TONES: Tone[] = ['primary', 'warning', 'accent'];

function evaluateGaussian(x: number): number {
  return Math.exp(-x * x);
}

function listSimpsonWeights(n: number): number[] {
  const interior = Array.from({length: n - 1}, (_, i) => (i % 2 === 0 ? 4 : 2));
  return [1, ...interior, 1];
}

function listTrapezoidWeights(n: number): number[] {
  return [1, ...Array.from({length: n - 1}, () => 2), 1];
}

/** Over [0, 1], each rule is a weighted mean of the sampled values. */
function measureErrors(
  listWeights: (n: number) => number[],
  f: Integrand,
  exact: number,
): Coordinates[] {
  return SUBINTERVAL_COUNTS.map(n => {
    const ruleWeights = listWeights(n);
    const weightedSum = ruleWeights.reduce(
      (sum, weight, i) => sum + weight * f(i / n),
      0,
    );
    const totalWeight = ruleWeights.reduce((sum, weight) => sum + weight);
    return [n, Math.abs(weightedSum / totalWeight - exact)];
  });
}

function fitParabola(pairIndex: number): Parabola {
  const [start, center, end] = SAMPLE_NODES.slice(2 * pairIndex);
  const [y0, y1, y2] = [start, center, end].map(evaluateGaussian);
  function evaluateParabola(x: number): number {
    const u = (x - center) / (end - center);
    return y1 + (u * (y2 - y0)) / 2 + (u * u * (y0 - 2 * y1 + y2)) / 2;
  }
  return {fn: evaluateParabola, range: [start, end]};
}

function drawWeights(): Drawing {
  const pairRows = PAIR_TONES.map((tone, i) => ({
    label: `para ${i + 1}`,
    values: listSimpsonWeights(2),
    offset: 2 * i,
    tone,
  }));
  const totals = listSimpsonWeights(2 * pairRows.length);
  return drawArrayRows([
    ...pairRows,
    {
      label: 'razem',
      values: totals,
      tone: 'success',
      notes: totals.map((_, i) => `y_{${i}}`),
    },
  ]);
}

const sampleParabolas = [0, 1].map(fitParabola);

export const weights = drawWeights();

export const parabolas = drawPlot(
  {
    x: {range: [0, 1.5], ticks: [...SAMPLE_NODES, 1.25, 1.5]},
    y: {range: [0, 1.25], ticks: [0, 0.5, 1]},
    height: 200,
  },
  [
    ...sampleParabolas.map(({fn, range}, i): PlotMark => ({
      area: fn,
      range,
      tone: PAIR_TONES[i],
    })),
    {
      polylines: SAMPLE_NODES.map(x => [
        {x, y: 0},
        {x, y: evaluateGaussian(x)},
      ]),
      tone: 'neutral',
      strokeWidth: 1,
    },
    ...sampleParabolas.map(({fn}, i): PlotMark => ({
      fn,
      tone: PAIR_TONES[i],
      dashed: true,
      name: `parabola ${i + 1}`,
    })),
    {
      fn: evaluateGaussian,
      tone: 'neutral',
      stroke: 'text',
      strokeWidth: 1.5,
      label: 'f(x)',
    },
    {
      points: SAMPLE_NODES.map(x => ({x, y: evaluateGaussian(x)})),
      tone: 'neutral',
    },
  ],
);

export const error = drawPlot(
  {
    x: {
      range: [2, 64],
      log: true,
      ticks: SUBINTERVAL_COUNTS,
      title: 'liczba pasków',
    },
    y: {range: [1e-10, 1], log: true, title: 'błąd'},
    height: 220,
  },
  [
    {
      polyline: measureErrors(
        listSimpsonWeights,
        Math.sqrt,
        SQUARE_ROOT_INTEGRAL,
      ),
      markers: true,
      tone: 'danger',
      label: 'Simpson, √x',
    },
    {
      polyline: measureErrors(
        listTrapezoidWeights,
        evaluateGaussian,
        GAUSSIAN_INTEGRAL,
      ),
      markers: true,
      tone: 'neutral',
      dashed: true,
      label: 'trapezy, dzwon',
    },
    {
      polyline: measureErrors(
        listSimpsonWeights,
        evaluateGaussian,
        GAUSSIAN_INTEGRAL,
      ),
      markers: true,
      tone: 'success',
      label: 'Simpson, dzwon',
    },
  ],
);
