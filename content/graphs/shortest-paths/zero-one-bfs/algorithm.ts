export type Edge = [from: number, to: number, weight: number];

export interface Entry {
  distance: number;
  vertex: number;
}

/** The state after one entry has been removed and processed. */
export interface State {
  removed: Entry;
  isStale: boolean;
  added: Entry[];
  deque: Entry[];
  distances: number[];
}

export const SAMPLE_VERTEX_COUNT = 8;

export const SAMPLE_EDGES: Edge[] = [
  [0, 1, 0],
  [0, 2, 0],
  [1, 3, 0],
  [1, 4, 1],
  [2, 3, 1],
  [2, 5, 1],
  [3, 4, 1],
  [4, 6, 0],
  [5, 6, 1],
  [6, 7, 1],
];

export function* zeroOneBfs(
  vertexCount: number,
  edges: Edge[],
  source: number,
): Generator<State> {
  const distances = new Array<number>(vertexCount).fill(Infinity);
  distances[source] = 0;
  const deque: Entry[] = [{distance: 0, vertex: source}];
  for (let removed = deque.shift(); removed; removed = deque.shift()) {
    const {distance, vertex} = removed;
    const isStale = distance > distances[vertex];
    const outgoing = isStale ? [] : edges.filter(([from]) => from === vertex);
    const added: Entry[] = [];
    for (const [, to, weight] of outgoing) {
      if (distance + weight < distances[to]) {
        distances[to] = distance + weight;
        const entry = {distance: distances[to], vertex: to};
        added.push(entry);
        if (weight === 0) {
          deque.unshift(entry);
        } else {
          deque.push(entry);
        }
      }
    }
    yield {
      removed,
      isStale,
      added,
      deque: [...deque],
      distances: [...distances],
    };
  }
}
