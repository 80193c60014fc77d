import {
  addLegend,
  drawArray,
  drawArrayRows,
  type ArrayRow,
  type CellTone,
} from '@kit';
import {encodeLz77, formatToken, type EncoderState} from './algorithm';

const TEXT = 'TRALALALA_TRAWA';
const WINDOW_SIZE = 12;
const MAX_LENGTH = 6;

const emissions = [...encodeLz77(TEXT, WINDOW_SIZE, MAX_LENGTH)].filter(
  state => state.action === 'emit',
);

function getCellTone({position, match}: EncoderState, index: number): CellTone {
  const literalIndex = position + match.length;
  if (index < position - WINDOW_SIZE || index > literalIndex) {
    return 'muted';
  }
  if (index < position) {
    return 'info';
  }
  return index < literalIndex ? {tone: 'success', solid: true} : 'accent';
}

function createEmissionRow(state: EncoderState): ArrayRow {
  const {position, match, tokens} = state;
  const source = position - match.distance;
  return {
    label: formatToken(tokens[tokens.length - 1]),
    values: TEXT,
    tones: index => getCellTone(state, index),
    ranges: [{from: source, to: source + match.length - 1, label: 'źródło'}],
    indexes: position === 0,
  };
}

export const encodingSteps = addLegend(
  drawArrayRows(emissions.map(createEmissionRow), {rowGap: 6}),
  [
    {tone: 'info', label: 'okno'},
    {tone: 'success', solid: true, label: 'dopasowanie'},
    {tone: 'accent', label: 'znak c'},
  ],
);

const [overlap] = emissions.filter(({match}) => match.length > match.distance);

export const overlappingCopy = addLegend(
  drawArray(TEXT.slice(0, overlap.position + overlap.match.length + 1), {
    indexes: false,
    tones: index => getCellTone(overlap, index),
    arcs: Array.from({length: overlap.match.length}, (_, offset) => ({
      from: overlap.position + offset - overlap.match.distance,
      to: overlap.position + offset,
      label: `${offset + 1}.`,
      side: offset % 2 === 0 ? 'top' : 'bottom',
      tone: 'success',
    })),
  }),
  [
    {tone: 'info', label: 'już odtworzone'},
    {tone: 'success', solid: true, label: 'kopia'},
    {tone: 'accent', label: 'znak c'},
  ],
);
