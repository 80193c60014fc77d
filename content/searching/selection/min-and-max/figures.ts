import {
  addLegend,
  drawArray,
  drawFlowchart,
  drawSteps,
  drawTree,
  type FigureStep,
  type TreeData,
} from '@kit';
import {findMinMax, type State} from './algorithm';

const MASSES = [23, 17, 12, 29, 34, 20, 9, 26];
const PAIR_END_ACTIONS: State['action'][] = [
  'initializeFromPair',
  'updateMax',
  'keepMax',
];

function createPairStep(state: State): FigureStep {
  const {values, pair, minIndex, maxIndex, comparisonCount} = state;
  return {
    label: `m = ${values[minIndex]}, M = ${values[maxIndex]}, porównań: ${comparisonCount}`,
    drawing: drawArray(values, {
      indexes: false,
      tones: index => pair.includes(index) && 'warning',
      gapsBefore: [2, 4, 6],
      pointers: [
        {index: minIndex, label: 'm', tone: 'success'},
        {index: maxIndex, label: 'M', tone: 'success'},
      ],
    }),
  };
}

function buildCallTree(values: number[]): TreeData {
  if (values.length === 1) {
    return {label: values[0]};
  }
  const leftLength = Math.ceil(values.length / 2);
  return {
    label: `${Math.min(...values)} i ${Math.max(...values)}`,
    shape: 'box',
    tone: values.length === 2 ? 'warning' : 'info',
    left: buildCallTree(values.slice(0, leftLength)),
    right: buildCallTree(values.slice(leftLength)),
  };
}

export const flowchart = drawFlowchart(
  [
    {
      if: 'n mod 2 = 0',
      then: ['m, M ← para(a[0], a[1])\ni ← 2'],
      else: ['m ← a[0]\nM ← a[0]\ni ← 1'],
    },
    {
      while: 'i < n',
      do: [
        {call: 'x, y ← para(a[i], a[i + 1])'},
        {if: 'x < m', then: ['m ← x']},
        {if: 'y > M', then: ['M ← y']},
        'i ← i + 2',
      ],
    },
    {return: 'm, M'},
  ],
  {start: 'skrajne(a, n)'},
);

export const pairs = addLegend(
  drawSteps(
    [...findMinMax(MASSES)]
      .filter(({action}) => PAIR_END_ACTIONS.includes(action))
      .map(createPairStep),
  ),
  [{tone: 'warning', label: 'bieżąca para'}],
);

export const recursionTree = addLegend(
  drawTree(buildCallTree(MASSES), {arrows: 'to-parent'}),
  [
    {tone: 'warning', label: 'jedno porównanie'},
    {tone: 'info', label: 'dwa porównania'},
  ],
);
