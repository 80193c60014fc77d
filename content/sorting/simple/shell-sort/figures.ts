import {createRandom} from '@cases';
import {
  addTitle,
  drawArrayRows,
  drawBars,
  drawFlowchart,
  stackVertically,
  type ArrayRow,
  type Drawing,
  type Tone,
} from '@kit';
import {listKnuthGaps, shellSort, type State} from './algorithm';

const INPUT = [9, 7, 12, 5, 8, 11, 2, 10, 3, 1, 6, 4];
const LONG_INPUT = createRandom(6).shuffle(
  Array.from({length: 40}, (_, index) => index + 1),
);

function listPassEnds(input: readonly number[]): State[] {
  const states = [...shellSort(input, listKnuthGaps(input.length))];
  return states.filter(({action}) => action === 'endPass');
}

function createGroupRow({values, gap}: State, remainder: number): ArrayRow {
  const isInGroup = (index: number): boolean => index % gap === remainder;
  return {
    label: `grupa ${remainder}`,
    values: values.map((value, index) => (isInGroup(index) ? value : null)),
    tones: index => (isInGroup(index) ? 'info' : 'muted'),
  };
}

function drawStage(
  values: readonly number[],
  title: string,
  tone: Tone,
): Drawing {
  const bars = drawBars(values, {
    tone,
    height: 56,
    indexes: false,
    showValues: false,
  });
  return addTitle(bars, title);
}

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  'h ← 1',
  {while: 'h < n div 3', do: ['h ← 3 · h + 1']},
  {
    while: 'h ≥ 1',
    do: [
      {for: 'i', from: 'h', to: 'n − 1', do: [{call: 'wstaw(a, i, h)'}]},
      'h ← h div 3',
    ],
  },
  {output: 'a'},
]);

const [firstPass, lastPass] = listPassEnds(INPUT);

export const groups = drawArrayRows(
  [
    {label: 'dane', values: INPUT, indexes: true},
    ...Array.from({length: firstPass.gap}, (_, remainder) =>
      createGroupRow(firstPass, remainder),
    ),
    {label: `po h = ${firstPass.gap}`, values: firstPass.values, tone: 'info'},
    {label: `po h = ${lastPass.gap}`, values: lastPass.values, tone: 'success'},
  ],
  {cellHeight: 30},
);

export const stages = stackVertically([
  drawStage(LONG_INPUT, 'dane', 'neutral'),
  ...listPassEnds(LONG_INPUT).map(({values, gap}) =>
    drawStage(values, `po odstępie ${gap}`, gap === 1 ? 'success' : 'info'),
  ),
]);
