import {
  addLegend,
  addTitle,
  drawGraph,
  drawGrid,
  stackVertically,
  type CellTone,
  type Drawing,
  type Tone,
} from '@kit';
import {createGraphInput} from '@player';
import {SAMPLE_GRAPH, getDirectedEdges, prim, type State} from './algorithm';

const ROOT = 0;

const input = createGraphInput(SAMPLE_GRAPH);
const {vertexCount, edges, positions} = input;
const graph = {vertices: vertexCount, edges};

/** The last state for each size of the tree. */
const rounds: State[] = [];
for (const state of prim(input, ROOT)) {
  if (state.action !== 'start') {
    rounds[state.treeVertices.length - 1] = state;
  }
}
const finalState = rounds[vertexCount - 1];

function findShortestPathParents(): State['parents'] {
  const distances = new Array<number>(vertexCount).fill(Infinity);
  const parents = new Array<number | null>(vertexCount).fill(null);
  distances[ROOT] = 0;
  for (let round = 1; round < vertexCount; round++) {
    for (const {from, to, weight} of getDirectedEdges(edges)) {
      if (distances[from] + weight < distances[to]) {
        distances[to] = distances[from] + weight;
        parents[to] = from;
      }
    }
  }
  return parents;
}

function isTreeEdge(parents: State['parents'], u: number, v: number): boolean {
  return parents[u] === v || parents[v] === u;
}

function drawSpanningTree(
  title: string,
  parents: State['parents'],
  tone: Tone,
): Drawing {
  const totalWeight = edges
    .filter(({from, to}) => isTreeEdge(parents, from, to))
    .reduce((sum, {weight}) => sum + weight, 0);
  return addTitle(
    drawGraph(graph, {
      positions,
      height: 110,
      maxWidth: 290,
      margin: 0,
      tones: () => tone,
      edges: ({from, to}) =>
        isTreeEdge(parents, from, to) ? tone : {dashed: true},
    }),
    `${title}: ${totalWeight} m`,
  );
}

function getCostTone(row: number, vertex: number): CellTone {
  const {treeVertices, costs} = rounds[row];
  if (treeVertices.includes(vertex)) {
    return vertex === treeVertices[row] ? 'success' : 'muted';
  }
  const previousCost = row === 0 ? Infinity : rounds[row - 1].costs[vertex];
  return costs[vertex] < previousCost && 'warning';
}

function getFrontierTone(
  {treeVertices}: State,
  u: number,
  v: number,
): Tone | false {
  if (treeVertices.includes(u) === treeVertices.includes(v)) {
    return treeVertices.includes(u) && 'success';
  }
  return isTreeEdge(finalState.parents, u, v) ? 'primary' : 'warning';
}

export const frontier = addLegend(
  drawGraph(graph, {
    positions,
    height: 170,
    margin: 20,
    groups: [{vertices: rounds[1].treeVertices, tone: 'success'}],
    tones: vertex => rounds[1].treeVertices.includes(vertex) && 'success',
    edges: ({from, to}) => getFrontierTone(rounds[1], from, to),
  }),
  [
    {tone: 'success', label: 'instalacja: studnia 0 i szklarnia 2'},
    {tone: 'primary', symbol: 'line', label: 'najkrótsze wyjście'},
    {tone: 'warning', symbol: 'line', label: 'pozostałe wyjścia'},
  ],
);

export const costTable = addLegend(
  drawGrid(
    rounds.map(({costs}) => costs),
    {
      rowHeaders: rounds.map((_, row) => `krok ${row + 1}`),
      columnHeaders: finalState.costs.map((_, vertex) => `k[${vertex}]`),
      tones: getCostTone,
    },
  ),
  [
    {tone: 'success', label: 'właśnie dołączony'},
    {tone: 'warning', label: 'koszt spadł'},
  ],
);

export const comparison = stackVertically(
  [
    drawSpanningTree(
      'minimalne drzewo rozpinające',
      finalState.parents,
      'success',
    ),
    drawSpanningTree(
      'drzewo najkrótszych ścieżek z 0',
      findShortestPathParents(),
      'info',
    ),
  ],
  {gap: 20},
);
