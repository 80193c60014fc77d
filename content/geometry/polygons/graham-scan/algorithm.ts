import type {Point} from '@kit';

export interface NamedPoint extends Point {
  name: string;
}

/** A test of the turn from the two top stack entries to the next point. */
export interface TurnTest {
  previous: NamedPoint;
  top: NamedPoint;
  next: NamedPoint;
  determinant: number;
}

export type State = {
  /** The points other than the pivot and its copies; sorted after `pivot`. */
  others: NamedPoint[];
  /** In a `pop` state it still holds the point that is being removed. */
  stack: NamedPoint[];
  removed: NamedPoint[];
} & (
  | {action: 'pivot' | 'sort' | 'push' | 'finish'}
  | {action: 'keep' | 'pop'; test: TurnTest}
);

export const WORKED_EXAMPLE: Point[] = [
  {x: 1, y: 4},
  {x: 3, y: 1},
  {x: 4, y: 7},
  {x: 6, y: 4},
  {x: 7, y: 2},
  {x: 8, y: 4},
  {x: 8, y: 7},
  {x: 11, y: 3},
];

export function namePoints(points: readonly Point[]): NamedPoint[] {
  return points.map((point, index) => ({
    ...point,
    name: String.fromCharCode('A'.charCodeAt(0) + index),
  }));
}

function computeTurn(a: Point, b: Point, c: Point): number {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

function computeSquaredDistance(a: Point, b: Point): number {
  return (b.x - a.x) ** 2 + (b.y - a.y) ** 2;
}

export function* runGrahamScan(points: NamedPoint[]): Generator<State> {
  const [pivot] = [...points].sort((a, b) => a.y - b.y || a.x - b.x);
  let others = points.filter(({x, y}) => x !== pivot.x || y !== pivot.y);
  let stack = [pivot];
  let removed: NamedPoint[] = [];
  yield {action: 'pivot', others, stack, removed};

  others = [...others].sort(
    (a, b) =>
      -computeTurn(pivot, a, b) ||
      computeSquaredDistance(pivot, a) - computeSquaredDistance(pivot, b),
  );
  yield {action: 'sort', others, stack, removed};

  for (const next of others) {
    while (stack.length >= 2) {
      const [previous, top] = stack.slice(-2);
      const determinant = computeTurn(previous, top, next);
      const test = {previous, top, next, determinant};
      if (determinant > 0) {
        yield {action: 'keep', test, others, stack, removed};
        break;
      }
      yield {action: 'pop', test, others, stack, removed};
      stack = stack.slice(0, -1);
      removed = [...removed, top];
    }
    stack = [...stack, next];
    yield {action: 'push', others, stack, removed};
  }
  yield {action: 'finish', others, stack, removed};
}
