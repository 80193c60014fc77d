import type {GraphInput} from '@player';

export interface ResidualEdge {
  from: number;
  to: number;
  residual: number;
  /** The index of the input edge whose flow this edge changes. */
  edgeIndex: number;
  isBackward: boolean;
}

export interface State {
  action: 'start' | 'expand' | 'select' | 'augment' | 'finish';
  flows: number[];
  value: number;
  /** The vertices that the current search has reached, by distance. */
  layers: number[][];
  /** The edges by which the current search has reached them. */
  searchTree: ResidualEdge[];
  path: ResidualEdge[];
}

export const SAMPLE_NETWORK = {
  edges: [
    [0, 1, 5],
    [0, 2, 7],
    [1, 3, 4],
    [1, 4, 6],
    [2, 3, 5],
    [3, 5, 6],
    [4, 5, 5],
  ],
  positions: [
    [0, 1],
    [1, 0],
    [1, 2],
    [2.5, 2],
    [2.5, 0],
    [3.5, 1],
  ],
};

export function listResidualEdges(
  {edges}: GraphInput,
  flows: number[],
): ResidualEdge[] {
  return edges
    .flatMap(({from, to, weight}, edgeIndex) => {
      const flow = flows[edgeIndex];
      return [
        {from, to, residual: weight - flow, edgeIndex, isBackward: false},
        {from: to, to: from, residual: flow, edgeIndex, isBackward: true},
      ];
    })
    .filter(({residual}) => residual > 0);
}

export function getBottleneck(path: ResidualEdge[]): number {
  return Math.min(...path.map(({residual}) => residual));
}

function restorePath(tree: ResidualEdge[], target: number): ResidualEdge[] {
  const edge = tree.find(({to}) => to === target);
  return edge ? [...restorePath(tree, edge.from), edge] : [];
}

export function* edmondsKarp(
  network: GraphInput,
  source: number,
  sink: number,
): Generator<State> {
  const flows = network.edges.map(() => 0);
  let value = 0;
  function createState(action: State['action'], parts?: Partial<State>): State {
    return {
      action,
      flows: [...flows],
      value,
      layers: [],
      searchTree: [],
      path: [],
      ...parts,
    };
  }

  yield createState('start');
  while (true) {
    const residualEdges = listResidualEdges(network, flows);
    const visited = new Set([source]);
    let layers = [[source]];
    let searchTree: ResidualEdge[] = [];
    while (!visited.has(sink)) {
      const nextLayer: number[] = [];
      for (const vertex of layers[layers.length - 1]) {
        for (const edge of residualEdges) {
          if (edge.from === vertex && !visited.has(edge.to)) {
            visited.add(edge.to);
            nextLayer.push(edge.to);
            searchTree = [...searchTree, edge];
          }
        }
      }
      if (nextLayer.length === 0) {
        yield createState('finish', {layers});
        return;
      }
      layers = [...layers, nextLayer];
      yield createState('expand', {layers, searchTree});
    }

    const path = restorePath(searchTree, sink);
    yield createState('select', {path});
    const amount = getBottleneck(path);
    for (const {edgeIndex, isBackward} of path) {
      flows[edgeIndex] += isBackward ? -amount : amount;
    }
    value += amount;
    yield createState('augment', {path});
  }
}
