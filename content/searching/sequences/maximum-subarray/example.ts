import {drawBars, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {findMaximumSubarray, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1, 2],
  extend: [4, 5],
  restart: [6, 7],
  improve: [8, 9],
  keep: [8],
  finish: [10],
};

function describeState(state: State, values: number[]): string {
  const {action, current, best} = state;
  const element = `a[${current.right}] = ${formatDecimal(values[current.right])}`;
  const previousSum = formatDecimal(state.previousSum);
  const currentSum = formatDecimal(current.sum);
  const bestSum = formatDecimal(best.sum);
  switch (action) {
    case 'start':
      return `Pierwszym fragmentem, a zarazem rekordem, jest samo ${element}.`;
    case 'extend':
      return `Suma ${previousSum} jest dodatnia, więc dołączamy ${element} i otrzymujemy ${currentSum}.`;
    case 'restart':
      return `Suma ${previousSum} nie jest dodatnia, więc zaczynamy nowy fragment od ${element}.`;
    case 'improve':
      return `Suma ${currentSum} to nowy rekord. Zapamiętujemy fragment a[${best.left}..${best.right}].`;
    case 'keep':
      return `${currentSum} ≤ ${bestSum}, więc rekord się nie zmienia.`;
    case 'finish':
      return `Największą sumę, równą ${bestSum}, ma fragment a[${best.left}..${best.right}].`;
  }
}

function drawState({action, current, best}: State, values: number[]): Drawing {
  const isFinished = action === 'finish';
  const {left, right} = isFinished ? best : current;
  const highlightTone = isFinished ? 'success' : 'primary';
  return drawBars(values, {
    tones: index => left <= index && index <= right && highlightTone,
    pointers: [
      !isFinished && {index: left, label: 'k'},
      !isFinished && {index: right, label: 'i'},
    ],
    ranges: [
      {
        from: best.left,
        to: best.right,
        label: `wynik = ${formatDecimal(best.sum)}`,
        tone: 'success',
      },
    ],
  });
}

export default defineExample({
  title: "Algorytm Kadane'a",
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [3, -5, 4, -1, 6, -3, 5, -12, 7],
      min: -99,
      max: 99,
      maxLength: 12,
      random: random => random.integers(10, -9, 9),
    }),
  },
  presets: {
    'Same ujemne': {values: [-7, -2, -5]},
    'Strata do przeczekania': {values: [5, 4, -8, 6, 3]},
    'Za duża strata': {values: [5, 4, -12, 6, 4]},
  },
  pseudocode: [
    'wynik ← a[0], l ← 0, r ← 0',
    's ← a[0], k ← 0',
    'dla i = 1, 2, …, n − 1 wykonuj',
    '  jeżeli s > 0 to',
    '    s ← s + a[i]',
    '  w przeciwnym razie',
    '    s ← a[i], k ← i',
    '  jeżeli s > wynik to',
    '    wynik ← s, l ← k, r ← i',
    'zwróć wynik, l, r',
  ],
  *run({values}): Steps<State> {
    let additionCount = 0;
    for (const state of findMaximumSubarray(values)) {
      if (state.action === 'extend') {
        additionCount++;
      }
      yield {
        state,
        line: LINES[state.action],
        counters: {
          'Suma s': formatDecimal(state.current.sum),
          Dodawania: additionCount,
        },
        message: describeState(state, values),
      };
    }
  },
  draw: (state, stage) => drawState(state, stage.input.values),
  legend: {primary: 'bieżący fragment', success: 'najlepszy fragment'},
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({best}) => `${best.sum}\n${best.left} ${best.right}`,
  },
});
