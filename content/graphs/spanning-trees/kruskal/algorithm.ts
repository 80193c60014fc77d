import type {GraphInput} from '@player';

export type Edge = GraphInput['edges'][number];

export interface State {
  action: 'sort' | 'examine' | 'accept' | 'reject' | 'finish';
  sortedEdges: Edge[];
  /** The index in `sortedEdges` of the last examined edge, or -1. */
  edgeIndex: number;
  /** Indexes in `sortedEdges`. */
  acceptedIndexes: number[];
  /** The representative of each vertex's set. */
  roots: number[];
  totalWeight: number;
}

export const SAMPLE_GRAPH = {
  edges: [
    [0, 1, 4],
    [0, 3, 2],
    [1, 2, 9],
    [1, 3, 5],
    [1, 4, 8],
    [2, 4, 7],
    [2, 5, 3],
    [3, 4, 11],
    [4, 5, 6],
  ],
  positions: [
    [0, 0],
    [1, 0],
    [2, 0],
    [0, 1],
    [1, 1],
    [2, 1],
  ],
};

export function* kruskal({vertexCount, edges}: GraphInput): Generator<State> {
  const sortedEdges = [...edges].sort((a, b) => a.weight - b.weight);
  const parents = Array.from({length: vertexCount}, (_, vertex) => vertex);
  const sizes = parents.map(() => 1);
  const acceptedIndexes: number[] = [];
  let edgeIndex = -1;
  let totalWeight = 0;

  function findRoot(vertex: number): number {
    return parents[vertex] === vertex ? vertex : findRoot(parents[vertex]);
  }

  function uniteRoots(a: number, b: number): void {
    const [larger, smaller] = sizes[a] < sizes[b] ? [b, a] : [a, b];
    parents[smaller] = larger;
    sizes[larger] += sizes[smaller];
  }

  function createState(action: State['action']): State {
    return {
      action,
      sortedEdges,
      edgeIndex,
      acceptedIndexes: [...acceptedIndexes],
      roots: parents.map((_, vertex) => findRoot(vertex)),
      totalWeight,
    };
  }

  yield createState('sort');
  for (const {from, to, weight} of sortedEdges) {
    edgeIndex++;
    yield createState('examine');
    if (findRoot(from) === findRoot(to)) {
      yield createState('reject');
      continue;
    }
    uniteRoots(findRoot(from), findRoot(to));
    acceptedIndexes.push(edgeIndex);
    totalWeight += weight;
    yield createState('accept');
    if (acceptedIndexes.length === vertexCount - 1) {
      break;
    }
  }
  yield createState('finish');
}
