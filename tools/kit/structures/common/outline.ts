import {
  getCenter,
  inflateBox,
  interpolatePoint,
  type Box,
  type Point,
  type Size,
} from '../../core';

const BISECTION_STEP_COUNT = 12;

/** A rounded box. A circle is a square whose `radius` is half of its side. */
export interface Outline extends Box {
  readonly radius: number;
}

export function clampNumber(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.max(minimum, Math.min(maximum, value));
}

export function sumBy<T>(
  items: readonly T[],
  getTerm: (item: T, index: number) => number,
): number {
  return items.reduce((sum, item, index) => sum + getTerm(item, index), 0);
}

export function createCenteredBox({x, y}: Point, {width, height}: Size): Box {
  return {x: x - width / 2, y: y - height / 2, width, height};
}

export function inflateOutline(outline: Outline, distance: number): Outline {
  return {...inflateBox(outline, distance), radius: outline.radius + distance};
}

/** `angle` is in radians, clockwise on the screen from the x axis. */
export function getPolarPoint(
  center: Point,
  angle: number,
  distance: number,
): Point {
  return {
    x: center.x + distance * Math.cos(angle),
    y: center.y + distance * Math.sin(angle),
  };
}

// Several times faster than Math.hypot, which matters in the layout loops.
export function getVectorLength(dx: number, dy: number): number {
  return Math.sqrt(dx * dx + dy * dy);
}

/** Returns the gap between `outline` and `box`: negative when they overlap. */
export function getBoxClearance(
  outline: Box & {radius?: number},
  box: Box,
): number {
  const {radius = 0} = outline;
  const dx =
    radius +
    Math.max(outline.x - box.x - box.width, box.x - outline.x - outline.width);
  const dy =
    radius +
    Math.max(
      outline.y - box.y - box.height,
      box.y - outline.y - outline.height,
    );
  return (
    (dx > 0 && dy > 0 ? getVectorLength(dx, dy) : Math.max(dx, dy)) - radius
  );
}

/** Returns the signed distance from `outline`: negative inside. */
export function getPointClearance(outline: Outline, {x, y}: Point): number {
  return getBoxClearance(outline, {x, y, width: 0, height: 0});
}

/** Returns the point `gap` outside `outline` on the way from its center to `target`. */
export function getOutlinePoint(
  outline: Outline,
  target: Point,
  gap = 0,
): Point {
  let inner = getCenter(outline);
  let outer = target;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = interpolatePoint(inner, outer, 0.5);
    if (getPointClearance(outline, middle) < gap) {
      inner = middle;
    } else {
      outer = middle;
    }
  }
  return outer;
}

/** Returns the point `gap` outside `outline` in the direction `angle`. */
export function getRadialPoint(
  node: Outline,
  angle: number,
  gap: number,
): Point {
  return getOutlinePoint(
    node,
    getPolarPoint(getCenter(node), angle, node.width + node.height + gap),
    gap,
  );
}

export function getSegmentDistance(
  point: Point,
  from: Point,
  to: Point,
): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const projection =
    ((point.x - from.x) * dx + (point.y - from.y) * dy) /
    (dx * dx + dy * dy || 1);
  const ratio = clampNumber(projection, 0, 1);
  return getVectorLength(
    from.x + ratio * dx - point.x,
    from.y + ratio * dy - point.y,
  );
}

export function getCrossProduct(from: Point, to: Point, point: Point): number {
  return (
    (to.x - from.x) * (point.y - from.y) - (point.x - from.x) * (to.y - from.y)
  );
}
