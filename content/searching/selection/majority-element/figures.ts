import {addLegend, drawArrayRows, drawFlowchart, type Drawing} from '@kit';
import {findCandidate} from './algorithm';

function drawFirstPass(values: number[]): Drawing {
  const states = [...findCandidate(values)];
  const {pairs, unpairedIndexes} = states[states.length - 1];
  const rows = drawArrayRows([
    {
      label: 'a',
      values,
      tones: index => unpairedIndexes.includes(index) && 'info',
      arcs: pairs.map(pair => ({...pair, swap: true, tone: 'danger'})),
    },
    {
      label: 'k',
      values: states.map(state => state.candidate),
      tones: index => states[index].action === 'replaceCandidate' && 'accent',
    },
    {label: 'p', values: states.map(state => state.unpairedIndexes.length)},
  ]);
  return addLegend(rows, [
    {tone: 'info', label: 'głos bez pary'},
    {tone: 'accent', label: 'nowy kandydat'},
  ]);
}

export const flowchart = drawFlowchart(
  [
    'k ← brak\np ← 0',
    {
      for: 'i',
      from: 0,
      to: 'n − 1',
      do: [
        {if: 'p = 0', then: ['k ← a[i]']},
        {if: 'a[i] = k', then: ['p ← p + 1'], else: ['p ← p − 1']},
      ],
    },
    {return: 'k'},
  ],
  {start: 'kandydat(a, n)'},
);

export const votes = drawFirstPass([4, 7, 2, 2, 7, 7, 7, 7, 4, 7, 7]);

export const falseCandidate = drawFirstPass([1, 1, 2, 2, 3]);
