import {addLegend, drawArrayRows, drawGraph, type CellTone} from '@kit';
import {traceTarjan, type Edge, type Exit} from './algorithm';

const NAMES = [...'ABCDEFG'];
const EDGES: Edge[] = [
  [0, 1],
  [0, 5],
  [1, 2],
  [1, 4],
  [2, 3],
  [3, 2],
  [4, 0],
  [5, 4],
  [5, 6],
  [6, 3],
];
const POSITIONS: [number, number][] = [
  [0, 1],
  [1, 0],
  [3, 0],
  [4.2, 0.8],
  [1.7, 1],
  [1, 2],
  [3, 2],
];

const {entryTimes, low, treeEdgeIndexes, components, exits} = traceTarjan(
  NAMES.length,
  EDGES,
);

function isComponentRoot(vertex: number): boolean {
  return low[vertex] === entryTimes[vertex];
}

function getStackTone({vertex, stack}: Exit, index: number): CellTone {
  if (isComponentRoot(vertex)) {
    return index >= stack.indexOf(vertex) && 'success';
  }
  return stack[index] === vertex && 'warning';
}

export const callGraph = addLegend(
  drawGraph(
    {vertices: NAMES.length, labels: NAMES, edges: EDGES, directed: true},
    {
      positions: POSITIONS,
      height: 250,
      margin: 28,
      notes: vertex => `${entryTimes[vertex]}/${low[vertex]}`,
      tones: vertex => isComponentRoot(vertex) && 'accent',
      edges: (_, index) =>
        treeEdgeIndexes.has(index) ? {tone: 'primary'} : {dashed: true},
      groups: components.map(vertices => ({vertices, tone: 'success'})),
    },
  ),
  [
    {tone: 'primary', symbol: 'arrow', label: 'krawędź drzewowa'},
    {tone: 'accent', symbol: 'circle', label: 'korzeń'},
    {tone: 'success', label: 'składowa'},
  ],
);

export const stackHistory = addLegend(
  drawArrayRows(
    exits.map(exit => {
      const {vertex, stack} = exit;
      const relation = isComponentRoot(vertex) ? '=' : '<';
      return {
        label: `${NAMES[vertex]}: ${low[vertex]} ${relation} ${entryTimes[vertex]}`,
        values: stack.map(member => NAMES[member]),
        tones: stack.map((_, index) => getStackTone(exit, index)),
      };
    }),
    {cellHeight: 30, rowGap: 8},
  ),
  [
    {tone: 'warning', label: 'zostaje na stosie'},
    {tone: 'success', label: 'zdejmowana składowa'},
  ],
);
