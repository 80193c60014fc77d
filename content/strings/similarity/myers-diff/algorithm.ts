/** The furthest point on diagonal `k` after `d` edits. */
export interface FrontPoint {
  d: number;
  k: number;
  /** The x coordinate right after the last edit, before the free diagonals. */
  entryX: number;
  x: number;
  previous?: FrontPoint;
}

function enterDiagonal(front: FrontPoint[], d: number, k: number): FrontPoint {
  const above = front.find(point => point.k === k + 1);
  const left = front.find(point => point.k === k - 1);
  if (left && (!above || left.x >= above.x)) {
    return {d, k, entryX: left.x + 1, x: left.x + 1, previous: left};
  }
  const x = above?.x ?? 0;
  return {d, k, entryX: x, x, previous: above};
}

/** Returns the points in the order of computation. The last one is the goal. */
export function findFrontPoints(a: string[], b: string[]): FrontPoint[] {
  const points: FrontPoint[] = [];
  for (let d = 0; ; d++) {
    const previousFront = points.filter(point => point.d === d - 1);
    for (let k = -d; k <= d; k += 2) {
      const point = enterDiagonal(previousFront, d, k);
      while (point.x < a.length && a[point.x] === b[point.x - k]) {
        point.x++;
      }
      points.push(point);
      if (point.x >= a.length && point.x - k >= b.length) {
        return points;
      }
    }
  }
}

export function tracePath(point: FrontPoint): FrontPoint[] {
  return point.previous ? [...tracePath(point.previous), point] : [point];
}
