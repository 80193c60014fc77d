import {overlay} from './drawing';
import {
  getDistance,
  interpolatePoint,
  moveToward,
  rotatePoint,
} from './geometry';
import {flattenPath} from './shapeGeometry';
import {drawPathSegments, drawPolygon} from './shapes';
import {drawText} from './text';
import {resolveLineStyle, type LineOptions} from './tones';
import type {Drawing, PathSegment, Point} from './types';

const HEAD_HALF_ANGLE = 25;
const DEFAULT_CORNER_RADIUS = 6;

export interface ArrowOptions extends LineOptions {
  heads?: 'end' | 'start' | 'both' | 'none';
  /** Stands on a plate at the middle of the arrow. */
  label?: string | number;
}

export interface BentArrowOptions extends ArrowOptions {
  /** The arc's height. Positive bends to the left of the direction of travel. */
  bend?: number;
}

function getHeadLength(options: LineOptions): number {
  return 4.5 + 2 * resolveLineStyle(options).strokeWidth;
}

/** Draws a head at `tip` that points away from `from`. */
export function drawArrowHead(
  from: Point,
  tip: Point,
  options: LineOptions = {},
): Drawing {
  const base = moveToward(tip, from, getHeadLength(options));
  return drawPolygon(
    [
      tip,
      rotatePoint(base, tip, HEAD_HALF_ANGLE),
      rotatePoint(base, tip, -HEAD_HALF_ANGLE),
    ],
    {fill: resolveLineStyle(options).stroke ?? 'none', stroke: 'none'},
  );
}

function getPolylineMidpoint(points: readonly Point[]): Point {
  const lengths = points
    .slice(1)
    .map((point, index) => getDistance(points[index], point));
  let remaining = lengths.reduce((sum, length) => sum + length, 0) / 2;
  let index = 0;
  while (remaining > lengths[index]) {
    remaining -= lengths[index++];
  }
  return moveToward(points[index], points[index + 1], remaining);
}

function drawArrowAlong(
  points: readonly Point[],
  createSegments: (points: readonly Point[]) => PathSegment[],
  options: ArrowOptions,
): Drawing {
  const {heads = 'end', label, tone} = options;
  const last = points.length - 1;
  const ends = [
    {name: 'start', tip: 0, neighbor: 1},
    {name: 'end', tip: last, neighbor: last - 1},
  ].filter(({name}) => heads === name || heads === 'both');
  // The shaft ends inside each head, so that its cap does not blunt the tip.
  const shaftPoints = [...points];
  for (const {tip, neighbor} of ends) {
    shaftPoints[tip] = moveToward(
      points[tip],
      points[neighbor],
      0.8 * getHeadLength(options),
    );
  }
  const segments = createSegments(shaftPoints);
  return overlay(
    drawPathSegments(segments, options),
    ends.map(({tip, neighbor}) =>
      drawArrowHead(points[neighbor], points[tip], options),
    ),
    label !== undefined &&
      drawText(
        label,
        getPolylineMidpoint(flattenPath(createSegments(points))[0]),
        {size: 12, tone, plate: true},
      ),
  );
}

function createBezierSegments([
  start,
  ...points
]: readonly Point[]): PathSegment[] {
  const command = (['L', 'Q', 'C'] as const)[points.length - 1];
  return [
    {command: 'M', points: [start]},
    {command, points},
  ];
}

function createRoundedSegments(
  points: readonly Point[],
  radius: number,
): PathSegment[] {
  return points.flatMap((point, index): PathSegment[] => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next || radius === 0) {
      return [{command: previous ? 'L' : 'M', points: [point]}];
    }
    const inset = Math.min(
      radius,
      getDistance(point, previous) / 2,
      getDistance(point, next) / 2,
    );
    return [
      {command: 'L', points: [moveToward(point, previous, inset)]},
      {command: 'Q', points: [point, moveToward(point, next, inset)]},
    ];
  });
}

/** Draws an arrow along a quadratic or cubic Bézier curve. */
export function drawBezierArrow(
  controls:
    readonly [Point, Point, Point] | readonly [Point, Point, Point, Point],
  options: ArrowOptions = {},
): Drawing {
  return drawArrowAlong(controls, createBezierSegments, options);
}

export function drawArrow(
  from: Point,
  to: Point,
  options: BentArrowOptions = {},
): Drawing {
  if (!options.bend) {
    return drawArrowAlong([from, to], createBezierSegments, options);
  }
  // A quadratic curve reaches half of the way to its control point.
  const middle = interpolatePoint(from, to, 0.5);
  const control = rotatePoint(
    moveToward(middle, to, 2 * options.bend),
    middle,
    -90,
  );
  return drawBezierArrow([from, control, to], options);
}

/** Draws an arrow through `points`, with corners rounded by `radius`. */
export function drawPolylineArrow(
  points: readonly Point[],
  options: ArrowOptions & {radius?: number} = {},
): Drawing {
  if (points.length < 2) {
    return overlay();
  }
  const {radius = DEFAULT_CORNER_RADIUS} = options;
  return drawArrowAlong(
    points,
    shaft => createRoundedSegments(shaft, radius),
    options,
  );
}
