import {addLegend, drawGraph, drawGrid, drawSteps, type Drawing} from '@kit';
import {formatDecimal} from '@player';

const VERTICES = [0, 1, 2, 3];
const VIRTUAL_SOURCE = 4;
const EDGES = [
  {from: 0, to: 1, weight: 5},
  {from: 0, to: 3, weight: 1},
  {from: 1, to: 2, weight: -4},
  {from: 2, to: 1, weight: 7},
  {from: 2, to: 3, weight: -2},
  {from: 3, to: 0, weight: 3},
];
const POSITIONS = [
  {x: 0, y: 0},
  {x: 2, y: 0},
  {x: 2, y: 2},
  {x: 0, y: 2},
];

/** Bellman-Ford from the virtual source. */
function findPotentials(): number[] {
  const values = VERTICES.map(() => 0);
  for (let pass = 1; pass < VERTICES.length; pass++) {
    for (const {from, to, weight} of EDGES) {
      values[to] = Math.min(values[to], values[from] + weight);
    }
  }
  return values;
}

const h = findPotentials();
const reweightedEdges = EDGES.map(({from, to, weight}) => ({
  from,
  to,
  weight: weight + h[from] - h[to],
}));

/** Dijkstra's algorithm on `reweightedEdges`. */
function findReweightedDistances(source: number): number[] {
  const row = VERTICES.map(v => (v === source ? 0 : Infinity));
  const unsettled = new Set(VERTICES);
  while (unsettled.size > 0) {
    const u = [...unsettled].reduce((a, b) => (row[b] < row[a] ? b : a));
    unsettled.delete(u);
    for (const {to, weight} of reweightedEdges.filter(({from}) => from === u)) {
      row[to] = Math.min(row[to], row[u] + weight);
    }
  }
  return row;
}

const reweightedDistances = VERTICES.map(findReweightedDistances);
const distances = reweightedDistances.map((row, u) =>
  row.map((distance, v) => distance - h[u] + h[v]),
);

const extendedEdges = [
  ...EDGES,
  ...VERTICES.map(to => ({from: VIRTUAL_SOURCE, to, weight: 0})),
];

function isTight({from, to, weight}: (typeof EDGES)[number]): boolean {
  return (from === VIRTUAL_SOURCE ? 0 : h[from]) + weight === h[to];
}

function drawDistances(matrix: number[][]): Drawing {
  return drawGrid(matrix, {
    rowHeaders: true,
    columnHeaders: true,
    maxWidth: 150,
    tones: row => row === 0 && 'primary',
  });
}

export const potentials = addLegend(
  drawGraph(
    {
      vertices: [...VERTICES, VIRTUAL_SOURCE],
      labels: {[VIRTUAL_SOURCE]: 's'},
      edges: extendedEdges,
      directed: true,
    },
    {
      positions: [...POSITIONS, {x: 1, y: 1}],
      height: 220,
      margin: 22,
      tones: {[VIRTUAL_SOURCE]: {tone: 'info', dashed: true}},
      notes: h.map(value => `h = ${formatDecimal(value)}`),
      edges: ({from}, index) =>
        isTight(extendedEdges[index])
          ? 'success'
          : {dashed: from === VIRTUAL_SOURCE},
    },
  ),
  [{tone: 'success', symbol: 'arrow', label: 'najkrótsze ścieżki z s'}],
);

export const reweighted = addLegend(
  drawGraph(
    {vertices: VERTICES, edges: reweightedEdges, directed: true},
    {
      positions: POSITIONS,
      height: 190,
      margin: 22,
      tones: {0: 'primary'},
      notes: reweightedDistances[0].map(distance => `d′ = ${distance}`),
      edges: ({from, to}, index) =>
        reweightedDistances[0][from] + reweightedEdges[index].weight ===
          reweightedDistances[0][to] && 'success',
    },
  ),
  [{tone: 'success', symbol: 'arrow', label: 'najkrótsze ścieżki z 0'}],
);

export const matrices = addLegend(
  drawSteps(
    [
      {label: 'd′, nowe wagi', drawing: drawDistances(reweightedDistances)},
      {label: 'd, pierwotne wagi', drawing: drawDistances(distances)},
    ],
    {columns: 2, numbered: false},
  ),
  [{tone: 'primary', label: 'odległości od wierzchołka 0'}],
);
