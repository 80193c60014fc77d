import {addLegend, drawArrayRows, drawFlowchart, type ArrayRow} from '@kit';
import {bubbleSort, type State} from './algorithm';

const INPUT = [5, 2, 9, 1, 7, 4];

const states = [...bubbleSort(INPUT)];
const firstComparisons = states.filter(
  ({action, last}) => action === 'compare' && last === INPUT.length - 1,
);
const passEnds = states.filter(
  ({action}) => action === 'endPass' || action === 'exitEarly',
);

function createComparisonRow({values, pair: [from, to]}: State): ArrayRow {
  const isSwap = values[from] > values[to];
  return {
    label: `i = ${from}`,
    values,
    tones: {[from]: 'warning', [to]: 'warning'},
    arcs: [isSwap && {from, to, swap: true, tone: 'warning'}],
  };
}

function createResultRow({values, last}: State, label: string): ArrayRow {
  return {label, values, tones: index => index > last && 'success'};
}

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  {
    for: 'k',
    from: 'n − 1',
    downTo: 1,
    do: [
      'zamiana ← fałsz',
      {
        for: 'i',
        from: 0,
        to: 'k − 1',
        do: [
          {
            if: 'a[i] > a[i + 1]',
            then: ['zamień a[i] z a[i + 1]\nzamiana ← prawda'],
          },
        ],
      },
      {if: 'zamiana = fałsz', then: [{break: true}]},
    ],
  },
  {output: 'a'},
]);

export const firstPass = addLegend(
  drawArrayRows([
    ...firstComparisons.map(createComparisonRow),
    createResultRow(passEnds[0], 'koniec'),
  ]),
  [
    {tone: 'warning', label: 'porównywana para'},
    {tone: 'success', label: 'gotowa część'},
  ],
);

export const allPasses = addLegend(
  drawArrayRows([
    {label: 'dane', values: INPUT, indexes: true},
    ...passEnds.map((state, i) => createResultRow(state, `przebieg ${i + 1}`)),
  ]),
  [{tone: 'success', label: 'gotowa część'}],
);
