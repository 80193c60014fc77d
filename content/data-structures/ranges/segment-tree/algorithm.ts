export type Operation =
  | {type: 'add'; index: number; delta: number}
  | {type: 'query'; left: number; right: number};

export interface QueryState {
  action: 'start' | 'takeLeft' | 'takeRight' | 'ascend';
  /** The nodes from `i` to `j - 1` have not been counted yet. */
  i: number;
  j: number;
  /** In the order in which they were read. */
  takenNodes: number[];
}

export const SAMPLE_VALUES = [4, 7, 3, 6, 2, 10, 5, 1];
export const SAMPLE_QUERY = {type: 'query', left: 1, right: 7} as const;
export const SAMPLE_UPDATE = {type: 'add', index: 3, delta: 8} as const;

/** Returns the nodes, with the root at index 1. Surplus leaves hold 0. */
export function buildTree(
  values: number[],
  combine = (a: number, b: number) => a + b,
): number[] {
  const leafCount = 2 ** Math.ceil(Math.log2(values.length));
  const nodes = new Array<number>(2 * leafCount).fill(0);
  nodes.splice(leafCount, values.length, ...values);
  for (let v = leafCount - 1; v >= 1; v--) {
    nodes[v] = combine(nodes[2 * v], nodes[2 * v + 1]);
  }
  return nodes;
}

/** Mutates a tree of sums, and yields each node after rewriting it. */
export function* addValue(
  nodes: number[],
  index: number,
  delta: number,
): Generator<number> {
  let v = nodes.length / 2 + index;
  nodes[v] += delta;
  yield v;
  while (v > 1) {
    v = Math.floor(v / 2);
    nodes[v] = nodes[2 * v] + nodes[2 * v + 1];
    yield v;
  }
}

export function* decomposeRange(
  leafCount: number,
  left: number,
  right: number,
): Generator<QueryState> {
  let i = leafCount + left;
  let j = leafCount + right;
  let takenNodes: number[] = [];
  yield {action: 'start', i, j, takenNodes};
  while (i < j) {
    if (i % 2 === 1) {
      takenNodes = [...takenNodes, i];
      i++;
      yield {action: 'takeLeft', i, j, takenNodes};
    }
    if (j % 2 === 1) {
      j--;
      takenNodes = [...takenNodes, j];
      yield {action: 'takeRight', i, j, takenNodes};
    }
    i /= 2;
    j /= 2;
    yield {action: 'ascend', i, j, takenNodes};
  }
}
