import type {GraphInput} from '@player';

export interface State {
  action: 'start' | 'dequeue' | 'discover' | 'skip' | 'finish';
  distances: number[];
  previous: (number | null)[];
  /** The dequeued vertices, in order. */
  order: number[];
  queue: number[];
  /** The vertex that was dequeued last, or at the start the source. */
  vertex: number;
  /** The neighbor being examined. */
  neighbor?: number;
}

export const SAMPLE_GRAPH = {
  edges: [
    [0, 1],
    [0, 4],
    [1, 2],
    [1, 5],
    [2, 6],
    [3, 4],
    [3, 7],
    [4, 5],
    [5, 6],
    [6, 7],
  ],
  positions: [
    [0, 1],
    [1, 0.4],
    [2, 0],
    [2, 2],
    [1, 1.6],
    [2, 1],
    [3, 0.4],
    [3, 1.6],
  ],
};

export function* searchBreadthFirst(
  {vertexCount, edges}: GraphInput,
  source: number,
): Generator<State> {
  const lists = Array.from({length: vertexCount}, (): number[] => []);
  for (const {from, to} of edges) {
    lists[from].push(to);
    lists[to].push(from);
  }
  const distances = new Array<number>(vertexCount).fill(Infinity);
  const previous = new Array<number | null>(vertexCount).fill(null);
  const discovered = [source];
  let head = 0;
  let vertex = source;
  function createState(action: State['action'], neighbor?: number): State {
    return {
      action,
      distances: [...distances],
      previous: [...previous],
      order: discovered.slice(0, head),
      queue: discovered.slice(head),
      vertex,
      neighbor,
    };
  }

  distances[source] = 0;
  yield createState('start');
  while (head < discovered.length) {
    vertex = discovered[head++];
    yield createState('dequeue');
    for (const neighbor of lists[vertex]) {
      if (distances[neighbor] === Infinity) {
        distances[neighbor] = distances[vertex] + 1;
        previous[neighbor] = vertex;
        discovered.push(neighbor);
        yield createState('discover', neighbor);
      } else {
        yield createState('skip', neighbor);
      }
    }
  }
  yield createState('finish');
}

export function isTreeEdge({previous}: State, u: number, v: number): boolean {
  return previous[v] === u || previous[u] === v;
}
