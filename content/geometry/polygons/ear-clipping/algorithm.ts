import type {Point} from '@kit';

export interface ClipStep {
  /** Vertex indexes of the polygon before this step. */
  remaining: number[];
  ears: number[];
  triangle: number[];
}

function computeCross(a: Point, b: Point, p: Point): number {
  return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

export function getTriangle(remaining: number[], index: number): number[] {
  const count = remaining.length;
  return [-1, 0, 1].map(offset => remaining[(index + offset + count) % count]);
}

export function isEar(
  polygon: Point[],
  remaining: number[],
  index: number,
): boolean {
  const triangle = getTriangle(remaining, index);
  const [a, b, c] = triangle.map(vertex => polygon[vertex]);
  const containsPoint = (p: Point) =>
    Math.min(
      computeCross(a, b, p),
      computeCross(b, c, p),
      computeCross(c, a, p),
    ) >= 0;
  return (
    computeCross(a, b, c) > 0 &&
    !remaining.some(
      vertex => !triangle.includes(vertex) && containsPoint(polygon[vertex]),
    )
  );
}

/** `polygon` must be simple and counterclockwise. */
export function* clipEars(polygon: Point[]): Generator<ClipStep> {
  const remaining = [...polygon.keys()];
  while (remaining.length >= 3) {
    const ears = remaining.filter((_, index) =>
      isEar(polygon, remaining, index),
    );
    const earIndex = remaining.indexOf(ears[0]);
    yield {
      remaining: [...remaining],
      ears,
      triangle: getTriangle(remaining, earIndex),
    };
    remaining.splice(earIndex, 1);
  }
}
