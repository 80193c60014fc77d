import {addLegend, drawPlane, drawTree, type Mark, type Point} from '@kit';
import {
  BOARD_SIZE,
  SAMPLE_CAPACITY,
  SAMPLE_POINTS,
  SAMPLE_QUERY,
  containsPoint,
  createChildren,
  createNode,
  insertPoint,
  isLeaf,
  searchTree,
  type QuadNode,
} from './algorithm';
import {createBoard, markLeafBorders, markQuery, markSquare} from './drawing';

const LABELS = [...'ABCDEFGHIJ'];
const ACTION_TONES = {
  prune: 'muted',
  enter: 'primary',
  scan: 'warning',
} as const;
const IMAGE_SIZE = 32;

function getLabel(point: Point): string {
  return LABELS[SAMPLE_POINTS.indexOf(point)];
}

const root = createNode(0, 0, BOARD_SIZE);
for (const point of SAMPLE_POINTS) {
  Array.from(insertPoint(root, point, SAMPLE_CAPACITY));
}
const events = [...searchTree(root, SAMPLE_QUERY)];

export const partition = addLegend(
  drawPlane(createBoard(324), [
    ...events
      .filter(({action}) => action === 'scan')
      .map(({node}) => markSquare(node, {tone: 'warning', stroke: 'none'})),
    ...markLeafBorders(root),
    markQuery(SAMPLE_QUERY),
    ...SAMPLE_POINTS.map((point): Mark => ({
      point,
      label: getLabel(point),
      tone: containsPoint(SAMPLE_QUERY, point) ? 'success' : 'neutral',
    })),
  ]),
  [
    {tone: 'accent', symbol: 'line', dashed: true, label: 'okno'},
    {tone: 'warning', label: 'sprawdzony liść'},
    {tone: 'success', symbol: 'circle', solid: true, label: 'wynik'},
  ],
);

export const tree = addLegend(
  drawTree<QuadNode>(root, {
    children: node => node.children,
    labels: node =>
      isLeaf(node) ? node.points.map(getLabel).join(', ') || '∅' : node.size,
    shapes: node => (isLeaf(node) ? 'box' : 'circle'),
    tones: node =>
      ACTION_TONES[
        events.find(event => event.node === node)?.action ?? 'prune'
      ],
  }),
  [
    {tone: 'warning', label: 'sprawdzony liść'},
    {tone: 'muted', label: 'rozłączny z oknem'},
  ],
);

interface Block {
  node: QuadNode;
  isFilled: boolean;
}

/** Returns the uniform blocks of a disk's image within `node`. */
function listBlocks(node: QuadNode): Block[] {
  if (node.size === 1) {
    return [{node, isFilled: (node.x - 13) ** 2 + (node.y - 17) ** 2 <= 130}];
  }
  const blocks = createChildren(node).flatMap(listBlocks);
  const [{isFilled}] = blocks;
  return blocks.every(block => block.isFilled === isFilled)
    ? [{node, isFilled}]
    : blocks;
}

export const image = drawPlane(
  {
    x: [-1, IMAGE_SIZE],
    y: [-1, IMAGE_SIZE],
    grid: false,
    axes: false,
    margin: 0,
    maxHeight: 264,
  },
  listBlocks(createNode(0, 0, IMAGE_SIZE)).map(({node, isFilled}) =>
    markSquare(node, {
      fill: isFilled ? 'primary' : 'none',
      stroke: 'text-secondary',
      strokeWidth: 0.75,
    }),
  ),
);
