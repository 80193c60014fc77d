import type {GraphInput} from '@player';

type Edge = GraphInput['edges'][number];

interface Entry {
  distance: number;
  vertex: number;
}

export interface State {
  action: 'start' | 'settle' | 'skip' | 'improve' | 'reject' | 'finish';
  distances: number[];
  previous: (number | null)[];
  settled: number[];
  /** Sorted by distance. */
  queue: Entry[];
  /** The entry that was removed last, or at the start the source's. */
  entry: Entry;
  /** The edge being relaxed. */
  edge?: Edge;
}

export const SAMPLE_GRAPH = {
  edges: [
    [0, 1, 7],
    [0, 2, 2],
    [1, 3, 4],
    [1, 4, 1],
    [2, 1, 3],
    [2, 4, 8],
    [3, 5, 2],
    [4, 3, 5],
    [4, 5, 7],
  ],
  positions: [
    [0, 1],
    [1, 0],
    [1, 2],
    [2.5, 0],
    [2.5, 2],
    [3.5, 1],
  ],
};

export function* dijkstra(
  {vertexCount, edges}: GraphInput,
  source: number,
): Generator<State> {
  const distances = new Array<number>(vertexCount).fill(Infinity);
  const previous = new Array<number | null>(vertexCount).fill(null);
  const settled: number[] = [];
  let entry: Entry = {distance: 0, vertex: source};
  let queue = [entry];
  function createState(action: State['action'], edge?: Edge): State {
    return {
      action,
      distances: [...distances],
      previous: [...previous],
      settled: [...settled],
      queue: [...queue],
      entry,
      edge,
    };
  }

  distances[source] = 0;
  yield createState('start');
  while (queue.length > 0) {
    [entry, ...queue] = queue;
    const {distance, vertex} = entry;
    if (distance > distances[vertex]) {
      yield createState('skip');
      continue;
    }
    settled.push(vertex);
    yield createState('settle');
    for (const edge of edges.filter(({from}) => from === vertex)) {
      const candidate = distance + edge.weight;
      if (candidate < distances[edge.to]) {
        distances[edge.to] = candidate;
        previous[edge.to] = vertex;
        queue.push({distance: candidate, vertex: edge.to});
        queue.sort((a, b) => a.distance - b.distance);
        yield createState('improve', edge);
      } else {
        yield createState('reject', edge);
      }
    }
  }
  yield createState('finish');
}
