import type {GraphInput} from '@player';

export interface State {
  action: 'start' | 'examine' | 'assign' | 'finish';
  order: number[];
  /** By vertex; 0 means that the color is not assigned yet. */
  colors: number[];
  /** Null in the first and the last state. */
  vertex: number | null;
  /** The distinct colors of the neighbors of `vertex`, ascending. */
  neighborColors: number[];
}

export const SAMPLE_GRAPH = {
  edges: [
    [0, 3],
    [0, 4],
    [1, 2],
    [1, 4],
    [1, 5],
    [2, 3],
    [2, 4],
    [2, 5],
    [3, 4],
  ],
  positions: [
    [0, 0],
    [4, 0],
    [3, 2],
    [1, 2],
    [2, 0],
    [5, 2],
  ],
};

const CROWN_ROWS = [0, 1, 2, 3];

/** Row r holds vertices 2r and 2r + 1. */
export const CROWN_GRAPH = {
  edges: CROWN_ROWS.flatMap(leftRow =>
    CROWN_ROWS.filter(rightRow => rightRow !== leftRow).map(rightRow => [
      2 * leftRow,
      2 * rightRow + 1,
    ]),
  ),
  positions: CROWN_ROWS.flatMap(row => [
    [0, row],
    [1, row],
  ]),
};

function listNeighbors({edges}: GraphInput, u: number): number[] {
  return edges
    .filter(({from, to}) => from === u || to === u)
    .map(({from, to}) => (from === u ? to : from));
}

export function listVertices({vertexCount}: GraphInput): number[] {
  return Array.from({length: vertexCount}, (_, vertex) => vertex);
}

export function sortByDegree(graph: GraphInput): number[] {
  return listVertices(graph).sort(
    (u, v) => listNeighbors(graph, v).length - listNeighbors(graph, u).length,
  );
}

export function* colorGreedily(
  graph: GraphInput,
  order: number[],
): Generator<State> {
  const colors = new Array<number>(graph.vertexCount).fill(0);

  function createState(
    action: State['action'],
    vertex: number | null = null,
    neighborColors: number[] = [],
  ): State {
    return {action, order, colors: [...colors], vertex, neighborColors};
  }

  yield createState('start');
  for (const u of order) {
    const neighborColors = [
      ...new Set(listNeighbors(graph, u).map(v => colors[v])),
    ]
      .filter(color => color > 0)
      .sort((a, b) => a - b);
    yield createState('examine', u, neighborColors);
    colors[u] = 1;
    while (neighborColors.includes(colors[u])) {
      colors[u]++;
    }
    yield createState('assign', u, neighborColors);
  }
  yield createState('finish');
}
