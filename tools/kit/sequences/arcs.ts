import {
  drawBezierArrow,
  drawLabel,
  drawPolylineArrow,
  flattenLayers,
  getAnchorPoint,
  offsetPoint,
  overlay,
  type Box,
  type Drawing,
  type Point,
} from '../core';
import {getOuterY, getOutwardSign, type IndexArc, type Track} from './marks';
import {spreadLabels} from './spans';

const END_GAP = 2;
const NESTING_GAP = 8;
// A cubic curve reaches three quarters of the height of its control points.
const CONTROL_HEIGHT_RATIO = 4 / 3;

function getIndexBounds({from, to}: IndexArc): [number, number] {
  return [Math.min(from, to), Math.max(from, to)];
}

function getLength({from, to}: IndexArc): number {
  return Math.abs(to - from);
}

// Ends move inward, so that consecutive arcs do not meet, or outward around inner arcs.
function getInsetRatio({from, to}: IndexArc, isOuter: boolean): number {
  if (from === to) {
    return 0.25;
  }
  return isOuter ? -0.2 : 0.12;
}

function getEndPoints(
  {from, to}: IndexArc,
  {slots, side}: Track,
  insetRatio: number,
): [Point, Point] {
  const inset = (from < to ? 1 : -1) * slots[from].width * insetRatio;
  const gap = getOutwardSign(side) * END_GAP;
  return [
    offsetPoint(getAnchorPoint(slots[from], side), inset, gap),
    offsetPoint(getAnchorPoint(slots[to], side), -inset, gap),
  ];
}

function drawArc(
  arc: IndexArc,
  track: Track,
  innerBoxes: readonly Box[],
): Drawing {
  const {side} = track;
  const outward = getOutwardSign(side);
  const [first, last] = getIndexBounds(arc);
  const slots = track.slots.slice(first, last + 1);
  const isOuter = innerBoxes.length > 0;
  const [start, end] = getEndPoints(arc, track, getInsetRatio(arc, isOuter));
  const options = {
    tone: arc.tone ?? 'primary',
    dashed: arc.dashed,
    heads: arc.swap ? 'both' : 'end',
  } as const;
  const obstacleY = getOuterY([...slots, ...innerBoxes], side);
  const isLevel = slots.every(
    slot => Math.abs(getOuterY([slot], side) - getOuterY(slots, side)) < 1,
  );
  if (!isLevel) {
    // A curve would cut through the taller bars between its ends.
    const y = obstacleY + outward * 2 * NESTING_GAP;
    return drawPolylineArrow([start, {x: start.x, y}, {x: end.x, y}, end], {
      ...options,
      radius: 8,
    });
  }
  const naturalHeight = Math.min(28, 13 + Math.abs(end.x - start.x) / 12);
  const height = Math.max(
    naturalHeight,
    Math.abs(obstacleY - start.y) + NESTING_GAP,
  );
  const y = start.y + outward * height * CONTROL_HEIGHT_RATIO;
  const lean = isOuter ? 0 : (end.x - start.x) / 6;
  return drawBezierArrow(
    [start, {x: start.x + lean, y}, {x: end.x - lean, y}, end],
    options,
  );
}

/** Draws moves and swaps. A longer arc passes over the shorter ones under it. */
export function drawArcs(arcs: readonly IndexArc[], track: Track): Drawing {
  const placed: {
    first: number;
    last: number;
    arrow: Drawing;
    labels: Drawing[];
  }[] = [];
  for (const arc of [...arcs].sort(
    (left, right) => getLength(left) - getLength(right),
  )) {
    const [first, last] = getIndexBounds(arc);
    const innerBoxes = placed
      .filter(other => other.first < last && first < other.last)
      .map(other => overlay(other.arrow, other.labels).bounds);
    const arrow = drawArc(arc, track, innerBoxes);
    const label = drawLabel(arc.label ?? '', arrow.bounds, track.side, {
      tone: arc.tone ?? 'primary',
      gap: 1,
      plate: true,
    });
    placed.push({
      first,
      last,
      arrow,
      labels: spreadLabels(flattenLayers(label), track.limits),
    });
  }
  return overlay(
    placed.map(({arrow}) => arrow),
    placed.map(({labels}) => labels),
  );
}
