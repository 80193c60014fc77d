import {drawBars, type Drawing, type Tone} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {findMinMax, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  initializeFromPair: [2, 3],
  initializeFromElement: [5, 6],
  orderPair: [8],
  updateMin: [9],
  keepMin: [9],
  updateMax: [10],
  keepMax: [10],
  finish: [12],
};
const LOOP_ACTIONS: State['action'][] = [
  'orderPair',
  'updateMin',
  'keepMin',
  'updateMax',
  'keepMax',
];

function describeState(state: State): string {
  const {action, values, pair, comparisonCount} = state;
  const [smaller, larger] = pair.map(index => formatDecimal(values[index]));
  const minimum = formatDecimal(values[state.minIndex]);
  const maximum = formatDecimal(values[state.maxIndex]);
  switch (action) {
    case 'initializeFromElement':
      return `Długość ${values.length} jest nieparzysta, więc zaczynamy od jednego elementu: m = M = ${minimum}.`;
    case 'initializeFromPair':
      return `Długość ${values.length} jest parzysta, więc zaczynamy od pierwszej pary: m = ${minimum}, M = ${maximum}.`;
    case 'orderPair':
      return `Porządkujemy kolejną parę: ${smaller} ≤ ${larger}, więc x = ${smaller}, y = ${larger}.`;
    case 'updateMin':
      return `Liczba ${smaller} jest mniejsza od dotychczasowego minimum i je zastępuje.`;
    case 'keepMin':
      return `${smaller} ≥ ${minimum}, więc minimum się nie zmienia.`;
    case 'updateMax':
      return `Liczba ${larger} jest większa od dotychczasowego maksimum i je zastępuje.`;
    case 'keepMax':
      return `${larger} ≤ ${maximum}, więc maksimum się nie zmienia.`;
    case 'finish':
      return `Minimum to ${minimum}, a maksimum to ${maximum}. Porównań: ${comparisonCount}, a w dwóch osobnych przebiegach: ${2 * values.length - 2}.`;
  }
}

function getTone(state: State, index: number): Tone {
  const {action, pair, minIndex, maxIndex} = state;
  if (index === minIndex || index === maxIndex) {
    return 'success';
  }
  if (action !== 'finish' && pair.includes(index)) {
    return 'warning';
  }
  return index <= Math.max(...pair) ? 'muted' : 'neutral';
}

function drawState(state: State): Drawing {
  const [smallerIndex, largerIndex] = state.pair;
  const isInLoop = LOOP_ACTIONS.includes(state.action);
  return drawBars(state.values, {
    tones: index => getTone(state, index),
    pointers: [
      {index: state.minIndex, label: 'm', tone: 'success'},
      {index: state.maxIndex, label: 'M', tone: 'success'},
      isInLoop && {index: smallerIndex, label: 'x', tone: 'warning'},
      isInLoop && {index: largerIndex, label: 'y', tone: 'warning'},
    ],
  });
}

export default defineExample({
  title: 'Minimum i maksimum',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [23, 17, 12, 29, 34, 20, 9, 26],
      min: -99,
      max: 99,
      maxLength: 10,
    }),
  },
  presets: {
    'Nieparzysta długość': {values: [5, 8, 2, 7, 9]},
    'Same ujemne': {values: [-7, -12, -3, -9, -15, -4]},
    Jednakowe: {values: [6, 6, 6, 6, 6, 6]},
  },
  pseudocode: [
    'jeżeli n mod 2 = 0 to',
    '  m, M ← para(a[0], a[1])',
    '  i ← 2',
    'w przeciwnym razie',
    '  m, M ← a[0], a[0]',
    '  i ← 1',
    'dopóki i < n wykonuj',
    '  x, y ← para(a[i], a[i + 1])',
    '  jeżeli x < m to m ← x',
    '  jeżeli y > M to M ← y',
    '  i ← i + 2',
    'zwróć m, M',
  ],
  *run({values}): Steps<State> {
    for (const state of findMinMax(values)) {
      yield {
        state,
        line: LINES[state.action],
        message: describeState(state),
        counters: {Porównania: state.comparisonCount},
      };
    }
  },
  draw: drawState,
  legend: {
    warning: 'bieżąca para',
    success: 'skrajne dotąd',
    muted: 'odrzucone',
  },
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput({values, minIndex, maxIndex}) {
      // The iterative and the recursive version each print this line.
      const line = `${values[minIndex]} ${values[maxIndex]}`;
      return `${line}\n${line}`;
    },
  },
});
