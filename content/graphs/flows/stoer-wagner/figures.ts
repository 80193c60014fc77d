import {addLegend, drawGraph, drawGrid, drawSteps, type Drawing} from '@kit';
import {stoerWagner, type Phase} from './algorithm';

const EDGES = [
  [0, 1, 4],
  [0, 2, 3],
  [1, 2, 5],
  [1, 3, 2],
  [1, 4, 1],
  [2, 4, 2],
  [3, 4, 3],
  [3, 5, 4],
  [4, 5, 2],
];
const POSITIONS = [
  [0, 1],
  [1, 0],
  [1, 2],
  [2.7, 0],
  [2.7, 2],
  [3.7, 1],
];

const phases = [...stoerWagner(POSITIONS.length, EDGES)];
const bestPhase = phases.reduce((best, phase) =>
  phase.cutWeight < best.cutWeight ? phase : best,
);
const bestSide = bestPhase.groups[bestPhase.order[bestPhase.order.length - 1]];

function drawPhase({groups, weights, order}: Phase): Drawing {
  const [s, t] = order.slice(-2);
  const edges = weights
    .flatMap((row, from) => row.map((weight, to) => ({from, to, weight})))
    .filter(({from, to, weight}) => from < to && weight > 0);
  return drawGraph(
    {
      vertices: groups.length,
      labels: groups.map(group => group.join('')),
      edges,
    },
    {
      positions: groups.map(([vertex]) => POSITIONS[vertex]),
      maxWidth: 150,
      height: 125,
      margin: 0,
      tones: {[s]: 'warning', [t]: 'primary'},
      edges: ({from, to}) => (from === t || to === t) && 'primary',
    },
  );
}

export const services = addLegend(
  drawGraph(
    {vertices: POSITIONS.length, edges: EDGES},
    {
      positions: POSITIONS,
      height: 180,
      tones: vertex => bestSide.includes(vertex) && 'info',
      edges: ({from, to}) =>
        bestSide.includes(from) !== bestSide.includes(to) && 'success',
    },
  ),
  [
    {tone: 'success', symbol: 'line', label: 'minimalny przekrój'},
    {tone: 'info', symbol: 'circle', label: 'drugi serwer'},
  ],
);

export const firstPhase = addLegend(
  drawGrid(phases[0].attachmentRows, {
    rowHeaders: phases[0].order.map((_, row) => `krok ${row + 1}`),
    columnHeaders: POSITIONS.map((_, vertex) => `p[${vertex}]`),
    tones: (row, vertex) => {
      const selectionRow = phases[0].order.indexOf(vertex);
      return selectionRow < row ? 'muted' : selectionRow === row && 'primary';
    },
  }),
  [
    {tone: 'primary', label: 'dodawany do A'},
    {tone: 'muted', label: 'już w A'},
  ],
);

export const contractions = addLegend(
  drawSteps(
    phases.slice(1).map(phase => ({
      label: `przekrój ${phase.cutWeight}`,
      drawing: drawPhase(phase),
    })),
    {columns: 2, firstNumber: 2},
  ),
  [
    {tone: 'warning', symbol: 'circle', label: 'przedostatni (s)'},
    {tone: 'primary', symbol: 'circle', label: 'ostatni (t)'},
  ],
);
