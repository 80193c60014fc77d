import {drawArrayRows, type CellTone, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {insertionSort, maskHole, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  takeKey: [2, 3],
  compare: [4, 5],
  shift: [6, 7],
  insert: [8],
  finish: [],
};

function describeState(state: State): string {
  const {action, values, keyIndex, holeIndex, key} = state;
  const labels = values.map(value => formatDecimal(value));
  const keyLabel = formatDecimal(key);
  switch (action) {
    case 'start':
      return values.length === 0
        ? 'Tablica jest pusta, więc pętla nie wykona się ani razu.'
        : `Liczba ${labels[0]} sama tworzy uporządkowany początek tablicy.`;
    case 'takeKey':
      return `Odkładamy ${keyLabel} do zmiennej x. Pod indeksem ${keyIndex} powstaje luka.`;
    case 'compare':
      return values[holeIndex - 1] > key
        ? `${labels[holeIndex - 1]} > ${keyLabel}, więc sąsiad luki musi ustąpić.`
        : `${labels[holeIndex - 1]} ≤ ${keyLabel}, więc luka jest we właściwym miejscu.`;
    case 'shift':
      return `Przesuwamy ${labels[holeIndex + 1]} w prawo. Luka jest teraz pod indeksem ${holeIndex}.`;
    case 'insert':
      return holeIndex === 0
        ? `Luka doszła do brzegu, więc ${keyLabel} trafia na początek tablicy.`
        : `Wpisujemy ${keyLabel} w lukę. Elementy od a[0] do a[${keyIndex}] są uporządkowane.`;
    case 'finish':
      return 'Nie zostało nic do wstawienia, więc tablica jest posortowana.';
  }
}

function getTone(
  {action, keyIndex, holeIndex}: State,
  index: number,
): CellTone {
  if (action === 'finish') {
    return 'success';
  }
  if (action !== 'start' && index === holeIndex) {
    return action === 'insert' ? 'accent' : {tone: 'neutral', dashed: true};
  }
  if (action === 'compare' && index === holeIndex - 1) {
    return 'warning';
  }
  return index <= keyIndex && 'info';
}

function drawState(state: State): Drawing {
  const {action, values, keyIndex, holeIndex, key} = state;
  const isInLoop = action !== 'start' && action !== 'finish';
  const hasHole = isInLoop && action !== 'insert';
  return drawArrayRows([
    {
      label: 'a',
      values: hasHole ? maskHole(state) : values,
      indexes: true,
      tones: index => getTone(state, index),
      pointers: [
        isInLoop && {index: holeIndex, label: 'j', side: 'top'},
        isInLoop && {index: keyIndex, label: 'i', side: 'top'},
      ],
    },
    {
      label: 'x',
      values: [hasHole ? key : null],
      offset: holeIndex,
      tone: hasHole ? 'accent' : {tone: 'neutral', dashed: true},
    },
  ]);
}

export default defineExample({
  title: 'Sortowanie przez wstawianie',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [6, 3, 8, 9, 4, 7],
      min: -99,
      max: 99,
      minLength: 0,
      maxLength: 10,
    }),
  },
  presets: {
    'Prawie posortowane': {values: [2, 1, 4, 3, 6, 5, 8, 7]},
    Malejące: {values: [6, 5, 4, 3, 2, 1]},
    'Ujemne i równe': {values: [2, -3, 2, 0, -3, 2]},
  },
  pseudocode: [
    'dla i = 1, …, n − 1 wykonuj',
    '  x ← a[i]',
    '  j ← i',
    '  dopóki j > 0',
    '      oraz a[j − 1] > x wykonuj',
    '    a[j] ← a[j − 1]',
    '    j ← j − 1',
    '  a[j] ← x',
  ],
  *run({values}): Steps<State> {
    const counters = {Porównania: 0, Przesunięcia: 0};
    for (const state of insertionSort(values)) {
      if (state.action === 'compare') {
        counters.Porównania++;
      } else if (state.action === 'shift') {
        counters.Przesunięcia++;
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
  legend: {
    accent: 'wstawiana',
    warning: 'porównywana',
    info: 'uporządkowane',
    success: 'wynik',
  },
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({values}) => values.join(' '),
  },
});
