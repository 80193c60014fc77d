import type {GraphInput} from '@player';

export type EdgeKind = 'tree' | 'back' | 'forward' | 'cross';

export interface State {
  action: 'start' | 'root' | 'enter' | 'examine' | 'exit' | 'finish';
  /** In both arrays, 0 means that the time is not assigned yet. */
  entryTimes: number[];
  exitTimes: number[];
  /** The vertices in preorder. */
  order: number[];
  stack: number[];
  /** By edge index; null until the edge is examined. */
  edgeKinds: (EdgeKind | null)[];
  vertex: number;
  /** The index of the edge being examined. */
  edgeIndex?: number;
}

export const SAMPLE_GRAPH = {
  edges: [
    [0, 1],
    [0, 3],
    [0, 4],
    [1, 2],
    [1, 3],
    [2, 0],
    [4, 3],
    [5, 4],
  ],
  positions: [
    [1.5, 0],
    [0, 2],
    [0, 0],
    [1.5, 2],
    [3, 1.3],
    [3, 0],
  ],
};

export function* searchDepthFirst({
  vertexCount,
  edges,
}: GraphInput): Generator<State> {
  const entryTimes = new Array<number>(vertexCount).fill(0);
  const exitTimes = new Array<number>(vertexCount).fill(0);
  const edgeKinds = new Array<EdgeKind | null>(edges.length).fill(null);
  const order: number[] = [];
  const stack: number[] = [];
  let time = 0;

  function createState(
    action: State['action'],
    vertex: number,
    edgeIndex?: number,
  ): State {
    return {
      action,
      entryTimes: [...entryTimes],
      exitTimes: [...exitTimes],
      order: [...order],
      stack: [...stack],
      edgeKinds: [...edgeKinds],
      vertex,
      edgeIndex,
    };
  }

  function classifyEdge(u: number, v: number): EdgeKind {
    if (entryTimes[v] === 0) {
      return 'tree';
    }
    if (exitTimes[v] === 0) {
      return 'back';
    }
    return entryTimes[v] > entryTimes[u] ? 'forward' : 'cross';
  }

  function* visitVertex(u: number): Generator<State> {
    entryTimes[u] = ++time;
    order.push(u);
    stack.push(u);
    yield createState('enter', u);
    for (const [index, {from, to}] of edges.entries()) {
      if (from !== u) {
        continue;
      }
      edgeKinds[index] = classifyEdge(u, to);
      yield createState('examine', u, index);
      if (entryTimes[to] === 0) {
        yield* visitVertex(to);
      }
    }
    exitTimes[u] = ++time;
    stack.pop();
    yield createState('exit', u);
  }

  yield createState('start', 0);
  for (let u = 0; u < vertexCount; u++) {
    if (entryTimes[u] === 0) {
      yield createState('root', u);
      yield* visitVertex(u);
    }
  }
  yield createState('finish', vertexCount - 1);
}
