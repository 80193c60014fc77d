import {
  addLegend,
  drawArray,
  drawFlowchart,
  drawSteps,
  type FigureStep,
  type Tone,
} from '@kit';
import {
  getMiddleIndex,
  isPartitionComplete,
  quickselect,
  type State,
} from './algorithm';

const COMMUTE_TIMES = [27, 58, 95, 20, 46, 9, 12, 41, 35];
const MEDIAN_INDEX = 4;

function getTone({values, left, right, pivot}: State, index: number): Tone {
  if (index < left || index >= right) {
    return 'muted';
  }
  return values[index] === pivot ? 'accent' : 'neutral';
}

function describeDecision({action}: State): string {
  if (action === 'finish') {
    return 'to jest wynik';
  }
  return action === 'keepLeftPart' ? 'zostają mniejsze' : 'zostają większe';
}

function createPartitionStep(state: State): FigureStep {
  const {values, k, left, right, pivot, equalStart, largerStart} = state;
  return {
    label: `x = ${pivot}: ${describeDecision(state)}`,
    drawing: drawArray(values, {
      tones: index => getTone(state, index),
      pointers: [{index: k, label: 'k'}],
      ranges: [
        {from: left, to: equalStart - 1, label: `< ${pivot}`},
        {from: largerStart, to: right - 1, label: `> ${pivot}`},
      ],
    }),
  };
}

export const flowchart = drawFlowchart(
  [
    'ℓ ← 0\nr ← n',
    {
      repeat: [
        'x ← losowy element a[ℓ..r − 1]',
        {call: 'p, w ← podziel(ℓ, r, x)'},
        {if: 'p ≤ k < w', then: [{return: 'x'}]},
        {if: 'k < p', then: ['r ← p'], else: ['ℓ ← w']},
      ],
    },
  ],
  {start: 'wybierz(a, n, k)'},
);

export const partitions = addLegend(
  drawSteps(
    [...quickselect(COMMUTE_TIMES, MEDIAN_INDEX, getMiddleIndex)]
      .filter(isPartitionComplete)
      .map(createPartitionStep),
  ),
  [
    {tone: 'accent', label: 'element osiowy'},
    {tone: 'muted', label: 'odrzucone wcześniej'},
  ],
);
