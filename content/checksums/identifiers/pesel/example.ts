import {drawArrayRows, type CellTone, type Drawing} from '@kit';
import {defineExample, defineTextField, type Steps} from '@player';
import {
  SEX_INDEX,
  WEIGHTS,
  appendCheckDigit,
  computeProducts,
  decodeBirthDate,
  formatDate,
  isValidDate,
  type BirthDate,
} from './algorithm';

const LAST_DATE_INDEX = 5;

interface State {
  pesel: string;
  products: (number | null)[];
  currentIndex?: number;
  sum: number;
  isSumValid?: boolean;
  birthDate?: BirthDate;
  isDateValid?: boolean;
  sex?: 'K' | 'M';
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function getVerdictTone(isValid: boolean | undefined): CellTone {
  return isValid !== undefined && (isValid ? 'success' : 'danger');
}

function drawState(state: State): Drawing {
  const {pesel, products, currentIndex, sum, birthDate, sex} = state;
  const getDigitTone = (index: number): CellTone => {
    if (index === currentIndex || (sex && index === SEX_INDEX)) {
      return 'primary';
    }
    return index <= LAST_DATE_INDEX && getVerdictTone(state.isDateValid);
  };
  return drawArrayRows([
    {
      label: 'cyfra',
      values: pesel,
      tones: getDigitTone,
      ranges: [
        birthDate && {
          from: 0,
          to: LAST_DATE_INDEX,
          label: formatDate(birthDate),
        },
        sex && {from: SEX_INDEX, to: SEX_INDEX, label: 'płeć'},
      ],
    },
    {
      label: 'waga',
      values: WEIGHTS,
      tones: index => (index === currentIndex ? 'primary' : 'muted'),
    },
    {
      label: 'iloczyn',
      values: products,
      tones: index =>
        index === currentIndex ? 'primary' : getVerdictTone(state.isSumValid),
      ranges: [
        {from: 0, to: WEIGHTS.length - 1, label: `S = ${sum}`, side: 'bottom'},
      ],
    },
  ]);
}

function* verifySum(state: State): Steps<State> {
  for (const [index, product] of computeProducts(state.pesel).entries()) {
    state.currentIndex = index;
    state.products[index] = product;
    state.sum += product;
    yield {
      state,
      line: 3,
      message: `Cyfra ${state.pesel[index]} razy waga ${WEIGHTS[index]} daje ${product}. Suma wynosi teraz ${state.sum}.`,
      counters: {Mnożenia: index + 1},
    };
  }
  state.currentIndex = undefined;
  state.isSumValid = state.sum % 10 === 0;
  yield {
    state,
    line: state.isSumValid ? 4 : [4, 5],
    message: state.isSumValid
      ? `Suma ${state.sum} dzieli się przez 10, więc cyfra kontrolna pasuje.`
      : `Suma ${state.sum} daje resztę ${state.sum % 10} zamiast zera. Numer jest błędny.`,
  };
}

function* verifyDate(state: State): Steps<State> {
  state.birthDate = decodeBirthDate(state.pesel);
  const {year, month} = state.birthDate;
  const century = year - (year % 100);
  yield {
    state,
    line: 6,
    message: `Kod ${state.pesel.slice(2, 4)} oznacza miesiąc ${month} i lata ${century}–${century + 99}, więc rok urodzenia to ${year}.`,
  };
  state.isDateValid = isValidDate(state.birthDate);
  const date = formatDate(state.birthDate);
  yield {
    state,
    line: state.isDateValid ? 7 : [7, 8],
    message: state.isDateValid
      ? `Data ${date} istnieje w kalendarzu.`
      : `Daty ${date} nie ma w kalendarzu. Numer jest błędny mimo zgodnej sumy.`,
  };
}

export default defineExample({
  title: 'Sprawdzanie numeru PESEL',
  fields: {
    pesel: defineTextField({
      label: 'Numer PESEL',
      default: '08311459267',
      hint: 'Dokładnie 11 cyfr.',
      minLength: WEIGHTS.length,
      maxLength: WEIGHTS.length,
      alphabet: '0123456789',
      random(random) {
        const year = random.integer(0, 99);
        const monthCode = random.integer(1, 12) + (year < 25 ? 20 : 0);
        const day = random.integer(1, 28);
        const date = [year, monthCode, day].map(formatTwoDigits).join('');
        return appendCheckDigit(date + random.string(4, '0123456789'));
      },
    }),
  },
  presets: {
    'Pomylona cyfra': {pesel: '08311459277'},
    'Niewykryte przestawienie': {pesel: '03811459267'},
    'Nieistniejąca data': {pesel: '00022912343'},
  },
  pseudocode: [
    'S ← 0',
    'dla i = 0, 1, …, 10 wykonuj',
    '  S ← S + w[i] · d[i]',
    'jeżeli S mod 10 ≠ 0 to',
    '  zwróć fałsz',
    'odczytaj datę z d[0..5]',
    'jeżeli data nie istnieje to',
    '  zwróć fałsz',
    'odczytaj płeć z d[9]',
    'zwróć prawda',
  ],
  *run({pesel}): Steps<State> {
    const state: State = {pesel, products: WEIGHTS.map(() => null), sum: 0};
    yield {
      state,
      line: 1,
      message: `Pod każdą cyfrą numeru ${pesel} zapisujemy jej wagę.`,
      counters: {Mnożenia: 0},
    };
    yield* verifySum(state);
    if (!state.isSumValid) {
      return;
    }
    yield* verifyDate(state);
    if (!state.isDateValid) {
      return;
    }
    const sexDigit = Number(pesel[SEX_INDEX]);
    state.sex = sexDigit % 2 === 0 ? 'K' : 'M';
    yield {
      state,
      line: [9, 10],
      message:
        state.sex === 'K'
          ? `Numer jest poprawny. Parzysta cyfra ${sexDigit} oznacza kobietę.`
          : `Numer jest poprawny. Nieparzysta cyfra ${sexDigit} oznacza mężczyznę.`,
    };
  },
  draw: drawState,
  legend: {primary: 'bieżąca cyfra', success: 'zgadza się', danger: 'błąd'},
  programs: {
    parseInput(text) {
      const [queryCount, pesel] = text.split('\n');
      return queryCount === '1' ? {pesel} : null;
    },
    formatOutput({birthDate, sex}) {
      if (!birthDate || !sex) {
        return 'NIE';
      }
      const {year, month, day} = birthDate;
      return `${year}-${formatTwoDigits(month)}-${formatTwoDigits(day)} ${sex}`;
    },
  },
});
