import {
  addLegend,
  drawArrayRows,
  drawArrow,
  drawFlowchart,
  getAnchorPoint,
  offsetPoint,
  overlay,
  type ArrayRow,
  type Drawing,
} from '@kit';
import {cocktailSort, isFinalIndex, type State} from './algorithm';

const INPUT = [5, 3, 6, 7, 4, 1, 8, 9];
const ROW_GAP = 26;

const states = [...cocktailSort(INPUT)];
const passEnds = states.filter(({action}) => action === 'endPass');
const passStarts = [states[0], ...passEnds];
const firstBackwardComparisons = states.filter(
  ({action, direction, left}) =>
    action === 'compare' && direction === 'backward' && left === 0,
);

function createComparisonRow(state: State): ArrayRow {
  const {values, pair} = state;
  const [from, to] = pair;
  return {
    label: `i = ${to}`,
    values,
    tones: index =>
      pair.includes(index)
        ? 'warning'
        : isFinalIndex(state, index) && 'success',
    arcs: [
      values[from] > values[to] && {from, to, swap: true, tone: 'warning'},
    ],
  };
}

function createResultRow(state: State, label: string): ArrayRow {
  return {
    label,
    values: state.values,
    tones: index => isFinalIndex(state, index) && 'success',
  };
}

function drawPasses(): Drawing {
  const rows = drawArrayRows(
    [
      {label: 'dane', values: INPUT, indexes: true},
      ...passEnds.map(state =>
        createResultRow(
          state,
          state.direction === 'forward'
            ? `r = ${state.right}`
            : `ℓ = ${state.left}`,
        ),
      ),
    ],
    {rowGap: ROW_GAP},
  );
  const arrows = passEnds.map(({direction}, row) => {
    const {left, right} = passStarts[row];
    const ends = direction === 'forward' ? [left, right] : [right, left];
    const [from, to] = ends.map(index =>
      offsetPoint(
        getAnchorPoint(rows.getCellBox(row, index), 'bottom'),
        0,
        ROW_GAP / 2,
      ),
    );
    return drawArrow(from, to, {tone: 'primary'});
  });
  return overlay(rows, arrows);
}

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  'ℓ ← 0\nr ← n − 1',
  {
    while: 'ℓ < r',
    do: [
      'p ← ℓ\ni ← ℓ',
      {
        while: 'i < r',
        do: [
          {if: 'a[i] > a[i + 1]', then: ['zamień a[i] z a[i + 1]\np ← i']},
          'i ← i + 1',
        ],
      },
      'r ← p\ni ← r',
      {
        while: 'i > ℓ',
        do: [
          {if: 'a[i − 1] > a[i]', then: ['zamień a[i − 1] z a[i]\np ← i']},
          'i ← i − 1',
        ],
      },
      'ℓ ← p',
    ],
  },
  {output: 'a'},
]);

export const backwardPass = addLegend(
  drawArrayRows([
    ...firstBackwardComparisons.map(createComparisonRow),
    createResultRow(passEnds[1], 'koniec'),
  ]),
  [
    {tone: 'warning', label: 'porównywana para'},
    {tone: 'success', label: 'gotowe'},
  ],
);

export const allPasses = addLegend(drawPasses(), [
  {tone: 'primary', symbol: 'arrow', label: 'przebieg'},
  {tone: 'success', label: 'gotowe'},
]);
