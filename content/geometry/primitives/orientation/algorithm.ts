import type {Point} from '@kit';

/** The line's points A and B, followed by the points to classify. */
export const SAMPLE_POINTS: Point[] = [
  {x: 1, y: 1},
  {x: 7, y: 4},
  {x: 2, y: 5},
  {x: 8, y: 2},
  {x: 9, y: 5},
];

export function getVector(from: Point, to: Point): Point {
  return {x: to.x - from.x, y: to.y - from.y};
}

export function computeCrossProduct(a: Point, b: Point, p: Point): number {
  const u = getVector(a, b);
  const v = getVector(a, p);
  return u.x * v.y - u.y * v.x;
}
