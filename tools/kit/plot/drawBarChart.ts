import {scaleLinear, scaleLog} from 'd3-scale';
import {
  LINE_HEIGHT,
  MAX_WIDTH,
  drawLabel,
  drawLine,
  drawRect,
  drawText,
  getBoundingBox,
  measureWidestText,
  overlay,
  reserveSpace,
  wrapText,
  type Drawing,
  type TextOptions,
  type Tone,
} from '../core';
import {BAR_STYLE} from '../plane/markStyles';
import {
  TICK_GAP,
  TICK_TEXT,
  drawGridLines,
  drawTickLabels,
  formatTick,
} from '../plane/ticks';
import {createAxis} from './axis';

const CATEGORY_TEXT: TextOptions = {size: 12};
const VALUE_TEXT: TextOptions = {size: 11, font: 'semibold'};
const DEFAULT_HEIGHT = 140;
const ROW_BAR_THICKNESS = 16;
const ROW_GAP = 8;
const MAX_COLUMN_WIDTH = 44;

export interface Bar {
  label: string | number;
  value: number;
  tone?: Tone;
}

export interface BarChartOptions {
  horizontal?: boolean;
  log?: boolean;
  /** Names the values, above the chart. */
  title?: string;
  format?: (value: number) => string;
  /** Extends the scale to this value, so that several charts can share it. */
  max?: number;
  width?: number;
  /** Of a vertical chart's bar area. */
  height?: number;
}

/** Returns the range of the value axis. Bars start at 0, or at its start if it is logarithmic. */
function getValueRange(
  bars: readonly Bar[],
  {log, max = 0}: BarChartOptions,
): [number, number] {
  const values = bars.map(bar => bar.value);
  const end = Math.max(max, ...values);
  if (!log) {
    const start = Math.min(0, ...values);
    return [start, start < end ? end : 1];
  }
  if (values.some(value => value <= 0)) {
    throw new Error(
      `A logarithmic bar chart needs positive values, got [${values}].`,
    );
  }
  return [10 ** (Math.ceil(Math.log10(Math.min(...values))) - 1), end];
}

function drawRows(bars: readonly Bar[], options: BarChartOptions): Drawing {
  const {width = MAX_WIDTH, format = formatTick, log} = options;
  const labels = bars.map(bar =>
    wrapText(String(bar.label), 0.4 * width, CATEGORY_TEXT),
  );
  const labelWidth = measureWidestText(labels.flat(), CATEGORY_TEXT) + TICK_GAP;
  const valueWidth =
    measureWidestText(
      bars.map(bar => format(bar.value)),
      VALUE_TEXT,
    ) + TICK_GAP;
  const range = getValueRange(bars, options);
  const getX = (log ? scaleLog() : scaleLinear())
    .domain(range)
    .range([0, width - labelWidth - valueWidth]);
  const baseline = log ? 0 : getX(0);
  const lineCount = Math.max(...labels.map(lines => lines.length));
  const rowHeight =
    Math.max(ROW_BAR_THICKNESS, lineCount * 12 * LINE_HEIGHT) + ROW_GAP;
  const height = bars.length * rowHeight;
  const rows = bars.map(({value, tone = 'primary'}, index) => {
    const y = (index + 0.5) * rowHeight;
    const box = getBoundingBox([
      {x: baseline, y: y - ROW_BAR_THICKNESS / 2},
      {x: getX(value), y: y + ROW_BAR_THICKNESS / 2},
    ]);
    return [
      drawText(
        labels[index].join('\n'),
        {x: -TICK_GAP, y},
        {...CATEGORY_TEXT, anchor: 'right'},
      ),
      drawRect(box, {...BAR_STYLE, tone, radius: 2}),
      drawLabel(format(value), box, 'right', {...VALUE_TEXT, gap: TICK_GAP}),
    ];
  });
  return overlay(
    reserveSpace({x: -labelWidth, y: 0, width, height}),
    rows,
    drawLine({x: baseline, y: 0}, {x: baseline, y: height}, {strokeWidth: 1}),
  );
}

/** Shows each value above its bar if all of them fit, and a value axis otherwise. */
function drawColumns(bars: readonly Bar[], options: BarChartOptions): Drawing {
  const {
    width = MAX_WIDTH,
    height = DEFAULT_HEIGHT,
    format = formatTick,
    log,
  } = options;
  const values = bars.map(bar => bar.value);
  const showsValues =
    measureWidestText(
      values.map(value => format(value)),
      VALUE_TEXT,
    ) +
      3 <=
    width / bars.length;
  const axis = createAxis(
    {range: getValueRange(bars, options), log, format: options.format},
    values,
    4,
  );
  const getY = (value: number): number => height * (1 - axis.scale(value));
  const ticks = showsValues
    ? []
    : axis.ticks.map(({value, text}) => ({position: getY(value), text}));
  const axisWidth = showsValues
    ? 0
    : measureWidestText(
        ticks.map(tick => tick.text),
        TICK_TEXT,
      ) + TICK_GAP;
  const frame = {x: 0, y: 0, width: width - axisWidth, height};
  const pitch = frame.width / bars.length;
  const halfWidth = Math.min(0.72 * pitch, MAX_COLUMN_WIDTH) / 2;
  const baseline = log ? height : getY(0);
  const columns = bars.map(({label, value, tone = 'primary'}, index) => {
    const x = (index + 0.5) * pitch;
    const box = getBoundingBox([
      {x: x - halfWidth, y: baseline},
      {x: x + halfWidth, y: getY(value)},
    ]);
    return [
      drawRect(box, {...BAR_STYLE, tone, radius: 2}),
      showsValues &&
        drawLabel(format(value), box, 'top', {...VALUE_TEXT, gap: 2}),
      drawText(
        label,
        {x, y: height + 4},
        {size: pitch < 40 ? 11 : 12, anchor: 'top', maxWidth: pitch - 4},
      ),
    ];
  });
  const topMargin = showsValues ? 16 : 7;
  return overlay(
    reserveSpace({...frame, y: -topMargin}),
    drawGridLines(
      [],
      ticks.map(tick => tick.position),
      frame,
    ),
    drawTickLabels([], ticks, frame),
    columns,
    drawGridLines([], [baseline], frame, 'line'),
  );
}

/** Draws one bar for each category. For bars along a numeric axis, use `drawPlot`. */
export function drawBarChart(
  bars: readonly Bar[],
  options: BarChartOptions = {},
): Drawing {
  if (bars.length === 0) {
    return overlay();
  }
  const chart = options.horizontal
    ? drawRows(bars, options)
    : drawColumns(bars, options);
  const {x, y, width} = chart.bounds;
  return overlay(
    chart,
    options.title !== undefined &&
      drawText(
        options.title,
        {x, y: y - 4},
        {size: 12, tone: 'muted', anchor: 'bottom-left', maxWidth: width},
      ),
  );
}
