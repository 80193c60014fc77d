import {interpolatePoint, type Point} from '@kit';

/** The endpoints A, B, C and D. */
export const SAMPLE_POINTS: Point[] = [
  {x: 1, y: 1},
  {x: 9, y: 5},
  {x: 5, y: 6},
  {x: 10, y: 1},
];

/** An endpoint and its position relative to the other segment. */
export interface Endpoint {
  name: string;
  point: Point;
  otherSegmentName: string;
  determinant: number;
  isOnOtherSegment: boolean;
}

function isBetween(a: number, b: number, value: number): boolean {
  return Math.min(a, b) <= value && value <= Math.max(a, b);
}

export function classifyEndpoints(points: readonly Point[]): Endpoint[] {
  return points.map((point, index) => {
    const isFirstSegment = index < 2;
    const [from, to] = isFirstSegment ? points.slice(2) : points;
    const determinant =
      (to.x - from.x) * (point.y - from.y) -
      (to.y - from.y) * (point.x - from.x);
    return {
      name: 'ABCD'[index],
      point,
      otherSegmentName: isFirstSegment ? 'CD' : 'AB',
      determinant,
      isOnOtherSegment:
        determinant === 0 &&
        isBetween(from.x, to.x, point.x) &&
        isBetween(from.y, to.y, point.y),
    };
  });
}

export function haveOppositeSigns(first: Endpoint, second: Endpoint): boolean {
  return Math.sign(first.determinant) * Math.sign(second.determinant) < 0;
}

/** Returns null unless the segments cross at one interior point of both. */
export function findCrossing([a, b, c, d]: Endpoint[]): Point | null {
  if (!haveOppositeSigns(a, b) || !haveOppositeSigns(c, d)) {
    return null;
  }
  const t = a.determinant / (a.determinant - b.determinant);
  return interpolatePoint(a.point, b.point, t);
}

/** Groups `coordinates` (x, y, x, y, ...) into points. */
export function createPoints(coordinates: number[]): Point[] {
  return Array.from({length: coordinates.length / 2}, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
  }));
}
