import {
  addLegend,
  drawArrayRows,
  drawBarChart,
  drawFlowchart,
  drawTree,
  type ArrayRow,
  type Drawing,
  type TreeData,
} from '@kit';
import {copyWithSwap, fisherYatesShuffle, type Swap} from './algorithm';

const LETTERS = ['A', 'B', 'C'];

const swaps = [...fisherYatesShuffle([10, 20, 30, 40, 50, 60], 2026)];

function createSwapRow({i, j, before}: Swap): ArrayRow {
  return {
    label: `i = ${i}, j = ${j}`,
    values: before,
    tones: index => (index === j ? 'accent' : index > i && 'success'),
    arcs: [i !== j && {from: j, to: i, swap: true, tone: 'accent'}],
  };
}

function buildDecisionTree(letters: string[], choices: number[]): TreeData {
  const i = letters.length - 1 - choices.length;
  const childCount = i === 0 ? 0 : i + 1;
  return {
    id: `choices ${choices.join('')}`,
    label: letters.join(''),
    tone: i === 0 ? 'success' : 'neutral',
    edge: {label: choices[choices.length - 1]},
    children: Array.from({length: childCount}, (_, j) =>
      buildDecisionTree(copyWithSwap(letters, i, j), [...choices, j]),
    ),
  };
}

/** The result of every run that swaps each index from `i` on with any index. */
function listNaiveResults(letters: string[], i: number): string[] {
  if (i === letters.length) {
    return [letters.join('')];
  }
  return letters.flatMap((_, j) =>
    listNaiveResults(copyWithSwap(letters, i, j), i + 1),
  );
}

function drawNaiveBias(): Drawing {
  const results = listNaiveResults(LETTERS, 0);
  const permutations = [...new Set(results)].sort();
  const meanCount = results.length / permutations.length;
  return drawBarChart(
    permutations.map(label => {
      const value = results.filter(result => result === label).length;
      return {label, value, tone: value > meanCount ? 'danger' : 'neutral'};
    }),
    {title: 'liczba przebiegów', height: 120},
  );
}

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  {
    for: 'i',
    from: 'n − 1',
    downTo: 1,
    do: ['j ← losuj(i + 1)\nzamień a[i] z a[j]'],
  },
  {output: 'a'},
]);

export const trace = addLegend(
  drawArrayRows([
    ...swaps.map(createSwapRow),
    {
      label: 'wynik',
      values: swaps[swaps.length - 1].after,
      tone: 'success',
      indexes: true,
      indexSide: 'bottom',
    },
  ]),
  [
    {tone: 'neutral', label: 'pula'},
    {tone: 'accent', label: 'wylosowany'},
    {tone: 'success', label: 'gotowe'},
  ],
);

export const decisionTree = drawTree(buildDecisionTree(LETTERS, []), {
  shapes: 'box',
});

export const naiveBias = drawNaiveBias();
