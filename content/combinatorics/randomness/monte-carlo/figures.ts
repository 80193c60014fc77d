import {
  addLegend,
  drawFlowchart,
  drawPlane,
  drawPlot,
  type Coordinates,
  type Drawing,
  type Mark,
} from '@kit';
import {runTrials, type Trial} from './algorithm';

const SEED = 31415;
const PLOTTED_DECADE_COUNT = 4;
const SAMPLES_PER_DECADE = 40;

function createPointMark(trial: Trial, index: number): Mark {
  return {
    point: trial,
    label: index + 1,
    tone: trial.isHit ? 'success' : 'danger',
    hollow: !trial.isHit,
  };
}

function computeStandardDeviation(pointCount: number): number {
  return Math.sqrt((Math.PI * (4 - Math.PI)) / pointCount);
}

function drawConvergence(): Drawing {
  const counts = Array.from(
    {length: PLOTTED_DECADE_COUNT * SAMPLES_PER_DECADE + 1},
    (_, index) => Math.round(10 ** (1 + index / SAMPLES_PER_DECADE)),
  );
  const maxCount = counts[counts.length - 1];
  const trials = runTrials(maxCount, SEED);
  const [upperBound, lowerBound] = [2, -2].map(factor =>
    counts.map((count): Coordinates => [
      count,
      Math.PI + factor * computeStandardDeviation(count),
    ]),
  );
  return drawPlot(
    {
      x: {range: [counts[0], maxCount], log: true, title: 'liczba punktów'},
      y: {range: [2.6, 3.8], title: 'przybliżenie'},
      height: 200,
    },
    [
      {horizontal: Math.PI, tone: 'neutral', strokeWidth: 1},
      {polyline: upperBound, tone: 'warning', dashed: true, label: 'π + 2σ'},
      {polyline: lowerBound, tone: 'warning', dashed: true, label: 'π − 2σ'},
      {
        polyline: counts.map(count => [count, trials[count - 1].estimate]),
        tone: 'primary',
      },
    ],
  );
}

export const flowchart = drawFlowchart([
  {input: 'n'},
  'k ← 0',
  {
    for: 'i',
    from: 1,
    to: 'n',
    do: ['x ← losuj()\ny ← losuj()', {if: 'x² + y² ≤ 1', then: ['k ← k + 1']}],
  },
  {output: '4 · k / n'},
]);

export const firstPoints = addLegend(
  drawPlane({x: [0, 1.1], y: [0, 1.1]}, [
    {
      rect: [
        [0, 0],
        [1, 1],
      ],
      fill: 'none',
      tone: 'neutral',
    },
    {arc: [0, 0], radius: 1, degrees: [0, 90], tone: 'primary'},
    ...runTrials(10, SEED).map(createPointMark),
  ]),
  [
    {tone: 'success', label: 'trafienie', symbol: 'circle', solid: true},
    {tone: 'danger', label: 'chybienie', symbol: 'circle'},
  ],
);

export const convergence = drawConvergence();
