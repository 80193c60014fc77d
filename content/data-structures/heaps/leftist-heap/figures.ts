import {
  addLegend,
  addTitle,
  drawBeforeAfter,
  drawForest,
  drawTree,
  stackHorizontally,
  type TreeOptions,
} from '@kit';

interface HeapNode {
  key: number;
  left: Heap;
  right: Heap;
}

type Heap = HeapNode | null;

/** Recomputed, so that it is also valid before the children are swapped. */
function getRank(node: Heap): number {
  return node ? 1 + Math.min(getRank(node.left), getRank(node.right)) : 0;
}

function needsSwap(node: HeapNode): boolean {
  return getRank(node.left) < getRank(node.right);
}

function listRightPath(node: Heap): number[] {
  return node ? [node.key, ...listRightPath(node.right)] : [];
}

/** The descending phase of a merge. */
function mergeRightPaths(a: Heap, b: Heap): Heap {
  if (!a || !b) {
    return a ?? b;
  }
  return b.key < a.key
    ? mergeRightPaths(b, a)
    : {...a, right: mergeRightPaths(a.right, b)};
}

/** The ascending phase of a merge. */
function restoreRanks(node: Heap): Heap {
  if (!node) {
    return null;
  }
  const root = {...node, right: restoreRanks(node.right)};
  return needsSwap(root) ? {...root, left: root.right, right: root.left} : root;
}

function mergeHeaps(a: Heap, b: Heap): Heap {
  return restoreRanks(mergeRightPaths(a, b));
}

function buildHeap(keys: number[]): Heap {
  return keys.reduce<Heap>(
    (heap, key) => mergeHeaps(heap, {key, left: null, right: null}),
    null,
  );
}

/** Highlights the nodes on the right paths of `operands`. */
function createOptions(operands: Heap[]): TreeOptions<HeapNode> {
  const pathKeys = operands.flatMap(listRightPath);
  return {
    maxWidth: 138,
    nodeSize: 28,
    levelGap: 16,
    notes: getRank,
    tones: node =>
      needsSwap(node) ? 'danger' : pathKeys.includes(node.key) && 'primary',
  };
}

const first = buildHeap([3, 10, 8, 17]);
const second = buildHeap([5, 12, 14]);
const merged = mergeHeaps(first, second)!;
const mergeOptions = createOptions([first, second]);
const removalOptions = createOptions([merged.left, merged.right]);

export const inputs = addLegend(
  stackHorizontally(
    [
      addTitle(drawTree(first, mergeOptions), 'pierwszy kopiec'),
      addTitle(drawTree(second, mergeOptions), 'drugi kopiec'),
    ],
    {gap: 48, align: 'start'},
  ),
  [{tone: 'primary', symbol: 'circle', label: 'prawa ścieżka'}],
);

export const merging = addLegend(
  drawBeforeAfter(
    addTitle(
      drawTree(mergeRightPaths(first, second), mergeOptions),
      'po spleceniu',
    ),
    addTitle(drawTree(merged, mergeOptions), 'po zamianach'),
  ),
  [
    {tone: 'primary', symbol: 'circle', label: 'splecione ścieżki'},
    {tone: 'danger', symbol: 'circle', label: 'zamienia dzieci'},
  ],
);

export const removal = addLegend(
  drawBeforeAfter(
    drawForest([merged.left!, merged.right!], removalOptions),
    drawTree(mergeHeaps(merged.left, merged.right), removalOptions),
  ),
  [{tone: 'primary', symbol: 'circle', label: 'węzły scalanych ścieżek'}],
);
