import {
  addLegend,
  drawGraph,
  drawGrid,
  drawSteps,
  layoutGraph,
  type Drawing,
  type Tone,
} from '@kit';
import {SAMPLE_EDGES, removeLeaves, type LeafRemoval} from './algorithm';

const tree = {vertices: SAMPLE_EDGES.length + 1, edges: SAMPLE_EDGES};
const layout = layoutGraph(tree, {
  positions: [
    [0, 0],
    [1, 1],
    [0, 1],
    [2, 1],
    [1, 0],
    [2, 0],
    [3, 0],
  ],
  maxWidth: 146,
  height: 70,
  radius: 12,
  margin: 0,
});

const removals = [...removeLeaves(SAMPLE_EDGES)];
const encodedRemovals = removals.slice(0, -1);
const lastRemoval = removals[removals.length - 1];
const code = encodedRemovals.map(({neighbor}) => neighbor);

function getVertexTone(
  {leaf, neighbor, degrees}: LeafRemoval,
  vertex: number,
): Tone {
  if (vertex === leaf) {
    return 'primary';
  }
  if (vertex === neighbor) {
    return 'warning';
  }
  return degrees[vertex] === 0 ? 'muted' : 'neutral';
}

function drawRemainingTree(
  degrees: number[],
  tones: (vertex: number) => Tone,
): Drawing {
  return drawGraph(tree, {
    layout,
    tones,
    edges: (_, index) =>
      SAMPLE_EDGES[index].some(v => degrees[v] === 0) && {
        tone: 'muted',
        dashed: true,
      },
  });
}

export const encoding = addLegend(
  drawSteps(
    [
      ...encodedRemovals.map((removal, index) => ({
        label: `kod: ${code.slice(0, index + 1).join(', ')}`,
        drawing: drawRemainingTree(removal.degrees, vertex =>
          getVertexTone(removal, vertex),
        ),
      })),
      {
        label: 'koniec',
        drawing: drawRemainingTree(lastRemoval.degrees, vertex =>
          lastRemoval.degrees[vertex] === 0 ? 'muted' : 'neutral',
        ),
      },
    ],
    {columns: 2},
  ),
  [
    {tone: 'primary', symbol: 'circle', label: 'najmniejszy liść'},
    {tone: 'warning', symbol: 'circle', label: 'jego sąsiad'},
  ],
);

export const decoding = addLegend(
  drawGrid(
    removals.map(({degrees}) => degrees),
    {
      rowHeaders: removals.map(({leaf, neighbor}) => `${leaf}–${neighbor}`),
      rowTitle: 'krawędź',
      columnHeaders: lastRemoval.degrees.map((_, vertex) => `s[${vertex}]`),
      tones: (row, vertex) => getVertexTone(removals[row], vertex),
    },
  ),
  [
    {tone: 'primary', label: 'najmniejszy liść'},
    {tone: 'warning', label: 'jego sąsiad'},
  ],
);
