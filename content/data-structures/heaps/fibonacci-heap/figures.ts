import {
  addLegend,
  connectBoxes,
  drawForest,
  drawLabel,
  drawSteps,
  overlay,
  placeAt,
  type Drawing,
  type FigureStep,
} from '@kit';
import {decreaseKey, insertKey, removeMinimum, type Heap} from './algorithm';

interface TreeShape {
  children: TreeShape[];
}

const SAMPLE_KEYS = [3, 10, 40, 25, 60, 20, 70, 30, 50];

function drawFibonacciHeap(heap: Heap): Drawing {
  const trees = drawForest(heap, {
    nodeSize: 28,
    levelGap: 12,
    tones: node => (node === heap[0] ? 'success' : node.isMarked && 'warning'),
    notes: node => node.isMarked && {text: '★', tone: 'warning'},
  });
  const rootLinks = heap.slice(1).map((root, index) =>
    connectBoxes(trees.getNodeBox(heap[index]), trees.getNodeBox(root), {
      tone: 'primary',
      dashed: true,
      heads: 'none',
    }),
  );
  return placeAt(overlay(rootLinks, trees), {x: 0, y: 0}, 'top');
}

function* runSample(): Generator<FigureStep> {
  const heap: Heap = [];
  const nodes = new Map(SAMPLE_KEYS.map(key => [key, insertKey(heap, key)]));
  yield {label: 'po wstawieniach', drawing: drawFibonacciHeap(heap)};
  removeMinimum(heap);
  yield {label: 'po pobraniu 3', drawing: drawFibonacciHeap(heap)};
  decreaseKey(heap, nodes.get(70)!, 15);
  yield {label: 'po zmniejszeniu 70 do 15', drawing: drawFibonacciHeap(heap)};
  decreaseKey(heap, nodes.get(30)!, 5);
  yield {label: 'po zmniejszeniu 30 do 5', drawing: drawFibonacciHeap(heap)};
  removeMinimum(heap);
  yield {label: 'po pobraniu 5', drawing: drawFibonacciHeap(heap)};
}

function createSmallestTree(degree: number): TreeShape {
  return {
    children: Array.from({length: degree}, (_, index) =>
      createSmallestTree(Math.max(0, index - 1)),
    ),
  };
}

function countNodes({children}: TreeShape): number {
  return children.reduce((count, child) => count + countNodes(child), 1);
}

export const history = addLegend(drawSteps([...runSample()]), [
  {tone: 'success', symbol: 'circle', label: 'minimum'},
  {tone: 'warning', symbol: 'circle', label: 'zaznaczony (★)'},
  {tone: 'primary', symbol: 'line', dashed: true, label: 'lista korzeni'},
]);

const shapes = [0, 1, 2, 3, 4].map(createSmallestTree);
const forest = drawForest(shapes, {nodeSize: 16, levelGap: 22});

export const smallestTrees = overlay(
  forest,
  shapes.map(root =>
    drawLabel(String(countNodes(root)), forest.getNodeBox(root), 'top', {
      font: 'semibold',
    }),
  ),
);
