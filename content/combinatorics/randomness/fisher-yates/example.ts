import {drawArray, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  formatCount,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {MAX_SEED, fisherYatesShuffle, type Swap} from './algorithm';

interface State {
  values: number[];
  /** The number of leading elements that can still be chosen. */
  poolSize: number;
  chosenIndex: number | null;
}

function describeSwap({i, j, before}: Swap): string {
  const chosen = formatDecimal(before[j]);
  return i === j
    ? `Wypadło j = i, więc liczba ${chosen} opuszcza pulę, nie zmieniając pozycji.`
    : `Liczba ${chosen} trafia na stałe na pozycję ${i}, a ${formatDecimal(before[i])} zajmuje jej miejsce w puli.`;
}

function drawState({values, poolSize, chosenIndex}: State): Drawing {
  const i = poolSize - 1;
  const isChosen = chosenIndex !== null;
  return drawArray(values, {
    tones: index => (index === chosenIndex ? 'accent' : index > i && 'success'),
    ranges: [poolSize > 0 && {from: 0, to: i, label: 'pula'}],
    pointers: [
      isChosen && {index: chosenIndex, label: 'j', tone: 'accent'},
      isChosen && {index: i, label: 'i'},
    ],
  });
}

export default defineExample({
  title: 'Tasowanie Fishera-Yatesa',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [10, 20, 30, 40, 50, 60],
      min: -99,
      max: 99,
      maxLength: 10,
    }),
    seed: defineIntegerField({
      label: 'Ziarno',
      default: 2026,
      min: 1,
      max: MAX_SEED,
    }),
  },
  presets: {
    'Inne ziarno': {seed: 7},
    'Od 1 do 10': {values: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]},
  },
  pseudocode: [
    'dla i = n − 1, n − 2, …, 1 wykonuj',
    '  j ← losuj(i + 1)',
    '  zamień a[i] z a[j]',
  ],
  *run(input): Steps<State> {
    let {values} = input;
    yield {
      state: {values, poolSize: values.length, chosenIndex: null},
      line: 1,
      message: `Na początku pula obejmuje całą tablicę, czyli ${formatCount(values.length, 'element', 'elementy', 'elementów')}.`,
      counters: {Losowania: 0},
    };
    for (const swap of fisherYatesShuffle(input.values, input.seed)) {
      const {i, j} = swap;
      yield {
        state: {values, poolSize: i + 1, chosenIndex: j},
        line: 2,
        message: `Losujemy indeks od 0 do ${i}. Wypada j = ${j}, czyli liczba ${formatDecimal(values[j])}.`,
        counters: {Losowania: values.length - i},
      };
      values = swap.after;
      yield {
        state: {values, poolSize: i, chosenIndex: null},
        line: 3,
        message: describeSwap(swap),
      };
    }
    yield {
      state: {values, poolSize: 0, chosenIndex: null},
      message: `Dla liczby ${formatDecimal(values[0])} została tylko pozycja 0. Tablica jest potasowana.`,
    };
  },
  draw: drawState,
  legend: {accent: 'wylosowana', success: 'gotowe'},
  programs: {
    parseInput(text) {
      const [, seed, ...values] = readNumbers(text);
      return {values, seed};
    },
    formatOutput: ({values}) => values.join(' '),
  },
});
