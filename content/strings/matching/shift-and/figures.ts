import {
  addLegend,
  drawArrayRows,
  formatBits,
  type ArrayRow,
  type CellTone,
} from '@kit';

const TEXT = 'tatamtafta';
const PATTERN = 'ta?ta';
const WILDCARD = '?';

const bitIndexes = Array.from(PATTERN, (_, index) => index).reverse();

function computeMask(symbol: string): number {
  let mask = 0;
  for (let j = 0; j < PATTERN.length; j++) {
    if (PATTERN[j] === symbol || PATTERN[j] === WILDCARD) {
      mask |= 1 << j;
    }
  }
  return mask;
}

function traceShiftAnd(text: string): number[] {
  const states: number[] = [];
  let state = 0;
  for (const symbol of text) {
    state = ((state << 1) | 1) & computeMask(symbol);
    states.push(state);
  }
  return states;
}

function createMaskRow(label: string, symbol: string): ArrayRow {
  const bits = formatBits(computeMask(symbol), PATTERN.length);
  return {
    label,
    values: bits,
    tones: index => (bits[index] === '1' ? 'info' : 'muted'),
  };
}

const letters = [...new Set(PATTERN)].filter(symbol => symbol !== WILDCARD);

export const maskTable = drawArrayRows(
  [
    {label: 'p[j]', values: [...PATTERN].reverse(), indexes: bitIndexes},
    ...letters.map(letter => createMaskRow(`maska „${letter}”`, letter)),
    createMaskRow('inne maski', WILDCARD),
  ],
  {cellHeight: 30, rowGap: 5},
);

function getStateTone(bit: string, column: number): CellTone {
  if (bit === '0') {
    return 'muted';
  }
  return column === 0 ? {tone: 'success', solid: true} : 'primary';
}

function createStateRow(state: number, index: number): ArrayRow {
  const bits = [...formatBits(state, PATTERN.length)];
  return {
    label: `t[${index}] = „${TEXT[index]}”`,
    values: bits,
    indexes: index === 0 && bitIndexes,
    tones: bits.map(getStateTone),
  };
}

export const trace = addLegend(
  drawArrayRows(traceShiftAnd(TEXT).map(createStateRow), {
    cellHeight: 26,
    rowGap: 4,
  }),
  [
    {tone: 'primary', label: 'próba trwa'},
    {tone: 'success', solid: true, label: 'wystąpienie'},
  ],
);
