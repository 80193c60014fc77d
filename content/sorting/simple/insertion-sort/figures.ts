import {addLegend, drawArrayRows, drawFlowchart, type ArrayRow} from '@kit';
import {insertionSort, maskHole, type State} from './algorithm';

const INPUT = [6, 3, 8, 9, 4, 7];
const TRACED_KEY_INDEX = 4;

const states = [...insertionSort(INPUT)];
const insertions = states.filter(({action}) => action === 'insert');
const tracedComparisons = states.filter(
  ({action, keyIndex}) => action === 'compare' && keyIndex === TRACED_KEY_INDEX,
);
const tracedInsertion = insertions[TRACED_KEY_INDEX - 1];

function createComparisonRow(state: State): ArrayRow {
  const {values, holeIndex, key} = state;
  const neighbor = values[holeIndex - 1];
  const isShift = neighbor > key;
  return {
    label: `${neighbor} ${isShift ? '>' : '≤'} ${key}`,
    values: maskHole(state),
    tones: {
      [holeIndex - 1]: 'warning',
      [holeIndex]: {tone: 'neutral', dashed: true},
    },
    arcs: [isShift && {from: holeIndex - 1, to: holeIndex, tone: 'warning'}],
  };
}

function createInsertionRow({values, keyIndex, holeIndex}: State): ArrayRow {
  return {
    label: `i = ${keyIndex}`,
    values,
    tones: index =>
      index === holeIndex ? 'accent' : index <= keyIndex && 'info',
    arcs: [
      holeIndex < keyIndex && {from: keyIndex, to: holeIndex, tone: 'accent'},
    ],
  };
}

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  {
    for: 'i',
    from: 1,
    to: 'n − 1',
    do: [
      'x ← a[i]\nj ← i',
      {while: 'j > 0 oraz\na[j − 1] > x', do: ['a[j] ← a[j − 1]\nj ← j − 1']},
      'a[j] ← x',
    ],
  },
  {output: 'a'},
]);

export const singleInsertion = addLegend(
  drawArrayRows([
    ...tracedComparisons.map(createComparisonRow),
    {
      label: `a[${tracedInsertion.holeIndex}] ← ${tracedInsertion.key}`,
      values: tracedInsertion.values,
      tones: {[tracedInsertion.holeIndex]: 'accent'},
    },
  ]),
  [
    {tone: 'warning', label: 'porównywana z x'},
    {tone: 'neutral', dashed: true, label: 'luka'},
    {tone: 'accent', label: 'wstawiona'},
  ],
);

export const allInsertions = addLegend(
  drawArrayRows([
    {label: 'dane', values: INPUT, indexes: true, tones: {0: 'info'}},
    ...insertions.map(createInsertionRow),
  ]),
  [
    {tone: 'info', label: 'uporządkowany początek'},
    {tone: 'accent', label: 'wstawiona'},
  ],
);
