import {
  addLegend,
  drawFlowchart,
  drawGrid,
  drawSteps,
  type CellTone,
  type Drawing,
} from '@kit';
import {createNumberRows, sieveOfEratosthenes} from './algorithm';

const LIMIT = 50;

const rows = createNumberRows(LIMIT);
const events = [...sieveOfEratosthenes(LIMIT)];
const marks = events.filter(event => event.type === 'mark');
const sievingPrimes = events
  .filter(event => event.type === 'prime')
  .map(event => event.p);

function getToneAfterPass(value: number | null, p: number): CellTone {
  if (value === null) {
    return {fill: 'none', stroke: 'none'};
  }
  const lastMark = marks.findLast(
    mark => mark.multiple === value && mark.p <= p,
  );
  if (lastMark === undefined) {
    if (value === p) {
      return {tone: 'primary', solid: true};
    }
    const isKnownPrime = value < p || p === sievingPrimes.at(-1);
    return isKnownPrime ? 'success' : {stroke: 'line'};
  }
  if (lastMark.p < p) {
    return 'muted';
  }
  return lastMark.isRepeated ? {tone: 'warning', dashed: true} : 'danger';
}

function drawPass(p: number): Drawing {
  return drawGrid(rows, {
    cellHeight: 24,
    tones: (row, column) => getToneAfterPass(rows[row][column], p),
  });
}

export const flowchart = drawFlowchart([
  {input: 'n'},
  't[2..n] ← prawda\np ← 2',
  {
    while: 'p · p ≤ n',
    do: [
      {
        if: 't[p]',
        then: ['m ← p · p', {while: 'm ≤ n', do: ['t[m] ← fałsz\nm ← m + p']}],
      },
      'p ← p + 1',
    ],
  },
  {output: 'liczby niewykreślone'},
]);

export const passes = addLegend(
  drawSteps(
    sievingPrimes.map(p => ({
      label: `p = ${p}, zaczynamy od ${p * p}`,
      drawing: drawPass(p),
    })),
    {columns: 1},
  ),
  [
    {tone: 'primary', solid: true, label: 'p'},
    {tone: 'danger', label: 'wykreślana'},
    {tone: 'warning', dashed: true, label: 'wykreślana ponownie'},
    {tone: 'muted', label: 'wykreślona wcześniej'},
    {tone: 'success', label: 'pierwsza'},
  ],
);
