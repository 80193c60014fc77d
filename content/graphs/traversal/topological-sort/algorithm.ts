import type {GraphInput} from '@player';

export interface State {
  action:
    | 'count'
    | 'start'
    | 'dequeue'
    | 'decrement'
    | 'enqueue'
    | 'cycle'
    | 'finish';
  inDegrees: number[];
  queue: number[];
  order: number[];
  processedEdgeIndexes: number[];
  /** The index of the edge being processed. */
  edgeIndex?: number;
}

export const SAMPLE_GRAPH = {
  edges: [
    [0, 2],
    [1, 3],
    [3, 0],
    [3, 5],
    [4, 3],
    [4, 5],
    [5, 2],
  ],
  positions: [
    [2, 0],
    [0, 0],
    [3, 1],
    [1, 0.9],
    [0, 2],
    [2, 2],
  ],
};

export function* sortTopologically({
  vertexCount,
  edges,
}: GraphInput): Generator<State> {
  const inDegrees = new Array<number>(vertexCount).fill(0);
  const enqueued: number[] = [];
  const processedEdgeIndexes: number[] = [];
  let head = 0;
  function createState(action: State['action'], edgeIndex?: number): State {
    return {
      action,
      inDegrees: [...inDegrees],
      queue: enqueued.slice(head),
      order: enqueued.slice(0, head),
      processedEdgeIndexes: [...processedEdgeIndexes],
      edgeIndex,
    };
  }

  for (const {to} of edges) {
    inDegrees[to]++;
  }
  yield createState('count');
  for (let v = 0; v < vertexCount; v++) {
    if (inDegrees[v] === 0) {
      enqueued.push(v);
    }
  }
  yield createState('start');
  while (head < enqueued.length) {
    const u = enqueued[head++];
    yield createState('dequeue');
    for (const [index, {from, to}] of edges.entries()) {
      if (from !== u) {
        continue;
      }
      processedEdgeIndexes.push(index);
      inDegrees[to]--;
      if (inDegrees[to] === 0) {
        enqueued.push(to);
        yield createState('enqueue', index);
      } else {
        yield createState('decrement', index);
      }
    }
  }
  yield createState(head < vertexCount ? 'cycle' : 'finish');
}
