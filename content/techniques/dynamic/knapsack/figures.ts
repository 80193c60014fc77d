import {
  addLegend,
  drawFlowchart,
  drawPolylineArrow,
  getCenter,
  offsetPoint,
  overlay,
  type Box,
  type Drawing,
} from '@kit';
import {SAMPLE_CAPACITY, SAMPLE_ITEMS, solveKnapsack} from './algorithm';
import {drawKnapsackTable} from './drawing';

const TEXT_CLEARANCE = 9;

const input = {items: SAMPLE_ITEMS, capacity: SAMPLE_CAPACITY};
const states = [...solveKnapsack(SAMPLE_ITEMS, SAMPLE_CAPACITY)];
const comparisons = states.filter(({action}) => action === 'compare');
const lastComparison = comparisons[comparisons.length - 1];
const finalState = states[states.length - 1];

const lastIndex = SAMPLE_ITEMS.length - 1;
const {weight, value} = SAMPLE_ITEMS[lastIndex];
const previousRow = finalState.table[lastIndex];
const remainderValue = previousRow[SAMPLE_CAPACITY - weight];

export const table = addLegend(drawKnapsackTable(lastComparison, input), [
  {tone: 'success', label: `z paczką D: ${remainderValue} + ${value}`},
  {tone: 'warning', label: `bez niej: ${previousRow[SAMPLE_CAPACITY]}`},
  {tone: 'primary', label: 'maksimum'},
]);

/** The horizontal part runs between two rows, so that it crosses no number. */
function drawTracebackArrow(from: Box, to: Box): Drawing {
  const start = offsetPoint(getCenter(from), 0, -TEXT_CLEARANCE);
  const end = offsetPoint(getCenter(to), 0, TEXT_CLEARANCE);
  const corners =
    start.x === end.x
      ? []
      : [
          {x: start.x, y: from.y},
          {x: end.x, y: from.y},
        ];
  return drawPolylineArrow([start, ...corners, end], {
    tone: 'primary',
    radius: 4,
  });
}

const {path} = finalState;
const finalTable = drawKnapsackTable(finalState, input, {cellHeight: 46});
const tracebackArrows = path
  .slice(1)
  .map((cell, index) =>
    drawTracebackArrow(
      finalTable.getCellBox(...path[index]),
      finalTable.getCellBox(...cell),
    ),
  );

export const traceback = addLegend(overlay(finalTable, tracebackArrows), [
  {tone: 'success', label: 'bierzemy'},
  {tone: 'warning', label: 'zostawiamy'},
]);

export const flowchart = drawFlowchart([
  {input: 'n, W, w, v'},
  'P[0..W] ← same zera',
  {
    for: 'i',
    from: 0,
    to: 'n − 1',
    do: [
      {
        for: 'c',
        from: 'W',
        downTo: 'w[i]',
        do: ['x ← P[c − w[i]] + v[i]\nP[c] ← max(P[c], x)'],
      },
    ],
  },
  {output: 'P[W]'},
]);
