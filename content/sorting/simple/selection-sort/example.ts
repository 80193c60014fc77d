import {drawBars, type CellTone, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {isPassEnd, selectionSort, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  startPass: [1, 2],
  compare: [4],
  updateMinimum: [5],
  swap: [7],
  skipSwap: [6],
  finish: [],
};

function describeState(state: State): string {
  const {action, values, targetIndex, minIndex, scanIndex} = state;
  const labels = values.map(value => formatDecimal(value));
  switch (action) {
    case 'startPass':
      return `Szukamy liczby, która stanie pod indeksem ${targetIndex}. Pierwszym kandydatem jest ${labels[minIndex]}.`;
    case 'compare':
      return values[scanIndex] < values[minIndex]
        ? `${labels[scanIndex]} < ${labels[minIndex]}, więc mamy liczbę mniejszą od kandydata.`
        : `${labels[scanIndex]} ≥ ${labels[minIndex]}, więc kandydat się nie zmienia.`;
    case 'updateMinimum':
      return `Nowym kandydatem jest ${labels[minIndex]}. Zapamiętujemy indeks m = ${minIndex}.`;
    case 'swap':
      return `Minimum to ${labels[targetIndex]}. Trafia pod indeks ${targetIndex}, a wyparta liczba ${labels[minIndex]} pod indeks ${minIndex}.`;
    case 'skipSwap':
      return `Minimum to ${labels[targetIndex]}. Stoi już pod indeksem ${targetIndex}, więc zamiana jest zbędna.`;
    case 'finish':
      return values.length === 0
        ? 'Tablica jest pusta, więc nie ma z czego wybierać.'
        : `Na końcu została liczba ${labels[targetIndex]}, której nie trzeba już wybierać. Tablica jest posortowana.`;
  }
}

function getTone(state: State, index: number): CellTone {
  const {action, targetIndex, minIndex, scanIndex} = state;
  if (action === 'finish' || index < targetIndex) {
    return 'success';
  }
  if (isPassEnd(state)) {
    return index === targetIndex && 'success';
  }
  return index === minIndex ? 'accent' : index === scanIndex && 'warning';
}

function drawState(state: State): Drawing {
  const {action, values, targetIndex, minIndex, scanIndex} = state;
  const isRunning = action !== 'finish';
  const isScanning = action === 'compare' || action === 'updateMinimum';
  return drawBars(values, {
    tones: index => getTone(state, index),
    pointers: [
      isRunning && {index: targetIndex, label: 'i'},
      isRunning && {index: minIndex, label: 'm', tone: 'accent'},
      isScanning && {index: scanIndex, label: 'j', tone: 'warning'},
    ],
    arcs: [action === 'swap' && {from: targetIndex, to: minIndex, swap: true}],
  });
}

export default defineExample({
  title: 'Sortowanie przez wybieranie',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [8, 5, 2, 9, 4, 7],
      min: -99,
      max: 99,
      minLength: 0,
      maxLength: 12,
    }),
  },
  presets: {
    Posortowane: {values: [1, 2, 3, 4, 5, 6]},
    Malejące: {values: [6, 5, 4, 3, 2, 1]},
    'Najwięcej zamian': {values: [2, 3, 4, 5, 6, 1]},
  },
  pseudocode: [
    'dla i = 0, …, n − 2 wykonuj',
    '  m ← i',
    '  dla j = i + 1, …, n − 1 wykonuj',
    '    jeżeli a[j] < a[m] to',
    '      m ← j',
    '  jeżeli m ≠ i to',
    '    zamień a[i] z a[m]',
  ],
  *run({values}): Steps<State> {
    const counters = {Porównania: 0, Zamiany: 0};
    for (const state of selectionSort(values)) {
      if (state.action === 'compare') {
        counters.Porównania++;
      } else if (state.action === 'swap') {
        counters.Zamiany++;
      }
      yield {
        state,
        counters,
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: drawState,
  legend: {accent: 'kandydat', warning: 'sprawdzana', success: 'gotowe'},
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({values}) => values.join(' '),
  },
});
