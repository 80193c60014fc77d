import {getDistance, interpolatePoint, type Point} from '@kit';

const EPSILON = 1e-9;

export interface Circle {
  center: Point;
  radius: number;
}

export interface Attempt {
  circle: Circle;
  /** The indexes of the one to three points that define `circle`. */
  support: number[];
  /** The index of the point outside `circle`; absent in the final attempt. */
  outlier?: number;
  /** The number of points that the outer loop has reached. */
  visitedCount: number;
}

function findCircumcenter(a: Point, b: Point, c: Point): Point {
  const [bx, by, cx, cy] = [b.x - a.x, b.y - a.y, c.x - a.x, c.y - a.y];
  const w = bx * cy - by * cx;
  const u = (bx ** 2 + by ** 2) * cy - (cx ** 2 + cy ** 2) * by;
  const v = (cx ** 2 + cy ** 2) * bx - (bx ** 2 + by ** 2) * cx;
  return {x: a.x + u / (2 * w), y: a.y + v / (2 * w)};
}

/** Returns the smallest circle through one, two or three points. */
export function createCircle([a, b = a, c]: Point[]): Circle {
  const center = c ? findCircumcenter(a, b, c) : interpolatePoint(a, b, 0.5);
  return {center, radius: getDistance(center, a)};
}

/** Runs the incremental algorithm on `points` in their given order. */
export function listAttempts(points: Point[]): Attempt[] {
  const attempts: Attempt[] = [];
  let support = [0];
  let circle = createCircle([points[0]]);

  function isOutside(index: number): boolean {
    return getDistance(circle.center, points[index]) > circle.radius + EPSILON;
  }

  function replaceCircle(newSupport: number[]): void {
    attempts.push({
      circle,
      support,
      outlier: newSupport.at(-1),
      visitedCount: newSupport[0] + 1,
    });
    support = newSupport;
    circle = createCircle(support.map(index => points[index]));
  }

  function encloseWithTwoPoints(i: number, j: number): void {
    replaceCircle([i, j]);
    for (let k = 0; k < j; k++) {
      if (isOutside(k)) {
        replaceCircle([i, j, k]);
      }
    }
  }

  function encloseWithOnePoint(i: number): void {
    replaceCircle([i]);
    for (let j = 0; j < i; j++) {
      if (isOutside(j)) {
        encloseWithTwoPoints(i, j);
      }
    }
  }

  for (let i = 1; i < points.length; i++) {
    if (isOutside(i)) {
      encloseWithOnePoint(i);
    }
  }
  return [...attempts, {circle, support, visitedCount: points.length}];
}
