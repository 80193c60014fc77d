import {
  addLegend,
  drawArray,
  drawFlowchart,
  drawLine,
  drawSteps,
  getAnchorPoint,
  overlay,
  placeAt,
  type Drawing,
  type FigureStep,
} from '@kit';
import {quicksort, type State} from './algorithm';

const COLUMN_WIDTH = 40;
const LEVEL_HEIGHT = 58;

const states = [...quicksort([7, 2, 4, 5, 9, 1, 8, 3])];
const firstStops = states.filter(
  ({action, depth}) => action === 'stopRight' && depth === 0,
);
const calls = states.filter(
  ({action}) => action === 'choosePivot' || action === 'baseCase',
);

function createPartitionStep({values, pivot, i, j}: State): FigureStep {
  const isSwap = i < j;
  return {
    label: isSwap
      ? `zamieniamy ${values[i]} z ${values[j]}`
      : 'indeksy się minęły: koniec podziału',
    drawing: drawArray(values, {
      tones: index => values[index] === pivot && 'accent',
      pointers: [
        {index: i, label: 'i'},
        {index: j, label: 'j'},
      ],
      arcs: [isSwap && {from: i, to: j, swap: true}],
      ranges: [
        !isSwap && {from: 0, to: j, label: `≤ ${pivot}`},
        !isSwap && {from: j + 1, to: values.length - 1, label: `≥ ${pivot}`},
      ],
    }),
  };
}

function drawCall({values, left, right, depth, pivot}: State): Drawing {
  const fragment = values.slice(left, right + 1);
  const cells = drawArray(fragment, {
    indexes: false,
    cellWidth: 28,
    tones: {[fragment.indexOf(pivot)]: left === right ? 'success' : 'accent'},
  });
  return placeAt(cells, {
    x: (COLUMN_WIDTH * (left + right)) / 2,
    y: LEVEL_HEIGHT * depth,
  });
}

function drawChildEdges(parent: State): Drawing[] {
  const start = getAnchorPoint(drawCall(parent).bounds, 'bottom');
  return calls
    .filter(({depth}) => depth === parent.depth + 1)
    .filter(({left}) => parent.left <= left && left <= parent.right)
    .map(child =>
      drawLine(start, getAnchorPoint(drawCall(child).bounds, 'top')),
    );
}

export const flowchart = drawFlowchart(
  [
    'x ← a[(ℓ + r) div 2]\ni ← ℓ\nj ← r',
    {
      repeat: [
        {while: 'a[i] < x', do: ['i ← i + 1']},
        {while: 'a[j] > x', do: ['j ← j − 1']},
        {if: 'i ≥ j', then: [{return: 'j'}]},
        'zamień a[i] z a[j]\ni ← i + 1\nj ← j − 1',
      ],
    },
  ],
  {start: 'podziel(ℓ, r)'},
);

export const firstPartition = addLegend(
  drawSteps(firstStops.map(createPartitionStep)),
  [{tone: 'accent', label: 'element osiowy'}],
);

export const recursionLevels = addLegend(
  overlay(calls.map(drawChildEdges), calls.map(drawCall)),
  [
    {tone: 'accent', label: 'element osiowy'},
    {tone: 'success', label: 'na swoim miejscu'},
  ],
);
