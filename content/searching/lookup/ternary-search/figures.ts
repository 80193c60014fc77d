import {
  addLegend,
  drawFlowchart,
  drawLine,
  drawPlane,
  drawPlot,
  drawText,
  drawTimeline,
  formatCellValue,
  overlay,
} from '@kit';
import {traceTernarySearch} from './algorithm';

const LAND_DISTANCE = 30;
const WATER_DISTANCE = 30;
const SHORE_LENGTH = 90;
const RUN_SPEED = 5;
const SWIM_SPEED = 2;
const STRAIGHT_ENTRY =
  (SHORE_LENGTH * LAND_DISTANCE) / (LAND_DISTANCE + WATER_DISTANCE);
const SHOWN_ITERATION_COUNT = 8;
const MIN_PLOTTED_TIME = 28;
const MAX_PLOTTED_TIME = 55;

function computeTime(x: number): number {
  return (
    Math.hypot(LAND_DISTANCE, x) / RUN_SPEED +
    Math.hypot(WATER_DISTANCE, SHORE_LENGTH - x) / SWIM_SPEED
  );
}

function formatTime(x: number): string {
  return `${formatCellValue(Number(computeTime(x).toFixed(2)))} s`;
}

const {iterations, minimizer} = traceTernarySearch(
  computeTime,
  0,
  SHORE_LENGTH,
);
const [first] = iterations;
const lifeguard = {x: 0, y: -LAND_DISTANCE};
const swimmer = {x: SHORE_LENGTH, y: WATER_DISTANCE};
const entry = {x: minimizer, y: 0};

export const beach = addLegend(
  drawPlane(
    {x: [-14, 104], y: [-42, 42], grid: false, axes: false, margin: 2},
    [
      {
        rect: [
          {x: -14, y: 0},
          {x: 104, y: 42},
        ],
        tone: 'info',
        stroke: 'none',
      },
      {
        rect: [
          {x: -14, y: -42},
          {x: 104, y: 0},
        ],
        tone: 'warning',
        stroke: 'none',
      },
      {text: 'woda', at: [0, 8]},
      {text: 'plaża', at: [0, -8]},
      {segment: [lifeguard, swimmer], tone: 'neutral', dashed: true},
      {polyline: [lifeguard, entry, swimmer], tone: 'success'},
      {point: lifeguard, label: 'ratownik', labelSide: 'bottom'},
      {point: swimmer, label: 'pływak', labelSide: 'top'},
      {point: entry, tone: 'success', label: 'x', labelSide: 'bottom-right'},
    ],
  ),
  [
    {
      tone: 'neutral',
      symbol: 'line',
      dashed: true,
      label: `po prostej: ${formatTime(STRAIGHT_ENTRY)}`,
    },
    {
      tone: 'success',
      symbol: 'line',
      label: `najszybciej: ${formatTime(minimizer)}`,
    },
  ],
);

export const flowchart = drawFlowchart(
  [
    {
      for: 'i',
      from: 1,
      to: 'k',
      do: [
        'p ← ℓ + (r − ℓ) / 3\nq ← r − (r − ℓ) / 3',
        {if: 'f(p) < f(q)', then: ['r ← q'], else: ['ℓ ← p']},
      ],
    },
    {return: '(ℓ + r) / 2'},
  ],
  {start: 'minimum(f, ℓ, r, k)'},
);

export const firstIteration = drawPlot(
  {
    x: {range: [0, SHORE_LENGTH], ticks: [0, 30, 60, 90], title: 'x [m]'},
    y: {range: [MIN_PLOTTED_TIME, MAX_PLOTTED_TIME], title: 'czas f(x) [s]'},
  },
  [
    {
      rect: [
        {x: first.discarded[0], y: MIN_PLOTTED_TIME},
        {x: first.discarded[1], y: MAX_PLOTTED_TIME},
      ],
      tone: 'danger',
      stroke: 'none',
    },
    {text: 'odcięta\nczęść', at: [15, 35]},
    {fn: computeTime, tone: 'primary'},
    {
      point: [first.leftProbe, computeTime(first.leftProbe)],
      tone: 'warning',
      label: 'f(p)',
      labelSide: 'top-right',
    },
    {
      point: [first.rightProbe, computeTime(first.rightProbe)],
      tone: 'warning',
      label: 'f(q)',
      labelSide: 'top-right',
    },
    {
      point: [minimizer, computeTime(minimizer)],
      tone: 'success',
      label: 'minimum',
      labelSide: 'bottom',
    },
  ],
);

const timeline = drawTimeline(
  iterations
    .slice(0, SHOWN_ITERATION_COUNT)
    .flatMap(({kept, discarded}, index) => {
      const row = `${index + 1}.`;
      return [
        {row, start: kept[0], end: kept[1], tone: 'primary' as const},
        {
          row,
          start: discarded[0],
          end: discarded[1],
          tone: 'danger' as const,
          dashed: true,
        },
      ];
    }),
  {
    axisLabel: 'x [m]',
    ticks: [0, 15, 30, 45, 60, 75, 90],
  },
);
const lastBar = timeline.getCellBox(2 * SHOWN_ITERATION_COUNT - 1);
const minimizerX = timeline.getX(minimizer);

// The `markers` option of drawTimeline would draw the line behind the bars.
export const intervals = addLegend(
  overlay(
    timeline,
    drawLine(
      {x: minimizerX, y: 0},
      {x: minimizerX, y: lastBar.y + lastBar.height + 6},
      {tone: 'success', dashed: true},
    ),
    drawText(
      'minimum',
      {x: minimizerX, y: -2},
      {size: 12, font: 'semibold', tone: 'success', anchor: 'bottom'},
    ),
  ),
  [
    {tone: 'primary', label: 'zostaje'},
    {tone: 'danger', dashed: true, label: 'odcięta część'},
  ],
);
