import {
  drawArrayRows,
  drawText,
  overlay,
  type ArrayRow,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineTextField,
  readNumbers,
  type InputOf,
  type Steps,
} from '@player';
import {
  encodeLz77,
  formatToken,
  type EncoderState,
  type Token,
} from './algorithm';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZĄĆĘŁŃÓŚŹŻ0123456789_ ';
const ENCODER_LINES = {
  start: [4, 5],
  improve: [7, 8, 9],
  reject: [7, 8],
  emit: [10, 11],
};

const fields = {
  text: defineTextField({
    label: 'Tekst',
    default: 'TRALALALA_TRAWA',
    maxLength: 18,
    alphabet: ALPHABET,
    random: random => random.string(16, 'AABC'),
  }),
  windowSize: defineIntegerField({
    label: 'Rozmiar okna W',
    default: 12,
    min: 1,
    max: 17,
    random: false,
  }),
  maxLength: defineIntegerField({
    label: 'Najdłuższe dopasowanie M',
    default: 6,
    min: 1,
    max: 17,
    random: false,
  }),
};

type Input = InputOf<typeof fields>;

interface DecoderState {
  action: 'copy' | 'append';
  decoded: string;
  tokens: Token[];
  tokenIndex: number;
}

type State = EncoderState | DecoderState;

function markSpaces(text: string): string {
  return text.replaceAll(' ', '␣');
}

function describeEmission(state: EncoderState, text: string): string {
  const {position, match, tokens} = state;
  const token = tokens[tokens.length - 1];
  const symbol = markSpaces(token.symbol);
  const result = `Wypisujemy ${markSpaces(formatToken(token))}.`;
  if (match.length > 0) {
    return `Po najdłuższym dopasowaniu stoi znak „${symbol}”. ${result}`;
  }
  return position === text.length - 1
    ? `Ostatni znak tekstu musi zamknąć trójkę. ${result}`
    : `Znaku „${symbol}” nie ma w oknie. ${result}`;
}

function describeEncoderState(state: EncoderState, text: string): string {
  const {action, position, match} = state;
  const fragment = markSpaces(text.slice(position, position + match.length));
  const candidate = `W odległości ${match.distance} pasuje „${fragment}”.`;
  switch (action) {
    case 'start':
      return `Koder stoi na pozycji ${position}, przy znaku „${markSpaces(text[position])}”, i szuka dopasowania w oknie.`;
    case 'improve':
      return `${candidate} To najlepszy wynik dotąd, więc d = ${match.distance} i k = ${match.length}.`;
    case 'reject':
      return `${candidate} Bliżej było dopasowanie co najmniej tak samo długie.`;
    case 'emit':
      return describeEmission(state, text);
  }
}

function* traceEncoding(input: Input): Steps<State, Token[]> {
  const {text, windowSize, maxLength} = input;
  const tokenBitCount =
    Math.ceil(Math.log2(windowSize + 1)) +
    Math.ceil(Math.log2(maxLength + 1)) +
    8;
  let tokens: Token[] = [];
  for (const state of encodeLz77(text, windowSize, maxLength)) {
    tokens = state.tokens;
    yield {
      state,
      line: ENCODER_LINES[state.action],
      message: describeEncoderState(state, text),
      counters: {
        'Bity tekstu': 8 * text.length,
        'Bity kodu': tokenBitCount * tokens.length,
      },
    };
  }
  return tokens;
}

function* traceDecoding(tokens: Token[]): Steps<State> {
  let decoded = '';
  for (const [tokenIndex, token] of tokens.entries()) {
    for (let copyCount = 1; copyCount <= token.length; copyCount++) {
      const source = decoded.length - token.distance;
      decoded += decoded[source];
      yield {
        state: {action: 'copy', decoded, tokens, tokenIndex},
        line: [15, 16],
        message: `Dekoder kopiuje „${markSpaces(decoded[source])}” z pozycji ${source}. To znak ${copyCount} z ${token.length}.`,
      };
    }
    decoded += token.symbol;
    const ending = tokenIndex === tokens.length - 1 ? ' Tekst jest cały.' : '';
    yield {
      state: {action: 'append', decoded, tokens, tokenIndex},
      line: 17,
      message: `Dekoder dopisuje znak „${markSpaces(token.symbol)}” z trójki ${markSpaces(formatToken(token))}.${ending}`,
    };
  }
}

function getLookaheadTone(state: EncoderState, index: number): CellTone {
  const {action, position, match} = state;
  if (index < position + match.length) {
    return {tone: action === 'reject' ? 'danger' : 'success', solid: true};
  }
  return action === 'emit' && index === position + match.length && 'accent';
}

function createEncoderRow(state: EncoderState, input: Input): ArrayRow {
  const {position, match} = state;
  const source = position - match.distance;
  return {
    values: markSpaces(input.text),
    tones(index) {
      if (index >= position) {
        return getLookaheadTone(state, index);
      }
      return index < position - input.windowSize ? 'muted' : 'info';
    },
    ranges: [{from: source, to: source + match.length - 1, label: 'źródło'}],
    pointers: [{index: position, label: 'i'}],
  };
}

function createDecoderRow(state: DecoderState, input: Input): ArrayRow {
  const {action, decoded, tokens, tokenIndex} = state;
  const symbols = markSpaces(decoded);
  const target = decoded.length - 1;
  const source = target - tokens[tokenIndex].distance;
  return {
    values: Array.from(input.text, (_, index) => symbols[index] ?? null),
    tones: {[target]: action === 'copy' ? 'success' : 'accent'},
    arcs: [action === 'copy' && {from: source, to: target, tone: 'success'}],
  };
}

function getActiveTokenIndex(state: State): number | null {
  if ('decoded' in state) {
    return state.tokenIndex;
  }
  return state.action === 'emit' ? state.tokens.length - 1 : null;
}

function drawHeading(text: string, y: number): Drawing {
  return drawText(text, {x: 0, y}, {anchor: 'left', color: 'text-secondary'});
}

function drawState(state: State, input: Input): Drawing {
  const isDecoding = 'decoded' in state;
  const textRow = isDecoding
    ? createDecoderRow(state, input)
    : createEncoderRow(state, input);
  const tokenRow: ArrayRow = {
    values: state.tokens.map(token => markSpaces(formatToken(token))),
    tones: index => index === getActiveTokenIndex(state) && 'primary',
  };
  return overlay(
    drawHeading(isDecoding ? 'odtwarzany napis s' : 'kodowany tekst t', -50),
    drawArrayRows([{...textRow, indexes: true}], {
      cellHeight: 30,
      maxWidth: 318,
    }),
    drawHeading('trójki', 92),
    drawArrayRows([tokenRow], {
      columns: 5,
      cellWidth: 60,
      cellHeight: 26,
      rowGap: 0,
      origin: {x: 0, y: 106},
    }),
  );
}

export default defineExample({
  title: 'Algorytm LZ77',
  fields,
  presets: {
    'Małe okno': {text: 'TRALALALA_TRAWA', windowSize: 8, maxLength: 6},
    'Jedna seria': {text: 'AAAAAAAAAAAAAAAA', windowSize: 3, maxLength: 15},
    Zaklęcie: {text: 'ABRAKADABRA', windowSize: 7, maxLength: 7},
  },
  pseudocode: [
    'funkcja koduj(t, n, W, M)',
    '  i ← 0',
    '  dopóki i < n wykonuj',
    '    g ← min(M, n − 1 − i)',
    '    (d, k) ← (0, 0)',
    '    dla e = 1, …, min(W, i) wykonuj',
    '      j ← zgodne(i − e, i, g)',
    '      jeżeli j > k to',
    '        (d, k) ← (e, j)',
    '    wypisz (d, k, t[i + k])',
    '    i ← i + k + 1',
    'funkcja dekoduj(trójki)',
    '  s ← pusty napis',
    '  dla każdej trójki (d, k, c) wykonuj',
    '    dla j = 1, …, k wykonuj',
    '      dopisz do s znak s[|s| − d]',
    '    dopisz do s znak c',
    '  zwróć s',
  ],
  *run(input): Steps<State> {
    const tokens = yield* traceEncoding(input);
    yield* traceDecoding(tokens);
  },
  draw: (state, stage) => drawState(state, stage.input),
  legend: {
    info: 'okno',
    success: 'dopasowanie',
    danger: 'odrzucone',
    accent: 'znak c',
    primary: 'bieżąca trójka',
  },
  programs: {
    parseInput(input) {
      const [header, text] = input.split('\n');
      const [windowSize, maxLength] = readNumbers(header);
      return {text, windowSize, maxLength};
    },
    formatOutput: state =>
      `${state.tokens.map(formatToken).join(' ')}\n${'decoded' in state ? state.decoded : ''}`,
  },
});
