import {addLegend, drawArrayRows} from '@kit';
import {OPERATION_SYMBOLS, SAMPLE, computeLevenshtein} from './algorithm';
import {OPERATION_TONES, drawDistanceTable} from './drawing';

const states = [...computeLevenshtein(SAMPLE.a, SAMPLE.b)];
const finalState = states[states.length - 1];
const {edits} = finalState;
const tones = edits.map(({operation}) => OPERATION_TONES[operation]);

export const alignment = drawArrayRows(
  [
    {label: 'napis a', values: edits.map(({source}) => source), tones},
    {
      label: 'napis b',
      values: edits.map(({target}) => target),
      tones,
      notes: edits.map(({operation}) => OPERATION_SYMBOLS[operation]),
    },
  ],
  {font: 'mono', rowGap: 4},
);

export const traceback = addLegend(
  drawDistanceTable(finalState, SAMPLE, {cellWidth: 44, cellHeight: 42}),
  [
    {tone: OPERATION_TONES.delete, label: 'usunięcie'},
    {tone: OPERATION_TONES.keep, label: 'bez zmiany'},
    {tone: OPERATION_TONES.insert, label: 'wstawienie'},
    {tone: OPERATION_TONES.replace, label: 'zamiana'},
  ],
);
