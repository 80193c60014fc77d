import type {Point} from '@kit';

export const SAMPLE_POINTS: Point[] = [
  {x: 0, y: 1},
  {x: 1, y: 4},
  {x: 3, y: 5},
  {x: 4, y: 2},
];
export const SAMPLE_ARGUMENT = 2;

export function evaluateBasis(
  points: Point[],
  index: number,
  t: number,
): number {
  const node = points[index].x;
  return points
    .filter((_, otherIndex) => otherIndex !== index)
    .reduce((product, {x}) => (product * (t - x)) / (node - x), 1);
}

/** Sums the first `termCount` terms of the Lagrange formula. */
export function interpolateLagrange(
  points: Point[],
  t: number,
  termCount = points.length,
): number {
  return points
    .slice(0, termCount)
    .reduce((sum, {y}, index) => sum + y * evaluateBasis(points, index, t), 0);
}
