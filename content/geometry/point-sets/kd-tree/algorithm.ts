import type {Point} from '@kit';

export interface LabeledPoint extends Point {
  label: string;
}

export interface KdNode {
  point: LabeledPoint;
  axis: 'x' | 'y';
  left: KdNode | null;
  right: KdNode | null;
}

/** The state of the search after it reaches a leaf. */
export interface SearchState {
  visited: LabeledPoint[];
  best: LabeledPoint;
}

export function getSquaredDistance(a: Point, b: Point): number {
  return (a.x - b.x) ** 2 + (a.y - b.y) ** 2;
}

export function buildKdTree(
  points: LabeledPoint[],
  axis: KdNode['axis'],
): KdNode | null {
  if (points.length === 0) {
    return null;
  }
  const sorted = points.toSorted((a, b) => a[axis] - b[axis]);
  const middle = Math.floor(sorted.length / 2);
  const nextAxis = axis === 'x' ? 'y' : 'x';
  return {
    point: sorted[middle],
    axis,
    left: buildKdTree(sorted.slice(0, middle), nextAxis),
    right: buildKdTree(sorted.slice(middle + 1), nextAxis),
  };
}

export function isLeaf(node: KdNode): boolean {
  return !node.left && !node.right;
}

export function traceSearch(root: KdNode, query: Point): SearchState[] {
  const states: SearchState[] = [];
  const visited: LabeledPoint[] = [];
  let best = root.point;

  function searchSubtree(node: KdNode | null): void {
    if (!node) {
      return;
    }
    const {point, axis, left, right} = node;
    visited.push(point);
    if (getSquaredDistance(point, query) < getSquaredDistance(best, query)) {
      best = point;
    }
    if (isLeaf(node)) {
      states.push({visited: [...visited], best});
    }
    const offset = query[axis] - point[axis];
    searchSubtree(offset < 0 ? left : right);
    if (offset ** 2 < getSquaredDistance(best, query)) {
      searchSubtree(offset < 0 ? right : left);
    }
  }

  searchSubtree(root);
  return states;
}
