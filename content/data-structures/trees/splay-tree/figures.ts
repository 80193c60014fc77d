import {
  drawBeforeAfter,
  drawForest,
  drawSteps,
  drawTree,
  type Drawing,
  type TreeData,
} from '@kit';
import {SAMPLE_OPERATIONS, runOperations, type TreeEvent} from './algorithm';

type Panel = [key: number, action: TreeEvent['action'], label: string];

const states = [...runOperations(SAMPLE_OPERATIONS)];

function createNode(label: string, left: TreeData, right: TreeData): TreeData {
  return {label, left, right};
}

function drawSplayStep(before: TreeData, after: TreeData): Drawing {
  const options = {
    maxWidth: 138,
    nodeSize: 26,
    levelGap: 12,
    tones: {v: 'primary'},
  } as const;
  return drawBeforeAfter(drawTree(before, options), drawTree(after, options));
}

/** Each panel shows the first matching state after the previous panel's. */
function drawPanels(panels: Panel[]): Drawing {
  let stateIndex = -1;
  const steps = panels.map(([key, action, label]) => {
    stateIndex = states.findIndex(
      ({event}, index) =>
        index > stateIndex && event.key === key && event.action === action,
    );
    const {root, detached} = states[stateIndex];
    const drawing = drawForest(
      [root, detached].filter(tree => tree !== null),
      {maxWidth: 150, nodeSize: 26, levelGap: 10, tones: {[key]: 'primary'}},
    );
    return {label, drawing};
  });
  return drawSteps(steps, {columns: 2});
}

const [a, b, c, d] = ['A', 'B', 'C', 'D'].map((label): TreeData => ({
  label,
  shape: 'subtree',
}));

export const splaySteps = drawSteps(
  [
    {
      label: 'zig',
      drawing: drawSplayStep(
        createNode('p', createNode('v', a, b), c),
        createNode('v', a, createNode('p', b, c)),
      ),
    },
    {
      label: 'zig-zig',
      drawing: drawSplayStep(
        createNode('g', createNode('p', createNode('v', a, b), c), d),
        createNode('v', a, createNode('p', b, createNode('g', c, d))),
      ),
    },
    {
      label: 'zig-zag',
      drawing: drawSplayStep(
        createNode('g', createNode('p', a, createNode('v', b, c)), d),
        createNode('v', createNode('p', a, b), createNode('g', c, d)),
      ),
    },
  ],
  {columns: 1, numbered: false},
);

export const deepSearch = drawPanels([
  [10, 'reach', 'znalezione 10'],
  [10, 'zigZig', 'po zig-zig'],
  [10, 'zigZig', 'po drugim zig-zig'],
  [10, 'zig', 'po zig'],
]);

export const removal = drawPanels([
  [40, 'found', '40 w korzeniu'],
  [30, 'maximum', 'dwa drzewa'],
  [30, 'zigZig', 'po zig-zig'],
  [30, 'join', 'po połączeniu'],
]);
