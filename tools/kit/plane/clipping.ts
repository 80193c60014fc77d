import {interpolatePoint, type Box, type Point} from '../core';

/** Returns a point's signed distance from a boundary, positive inside. */
type HalfPlane = (point: Point) => number;

// Keeps what lies exactly on the frame, in spite of rounding errors.
const TOLERANCE = 0.001;

function getHalfPlanes(box: Box): HalfPlane[] {
  return [
    ({x}) => x - box.x + TOLERANCE,
    ({x}) => box.x + box.width - x + TOLERANCE,
    ({y}) => y - box.y + TOLERANCE,
    ({y}) => box.y + box.height - y + TOLERANCE,
  ];
}

export function isInsideBox(point: Point, box: Box): boolean {
  return getHalfPlanes(box).every(getDepth => getDepth(point) >= 0);
}

function findCrossing(
  from: Point,
  to: Point,
  getDepth: HalfPlane,
): Point | null {
  const fromDepth = getDepth(from);
  const toDepth = getDepth(to);
  return fromDepth >= 0 === toDepth >= 0
    ? null
    : interpolatePoint(from, to, fromDepth / (fromDepth - toDepth));
}

function clipPolylineToHalfPlane(
  points: readonly Point[],
  getDepth: HalfPlane,
): Point[][] {
  const parts: Point[][] = [[]];
  points.forEach((point, index) => {
    const part = parts[parts.length - 1];
    const crossing =
      index > 0 && findCrossing(points[index - 1], point, getDepth);
    if (crossing) {
      part.push(crossing);
    }
    if (getDepth(point) >= 0) {
      part.push(point);
    } else if (crossing) {
      parts.push([]);
    }
  });
  return parts.filter(part => part.length > 1);
}

function splitAtNonFinitePoints(points: readonly Point[]): Point[][] {
  const parts: Point[][] = [[]];
  for (const point of points) {
    if (Number.isFinite(point.x + point.y)) {
      parts[parts.length - 1].push(point);
    } else {
      parts.push([]);
    }
  }
  return parts;
}

/** Returns the parts of a polyline inside `box`. A NaN coordinate makes a gap. */
export function clipPolyline(points: readonly Point[], box: Box): Point[][] {
  return getHalfPlanes(box).reduce(
    (parts, halfPlane) =>
      parts.flatMap(part => clipPolylineToHalfPlane(part, halfPlane)),
    splitAtNonFinitePoints(points),
  );
}

/** The Sutherland–Hodgman algorithm. */
export function clipPolygon(
  points: readonly Point[],
  box: Box,
): readonly Point[] {
  return getHalfPlanes(box).reduce(
    (polygon, halfPlane) =>
      clipPolylineToHalfPlane(closePolygon(polygon), halfPlane).flat(),
    points,
  );
}

export function closePolygon(points: readonly Point[]): Point[] {
  return [...points, ...points.slice(0, 1)];
}
