import {
  drawArrow,
  drawBezierArrow,
  getBezierPoint,
  getCenter,
  getDistance,
  interpolatePoint,
  isHighlightTone,
  moveToward,
  rotatePoint,
  type ArrowOptions,
  type Box,
  type Drawing,
  type LineOptions,
  type Point,
  type Tone,
} from '../../core';
import type {NodeText} from './nodes';
import {
  getOutlinePoint,
  getPointClearance,
  getRadialPoint,
  sumBy,
  type Outline,
} from './outline';

const SAMPLE_SPACING = 8;
const LOOP_HALF_ANGLE = 0.55;
const LOOP_REACH = 34;
const NODE_CLEARANCE = 5;
const NODE_COLLISION_COST = 10;
const FRAME_OVERFLOW_COST = 1000;

/** Keeps an arrowhead's tip off the stroke of its node. */
export const TIP_GAP = 1;

export interface EdgeStyle {
  tone?: Tone;
  label?: NodeText;
  dashed?: boolean;
  /** Default: true in a tone other than neutral and muted, unless dashed. */
  thick?: boolean;
}

/** A tone stands for `{tone}`, and a falsy value for the default style. */
export type EdgeStyleInput = EdgeStyle | Tone | false | null | undefined;

/** The control points of a line, or of a quadratic or cubic Bézier curve. */
export type Route =
  | readonly [Point, Point]
  | readonly [Point, Point, Point]
  | readonly [Point, Point, Point, Point];

export function resolveEdgeStyle(
  input: EdgeStyleInput,
  base: EdgeStyle = {},
): EdgeStyle {
  const style: EdgeStyle =
    typeof input === 'string' ? {tone: input} : input || {};
  return {
    tone: style.tone ?? base.tone,
    label: style.label ?? base.label,
    dashed: style.dashed ?? base.dashed,
    thick: style.thick ?? base.thick,
  };
}

export function getLineOptions({tone, dashed, thick}: EdgeStyle): LineOptions {
  const isThick = thick ?? (isHighlightTone(tone) && !dashed);
  return {tone, dashed, strokeWidth: isThick ? 2.5 : 1.5};
}

/** Orders `edges` so that the highlighted ones are painted last. */
export function sortByEmphasis<T extends {style: EdgeStyle}>(
  edges: readonly T[],
): T[] {
  const getRank = ({style}: T): number =>
    style.tone === 'muted' ? -1 : Number(isHighlightTone(style.tone));
  return [...edges].sort((first, second) => getRank(first) - getRank(second));
}

/** Joins two outlines. A positive `bend` is to the left of the direction of travel. */
export function createRoute(
  from: Outline,
  to: Outline,
  bend = 0,
  tipGap = 0,
): Route {
  const start = getCenter(from);
  const end = getCenter(to);
  if (bend === 0) {
    return [getOutlinePoint(from, end), getOutlinePoint(to, start, tipGap)];
  }
  const middle = interpolatePoint(start, end, 0.5);
  const control = rotatePoint(moveToward(middle, end, 2 * bend), middle, -90);
  return [
    getOutlinePoint(from, control),
    control,
    getOutlinePoint(to, control, tipGap),
  ];
}

export function createLoop(
  node: Outline,
  angle: number,
  tipGap: number,
): Route {
  const reach = Math.min(LOOP_REACH, 1.2 * node.height);
  return [
    getRadialPoint(node, angle - LOOP_HALF_ANGLE, 0),
    getRadialPoint(node, angle - LOOP_HALF_ANGLE, reach),
    getRadialPoint(node, angle + LOOP_HALF_ANGLE, reach),
    getRadialPoint(node, angle + LOOP_HALF_ANGLE, tipGap),
  ];
}

export function isLoopRoute(route: Route): boolean {
  return route.length === 4;
}

function sampleRoute(route: Route): Point[] {
  const length = sumBy(route.slice(1), (point, index) =>
    getDistance(route[index], point),
  );
  const stepCount = Math.max(4, Math.ceil(length / SAMPLE_SPACING));
  return Array.from({length: stepCount + 1}, (_, step) =>
    getBezierPoint(route, step / stepCount),
  );
}

export function flattenRoute(route: Route): readonly Point[] {
  return route.length === 2 ? route : sampleRoute(route);
}

/** Is 0 when `route` clears all `nodes` and stays between the sides of `frame`. */
export function getRouteCost(
  route: Route,
  nodes: readonly Outline[],
  frame: Box,
): number {
  const points = sampleRoute(route);
  const overflow = Math.max(
    0,
    ...points.map(({x}) => Math.max(frame.x - x, x - frame.x - frame.width)),
  );
  const penetration = sumBy(nodes, node =>
    points.reduce(
      (depth, point) =>
        Math.max(depth, NODE_CLEARANCE - getPointClearance(node, point)),
      0,
    ),
  );
  return FRAME_OVERFLOW_COST * overflow + NODE_COLLISION_COST * penetration;
}

/** Returns the first of the `candidates` with the lowest cost. Costs are not negative. */
export function findCheapest<T>(
  candidates: readonly T[],
  getCost: (candidate: T) => number,
): T {
  let best = candidates[0];
  let bestCost = Infinity;
  for (const candidate of candidates) {
    const cost = getCost(candidate);
    if (cost === 0) {
      return candidate;
    }
    if (cost < bestCost) {
      best = candidate;
      bestCost = cost;
    }
  }
  return best;
}

export function drawRoute(
  route: Route,
  style: EdgeStyle,
  heads: ArrowOptions['heads'],
): Drawing {
  const options = {...getLineOptions(style), heads};
  return route.length === 2
    ? drawArrow(...route, options)
    : drawBezierArrow(route, options);
}
