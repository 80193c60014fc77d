import {
  addLegend,
  drawArray,
  drawArrayRows,
  drawBeforeAfter,
  drawFlowchart,
  type ArrayRow,
  type Drawing,
} from '@kit';
import {partitionDutchFlag, type State} from './algorithm';
import {getZoneTone} from './zoneTones';

const INPUT = [7, 5, 2, 9, 5, 1, 8, 3];
const PIVOT = 5;

const FLAG_COLORS = [
  {letter: 'C', style: {fill: '#ae1c28', color: '#ffffff'}},
  {letter: 'B', style: {fill: '#ffffff', color: '#1a1a1a'}},
  {letter: 'N', style: {fill: '#21468b', color: '#ffffff'}},
] as const;
/** Indexes into `FLAG_COLORS`. */
const FLAG_INPUT = [1, 0, 2, 1, 2, 0, 2, 0, 1, 0];
const FLAG_PIVOT = 1;
/** After this many iterations on `FLAG_INPUT`, no zone is empty. */
const ZONES_ITERATION_COUNT = 7;

const states = [...partitionDutchFlag(INPUT, PIVOT)];
const finalState = states[states.length - 1];
const flagStates = [...partitionDutchFlag(FLAG_INPUT, FLAG_PIVOT)].filter(
  ({action}) => action !== 'inspect',
);

function getRelation(value: number, pivot: number): string {
  if (value === pivot) {
    return '=';
  }
  return value < pivot ? '<' : '>';
}

function drawColors(colorIndexes: readonly number[]): Drawing {
  const colors = colorIndexes.map(index => FLAG_COLORS[index]);
  return drawArray(
    colors.map(({letter}) => letter),
    {indexes: false, tones: colors.map(({style}) => style)},
  );
}

function drawZones(state: State): Drawing {
  const {values, pivot, left, current, right} = state;
  const symbols = values.map((value, index) =>
    index >= current && index < right ? '?' : getRelation(value, pivot),
  );
  return drawArray(symbols, {
    indexes: false,
    tones: index => getZoneTone(state, index),
    ranges: [
      {from: 0, to: left - 1, label: 'mniejsze', tone: 'danger'},
      {from: left, to: current - 1, label: 'równe x', tone: 'accent'},
      {from: current, to: right - 1, label: 'niezbadane'},
      {from: right, to: values.length - 1, label: 'większe', tone: 'info'},
    ],
    pointers: [
      {index: left, label: 'ℓ'},
      {index: current, label: 'i'},
      {index: right, label: 'r'},
    ],
  });
}

function createInspectionRow(state: State): ArrayRow {
  const {values, pivot, left, current, right} = state;
  const value = values[current];
  const swapIndex = value < pivot ? left : right - 1;
  const isMoved = value !== pivot && swapIndex !== current;
  return {
    label: `${value} ${getRelation(value, pivot)} ${pivot}`,
    values,
    tones: index => getZoneTone(state, index),
    arcs: [
      isMoved && {from: current, to: swapIndex, swap: true, tone: 'warning'},
    ],
  };
}

export const flag = drawBeforeAfter(
  drawColors(FLAG_INPUT),
  drawColors(flagStates[flagStates.length - 1].values),
);

export const zones = drawZones(flagStates[ZONES_ITERATION_COUNT]);

export const flowchart = drawFlowchart([
  {input: 'n, x, a'},
  'ℓ ← 0\ni ← 0\nr ← n',
  {
    while: 'i < r',
    do: [
      {
        if: 'a[i] < x',
        then: ['zamień\na[i] z a[ℓ]\nℓ ← ℓ + 1\ni ← i + 1'],
        else: [
          {
            if: 'a[i] > x',
            then: ['r ← r − 1\nzamień\na[i] z a[r]'],
            else: ['i ← i + 1'],
          },
        ],
      },
    ],
  },
  {output: 'ℓ, r, a'},
]);

export const trace = addLegend(
  drawArrayRows([
    ...states
      .filter(({action}) => action === 'inspect')
      .map(createInspectionRow),
    {
      label: 'wynik',
      values: finalState.values,
      tones: index => getZoneTone(finalState, index),
    },
  ]),
  [
    {tone: 'warning', label: 'a[i]'},
    {tone: 'danger', label: 'mniejsze'},
    {tone: 'accent', label: 'równe'},
    {tone: 'info', label: 'większe'},
  ],
);
