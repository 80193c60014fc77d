import {addCaption, drawArrayRows, type CellTone, type Drawing} from '@kit';
import {defineExample, defineTextField, type Steps} from '@player';
import {appendCheckDigit, generateTerms, type Term} from './algorithm';

const DIGITS = '0123456789';
const MAX_COLUMN_COUNT = 10;

interface State {
  digits: string;
  values: (number | null)[];
  currentIndex?: number;
  sum: number;
  isValid?: boolean;
}

function describeTerm({digit, doubled, value, sum}: Term): {
  line: number[];
  message: string;
} {
  const total = `Suma wynosi ${sum}.`;
  if (doubled === null) {
    return {
      line: [3, 8],
      message: `Cyfrę ${digit} dodajemy bez zmian. ${total}`,
    };
  }
  if (doubled === value) {
    return {
      line: [5, 8],
      message: `Podwajamy cyfrę ${digit} i dodajemy ${value}. ${total}`,
    };
  }
  return {
    line: [5, 6, 7, 8],
    message: `Podwojona cyfra ${digit} to ${doubled}, więc dodajemy ${doubled} − 9 = ${value}. ${total}`,
  };
}

function drawState({
  digits,
  values,
  currentIndex,
  sum,
  isValid,
}: State): Drawing {
  const verdictTone: CellTone =
    isValid !== undefined && (isValid ? 'success' : 'danger');
  const rows = drawArrayRows(
    [
      {
        label: 'cyfra',
        values: digits,
        indexes: values.map((_, index) =>
          (digits.length - index) % 2 === 0 ? '×2' : '',
        ),
        tones: index => index === currentIndex && 'primary',
      },
      {
        label: 'składnik',
        values,
        tones: index => (index === currentIndex ? 'primary' : verdictTone),
      },
    ],
    {columns: Math.min(digits.length, MAX_COLUMN_COUNT)},
  );
  return addCaption(rows, `S = ${sum}`);
}

export default defineExample({
  title: 'Algorytm Luhna',
  fields: {
    digits: defineTextField({
      label: 'Numer z cyfrą kontrolną',
      default: '74389065',
      hint: 'Od 2 do 19 cyfr. Wpisz zmyślony numer, a nie numer swojej karty.',
      minLength: 2,
      maxLength: 19,
      alphabet: DIGITS,
      random: random =>
        random.boolean(0.5)
          ? appendCheckDigit(random.string(7, DIGITS))
          : random.string(8, DIGITS),
    }),
  },
  presets: {
    'Czeski błąd': {digits: '74839065'},
    'Zamiana 90 na 09': {digits: '74380965'},
    'Nieparzysta długość': {digits: appendCheckDigit('12345678901234')},
  },
  pseudocode: [
    'S ← 0',
    'dla k = 1, 2, …, n wykonuj',
    '  x ← d[n − k]',
    '  jeżeli k mod 2 = 0 to',
    '    x ← 2 · x',
    '    jeżeli x > 9 to',
    '      x ← x − 9',
    '  S ← S + x',
    'zwróć S mod 10 = 0',
  ],
  *run({digits}): Steps<State> {
    const state: State = {digits, values: [...digits].map(() => null), sum: 0};
    yield {
      state,
      line: 1,
      message: `Zaczynamy od prawej strony, czyli od cyfry kontrolnej ${digits.slice(-1)}.`,
      counters: {Podwojenia: 0},
    };
    for (const term of generateTerms(digits)) {
      state.currentIndex = term.index;
      state.values[term.index] = term.value;
      state.sum = term.sum;
      yield {
        state,
        ...describeTerm(term),
        counters: {Podwojenia: Math.floor((digits.length - term.index) / 2)},
      };
    }
    state.currentIndex = undefined;
    state.isValid = state.sum % 10 === 0;
    yield {
      state,
      line: 9,
      message: state.isValid
        ? `Suma ${state.sum} jest wielokrotnością 10, więc numer przechodzi kontrolę.`
        : `Suma ${state.sum} nie jest wielokrotnością 10, więc w numerze jest błąd.`,
    };
  },
  draw: drawState,
  legend: {primary: 'bieżąca cyfra', success: 'dobra suma', danger: 'zła suma'},
  programs: {
    parseInput(text) {
      const digits = text.replace(/[ \n]/g, '');
      return /^\d+$/.test(digits) ? {digits} : null;
    },
    formatOutput: ({isValid}) => (isValid ? 'TAK' : 'NIE'),
  },
});
