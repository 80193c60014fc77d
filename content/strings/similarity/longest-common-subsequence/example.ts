import {defineExample, defineTextField, type Steps} from '@player';
import {SAMPLE, findLcs, getSubsequence, type State} from './algorithm';
import {drawLengthTable} from './drawing';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyząćęłńóśźż0123456789';
const MAX_LENGTH = 9;

const LINES: Record<State['action'], number[]> = {
  start: [1],
  match: [4, 5],
  mismatch: [6, 7],
  take: [9],
  up: [10],
  left: [10],
  finish: [11],
};

function describeSkip({action, table, cell}: State, character: string): string {
  const [i, j] = cell;
  const direction = action === 'up' ? 'w górę' : 'w lewo';
  return `Znaki są różne. U góry jest ${table[i - 1][j]}, z lewej ${table[i][j - 1]}. Idziemy ${direction} i pomijamy „${character}”.`;
}

function describeState(state: State, a: string, b: string): string {
  const {action, table, cell} = state;
  const [i, j] = cell;
  const subsequence = getSubsequence(state, a);
  switch (action) {
    case 'start':
      return 'Pusty prefiks ε nie ma z niczym wspólnych znaków, więc na brzegach są zera.';
    case 'match':
      return `Oba prefiksy kończą się na „${a[i - 1]}”. Zwiększamy wartość po skosie: ${table[i - 1][j - 1]} + 1 = ${table[i][j]}.`;
    case 'mismatch':
      return `Znaki „${a[i - 1]}” i „${b[j - 1]}” są różne. U góry jest ${table[i - 1][j]}, z lewej ${table[i][j - 1]}, więc wpisujemy ${table[i][j]}.`;
    case 'take':
      return `Wspólny znak „${a[i - 1]}” trafia na początek wyniku. Mamy „${subsequence}” i idziemy po skosie.`;
    case 'up':
      return describeSkip(state, a[i - 1]);
    case 'left':
      return describeSkip(state, b[j - 1]);
    case 'finish':
      return subsequence === ''
        ? 'Napisy nie mają wspólnych znaków, więc wynikiem jest podciąg pusty.'
        : `Najdłuższy wspólny podciąg to „${subsequence}”, o długości ${table[i][j]}.`;
  }
}

export default defineExample({
  title: 'Wspólny podciąg',
  fields: {
    a: defineTextField({
      label: 'Napis a',
      default: SAMPLE.a,
      maxLength: MAX_LENGTH,
      alphabet: ALPHABET,
      samples: ['akrobata', 'karton', 'rakieta', 'sekator', 'komputer'],
    }),
    b: defineTextField({
      label: 'Napis b',
      default: SAMPLE.b,
      maxLength: MAX_LENGTH,
      alphabet: ALPHABET,
      samples: ['kometa', 'kantor', 'traktor', 'koperta', 'kostka'],
    }),
  },
  presets: {
    'Pułapka zachłanności': {a: 'ogrody', b: 'gromady'},
    'Odwrotna kolejność': {a: '12345', b: '54321'},
    'Nic wspólnego': {a: 'kot', b: 'pies'},
  },
  pseudocode: [
    'wiersz 0 i kolumna 0 ← same zera',
    'dla i = 1, 2, …, n wykonuj',
    '  dla j = 1, 2, …, m wykonuj',
    '    jeżeli a[i − 1] = b[j − 1] to',
    '      L[i][j] ← L[i − 1][j − 1] + 1',
    '    w przeciwnym razie',
    '      L[i][j] ← max(góra, lewo)',
    'wracaj od (n, m) do brzegu',
    '  równe: dopisz znak, idź po skosie',
    '  różne: idź do większego sąsiada',
    'zwróć podciąg',
  ],
  *run({a, b}): Steps<State> {
    let cellCount = 0;
    for (const state of findLcs(a, b)) {
      if (state.action === 'match' || state.action === 'mismatch') {
        cellCount++;
      }
      yield {
        state,
        line: LINES[state.action],
        counters: {
          'Obliczone pola': cellCount,
          Podciąg: getSubsequence(state, a) || 'ε',
        },
        message: describeState(state, a, b),
      };
    }
  },
  draw: (state, {input}) => drawLengthTable(state, input, {cellHeight: 31}),
  legend: {
    primary: 'obliczane pole',
    warning: 'odczytywane pola',
    success: 'znak podciągu',
  },
  programs: {
    parseInput(text) {
      const [a, b] = text.split('\n');
      return {a, b};
    },
    formatOutput: (state, {a, b}) =>
      `${state.table[a.length][b.length]}\n${getSubsequence(state, a)}`,
  },
});
