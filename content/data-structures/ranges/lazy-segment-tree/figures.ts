import {
  addLegend,
  drawBrace,
  drawLabel,
  drawTextBox,
  overlay,
  type Box,
  type Drawing,
  type Tone,
} from '@kit';

/** Half-open. */
interface Range {
  start: number;
  end: number;
}

interface TreeNode extends Range {
  sum: number;
  pending: number;
  children: TreeNode[];
}

const SAMPLE_VALUES = [2, 3, 6, 1, 4, 2, 5, 3];
const UPDATE_RANGE = {start: 2, end: 8};
const UPDATE_DELTA = 10;
const QUERY_RANGE = {start: 3, end: 6};

const CELL_WIDTH = 39;
const LEVEL_HEIGHT = 46;
const NODE_GAP = 4;
const LEAF_DEPTH = Math.log2(SAMPLE_VALUES.length);
const STALE_STYLE = {tone: 'neutral', dashed: true} as const;

function sumNodes(nodes: TreeNode[]): number {
  return nodes.reduce((total, {sum}) => total + sum, 0);
}

function buildNode(start: number, end: number): TreeNode {
  if (end - start === 1) {
    return {start, end, sum: SAMPLE_VALUES[start], pending: 0, children: []};
  }
  const middle = Math.floor((start + end) / 2);
  const children = [buildNode(start, middle), buildNode(middle, end)];
  return {start, end, sum: sumNodes(children), pending: 0, children};
}

function applyDelta(node: TreeNode, delta: number): void {
  node.sum += delta * (node.end - node.start);
  node.pending += delta;
}

/** Returns the nodes that partition `range`. A query is a `delta` of 0. */
function visitRange(node: TreeNode, range: Range, delta: number): TreeNode[] {
  if (range.end <= node.start || node.end <= range.start) {
    return [];
  }
  if (range.start <= node.start && node.end <= range.end) {
    applyDelta(node, delta);
    return [node];
  }
  for (const child of node.children) {
    applyDelta(child, node.pending);
  }
  node.pending = 0;
  const nodes = node.children.flatMap(child => visitRange(child, range, delta));
  node.sum = sumNodes(node.children);
  return nodes;
}

function getRangeBox({start, end}: Range, depth: number): Box {
  return {
    x: start * CELL_WIDTH,
    y: depth * LEVEL_HEIGHT,
    width: (end - start) * CELL_WIDTH - NODE_GAP,
    height: LEVEL_HEIGHT - NODE_GAP,
  };
}

function drawLazyTree(
  root: TreeNode,
  highlightedNodes: TreeNode[],
  highlightTone: Tone,
): Drawing {
  function drawNode(node: TreeNode, depth: number, isStale: boolean): Drawing {
    const box = getRangeBox(node, depth);
    const isLeaf = node.children.length === 0;
    const hasPending = !isLeaf && node.pending !== 0;
    const tone = highlightedNodes.includes(node) ? highlightTone : 'neutral';
    const text = hasPending ? `${node.sum}\nz = ${node.pending}` : node.sum;
    return overlay(
      drawTextBox(text, box, isStale ? STALE_STYLE : {tone, font: 'semibold'}),
      isLeaf &&
        drawLabel(String(node.start), box, 'bottom', {size: 11, tone: 'muted'}),
      node.children.map(child =>
        drawNode(child, depth + 1, isStale || hasPending),
      ),
    );
  }

  return drawNode(root, 0, false);
}

function drawRangeBrace(range: Range, label: string): Drawing {
  return drawBrace(getRangeBox(range, LEAF_DEPTH), 'bottom', {label, gap: 22});
}

const updatedTree = buildNode(0, SAMPLE_VALUES.length);
const updatedNodes = visitRange(updatedTree, UPDATE_RANGE, UPDATE_DELTA);
const queriedTree = structuredClone(updatedTree);
const queriedNodes = visitRange(queriedTree, QUERY_RANGE, 0);

export const addition = addLegend(
  overlay(
    drawLazyTree(updatedTree, updatedNodes, 'warning'),
    drawRangeBrace(UPDATE_RANGE, `dodajemy po ${UPDATE_DELTA}`),
  ),
  [
    {tone: 'warning', label: 'przyjął zmianę'},
    {...STALE_STYLE, label: 'nieaktualny'},
  ],
);

export const query = addLegend(
  overlay(
    drawLazyTree(queriedTree, queriedNodes, 'success'),
    drawRangeBrace(QUERY_RANGE, `suma ${sumNodes(queriedNodes)}`),
  ),
  [
    {tone: 'success', label: 'odczytany'},
    {...STALE_STYLE, label: 'nieaktualny'},
  ],
);
