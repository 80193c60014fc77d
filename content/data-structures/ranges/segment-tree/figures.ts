import {addLegend, type Drawing, type Tone} from '@kit';
import {
  SAMPLE_QUERY,
  SAMPLE_UPDATE,
  SAMPLE_VALUES,
  addValue,
  buildTree,
  decomposeRange,
} from './algorithm';
import {drawSegmentTree} from './drawing';

function drawHighlightedTree(
  nodes: number[],
  highlightedNodes: number[],
  legendItem: {tone: Tone; label: string},
): Drawing {
  return addLegend(
    drawSegmentTree(
      nodes,
      SAMPLE_VALUES.length,
      v => highlightedNodes.includes(v) && legendItem.tone,
    ),
    [legendItem],
  );
}

const sums = buildTree(SAMPLE_VALUES);
const queryStates = [
  ...decomposeRange(sums.length / 2, SAMPLE_QUERY.left, SAMPLE_QUERY.right),
];
const {takenNodes} = queryStates[queryStates.length - 1];

const updatedSums = [...sums];
const updatedNodes = [
  ...addValue(updatedSums, SAMPLE_UPDATE.index, SAMPLE_UPDATE.delta),
];

export const query = drawHighlightedTree(sums, takenNodes, {
  tone: 'success',
  label: 'węzeł doliczony do sumy',
});

export const update = drawHighlightedTree(updatedSums, updatedNodes, {
  tone: 'warning',
  label: 'węzeł z nową wartością',
});

export const maximum = drawHighlightedTree(
  buildTree(SAMPLE_VALUES, Math.max),
  takenNodes,
  {tone: 'success', label: 'odczytany węzeł'},
);
