import {
  addLegend,
  drawBeforeAfter,
  drawTree,
  type Drawing,
  type TreeOptions,
} from '@kit';

interface TreeNode {
  key: number;
  size: number;
  left: TreeNode | null;
  right: TreeNode | null;
}

interface Visit {
  node: TreeNode;
  note: string;
}

/** This insertion order needs no rotation. */
const SAMPLE_KEYS = [52, 45, 61, 41, 48, 57, 66, 47, 50, 55];
const SELECTED_INDEX = 4;
const RANKED_KEY = 58;

function getSize(node: TreeNode | null): number {
  return node?.size ?? 0;
}

function createNode(
  key: number,
  left: TreeNode | null,
  right: TreeNode | null,
): TreeNode {
  return {key, left, right, size: getSize(left) + 1 + getSize(right)};
}

function insertKey(node: TreeNode | null, key: number): TreeNode {
  if (!node) {
    return createNode(key, null, null);
  }
  return key < node.key
    ? createNode(node.key, insertKey(node.left, key), node.right)
    : createNode(node.key, node.left, insertKey(node.right, key));
}

function rotateLeft({key, left, right}: TreeNode): TreeNode {
  const child = right!;
  return createNode(child.key, createNode(key, left, child.left), child.right);
}

function* traceSelection(node: TreeNode, index: number): Generator<Visit> {
  yield {node, note: `k = ${index}`};
  const leftSize = getSize(node.left);
  if (index < leftSize) {
    yield* traceSelection(node.left!, index);
  } else if (index > leftSize) {
    yield* traceSelection(node.right!, index - leftSize - 1);
  }
}

function* traceRank(node: TreeNode | null, key: number): Generator<Visit> {
  let rank = 0;
  while (node) {
    const isSmaller: boolean = node.key < key;
    if (isSmaller) {
      rank += getSize(node.left) + 1;
    }
    yield {node, note: `r = ${rank}`};
    node = isSmaller ? node.right : node.left;
  }
}

function drawWithSizes(
  subtree: TreeNode,
  options: TreeOptions<TreeNode>,
): Drawing {
  return drawTree(subtree, {notes: node => node.size, ...options});
}

function isVisited(visits: Visit[], node: TreeNode): boolean {
  return visits.some(visit => visit.node === node);
}

const root = SAMPLE_KEYS.reduce<TreeNode | null>(insertKey, null)!;
const selectionVisits = [...traceSelection(root, SELECTED_INDEX)];
const selectedNode = selectionVisits[selectionVisits.length - 1].node;
const rankVisits = [...traceRank(root, RANKED_KEY)];

export const selection = addLegend(
  drawWithSizes(root, {
    tones: node =>
      node === selectedNode
        ? 'success'
        : isVisited(selectionVisits, node) && 'primary',
    edges: node => isVisited(selectionVisits, node) && 'primary',
    levelNotes: selectionVisits.map(({note}) => note),
  }),
  [
    {tone: 'primary', symbol: 'circle', label: 'odwiedzony'},
    {tone: 'success', symbol: 'circle', label: 'wybrany'},
  ],
);

export const ranking = addLegend(
  drawWithSizes(root, {
    tones: node =>
      isVisited(rankVisits, node)
        ? 'primary'
        : node.key < RANKED_KEY && 'success',
    edges: node => isVisited(rankVisits, node) && 'primary',
    levelNotes: rankVisits.map(({note}) => note),
  }),
  [
    {tone: 'primary', symbol: 'circle', label: 'odwiedzony'},
    {tone: 'success', symbol: 'circle', label: 'policzony bez odwiedzania'},
  ],
);

// The removed key, 41, is the whole left subtree of the root's left child.
const unbalanced = createNode(root.left!.key, null, root.left!.right);
const rotationOptions: TreeOptions<TreeNode> = {
  maxWidth: 135,
  tones: {45: 'warning', 48: 'warning'},
};

export const rotation = drawBeforeAfter(
  drawWithSizes(unbalanced, rotationOptions),
  drawWithSizes(rotateLeft(unbalanced), rotationOptions),
);
