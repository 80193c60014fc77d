import {drawBars, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {bubbleSort, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  startPass: [1, 2],
  compare: [4],
  swap: [5, 6],
  endPass: [7],
  exitEarly: [8],
  finish: [],
};

function describeState({action, values, last, pair: [i, j]}: State): string {
  const labels = values.map(value => formatDecimal(value));
  switch (action) {
    case 'startPass':
      return `Przebieg ${values.length - last} porówna sąsiednie elementy od a[0] do a[${last}].`;
    case 'compare':
      return values[i] > values[j]
        ? `${labels[i]} > ${labels[j]}, więc ta para stoi w złej kolejności.`
        : `${labels[i]} ≤ ${labels[j]}, więc tej pary nie zamieniamy.`;
    case 'swap':
      return `Zamieniamy: ${labels[j]} idzie w prawo, a ${labels[i]} w lewo.`;
    case 'endPass':
      return `Koniec przebiegu: liczba ${labels[last + 1]} stoi już na swoim miejscu.`;
    case 'exitEarly':
      return 'W tym przebiegu nie było zamiany, więc tablica jest posortowana.';
    case 'finish':
      return values.length === 0
        ? 'Tablica jest pusta, więc nie ma czego sortować.'
        : `Została tylko liczba ${labels[0]}, więc tablica jest posortowana.`;
  }
}

function drawState({action, values, last, pair}: State): Drawing {
  const pairTone = action === 'swap' ? 'primary' : 'warning';
  return drawBars(values, {
    tones: index =>
      pair.includes(index) ? pairTone : index > last && 'success',
    pointers: [
      pair.length > 0 && {index: pair[0], label: 'i'},
      last >= 0 && {index: last, label: 'k'},
    ],
  });
}

export default defineExample({
  title: 'Sortowanie bąbelkowe',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [5, 2, 9, 1, 7, 4],
      min: -99,
      max: 99,
      minLength: 0,
      maxLength: 12,
    }),
  },
  presets: {
    Posortowane: {values: [1, 2, 3, 4, 5, 6]},
    Malejące: {values: [6, 5, 4, 3, 2, 1]},
    'Najmniejsza na końcu': {values: [2, 3, 4, 5, 6, 1]},
  },
  pseudocode: [
    'dla k = n − 1, n − 2, …, 1 wykonuj',
    '  zamiana ← fałsz',
    '  dla i = 0, …, k − 1 wykonuj',
    '    jeżeli a[i] > a[i + 1] to',
    '      zamień a[i] z a[i + 1]',
    '      zamiana ← prawda',
    '  jeżeli zamiana = fałsz to',
    '    przerwij',
  ],
  *run({values}): Steps<State> {
    const counters = {Porównania: 0, Zamiany: 0};
    for (const state of bubbleSort(values)) {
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
  legend: {warning: 'porównywane', primary: 'zamienione', success: 'gotowe'},
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({values}) => values.join(' '),
  },
});
