import {
  addTitle,
  drawArray,
  drawBuckets,
  drawGraph,
  drawGrid,
  stackVertically,
} from '@kit';
import {createGraphInput} from '@player';
import {SAMPLE_GRAPH, buildRepresentations} from './algorithm';

const input = createGraphInput(SAMPLE_GRAPH);
const edges = input.edges.map(({from, to}) => ({from, to}));
const states = [...buildRepresentations(input, false)];
const {matrix, lists} = states[states.length - 1];

const offsets = [0];
for (const [vertex, neighbors] of lists.entries()) {
  offsets.push(offsets[vertex] + neighbors.length);
}

function isHighlighted(u: number, v: number): boolean {
  return (u === 1 && v === 3) || (u === 3 && v === 1);
}

export const edgeList = stackVertically([
  drawGraph(
    {vertices: input.vertexCount, edges},
    {positions: input.positions, height: 140, edges: {'1-3': 'primary'}},
  ),
  drawArray(
    edges.map(({from, to}) => `${from}–${to}`),
    {
      indexes: false,
      cellWidth: 46,
      tones: edges.map(({from, to}) => isHighlighted(from, to) && 'primary'),
    },
  ),
]);

export const adjacencyMatrix = drawGrid(matrix, {
  rowHeaders: true,
  columnHeaders: true,
  rowTitle: 'wiersz u',
  columnTitle: 'kolumna v',
  tones: (u, v) =>
    isHighlighted(u, v)
      ? {tone: 'primary', solid: true}
      : matrix[u][v] === 0 && 'muted',
});

export const adjacencyLists = drawBuckets(lists, {
  labels: lists.map((_, u) => `L[${u}]`),
  tones: (u, index) =>
    isHighlighted(u, lists[u][index]) && {tone: 'primary', solid: true},
});

export const compressedRows = stackVertically([
  addTitle(
    drawArray(offsets, {tones: {3: 'primary', 4: 'primary'}}),
    'początki list P',
  ),
  addTitle(
    drawArray(lists.flat(), {
      tones: index => index >= offsets[3] && index < offsets[4] && 'primary',
      ranges: lists.map((_, u) => ({
        from: offsets[u],
        to: offsets[u + 1] - 1,
        label: `L[${u}]`,
        side: 'bottom',
      })),
    }),
    'sklejone listy T',
  ),
]);
