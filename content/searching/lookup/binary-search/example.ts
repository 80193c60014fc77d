import {
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {binarySearch, type State} from './algorithm';
import {drawState} from './drawState';

const DEFAULT_VALUES = [3, 8, 12, 17, 23, 31, 31, 31, 46, 52, 60, 74];

const LINES = {
  start: [1, 2],
  compare: [4, 5],
  moveLeftBound: [6],
  moveRightBound: [8],
};

function getLines(state: State): number[] {
  if (state.action === 'finish') {
    return state.result === -1 ? [11] : [9, 10];
  }
  return LINES[state.action];
}

function describeState(state: State, values: number[], key: number): string {
  const {left, right} = state;
  const keyLabel = formatDecimal(key);
  const labels = values.map(value => formatDecimal(value));
  switch (state.action) {
    case 'start':
      return `Szukamy klucza ${keyLabel}. Niezbadany jest cały przedział [0, ${right}).`;
    case 'compare':
      return `Środkiem przedziału [${left}, ${right}) jest indeks ${state.middle}. Porównujemy ${labels[state.middle]} z kluczem ${keyLabel}.`;
    case 'moveLeftBound':
      return `${labels[state.middle]} < ${keyLabel}, więc elementy do indeksu ${state.middle} włącznie są za małe. Teraz ℓ = ${left}.`;
    case 'moveRightBound':
      return `${labels[state.middle]} ≥ ${keyLabel}, więc granica leży najdalej pod indeksem ${state.middle}. Teraz r = ${right}.`;
    case 'finish':
      if (left === values.length) {
        return `Granica leży za końcem tablicy, więc klucza ${keyLabel} nie ma. Wynik to −1.`;
      }
      return state.result === -1
        ? `Na granicy stoi ${labels[left]}, a nie ${keyLabel}, więc klucza nie ma. Wynik to −1.`
        : `Na granicy stoi ${keyLabel}. Pierwsze wystąpienie klucza ma indeks ${left}.`;
  }
}

export default defineExample({
  title: 'Wyszukiwanie binarne',
  fields: {
    values: defineIntegerListField({
      label: 'Posortowane liczby',
      default: DEFAULT_VALUES,
      min: -99,
      max: 99,
      minLength: 0,
      maxLength: 12,
      sorted: true,
    }),
    key: defineIntegerField({label: 'Klucz x', default: 31, min: -99, max: 99}),
  },
  presets: {
    'Brak klucza': {values: DEFAULT_VALUES, key: 50},
    'Za duży klucz': {values: DEFAULT_VALUES, key: 80},
    'Same równe': {values: [7, 7, 7, 7, 7, 7, 7, 7], key: 7},
  },
  random: (random, {values}) => ({key: random.pick(values)}),
  pseudocode: [
    'l ← 0',
    'r ← n',
    'dopóki l < r wykonuj',
    '  s ← (l + r) div 2',
    '  jeżeli a[s] < x to',
    '    l ← s + 1',
    '  w przeciwnym razie',
    '    r ← s',
    'jeżeli l < n oraz a[l] = x to',
    '  zwróć l',
    'zwróć −1',
  ],
  *run({values, key}): Steps<State> {
    let iterationCount = 0;
    for (const state of binarySearch(values, key)) {
      if (state.action === 'compare') {
        iterationCount++;
      }
      yield {
        state,
        counters: {
          'Obroty pętli': iterationCount,
          Niezbadane: state.right - state.left,
        },
        line: getLines(state),
        message: describeState(state, values, key),
      };
    }
  },
  draw: (state, stage) => drawState(stage.input.values, state),
  legend: {warning: 'środek', muted: 'poza przedziałem', success: 'wynik'},
  programs: {
    parseInput(text) {
      const [count, queryCount, ...numbers] = readNumbers(text);
      return queryCount === 1
        ? {values: numbers.slice(0, count), key: numbers[count]}
        : null;
    },
    formatOutput: state =>
      state.action === 'finish' ? String(state.result) : '',
  },
});
