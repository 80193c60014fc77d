import {drawArrayRows, type CellTone, type Drawing} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {listKnuthGaps, listShellGaps, shellSort, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  startPass: [1],
  takeKey: [3, 4],
  compare: [5, 6],
  shift: [7, 8],
  insert: [9],
  endPass: [1],
};

function describeState(state: State): string {
  const {action, values, gap, keyIndex, holeIndex, key} = state;
  const labels = values.map(value => formatDecimal(value));
  const keyLabel = formatDecimal(key);
  switch (action) {
    case 'startPass':
      return gap > 1
        ? `Odstęp wynosi ${gap}: osobno sortujemy każdą grupę elementów branych co ${gap}.`
        : 'Odstęp wynosi 1: to już zwykłe sortowanie przez wstawianie.';
    case 'takeKey':
      return `Wyjmujemy ${keyLabel} spod indeksu ${keyIndex} i szukamy miejsca dla tej liczby w jej grupie.`;
    case 'compare':
      return values[holeIndex - gap] > key
        ? `${labels[holeIndex - gap]} > ${keyLabel}, więc poprzednik z grupy musi ustąpić.`
        : `${labels[holeIndex - gap]} ≤ ${keyLabel}, więc dalej się nie cofamy.`;
    case 'shift':
      return `Liczba ${labels[holeIndex + gap]} przechodzi spod indeksu ${holeIndex} pod indeks ${holeIndex + gap}.`;
    case 'insert':
      return holeIndex < gap
        ? `Indeks ${holeIndex} to początek grupy, więc tu wpisujemy ${keyLabel}.`
        : `Wpisujemy ${keyLabel} pod indeks ${holeIndex}.`;
    case 'endPass':
      return gap > 1
        ? `Wszystkie grupy są uporządkowane, czyli tablica jest ${gap}-posortowana.`
        : 'Po przebiegu z odstępem 1 cała tablica jest posortowana.';
  }
}

function getTone({action, gap, holeIndex}: State, index: number): CellTone {
  if (action === 'startPass' || action === 'endPass') {
    return action === 'endPass' && gap === 1 && 'success';
  }
  if (index === holeIndex) {
    return action === 'insert' ? 'accent' : {tone: 'neutral', dashed: true};
  }
  if (action === 'compare' && index === holeIndex - gap) {
    return 'warning';
  }
  return index % gap === holeIndex % gap ? 'info' : 'muted';
}

function drawState(state: State): Drawing {
  const {action, values, keyIndex, holeIndex, key} = state;
  const isInLoop = action !== 'startPass' && action !== 'endPass';
  const hasHole = isInLoop && action !== 'insert';
  return drawArrayRows([
    {
      label: 'a',
      values: values.map((value, index) =>
        hasHole && index === holeIndex ? null : value,
      ),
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
  title: 'Sortowanie Shella',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [9, 7, 12, 5, 8, 11, 2, 10, 3, 1, 6, 4],
      min: -99,
      max: 99,
      minLength: 0,
      maxLength: 12,
    }),
    gapSequence: defineChoiceField({
      label: 'Odstępy',
      default: 'knuth',
      options: {knuth: 'Knutha', shell: 'Shella'},
    }),
  },
  presets: {
    Malejące: {values: [12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]},
    'Parzyste odstępy': {
      values: [1, 5, 2, 6, 3, 7, 4, 8],
      gapSequence: 'shell',
    },
    'Ujemne i równe': {values: [3, -2, 3, 0, -5, -2, 3, -5]},
  },
  pseudocode: ({gapSequence}) => [
    gapSequence === 'knuth'
      ? 'dla h = …, 13, 4, 1 wykonuj'
      : 'dla h = ⌊n/2⌋, ⌊n/4⌋, …, 1 wykonuj',
    '  dla i = h, …, n − 1 wykonuj',
    '    x ← a[i]',
    '    j ← i',
    '    dopóki j ≥ h',
    '        oraz a[j − h] > x wykonuj',
    '      a[j] ← a[j − h]',
    '      j ← j − h',
    '    a[j] ← x',
  ],
  *run({values, gapSequence}): Steps<State> {
    const listGaps = gapSequence === 'knuth' ? listKnuthGaps : listShellGaps;
    const counters = {Odstęp: 0, Porównania: 0, Przesunięcia: 0};
    for (const state of shellSort(values, listGaps(values.length))) {
      counters.Odstęp = state.gap;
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
    info: 'bieżąca grupa',
    success: 'wynik',
  },
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({values}) => values.join(' '),
  },
});
