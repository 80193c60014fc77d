import {
  addLegend,
  drawFlowchart,
  drawGraph,
  drawTimeline,
  type EdgeStyle,
} from '@kit';
import {createGraphInput} from '@player';
import {SAMPLE_GRAPH, searchDepthFirst, type EdgeKind} from './algorithm';

const EDGE_STYLES: Record<EdgeKind, EdgeStyle> = {
  tree: {tone: 'success'},
  back: {tone: 'danger', dashed: true, label: 'powrotna'},
  forward: {dashed: true, label: 'w przód'},
  cross: {dashed: true, label: 'poprzeczna'},
};

const input = createGraphInput(SAMPLE_GRAPH);
const states = [...searchDepthFirst(input)];
const {entryTimes, exitTimes, edgeKinds} = states[states.length - 1];

export const flowchart = drawFlowchart(
  [
    'czas ← czas + 1\nwe[u] ← czas',
    {
      while: 'jest kolejny\nv w L[u]',
      do: [{if: 'we[v] = 0', then: [{call: 'odwiedź(v)'}]}],
    },
    'czas ← czas + 1\nwy[u] ← czas',
  ],
  {start: 'odwiedź(u)'},
);

export const searchForest = addLegend(
  drawGraph(
    {
      vertices: input.vertexCount,
      edges: input.edges.map(({from, to}) => ({from, to})),
      directed: true,
    },
    {
      positions: input.positions,
      height: 220,
      notes: vertex => `${entryTimes[vertex]}/${exitTimes[vertex]}`,
      edges(_, index) {
        const kind = edgeKinds[index];
        return kind && EDGE_STYLES[kind];
      },
    },
  ),
  [{tone: 'success', symbol: 'arrow', label: 'krawędź drzewowa'}],
);

export const intervals = drawTimeline(
  states
    .filter(({action}) => action === 'enter')
    .map(({vertex, stack}) => ({
      start: entryTimes[vertex],
      end: exitTimes[vertex],
      label: String(vertex),
      row: stack.length - 1,
      tone: 'primary',
    })),
  {ticks: 'endpoints', axisLabel: 'czas'},
);
