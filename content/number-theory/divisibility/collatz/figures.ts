import {
  addLegend,
  drawArray,
  drawBars,
  drawFlowchart,
  drawPlot,
  type Drawing,
} from '@kit';

const EXAMPLE_START = 12;

function computeSequence(start: number): number[] {
  const terms = [start];
  let term = start;
  while (term !== 1) {
    term = term % 2 === 0 ? term / 2 : 3 * term + 1;
    terms.push(term);
  }
  return terms;
}

function drawSequence(): Drawing {
  const terms = computeSequence(EXAMPLE_START);
  const bars = drawBars(terms, {
    indexes: false,
    tones: terms.map(term => {
      if (term === 1) {
        return 'success';
      }
      return term % 2 === 0 ? 'neutral' : 'accent';
    }),
    pointers: terms.map(
      (term, index) =>
        terms[index + 1] > term && {index, label: '3x + 1', tone: 'accent'},
    ),
  });
  return addLegend(bars, [
    {tone: 'neutral', label: 'parzysta'},
    {tone: 'accent', label: 'nieparzysta'},
    {tone: 'success', label: 'koniec'},
  ]);
}

function drawLongSequence(): Drawing {
  const terms = computeSequence(27);
  const maximum = Math.max(...terms);
  return drawPlot(
    {
      x: {range: [0, 120], title: 'numer kroku'},
      y: {range: [1, 100000], log: true, title: 'wyraz ciągu'},
    },
    [
      {
        polyline: terms.map((term, step) => ({x: step, y: term})),
        tone: 'primary',
        strokeWidth: 1.25,
      },
      {
        point: [terms.indexOf(maximum), maximum],
        label: String(maximum),
        labelSide: 'top',
        tone: 'accent',
      },
    ],
  );
}

function drawStepTable(): Drawing {
  const stepCounts = Array.from(
    {length: EXAMPLE_START},
    (_, index) => computeSequence(index + 1).length - 1,
  );
  const bestStart = stepCounts.indexOf(Math.max(...stepCounts)) + 1;
  const terms = computeSequence(bestStart);
  const firstSmallerIndex = terms.findIndex(term => term < bestStart);
  const bestIndex = bestStart - 1;
  const cachedIndex = terms[firstSmallerIndex] - 1;
  return drawArray(stepCounts, {
    label: 't',
    indexes: 1,
    tones: {[bestIndex]: 'success', [cachedIndex]: 'primary'},
    arcs: [
      {
        from: bestIndex,
        to: cachedIndex,
        label: terms.slice(0, firstSmallerIndex + 1).join(' → '),
        tone: 'primary',
        side: 'bottom',
      },
    ],
    pointers: [
      {index: bestIndex, label: 'rekord', tone: 'success', side: 'top'},
    ],
  });
}

export const flowchart = drawFlowchart([
  {input: 'n'},
  'x ← n\nk ← 0',
  {
    while: 'x ≠ 1',
    do: [
      {if: 'x mod 2 = 0', then: ['x ← x div 2'], else: ['x ← 3 · x + 1']},
      'k ← k + 1',
    ],
  },
  {output: 'k'},
]);

export const sequence = drawSequence();

export const longSequence = drawLongSequence();

export const stepTable = drawStepTable();
