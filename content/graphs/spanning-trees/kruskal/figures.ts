import {
  addLegend,
  drawGraph,
  drawPanel,
  drawSteps,
  layoutGraph,
  type Drawing,
} from '@kit';
import {createGraphInput} from '@player';
import {SAMPLE_GRAPH, kruskal, type State} from './algorithm';

const input = createGraphInput(SAMPLE_GRAPH);
const graph = {vertices: input.vertexCount, edges: input.edges};
const stepLayout = layoutGraph(graph, {
  positions: input.positions,
  maxWidth: 132,
  height: 80,
  radius: 11,
  margin: 0,
});

function describeDecision({action, sortedEdges, edgeIndex}: State): string {
  const {from, to} = sortedEdges[edgeIndex];
  return `${from}–${to}: ${action === 'accept' ? 'przyjęta' : 'odrzucona'}`;
}

function drawDecision({
  action,
  sortedEdges,
  edgeIndex,
  acceptedIndexes,
}: State): Drawing {
  const forest = acceptedIndexes
    .filter(index => index < edgeIndex)
    .map(index => sortedEdges[index]);
  return drawGraph(
    {vertices: input.vertexCount, edges: [...forest, sortedEdges[edgeIndex]]},
    {
      layout: stepLayout,
      edges(_, index) {
        if (index < forest.length) {
          return 'success';
        }
        return action === 'accept' ? 'primary' : {tone: 'danger', dashed: true};
      },
    },
  );
}

export const villages = drawGraph(graph, {
  positions: input.positions,
  height: 160,
});

export const decisions = addLegend(
  drawSteps(
    [...kruskal(input)]
      .filter(({action}) => action === 'accept' || action === 'reject')
      .map(state => ({
        label: describeDecision(state),
        drawing: drawPanel(drawDecision(state)),
      })),
    {columns: 2},
  ),
  [
    {tone: 'success', symbol: 'line', label: 'już w lesie'},
    {tone: 'primary', symbol: 'line', label: 'nowa'},
    {tone: 'danger', symbol: 'line', dashed: true, label: 'zamyka cykl'},
  ],
);

export const exchange = addLegend(
  drawGraph(
    {
      vertices: ['u', 'a', 'b', 'c', 'd', 'v'],
      labels: {a: ' ', b: ' ', c: ' ', d: ' '},
      edges: [
        {from: 'u', to: 'a'},
        {from: 'a', to: 'b'},
        {from: 'b', to: 'c', tone: 'danger', label: 'f'},
        {from: 'c', to: 'd'},
        {from: 'd', to: 'v'},
        {from: 'u', to: 'v', tone: 'primary', dashed: true, label: 'e'},
      ],
    },
    {
      positions: {
        u: [1, 0],
        a: [0, 1],
        b: [1, 2],
        c: [3, 2],
        d: [4, 1],
        v: [3, 0],
      },
      height: 160,
      groups: [{vertices: ['u', 'a', 'b'], tone: 'success', label: 'zbiór S'}],
    },
  ),
  [
    {tone: 'primary', symbol: 'line', dashed: true, label: 'wstawiana'},
    {tone: 'danger', symbol: 'line', label: 'usuwana z M'},
    {tone: 'neutral', symbol: 'line', label: 'reszta M'},
  ],
);
