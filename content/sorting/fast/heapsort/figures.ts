import {
  addLegend,
  drawArray,
  drawArrayRows,
  drawFlowchart,
  drawHeap,
  drawSteps,
  stackVertically,
  type ArrayRow,
  type FigureStep,
  type Tone,
} from '@kit';
import {heapsort, type State} from './algorithm';

const INPUT = [2, 6, 3, 9, 5, 8, 4];
const FAMILY_TONES: Record<number, Tone> = {1: 'primary', 3: 'info', 4: 'info'};
const SMALL_TREE = {maxWidth: 150, nodeSize: 28};

const states = [...heapsort(INPUT)];
const buildEndIndex = states.findIndex(({action}) => action === 'endBuild');
const heap = states[buildEndIndex].values;
// Each sift of the build phase runs between two consecutive checkpoints.
const checkpoints = states.filter(
  ({action}) => action === 'startSift' || action === 'endBuild',
);
// The last state for each heap size, from the full heap down to size 1.
const restoredHeaps = states
  .slice(0, -1)
  .filter(({size}, index) => states[index + 1].size < size);

function createSiftStep(before: State, after: State): FigureStep {
  const siftedValue = before.values[before.index];
  return {
    label: `po przesianiu a[${before.index}]`,
    drawing: drawHeap(after.values, {
      ...SMALL_TREE,
      tones: index =>
        after.values[index] === siftedValue
          ? 'primary'
          : after.values[index] !== before.values[index] && 'warning',
    }),
  };
}

function createHeapRow({values, size}: State): ArrayRow {
  return {
    label: size === values.length ? 'kopiec' : `m = ${size}`,
    values,
    tones: index => (index >= size ? 'success' : index === 0 && 'accent'),
  };
}

export const heapLayout = addLegend(
  stackVertically([
    drawHeap(heap, {tones: FAMILY_TONES, notes: index => `a[${index}]`}),
    drawArray(heap, {
      tones: FAMILY_TONES,
      indexSide: 'bottom',
      arcs: [
        {from: 1, to: 3},
        {from: 1, to: 4},
      ],
    }),
  ]),
  [
    {tone: 'primary', label: 'rodzic'},
    {tone: 'info', label: 'jego dzieci'},
  ],
);

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  {for: 'i', from: 'n div 2 − 1', downTo: 0, do: [{call: 'przesiej(i, n)'}]},
  {
    for: 'm',
    from: 'n − 1',
    downTo: 1,
    do: ['zamień a[0] z a[m]', {call: 'przesiej(0, m)'}],
  },
  {output: 'a'},
]);

export const buildPhase = addLegend(
  drawSteps(
    [
      {label: 'dane', drawing: drawHeap(INPUT, SMALL_TREE)},
      ...checkpoints
        .slice(1)
        .map((after, index) => createSiftStep(checkpoints[index], after)),
    ],
    {columns: 2, numbered: false},
  ),
  [
    {tone: 'primary', symbol: 'circle', label: 'przesiany w dół'},
    {tone: 'warning', symbol: 'circle', label: 'przesunięty w górę'},
  ],
);

export const extractionPhase = addLegend(
  drawArrayRows(restoredHeaps.map(createHeapRow)),
  [
    {tone: 'accent', label: 'korzeń kopca'},
    {tone: 'success', label: 'posortowana część'},
  ],
);
