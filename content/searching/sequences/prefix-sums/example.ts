import {
  defineExample,
  defineIntegerListField,
  defineRowsField,
  formatDecimal,
  InputError,
  readNumbers,
  type Steps,
} from '@player';
import {buildPrefixSums, sumRange, type Query} from './algorithm';
import {drawPrefixSums} from './drawing';

const MAX_LENGTH = 10;

interface State {
  prefixSums: number[];
  range?: Query;
  answers: number[];
}

function formatOperand(value: number): string {
  return value < 0 ? `(${formatDecimal(value)})` : formatDecimal(value);
}

function validateQuery({left, right}: Query, valueCount: number): void {
  if (left > right) {
    throw new InputError(
      `W zapytaniu „${left} ${right}” początek leży za końcem.`,
      'queries',
    );
  }
  if (right >= valueCount) {
    throw new InputError(
      `Zapytanie „${left} ${right}” wychodzi poza tablicę: ostatni indeks to ${valueCount - 1}.`,
      'queries',
    );
  }
}

export default defineExample({
  title: 'Sumy prefiksowe',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [12, 7, 5, 15, 9, 21, 4, 11],
      min: -9,
      max: 99,
      maxLength: MAX_LENGTH,
    }),
    queries: defineRowsField({
      label: 'Zapytania',
      columns: {
        left: {label: 'początek', min: 0, max: MAX_LENGTH - 1},
        right: {label: 'koniec', min: 0, max: MAX_LENGTH - 1},
      },
      default: [
        {left: 2, right: 5},
        {left: 0, right: 7},
        {left: 3, right: 3},
      ],
      maxRows: 6,
    }),
  },
  presets: {
    'Liczby ujemne': {
      values: [4, -3, 5, -2, 5],
      queries: [
        {left: 1, right: 3},
        {left: 3, right: 3},
      ],
    },
    'Zliczanie jedynek': {
      values: [1, 0, 0, 1, 1, 0, 1, 0, 1, 1],
      queries: [
        {left: 2, right: 7},
        {left: 0, right: 9},
      ],
    },
  },
  random: (random, {values}) => ({
    queries: random.array(3, () => {
      const ends = random.integers(2, 0, values.length - 1);
      return {left: Math.min(...ends), right: Math.max(...ends)};
    }),
  }),
  pseudocode: [
    'p[0] ← 0',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  p[i + 1] ← p[i] + a[i]',
    'dla każdego zapytania (l, r) wykonuj',
    '  wypisz p[r + 1] − p[l]',
  ],
  *run({values, queries}): Steps<State> {
    queries.forEach(query => validateQuery(query, values.length));
    const prefixSums = buildPrefixSums(values);
    const answers: number[] = [];
    yield {
      state: {prefixSums: [0], answers},
      line: 1,
      counters: {Dodawania: 0, Odejmowania: 0},
      message: 'Pusty prefiks nie zawiera żadnej liczby, więc p[0] = 0.',
    };
    for (let i = 0; i < values.length; i++) {
      yield {
        state: {
          prefixSums: prefixSums.slice(0, i + 2),
          range: {left: i, right: i},
          answers,
        },
        line: 3,
        counters: {Dodawania: i + 1},
        message: `Do poprzedniej sumy dodajemy a[${i}]: p[${i + 1}] = ${formatDecimal(prefixSums[i])} + ${formatOperand(values[i])} = ${formatDecimal(prefixSums[i + 1])}.`,
      };
    }
    for (const query of queries) {
      const {left, right} = query;
      const answer = sumRange(prefixSums, query);
      answers.push(answer);
      yield {
        state: {prefixSums, range: query, answers},
        line: 5,
        counters: {Odejmowania: answers.length},
        message: `Suma fragmentu a[${left}..${right}] to p[${right + 1}] − p[${left}] = ${formatDecimal(prefixSums[right + 1])} − ${formatOperand(prefixSums[left])} = ${formatDecimal(answer)}.`,
      };
    }
  },
  draw: ({prefixSums, range}, stage) =>
    drawPrefixSums(stage.input.values, prefixSums, range),
  legend: {
    warning: 'fragment',
    accent: 'suma przed nim',
    primary: 'suma razem z nim',
  },
  programs: {
    parseInput(text) {
      const [count, queryCount, ...numbers] = readNumbers(text);
      return {
        values: numbers.slice(0, count),
        queries: Array.from({length: queryCount}, (_, i) => ({
          left: numbers[count + 2 * i],
          right: numbers[count + 2 * i + 1],
        })),
      };
    },
    formatOutput: ({answers}) => answers.join('\n'),
  },
});
