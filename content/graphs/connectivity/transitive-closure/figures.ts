import {addLegend, drawGraph, drawGrid, drawSteps, type Drawing} from '@kit';

type Matrix = number[][];

const VERTICES = [0, 1, 2, 3, 4];
const EDGES = [
  {from: 0, to: 2},
  {from: 1, to: 3},
  {from: 2, to: 1},
  {from: 3, to: 2},
  {from: 3, to: 4},
];

const adjacency = VERTICES.map(i =>
  VERTICES.map(j => Number(EDGES.some(({from, to}) => from === i && to === j))),
);

/** Item k is the matrix before phase k; the last item is the closure. */
function traceWarshall(): Matrix[] {
  const history = [adjacency];
  for (const k of VERTICES) {
    const matrix = history[k];
    history.push(
      matrix.map(row => row.map((bit, j) => bit || (row[k] && matrix[k][j]))),
    );
  }
  return history;
}

const matrices = traceWarshall();
const closure = matrices[VERTICES.length];

function drawPhase(matrix: Matrix, k?: number): Drawing {
  const previous = k === undefined ? matrix : matrices[k];
  const last = matrix.length - 1;
  return drawGrid(matrix, {
    rowHeaders: true,
    columnHeaders: true,
    maxWidth: 150,
    tones: (i, j) =>
      matrix[i][j] === 0 ? 'muted' : previous[i][j] === 0 && 'success',
    regions: [
      k !== undefined && {from: [k, 0], to: [k, last]},
      k !== undefined && {from: [0, k], to: [last, k]},
    ],
  });
}

const indirectEdges = VERTICES.filter(v => closure[0][v] > adjacency[0][v]).map(
  to => ({from: 0, to, tone: 'success', dashed: true}) as const,
);

export const dependencies = addLegend(
  drawGraph(
    {vertices: VERTICES, edges: [...EDGES, ...indirectEdges], directed: true},
    {
      positions: {0: [0, 1], 1: [3, 0], 2: [2.1, 1], 3: [3, 2], 4: [0.8, 2.2]},
      height: 190,
      tones: {0: 'primary'},
    },
  ),
  [
    {
      tone: 'success',
      symbol: 'arrow',
      dashed: true,
      label: 'zależność pośrednia modułu 0',
    },
  ],
);

export const phases = addLegend(
  drawSteps(
    [
      {label: 'macierz sąsiedztwa', drawing: drawPhase(adjacency)},
      ...[1, 2, 3].map(k => ({
        label: `po fazie k = ${k}`,
        drawing: drawPhase(matrices[k + 1], k),
      })),
    ],
    {columns: 2, numbered: false},
  ),
  [{tone: 'success', label: 'jedynka dopisana w tej fazie'}],
);
