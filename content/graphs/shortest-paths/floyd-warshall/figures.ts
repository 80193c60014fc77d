import {
  addLegend,
  drawGraph,
  drawGrid,
  drawSteps,
  stackHorizontally,
  type Drawing,
} from '@kit';
import {createGraphInput} from '@player';
import {SAMPLE_GRAPH, floydWarshall} from './algorithm';

const sample = createGraphInput(SAMPLE_GRAPH);

/** Item k is the matrix before phase k; the last item is the result. */
const matrices = [...floydWarshall(sample)]
  .filter(({action}) => action === 'phase' || action === 'finish')
  .map(({distances}) => distances);

function drawPhase(k: number): Drawing {
  const last = sample.vertexCount - 1;
  return drawGrid(matrices[k + 1], {
    rowHeaders: true,
    columnHeaders: true,
    maxWidth: 150,
    tones: (i, j) => matrices[k + 1][i][j] < matrices[k][i][j] && 'success',
    regions: [
      {from: [k, 0], to: [k, last], tone: 'accent'},
      {from: [0, k], to: [last, k], tone: 'accent'},
    ],
  });
}

export const network = stackHorizontally([
  drawGraph(
    {vertices: sample.vertexCount, edges: sample.edges, directed: true},
    {
      positions: {0: [0, 0], 1: [1, 1], 2: [1, 0], 3: [0, 1]},
      maxWidth: 146,
      height: 146,
      margin: 2,
    },
  ),
  drawGrid(matrices[0], {
    rowHeaders: true,
    columnHeaders: true,
    rowTitle: 'skąd',
    columnTitle: 'dokąd',
    maxWidth: 162,
    tones: (i, j) => matrices[0][i][j] === Infinity && 'muted',
  }),
]);

export const phases = addLegend(
  drawSteps(
    matrices[0].map((_, k) => ({
      label: `po fazie k = ${k}`,
      drawing: drawPhase(k),
    })),
    {columns: 2, numbered: false},
  ),
  [
    {tone: 'accent', symbol: 'line', label: 'wiersz i kolumna k'},
    {tone: 'success', label: 'poprawione'},
  ],
);
