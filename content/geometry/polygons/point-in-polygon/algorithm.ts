import type {Point} from '@kit';

/** The position of an edge relative to the ray and its origin. */
export type Relation = 'boundary' | 'above' | 'below' | 'left' | 'crossing';

export interface EdgeTest {
  name: string;
  edge: [start: Point, end: Point];
  cross: number;
  relation: Relation;
  crossingCount: number;
}

export const VERTEX_NAMES = [...'ABCDEFGHIJKL'];
export const SAMPLE_POINT: Point = {x: 2, y: 4};
export const SAMPLE_POLYGON: Point[] = [
  {x: 1, y: 1},
  {x: 4, y: 4},
  {x: 8, y: 1},
  {x: 11, y: 4},
  {x: 10, y: 7},
  {x: 7, y: 4},
  {x: 5, y: 7},
  {x: 1, y: 7},
];

function computeCross(u: Point, v: Point, p: Point): number {
  return (v.x - u.x) * (p.y - u.y) - (v.y - u.y) * (p.x - u.x);
}

function classifyEdge(u: Point, v: Point, p: Point): Relation {
  const cross = computeCross(u, v, p);
  const dot = (u.x - p.x) * (v.x - p.x) + (u.y - p.y) * (v.y - p.y);
  if (cross === 0 && dot <= 0) {
    return 'boundary';
  }
  if (Math.min(u.y, v.y) > p.y) {
    return 'above';
  }
  if (Math.max(u.y, v.y) <= p.y) {
    return 'below';
  }
  const isCrossing = v.y > u.y ? cross > 0 : cross < 0;
  return isCrossing ? 'crossing' : 'left';
}

export function* castRay(polygon: Point[], p: Point): Generator<EdgeTest> {
  let crossingCount = 0;
  for (const [index, u] of polygon.entries()) {
    const nextIndex = (index + 1) % polygon.length;
    const v = polygon[nextIndex];
    const relation = classifyEdge(u, v, p);
    if (relation === 'crossing') {
      crossingCount++;
    }
    yield {
      name: VERTEX_NAMES[index] + VERTEX_NAMES[nextIndex],
      edge: [u, v],
      cross: computeCross(u, v, p),
      relation,
      crossingCount,
    };
    if (relation === 'boundary') {
      return;
    }
  }
}

export function describeDirection({edge: [u, v]}: EdgeTest): string {
  return v.y > u.y ? 'w górę' : 'w dół';
}
