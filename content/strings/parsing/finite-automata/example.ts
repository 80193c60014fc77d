import {drawArray, drawGraph, overlay, placeAt, type Drawing} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerListField,
  defineMatrixField,
  defineTextField,
  readNumbers,
  type InputOf,
  type Steps,
} from '@player';
import {
  DIVISIBILITY_AUTOMATON,
  SAMPLE_WORD,
  listEdges,
  runAutomaton,
} from './algorithm';

interface State {
  /** The states visited so far; the last one is current. */
  path: number[];
  verdict: 'pending' | 'accepted' | 'rejected';
}

const MAX_STATE_COUNT = 5;
const MAX_ALPHABET_SIZE = 3;
const VERDICT_TONES = {
  pending: 'primary',
  accepted: 'success',
  rejected: 'danger',
} as const;
const SYMBOLS = 'abcdefghijklmnopqrstuvwxyz0123456789';

const fields = {
  word: defineTextField({
    label: 'Słowo',
    default: SAMPLE_WORD,
    minLength: 0,
    maxLength: 16,
    alphabet: SYMBOLS,
    hint: 'Najwyżej 16 znaków z alfabetu automatu. Słowo może być puste.',
  }),
  alphabet: defineTextField({
    label: 'Alfabet',
    default: DIVISIBILITY_AUTOMATON.alphabet,
    maxLength: MAX_ALPHABET_SIZE,
    alphabet: SYMBOLS,
    random: false,
  }),
  transitions: defineMatrixField({
    label: 'Tabela przejść',
    default: DIVISIBILITY_AUTOMATON.transitions,
    min: 0,
    max: MAX_STATE_COUNT - 1,
    maxRows: MAX_STATE_COUNT,
    maxColumns: MAX_ALPHABET_SIZE,
    hint: `Wiersz na stan (najwyżej ${MAX_STATE_COUNT}), kolumna na znak alfabetu. Pierwszy wiersz to stan początkowy 0.`,
    random: false,
  }),
  accepting: defineIntegerListField({
    label: 'Stany akceptujące',
    default: DIVISIBILITY_AUTOMATON.accepting,
    min: 0,
    max: MAX_STATE_COUNT - 1,
    minLength: 0,
    maxLength: MAX_STATE_COUNT,
    distinct: true,
    random: false,
  }),
};

type Input = InputOf<typeof fields>;

function validateStates(
  states: number[],
  stateCount: number,
  field: keyof Input,
): void {
  const unknownState = states.find(state => state >= stateCount);
  if (unknownState !== undefined) {
    throw new InputError(
      `Stan ${unknownState} nie ma swojego wiersza w tabeli przejść.`,
      field,
    );
  }
}

function validateInput({word, alphabet, transitions, accepting}: Input): void {
  if (new Set(alphabet).size < alphabet.length) {
    throw new InputError('Znaki alfabetu nie mogą się powtarzać.', 'alphabet');
  }
  if (transitions[0].length !== alphabet.length) {
    throw new InputError(
      `Każdy wiersz musi mieć tyle liczb, ile znaków ma alfabet, czyli ${alphabet.length}.`,
      'transitions',
    );
  }
  validateStates(transitions.flat(), transitions.length, 'transitions');
  validateStates(accepting, transitions.length, 'accepting');
  const unknownSymbol = [...word].find(symbol => !alphabet.includes(symbol));
  if (unknownSymbol) {
    throw new InputError(
      `Znak „${unknownSymbol}” nie należy do alfabetu automatu.`,
      'word',
    );
  }
}

function drawState({path, verdict}: State, input: Input): Drawing {
  const [current, previous] = [...path].reverse();
  const isReading = verdict === 'pending';
  const symbolIndex = isReading ? path.length - 2 : input.word.length;
  const word = drawArray(input.word, {
    indexes: false,
    cellHeight: 30,
    tones: index =>
      index < symbolIndex ? 'muted' : index === symbolIndex && 'warning',
  });
  const stateCount = input.transitions.length;
  const graph = drawGraph(
    {vertices: stateCount, edges: listEdges(input), directed: true},
    {
      ...(stateCount > 3
        ? {method: 'circle', height: 250, margin: 34}
        : {method: 'line'}),
      radius: 17,
      start: 0,
      accepting: input.accepting,
      tones: {[current]: VERDICT_TONES[verdict]},
      edges: ({from, to}) =>
        isReading && from === previous && to === current && 'warning',
    },
  );
  return overlay(
    placeAt(word, {x: 0, y: -8}, 'bottom'),
    placeAt(graph, {x: 0, y: 0}, 'top'),
  );
}

export default defineExample({
  title: 'Automat skończony',
  fields,
  random: (random, {alphabet}) => ({word: random.string(8, alphabet)}),
  presets: {
    'Podzielność przez 3': {...DIVISIBILITY_AUTOMATON, word: '11010'},
    'Podzielność przez 5': {
      word: '1011010',
      alphabet: '01',
      transitions: [
        [0, 1],
        [2, 3],
        [4, 0],
        [1, 2],
        [3, 4],
      ],
      accepting: [0],
    },
    'Parzysta liczba jedynek': {
      word: '100110',
      alphabet: '01',
      transitions: [
        [0, 1],
        [1, 0],
      ],
      accepting: [0],
    },
    'Zawiera „oko”': {
      word: 'kookkokok',
      alphabet: 'ko',
      transitions: [
        [0, 1],
        [2, 1],
        [0, 3],
        [3, 3],
      ],
      accepting: [3],
    },
  },
  pseudocode: [
    'q ← 0',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  q ← δ(q, s[i])',
    'zwróć q ∈ F',
  ],
  *run(input): Steps<State> {
    validateInput(input);
    const path: number[] = [];
    for (const current of runAutomaton(input, input.word)) {
      const readCount = path.length;
      const previous = path[readCount - 1];
      const effect =
        previous === current
          ? `zostawia automat w stanie ${current}`
          : `prowadzi ze stanu ${previous} do stanu ${current}`;
      path.push(current);
      yield {
        state: {path, verdict: 'pending'},
        line: readCount === 0 ? 1 : 3,
        message:
          readCount === 0
            ? 'Automat stoi w stanie początkowym 0 i niczego jeszcze nie przeczytał.'
            : `Znak „${input.word[readCount - 1]}” ${effect}.`,
        counters: {Przejścia: readCount},
      };
    }
    const finalState = path[path.length - 1];
    const isAccepted = input.accepting.includes(finalState);
    yield {
      state: {path, verdict: isAccepted ? 'accepted' : 'rejected'},
      line: 4,
      message: isAccepted
        ? `Koniec słowa. Stan ${finalState} jest akceptujący, więc słowo należy do języka.`
        : `Koniec słowa. Stan ${finalState} nie jest akceptujący, więc automat odrzuca słowo.`,
    };
  },
  draw: (state, stage) => drawState(state, stage.input),
  legend: {
    primary: 'bieżący stan',
    warning: 'znak i jego przejście',
    success: 'akceptacja',
    danger: 'odrzucenie',
  },
  programs: {
    parseInput(text) {
      const [header, ...lines] = text.split('\n');
      const [stateCount, alphabet] = header.split(' ');
      const rows = lines
        .slice(0, Number(stateCount))
        .map(line => readNumbers(line));
      const [wordCount, word] = lines.slice(rows.length);
      // The example reads a single word.
      if (wordCount !== '1') {
        return null;
      }
      return {
        word,
        alphabet,
        transitions: rows.map(row => row.slice(0, alphabet.length)),
        accepting: [...rows.keys()].filter(
          state => rows[state][alphabet.length] === 1,
        ),
      };
    },
    formatOutput: ({verdict}) => (verdict === 'accepted' ? 'TAK' : 'NIE'),
  },
});
