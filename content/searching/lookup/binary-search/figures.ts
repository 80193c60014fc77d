import {addLegend, drawFlowchart, stackVertically} from '@kit';
import {binarySearch} from './algorithm';
import {drawState} from './drawState';

const VALUES = [3, 8, 12, 17, 23, 31, 31, 31, 46, 52, 60, 74];
const KEY = 31;

export const flowchart = drawFlowchart([
  {input: 'n, a, x'},
  'ℓ ← 0\nr ← n',
  {
    while: 'ℓ < r',
    do: [
      's ← (ℓ + r) div 2',
      {if: 'a[s] < x', then: ['ℓ ← s + 1'], else: ['r ← s']},
    ],
  },
  {if: 'ℓ < n oraz a[ℓ] = x', then: [{return: 'ℓ'}]},
  {return: '−1'},
]);

export const halving = addLegend(
  stackVertically(
    [...binarySearch(VALUES, KEY)]
      .filter(({action}) => action === 'compare' || action === 'finish')
      .map(state => drawState(VALUES, state)),
    {align: 'origin'},
  ),
  [
    {tone: 'warning', label: 'środek'},
    {tone: 'muted', label: 'poza przedziałem'},
    {tone: 'success', label: 'wynik'},
  ],
);
