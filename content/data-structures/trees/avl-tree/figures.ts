import {
  addLegend,
  drawBeforeAfter,
  drawSteps,
  drawTree,
  type Drawing,
  type TreeData,
} from '@kit';
import {
  SAMPLE_OPERATIONS,
  formatBalance,
  getBalance,
  runOperations,
  type AvlNode,
  type Operation,
  type State,
} from './algorithm';

const states = [...runOperations(SAMPLE_OPERATIONS)];

function createSubtree(label: string): TreeData {
  return {label, shape: 'subtree'};
}

function isUnbalanced(node: AvlNode): boolean {
  return Math.abs(getBalance(node)) > 1;
}

function drawState({root, event}: State): Drawing {
  return drawTree(root, {
    maxWidth: 138,
    nodeSize: 26,
    levelGap: 14,
    tones: node =>
      isUnbalanced(node)
        ? 'danger'
        : event.action === 'rotate' && event.newRoot === node.key && 'success',
    notes: node => isUnbalanced(node) && formatBalance(getBalance(node)),
  });
}

function drawRepair(type: Operation['type'], key: number): Drawing {
  const steps = states.filter(
    ({operation}) => operation.type === type && operation.key === key,
  );
  const rotations = steps.filter(({event}) => event.action === 'rotate');
  return drawBeforeAfter(
    drawState(steps[steps.indexOf(rotations[0]) - 1]),
    drawState(rotations[rotations.length - 1]),
  );
}

const [a, b, c, d] = ['A', 'B', 'C', 'D'].map(createSubtree);
const tall: TreeData = {label: 'A', shape: 'tall-subtree', tone: 'warning'};
const schemaOptions = {maxWidth: 138, nodeSize: 26, levelGap: 14};

export const singleRotation = drawBeforeAfter(
  drawTree<TreeData>(
    {label: 'v', left: {label: 'u', left: tall, right: b}, right: c},
    {...schemaOptions, tones: {v: 'danger'}, notes: {v: '+2', u: '+1'}},
  ),
  drawTree<TreeData>(
    {label: 'u', left: tall, right: {label: 'v', left: b, right: c}},
    {...schemaOptions, tones: {u: 'success'}, notes: {v: '0', u: '0'}},
  ),
);

export const doubleRotation = drawBeforeAfter(
  drawTree<TreeData>(
    {
      label: 'v',
      left: {label: 'u', left: a, right: {label: 'w', left: b, right: c}},
      right: d,
    },
    {
      ...schemaOptions,
      tones: {v: 'danger', w: 'warning'},
      notes: {v: '+2', u: '−1'},
    },
  ),
  drawTree<TreeData>(
    {
      label: 'w',
      left: {label: 'u', left: a, right: b},
      right: {label: 'v', left: c, right: d},
    },
    {...schemaOptions, tones: {w: 'success'}, notes: {w: '0'}},
  ),
);

export const repairs = addLegend(
  drawSteps(
    [
      {label: 'wstawienie 30', drawing: drawRepair('insert', 30)},
      {label: 'wstawienie 40', drawing: drawRepair('insert', 40)},
      {label: 'wstawienie 25', drawing: drawRepair('insert', 25)},
      {label: 'usunięcie 30', drawing: drawRepair('remove', 30)},
    ],
    {columns: 1},
  ),
  [
    {tone: 'danger', symbol: 'circle', label: 'utracona równowaga'},
    {tone: 'success', symbol: 'circle', label: 'nowy korzeń poddrzewa'},
  ],
);
