import {
  addLegend,
  addTitle,
  drawArrayRows,
  drawFlowchart,
  drawLine,
  getAnchorPoint,
  overlay,
  stackVertically,
  type Drawing,
} from '@kit';
import {SAMPLE, findLcs, getSubsequence, type State} from './algorithm';
import {drawLengthTable} from './drawing';

const {a, b} = SAMPLE;

function getFinalState(tieDirection: 'up' | 'left'): State {
  const states = [...findLcs(a, b, tieDirection)];
  return states[states.length - 1];
}

export const flowchart = drawFlowchart([
  {input: 'a, b'},
  'L[0..n][0..m] ← same zera',
  {
    for: 'i',
    from: 1,
    to: 'n',
    do: [
      {
        for: 'j',
        from: 1,
        to: 'm',
        do: [
          {
            if: 'a[i−1] = b[j−1]',
            then: ['L[i][j] ←\nL[i−1][j−1] + 1'],
            else: ['L[i][j] ←\nmax(L[i−1][j],\nL[i][j−1])'],
          },
        ],
      },
    ],
  },
  {output: 'L[n][m]'},
]);

export const traceback = addLegend(
  drawLengthTable(getFinalState('up'), SAMPLE),
  [
    {tone: 'success', label: 'litera podciągu'},
    {tone: 'primary', label: 'droga powrotna', symbol: 'arrow'},
  ],
);

function drawPairing(state: State): Drawing {
  const {takenCells} = state;
  const rows = drawArrayRows(
    [
      {
        values: a,
        tones: index => takenCells.some(([i]) => i === index + 1) && 'success',
      },
      {
        values: b,
        tones: index =>
          takenCells.some(([, j]) => j === index + 1) && 'success',
      },
    ],
    {font: 'mono', rowGap: 34},
  );
  const lines = takenCells.map(([i, j]) =>
    drawLine(
      getAnchorPoint(rows.getCellBox(0, i - 1), 'bottom'),
      getAnchorPoint(rows.getCellBox(1, j - 1), 'top'),
      {tone: 'success', strokeWidth: 2},
    ),
  );
  return addTitle(
    overlay(rows, lines),
    `podciąg „${getSubsequence(state, a)}”`,
  );
}

export const pairings = stackVertically(
  [drawPairing(getFinalState('up')), drawPairing(getFinalState('left'))],
  {gap: 20},
);
