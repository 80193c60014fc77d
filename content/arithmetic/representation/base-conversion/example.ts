import {
  ORIGIN,
  addTitle,
  drawArray,
  drawText,
  stackVertically,
  type Drawing,
} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  defineTextField,
  type Steps,
} from '@player';
import {DIGITS, extractDigits, parseDigits} from './algorithm';

const MAX_VALUE = 2 ** 32 - 1;

interface State {
  isNegative: boolean;
  sourceDigits: string;
  sourceIndex: number | null;
  equation: string;
  /** A digit is null until its division is done. */
  targetDigits: (string | null)[];
  targetIndex: number | null;
}

function validateDigits(digits: string, base: number): void {
  if (digits === '' || digits.includes('-')) {
    throw new InputError(
      'Minus może stać tylko raz, przed cyframi.',
      'numeral',
    );
  }
  const invalidDigit = [...digits].find(digit => DIGITS.indexOf(digit) >= base);
  if (invalidDigit) {
    throw new InputError(
      `W systemie o podstawie ${base} nie ma cyfry ${invalidDigit}. Największa to ${DIGITS[base - 1]}.`,
      'numeral',
    );
  }
  if (parseInt(digits, base) > MAX_VALUE) {
    throw new InputError(
      `Na rysunku mieszczą się liczby o wartości bezwzględnej do ${MAX_VALUE}.`,
      'numeral',
    );
  }
}

function* runParsing(state: State, base: number): Steps<State, number> {
  let value = 0;
  for (const step of parseDigits(state.sourceDigits, base)) {
    value = step.value;
    state.sourceIndex = step.index;
    state.equation = `x = ${step.previousValue} · ${base} + ${step.digit} = ${value}`;
    const digitName =
      step.digit < 10
        ? step.digit
        : `${DIGITS[step.digit]}, czyli ${step.digit}`;
    yield {
      state,
      line: 3,
      message: `Mnożymy ${step.previousValue} przez ${base} i dodajemy cyfrę ${digitName}. Wychodzi ${value}.`,
      counters: {Mnożenia: step.index + 1},
    };
  }
  state.sourceIndex = null;
  return value;
}

function* runDivisions(
  state: State,
  value: number,
  base: number,
): Steps<State> {
  const divisions = [...extractDigits(value, base)];
  state.targetDigits = divisions.map(() => null);
  state.equation = `x = ${value}`;
  yield {
    state,
    line: 4,
    message: `Odczytana wartość to ${value}. Nowe cyfry wyznaczymy od prawej, dzieląc ją przez ${base}.`,
  };
  for (const [index, {dividend, quotient, remainder}] of divisions.entries()) {
    state.targetIndex = divisions.length - 1 - index;
    state.targetDigits[state.targetIndex] = DIGITS[remainder];
    state.equation = `${dividend} = ${quotient} · ${base} + ${remainder}`;
    yield {
      state,
      line: [6, 7],
      message: `${dividend} przez ${base} to ${quotient} i reszta ${remainder}. Dopisujemy z lewej cyfrę ${DIGITS[remainder]}.`,
      counters: {Dzielenia: index + 1},
    };
  }
  state.targetIndex = null;
}

function drawState(
  state: State,
  sourceBase: number,
  targetBase: number,
): Drawing {
  const label = state.isNegative ? '−' : undefined;
  const source = drawArray(state.sourceDigits, {
    label,
    indexes: false,
    tones: index => index === state.sourceIndex && 'primary',
  });
  const target = drawArray(state.targetDigits, {
    label,
    indexes: false,
    tones: index =>
      index === state.targetIndex
        ? 'primary'
        : state.targetDigits[index] !== null && 'success',
  });
  return stackVertically(
    [
      addTitle(source, `zapis o podstawie ${sourceBase}`),
      drawText(state.equation, ORIGIN, {size: 15, font: 'semibold'}),
      addTitle(target, `zapis o podstawie ${targetBase}`),
    ],
    {gap: 20},
  );
}

export default defineExample({
  title: 'Systemy liczbowe',
  fields: {
    numeral: defineTextField({
      label: 'Zapis liczby',
      default: '754',
      maxLength: 16,
      alphabet: `${DIGITS}-`,
      hint: 'Najwyżej 16 znaków, na przykład 754 albo −FF.',
    }),
    sourceBase: defineIntegerField({
      label: 'Podstawa p tego zapisu',
      default: 8,
      min: 2,
      max: 36,
    }),
    targetBase: defineIntegerField({
      label: 'Nowa podstawa t',
      default: 2,
      min: 2,
      max: 36,
    }),
  },
  presets: {
    'Na szesnastkowy': {numeral: '492', sourceBase: 10, targetBase: 16},
    'Z dwójkowego': {numeral: '1101011', sourceBase: 2, targetBase: 10},
    'Liczba ujemna': {numeral: '-FF', sourceBase: 16, targetBase: 3},
  },
  random(random) {
    const [sourceBase, targetBase] = random.shuffle([2, 3, 5, 8, 10, 16]);
    const numeral = random.integer(20, 999).toString(sourceBase).toUpperCase();
    return {numeral, sourceBase, targetBase};
  },
  pseudocode: [
    'x ← 0',
    'dla każdej cyfry c z s wykonuj',
    '  x ← x · p + c',
    'w ← pusty napis',
    'powtarzaj',
    '  w ← cyfra(x mod t) + w',
    '  x ← x div t',
    'aż x = 0',
    'zwróć w',
  ],
  *run({numeral, sourceBase, targetBase}): Steps<State> {
    const sourceDigits = numeral.replace(/^-/, '');
    validateDigits(sourceDigits, sourceBase);
    const state: State = {
      isNegative: numeral.startsWith('-') && /[^0]/.test(sourceDigits),
      sourceDigits,
      sourceIndex: null,
      equation: 'x = 0',
      targetDigits: [null],
      targetIndex: null,
    };
    const signNote = state.isNegative ? ' Minus przepisujemy bez zmian.' : '';
    yield {
      state,
      line: 1,
      message: `Czytamy zapis ${sourceDigits} od lewej, zaczynając od x = 0.${signNote}`,
      counters: {Mnożenia: 0, Dzielenia: 0},
    };
    const value = yield* runParsing(state, sourceBase);
    yield* runDivisions(state, value, targetBase);
    state.equation = 'x = 0';
    const sign = state.isNegative ? '−' : '';
    yield {
      state,
      line: [8, 9],
      message: `Iloraz jest zerem. Zapis o podstawie ${targetBase} to ${sign}${state.targetDigits.join('')}.`,
    };
  },
  draw: (state, {input}) =>
    drawState(state, input.sourceBase, input.targetBase),
  centered: true,
  legend: {primary: 'bieżąca cyfra', success: 'gotowa cyfra'},
  programs: {
    parseInput(text) {
      const [queryCount, numeral, sourceBase, targetBase] = text
        .trim()
        .split(/\s+/);
      if (queryCount !== '1') {
        return null;
      }
      return {
        numeral: numeral.toUpperCase(),
        sourceBase: Number(sourceBase),
        targetBase: Number(targetBase),
      };
    },
    formatOutput({isNegative, targetDigits}) {
      const numeral = (isNegative ? '-' : '') + targetDigits.join('');
      return `${numeral} ${numeral}`;
    },
  },
});
