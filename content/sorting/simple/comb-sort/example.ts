import {drawBars, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatCount,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {combSort, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  startPass: [3, 4],
  compare: [6],
  swap: [7, 8],
  endPass: [9],
  finish: [9],
};

function describeState({action, values, gap, pair: [i, j]}: State): string {
  const labels = values.map(value => formatDecimal(value));
  const pairCount = Math.max(0, values.length - gap);
  switch (action) {
    case 'startPass':
      return `Odstęp wynosi ${gap}, więc ten przebieg porówna ${formatCount(pairCount, 'parę', 'pary', 'par')}.`;
    case 'compare':
      return values[i] > values[j]
        ? `${labels[i]} > ${labels[j]}, więc a[${i}] i a[${j}] stoją w złej kolejności.`
        : `${labels[i]} ≤ ${labels[j]}, więc a[${i}] i a[${j}] zostają na miejscach.`;
    case 'swap':
      return `Zamieniamy: ${labels[i]} przenosi się o ${formatCount(gap, 'miejsce', 'miejsca', 'miejsc')} w lewo, a ${labels[j]} o tyle samo w prawo.`;
    case 'endPass':
      return gap > 1
        ? `Koniec przebiegu z odstępem ${gap}. Pora na gęstszy grzebień.`
        : 'Odstęp wynosi już 1, ale była zamiana, więc powtarzamy przebieg.';
    case 'finish':
      return 'Przebieg z odstępem 1 niczego nie zamienił, więc tablica jest posortowana.';
  }
}

function drawState({action, values, gap, pair}: State): Drawing {
  const [from, to] = pair;
  const hasPair = pair.length > 0;
  const pairTone = action === 'swap' ? 'primary' : 'warning';
  return drawBars(values, {
    tones: index =>
      pair.includes(index) ? pairTone : action === 'finish' && 'success',
    pointers: [
      hasPair && {index: from, label: 'i'},
      hasPair && {index: to, label: `i + ${gap}`},
    ],
  });
}

export default defineExample({
  title: 'Sortowanie grzebieniowe',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [8, 4, 9, 3, 7, 5, 2, 1],
      min: -99,
      max: 99,
      minLength: 0,
      maxLength: 12,
    }),
  },
  presets: {
    'Najmniejsza na końcu': {values: [2, 3, 4, 5, 6, 7, 8, 9, 10, 1]},
    'Dłuższa końcówka': {values: [3, 1, 4, 5, 6, 7, 2]},
    Jednakowe: {values: [4, 4, 4, 4, 4, 4]},
  },
  pseudocode: [
    'h ← n',
    'powtarzaj',
    '  h ← max(1, (10 · h) div 13)',
    '  zamiana ← fałsz',
    '  dla i = 0, …, n − 1 − h wykonuj',
    '    jeżeli a[i] > a[i + h] to',
    '      zamień a[i] z a[i + h]',
    '      zamiana ← prawda',
    'aż h = 1 oraz zamiana = fałsz',
  ],
  *run({values}): Steps<State> {
    const counters = {Odstęp: 0, Porównania: 0, Zamiany: 0};
    for (const state of combSort(values)) {
      counters.Odstęp = state.gap;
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
  legend: {warning: 'porównywane', primary: 'zamienione', success: 'wynik'},
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({values}) => values.join(' '),
  },
});
