import {drawArrayRows, drawFlowchart} from '@kit';
import {horner} from './algorithm';

const steps = [...horner([2, -5, 0, 4, -7], 3)];
const degree = steps.length - 1;

export const flowchart = drawFlowchart([
  {input: 'n, a, x'},
  'w ← a[0]',
  {for: 'i', from: 1, to: 'n', do: ['w ← w · x + a[i]']},
  {output: 'w'},
]);

export const trace = drawArrayRows(
  [
    {
      label: 'a_{i}',
      values: steps.map(step => step.coefficient),
      indexes: true,
    },
    {
      label: 'iloczyn',
      values: steps.slice(1).map(step => step.product),
      offset: 1,
      tone: 'primary',
    },
    {
      label: 'w_{i}',
      values: steps.map(step => step.value),
      tones: {[degree]: 'success'},
      pointers: [{index: degree, label: 'W(3)', tone: 'success'}],
    },
  ],
  {
    cellWidth: 48,
    arrows: steps.slice(1).map((_, index) => ({
      from: [2, index],
      to: [1, index],
      tone: 'primary',
    })),
  },
);
