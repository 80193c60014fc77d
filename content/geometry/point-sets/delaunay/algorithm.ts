import type {Point} from '@kit';

/** Point indexes, counterclockwise. Only the last may be `INFINITE_VERTEX`. */
export type Triangle = [number, number, number];

/** The finite triangles around the insertion of `points[index]`. */
export interface Insertion {
  index: number;
  kept: Triangle[];
  removed: Triangle[];
  added: Triangle[];
}

const INFINITE_VERTEX = -1;

function computeCross(a: Point, b: Point, c: Point): number {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

function getSquaredDistance(a: Point, b: Point): number {
  return (a.x - b.x) ** 2 + (a.y - b.y) ** 2;
}

export function getCircumcenter([a, b, c]: Point[]): Point {
  const divisor = 2 * computeCross(a, b, c);
  const ab = getSquaredDistance(a, b);
  const ac = getSquaredDistance(a, c);
  return {
    x: a.x + ((c.y - a.y) * ab - (b.y - a.y) * ac) / divisor,
    y: a.y + ((b.x - a.x) * ac - (c.x - a.x) * ab) / divisor,
  };
}

export function listEdges([a, b, c]: Triangle): [number, number][] {
  return [
    [a, b],
    [b, c],
    [c, a],
  ];
}

export function hasEdge(triangle: Triangle, from: number, to: number): boolean {
  return listEdges(triangle).some(([u, v]) => u === from && v === to);
}

function isFiniteTriangle(triangle: Triangle): boolean {
  return triangle[2] !== INFINITE_VERTEX;
}

function hasConflict(points: Point[], triangle: Triangle, p: Point): boolean {
  const [a, b, c] = triangle.map(index => points[index]);
  const pa = getSquaredDistance(p, a);
  const pb = getSquaredDistance(p, b);
  const side = computeCross(p, a, b);
  if (!isFiniteTriangle(triangle)) {
    return side > 0 || (side === 0 && pa + pb < getSquaredDistance(a, b));
  }
  const pc = getSquaredDistance(p, c);
  return (
    pa * computeCross(p, b, c) + pb * computeCross(p, c, a) + pc * side > 0
  );
}

/** The first three of `points` must not be collinear. */
export function* insertPoints(points: Point[]): Generator<Insertion> {
  let triangles: Triangle[] = [
    [0, 1, INFINITE_VERTEX],
    [1, 0, INFINITE_VERTEX],
  ];
  for (let index = 2; index < points.length; index++) {
    const removed = triangles.filter(triangle =>
      hasConflict(points, triangle, points[index]),
    );
    const kept = triangles.filter(triangle => !removed.includes(triangle));
    const added = removed
      .flatMap(listEdges)
      .filter(([u, v]) => !removed.some(triangle => hasEdge(triangle, v, u)))
      .map(([u, v]): Triangle =>
        u === INFINITE_VERTEX ? [v, index, u] : [index, u, v],
      );
    triangles = [...kept, ...added];
    yield {
      index,
      kept: kept.filter(isFiniteTriangle),
      removed: removed.filter(isFiniteTriangle),
      added: added.filter(isFiniteTriangle),
    };
  }
}
