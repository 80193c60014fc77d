import {addLegend, drawGraph, drawSteps, type Drawing} from '@kit';
import {dinic, type Phase} from './algorithm';

const SOURCE = 0;
const SINK = 6;
const EDGES = [
  [0, 1, 7],
  [0, 2, 6],
  [1, 3, 5],
  [1, 4, 3],
  [2, 4, 2],
  [2, 5, 3],
  [3, 4, 4],
  [4, 5, 2],
  [4, 6, 7],
  [5, 6, 6],
];
const POSITIONS = [
  [0, 2],
  [1, 1],
  [1, 3],
  [2, 0],
  [2, 2],
  [2, 4],
  [3, 2],
];

function describePhase({edges}: Phase): string {
  const increase = edges
    .filter(({from}) => from === SOURCE)
    .reduce((sum, {flow}) => sum + flow, 0);
  return `przepływ rośnie o ${increase}`;
}

function drawLevelGraph({levels, edges}: Phase): Drawing {
  return drawGraph(
    {vertices: levels.length, edges, directed: true},
    {
      positions: POSITIONS.map(([, y], vertex) => [levels[vertex], y]),
      height: 150,
      margin: 0,
      radius: 12,
      edges: (_, index) => {
        const {flow, residual} = edges[index];
        return {
          label: `${flow}/${residual}`,
          tone: flow > 0 ? 'primary' : 'neutral',
        };
      },
    },
  );
}

export const links = drawGraph(
  {vertices: POSITIONS.length, edges: EDGES, directed: true},
  {
    positions: POSITIONS,
    height: 220,
    tones: {[SOURCE]: 'primary', [SINK]: 'primary'},
    notes: {[SOURCE]: 'źródło', [SINK]: 'ujście'},
  },
);

export const levelGraphs = addLegend(
  drawSteps(
    [...dinic(POSITIONS.length, EDGES, SOURCE, SINK)].map(phase => ({
      label: describePhase(phase),
      drawing: drawLevelGraph(phase),
    })),
    {columns: 1},
  ),
  [
    {tone: 'primary', symbol: 'arrow', label: 'przepływ blokujący'},
    {tone: 'neutral', symbol: 'arrow', label: 'ślepy zaułek'},
  ],
);
