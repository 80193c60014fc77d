import type {GraphInput} from '@player';

interface Comparison {
  i: number;
  j: number;
  /** d[i][j] before the comparison. */
  oldDistance: number;
}

export interface State {
  action: 'start' | 'phase' | 'improve' | 'reject' | 'finish' | 'cycle';
  distances: number[][];
  /** Meaningful only where the distance is finite. */
  successors: number[][];
  /** The intermediate vertex of the current phase. */
  k: number;
  comparison?: Comparison;
}

export const SAMPLE_GRAPH = {
  edges: [
    [0, 1, 8],
    [0, 2, 3],
    [1, 3, -2],
    [2, 1, 2],
    [3, 0, 4],
  ],
  positions: [
    [0, 1],
    [4, 1],
    [2, 0],
    [2, 2],
  ],
};

/** `target` must be reachable from `source`. */
export function restorePath(
  successors: number[][],
  source: number,
  target: number,
): number[] {
  const path: number[] = [];
  for (let v = source; v !== target; v = successors[v][target]) {
    path.push(v);
  }
  return [...path, target];
}

/** Skips the pairs that cannot improve: row k, column k and infinite terms. */
export function* floydWarshall({
  vertexCount,
  edges,
}: GraphInput): Generator<State> {
  const vertices = Array.from({length: vertexCount}, (_, v) => v);
  const distances = vertices.map(i =>
    vertices.map(j => (i === j ? 0 : Infinity)),
  );
  const successors = vertices.map(() => [...vertices]);
  for (const {from, to, weight} of edges) {
    distances[from][to] = Math.min(distances[from][to], weight);
  }
  function createState(
    action: State['action'],
    k: number,
    comparison?: Comparison,
  ): State {
    return {
      action,
      distances: distances.map(row => [...row]),
      successors: successors.map(row => [...row]),
      k,
      comparison,
    };
  }

  yield createState('start', 0);
  for (const k of vertices) {
    if (distances[k][k] < 0) {
      yield createState('cycle', k);
      return;
    }
    yield createState('phase', k);
    const sources = vertices.filter(i => i !== k && distances[i][k] < Infinity);
    const targets = vertices.filter(j => j !== k && distances[k][j] < Infinity);
    for (const [i, j] of sources.flatMap(u => targets.map(v => [u, v]))) {
      const oldDistance = distances[i][j];
      const candidate = distances[i][k] + distances[k][j];
      if (candidate < oldDistance) {
        distances[i][j] = candidate;
        successors[i][j] = successors[i][k];
        yield createState('improve', k, {i, j, oldDistance});
      } else {
        yield createState('reject', k, {i, j, oldDistance});
      }
    }
  }
  yield createState('finish', vertexCount - 1);
}
