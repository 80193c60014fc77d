import {addLegend, drawGraph, drawGrid, type CellTone} from '@kit';
import {createGraphInput} from '@player';
import {SAMPLE_GRAPH, dijkstra} from './algorithm';

const input = createGraphInput(SAMPLE_GRAPH);
const graph = {vertices: input.vertexCount, edges: input.edges, directed: true};
const layout = {positions: input.positions, height: 190};

const states = [...dijkstra(input, 0)];
const rounds = states.filter(({action}) => action === 'settle');
const {distances, previous} = states[states.length - 1];

function getTableTone(row: number, vertex: number): CellTone {
  const round = rounds[row];
  if (vertex === round.entry.vertex) {
    return 'success';
  }
  if (round.settled.includes(vertex)) {
    return 'muted';
  }
  return round.distances[vertex] < Infinity && 'warning';
}

export const streets = drawGraph(graph, {
  ...layout,
  tones: {0: 'primary'},
  notes: {0: 'start'},
});

export const distanceTable = addLegend(
  drawGrid(
    rounds.map(round => round.distances),
    {
      rowHeaders: rounds.map((_, row) => `krok ${row + 1}`),
      columnHeaders: distances.map((_, vertex) => `d[${vertex}]`),
      tones: getTableTone,
    },
  ),
  [
    {tone: 'success', label: 'zatwierdzany'},
    {tone: 'warning', label: 'czeka w kolejce'},
  ],
);

export const shortestPathTree = addLegend(
  drawGraph(graph, {
    ...layout,
    tones: () => 'success',
    notes: vertex => `d = ${distances[vertex]}`,
    edges: ({from, to}) => (previous[to] === from ? 'success' : {dashed: true}),
  }),
  [{tone: 'success', symbol: 'arrow', label: 'krawędź od poprzednika'}],
);

export const proof = addLegend(
  drawGraph(
    {
      vertices: ['s', 'p', 'v', 'y', 'u'],
      labels: {p: 'p[u]'},
      edges: [
        {from: 's', to: 'p', dashed: true, tone: 'primary'},
        {from: 'p', to: 'u', tone: 'primary'},
        {from: 's', to: 'v', dashed: true},
        {from: 'v', to: 'y'},
        {from: 'y', to: 'u', dashed: true, label: '≥ 0'},
      ],
      directed: true,
    },
    {
      positions: {s: [0, 1], p: [1, 0], v: [1, 2], y: [2.5, 2], u: [3, 0]},
      height: 160,
      groups: [
        {vertices: ['s', 'p', 'v'], tone: 'success', label: 'zatwierdzone'},
      ],
      tones: {u: 'primary', y: 'warning'},
      notes: {y: 'd[y] ≥ d[u]'},
    },
  ),
  [
    {
      tone: 'primary',
      symbol: 'arrow',
      dashed: true,
      label: 'ścieżka o długości d[u]',
    },
    {tone: 'neutral', symbol: 'arrow', dashed: true, label: 'ścieżka P'},
  ],
);
