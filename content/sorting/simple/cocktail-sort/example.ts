import {drawBars, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {cocktailSort, isFinalIndex, type State} from './algorithm';

function getLines({action, direction}: State): number[] {
  const isForward = direction === 'forward';
  switch (action) {
    case 'start':
      return [1, 2];
    case 'compare':
      return isForward ? [6] : [11];
    case 'swap':
      return isForward ? [7, 8] : [12, 13];
    case 'endPass':
      return isForward ? [9] : [14];
    case 'finish':
      return [3];
  }
}

function describePassEnd({direction, left, right}: State): string {
  if (left === right) {
    return `Koniec przebiegu: granice spotykają się na indeksie ${left}.`;
  }
  return direction === 'forward'
    ? `Ostatnia zamiana była przy i = ${right}. Tam stawiamy prawą granicę i zawracamy w lewo.`
    : `Ostatnia zamiana była przy i = ${left}. Tam stawiamy lewą granicę i zawracamy w prawo.`;
}

function describeState(state: State): string {
  const {action, direction, values, left, right} = state;
  const [first, second] = state.pair;
  const labels = values.map(value => formatDecimal(value));
  switch (action) {
    case 'start':
      return `Granice obejmują całą tablicę: ℓ = 0, r = ${formatDecimal(right)}.`;
    case 'compare':
      return values[first] > values[second]
        ? `${labels[first]} > ${labels[second]}, więc tych sąsiadów trzeba zamienić.`
        : `${labels[first]} ≤ ${labels[second]}, więc ta para zostaje bez zmian.`;
    case 'swap':
      return direction === 'forward'
        ? `Liczba ${labels[second]} mija ${labels[first]} w drodze w prawo. Zapamiętujemy p = ${first}.`
        : `Liczba ${labels[first]} mija ${labels[second]} w drodze w lewo. Zapamiętujemy p = ${second}.`;
    case 'endPass':
      return describePassEnd(state);
    case 'finish':
      return `Dla ℓ = ${left} i r = ${formatDecimal(right)} nie ma pary do porównania. Tablica jest posortowana.`;
  }
}

function drawState(state: State): Drawing {
  const {action, direction, values, left, right, pair} = state;
  const pairTone = action === 'swap' ? 'primary' : 'warning';
  const loopPointer =
    direction === 'forward'
      ? {index: pair[0], label: 'i →'}
      : {index: pair[1], label: '← i'};
  return drawBars(values, {
    tones: index =>
      pair.includes(index) ? pairTone : isFinalIndex(state, index) && 'success',
    pointers: [
      {index: left, label: 'ℓ'},
      {index: right, label: 'r'},
      pair.length > 0 && loopPointer,
    ],
  });
}

export default defineExample({
  title: 'Sortowanie koktajlowe',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [5, 3, 6, 7, 4, 1, 8, 9],
      min: -99,
      max: 99,
      minLength: 0,
      maxLength: 12,
    }),
  },
  presets: {
    'Jeden żółw': {values: [2, 3, 4, 5, 6, 7, 8, 1]},
    'Zamienione połowy': {values: [5, 6, 7, 8, 1, 2, 3, 4]},
    Jednakowe: {values: [4, 4, 4, 4, 4, 4]},
  },
  pseudocode: [
    'l ← 0',
    'r ← n − 1',
    'dopóki l < r wykonuj',
    '  p ← l',
    '  dla i = l, …, r − 1 wykonuj',
    '    jeżeli a[i] > a[i + 1] to',
    '      zamień a[i] z a[i + 1]',
    '      p ← i',
    '  r ← p',
    '  dla i = r, r − 1, …, l + 1 wykonuj',
    '    jeżeli a[i − 1] > a[i] to',
    '      zamień a[i − 1] z a[i]',
    '      p ← i',
    '  l ← p',
  ],
  *run({values}): Steps<State> {
    const counters = {Porównania: 0, Zamiany: 0};
    for (const state of cocktailSort(values)) {
      if (state.action === 'compare') {
        counters.Porównania++;
      } else if (state.action === 'swap') {
        counters.Zamiany++;
      }
      yield {
        state,
        counters,
        line: getLines(state),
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
