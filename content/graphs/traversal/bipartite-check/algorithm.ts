import type {GraphInput} from '@player';

export interface State {
  action:
    | 'start'
    | 'root'
    | 'dequeue'
    | 'color'
    | 'accept'
    | 'conflict'
    | 'cycle'
    | 'finish';
  /** 0, 1 or NO_COLOR, by vertex. */
  colors: number[];
  queue: number[];
  /** Empty unless `action` is 'cycle'. */
  oddCycle: number[];
  vertex: number;
  neighbor: number;
  /** The index of the edge being examined. */
  edgeIndex?: number;
}

export const NO_COLOR = -1;
const NO_VERTEX = -1;

export const SAMPLE_GRAPH = {
  edges: [
    [0, 1],
    [1, 2],
    [1, 3],
    [2, 4],
    [3, 4],
    [3, 5],
    [6, 7],
  ],
  positions: [
    [0, 1],
    [1, 1],
    [2, 0],
    [2, 2],
    [3.2, 0],
    [3.2, 2],
    [4.4, 0],
    [4.4, 2],
  ],
};

export const ODD_CYCLE_GRAPH = {
  ...SAMPLE_GRAPH,
  edges: [...SAMPLE_GRAPH.edges, [4, 5]],
};

/** `u` and `v` must have the same depth in the tree of `parents`. */
function restoreCycle(parents: number[], u: number, v: number): number[] {
  return u === v
    ? [u]
    : [u, ...restoreCycle(parents, parents[u], parents[v]), v];
}

export function* checkBipartite({
  vertexCount,
  edges,
}: GraphInput): Generator<State> {
  const colors = new Array<number>(vertexCount).fill(NO_COLOR);
  const parents = new Array<number>(vertexCount).fill(NO_VERTEX);
  const queue: number[] = [];

  function createState(
    action: State['action'],
    vertex = NO_VERTEX,
    neighbor = NO_VERTEX,
    edgeIndex?: number,
  ): State {
    return {
      action,
      colors: [...colors],
      queue: [...queue],
      oddCycle: [],
      vertex,
      neighbor,
      edgeIndex,
    };
  }

  yield createState('start');
  for (let source = 0; source < vertexCount; source++) {
    if (colors[source] !== NO_COLOR) {
      continue;
    }
    colors[source] = 0;
    queue.push(source);
    yield createState('root', source);
    for (let u = queue.shift(); u !== undefined; u = queue.shift()) {
      yield createState('dequeue', u);
      for (const [index, {from, to}] of edges.entries()) {
        if (from !== u && to !== u) {
          continue;
        }
        const v = from === u ? to : from;
        if (colors[v] === colors[u]) {
          yield createState('conflict', u, v, index);
          yield {
            ...createState('cycle'),
            oddCycle: restoreCycle(parents, u, v),
          };
          return;
        }
        if (colors[v] === NO_COLOR) {
          colors[v] = 1 - colors[u];
          parents[v] = u;
          queue.push(v);
          yield createState('color', u, v, index);
        } else {
          yield createState('accept', u, v, index);
        }
      }
    }
  }
  yield createState('finish');
}

export function listVerticesWithColor(
  colors: number[],
  color: number,
): number[] {
  return [...colors.keys()].filter(vertex => colors[vertex] === color);
}
