import type {Point} from '@kit';

export interface Spline {
  points: Point[];
  /** The second derivative at each node. */
  moments: number[];
}

export function buildCubicSpline(points: Point[]): Spline {
  const n = points.length;
  const widths = points.slice(1).map(({x}, i) => x - points[i].x);
  const slopes = widths.map((h, i) => (points[i + 1].y - points[i].y) / h);
  const diagonal = points.map(() => 0);
  const rightSide = points.map(() => 0);
  for (let i = 1; i < n - 1; i++) {
    diagonal[i] = 2 * (widths[i - 1] + widths[i]);
    rightSide[i] = 6 * (slopes[i] - slopes[i - 1]);
    if (i > 1) {
      const factor = widths[i - 1] / diagonal[i - 1];
      diagonal[i] -= factor * widths[i - 1];
      rightSide[i] -= factor * rightSide[i - 1];
    }
  }
  const moments = points.map(() => 0);
  for (let i = n - 2; i > 0; i--) {
    moments[i] = (rightSide[i] - widths[i] * moments[i + 1]) / diagonal[i];
  }
  return {points, moments};
}

export function evaluateSpline({points, moments}: Spline, t: number): number {
  let i = 0;
  while (i < points.length - 2 && points[i + 1].x <= t) {
    i++;
  }
  const h = points[i + 1].x - points[i].x;
  const v = (t - points[i].x) / h;
  const u = 1 - v;
  const correction = (u ** 3 - u) * moments[i] + (v ** 3 - v) * moments[i + 1];
  return u * points[i].y + v * points[i + 1].y + (correction * h * h) / 6;
}
