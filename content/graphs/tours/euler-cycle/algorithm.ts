import type {GraphInput} from '@player';

export interface State {
  action: 'reject' | 'start' | 'push' | 'pop' | 'finish';
  /** The vertex that was pushed or popped last. */
  vertex: number;
  stack: number[];
  /** The indexes of the edges between consecutive vertices of `stack`. */
  stackEdges: number[];
  cycle: number[];
  /** The indexes of the edges that were popped with their vertices. */
  cycleEdges: number[];
}

export const SAMPLE_GRAPH = {
  edges: [
    [0, 1],
    [1, 2],
    [2, 0],
    [2, 3],
    [3, 4],
    [4, 2],
    [4, 5],
    [5, 1],
    [1, 4],
  ],
  positions: [
    [2, 0],
    [1, 1],
    [3, 1],
    [4, 2],
    [2, 2],
    [0, 2],
  ],
};

export const KONIGSBERG_GRAPH = {
  edges: [
    [0, 1],
    [0, 1],
    [0, 2],
    [0, 2],
    [0, 3],
    [1, 3],
    [2, 3],
  ],
  positions: [
    [0, 1],
    [1, 0],
    [1, 2],
    [2.6, 1],
  ],
};

export function countDegrees({vertexCount, edges}: GraphInput): number[] {
  const degrees = new Array<number>(vertexCount).fill(0);
  for (const {from, to} of edges) {
    degrees[from]++;
    degrees[to]++;
  }
  return degrees;
}

export function* findEulerCycle(graph: GraphInput): Generator<State> {
  const {edges} = graph;
  const isUsed = edges.map(() => false);
  const stack: number[] = [];
  const stackEdges: number[] = [];
  const cycle: number[] = [];
  const cycleEdges: number[] = [];

  function createState(action: State['action'], vertex: number): State {
    return {
      action,
      vertex,
      stack: [...stack],
      stackEdges: [...stackEdges],
      cycle: [...cycle],
      cycleEdges: [...cycleEdges],
    };
  }

  const hasOddDegree = countDegrees(graph).some(degree => degree % 2 === 1);
  if (edges.length === 0 || hasOddDegree) {
    yield createState('reject', 0);
    return;
  }
  const start = edges[0].from;
  stack.push(start);
  yield createState('start', start);
  while (stack.length > 0) {
    const u = stack[stack.length - 1];
    const edgeIndex = edges.findIndex(
      ({from, to}, index) => !isUsed[index] && (from === u || to === u),
    );
    if (edgeIndex === -1) {
      stack.pop();
      cycle.push(u);
      const entryEdge = stackEdges.pop();
      if (entryEdge !== undefined) {
        cycleEdges.push(entryEdge);
      }
      yield createState('pop', u);
    } else {
      const {from, to} = edges[edgeIndex];
      const v = from === u ? to : from;
      isUsed[edgeIndex] = true;
      stack.push(v);
      stackEdges.push(edgeIndex);
      yield createState('push', v);
    }
  }
  yield createState('finish', start);
}
