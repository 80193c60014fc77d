import {
  addTitle,
  connectBoxes,
  drawArray,
  drawFlowchart,
  drawSteps,
  overlay,
  stackVertically,
  type Drawing,
} from '@kit';
import {listVisits} from './algorithm';
import {CELL_WIDTH, drawFence, getFenceCellBox} from './drawing';

const PLAINTEXT = 'KLUCZPODDONICA';
const ROW_COUNT = 4;
const HIGHLIGHTED_ROW = 1;

const visits = listVisits(PLAINTEXT.length, ROW_COUNT);

export const flowchart = drawFlowchart([
  {input: 't, n, k'},
  'T ← max(1, 2 · (k − 1))',
  {
    for: 'r',
    from: 0,
    to: 'min(k, n) − 1',
    do: [
      'i ← r\nd ← T − 2 · r',
      {
        while: 'i < n',
        do: [{if: 'd > 0', then: [{output: 't[i]'}]}, 'i ← i + d\nd ← T − d'],
      },
    ],
  },
]);

export const encryption = stackVertically([
  overlay(
    drawFence(
      visits.map(visit => ({
        ...visit,
        character: PLAINTEXT[visit.index],
        tone: visit.row === HIGHLIGHTED_ROW ? 'primary' : 'neutral',
      })),
    ),
    visits
      .filter(({row, distance}) => row === HIGHLIGHTED_ROW && distance > 0)
      .map(({row, index, distance}) =>
        connectBoxes(
          getFenceCellBox(row, index - distance),
          getFenceCellBox(row, index),
          {tone: 'primary'},
        ),
      ),
  ),
  addTitle(
    drawArray(
      visits.map(({index}) => PLAINTEXT[index]),
      {
        font: 'mono',
        cellWidth: CELL_WIDTH,
        cellHeight: 26,
        indexes: visits.map(({index}) => index),
        indexSide: 'bottom',
        tones: visits.map(({row}) => row === HIGHLIGHTED_ROW && 'primary'),
      },
    ),
    'szyfrogram i indeksy z listy p',
  ),
]);

function drawFilledRows(lastRow: number): Drawing {
  return drawFence(
    visits.map(visit => ({
      ...visit,
      character: visit.row <= lastRow ? PLAINTEXT[visit.index] : null,
      tone: visit.row <= lastRow ? 'success' : 'neutral',
    })),
  );
}

function readRow(row: number): string {
  return visits
    .filter(visit => visit.row === row)
    .map(({index}) => PLAINTEXT[index])
    .join('');
}

export const decryption = drawSteps(
  [
    {label: `Wpisujemy ${readRow(0)}`, drawing: drawFilledRows(0)},
    {label: `Potem ${readRow(1)}`, drawing: drawFilledRows(1)},
    {
      label: `Na koniec ${readRow(2)} i ${readRow(3)}`,
      drawing: drawFilledRows(3),
    },
  ],
  {columns: 1},
);
