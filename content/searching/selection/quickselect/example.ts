import {createRandom} from '@cases';
import {drawBars, type Drawing, type Tone} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineHiddenField,
  defineIntegerField,
  defineIntegerListField,
  formatDecimal,
  InputError,
  readNumbers,
  type Steps,
} from '@player';
import {
  getMiddleIndex,
  quickselect,
  type PivotStrategy,
  type State,
} from './algorithm';

const MAX_LENGTH = 10;
const LINES: Record<State['action'], number[]> = {
  choosePivot: [3],
  moveSmaller: [4],
  moveLarger: [4],
  skipEqual: [4],
  finish: [5, 6],
  keepLeftPart: [7, 8],
  keepRightPart: [9, 10],
};
const PARTITION_ACTIONS: State['action'][] = [
  'moveSmaller',
  'moveLarger',
  'skipEqual',
];

function describeState(state: State): string {
  const {action, values, k, left, right, equalStart, largerStart} = state;
  const labels = values.map(value => formatDecimal(value));
  const pivot = formatDecimal(state.pivot);
  switch (action) {
    case 'choosePivot':
      return `Indeks k = ${k} leży we fragmencie [${left}, ${right}). Dzielimy ten fragment względem x = ${pivot}.`;
    case 'moveSmaller':
      return `${labels[equalStart - 1]} < ${pivot}, więc ta liczba dołącza do mniejszych, pod indeksem ${equalStart - 1}.`;
    case 'moveLarger':
      return `${labels[largerStart]} > ${pivot}, więc ta liczba dołącza do większych, pod indeksem ${largerStart}.`;
    case 'skipEqual':
      return `Liczba ${pivot} jest równa x, więc zostaje między mniejszymi a większymi.`;
    case 'keepLeftPart':
      return `Liczby równe ${pivot} zaczynają się od p = ${equalStart}, a k = ${k} leży wcześniej. Zostaje fragment [${left}, ${equalStart}).`;
    case 'keepRightPart':
      return `Liczby większe od ${pivot} zaczynają się od w = ${largerStart}, więc k = ${k} wypada wśród nich. Zostaje fragment [${largerStart}, ${right}).`;
    case 'finish':
      return `Indeks k = ${k} wypada wśród liczb równych x. Szukana wartość to ${pivot}.`;
  }
}

function getTone(state: State, index: number): Tone {
  const {action, values, k, left, right, pivot, i, largerStart} = state;
  if (action === 'finish' && index === k) {
    return 'success';
  }
  const start = action === 'keepRightPart' ? largerStart : left;
  const end = action === 'keepLeftPart' ? state.equalStart : right;
  if (index < start || index >= end) {
    return 'muted';
  }
  if (values[index] === pivot) {
    return 'accent';
  }
  return index === i && i < largerStart ? 'warning' : 'neutral';
}

function drawState(state: State): Drawing {
  const {values, k, left, right, pivot, equalStart, i, largerStart} = state;
  return drawBars(values, {
    tones: index => getTone(state, index),
    guides: [{value: pivot, label: 'x'}],
    pointers: [
      {index: k, label: 'k'},
      i < largerStart && {index: i, label: 'i', tone: 'warning'},
    ],
    ranges: [
      {from: left, to: equalStart - 1, label: '< x'},
      {from: equalStart, to: i - 1, label: '= x'},
      {from: largerStart, to: right - 1, label: '> x'},
    ],
  });
}

export default defineExample({
  title: "Algorytm Hoare'a",
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [27, 58, 95, 20, 46, 9, 12, 41, 35],
      min: -99,
      max: 99,
      maxLength: MAX_LENGTH,
    }),
    k: defineIntegerField({
      label: 'Indeks k, liczony od zera',
      default: 4,
      min: 0,
      max: MAX_LENGTH - 1,
    }),
    strategy: defineChoiceField({
      label: 'Element osiowy',
      default: 'middle',
      options: {middle: 'Środkowy', last: 'Ostatni', random: 'Losowy'},
    }),
    seed: defineHiddenField({
      default: 1,
      random: random => random.integer(1, 1e6),
    }),
  },
  random: (random, {values}) => ({k: random.integer(0, values.length - 1)}),
  presets: {
    Powtórzenia: {
      values: [5, 2, 8, 5, 2, 5, 8, 2, 5],
      k: 5,
      strategy: 'middle',
    },
    'Najgorszy przypadek': {
      values: [1, 2, 3, 4, 5, 6, 7],
      k: 0,
      strategy: 'last',
    },
  },
  pseudocode: [
    'l ← 0, r ← n',
    'dopóki prawda wykonuj',
    '  x ← element osiowy z a[l..r − 1]',
    '  p, w ← podziel(l, r, x)',
    '  jeżeli p ≤ k < w to',
    '    zwróć x',
    '  jeżeli k < p to',
    '    r ← p',
    '  w przeciwnym razie',
    '    l ← w',
  ],
  *run({values, k, strategy, seed}): Steps<State> {
    if (k >= values.length) {
      throw new InputError(
        `Indeks ${k} leży poza tablicą: jej ostatni indeks to ${values.length - 1}.`,
        'k',
      );
    }
    const random = createRandom(seed);
    const strategies: Record<typeof strategy, PivotStrategy> = {
      middle: getMiddleIndex,
      last: (_, right) => right - 1,
      random: (left, right) => random.integer(left, right - 1),
    };
    const counters = {Podziały: 0, 'Obejrzane elementy': 0};
    for (const state of quickselect(values, k, strategies[strategy])) {
      if (state.action === 'choosePivot') {
        counters.Podziały++;
      } else if (PARTITION_ACTIONS.includes(state.action)) {
        counters['Obejrzane elementy']++;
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
    warning: 'następny do zbadania',
    muted: 'odrzucone',
    success: 'wynik',
  },
  programs: {
    parseInput(text) {
      const [count, queryCount, ...numbers] = readNumbers(text);
      return queryCount === 1
        ? {values: numbers.slice(0, count), k: numbers[count]}
        : null;
    },
    formatOutput: ({pivot}) => String(pivot),
  },
});
