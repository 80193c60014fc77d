import {
  addLegend,
  drawArray,
  drawArrayRows,
  drawFlowchart,
  drawLine,
  getAnchorPoint,
  overlay,
  placeAt,
  type Drawing,
} from '@kit';
import {mergeSort, type State} from './algorithm';

const COLUMN_WIDTH = 44;
const LEVEL_HEIGHT = 52;

const states = [...mergeSort([8, 3, 6, 1, 7, 2, 5])];
const maxDepth = Math.max(...states.map(({depth}) => depth));
const splits = states.filter(({action}) => action === 'split');
const leaves = states.filter(({action}) => action === 'baseCase');
const merges = states.filter(({action}) => action === 'endMerge');
const lastMergeSteps = states.filter(
  ({action, depth}) =>
    depth === 0 && (action === 'takeLeft' || action === 'takeRight'),
);

/** Merged ranges mirror the split ones, below the row of the leaves. */
function getRow({action, depth}: State): number {
  if (action === 'baseCase') {
    return maxDepth;
  }
  return action === 'split' ? depth : 2 * maxDepth - depth;
}

function drawRange(state: State): Drawing {
  const {action, values, left, right} = state;
  const cells = drawArray(values.slice(left, right + 1), {
    indexes: false,
    cellWidth: 30,
    cellHeight: 30,
    tone: action === 'split' ? 'neutral' : 'success',
  });
  return placeAt(cells, {
    x: (COLUMN_WIDTH * (left + right)) / 2,
    y: LEVEL_HEIGHT * getRow(state),
  });
}

function drawEdge(upper: State, lower: State): Drawing {
  return drawLine(
    getAnchorPoint(drawRange(upper).bounds, 'bottom'),
    getAnchorPoint(drawRange(lower).bounds, 'top'),
  );
}

function findHalves(parent: State, candidates: State[]): State[] {
  return candidates.filter(
    ({depth, left}) =>
      depth === parent.depth + 1 && parent.left <= left && left <= parent.right,
  );
}

function drawMergeStep(state: State): Drawing {
  const {action, values, buffer, left, middle, right, i, j, k} = state;
  const isConsumed = (index: number) => index < (index <= middle ? i : j);
  return drawArrayRows(
    [
      {
        label: 'b',
        values: buffer,
        gapsBefore: [middle + 1],
        tones: index =>
          index === i || index === j ? 'warning' : isConsumed(index) && 'muted',
        pointers: [
          {index: i, label: 'i', side: 'top'},
          {index: j, label: 'j', side: 'top'},
        ],
        ranges: [
          {from: left, to: middle, label: 'lewa połowa'},
          {from: middle + 1, to: right, label: 'prawa połowa'},
        ],
      },
      {
        label: 'a',
        values: values.map((value, index) => (index <= k ? value : null)),
        tones: index => index <= k && 'success',
        pointers: [{index: k, label: 'k'}],
      },
    ],
    {arrows: [{from: [0, action === 'takeLeft' ? i : j], to: [1, k]}]},
  );
}

export const flowchart = drawFlowchart(
  [
    'b[ℓ..r] ← a[ℓ..r]\ni ← ℓ\nj ← s + 1\nk ← ℓ',
    {
      while: 'i ≤ s oraz j ≤ r',
      do: [
        {
          if: 'b[i] ≤ b[j]',
          then: ['a[k] ← b[i]\ni ← i + 1'],
          else: ['a[k] ← b[j]\nj ← j + 1'],
        },
        'k ← k + 1',
      ],
    },
    {while: 'i ≤ s', do: ['a[k] ← b[i]\ni ← i + 1\nk ← k + 1']},
  ],
  {start: 'scal(ℓ, s, r)'},
);

export const recursionLevels = addLegend(
  overlay(
    splits.map(split =>
      findHalves(split, [...splits, ...leaves]).map(half =>
        drawEdge(split, half),
      ),
    ),
    merges.map(merge =>
      findHalves(merge, [...merges, ...leaves]).map(half =>
        drawEdge(half, merge),
      ),
    ),
    [...splits, ...leaves, ...merges].map(drawRange),
  ),
  [
    {tone: 'neutral', label: 'do podziału'},
    {tone: 'success', label: 'posortowany fragment'},
  ],
);

export const mergeStep = addLegend(drawMergeStep(lastMergeSteps[3]), [
  {tone: 'muted', label: 'przepisane'},
  {tone: 'warning', label: 'porównywane'},
  {tone: 'success', label: 'wynik'},
]);
