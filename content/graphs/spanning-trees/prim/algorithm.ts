import type {GraphInput} from '@player';

export type Edge = GraphInput['edges'][number];

interface Entry {
  cost: number;
  vertex: number;
}

export interface State {
  action: 'start' | 'attach' | 'skip' | 'improve' | 'reject' | 'finish';
  costs: number[];
  parents: (number | null)[];
  /** In the order of attachment. */
  treeVertices: number[];
  /** Sorted by cost. */
  queue: Entry[];
  /** The last entry removed from the queue, or initially the root's. */
  entry: Entry;
  /** The examined edge, oriented away from the tree. */
  edge?: Edge;
}

export const SAMPLE_GRAPH = {
  edges: [
    [0, 1, 6],
    [0, 2, 4],
    [1, 2, 5],
    [1, 3, 3],
    [1, 4, 9],
    [2, 3, 8],
    [3, 4, 10],
    [3, 5, 7],
    [4, 5, 2],
  ],
  positions: [
    [0, 0],
    [2, 0],
    [1, 2],
    [3, 2],
    [4, 0],
    [5, 2],
  ],
};

/** Returns each undirected edge once in each direction. */
export function getDirectedEdges(edges: Edge[]): Edge[] {
  return edges.flatMap(edge => [edge, {...edge, from: edge.to, to: edge.from}]);
}

export function* prim(
  {vertexCount, edges}: GraphInput,
  root: number,
): Generator<State> {
  const directedEdges = getDirectedEdges(edges);
  const costs = new Array<number>(vertexCount).fill(Infinity);
  const parents = new Array<number | null>(vertexCount).fill(null);
  const treeVertices: number[] = [];
  let entry: Entry = {cost: 0, vertex: root};
  let queue = [entry];

  function createState(action: State['action'], edge?: Edge): State {
    return {
      action,
      costs: [...costs],
      parents: [...parents],
      treeVertices: [...treeVertices],
      queue: [...queue],
      entry,
      edge,
    };
  }

  costs[root] = 0;
  yield createState('start');
  while (queue.length > 0) {
    [entry, ...queue] = queue;
    const {vertex} = entry;
    if (treeVertices.includes(vertex)) {
      yield createState('skip');
      continue;
    }
    treeVertices.push(vertex);
    yield createState('attach');
    const outgoing = directedEdges.filter(
      ({from, to}) => from === vertex && !treeVertices.includes(to),
    );
    for (const edge of outgoing) {
      if (edge.weight < costs[edge.to]) {
        costs[edge.to] = edge.weight;
        parents[edge.to] = vertex;
        queue.push({cost: edge.weight, vertex: edge.to});
        queue.sort((a, b) => a.cost - b.cost);
        yield createState('improve', edge);
      } else {
        yield createState('reject', edge);
      }
    }
  }
  yield createState('finish');
}
