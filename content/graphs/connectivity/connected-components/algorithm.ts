import type {GraphInput} from '@player';

export interface State {
  action: 'start' | 'root' | 'skip' | 'expand' | 'close' | 'finish';
  /** The component index or UNASSIGNED, by vertex. */
  components: number[];
  /** The number of completed components. */
  componentCount: number;
  stack: number[];
  vertex: number;
  /** The neighbors pushed by an 'expand' step. */
  discovered: number[];
}

export const UNASSIGNED = -1;

export const SAMPLE_GRAPH = {
  edges: [
    [0, 3],
    [0, 5],
    [1, 7],
    [3, 5],
    [3, 6],
    [4, 7],
    [5, 8],
  ],
  positions: [
    [0.6, 0],
    [2.7, 0],
    [4, 2],
    [0, 1],
    [4, 0],
    [1.2, 1],
    [0, 2],
    [2.7, 1],
    [1.2, 2],
  ],
};

export function* findComponents({
  vertexCount,
  edges,
}: GraphInput): Generator<State> {
  const neighbors = Array.from({length: vertexCount}, (): number[] => []);
  for (const {from, to} of edges) {
    neighbors[from].push(to);
    neighbors[to].push(from);
  }
  const components = new Array<number>(vertexCount).fill(UNASSIGNED);
  const stack: number[] = [];
  let componentCount = 0;

  function createState(
    action: State['action'],
    vertex: number,
    discovered: number[] = [],
  ): State {
    return {
      action,
      components: [...components],
      componentCount,
      stack: [...stack],
      vertex,
      discovered,
    };
  }

  yield createState('start', 0);
  for (let source = 0; source < vertexCount; source++) {
    if (components[source] !== UNASSIGNED) {
      yield createState('skip', source);
      continue;
    }
    components[source] = componentCount;
    stack.push(source);
    yield createState('root', source);
    for (let u = stack.pop(); u !== undefined; u = stack.pop()) {
      const discovered: number[] = [];
      for (const v of neighbors[u]) {
        if (components[v] === UNASSIGNED) {
          components[v] = componentCount;
          stack.push(v);
          discovered.push(v);
        }
      }
      yield createState('expand', u, discovered);
    }
    componentCount++;
    yield createState('close', source);
  }
  yield createState('finish', vertexCount - 1);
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
