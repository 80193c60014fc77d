import {interpolatePoint, type Point} from '@kit';

export const SAMPLE_CONTROL_POINTS: Point[] = [
  {x: 1, y: 1},
  {x: 3, y: 7},
  {x: 9, y: 9},
  {x: 11, y: 3},
];

export interface Construction {
  /** The points of each round of de Casteljau's algorithm except the last. */
  intermediateRounds: Point[][];
  curvePoint: Point;
}

function interpolateNeighbors(points: Point[], t: number): Point[] {
  return points
    .slice(1)
    .map((next, index) => interpolatePoint(points[index], next, t));
}

/** `controlPoints` must hold at least two points. */
export function evaluateBezier(
  controlPoints: Point[],
  t: number,
): Construction {
  const intermediateRounds: Point[][] = [];
  let points = interpolateNeighbors(controlPoints, t);
  while (points.length > 1) {
    intermediateRounds.push(points);
    points = interpolateNeighbors(points, t);
  }
  return {intermediateRounds, curvePoint: points[0]};
}

export function flattenBezier(
  controlPoints: Point[],
  segmentCount: number,
): Point[] {
  return Array.from(
    {length: segmentCount + 1},
    (_, index) =>
      evaluateBezier(controlPoints, index / segmentCount).curvePoint,
  );
}
