import type {Point} from '@kit';

/** One position of the calipers. Vertices are given by their hull indexes. */
export interface Measurement {
  edgeStart: number;
  edgeEnd: number;
  opposite: number;
  squaredDistance: number;
}

function computeTurn(a: Point, b: Point, c: Point): number {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

/** `hull` is strictly convex and in counterclockwise order. */
export function* rotateCalipers(
  hull: readonly Point[],
): Generator<Measurement> {
  const getNextIndex = (index: number): number => (index + 1) % hull.length;
  let j = 1;
  for (const [i, a] of hull.entries()) {
    const b = hull[getNextIndex(i)];
    while (
      computeTurn(a, b, hull[getNextIndex(j)]) > computeTurn(a, b, hull[j])
    ) {
      j = getNextIndex(j);
    }
    yield {
      edgeStart: i,
      edgeEnd: getNextIndex(i),
      opposite: j,
      squaredDistance: (hull[j].x - a.x) ** 2 + (hull[j].y - a.y) ** 2,
    };
  }
}
