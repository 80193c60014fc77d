import type {GraphInput} from '@player';

export interface State {
  action:
    | 'start'
    | 'enter'
    | 'exit'
    | 'transpose'
    | 'assign'
    | 'boundary'
    | 'close'
    | 'skip'
    | 'finish';
  isTransposed: boolean;
  /** The vertices in postorder of the first pass. */
  order: number[];
  callStack: number[];
  /** The component index or UNASSIGNED, by vertex. */
  components: number[];
  /** The number of completed components. */
  componentCount: number;
  vertex: number;
  /** The index of the edge being followed or examined. */
  edgeIndex?: number;
}

export const UNASSIGNED = -1;

export const SAMPLE_GRAPH = {
  edges: [
    [0, 1],
    [1, 2],
    [1, 3],
    [2, 0],
    [3, 4],
    [4, 3],
    [5, 2],
    [5, 6],
    [6, 5],
    [6, 7],
    [7, 4],
  ],
  positions: [
    [0, 2.2],
    [1, 2.2],
    [0, 1.2],
    [2.3, 2.2],
    [3.2, 1.3],
    [0, 0],
    [1.4, 0],
    [3.2, 0],
  ],
};

export function* findSccKosaraju({
  vertexCount,
  edges,
}: GraphInput): Generator<State> {
  const visited = new Set<number>();
  const order: number[] = [];
  const callStack: number[] = [];
  const components = new Array<number>(vertexCount).fill(UNASSIGNED);
  let componentCount = 0;
  let isTransposed = false;

  function createState(
    action: State['action'],
    vertex = 0,
    edgeIndex?: number,
  ): State {
    return {
      action,
      isTransposed,
      order: [...order],
      callStack: [...callStack],
      components: [...components],
      componentCount,
      vertex,
      edgeIndex,
    };
  }

  function* visitVertex(u: number, parentEdge?: number): Generator<State> {
    visited.add(u);
    callStack.push(u);
    yield createState('enter', u, parentEdge);
    for (const [index, {from, to}] of edges.entries()) {
      if (from === u && !visited.has(to)) {
        yield* visitVertex(to, index);
      }
    }
    callStack.pop();
    order.push(u);
    yield createState('exit', u);
  }

  function* assignComponent(u: number, parentEdge?: number): Generator<State> {
    components[u] = componentCount;
    callStack.push(u);
    yield createState('assign', u, parentEdge);
    for (const [index, {from, to}] of edges.entries()) {
      if (to !== u) {
        continue;
      }
      if (components[from] === UNASSIGNED) {
        yield* assignComponent(from, index);
      } else if (components[from] !== componentCount) {
        yield createState('boundary', from, index);
      }
    }
    callStack.pop();
  }

  yield createState('start');
  for (let u = 0; u < vertexCount; u++) {
    if (!visited.has(u)) {
      yield* visitVertex(u);
    }
  }
  isTransposed = true;
  yield createState('transpose');
  for (const u of [...order].reverse()) {
    if (components[u] === UNASSIGNED) {
      yield* assignComponent(u);
      componentCount++;
      yield createState('close', u);
    } else {
      yield createState('skip', u);
    }
  }
  isTransposed = false;
  yield createState('finish');
}

/** Returns the vertices of each completed component. */
export function listComponents({
  components,
  componentCount,
}: State): number[][] {
  return Array.from({length: componentCount}, (_, index) =>
    [...components.keys()].filter(vertex => components[vertex] === index),
  );
}
