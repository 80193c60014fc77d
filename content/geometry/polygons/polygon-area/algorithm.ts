import type {Point} from '@kit';

export type Edge = [start: Point, end: Point];

export interface ShoelaceStep {
  index: number;
  edge: Edge;
  term: number;
  sum: number;
}

export const SAMPLE_POLYGON: Point[] = [
  {x: 4, y: 1},
  {x: 8, y: 1},
  {x: 6, y: 4},
  {x: 7, y: 6},
  {x: 1, y: 4},
];

export function listEdges(polygon: Point[]): Edge[] {
  return polygon.map((start, index) => [
    start,
    polygon[(index + 1) % polygon.length],
  ]);
}

export function* traceShoelace(polygon: Point[]): Generator<ShoelaceStep> {
  let sum = 0;
  for (const [index, [a, b]] of listEdges(polygon).entries()) {
    const term = a.x * b.y - b.x * a.y;
    sum += term;
    yield {index, edge: [a, b], term, sum};
  }
}

export function formatEdgeName(index: number, vertexCount: number): string {
  return `P_{${index}}P_{${(index + 1) % vertexCount}}`;
}

/** Assumes non-negative coordinates, which need no parentheses. */
export function formatTerm([a, b]: Edge): string {
  return `${a.x} · ${b.y} − ${b.x} · ${a.y}`;
}
