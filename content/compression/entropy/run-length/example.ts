import {drawArray, drawArrayRows, drawText, overlay, type Drawing} from '@kit';
import {defineExample, defineTextField, formatCount, type Steps} from '@player';
import {
  encodeRunLength,
  formatRun,
  type EncoderState,
  type Run,
} from './algorithm';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZĄĆĘŁŃÓŚŹŻ0123456789 ';
const ENCODER_LINES = {open: [4, 5, 6], extend: [7, 8], emit: [9, 10]};

interface State {
  phase: 'encode' | 'decode';
  /** The encoder's input, or the decoder's output so far. */
  text: string;
  /** The highlighted half-open range of `text`. */
  start: number;
  end: number;
  runs: Run[];
  activeRunIndex?: number;
}

function markSpaces(text: string): string {
  return text.replaceAll(' ', '␣');
}

function formatBytes(count: number): string {
  return formatCount(count, 'bajt', 'bajty', 'bajtów');
}

function describeEncoderState(state: EncoderState, text: string): string {
  const {action, start, end, runs} = state;
  const symbol = markSpaces(text[start]);
  if (action === 'open') {
    return `Na pozycji ${start} zaczyna się seria znaków „${symbol}”.`;
  }
  if (action === 'extend') {
    return `Znak t[${end - 1}] to również „${symbol}”. Seria ma już długość ${end - start}.`;
  }
  const reason =
    end === text.length
      ? 'Napis się skończył'
      : `Znak t[${end}] = „${markSpaces(text[end])}” przerywa serię`;
  return `${reason}, więc wypisujemy ${markSpaces(formatRun(runs[runs.length - 1]))}.`;
}

function* traceEncoding(text: string): Steps<State, Run[]> {
  let runs: Run[] = [];
  for (const encoderState of encodeRunLength(text)) {
    const {action, start, end} = encoderState;
    runs = encoderState.runs;
    const activeRunIndex = action === 'emit' ? runs.length - 1 : undefined;
    yield {
      state: {phase: 'encode', text, start, end, runs, activeRunIndex},
      line: ENCODER_LINES[action],
      message: describeEncoderState(encoderState, text),
      counters: {'Bajty napisu': end, 'Bajty kodu': 2 * runs.length},
    };
  }
  return runs;
}

function* traceDecoding(runs: Run[]): Steps<State> {
  const context = {phase: 'decode' as const, runs};
  let text = '';
  for (const [activeRunIndex, run] of runs.entries()) {
    const start = text.length;
    text += run.symbol.repeat(run.length);
    yield {
      state: {...context, text, start, end: text.length, activeRunIndex},
      line: [12, 13],
      message: `Dekoder rozwija parę ${markSpaces(formatRun(run))} do „${markSpaces(text.slice(start))}”.`,
    };
  }
  yield {
    state: {...context, text, start: 0, end: 0},
    line: 12,
    message: `Napis odtworzony. Zajmuje ${formatBytes(text.length)}, a jego kod ${formatBytes(2 * runs.length)}.`,
  };
}

function drawHeading(text: string, y: number): Drawing {
  return drawText(text, {x: 0, y}, {anchor: 'left', color: 'text-secondary'});
}

function drawState(state: State, textLength: number): Drawing {
  const {phase, text, start, end, runs, activeRunIndex} = state;
  const isEncoding = phase === 'encode';
  const symbols = markSpaces(text);
  return overlay(
    drawHeading(isEncoding ? 'napis t' : 'odtworzony napis', -30),
    drawArray(
      Array.from({length: textLength}, (_, index) => symbols[index] ?? null),
      {
        cellWidth: Math.min(32, Math.floor(290 / textLength) - 2),
        cellHeight: 30,
        indexSide: 'top',
        tones: index => start <= index && index < end && 'primary',
        pointers: [
          isEncoding && {index: start, label: 'i'},
          isEncoding && {index: end, label: 'j', tone: 'warning'},
        ],
      },
    ),
    drawHeading('pary', 82),
    drawArrayRows(
      [
        {
          values: runs.map(run => markSpaces(formatRun(run))),
          tones: index => index === activeRunIndex && 'success',
        },
      ],
      {
        columns: 6,
        cellWidth: 48,
        cellHeight: 28,
        rowGap: 0,
        origin: {x: 0, y: 96},
      },
    ),
  );
}

export default defineExample({
  title: 'Kodowanie długości serii',
  fields: {
    text: defineTextField({
      label: 'Napis',
      default: 'BBBBBCCCBCCCCBBB',
      maxLength: 16,
      alphabet: ALPHABET,
      random: random =>
        Array.from(random.string(6, 'ABC'), symbol =>
          symbol.repeat(random.integer(1, 4)),
        )
          .join('')
          .slice(0, 16),
    }),
  },
  presets: {
    'Jedna seria': {text: 'AAAAAAAAAAAAAAAA'},
    'Na przemian': {text: 'ABABABAB'},
    'Zwykłe słowa': {text: 'LEKKA WANNA'},
  },
  pseudocode: [
    'funkcja koduj(t, n)',
    '  i ← 0',
    '  dopóki i < n wykonuj',
    '    c ← t[i]',
    '    g ← min(n, i + 255)',
    '    j ← i + 1',
    '    dopóki j < g oraz t[j] = c wykonuj',
    '      j ← j + 1',
    '    wypisz (j − i, c)',
    '    i ← j',
    'funkcja dekoduj(pary)',
    '  dla każdej pary (k, c) wykonuj',
    '    wypisz k razy znak c',
  ],
  *run({text}): Steps<State> {
    const runs = yield* traceEncoding(text);
    yield* traceDecoding(runs);
  },
  draw: (state, stage) => drawState(state, stage.input.text.length),
  legend: {primary: 'bieżąca seria', success: 'jej para'},
  programs: {
    parseInput: input => ({text: input.split('\n')[0]}),
    formatOutput: ({runs, text}) => `${runs.map(formatRun).join(' ')}\n${text}`,
  },
});
