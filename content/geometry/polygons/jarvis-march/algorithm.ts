import type {Point} from '@kit';

/** The position of a tested point relative to the candidate edge. */
export type Verdict = 'first' | 'right' | 'left' | 'farther' | 'nearer';

/** Points are given by their indexes in the input. */
export type State = {hull: number[]} & (
  | {action: 'start' | 'advance' | 'finish'}
  | {
      action: 'compare';
      /** The candidate before this comparison. */
      candidate: number;
      tested: number;
      determinant: number;
      verdict: Verdict;
    }
);

export const WORKED_EXAMPLE: Point[] = [
  {x: 5, y: 4},
  {x: 1, y: 3},
  {x: 9, y: 3},
  {x: 3, y: 7},
  {x: 7, y: 1},
  {x: 11, y: 5},
  {x: 7, y: 5},
];

export function getPointName(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

export function isImprovement(verdict: Verdict): boolean {
  return verdict !== 'left' && verdict !== 'nearer';
}

function computeTurn(p: Point, q: Point, r: Point): number {
  return (q.x - p.x) * (r.y - p.y) - (q.y - p.y) * (r.x - p.x);
}

function computeSquaredDistance(p: Point, q: Point): number {
  return (q.x - p.x) ** 2 + (q.y - p.y) ** 2;
}

function classifyPoint(p: Point, q: Point, r: Point): Verdict {
  const turn = computeTurn(p, q, r);
  if (turn !== 0) {
    return turn < 0 ? 'right' : 'left';
  }
  if (computeSquaredDistance(p, r) <= computeSquaredDistance(p, q)) {
    return 'nearer';
  }
  return q === p ? 'first' : 'farther';
}

/** `points` must be distinct and non-empty. */
export function* runJarvisMarch(points: readonly Point[]): Generator<State> {
  const [lowest] = [...points].sort((a, b) => a.y - b.y || a.x - b.x);
  const start = points.indexOf(lowest);
  let current = start;
  let hull: number[] = [];
  do {
    hull = [...hull, current];
    yield {action: current === start ? 'start' : 'advance', hull};
    let candidate = current;
    for (let tested = 0; tested < points.length; tested++) {
      const [p, q, r] = [points[current], points[candidate], points[tested]];
      const determinant = computeTurn(p, q, r);
      const verdict = classifyPoint(p, q, r);
      yield {action: 'compare', hull, candidate, tested, determinant, verdict};
      if (isImprovement(verdict)) {
        candidate = tested;
      }
    }
    current = candidate;
  } while (current !== start);
  yield {action: 'finish', hull};
}
