import {
  addLegend,
  addTitle,
  drawBeforeAfter,
  drawForest,
  drawLabel,
  drawSteps,
  overlay,
  stackHorizontally,
  type Drawing,
  type TreeOptions,
} from '@kit';

interface HeapNode {
  key: number;
  /** In descending order of degree, as drawn from left to right. */
  children: HeapNode[];
}

/** The roots in descending order of degree, like the digits of a number. */
type Heap = HeapNode[];

function linkTrees(a: HeapNode, b: HeapNode): HeapNode {
  return b.key < a.key
    ? linkTrees(b, a)
    : {key: a.key, children: [b, ...a.children]};
}

function addTree(heap: Heap, tree: HeapNode): Heap {
  const other = heap.find(
    root => root.children.length === tree.children.length,
  );
  return other
    ? addTree(
        heap.filter(root => root !== other),
        linkTrees(tree, other),
      )
    : [...heap, tree].sort((a, b) => b.children.length - a.children.length);
}

function mergeHeaps(heap: Heap, other: Heap): Heap {
  return other.reduceRight(addTree, heap);
}

function buildHeap(keys: number[]): Heap {
  return keys.reduce<Heap>(
    (heap, key) => addTree(heap, {key, children: []}),
    [],
  );
}

function removeMinimum(heap: Heap): Heap {
  const minimum = heap.reduce((a, b) => (b.key < a.key ? b : a));
  return mergeHeaps(
    heap.filter(root => root !== minimum),
    minimum.children,
  );
}

function decreaseKey(node: HeapNode, oldKey: number, newKey: number): HeapNode {
  const root = {
    key: node.key === oldKey ? newKey : node.key,
    children: node.children.map(child => decreaseKey(child, oldKey, newKey)),
  };
  const smallerChild = root.children.find(child => child.key < root.key);
  if (smallerChild) {
    [root.key, smallerChild.key] = [smallerChild.key, root.key];
  }
  return root;
}

function listNodes(roots: HeapNode[]): HeapNode[] {
  return roots.flatMap(root => [root, ...listNodes(root.children)]);
}

function drawBinomialHeap(
  heap: Heap,
  options: TreeOptions<HeapNode> = {},
): Drawing {
  const forest = drawForest(heap, {nodeSize: 28, levelGap: 14, ...options});
  return overlay(
    forest,
    heap.map(root =>
      drawLabel(`B_{${root.children.length}}`, forest.getNodeBox(root), 'top'),
    ),
  );
}

const shapes = [1, 2, 4, 8].flatMap(size => buildHeap([...Array(size).keys()]));
const attachedNodes = listNodes(
  shapes.flatMap(root => root.children.slice(0, 1)),
);

export const binomialTrees = addLegend(
  drawBinomialHeap(shapes, {
    nodeSize: 20,
    labels: () => '',
    tones: node => attachedNodes.includes(node) && 'info',
    levelNotes: [1, 3, 3, 1],
  }),
  [{tone: 'info', symbol: 'circle', label: 'kopia podpięta pod korzeń'}],
);

const first = buildHeap([12, 7, 25, 18, 9, 30, 21]);
const second = buildHeap([14, 16, 33]);
const merged = mergeHeaps(first, second);
const formerRootKeys = [...first, ...second].map(({key}) => key);

export const merging = addLegend(
  drawBeforeAfter(
    stackHorizontally(
      [
        addTitle(drawBinomialHeap(first, {maxWidth: 180}), '7 kluczy: 111_{2}'),
        addTitle(drawBinomialHeap(second, {maxWidth: 90}), '3 klucze: 11_{2}'),
      ],
      {gap: 48, align: 'start'},
    ),
    addTitle(
      drawBinomialHeap(merged, {
        edges: ({key}) => formerRootKeys.includes(key) && 'success',
      }),
      '10 kluczy: 1010_{2}',
    ),
    {direction: 'vertical'},
  ),
  [{tone: 'success', symbol: 'line', label: 'nowa krawędź'}],
);

const afterRemoval = removeMinimum(merged);
const afterDecrease = afterRemoval.map(root => decreaseKey(root, 25, 5));
const keysAfterRemoval = listNodes(afterRemoval).map(({key}) => key);
const changedNodes = listNodes(afterDecrease).filter(
  ({key}, index) => key !== keysAfterRemoval[index],
);

export const updates = addLegend(
  drawSteps([
    {
      label: 'po pobraniu 7',
      drawing: drawBinomialHeap(afterRemoval, {tones: {25: 'primary'}}),
    },
    {
      label: 'po zmniejszeniu 25 do 5',
      drawing: drawBinomialHeap(afterDecrease, {
        tones: node =>
          node.key === 5 ? 'primary' : changedNodes.includes(node) && 'warning',
      }),
    },
  ]),
  [
    {tone: 'primary', symbol: 'circle', label: 'zmniejszany klucz'},
    {tone: 'warning', symbol: 'circle', label: 'zeszły o poziom'},
  ],
);
