/** The right neighbors of each left vertex. */
export type Graph = number[][];

export interface Edge {
  left: number;
  right: number;
}

export interface State {
  action: 'search' | 'descend' | 'find' | 'fail' | 'augment' | 'finish';
  /** The left vertex that the step concerns, or null at the finish. */
  vertex: number | null;
  /** The left partner of each right vertex. */
  partners: (number | null)[];
  /** The right vertices that the current search has visited. */
  visited: number[];
  /** The edges of the current path that would join the matching. */
  path: Edge[];
}

export const SAMPLE_GRAPH: Graph = [[0, 1], [1, 2], [0], [0, 1], [2, 3, 4]];
export const SAMPLE_RIGHT_COUNT = 5;

export function countPairs({partners}: State): number {
  return partners.filter(partner => partner !== null).length;
}

export function* findMaximumMatching(
  graph: Graph,
  rightCount: number,
): Generator<State> {
  const partners = new Array<number | null>(rightCount).fill(null);
  const visited = new Set<number>();
  function createState(
    action: State['action'],
    vertex: number | null,
    path: Edge[] = [],
  ): State {
    return {
      action,
      vertex,
      path,
      partners: [...partners],
      visited: [...visited],
    };
  }

  function* findPath(
    left: number,
    prefix: Edge[],
  ): Generator<State, Edge[] | null> {
    for (const right of graph[left]) {
      if (visited.has(right)) {
        continue;
      }
      visited.add(right);
      const path = [...prefix, {left, right}];
      const partner = partners[right];
      if (partner === null) {
        yield createState('find', left, path);
        return path;
      }
      yield createState('descend', left, path);
      const completePath = yield* findPath(partner, path);
      if (completePath) {
        return completePath;
      }
    }
    yield createState('fail', left, prefix);
    return null;
  }

  for (let root = 0; root < graph.length; root++) {
    yield createState('search', root);
    const path = yield* findPath(root, []);
    visited.clear();
    if (path) {
      for (const {left, right} of path) {
        partners[right] = left;
      }
      yield createState('augment', root, path);
    }
  }
  yield createState('finish', null);
}
