import {addLegend, drawArray, drawFlowchart, drawPlot, drawSteps} from '@kit';
import {traceExponentialSearch} from './algorithm';

const VALUES = [2, 5, 9, 14, 18, 23, 27, 34, 41, 45, 52, 58];
const KEY = 23;
const LARGE_LENGTH = 1_000_000;
const LARGE_LENGTH_BITS = Math.floor(Math.log2(LARGE_LENGTH)) + 1;

const {doublingProbes, binarySteps, lowerBound} = traceExponentialSearch(
  VALUES.length,
  index => VALUES[index] < KEY,
);

// The comparison count grows only where the key's index is a power of two.
const keyIndexes = Array.from(
  {length: LARGE_LENGTH_BITS},
  (_, exponent) => 2 ** exponent,
);

function countComparisons(keyIndex: number): number {
  const trace = traceExponentialSearch(LARGE_LENGTH, index => index < keyIndex);
  return trace.doublingProbes.length + trace.binarySteps.length;
}

export const flowchart = drawFlowchart(
  [
    'ℓ ← 0\nr ← 0',
    {while: 'r < n oraz\na[r] < x', do: ['ℓ ← r + 1\nr ← 2 · r + 1']},
    'r ← min(r, n)',
    {
      while: 'ℓ < r',
      do: [
        's ← (ℓ + r) div 2',
        {if: 'a[s] < x', then: ['ℓ ← s + 1'], else: ['r ← s']},
      ],
    },
    {if: 'ℓ < n oraz\na[ℓ] = x', then: [{return: 'ℓ'}]},
    {return: '−1'},
  ],
  {start: 'szukaj(a, n, x)'},
);

export const phases = addLegend(
  drawSteps(
    [
      {
        label: 'galopowanie',
        drawing: drawArray(VALUES, {
          tones: index => doublingProbes.includes(index) && 'warning',
          arcs: doublingProbes.slice(1).map((to, i) => ({
            from: doublingProbes[i],
            to,
            label: `+${to - doublingProbes[i]}`,
            tone: 'primary',
            side: 'bottom',
          })),
        }),
      },
      ...binarySteps.map(({left, right, middle}) => ({
        label: `połowienie przedziału [${left}, ${right})`,
        drawing: drawArray(VALUES, {
          tones: index =>
            index === middle
              ? 'warning'
              : (index < left || index >= right) && 'muted',
          pointers: [
            {index: left, label: 'ℓ'},
            {index: middle, label: 's', tone: 'warning'},
            {index: right, label: 'r'},
          ],
        }),
      })),
      {
        label: 'test równości',
        drawing: drawArray(VALUES, {
          tone: 'muted',
          tones: {[lowerBound]: 'success'},
          pointers: [{index: lowerBound, label: 'ℓ = r'}],
        }),
      },
    ],
    {columns: 1},
  ),
  [
    {tone: 'warning', label: 'porównywane'},
    {tone: 'muted', label: 'poza przedziałem'},
    {tone: 'success', label: 'wynik'},
  ],
);

export const comparisons = drawPlot(
  {
    x: {log: true, range: [1, LARGE_LENGTH], title: 'indeks klucza p'},
    y: {range: [0, 45], title: 'liczba porównań'},
  },
  [
    {
      horizontal: LARGE_LENGTH_BITS,
      dashed: true,
      tone: 'info',
      label: 'binarne',
    },
    {
      steps: [...keyIndexes, LARGE_LENGTH - 1].map(index => ({
        x: index,
        y: countComparisons(index),
      })),
      tone: 'primary',
      label: 'wykładnicze',
    },
  ],
);
