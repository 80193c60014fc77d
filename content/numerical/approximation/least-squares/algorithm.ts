import type {Point} from '@kit';

export const SAMPLE_POINTS: Point[] = [
  {x: 1, y: 2},
  {x: 3, y: 2},
  {x: 5, y: 5},
  {x: 7, y: 4},
  {x: 9, y: 7},
];

export interface Line {
  slope: number;
  intercept: number;
}

/** A point's deviations from the centroid, and the running sums after it. */
export interface SumStep {
  u: number;
  v: number;
  sumXx: number;
  sumXy: number;
}

export interface Fit {
  centroid: Point;
  steps: SumStep[];
  line: Line;
}

/** `points` must have at least two distinct x coordinates. */
export function fitLeastSquares(points: Point[]): Fit {
  const centroid = {
    x: points.reduce((sum, {x}) => sum + x, 0) / points.length,
    y: points.reduce((sum, {y}) => sum + y, 0) / points.length,
  };
  const steps: SumStep[] = [];
  let sumXx = 0;
  let sumXy = 0;
  for (const {x, y} of points) {
    const u = x - centroid.x;
    const v = y - centroid.y;
    sumXx += u * u;
    sumXy += u * v;
    steps.push({u, v, sumXx, sumXy});
  }
  const slope = sumXy / sumXx;
  const intercept = centroid.y - slope * centroid.x;
  return {centroid, steps, line: {slope, intercept}};
}

export function evaluateLine({slope, intercept}: Line, x: number): number {
  return slope * x + intercept;
}

export function computeSquaredError(points: Point[], line: Line): number {
  return points.reduce(
    (sum, {x, y}) => sum + (y - evaluateLine(line, x)) ** 2,
    0,
  );
}
