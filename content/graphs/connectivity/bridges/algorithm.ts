import type {GraphInput} from '@player';

export type EdgeKind = 'tree' | 'back' | 'bridge';

export interface State {
  action: 'start' | 'enter' | 'back' | 'return' | 'finish';
  /** In both arrays, 0 means that the vertex is not visited yet. */
  entryTimes: number[];
  low: number[];
  callStack: number[];
  /** By edge index; null until the edge is examined. */
  edgeKinds: (EdgeKind | null)[];
  vertex: number;
  /** The other end of the edge at `edgeIndex`. */
  neighbor: number;
  edgeIndex?: number;
}

export const VERTEX_NAMES = [...'ABCDEFGHI'];

export const SAMPLE_GRAPH = {
  edges: [
    [0, 1],
    [0, 2],
    [1, 2],
    [2, 3],
    [3, 4],
    [3, 6],
    [4, 5],
    [4, 7],
    [5, 6],
  ],
  positions: [
    [0, 0],
    [0, 2],
    [0.9, 1],
    [2.6, 1],
    [4, 1],
    [4, 0],
    [2.6, 0],
    [3.1, 2.4],
  ],
};

export function* findBridges({
  vertexCount,
  edges,
}: GraphInput): Generator<State> {
  const entryTimes = new Array<number>(vertexCount).fill(0);
  const low = new Array<number>(vertexCount).fill(0);
  const edgeKinds = new Array<EdgeKind | null>(edges.length).fill(null);
  const callStack: number[] = [];
  let time = 0;

  function createState(
    action: State['action'],
    vertex = 0,
    neighbor = vertex,
    edgeIndex?: number,
  ): State {
    return {
      action,
      entryTimes: [...entryTimes],
      low: [...low],
      callStack: [...callStack],
      edgeKinds: [...edgeKinds],
      vertex,
      neighbor,
      edgeIndex,
    };
  }

  function* visitVertex(
    u: number,
    parent?: number,
    parentEdge?: number,
  ): Generator<State> {
    entryTimes[u] = ++time;
    low[u] = time;
    callStack.push(u);
    yield createState('enter', u, parent, parentEdge);
    for (const [index, {from, to}] of edges.entries()) {
      // A classified edge is `parentEdge` or a back edge from a descendant.
      // Neither changes low[u], so neither gets a step.
      if ((from !== u && to !== u) || edgeKinds[index] !== null) {
        continue;
      }
      const v = from === u ? to : from;
      if (entryTimes[v] === 0) {
        edgeKinds[index] = 'tree';
        yield* visitVertex(v, u, index);
        low[u] = Math.min(low[u], low[v]);
        if (low[v] > entryTimes[u]) {
          edgeKinds[index] = 'bridge';
        }
        yield createState('return', u, v, index);
      } else {
        edgeKinds[index] = 'back';
        low[u] = Math.min(low[u], entryTimes[v]);
        yield createState('back', u, v, index);
      }
    }
    callStack.pop();
  }

  yield createState('start');
  for (let u = 0; u < vertexCount; u++) {
    if (entryTimes[u] === 0) {
      yield* visitVertex(u);
    }
  }
  yield createState('finish');
}
