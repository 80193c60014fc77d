import {getDistance, type Point} from '../core';
import {toPoint, type Coordinates, type Interval, type Viewport} from './marks';

const SAMPLE_COUNT = 600;
const BISECTION_COUNT = 40;
const MAX_CONTINUOUS_STEP = 3;
const DEGREES_PER_ARC_SAMPLE = 3;
const GAP: Point = {x: NaN, y: NaN};

// Far outside any frame, yet small enough for exact clipping.
const MAX_COORDINATE = 1e7;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function isDefined({x, y}: Point): boolean {
  return !Number.isNaN(x + y);
}

function getStepLength(from: Point, to: Point): number {
  if (isDefined(from) !== isDefined(to)) {
    return Infinity;
  }
  return isDefined(from) ? getDistance(from, to) : 0;
}

/**
 * Bisects toward the longer step. On a steep but continuous curve that step
 * shrinks. At a pole, a jump or an end of the domain it does not, and the
 * result is the points on both sides with a gap between them.
 */
function findDiscontinuity(
  getPoint: (t: number) => Point,
  [start, end]: Interval,
): Point[] {
  for (let count = 0; count < BISECTION_COUNT; count++) {
    if (getStepLength(getPoint(start), getPoint(end)) <= MAX_CONTINUOUS_STEP) {
      return [];
    }
    const middle = (start + end) / 2;
    const midpoint = getPoint(middle);
    if (
      getStepLength(getPoint(start), midpoint) >
      getStepLength(midpoint, getPoint(end))
    ) {
      end = middle;
    } else {
      start = middle;
    }
  }
  return [getPoint(start), GAP, getPoint(end)];
}

/** Returns drawing coordinates, with a NaN point at each discontinuity. */
export function sampleCurve(
  curve: (t: number) => Coordinates,
  [start, end]: Interval,
  viewport: Viewport,
): Point[] {
  const getPoint = (t: number): Point => {
    const {x, y} = viewport.toDrawing(curve(t));
    return {x, y: clampValue(y, -MAX_COORDINATE, MAX_COORDINATE)};
  };
  const getParameter = (index: number): number =>
    start + ((end - start) * index) / SAMPLE_COUNT;
  const points = [getPoint(start)];
  for (let index = 1; index <= SAMPLE_COUNT; index++) {
    const t = getParameter(index);
    points.push(
      ...findDiscontinuity(getPoint, [getParameter(index - 1), t]),
      getPoint(t),
    );
  }
  return points;
}

/** Samples evenly along the frame, which also suits a logarithmic axis. */
export function sampleFunction(
  fn: (x: number) => number,
  range: Interval | undefined,
  viewport: Viewport,
): Point[] {
  const [left, right] = (range ?? viewport.x).map(
    x => viewport.toDrawing([clampValue(x, ...viewport.x), viewport.y[0]]).x,
  );
  const getCoordinates = (drawingX: number): Coordinates => {
    const {x} = viewport.toWorld({x: drawingX, y: 0});
    return [x, fn(x)];
  };
  return sampleCurve(getCoordinates, [left, right], viewport);
}

/** Returns world coordinates. Angles are degrees from the x axis toward the y axis. */
export function sampleArc(
  center: Coordinates,
  radius: number,
  [start, end]: Interval,
): Point[] {
  const {x, y} = toPoint(center);
  const stepCount = Math.max(
    1,
    Math.ceil(Math.abs(end - start) / DEGREES_PER_ARC_SAMPLE),
  );
  return Array.from({length: stepCount + 1}, (_, index) => {
    const angle =
      ((start + ((end - start) * index) / stepCount) * Math.PI) / 180;
    return {x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle)};
  });
}
