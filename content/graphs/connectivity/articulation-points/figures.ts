import {
  addLegend,
  drawBeforeAfter,
  drawGraph,
  drawSteps,
  drawTree,
  layoutGraph,
  type Drawing,
} from '@kit';
import {buildSearchTree, type Edge} from './algorithm';

const NAMES = [...'ABCDEFG'];
const EDGES: Edge[] = [
  [0, 1],
  [0, 3],
  [1, 2],
  [2, 3],
  [2, 4],
  [2, 5],
  [4, 5],
  [5, 6],
];
const POSITIONS: [number, number][] = [
  [0, 1],
  [1, 0],
  [2, 1],
  [1, 2],
  [3, 0],
  [3, 2],
  [4.2, 2],
];
const REMOVED_VERTEX = NAMES.indexOf('C');

const graph = {vertices: NAMES.length, labels: NAMES, edges: EDGES};
const layout = layoutGraph(graph, {
  positions: POSITIONS,
  height: 110,
  margin: 2,
});

function drawSearchTree(root: number, backEdgeBends: number[] = []): Drawing {
  const {entryTimes, low, children, backEdges, isArticulation} =
    buildSearchTree(NAMES.length, EDGES, root);
  return drawTree<number>(root, {
    children: vertex => children[vertex],
    labels: vertex => NAMES[vertex],
    notes: vertex => `${entryTimes[vertex]}/${low[vertex]}`,
    tones: vertex => isArticulation[vertex] && {tone: 'danger', solid: true},
    links: backEdges.map(([from, to], index) => ({
      from,
      to,
      bend: backEdgeBends[index],
    })),
    nodeSize: 28,
    maxWidth: 153,
  });
}

export const removal = drawBeforeAfter(
  drawGraph(graph, {layout, tones: {[REMOVED_VERTEX]: 'danger'}}),
  drawGraph(
    {...graph, edges: EDGES.filter(edge => !edge.includes(REMOVED_VERTEX))},
    {layout, tones: {[REMOVED_VERTEX]: {tone: 'muted', dashed: true}}},
  ),
  {label: `zamykamy ${NAMES[REMOVED_VERTEX]}`},
);

export const searchTrees = addLegend(
  drawSteps(
    [
      {label: 'start w A', drawing: drawSearchTree(NAMES.indexOf('A'))},
      // With the default bends, the two back edges would cross.
      {
        label: 'start w C',
        drawing: drawSearchTree(NAMES.indexOf('C'), [-10, 0]),
      },
    ],
    {columns: 2, numbered: false},
  ),
  [
    {tone: 'danger', solid: true, symbol: 'circle', label: 'punkt artykulacji'},
    {tone: 'accent', dashed: true, symbol: 'arrow', label: 'krawędź powrotna'},
  ],
);
