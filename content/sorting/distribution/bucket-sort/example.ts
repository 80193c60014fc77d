import {drawArray, drawGrid, stackVertically, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatCount,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {bucketSort, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  initialize: [1],
  distribute: [3, 4],
  insert: [6],
  collect: [7],
};

function formatValues(values: number[]): string {
  return values.map(value => formatDecimal(value)).join(', ');
}

function describeState(state: State): string {
  const {values, minimum, rangeSize, buckets, bucketIndex, itemIndex} = state;
  if (values.length === 0) {
    return 'Tablica jest pusta, więc kubełki nie są potrzebne.';
  }
  switch (state.action) {
    case 'initialize':
      return `Minimum to m = ${formatDecimal(minimum)}, a maksimum to ${formatDecimal(minimum + rangeSize - 1)}, więc r = ${rangeSize}. Tworzymy ${formatCount(values.length, 'kubełek', 'kubełki', 'kubełków')}.`;
    case 'distribute': {
      const value = buckets[bucketIndex][itemIndex];
      return `Dla x = ${formatDecimal(value)} mamy x − m = ${value - minimum}, więc numer kubełka to (${value - minimum} · ${values.length}) div ${rangeSize} = ${bucketIndex}.`;
    }
    case 'insert': {
      const bucket = buckets[bucketIndex];
      return `W kubełku ${bucketIndex} szukamy miejsca dla liczby ${formatDecimal(bucket[itemIndex])}. Po wstawieniu zawiera on ${formatValues(bucket)}.`;
    }
    case 'collect':
      return `Każdy kubełek jest uporządkowany. Łączymy je od lewej: ${formatValues(values)}.`;
  }
}

function drawBucketColumns({buckets, bucketIndex, itemIndex}: State): Drawing {
  const rowCount = Math.max(1, ...buckets.map(bucket => bucket.length));
  const rows = Array.from({length: rowCount}, (_, row) =>
    buckets.map(bucket => bucket[row] ?? null),
  );
  return drawGrid(rows, {
    columnHeaders: true,
    columnTitle: 'kubełki',
    cellWidth: 36,
    cellHeight: 24,
    tones: (row, column) =>
      row === itemIndex && column === bucketIndex
        ? 'primary'
        : rows[row][column] === null && 'muted',
  });
}

function drawState(state: State): Drawing {
  const {action, values, distributedCount} = state;
  const array = drawArray(values, {
    indexes: false,
    tones: index =>
      action === 'collect' ? 'success' : index < distributedCount && 'muted',
  });
  return values.length === 0
    ? array
    : stackVertically([array, drawBucketColumns(state)]);
}

export default defineExample({
  title: 'Sortowanie kubełkowe',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [57, 23, 89, 52, 10, 74, 28, 55],
      min: -999,
      max: 999,
      minLength: 0,
      maxLength: 8,
      random: random => random.integers(8, 0, 99),
    }),
  },
  presets: {
    'Odstająca wartość': {values: [57, 23, 890, 52, 10, 74, 28, 55]},
    Ujemne: {values: [6, -5, 14, 0]},
    Jednakowe: {values: [7, 7, 7, 7]},
  },
  pseudocode: [
    'utwórz puste kubełki K[0..n − 1]',
    'dla każdego x z a wykonuj',
    '  j ← ((x − m) · n) div r',
    '  dopisz x na koniec K[j]',
    'dla j = 0, …, n − 1 wykonuj',
    '  posortuj K[j] przez wstawianie',
    'a ← połączone K[0], …, K[n − 1]',
  ],
  *run({values}): Steps<State> {
    for (const state of bucketSort(values)) {
      yield {
        state,
        counters: {'Porównania w kubełkach': state.comparisonCount},
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: drawState,
  legend: {primary: 'bieżąca liczba', success: 'wynik'},
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({values}) => values.join(' '),
  },
});
