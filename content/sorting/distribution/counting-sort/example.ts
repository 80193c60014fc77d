import {drawArray, drawArrayRows, stackVertically, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatCount,
  formatDecimal,
  InputError,
  readNumbers,
  type Steps,
} from '@player';
import {countingSort, type State} from './algorithm';

const MAX_KEY_COUNT = 10;

const LINES: Record<State['action'], number[]> = {
  initialize: [1],
  count: [3],
  accumulate: [6],
  write: [8, 9],
  finish: [],
};
const FIRST_POSITION_LINE = 4;

function describeState(state: State): string {
  const {action, minimum, counts, positions, key = 0, outputIndex = 0} = state;
  const label = formatDecimal(minimum + key);
  const position = positions[key] ?? 0;
  switch (action) {
    case 'initialize':
      return `Minimum to m = ${formatDecimal(minimum)}, a maksimum to ${formatDecimal(minimum + counts.length - 1)}, więc zerujemy ${formatCount(counts.length, 'licznik', 'liczniki', 'liczników')}.`;
    case 'count':
      return `Czytamy liczbę ${label}. Jej licznik rośnie do ${counts[key]}.`;
    case 'accumulate':
      return key === 0
        ? `Wartość ${label} jest najmniejsza, więc jej blok zaczyna się od b[0].`
        : `Blok wartości ${label} zaczyna się za poprzednim, pod indeksem ${position - counts[key - 1]} + ${counts[key - 1]} = ${position}.`;
    case 'write':
      return `Liczba ${label} trafia do b[${outputIndex}]. Jej pozycja w tablicy p rośnie do ${position}.`;
    case 'finish':
      return counts.length === 0
        ? 'Tablica jest pusta, więc nie ma czego zliczać.'
        : 'Wszystkie bloki są pełne: tablica b jest posortowana.';
  }
}

function drawState(state: State, values: number[]): Drawing {
  const {action, minimum, counts, positions, output, key} = state;
  return stackVertically(
    [
      drawArray(values, {
        label: 'a',
        indexes: false,
        tones: index => index === state.inputIndex && 'primary',
      }),
      drawArrayRows(
        [
          {label: 'x', values: counts.map((_, index) => minimum + index)},
          {
            label: 'c',
            values: counts,
            tones: index =>
              index === key && action === 'count' ? 'warning' : 'info',
          },
          {
            label: 'p',
            values: positions,
            tones: index =>
              index === key && action !== 'count' ? 'warning' : 'info',
          },
        ],
        {cellHeight: 30, rowGap: 4},
      ),
      drawArray(output, {
        label: 'b',
        tones: index =>
          index === state.outputIndex
            ? 'primary'
            : output[index] !== null && 'success',
      }),
    ],
    {gap: 20},
  );
}

export default defineExample({
  title: 'Sortowanie przez zliczanie',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [2, -1, 0, 2, -1, 3, 2, 0],
      min: -99,
      max: 99,
      minLength: 0,
      maxLength: 10,
      hint: `Do 10 liczb całkowitych od −99 do 99, różniących się najwyżej o ${MAX_KEY_COUNT - 1}.`,
      random: random => random.integers(8, -2, 5),
    }),
  },
  presets: {
    Oceny: {values: [4, 6, 3, 4, 1, 5, 3, 4, 2]},
    Jednakowe: {values: [-7, -7, -7, -7]},
    'Puste liczniki': {values: [9, 0, 9]},
  },
  pseudocode: [
    'wyzeruj c[0..k − 1]',
    'dla każdego x z a wykonuj',
    '  c[x − m] ← c[x − m] + 1',
    'p[0] ← 0',
    'dla j = 1, …, k − 1 wykonuj',
    '  p[j] ← p[j − 1] + c[j − 1]',
    'dla każdego x z a wykonuj',
    '  b[p[x − m]] ← x',
    '  p[x − m] ← p[x − m] + 1',
  ],
  *run({values}): Steps<State> {
    const counters = {Zliczone: 0, Przeniesione: 0};
    for (const state of countingSort(values)) {
      const {action, counts, key} = state;
      if (counts.length > MAX_KEY_COUNT) {
        throw new InputError(
          `Na rysunku mieści się ${MAX_KEY_COUNT} liczników, a potrzeba ${counts.length}. Podaj liczby różniące się najwyżej o ${MAX_KEY_COUNT - 1}.`,
          'values',
        );
      }
      if (action === 'count') {
        counters.Zliczone++;
      } else if (action === 'write') {
        counters.Przeniesione++;
      }
      const isFirstPosition = action === 'accumulate' && key === 0;
      yield {
        state,
        counters,
        line: isFirstPosition ? FIRST_POSITION_LINE : LINES[action],
        message: describeState(state),
      };
    }
  },
  draw: (state, stage) => drawState(state, stage.input.values),
  legend: {primary: 'bieżąca liczba', warning: 'zmieniane', success: 'gotowe'},
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({output}) => output.join(' '),
  },
});
