import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  drawTree,
  type Drawing,
  type Tone,
  type TreeData,
} from '@kit';
import {iterateFibonacci} from './algorithm';

const N = 6;

const additions = [...iterateFibonacci(N)];
const terms = [0, 1, ...additions.map(({sum}) => sum)];

function buildAncestorTree(isFemale: boolean, generation: number): TreeData {
  const parents: TreeData[] = [];
  if (generation < N) {
    parents.push(buildAncestorTree(true, generation + 1));
    if (isFemale) {
      parents.push(buildAncestorTree(false, generation + 1));
    }
  }
  return {
    label: isFemale ? 'S' : 'T',
    tone: isFemale ? 'info' : 'neutral',
    children: parents,
  };
}

function buildCallTree(n: number, seenArguments: Set<number>): TreeData {
  const tone = seenArguments.has(n) ? 'muted' : 'primary';
  seenArguments.add(n);
  const childArguments = n < 2 ? [] : [n - 1, n - 2];
  return {
    label: n,
    tone,
    children: childArguments.map(child => buildCallTree(child, seenArguments)),
  };
}

function drawTrace(): Drawing {
  const pairRows = additions.map(({index, b, sum}) => {
    const tones: Tone[] = ['neutral', index === N ? 'success' : 'primary'];
    return {label: `i = ${index}`, values: [b, sum], offset: index - 1, tones};
  });
  return drawArrayRows(
    [
      {
        label: 'ciąg',
        values: terms,
        indexes: terms.map((_, index) => `F_{${index}}`),
        tone: 'muted',
      },
      {label: 'start', values: terms.slice(0, 2)},
      ...pairRows,
    ],
    {cellHeight: 30, rowGap: 6},
  );
}

export const ancestors = addLegend(
  drawTree(buildAncestorTree(false, 1), {
    nodeSize: 26,
    levelGap: 16,
    levelNotes: terms.slice(1).map((term, row) => `F_{${row + 1}} = ${term}`),
  }),
  [
    {label: 'T – truteń', tone: 'neutral', symbol: 'circle'},
    {label: 'S – samica', tone: 'info', symbol: 'circle'},
  ],
);

export const flowchart = drawFlowchart([
  {input: 'n'},
  {if: 'n = 0', then: [{output: '0'}, {stop: true}]},
  'a ← 0\nb ← 1\ni ← 2',
  {while: 'i ≤ n', do: ['c ← a + b\na ← b\nb ← c\ni ← i + 1']},
  {output: 'b'},
]);

export const trace = drawTrace();

export const callTree = addLegend(
  drawTree(buildCallTree(N, new Set()), {levelGap: 18}),
  [
    {label: 'pierwsze obliczenie', tone: 'primary', symbol: 'circle'},
    {label: 'powtórka', tone: 'muted', symbol: 'circle'},
  ],
);
