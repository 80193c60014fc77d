import {scaleLinear} from 'd3-scale';
import {
  MAX_WIDTH,
  drawLabel,
  drawLine,
  drawText,
  flattenLayers,
  measureText,
  measureWidestText,
  overlay,
  type Box,
  type Drawing,
  type Tone,
} from '../core';
import {
  drawCell,
  formatCellValue,
  getBoxAt,
  type CellStyle,
  type SequenceDrawing,
} from './cells';
import {INDEX_TEXT, drawRowLabel, measureRowLabels} from './labels';
import {removeAbsent, type OptionalList} from './marks';
import {
  assignLanes,
  dropCollidingLabels,
  spreadLabels,
  type Span,
} from './spans';

const BAR_HEIGHT = 22;
const ROW_GAP = 6;
const LABEL_HEIGHT = 16;
const TICK_LENGTH = 4;
const TICK_SPACING = 26;
const BAR_TEXT = {size: 12, font: 'semibold'} as const;

export interface TimelineInterval extends CellStyle, Span {
  label?: string;
  /** A row's name, shown on the left, or its number. Default: the first free row. */
  row?: string | number;
}

export interface TimelineMarker {
  time: number;
  label?: string;
  tone?: Tone;
}

export interface TimelineOptions {
  /** Fixes the named rows and their order. */
  rows?: readonly string[];
  min?: number;
  max?: number;
  /** Default: round numbers. */
  ticks?: readonly number[] | 'endpoints';
  axisLabel?: string;
  markers?: OptionalList<TimelineMarker>;
  maxWidth?: number;
}

export interface TimelineDrawing extends SequenceDrawing {
  getX(time: number): number;
}

type Scale = (time: number) => number;

function assignRows(
  intervals: readonly TimelineInterval[],
  rowNames: readonly string[],
): number[] {
  const givenRows = intervals.map(({row}) =>
    typeof row === 'string' ? rowNames.indexOf(row) : row,
  );
  const firstFreeRow = Math.max(
    rowNames.length,
    ...givenRows.map(row => (row ?? -1) + 1),
  );
  const lanes = assignLanes(intervals.filter(({row}) => row === undefined));
  let laneIndex = 0;
  return givenRows.map(row => row ?? firstFreeRow + lanes[laneIndex++]);
}

function getBarBox({start, end}: Span, getX: Scale, y: number): Box {
  const width = Math.max(2, getX(end) - getX(start) - 2);
  return {
    x: (getX(start) + getX(end) - width) / 2,
    y,
    width,
    height: BAR_HEIGHT,
  };
}

function hasRoomForLabel(interval: TimelineInterval, getX: Scale): boolean {
  return (
    !interval.label ||
    measureText(interval.label, BAR_TEXT) + 3 <=
      getBarBox(interval, getX, 0).width
  );
}

/** A label that is wider than its bar stands above it. */
function drawRow(
  intervals: readonly TimelineInterval[],
  getX: Scale,
  y: number,
  limits: Span,
): Drawing {
  const outsideLabels = intervals
    .filter(interval => !hasRoomForLabel(interval, getX))
    .sort((first, second) => first.start - second.start)
    .map(interval =>
      drawLabel(interval.label ?? '', getBarBox(interval, getX, y), 'top', {
        ...BAR_TEXT,
        tone: interval.tone,
        gap: 1,
        plate: true,
      }),
    );
  return overlay(
    intervals.map(interval =>
      drawCell(
        hasRoomForLabel(interval, getX) ? interval.label : '',
        getBarBox(interval, getX, y),
        {radius: 5, ...interval},
        BAR_TEXT,
      ),
    ),
    spreadLabels(outsideLabels, limits),
  );
}

function drawTicks(
  times: readonly number[],
  getX: Scale,
  axisY: number,
): Drawing {
  const tickEndY = axisY + TICK_LENGTH;
  return overlay(
    times
      .map(getX)
      .map(x => [
        drawLine({x, y: 0}, {x, y: axisY}, {tone: 'muted', strokeWidth: 1}),
        drawLine({x, y: axisY}, {x, y: tickEndY}, {strokeWidth: 1}),
      ]),
    dropCollidingLabels(
      times.map(time =>
        drawText(
          formatCellValue(time),
          {x: getX(time), y: tickEndY + 1},
          {...INDEX_TEXT, anchor: 'top'},
        ),
      ),
    ),
  );
}

function drawMarkers(
  markers: readonly TimelineMarker[],
  getX: Scale,
  axisY: number,
  limits: Span,
): Drawing {
  const labels = [...markers]
    .sort((first, second) => first.time - second.time)
    .map(({time, label = '', tone = 'danger'}) =>
      drawText(
        label,
        {x: getX(time), y: -2},
        {...BAR_TEXT, tone, anchor: 'bottom'},
      ),
    );
  return overlay(
    markers.map(({time, tone = 'danger'}) =>
      drawLine(
        {x: getX(time), y: 0},
        {x: getX(time), y: axisY},
        {tone, dashed: true},
      ),
    ),
    spreadLabels(flattenLayers(labels), limits),
  );
}

/** Draws intervals or a Gantt chart over an axis. `getCellBox` gives an interval's box. */
export function drawTimeline(
  intervals: readonly TimelineInterval[],
  options: TimelineOptions = {},
): TimelineDrawing {
  const {maxWidth = MAX_WIDTH, rows = [], ticks, axisLabel = ''} = options;
  const markers = removeAbsent(options.markers);
  const endpoints = [
    ...new Set(intervals.flatMap(({start, end}) => [start, end])),
  ];
  const times = [...endpoints, ...markers.map(({time}) => time)];
  const min = options.min ?? (times.length > 0 ? Math.min(...times) : 0);
  const max = options.max ?? Math.max(min, ...times);
  const rowNames = [
    ...new Set([
      ...rows,
      ...intervals.map(({row}) => row).filter(row => typeof row === 'string'),
    ]),
  ];

  const left = measureRowLabels(rowNames);
  const scale = scaleLinear().domain([min, max]);
  const roundTimes = scale
    .ticks((maxWidth - left) / TICK_SPACING)
    .filter(time => Number.isInteger(time) || !times.every(Number.isInteger));
  const tickTimes = ticks === 'endpoints' ? endpoints : (ticks ?? roundTimes);
  const overhang =
    measureWidestText(tickTimes.map(formatCellValue), INDEX_TEXT) / 2;
  scale.range([left + overhang, maxWidth - overhang]);
  const getX: Scale = time => scale(time);
  const limits = {start: 0, end: maxWidth};

  const rowIndexes = assignRows(intervals, rowNames);
  const rowCount = Math.max(
    1,
    rowNames.length,
    ...rowIndexes.map(row => row + 1),
  );
  const rowTops: number[] = [];
  const rowDrawings: Drawing[] = [];
  let axisY = ROW_GAP;
  for (let row = 0; row < rowCount; row++) {
    const members = intervals.filter((_, index) => rowIndexes[index] === row);
    const y =
      axisY +
      (members.every(interval => hasRoomForLabel(interval, getX))
        ? 0
        : LABEL_HEIGHT);
    rowTops.push(y);
    rowDrawings.push(
      drawRowLabel(rowNames[row], {x: left, y, width: 0, height: BAR_HEIGHT}),
      drawRow(members, getX, y, limits),
    );
    axisY = y + BAR_HEIGHT + ROW_GAP;
  }

  const axis = overlay(
    drawTicks(tickTimes, getX, axisY),
    drawLine(
      {x: getX(min), y: axisY},
      {x: getX(max), y: axisY},
      {strokeWidth: 1},
    ),
  );
  const drawing = overlay(
    axis,
    drawLabel(axisLabel, axis.bounds, 'bottom', {tone: 'muted', gap: 2}),
    drawMarkers(markers, getX, axisY, limits),
    rowDrawings,
  );
  const boxes = intervals.map((interval, index) =>
    getBarBox(interval, getX, rowTops[rowIndexes[index]]),
  );
  return {...drawing, getX, getCellBox: index => getBoxAt(boxes, index)};
}
