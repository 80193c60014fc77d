import type {Point} from '@kit';

export interface Pair {
  ends: [Point, Point];
  squaredDistance: number;
}

/** The intermediate results of one recursive call. */
export interface Split {
  middleX: number;
  leftPair: Pair;
  rightPair: Pair;
  best: Pair;
}

interface Search {
  best: Pair;
  sortedByY: Point[];
}

/** Yields the splits in post-order, so the top-level split comes last. */
export function* findClosestPair(sortedByX: Point[]): Generator<Split, Search> {
  if (sortedByX.length === 1) {
    const [point] = sortedByX;
    return {
      best: {ends: [point, point], squaredDistance: Infinity},
      sortedByY: [point],
    };
  }
  const middle = Math.floor(sortedByX.length / 2);
  const middleX = sortedByX[middle].x;
  const left = yield* findClosestPair(sortedByX.slice(0, middle));
  const right = yield* findClosestPair(sortedByX.slice(middle));
  let best =
    left.best.squaredDistance <= right.best.squaredDistance
      ? left.best
      : right.best;

  const sortedByY = [...left.sortedByY, ...right.sortedByY].sort(
    (a, b) => a.y - b.y,
  );
  const strip = sortedByY.filter(
    ({x}) => (x - middleX) ** 2 < best.squaredDistance,
  );
  for (const [index, a] of strip.entries()) {
    for (const b of strip.slice(index + 1)) {
      if ((b.y - a.y) ** 2 >= best.squaredDistance) {
        break;
      }
      const squaredDistance = (b.x - a.x) ** 2 + (b.y - a.y) ** 2;
      if (squaredDistance < best.squaredDistance) {
        best = {ends: [a, b], squaredDistance};
      }
    }
  }
  yield {middleX, leftPair: left.best, rightPair: right.best, best};
  return {best, sortedByY};
}
