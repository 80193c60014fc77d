import {addLegend, drawArrayRows, drawFlowchart, type ArrayRow} from '@kit';
import {isPassEnd, selectionSort, type State} from './algorithm';

const INPUT = [8, 5, 2, 9, 4, 7];

const states = [...selectionSort(INPUT)];
const passStarts = states.filter(({action}) => action === 'startPass');
const passEnds = states.filter(isPassEnd);
const firstComparisons = states.filter(
  ({action, targetIndex}) => action === 'compare' && targetIndex === 0,
);

function createComparisonRow({values, minIndex, scanIndex}: State): ArrayRow {
  return {
    label: `j = ${scanIndex}`,
    values,
    indexes: scanIndex === 1,
    tones: {[minIndex]: 'accent', [scanIndex]: 'warning'},
  };
}

function createPassRow({targetIndex, minIndex}: State): ArrayRow {
  return {
    label: `i = ${targetIndex}, m = ${minIndex}`,
    values: passStarts[targetIndex].values,
    tones: index =>
      index === minIndex ? 'accent' : index < targetIndex && 'success',
    arcs: [
      minIndex !== targetIndex && {
        from: targetIndex,
        to: minIndex,
        swap: true,
        tone: 'accent',
      },
    ],
  };
}

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  {
    for: 'i',
    from: 0,
    to: 'n − 2',
    do: [
      'm ← i',
      {
        for: 'j',
        from: 'i + 1',
        to: 'n − 1',
        do: [{if: 'a[j] < a[m]', then: ['m ← j']}],
      },
      {if: 'm ≠ i', then: ['zamień a[i] z a[m]']},
    ],
  },
  {output: 'a'},
]);

export const firstScan = addLegend(
  drawArrayRows([
    ...firstComparisons.map(createComparisonRow),
    {label: 'po zamianie', values: passEnds[0].values, tones: {0: 'success'}},
  ]),
  [
    {tone: 'accent', label: 'kandydat a[m]'},
    {tone: 'warning', label: 'a[j]'},
    {tone: 'success', label: 'gotowe'},
  ],
);

export const allPasses = addLegend(
  drawArrayRows([
    ...passEnds.map(createPassRow),
    {label: 'wynik', values: states[states.length - 1].values, tone: 'success'},
  ]),
  [
    {tone: 'accent', label: 'wybrane minimum'},
    {tone: 'success', label: 'gotowe'},
  ],
);

export const instability = addLegend(
  drawArrayRows(
    [
      {
        label: 'przed',
        values: ['Adam: 5', 'Ewa: 5', 'Jan: 3'],
        tones: {0: 'info', 1: 'info', 2: 'accent'},
        arcs: [{from: 0, to: 2, swap: true, tone: 'accent'}],
      },
      {
        label: 'po',
        values: ['Jan: 3', 'Ewa: 5', 'Adam: 5'],
        tones: {0: 'accent', 1: 'info', 2: 'info'},
      },
    ],
    {cellWidth: 84},
  ),
  [
    {tone: 'info', label: 'równe oceny'},
    {tone: 'accent', label: 'wybrane minimum'},
  ],
);
