import {addLegend, drawGraph, drawLabel, overlay, type EdgeStyle} from '@kit';
import {createGraphInput} from '@player';
import {
  findBridges,
  SAMPLE_GRAPH,
  VERTEX_NAMES,
  type EdgeKind,
} from './algorithm';

const EDGE_STYLES: Record<EdgeKind, EdgeStyle> = {
  tree: {tone: 'success'},
  back: {dashed: true},
  bridge: {tone: 'danger'},
};
const BACK_EDGE_BEND = 44;
/** An edge leaves it downward, so its label is drawn above. */
const BRANCHING_VERTEX = VERTEX_NAMES.indexOf('E');

const input = createGraphInput(SAMPLE_GRAPH);
const states = [...findBridges(input)];
const {entryTimes, low, edgeKinds} = states[states.length - 1];

/** x is the depth in the DFS tree; y counts the earlier vertices of that depth. */
function computeTreePositions(): Map<number, [number, number]> {
  const positions = new Map<number, [number, number]>();
  const countsByDepth = new Array<number>(input.vertexCount).fill(0);
  for (const {action, vertex, callStack} of states) {
    if (action === 'enter') {
      const depth = callStack.length - 1;
      positions.set(vertex, [depth, countsByDepth[depth]]);
      countsByDepth[depth]++;
    }
  }
  return positions;
}

export const network = drawGraph(
  {
    vertices: input.vertexCount,
    labels: VERTEX_NAMES,
    edges: input.edges.map(({from, to}) => ({from, to})),
  },
  {
    positions: input.positions,
    height: 180,
    margin: 0,
    edges: (_, index) =>
      edgeKinds[index] === 'bridge' && {tone: 'danger', label: 'most'},
  },
);

const tree = drawGraph(
  {
    vertices: input.vertexCount,
    labels: VERTEX_NAMES,
    edges: input.edges.map(({from, to}, index) => ({
      from,
      to,
      bend: edgeKinds[index] === 'back' ? BACK_EDGE_BEND : 0,
    })),
  },
  {
    positions: computeTreePositions(),
    height: 125,
    radius: 13,
    margin: 4,
    edges(_, index) {
      const kind = edgeKinds[index];
      return kind && EDGE_STYLES[kind];
    },
  },
);

export const searchTree = addLegend(
  overlay(
    tree,
    entryTimes.map((entryTime, vertex) =>
      drawLabel(
        `${entryTime}/${low[vertex]}`,
        tree.getVertexBox(vertex),
        vertex === BRANCHING_VERTEX ? 'top' : 'bottom',
        {tone: 'primary', size: 12, gap: 2},
      ),
    ),
  ),
  [
    {tone: 'success', symbol: 'line', label: 'ma objazd'},
    {tone: 'danger', symbol: 'line', label: 'most'},
    {tone: 'neutral', symbol: 'line', dashed: true, label: 'powrotna'},
  ],
);
