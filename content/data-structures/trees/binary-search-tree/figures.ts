import {
  addCaption,
  addLegend,
  drawBeforeAfter,
  drawFlowchart,
  drawSteps,
  drawTree,
  type Drawing,
  type FigureStep,
} from '@kit';
import {
  SAMPLE_OPERATIONS,
  createInsertions,
  getHeight,
  runOperations,
  type Operation,
  type State,
  type TreeNode,
} from './algorithm';

const states = [...runOperations(SAMPLE_OPERATIONS)];

function listStates(type: Operation['type'], key: number): State[] {
  return states.filter(
    ({operation}) => operation.type === type && operation.key === key,
  );
}

function drawQuery(type: Operation['type'], key: number): Drawing {
  const queryStates = listStates(type, key);
  const path = queryStates.map(state => state.event.key);
  const {root, event} = queryStates.at(-1)!;
  const answer = event.action === 'answer' ? event.candidate : key;
  return drawTree(root, {
    maxWidth: 150,
    nodeSize: 28,
    levelGap: 16,
    tones: node =>
      node.key === answer ? 'success' : path.includes(node.key) && 'primary',
    edges: node => path.includes(node.key) && 'primary',
  });
}

function drawRemoval(key: number): Drawing {
  const [before, after] = listStates('remove', key).slice(-2);
  const {event} = before;
  const replacement =
    event.action === 'replace'
      ? event.successor
      : event.action === 'detach' && event.child;
  const drawRoot = (root: TreeNode | null) =>
    drawTree(root, {
      maxWidth: 138,
      nodeSize: 26,
      levelGap: 12,
      tones: node =>
        node.key === key ? 'danger' : node.key === replacement && 'warning',
    });
  return drawBeforeAfter(drawRoot(before.root), drawRoot(after.root));
}

function createShapeStep(keys: number[]): FigureStep {
  const {root} = [...runOperations(createInsertions(keys))].at(-1)!;
  return {
    label: keys.join(', '),
    drawing: addCaption(
      drawTree(root, {maxWidth: 150, nodeSize: 22, levelGap: 8}),
      `wysokość ${getHeight(root)}`,
    ),
  };
}

export const flowchart = drawFlowchart(
  [
    'v ← korzeń',
    {
      while: 'v ≠ brak',
      do: [
        {if: 'x = v.klucz', then: [{return: 'v'}]},
        {if: 'x > v.klucz', then: ['v ← v.prawy'], else: ['v ← v.lewy']},
      ],
    },
    {return: 'brak'},
  ],
  {start: 'szukaj(x)'},
);

export const queries = addLegend(
  drawSteps(
    [
      {label: 'czy jest 59?', drawing: drawQuery('find', 59)},
      {label: 'następnik 36', drawing: drawQuery('successor', 36)},
    ],
    {columns: 2, numbered: false},
  ),
  [
    {tone: 'primary', symbol: 'circle', label: 'odwiedzone'},
    {tone: 'success', symbol: 'circle', label: 'odpowiedź'},
  ],
);

export const removals = addLegend(
  drawSteps([
    {label: 'liść 12', drawing: drawRemoval(12)},
    {label: 'węzeł 23 z jednym dzieckiem', drawing: drawRemoval(23)},
    {label: 'węzeł 41 z dwojgiem dzieci', drawing: drawRemoval(41)},
  ]),
  [
    {tone: 'danger', symbol: 'circle', label: 'usuwany klucz'},
    {tone: 'warning', symbol: 'circle', label: 'zajmuje jego miejsce'},
  ],
);

export const shapes = drawSteps(
  [
    createShapeStep([4, 2, 6, 1, 3, 5, 7]),
    createShapeStep([1, 2, 3, 4, 5, 6, 7]),
  ],
  {columns: 2, numbered: false},
);
