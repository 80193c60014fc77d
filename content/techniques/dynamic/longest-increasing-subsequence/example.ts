import {
  addTitle,
  drawArrayRows,
  stackVertically,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {SAMPLE_VALUES, findLongestIncreasing, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  search: [3],
  append: [4, 5, 6],
  replace: [4, 5],
  restore: [8, 9, 10],
  finish: [11],
};

const ROW_WIDTH = 284;
const MAX_CELL_WIDTH = 36;

function describeState(state: State, values: number[]): string {
  const {action, index, position, tailIndexes, resultIndexes} = state;
  const formatElement = (i: number) => `a[${i}] = ${formatDecimal(values[i])}`;
  const value = formatDecimal(values[index]);
  const predecessor = state.previous[index] ?? null;
  const predecessorSentence =
    predecessor === null
      ? 'Ten element nie ma poprzednika.'
      : `Poprzednikiem jest ${formatElement(predecessor)}.`;
  switch (action) {
    case 'start':
      return 'Nie znamy jeszcze żadnego podciągu, więc tablica końcówek jest pusta.';
    case 'search':
      return position === tailIndexes.length
        ? `Nie ma końcówki większej lub równej ${value}, więc trafiamy na wolne pole k = ${position}.`
        : `Pierwsza końcówka większa lub równa ${value} to t[${position}] = ${formatDecimal(values[tailIndexes[position]])}.`;
    case 'append':
      return `Liczba ${value} kończy pierwszy podciąg długości ${position + 1}. ${predecessorSentence}`;
    case 'replace':
      return `Końcówką dla długości ${position + 1} zostaje ${formatElement(index)}. ${predecessorSentence}`;
    case 'restore':
      return `Dopisujemy ${formatElement(index)} na początek wyniku. ${predecessorSentence}`;
    case 'finish':
      return `Najdłuższy podciąg rosnący ma długość ${resultIndexes.length}. Jest nim ${resultIndexes.map(i => formatDecimal(values[i])).join(', ')}.`;
  }
}

function drawState(state: State, values: number[]): Drawing {
  const {action, index, position, tailIndexes, previous, resultIndexes} = state;
  const isScanning = ['search', 'append', 'replace'].includes(action);
  const getElementTone = (i: number): CellTone =>
    resultIndexes.includes(i)
      ? 'success'
      : isScanning && i === index && 'primary';
  const getTailTone = (k: number): CellTone =>
    isScanning &&
    k === position &&
    (action === 'search' ? 'warning' : 'primary');
  // A fixed cell width keeps the layout still while the rows are filled.
  const options = {
    cellWidth: Math.min(MAX_CELL_WIDTH, Math.floor(ROW_WIDTH / values.length)),
    cellHeight: 32,
    rowGap: 4,
  };
  const elementRows = drawArrayRows(
    [
      {label: 'a', values, indexes: true, tones: getElementTone},
      {
        label: 'p',
        values: values.map((_, i) =>
          i < previous.length ? (previous[i] ?? '–') : null,
        ),
        tones: getElementTone,
      },
    ],
    options,
  );
  const tailRows = drawArrayRows(
    [
      {
        label: 't',
        values: values.map((_, k) =>
          k < tailIndexes.length ? values[tailIndexes[k]] : null,
        ),
        indexes: true,
        tones: getTailTone,
      },
      {
        label: 'e',
        values: values.map((_, k) => tailIndexes[k] ?? null),
        tones: getTailTone,
      },
    ],
    options,
  );
  return stackVertically([
    addTitle(elementRows, 'liczby i indeksy poprzedników'),
    addTitle(tailRows, 'końcówki i ich indeksy'),
  ]);
}

export default defineExample({
  title: 'Tablica końcówek',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: SAMPLE_VALUES,
      min: -99,
      max: 99,
      maxLength: 10,
      random: random => random.integers(10, 1, 30),
    }),
  },
  presets: {
    Malejący: {values: [9, 7, 5, 3, 1]},
    'Z powtórzeniami': {values: [2, 2, 5, 5, 3, 3, 6]},
    'Końcówki to nie podciąg': {values: [5, 6, 7, 8, 1, 2]},
  },
  pseudocode: [
    'm ← 0',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  k ← ile końcówek jest < a[i]',
    '  t[k] ← a[i], e[k] ← i',
    '  p[i] ← e[k − 1]  // brak dla k = 0',
    '  m ← max(m, k + 1)',
    'i ← e[m − 1]',
    'dopóki i ≠ brak wykonuj',
    '  dopisz a[i] na początek wyniku',
    '  i ← p[i]',
    'zwróć wynik',
  ],
  *run({values}): Steps<State> {
    for (const state of findLongestIncreasing(values)) {
      yield {
        state,
        line: LINES[state.action],
        counters: {
          'Długość m': state.tailIndexes.length,
          Porównania: state.comparisonCount,
        },
        message: describeState(state, values),
      };
    }
  },
  draw: (state, stage) => drawState(state, stage.input.values),
  legend: {
    primary: 'bieżący element',
    warning: 'znaleziona pozycja',
    success: 'wynik',
  },
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({resultIndexes}, {values}) =>
      `${resultIndexes.length}\n${resultIndexes.map(i => values[i]).join(' ')}`,
  },
});
