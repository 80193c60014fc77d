import {drawArray, drawTable, stackVertically} from '@kit';
import {getCode, traceRoundTrip, type State} from './algorithm';

const TEXT = 'BANANANANA';

const states = [...traceRoundTrip(TEXT)];
const encoderRows = states.filter(
  ({action}) => action === 'emit' || action === 'flush',
);
const decoderRows = states.filter(
  ({phase, action, codeIndex}) =>
    phase === 'decode' && (action === 'add' || codeIndex === 0),
);

function formatNewEntry({action, entries}: State): string {
  if (action !== 'emit' && action !== 'add') {
    return '–';
  }
  const entry = entries[entries.length - 1];
  return `${getCode(entry, entries)} = ${entry}`;
}

export const encoding = stackVertically([
  drawArray(TEXT, {
    gapsBefore: encoderRows.slice(1).map(({start}) => start),
    ranges: encoderRows.map(({start, phrase, entries}) => ({
      from: start,
      to: start + phrase.length - 1,
      label: String(getCode(phrase, entries)),
      tone: 'primary',
    })),
  }),
  drawTable(
    encoderRows.map(state => [
      state.phrase,
      TEXT[state.start + state.phrase.length] ?? '–',
      getCode(state.phrase, state.entries),
      formatNewEntry(state),
    ]),
    {
      headers: ['fraza w', 'znak t[i]', 'kod', 'nowy wpis'],
      align: ['left', 'center', 'right', 'left'],
    },
  ),
]);

function isInferred(codeIndex: number): boolean {
  return states.some(
    state => state.action === 'infer' && state.codeIndex === codeIndex,
  );
}

export const decoding = drawTable(
  decoderRows.map((state, row) => [
    state.codes[row],
    row === 0 ? '–' : decoderRows[row - 1].phrase,
    state.phrase,
    formatNewEntry(state),
  ]),
  {
    headers: ['kod', 'poprzednia p', 'fraza w', 'nowy wpis'],
    align: ['right', 'left', 'left', 'left'],
    tones: row => isInferred(row) && 'warning',
  },
);
