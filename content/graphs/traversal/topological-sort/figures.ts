import {addLegend, drawGraph, drawGrid, type CellTone} from '@kit';
import {createGraphInput} from '@player';
import {SAMPLE_GRAPH, sortTopologically} from './algorithm';

const TASK_NAMES = [
  'malowanie',
  'elektryka',
  'meble',
  'tynki',
  'hydraulika',
  'podłoga',
];

const input = createGraphInput(SAMPLE_GRAPH);
const edges = input.edges.map(({from, to}) => ({from, to}));
const states = [...sortTopologically(input)];
const rounds = states.filter(({action}) => action === 'dequeue');
const {order} = states[states.length - 1];

function getTableTone(row: number, vertex: number): CellTone {
  if (vertex === order[row]) {
    return 'primary';
  }
  if (rounds[row].order.includes(vertex)) {
    return 'muted';
  }
  return rounds[row].queue.includes(vertex) && 'warning';
}

export const tasks = drawGraph(
  {
    vertices: input.vertexCount,
    edges,
    directed: true,
    labels: TASK_NAMES.map((name, vertex) => `${vertex}: ${name}`),
  },
  {
    positions: [
      [0, 2],
      [0, 0],
      [1, 3],
      [0.6, 1],
      [2, 0],
      [2, 2],
    ],
    height: 240,
    maxWidth: 280,
    margin: 0,
    tones: vertex => states[0].inDegrees[vertex] === 0 && 'warning',
  },
);

export const counterTable = addLegend(
  drawGrid(
    rounds.map(round => round.inDegrees),
    {
      rowHeaders: rounds.map((_, row) => `krok ${row + 1}`),
      columnHeaders: TASK_NAMES.map((_, vertex) => `c[${vertex}]`),
      tones: getTableTone,
    },
  ),
  [
    {tone: 'primary', label: 'pobierany'},
    {tone: 'warning', label: 'w kolejce'},
    {tone: 'muted', label: 'już w wyniku'},
  ],
);

export const sortedGraph = drawGraph(
  {vertices: order, edges, directed: true},
  {method: 'line', margin: 0, tones: () => 'success'},
);
