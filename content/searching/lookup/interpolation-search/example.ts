import {drawBars} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {interpolationSearch, isProbe, type State} from './algorithm';
import {getHighlights} from './getHighlights';

const DEFAULT_VALUES = [10, 13, 18, 24, 29, 35, 41, 52, 63, 71, 82, 90];

interface Description {
  line: number | number[];
  message: string;
}

function describeComparison(
  probe: number,
  value: number,
  key: number,
): Description {
  const valueLabel = formatDecimal(value);
  const keyLabel = formatDecimal(key);
  if (value < key) {
    return {
      line: 8,
      message: `${valueLabel} < ${keyLabel}, więc zostaje część na prawo od indeksu ${probe}.`,
    };
  }
  if (value > key) {
    return {
      line: 9,
      message: `${valueLabel} > ${keyLabel}, więc zostaje część na lewo od indeksu ${probe}.`,
    };
  }
  return {
    line: [7, 9],
    message: `Trafienie: a[${probe}] = ${keyLabel}. Zapamiętujemy indeks i szukamy wcześniejszej kopii.`,
  };
}

function describeState(
  {action, left, right, probe, found}: State,
  values: number[],
  key: number,
): Description {
  const keyLabel = formatDecimal(key);
  switch (action) {
    case 'start':
      return {line: 1, message: `Szukamy klucza ${keyLabel} w całej tablicy.`};
    case 'interpolate':
      return {
        line: 6,
        message: `Z proporcji wychodzi s = ${left} + (${key - values[left]} · ${right - left}) div ${values[right] - values[left]} = ${probe}.`,
      };
    case 'bisect':
      return {
        line: 6,
        message: `Fragment kończy się dwiema kopiami klucza ${keyLabel}, więc wybieramy środek: s = ${probe}.`,
      };
    case 'narrow':
      return describeComparison(probe, values[probe], key);
    case 'matchLeft':
      return {
        line: 5,
        message: `Fragment zaczyna się od klucza ${keyLabel}, więc wynikiem jest indeks ${left}.`,
      };
    case 'finish': {
      const result =
        found === -1
          ? 'Trafienia nie było, więc wynik to −1.'
          : `Wynikiem jest zapamiętany indeks ${found}.`;
      return left > right
        ? {line: 10, message: `Fragment jest pusty. ${result}`}
        : {
            line: [3, 4, 10],
            message: `Klucz ${keyLabel} leży poza zakresem wartości fragmentu a[${left}..${right}]. ${result}`,
          };
    }
  }
}

export default defineExample({
  title: 'Wyszukiwanie interpolacyjne',
  fields: {
    values: defineIntegerListField({
      label: 'Posortowane liczby',
      default: DEFAULT_VALUES,
      min: -99,
      max: 99,
      maxLength: 12,
      sorted: true,
    }),
    key: defineIntegerField({label: 'Klucz x', default: 52, min: -99, max: 99}),
  },
  presets: {
    'Brak klucza': {values: DEFAULT_VALUES, key: 60},
    'Odstająca wartość': {values: [1, 2, 3, 4, 5, 6, 7, 8, 9, 99], key: 9},
    'Równe klucze': {values: [10, 20, 50, 50, 50, 50, 50, 50, 50, 50], key: 50},
  },
  random: (random, {values}) => ({key: random.pick(values)}),
  pseudocode: [
    'l ← 0, r ← n − 1, wynik ← −1',
    'dopóki l ≤ r wykonuj',
    '  jeżeli x < a[l] lub x > a[r] to',
    '    przerwij',
    '  jeżeli a[l] = x to zwróć l',
    '  s ← oszacuj(a, l, r, x)',
    '  jeżeli a[s] = x to wynik ← s',
    '  jeżeli a[s] < x to l ← s + 1',
    '  w przeciwnym razie r ← s − 1',
    'zwróć wynik',
  ],
  *run({values, key}): Steps<State> {
    const counters = {Próby: 0};
    for (const state of interpolationSearch(values, key)) {
      if (isProbe(state)) {
        counters.Próby++;
      }
      yield {state, counters, ...describeState(state, values, key)};
    }
  },
  draw: (state, {input}) =>
    drawBars(input.values, {
      ...getHighlights(state),
      indexes: true,
      guides: [{value: input.key, label: 'x', tone: 'accent'}],
    }),
  legend: {warning: 'próba', muted: 'odrzucone', success: 'trafienie'},
  programs: {
    parseInput(text) {
      const [count, queryCount, ...numbers] = readNumbers(text);
      return queryCount === 1
        ? {values: numbers.slice(0, count), key: numbers[count]}
        : null;
    },
    formatOutput: ({found}) => String(found),
  },
});
