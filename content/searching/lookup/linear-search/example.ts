import {drawArray, type CellTone, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  defineToggleField,
  formatDecimal,
  readNumbers,
  type InputOf,
  type Steps,
} from '@player';
import {linearSearch, sentinelSearch, type State} from './algorithm';

const fields = {
  values: defineIntegerListField({
    label: 'Liczby',
    default: [14, 3, 27, 8, 19, 8, 5],
    min: -99,
    max: 99,
    minLength: 0,
    maxLength: 11,
  }),
  key: defineIntegerField({label: 'Klucz x', default: 8, min: -99, max: 99}),
  hasSentinel: defineToggleField({label: 'Z wartownikiem', default: false}),
};

type Input = InputOf<typeof fields>;

const PLAIN_VARIANT = {
  search: linearSearch,
  pseudocode: [
    'i ← 0',
    'dopóki i < n wykonuj',
    '  jeżeli a[i] = x to',
    '    zwróć i',
    '  i ← i + 1',
    'zwróć −1',
  ],
  lines: {start: 1, checkIndex: 2, compare: 3, found: 4, absent: 6},
};

const SENTINEL_VARIANT = {
  search: sentinelSearch,
  pseudocode: [
    'a[n] ← x',
    'i ← 0',
    'dopóki a[i] ≠ x wykonuj',
    '  i ← i + 1',
    'jeżeli i < n to',
    '  zwróć i',
    'zwróć −1',
  ],
  lines: {start: [1, 2], checkIndex: 5, compare: 3, found: 6, absent: 7},
};

function getVariant({hasSentinel}: Input) {
  return hasSentinel ? SENTINEL_VARIANT : PLAIN_VARIANT;
}

function describeState(
  {action, index}: State,
  {values, key, hasSentinel}: Input,
): string {
  const keyLabel = formatDecimal(key);
  const isInRange = index < values.length;
  const value = isInRange ? values[index] : key;
  switch (action) {
    case 'start':
      return hasSentinel
        ? `Wpisujemy klucz ${keyLabel} jako wartownika do a[${values.length}] i zaczynamy od indeksu 0.`
        : `Szukamy klucza ${keyLabel}, zaczynając od indeksu 0.`;
    case 'checkIndex':
      return isInRange
        ? `Indeks ${index} jest mniejszy od n = ${values.length}, więc wskazuje element danych.`
        : `Indeks jest równy n = ${values.length}, więc dane się skończyły.`;
    case 'compare':
      return value === key
        ? `a[${index}] = ${keyLabel}, czyli tyle, ile klucz. Pętla się zatrzymuje.`
        : `${formatDecimal(value)} ≠ ${keyLabel}, więc przechodzimy do następnej komórki.`;
    case 'finish':
      return isInRange
        ? `Pierwsze wystąpienie klucza ${keyLabel} ma indeks ${index}.`
        : `Klucza ${keyLabel} nie ma wśród danych, więc wynikiem jest −1.`;
  }
}

function drawState(
  {action, index}: State,
  {values, key, hasSentinel}: Input,
): Drawing {
  function getTone(cell: number): CellTone {
    if (cell === index && action === 'compare') {
      return 'warning';
    }
    if (cell === values.length) {
      return 'accent';
    }
    if (cell === index && action === 'finish') {
      return 'success';
    }
    return cell < index && 'muted';
  }
  return drawArray(hasSentinel ? [...values, key] : values, {
    tones: getTone,
    pointers: [{index, label: 'i'}],
    maxWidth: 290,
  });
}

export default defineExample({
  title: 'Wyszukiwanie liniowe',
  fields,
  presets: {
    'Brak klucza': {
      values: [14, 3, 27, 8, 19, 8, 5],
      key: 10,
      hasSentinel: false,
    },
    'Aż do wartownika': {
      values: [14, 3, 27, 8, 19, 8, 5],
      key: 10,
      hasSentinel: true,
    },
  },
  random: (random, {values}) => ({key: random.pick(values)}),
  pseudocode: input => getVariant(input).pseudocode,
  *run(input): Steps<State> {
    const {search, lines} = getVariant(input);
    const counters = {'Porównania indeksu': 0, 'Porównania z kluczem': 0};
    for (const state of search(input.values, input.key)) {
      if (state.action === 'checkIndex') {
        counters['Porównania indeksu']++;
      } else if (state.action === 'compare') {
        counters['Porównania z kluczem']++;
      }
      const outcome = state.index < input.values.length ? 'found' : 'absent';
      yield {
        state,
        counters,
        line: lines[state.action === 'finish' ? outcome : state.action],
        message: describeState(state, input),
      };
    }
  },
  draw: (state, stage) => drawState(state, stage.input),
  legend: {
    warning: 'porównywany',
    muted: 'odrzucony',
    success: 'znaleziony',
    accent: 'wartownik',
  },
  programs: {
    parseInput(text) {
      const [count, ...numbers] = readNumbers(text);
      return {values: numbers.slice(0, count), key: numbers[count]};
    },
    formatOutput({index}, {values}) {
      const result = index < values.length ? index : -1;
      return `${result}\n${result}`;
    },
  },
});
