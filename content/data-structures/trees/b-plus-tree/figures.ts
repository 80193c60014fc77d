import {
  addLegend,
  drawBeforeAfter,
  drawSteps,
  drawTree,
  type Drawing,
  type Tone,
} from '@kit';
import {
  EMPTY_TREE,
  findChildIndex,
  insertKey,
  isLeaf,
  removeKey,
  type BPlusNode,
} from './algorithm';

const SAMPLE_KEYS = [10, 20, 30, 40, 50, 60, 70, 15, 25];
const RANGE = {low: 22, high: 55};

function buildTree(keys: number[]): BPlusNode {
  return keys.reduce(insertKey, EMPTY_TREE);
}

function drawState(root: BPlusNode, tones: Record<number, Tone>): Drawing {
  return drawTree(root, {
    leafLinks: true,
    nodeSize: 30,
    keyTones: key => tones[Number(key)],
  });
}

const sampleTree = buildTree(SAMPLE_KEYS);
const firstLeaf = sampleTree.children[findChildIndex(sampleTree, RANGE.low)];
const without50 = removeKey(sampleTree, 50);
const without40 = removeKey(without50, 40);
const without70 = removeKey(without40, 70);
const fullRoot = buildTree(Array.from({length: 12}, (_, index) => index + 1));

export const rangeScan = addLegend(
  drawTree(sampleTree, {
    leafLinks: true,
    nodeSize: 30,
    edges: node => node === firstLeaf && 'primary',
    keyTones: (key, node) =>
      isLeaf(node) &&
      Number(key) >= RANGE.low &&
      Number(key) <= RANGE.high &&
      'success',
  }),
  [
    {tone: 'primary', symbol: 'line', label: 'zejście do liścia'},
    {tone: 'success', label: `klucze od ${RANGE.low} do ${RANGE.high}`},
  ],
);

export const leafSplit = drawBeforeAfter(
  drawState(buildTree(SAMPLE_KEYS.slice(0, 6)), {50: 'accent'}),
  drawState(buildTree(SAMPLE_KEYS.slice(0, 7)), {50: 'accent'}),
  {label: 'wstawiamy 70', direction: 'vertical'},
);

export const innerSplit = drawBeforeAfter(
  drawState(fullRoot, {7: 'accent'}),
  drawState(insertKey(fullRoot, 13), {7: 'accent'}),
  {label: 'wstawiamy 13', direction: 'vertical'},
);

export const removals = addLegend(
  drawSteps(
    [
      {
        label: 'bez 50: separator zostaje',
        drawing: drawState(without50, {40: 'danger'}),
      },
      {
        label: 'bez 40: wyrównanie liści',
        drawing: drawState(without40, {70: 'danger'}),
      },
      {label: 'bez 70: scalenie liści', drawing: drawState(without70, {})},
    ],
    {columns: 1},
  ),
  [{tone: 'danger', label: 'usuwany w następnym kroku'}],
);
