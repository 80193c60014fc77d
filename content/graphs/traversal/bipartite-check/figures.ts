import {addLegend, drawGraph} from '@kit';
import {createGraphInput, type GraphInput} from '@player';
import {
  checkBipartite,
  listVerticesWithColor,
  ODD_CYCLE_GRAPH,
  SAMPLE_GRAPH,
  type State,
} from './algorithm';
import {COLOR_NAMES, COLOR_TONES, drawColoring} from './drawColoring';

function computeFinalState(graph: GraphInput): State {
  const states = [...checkBipartite(graph)];
  return states[states.length - 1];
}

const bipartiteInput = createGraphInput(SAMPLE_GRAPH);
const oddCycleInput = createGraphInput(ODD_CYCLE_GRAPH);
const finalState = computeFinalState(bipartiteInput);
const parts = [0, 1].map(color =>
  listVerticesWithColor(finalState.colors, color),
);

export const coloring = drawColoring(finalState, bipartiteInput, 160);

export const partition = drawGraph(
  {
    vertices: bipartiteInput.vertexCount,
    edges: bipartiteInput.edges.map(({from, to}) => ({from, to})),
  },
  {
    layers: parts,
    direction: 'down',
    height: 160,
    groups: parts.map((vertices, color) => ({
      vertices,
      tone: COLOR_TONES[color],
      label: `akwarium ${COLOR_NAMES[color]}`,
    })),
  },
);

export const oddCycle = addLegend(
  drawColoring(computeFinalState(oddCycleInput), oddCycleInput, 160),
  [{tone: 'danger', symbol: 'line', label: 'cykl nieparzysty'}],
);
