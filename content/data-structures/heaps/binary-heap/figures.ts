import {
  addLegend,
  drawArray,
  drawBeforeAfter,
  drawFlowchart,
  drawHeap,
  drawSteps,
  stackVertically,
  type Drawing,
} from '@kit';
import {
  SAMPLE_KEYS,
  SAMPLE_OPERATIONS,
  getParentIndex,
  runOperations,
  type State,
} from './algorithm';

function listStates(operationCount: number): State[] {
  return [
    ...runOperations(SAMPLE_KEYS, SAMPLE_OPERATIONS.slice(0, operationCount)),
  ];
}

function drawSiftPath(
  keys: number[],
  path: number[],
  siftedIndex: number,
): Drawing {
  return drawHeap(keys, {
    maxWidth: 138,
    nodeSize: 26,
    levelGap: 12,
    tones: index =>
      index === siftedIndex ? 'primary' : path.includes(index) && 'warning',
    edges: index =>
      path.includes(index) && path.includes(getParentIndex(index)) && 'warning',
  });
}

function drawSifting(operationIndex: number): Drawing {
  const states = listStates(operationIndex + 1)
    .slice(listStates(operationIndex).length)
    .filter(({event}) => event.action !== 'take');
  const path = states.flatMap(({event}) =>
    'index' in event ? [event.index] : [],
  );
  return drawBeforeAfter(
    drawSiftPath(states[0].keys, path, path[0]),
    drawSiftPath(states.at(-1)!.keys, path, path.at(-1)!),
  );
}

const LEVEL_TONES = ['primary', 'accent', 'info'] as const;
const builtKeys = listStates(0).at(-1)!.keys;
const tones = builtKeys.map(
  (_, index) => LEVEL_TONES[Math.floor(Math.log2(index + 1))],
);

export const layout = stackVertically([
  drawHeap(builtKeys, {
    tones,
    notes: index => ({text: `a[${index}]`, tone: 'muted'}),
  }),
  drawArray(builtKeys, {
    tones,
    gapsBefore: [1, 3],
    indexSide: 'top',
    ranges: [
      {from: 0, to: 0, label: 'korzeń', side: 'bottom'},
      {from: 1, to: 2, label: 'dzieci', side: 'bottom'},
      {from: 3, to: 6, label: 'wnuki', side: 'bottom'},
    ],
  }),
]);

export const flowchart = drawFlowchart(
  [
    'a[n] ← x\ni ← n\nn ← n + 1',
    {
      while: 'i > 0',
      do: [
        'r ← (i − 1) div 2',
        {if: 'a[r] ≤ a[i]', then: [{break: true}]},
        'zamień a[i] z a[r]\ni ← r',
      ],
    },
  ],
  {start: 'wstaw(x)'},
);

export const sifting = addLegend(
  drawSteps(
    [
      {label: 'wstawienie 7', drawing: drawSifting(0)},
      {label: 'pobranie 6', drawing: drawSifting(1)},
      {label: 'pobranie 7', drawing: drawSifting(2)},
    ],
    {firstNumber: 2},
  ),
  [
    {tone: 'primary', symbol: 'circle', label: 'przesiewany klucz'},
    {tone: 'warning', symbol: 'circle', label: 'mijane klucze'},
  ],
);
