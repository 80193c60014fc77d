import {
  addTitle,
  arrangeInGrid,
  drawGraph,
  drawTable,
  drawText,
  drawTree,
  stackHorizontally,
  stackVertically,
  type Drawing,
} from '@kit';
import {TREE_A, TREE_B, TREE_C, createAdjacencyLists, type Edge} from './tree';

interface Sample {
  name: string;
  edges: Edge[];
  center: number;
  positions: [number, number][];
}

interface LabeledNode {
  key: number;
  shapeLabel: number;
  children: LabeledNode[];
}

const SAMPLES: Sample[] = [
  {
    name: 'A',
    edges: TREE_A,
    center: 2,
    positions: [
      [0, 0],
      [1, 0],
      [2, 0],
      [3, 0],
      [4, 0],
      [1, 1],
      [2, 1],
    ],
  },
  {
    name: 'B',
    edges: TREE_B,
    center: 5,
    positions: [
      [3, 1],
      [2, 0],
      [4, 1],
      [0, 0],
      [4, 0],
      [2, 1],
      [1, 0],
    ],
  },
  {
    name: 'C',
    edges: TREE_C,
    center: 2,
    positions: [
      [0, 0],
      [1, 0],
      [2, 0],
      [3, 1],
      [4, 1],
      [1, 1],
      [4, 0],
    ],
  },
];

const shapeKeys: string[] = [];

function getShapeLabel(childLabels: number[]): number {
  const key = `(${childLabels.toSorted((a, b) => a - b).join(', ')})`;
  if (!shapeKeys.includes(key)) {
    shapeKeys.push(key);
  }
  return shapeKeys.indexOf(key);
}

function labelSubtree(
  tree: number[][],
  vertex: number,
  parent?: number,
): LabeledNode {
  const children = tree[vertex]
    .filter(v => v !== parent)
    .map(v => labelSubtree(tree, v, vertex));
  const shapeLabel = getShapeLabel(children.map(child => child.shapeLabel));
  return {key: vertex, shapeLabel, children};
}

const results = SAMPLES.map(({name, edges, center}) => {
  const root = labelSubtree(createAdjacencyLists(edges), center);
  return {name, root, treeLabel: getShapeLabel([root.shapeLabel])};
});

function drawSample({name, edges, positions}: Sample): Drawing {
  return stackHorizontally(
    [
      drawText(name, {x: 0, y: 0}, {font: 'semibold', size: 16}),
      drawGraph(
        {vertices: positions.length, edges},
        {positions, maxWidth: 240, height: 74, radius: 13, margin: 0},
      ),
    ],
    {gap: 20},
  );
}

export const skeletons = stackVertically(SAMPLES.map(drawSample), {gap: 26});

export const labeledTrees = arrangeInGrid(
  [
    ...results.map(({name, root, treeLabel}) =>
      addTitle(
        drawTree<LabeledNode>(root, {
          maxWidth: 153,
          nodeSize: 26,
          notes: ({shapeLabel}) => ({text: shapeLabel, tone: 'accent'}),
        }),
        `${name}: wynik ${treeLabel}`,
      ),
    ),
    drawTable(
      shapeKeys.map((key, label) => [key, label]),
      {headers: ['lista', 'etykieta'], align: 'center', maxWidth: 153},
    ),
  ],
  {columns: 2, rowGap: 20},
);
