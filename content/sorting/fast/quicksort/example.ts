import {drawBars, type Drawing, type Tone} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {quicksort, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  baseCase: [2],
  choosePivot: [3, 4],
  skipLeft: [6, 7],
  stopLeft: [6],
  skipRight: [8, 9],
  stopRight: [8],
  swap: [11, 12],
  split: [10, 13, 14],
};
const COMPARISONS: State['action'][] = [
  'skipLeft',
  'stopLeft',
  'skipRight',
  'stopRight',
];

function describeState(state: State): string {
  const {action, values, left, right, i, j} = state;
  if (values.length === 0) {
    return 'Tablica jest pusta, więc nie ma czego dzielić.';
  }
  const labels = values.map(value => formatDecimal(value));
  const pivot = formatDecimal(state.pivot);
  switch (action) {
    case 'choosePivot':
      return `Dzielimy fragment a[${left}..${right}]. Element osiowy z jego środka to x = ${pivot}.`;
    case 'skipLeft':
      return `${labels[i]} < ${pivot}, więc lewy indeks idzie dalej.`;
    case 'stopLeft':
      return `${labels[i]} ≥ ${pivot}, więc lewy indeks się zatrzymuje.`;
    case 'skipRight':
      return `${labels[j]} > ${pivot}, więc prawy indeks idzie dalej.`;
    case 'stopRight':
      return `${labels[j]} ≤ ${pivot}, więc prawy indeks się zatrzymuje.`;
    case 'swap':
      return `Zamieniamy: ${labels[i]} trafia do lewej części, a ${labels[j]} do prawej.`;
    case 'split':
      return `Indeksy się ${i === j ? 'spotkały' : 'minęły'}. Osobno posortujemy a[${left}..${j}] oraz a[${j + 1}..${right}].`;
    case 'baseCase':
      return right === values.length - 1
        ? `Została tylko liczba ${labels[left]}, więc tablica jest posortowana.`
        : `Fragment ma jeden element, więc liczba ${labels[left]} stoi na swoim miejscu.`;
  }
}

function getTone(state: State, index: number): Tone {
  const {action, values, left, right, pivot, i, j} = state;
  if (index > right) {
    return 'muted';
  }
  // Left parts are sorted first, so everything before `left` is final.
  if (index < left || action === 'baseCase') {
    return 'success';
  }
  if (values[index] === pivot) {
    return 'accent';
  }
  return index === i || index === j ? 'primary' : 'neutral';
}

function drawState(state: State): Drawing {
  const {action, values, left, right, pivot, i, j} = state;
  const tones = values.map((_, index) => getTone(state, index));
  if (action === 'baseCase') {
    return drawBars(values, {tones});
  }
  return drawBars(values, {
    tones,
    guides: [{value: pivot, label: 'x'}],
    pointers: [
      {index: i, label: 'i'},
      {index: j, label: 'j'},
    ],
    ranges:
      action === 'split'
        ? [
            {from: left, to: j},
            {from: j + 1, to: right},
          ]
        : [{from: left, to: right}],
  });
}

export default defineExample({
  title: 'Sortowanie szybkie',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [7, 2, 4, 5, 9, 1, 8, 3],
      min: -99,
      max: 99,
      minLength: 0,
      maxLength: 10,
    }),
  },
  presets: {
    Posortowane: {values: [1, 2, 3, 4, 5, 6, 7, 8]},
    Jednakowe: {values: [4, 4, 4, 4, 4, 4, 4, 4]},
    'Najgorszy przypadek': {values: [2, 4, 6, 7, 1, 5, 3]},
  },
  pseudocode: [
    'funkcja sortuj(l, r)',
    '  jeżeli l < r to',
    '    x ← a[(l + r) div 2]',
    '    i ← l, j ← r',
    '    dopóki prawda wykonuj',
    '      dopóki a[i] < x wykonuj',
    '        i ← i + 1',
    '      dopóki a[j] > x wykonuj',
    '        j ← j − 1',
    '      jeżeli i ≥ j to przerwij',
    '      zamień a[i] z a[j]',
    '      i ← i + 1, j ← j − 1',
    '    sortuj(l, j)',
    '    sortuj(j + 1, r)',
  ],
  *run({values}): Steps<State> {
    const counters = {Porównania: 0, Zamiany: 0};
    for (const state of quicksort(values)) {
      if (COMPARISONS.includes(state.action)) {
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
  legend: {
    accent: 'równe x',
    primary: 'a[i] oraz a[j]',
    success: 'gotowe',
  },
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({values}) => values.join(' '),
  },
});
