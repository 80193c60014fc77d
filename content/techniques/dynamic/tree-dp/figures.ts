import {
  addLegend,
  addTitle,
  drawTree,
  stackHorizontally,
  type Drawing,
} from '@kit';
import {findIndependentSet} from './algorithm';

const WEIGHTS = [6, 3, 5, 1, 4, 9, 8, 7];
const CHILDREN = [[1, 2], [3, 4], [5], [], [], [6, 7], [], []];

const {withVertex, withoutVertex, isSelected} = findIndependentSet(
  CHILDREN,
  WEIGHTS,
);

export const sums = drawTree<number>(0, {
  children: v => CHILDREN[v],
  labels: v => `${v}\nz = ${withVertex[v]}\nb = ${withoutVertex[v]}`,
  notes: v => `w = ${WEIGHTS[v]}`,
  shapes: 'box',
  levelGap: 32,
});

/** Repeatedly selects the heaviest vertex that has no selected neighbor. */
function selectHeaviestVertices(): boolean[] {
  const selection = WEIGHTS.map(() => false);
  const vertices = [...WEIGHTS.keys()].sort((u, v) => WEIGHTS[v] - WEIGHTS[u]);
  for (const v of vertices) {
    const neighbors = vertices.filter(
      u => CHILDREN[u].includes(v) || CHILDREN[v].includes(u),
    );
    selection[v] = !neighbors.some(u => selection[u]);
  }
  return selection;
}

function drawSelection(selection: boolean[], title: string): Drawing {
  const total = WEIGHTS.filter((_, v) => selection[v]).reduce((a, b) => a + b);
  const tree = drawTree<number>(0, {
    children: v => CHILDREN[v],
    labels: v => WEIGHTS[v],
    tones: v => selection[v] && {tone: 'success', solid: true},
    maxWidth: 148,
    nodeSize: 28,
  });
  return addTitle(tree, `${title}: ${total}`);
}

export const selections = addLegend(
  stackHorizontally(
    [
      drawSelection(selectHeaviestVertices(), 'zachłannie'),
      drawSelection(isSelected, 'optymalnie'),
    ],
    {gap: 26},
  ),
  [{tone: 'success', solid: true, symbol: 'circle', label: 'wieś ze sklepem'}],
);
