import {drawArrayRows, drawGrid, type Drawing} from '@kit';
import {defineExample, defineTextField, type Steps} from '@player';
import {
  computeNextRows,
  encodeBwt,
  visitRows,
  type Transform,
} from './algorithm';

interface MatrixState {
  phase: 'encode';
  rows: string[];
  /** How many rows have already given their last character. */
  readCount: number;
  primaryIndex?: number;
}

interface DecoderState {
  phase: 'decode';
  lastColumn: string;
  primaryIndex: number;
  /** Empty until the decoder has sorted the last column. */
  nextRows: number[];
  jump?: {from: number; to: number};
  decoded: string;
}

type State = MatrixState | DecoderState;

function markSpaces(text: string): string {
  return text.replaceAll(' ', '␣');
}

function* traceEncoding(transform: Transform): Steps<State> {
  const {rotations, sortedRotations, lastColumn, primaryIndex} = transform;
  const state: MatrixState = {phase: 'encode', rows: rotations, readCount: 0};
  yield {
    state,
    line: 2,
    message: `Wypisujemy przesunięcia cykliczne tekstu „${markSpaces(rotations[0])}”, przenosząc po jednym znaku z początku na koniec.`,
  };
  state.rows = sortedRotations;
  yield {
    state,
    line: 3,
    message: `Sortujemy wiersze. Najmniejszy z nich to „${markSpaces(sortedRotations[0])}”.`,
  };
  for (const [row, symbol] of [...markSpaces(lastColumn)].entries()) {
    state.readCount = row + 1;
    const message = `Wiersz ${row} kończy się znakiem „${symbol}”, który trafia do L[${row}].`;
    if (row === primaryIndex) {
      state.primaryIndex = row;
      yield {
        state,
        line: [5, 6, 7],
        message: `${message} W tym wierszu stoi oryginał, więc k = ${row}.`,
      };
    } else {
      yield {state, line: 5, message};
    }
  }
}

function* traceDecoding(
  lastColumn: string,
  primaryIndex: number,
): Steps<State> {
  const state: DecoderState = {
    phase: 'decode',
    lastColumn,
    primaryIndex,
    nextRows: [],
    decoded: '',
  };
  yield {
    state,
    line: [8, 9],
    message: `Transformata gotowa. Dekoder dostaje tylko L = „${markSpaces(lastColumn)}” oraz k = ${primaryIndex}.`,
  };
  state.nextRows = computeNextRows(lastColumn);
  yield {
    state,
    line: [10, 11, 12],
    message: `Stabilne sortowanie znaków L daje kolumnę F, a ich dawne indeksy tworzą tablicę N. Ruszamy z wiersza ${primaryIndex}.`,
  };
  let previousRow = primaryIndex;
  for (const row of visitRows(state.nextRows, primaryIndex)) {
    state.jump = {from: previousRow, to: row};
    state.decoded += lastColumn[row];
    const isLast = state.decoded.length === lastColumn.length;
    yield {
      state,
      line: isLast ? [14, 15, 16] : [14, 15],
      message: `Skaczemy do wiersza N[${previousRow}] = ${row} i dopisujemy L[${row}] = „${markSpaces(lastColumn[row])}”.${isLast ? ' Tekst odzyskany.' : ''}`,
    };
    previousRow = row;
  }
}

function drawMatrixState({
  rows,
  readCount,
  primaryIndex,
}: MatrixState): Drawing {
  const lastIndex = rows.length - 1;
  return drawGrid(rows.map(markSpaces), {
    variant: 'lines',
    cellWidth: 26,
    cellHeight: 24,
    rowHeaders: true,
    tones: (row, column) =>
      column === lastIndex && row < readCount && 'success',
    regions: [
      primaryIndex !== undefined && {
        from: [primaryIndex, 0],
        to: [primaryIndex, lastIndex],
        tone: 'accent',
      },
    ],
  });
}

function drawDecoderState(state: DecoderState): Drawing {
  const {nextRows, jump} = state;
  const symbols = [...markSpaces(state.lastColumn)];
  const decoded = markSpaces(state.decoded);
  return drawArrayRows(
    [
      {
        label: 'F',
        values: symbols.map((_, row) => symbols[nextRows[row]] ?? null),
        indexes: true,
        tones: row => row === jump?.from && 'primary',
      },
      {
        label: 'N',
        values: symbols.map((_, row) => nextRows[row] ?? null),
        tones: row => row === jump?.from && 'primary',
      },
      {
        label: 'L',
        values: symbols,
        tones: row => row === jump?.to && 'success',
      },
      {
        label: 't',
        values: symbols.map((_, index) => decoded[index] ?? null),
        tones: index => index === decoded.length - 1 && 'success',
      },
    ],
    {
      cellHeight: 30,
      maxWidth: 318,
      arrows: [
        jump && {from: [1, jump.from], to: [2, jump.to], tone: 'primary'},
        jump && {
          from: [2, jump.to],
          to: [3, decoded.length - 1],
          tone: 'success',
        },
      ],
    },
  );
}

function countRuns(text: string): number {
  return [...text].filter((symbol, index) => symbol !== text[index - 1]).length;
}

export default defineExample({
  title: 'Transformata Burrowsa-Wheelera',
  fields: {
    text: defineTextField({
      label: 'Tekst',
      default: 'barbara',
      maxLength: 11,
      alphabet: 'abcdefghijklmnopqrstuvwxyz0123456789$ ',
      samples: ['kokos', 'rabarbar', 'katarakta', 'ananas', 'mama ma mak'],
    }),
  },
  presets: {
    Zaklęcie: {text: 'abrakadabra'},
    'Równe wiersze': {text: 'mama'},
    'Bez powtórzeń': {text: 'algorytm'},
  },
  pseudocode: [
    'funkcja koduj(t, n)',
    '  p ← 0, 1, …, n − 1',
    '  posortuj p według przesunięć t',
    '  dla j = 0, 1, …, n − 1 wykonuj',
    '    L[j] ← t[(p[j] + n − 1) mod n]',
    '    jeżeli p[j] = 0 to',
    '      k ← j',
    '  zwróć (L, k)',
    'funkcja dekoduj(L, n, k)',
    '  N ← 0, 1, …, n − 1',
    '  posortuj N stabilnie według liter L',
    '  j ← k',
    '  dla i = 0, 1, …, n − 1 wykonuj',
    '    j ← N[j]',
    '    t[i] ← L[j]',
    '  zwróć t',
  ],
  *run({text}): Steps<State> {
    const transform = encodeBwt(text);
    const {lastColumn, primaryIndex} = transform;
    const counters = {
      'Serie w t': countRuns(text),
      'Serie w L': countRuns(lastColumn),
    };
    for (const step of traceEncoding(transform)) {
      yield {...step, counters};
    }
    yield* traceDecoding(lastColumn, primaryIndex);
  },
  draw: state =>
    state.phase === 'encode' ? drawMatrixState(state) : drawDecoderState(state),
  centered: true,
  legend: {success: 'odczytany znak', accent: 'wiersz k', primary: 'skok'},
  programs: {
    parseInput: input => ({text: input.split('\n')[0]}),
    formatOutput: state =>
      state.phase === 'decode'
        ? `${state.lastColumn}\n${state.primaryIndex}\n${state.decoded}`
        : '',
  },
});
