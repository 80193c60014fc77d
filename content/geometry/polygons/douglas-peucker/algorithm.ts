import {getDistance, interpolatePoint, type Point} from '@kit';

export interface RangeTest {
  first: number;
  last: number;
  farthest: number;
  distance: number;
  isSplit: boolean;
}

/** Returns the point of segment `ab` that is nearest to `p`; `a` differs from `b`. */
export function projectOntoSegment(a: Point, b: Point, p: Point): Point {
  const dot = (p.x - a.x) * (b.x - a.x) + (p.y - a.y) * (b.y - a.y);
  const ratio = dot / getDistance(a, b) ** 2;
  return interpolatePoint(a, b, Math.min(Math.max(ratio, 0), 1));
}

export function* traceSimplification(
  points: Point[],
  tolerance: number,
  first = 0,
  last = points.length - 1,
): Generator<RangeTest> {
  if (last - first < 2) {
    return;
  }
  const distances = points
    .slice(first + 1, last)
    .map(p =>
      getDistance(p, projectOntoSegment(points[first], points[last], p)),
    );
  const distance = Math.max(...distances);
  const farthest = first + 1 + distances.indexOf(distance);
  const isSplit = distance > tolerance;
  yield {first, last, farthest, distance, isSplit};
  if (isSplit) {
    yield* traceSimplification(points, tolerance, first, farthest);
    yield* traceSimplification(points, tolerance, farthest, last);
  }
}

export function findKeptIndexes(points: Point[], tolerance: number): number[] {
  const splitIndexes = [...traceSimplification(points, tolerance)]
    .filter(({isSplit}) => isSplit)
    .map(({farthest}) => farthest);
  return [0, ...splitIndexes.toSorted((a, b) => a - b), points.length - 1];
}
