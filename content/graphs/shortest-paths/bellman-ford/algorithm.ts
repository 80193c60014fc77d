import type {GraphInput} from '@player';

type Edge = GraphInput['edges'][number];

export interface State {
  action: 'start' | 'pass' | 'improve' | 'reject' | 'finish' | 'cycle';
  /** Counts from 1; 0 before the first pass. */
  pass: number;
  distances: number[];
  previous: (number | null)[];
  /** The edge being relaxed. */
  edge?: Edge;
  /** A negative cycle's vertices in edge order; empty until one is found. */
  cycle: number[];
}

export const SAMPLE_GRAPH = {
  edges: [
    [0, 1, 4],
    [0, 3, 6],
    [1, 3, 7],
    [1, 4, 3],
    [2, 1, -3],
    [2, 4, 2],
    [3, 2, -2],
  ],
  positions: [
    [0, 1],
    [1.2, 2],
    [2.7, 0],
    [1.2, 0],
    [3.4, 2],
  ],
};

export const NEGATIVE_CYCLE_GRAPH = {
  ...SAMPLE_GRAPH,
  edges: SAMPLE_GRAPH.edges.map(([from, to, weight]) => [
    from,
    to,
    from === 1 && to === 3 ? 4 : weight,
  ]),
};

/** `start` must be a vertex that the last of n passes improved. */
function restoreCycle(previous: State['previous'], start: number): number[] {
  const walk: number[] = [];
  for (let v: number | null = start; v !== null; v = previous[v]) {
    if (walk.includes(v)) {
      return walk.slice(walk.indexOf(v)).reverse();
    }
    walk.push(v);
  }
  throw new Error(`The predecessors of vertex ${start} form no cycle.`);
}

export function* bellmanFord(
  {vertexCount, edges}: GraphInput,
  source: number,
): Generator<State> {
  const distances = new Array<number>(vertexCount).fill(Infinity);
  const previous = new Array<number | null>(vertexCount).fill(null);
  let pass = 0;
  function createState(action: State['action'], edge?: Edge): State {
    return {
      action,
      pass,
      distances: [...distances],
      previous: [...previous],
      edge,
      cycle: [],
    };
  }

  distances[source] = 0;
  yield createState('start');
  let lastImproved = source;
  while (pass < vertexCount) {
    pass++;
    let hasChanged = false;
    yield createState('pass');
    for (const edge of edges) {
      const candidate = distances[edge.from] + edge.weight;
      if (candidate < distances[edge.to]) {
        distances[edge.to] = candidate;
        previous[edge.to] = edge.from;
        lastImproved = edge.to;
        hasChanged = true;
        yield createState('improve', edge);
      } else {
        yield createState('reject', edge);
      }
    }
    if (!hasChanged) {
      yield createState('finish');
      return;
    }
  }
  yield {...createState('cycle'), cycle: restoreCycle(previous, lastImproved)};
}
