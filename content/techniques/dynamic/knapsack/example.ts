import {drawGrid, stackVertically, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineRowsField,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_CAPACITY,
  SAMPLE_ITEMS,
  solveKnapsack,
  type Item,
  type State,
} from './algorithm';
import {drawKnapsackTable, getItemName} from './drawing';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  copy: [4, 5],
  compare: [6, 7],
  take: [10, 11],
  skip: [10],
  finish: [12],
};

function describeResult(state: State, items: Item[], value: number): string {
  const {chosenIndexes} = state;
  if (chosenIndexes.length === 0) {
    return 'Żaden przedmiot się nie mieści, więc plecak zostaje pusty.';
  }
  const names = chosenIndexes.map(getItemName).join(', ');
  const weight = chosenIndexes.reduce((sum, i) => sum + items[i].weight, 0);
  return `Najlepszy zestaw to ${names}. Waży ${weight} i jest wart ${value}.`;
}

function describeState(state: State, items: Item[]): string {
  const {action, table, cell} = state;
  const [row, c] = cell;
  const best = table[row][c];
  if (action === 'start') {
    return 'Bez przedmiotów plecak o każdej pojemności jest wart 0.';
  }
  if (action === 'finish') {
    return describeResult(state, items, best);
  }
  const {weight, value} = items[row - 1];
  const name = getItemName(row - 1);
  const previousRow = table[row - 1];
  switch (action) {
    case 'copy':
      return `Przedmiot ${name} waży ${weight}, a pojemność to tylko ${c}. Przepisujemy z góry ${best}.`;
    case 'compare': {
      const remainderValue = previousRow[c - weight];
      return `Przy pojemności ${c} bez przedmiotu ${name} mamy ${previousRow[c]}, a z nim ${remainderValue} + ${value} = ${remainderValue + value}. Wpisujemy ${best}.`;
    }
    case 'take':
      return `${best} ≠ ${previousRow[c]}, więc bierzemy przedmiot ${name}. Zostaje pojemność ${c} − ${weight} = ${c - weight}.`;
    case 'skip':
      return `Wartość ${best} jest też wiersz wyżej, więc przedmiot ${name} nie jest potrzebny.`;
  }
}

function drawItems(state: State, items: Item[]): Drawing {
  const {action, cell, chosenIndexes} = state;
  const currentIndex = action === 'finish' ? null : cell[0] - 1;
  return drawGrid(
    [items.map(({weight}) => weight), items.map(({value}) => value)],
    {
      rowHeaders: ['waga', 'wartość'],
      columnHeaders: items.map((_, index) => getItemName(index)),
      cellHeight: 25,
      tones: (_, index) =>
        chosenIndexes.includes(index)
          ? 'success'
          : index === currentIndex && 'primary',
    },
  );
}

export default defineExample({
  title: 'Pakowanie plecaka',
  fields: {
    items: defineRowsField({
      label: 'Przedmioty',
      columns: {
        weight: {label: 'waga', min: 1, max: 10},
        value: {label: 'wartość', min: 1, max: 19},
      },
      default: SAMPLE_ITEMS,
      maxRows: 5,
      random: random =>
        random.array(4, () => ({
          weight: random.integer(1, 6),
          value: random.integer(1, 19),
        })),
    }),
    capacity: defineIntegerField({
      label: 'Pojemność',
      default: SAMPLE_CAPACITY,
      min: 1,
      max: 10,
      random: random => random.integer(6, 10),
    }),
  },
  presets: {
    'Lekka przynęta': {
      items: [
        {weight: 1, value: 4},
        {weight: 6, value: 18},
      ],
      capacity: 6,
    },
    'Niepełny plecak': {
      items: [
        {weight: 4, value: 5},
        {weight: 3, value: 9},
        {weight: 2, value: 7},
      ],
      capacity: 7,
    },
  },
  pseudocode: [
    'P[0][0..W] ← same zera',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  dla c = 0, 1, …, W wykonuj',
    '    P[i + 1][c] ← P[i][c]',
    '    jeżeli w[i] ≤ c to',
    '      x ← P[i][c − w[i]] + v[i]',
    '      P[i + 1][c] ← max(P[i][c], x)',
    'c ← W',
    'dla i = n − 1, n − 2, …, 0 wykonuj',
    '  jeżeli P[i + 1][c] ≠ P[i][c] to',
    '    wypisz i, c ← c − w[i]',
    'zwróć P[n][W]',
  ],
  *run({items, capacity}): Steps<State> {
    let comparisonCount = 0;
    for (const state of solveKnapsack(items, capacity)) {
      if (state.action === 'compare') {
        comparisonCount++;
      }
      yield {
        state,
        line: LINES[state.action],
        counters: {'Porównania wariantów': comparisonCount},
        message: describeState(state, items),
      };
    }
  },
  draw: (state, {input}) =>
    stackVertically([
      drawItems(state, input.items),
      drawKnapsackTable(state, input, {cellHeight: 28}),
    ]),
  legend: {
    primary: 'obliczane pole',
    warning: 'bez przedmiotu',
    success: 'z przedmiotem',
  },
  programs: {
    parseInput(text) {
      const [count, capacity, ...numbers] = readNumbers(text);
      const items = Array.from({length: count}, (_, i) => ({
        weight: numbers[2 * i],
        value: numbers[2 * i + 1],
      }));
      return {items, capacity};
    },
    formatOutput: ({table, chosenIndexes}, {items, capacity}) =>
      `${table[items.length][capacity]}\n${chosenIndexes.join(' ')}`,
  },
});
