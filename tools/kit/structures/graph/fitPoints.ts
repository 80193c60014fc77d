import {getBoundingBox, type Point, type Size} from '../../core';

// An extent below it is rounding noise, which scaling must not magnify.
const MIN_EXTENT = 1e-6;

export interface FitOptions {
  maxScale?: number;
  /** The most that one axis may be scaled relative to the other. */
  maxStretch?: number;
}

/** Scales `points` to fit `area`, with the top left of their bounds at the origin. */
export function fitPoints(
  points: readonly Point[],
  area: Size,
  {maxScale = Infinity, maxStretch = Infinity}: FitOptions = {},
): Point[] {
  const bounds = getBoundingBox(points);
  const getLimit = (axis: keyof Size): number =>
    bounds[axis] < MIN_EXTENT
      ? Infinity
      : Math.max(1, area[axis]) / bounds[axis];
  const getScale = (axis: keyof Size, otherAxis: keyof Size): number =>
    bounds[axis] < MIN_EXTENT
      ? 0
      : Math.min(getLimit(axis), maxScale, maxStretch * getLimit(otherAxis));
  const scaleX = getScale('width', 'height');
  const scaleY = getScale('height', 'width');
  return points.map(({x, y}) => ({
    x: (x - bounds.x) * scaleX,
    y: (y - bounds.y) * scaleY,
  }));
}
