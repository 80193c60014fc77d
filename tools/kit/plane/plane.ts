import {
  MAX_WIDTH,
  drawArrow,
  drawText,
  getBoundingBox,
  inflateBox,
  measureWidestText,
  overlay,
  type Drawing,
} from '../core';
import {drawMarks} from './drawMarks';
import {
  removeAbsentMarks,
  toPoint,
  type Coordinates,
  type Interval,
  type Mark,
  type MarkList,
  type Viewport,
} from './marks';
import {
  TICK_GAP,
  TICK_TEXT,
  drawGridLines,
  drawTickLabels,
  formatTick,
  type Tick,
} from './ticks';

const DEFAULT_MARGIN = 20;
const AXIS_OVERHANG = 10;
const DEFAULT_MAX_HEIGHT = 300;
const MIN_GRID_SPACING = 12;
const MIN_TICK_SPACING = 20;

export type PlaneOptions = (
  {x: Interval; y: Interval} | {fit: readonly Coordinates[]}
) & {
  /** With `cells`, integer coordinates are the centers of the grid's cells. */
  grid?: boolean | 'cells';
  axes?: boolean;
  /** Points the y axis down, as on a screen. */
  yDown?: boolean;
  /** Room around the frame for the labels of points near its edge. */
  margin?: number;
  maxWidth?: number;
  maxHeight?: number;
};

export interface Plane extends Viewport {
  /** Drawing units in one world unit, along both axes. */
  scale: number;
  options: PlaneOptions;
}

/** Returns the least of 1, 2 and 5 times a power of ten that reaches `minStep`. */
function getRoundStep(minStep: number): number {
  const power = 10 ** Math.floor(Math.log10(minStep));
  return power * ([1, 2, 5].find(factor => factor * power >= minStep) ?? 10);
}

function getLength([min, max]: Interval): number {
  return max - min;
}

function getFittingWindow(
  points: readonly Coordinates[],
  hasMargin: boolean,
): Interval[] {
  const box = getBoundingBox(points.map(toPoint));
  const step = getRoundStep((Math.max(box.width, box.height) || 10) / 12);
  const intervals: Interval[] = [
    [box.x, box.x + box.width],
    [box.y, box.y + box.height],
  ];
  const margin = intervals.flat().every(Number.isInteger)
    ? Math.max(1, step)
    : step;
  return intervals.map(([min, max]) =>
    hasMargin || min === max
      ? [
          (Math.round(min / margin) - 1) * margin,
          (Math.round(max / margin) + 1) * margin,
        ]
      : [min, max],
  );
}

function getWindow(options: PlaneOptions): Interval[] {
  const intervals =
    'fit' in options
      ? getFittingWindow(options.fit, options.grid !== false)
      : [options.x, options.y];
  const margin = options.grid === 'cells' ? 0.5 : 0;
  return intervals.map(([min, max]) => [min - margin, max + margin]);
}

function listMultiples([min, max]: Interval, step: number): number[] {
  const tolerance = 1e-9;
  const first = Math.ceil(min / step - tolerance);
  const last = Math.floor(max / step + tolerance);
  return Array.from(
    {length: last - first + 1},
    (_, index) => (first + index) * step,
  );
}

/** Returns a round step of at least `minSpacing` drawing units. */
function getStep({x, y, scale, options}: Plane, minSpacing: number): number {
  const prefersIntegers =
    options.grid === 'cells' || Math.max(getLength(x), getLength(y)) >= 4;
  return Math.max(getRoundStep(minSpacing / scale), prefersIntegers ? 1 : 0);
}

function listTicks(plane: Plane, axis: 'x' | 'y', step: number): Tick[] {
  return listMultiples(plane[axis], step).map(value => ({
    position: plane.toDrawing([value, value])[axis],
    text: formatTick(value),
  }));
}

function measureTicks(plane: Plane, axis: 'x' | 'y', step: number): number {
  return measureWidestText(
    listTicks(plane, axis, step).map(tick => tick.text),
    TICK_TEXT,
  );
}

function getTickStep(plane: Plane): number {
  const labelWidth = measureTicks(plane, 'x', getStep(plane, MIN_TICK_SPACING));
  return getStep(plane, Math.max(MIN_TICK_SPACING, labelWidth + 8));
}

function fitPlane(options: PlaneOptions, horizontalMargins: number): Plane {
  const {
    maxWidth = MAX_WIDTH,
    maxHeight = DEFAULT_MAX_HEIGHT,
    margin = DEFAULT_MARGIN,
    yDown,
  } = options;
  const [x, y] = getWindow(options);
  if (
    ![x, y].every(
      interval => getLength(interval) > 0 && getLength(interval) < Infinity,
    )
  ) {
    throw new Error(
      `The plane needs finite intervals with min < max, got x: [${x}] and y: [${y}].`,
    );
  }
  const scale = Math.min(
    (maxWidth - horizontalMargins) / getLength(x),
    (maxHeight - 2 * margin) / getLength(y),
  );
  return {
    x,
    y,
    scale,
    options,
    frame: {
      x: 0,
      y: 0,
      width: scale * getLength(x),
      height: scale * getLength(y),
    },
    toDrawing: coordinates => {
      const point = toPoint(coordinates);
      return {
        x: scale * (point.x - x[0]),
        y: scale * (yDown ? point.y - y[0] : y[1] - point.y),
      };
    },
    toWorld: point => ({
      x: x[0] + point.x / scale,
      y: yDown ? y[0] + point.y / scale : y[1] - point.y / scale,
    }),
  };
}

/** Creates the largest window with equal scales that fits `maxWidth` and `maxHeight`. */
export function createPlane(options: PlaneOptions): Plane {
  const {margin = DEFAULT_MARGIN} = options;
  const plane = fitPlane(options, 2 * margin);
  if (options.axes === false) {
    return plane;
  }
  const step = getTickStep(plane);
  const left = Math.max(
    margin,
    measureTicks(plane, 'y', step) + TICK_GAP,
    measureTicks(plane, 'x', step) / 2,
  );
  const right = Math.max(margin, measureTicks(plane, 'x', step) / 2);
  return fitPlane(options, left + right);
}

function drawPlaneGrid(plane: Plane): Drawing {
  const {frame, scale} = plane;
  if (plane.options.grid === 'cells') {
    return drawGridLines(
      listMultiples([0, frame.width], scale),
      listMultiples([0, frame.height], scale),
      frame,
    );
  }
  const tickStep = getTickStep(plane);
  const fineStep = getStep(plane, MIN_GRID_SPACING);
  // Each tick needs a line, which a step of 2 under ticks of 5 would not give.
  const step =
    Math.round((2 * tickStep) / fineStep) % 2 === 0 ? fineStep : tickStep;
  const [xs, ys] = (['x', 'y'] as const).map(axis =>
    listTicks(plane, axis, step).map(tick => tick.position),
  );
  return drawGridLines(xs, ys, frame);
}

function drawAxisArrows({x, y, frame, options, toDrawing}: Plane): Drawing {
  const origin = toDrawing([0, 0]);
  const xTip = {x: frame.width + AXIS_OVERHANG, y: origin.y};
  const yTip = {x: origin.x, y: options.yDown ? frame.height : -AXIS_OVERHANG};
  const yStart = {x: origin.x, y: options.yDown ? 0 : frame.height};
  const hasXAxis = y[0] <= 0 && y[1] >= 0;
  const hasYAxis = x[0] <= 0 && x[1] >= 0;
  return overlay(
    hasXAxis && drawArrow({x: 0, y: origin.y}, xTip, {strokeWidth: 1}),
    hasYAxis && drawArrow(yStart, yTip, {strokeWidth: 1}),
    !options.yDown && [
      hasXAxis && drawText('x', {x: xTip.x + 6, y: xTip.y - 1}, TICK_TEXT),
      hasYAxis && drawText('y', {x: yTip.x + 9, y: yTip.y - 1}, TICK_TEXT),
    ],
  );
}

function drawPlaneAxes(plane: Plane): Drawing {
  const step = getTickStep(plane);
  return overlay(
    plane.options.grid !== 'cells' && drawAxisArrows(plane),
    drawTickLabels(
      listTicks(plane, 'x', step),
      listTicks(plane, 'y', step),
      plane.frame,
    ),
  );
}

export function drawPlane(
  planeOrOptions: Plane | PlaneOptions,
  marks: MarkList<Mark>,
): Drawing {
  const plane =
    'frame' in planeOrOptions ? planeOrOptions : createPlane(planeOrOptions);
  const {grid = true, axes = true, margin = DEFAULT_MARGIN} = plane.options;
  const background = overlay(
    grid && drawPlaneGrid(plane),
    axes && drawPlaneAxes(plane),
  );
  return drawMarks(
    removeAbsentMarks(marks),
    plane,
    background,
    inflateBox(plane.frame, margin),
  );
}
