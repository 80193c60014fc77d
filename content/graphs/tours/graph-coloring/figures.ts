import {
  addLegend,
  addTitle,
  drawGraph,
  drawSteps,
  stackHorizontally,
  type Drawing,
} from '@kit';
import {createGraphInput} from '@player';
import {
  colorGreedily,
  CROWN_GRAPH,
  listVertices,
  SAMPLE_GRAPH,
  sortByDegree,
} from './algorithm';
import {COLOR_TONES} from './colorTones';

const sample = createGraphInput(SAMPLE_GRAPH);
const crown = createGraphInput(CROWN_GRAPH);
const assignments = [...colorGreedily(sample, sortByDegree(sample))].filter(
  ({action}) => action === 'assign',
);

function drawCrown(title: string, order: number[]): Drawing {
  const states = [...colorGreedily(crown, order)];
  const {colors} = states[states.length - 1];
  const graph = drawGraph(
    {vertices: crown.vertexCount, edges: CROWN_GRAPH.edges, labels: colors},
    {
      positions: CROWN_GRAPH.positions,
      maxWidth: 146,
      height: 170,
      margin: 0,
      radius: 12,
      tones: vertex => COLOR_TONES[colors[vertex]],
    },
  );
  return addTitle(graph, title);
}

export const coloringSteps = addLegend(
  drawSteps(
    assignments.map(({vertex, order, colors}, index) => ({
      label: `egzamin ${vertex}: kolor ${colors[order[index]]}`,
      drawing: drawGraph(SAMPLE_GRAPH, {
        positions: SAMPLE_GRAPH.positions,
        maxWidth: 150,
        height: 76,
        margin: 0,
        radius: 12,
        tones: v => ({tone: COLOR_TONES[colors[v]], solid: v === vertex}),
      }),
    })),
    {columns: 2},
  ),
  [1, 2, 3].map(color => ({
    tone: COLOR_TONES[color],
    symbol: 'circle',
    label: `kolor ${color}`,
  })),
);

export const crownGraph = stackHorizontally(
  [
    drawCrown('wierszami', listVertices(crown)),
    drawCrown('kolumnami', [0, 2, 4, 6, 1, 3, 5, 7]),
  ],
  {gap: 28},
);
