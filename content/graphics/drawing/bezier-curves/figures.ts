import {
  addCaption,
  addLegend,
  drawPlane,
  drawPlot,
  stackHorizontally,
  type Drawing,
  type Mark,
} from '@kit';
import {
  SAMPLE_CONTROL_POINTS,
  evaluateBezier,
  flattenBezier,
} from './algorithm';
import {drawConstruction} from './drawing';

const CUBIC_BINOMIALS = [1, 3, 3, 1];
const smoothCurve = flattenBezier(SAMPLE_CONTROL_POINTS, 64);

function drawFlattening(segmentCount: number): Drawing {
  const polyline = flattenBezier(SAMPLE_CONTROL_POINTS, segmentCount);
  return addCaption(
    drawPlane(
      {
        x: [0.5, 11.5],
        y: [0.5, 7.5],
        grid: false,
        axes: false,
        margin: 2,
        maxWidth: 102,
      },
      [
        {polyline: smoothCurve, tone: 'success', strokeWidth: 1.5},
        {polyline, tone: 'primary', strokeWidth: 1.5},
        {points: polyline, tone: 'primary', radius: 2.5},
      ],
    ),
    `k = ${segmentCount}`,
  );
}

export const construction = addLegend(
  drawConstruction(
    SAMPLE_CONTROL_POINTS,
    smoothCurve,
    evaluateBezier(SAMPLE_CONTROL_POINTS, 0.5),
  ),
  [
    {label: 'runda 1', tone: 'warning', symbol: 'circle', solid: true},
    {label: 'runda 2', tone: 'accent', symbol: 'circle', solid: true},
    {label: 'runda 3', tone: 'primary', symbol: 'circle', solid: true},
    {label: 'krzywa', tone: 'success', symbol: 'line'},
  ],
);

export const weights = drawPlot(
  {
    x: {range: [0, 1], title: 't', ticks: [0, 0.25, 0.5, 0.75, 1]},
    y: {range: [0, 1], title: 'waga punktu'},
  },
  CUBIC_BINOMIALS.map((binomial, index): Mark => ({
    fn: t => binomial * t ** index * (1 - t) ** (3 - index),
    label: `P_{${index}}`,
  })),
);

export const flattening = addLegend(
  stackHorizontally([2, 4, 8].map(drawFlattening), {gap: 8}),
  [
    {label: 'krzywa', tone: 'success', symbol: 'line'},
    {label: 'łamana', tone: 'primary', symbol: 'line'},
  ],
);
