import {addLegend, drawGraph} from '@kit';
import {createGraphInput} from '@player';
import {SAMPLE_NETWORK, edmondsKarp, listResidualEdges} from './algorithm';

const input = createGraphInput(SAMPLE_NETWORK);
const graph = {vertices: input.vertexCount, edges: input.edges, directed: true};
const layout = {positions: input.positions, height: 190};

const states = [...edmondsKarp(input, 0, 5)];
const selections = states.filter(({action}) => action === 'select');
const lastSelection = selections[selections.length - 1];
const finalState = states[states.length - 1];
const sourceSide = finalState.layers.flat();

export const pipes = drawGraph(graph, {
  ...layout,
  tones: {0: 'primary', 5: 'primary'},
  notes: {0: 'pompy', 5: 'miasto'},
});

const residualEdges = listResidualEdges(input, lastSelection.flows);

export const residualNetwork = addLegend(
  drawGraph(
    {
      ...graph,
      edges: residualEdges.map(({from, to, residual}) => [from, to, residual]),
    },
    {
      ...layout,
      height: 220,
      edges: ({from, to}, index) => ({
        dashed: residualEdges[index].isBackward,
        tone: lastSelection.path.some(
          edge => edge.from === from && edge.to === to,
        )
          ? 'primary'
          : 'neutral',
      }),
    },
  ),
  [
    {tone: 'primary', symbol: 'arrow', label: 'czwarta ścieżka'},
    {tone: 'neutral', symbol: 'arrow', dashed: true, label: 'krawędź wsteczna'},
  ],
);

export const minimumCut = addLegend(
  drawGraph(graph, {
    ...layout,
    groups: [{vertices: sourceSide, tone: 'warning', label: 'S'}],
    edges: ({from, to, weight}, index) => ({
      label: `${finalState.flows[index]}/${weight}`,
      tone:
        sourceSide.includes(from) && !sourceSide.includes(to)
          ? 'success'
          : 'neutral',
    }),
  }),
  [{tone: 'success', symbol: 'arrow', label: 'krawędź minimalnego przekroju'}],
);
