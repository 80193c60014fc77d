import {drawArrayRows, drawFlowchart} from '@kit';
import {countingSort} from './algorithm';

const INPUT = [2, -1, 0, 2, -1, 3, 2, 0];
const TRACED_VALUE = 2;

const states = [...countingSort(INPUT)];
const [{minimum, counts, positions}] = states
  .filter(({action}) => action === 'accumulate')
  .slice(-1);
const {output} = states[states.length - 1];
const outputIndexes = states.flatMap(({outputIndex}) => outputIndex ?? []);

export const flowchart = drawFlowchart([
  {input: 'n, a, m, k'},
  'wyzeruj c[0..k − 1]',
  {for: 'i', from: 0, to: 'n − 1', do: ['j ← a[i] − m\nc[j] ← c[j] + 1']},
  {
    for: 'j',
    from: 0,
    to: 'k − 1',
    do: [{while: 'c[j] > 0', do: [{output: 'm + j'}, 'c[j] ← c[j] − 1']}],
  },
]);

export const counters = drawArrayRows([
  {
    label: 'wartość',
    values: counts.map((_, key) => minimum + key),
    indexes: true,
  },
  {
    label: 'licznik c',
    values: counts,
    tones: key => (counts[key] === 0 ? 'muted' : 'info'),
  },
  {label: 'początek bloku p', values: positions, tone: 'primary'},
]);

export const placement = drawArrayRows(
  [
    {
      label: 'a',
      values: INPUT,
      indexes: true,
      tones: index => INPUT[index] === TRACED_VALUE && 'primary',
    },
    {
      label: 'b',
      values: output,
      tones: index => output[index] === TRACED_VALUE && 'primary',
      ranges: [
        {
          from: output.indexOf(TRACED_VALUE),
          to: output.lastIndexOf(TRACED_VALUE),
          label: 'blok dwójek',
          side: 'bottom',
        },
      ],
    },
  ],
  {
    rowGap: 64,
    arrows: INPUT.map(
      (value, index) =>
        value === TRACED_VALUE && {
          from: [0, index],
          to: [1, outputIndexes[index]],
          tone: 'primary',
        },
    ),
  },
);
