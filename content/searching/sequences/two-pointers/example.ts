import {drawArray, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  readNumbers,
  type Steps,
} from '@player';
import {findLongestWindow, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  extend: [2, 3],
  shrink: [5, 6],
  improve: [7],
  keep: [7],
  finish: [8],
};

function describeState(state: State, values: number[], limit: number): string {
  const {action, left, right, sum, bestStart, bestLength} = state;
  const verdict =
    sum > limit
      ? `Suma ${sum} przekracza limit ${limit}.`
      : `Suma ${sum} mieści się w limicie ${limit}.`;
  switch (action) {
    case 'start':
      return `Gąsienica jest pusta. Szukamy najdłuższego fragmentu o sumie najwyżej ${limit}.`;
    case 'extend':
      return `Głowa wchodzi na a[${right}] = ${values[right]}. ${verdict}`;
    case 'shrink':
      return `Ogon schodzi z a[${left - 1}] = ${values[left - 1]}. ${verdict}`;
    case 'improve':
      return `Fragment a[${left}..${right}] ma długość ${bestLength}, największą do tej pory.`;
    case 'keep':
      return left > right
        ? `Ogon minął głowę, więc fragment jest pusty. Wynik to nadal ${bestLength}.`
        : `Fragment a[${left}..${right}] ma długość ${right - left + 1}, więc wynik to nadal ${bestLength}.`;
    case 'finish':
      return bestLength === 0
        ? `Żaden element nie mieści się w limicie ${limit}, więc wynik to 0.`
        : `Głowa doszła do końca. Wynik to ${bestLength}, czyli długość fragmentu a[${bestStart}..${bestStart + bestLength - 1}].`;
  }
}

function drawState(state: State, values: number[], limit: number): Drawing {
  const {action, left, right, sum, bestStart, bestLength} = state;
  const bestRange = {
    from: bestStart,
    to: bestStart + bestLength - 1,
    label: `wynik = ${bestLength}`,
    tone: 'success',
  } as const;
  const ranges = [bestLength > 0 && bestRange];
  if (action === 'finish') {
    return drawArray(values, {
      tones: index =>
        bestRange.from <= index && index <= bestRange.to && 'success',
      ranges,
    });
  }
  const windowTone = sum > limit ? 'danger' : 'primary';
  return drawArray(values, {
    tones: index => (index < left ? 'muted' : index <= right && windowTone),
    pointers: [
      {index: left, label: 'ℓ'},
      right >= 0 && {index: right, label: 'r'},
    ],
    ranges,
  });
}

export default defineExample({
  title: 'Metoda gąsienicy',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby nieujemne',
      default: [4, 2, 7, 1, 3, 2, 3, 6],
      min: 0,
      max: 99,
      maxLength: 12,
      random: random => random.integers(10, 0, 9),
    }),
    limit: defineIntegerField({
      label: 'Limit M',
      default: 10,
      min: 0,
      max: 999,
      random: random => random.integer(8, 20),
    }),
  },
  presets: {
    'Element ponad limit': {values: [2, 9, 1, 1, 3], limit: 5},
    'Długi ruch ogona': {values: [1, 1, 1, 1, 1, 6, 1], limit: 6},
    'Limit zero': {values: [0, 3, 0, 0, 0, 1, 0], limit: 0},
  },
  pseudocode: [
    'l ← 0, s ← 0, wynik ← 0',
    'dla r = 0, 1, …, n − 1 wykonuj',
    '  s ← s + a[r]',
    '  dopóki s > M wykonuj',
    '    s ← s − a[l]',
    '    l ← l + 1',
    '  wynik ← max(wynik, r − l + 1)',
    'zwróć wynik',
  ],
  *run({values, limit}): Steps<State> {
    for (const state of findLongestWindow(values, limit)) {
      yield {
        state,
        line: LINES[state.action],
        counters: {
          Suma: state.sum,
          'Ruchy głowy': state.right + 1,
          'Ruchy ogona': state.left,
        },
        message: describeState(state, values, limit),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.values, input.limit),
  legend: {
    primary: 'w limicie',
    danger: 'ponad limit',
    success: 'najdłuższy',
  },
  programs: {
    parseInput(text) {
      const [, limit, ...values] = readNumbers(text);
      return {values, limit};
    },
    formatOutput: ({bestLength}) => String(bestLength),
  },
});
