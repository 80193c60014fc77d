import {
  addTitle,
  drawArray,
  stackVertically,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  decodeTwosComplement,
  getWeights,
  incrementBits,
  invertBits,
  toBinary,
  type Bits,
} from './algorithm';

const MAX_BIT_COUNT = 16;

interface State {
  binary: Bits;
  inverted: Bits | null;
  result: Bits | null;
  currentIndex: number | null;
}

function validateRange(value: number, width: number): void {
  const limit = 2 ** (width - 1);
  if (value < -limit || value >= limit) {
    throw new InputError(
      `Na ${width} bitach mieszczą się liczby od −${limit} do ${limit - 1}.`,
      'value',
    );
  }
}

function describeDecoding(bits: Bits): string {
  const terms = getWeights(bits.length)
    .filter((_, index) => bits[index] === 1)
    .map(weight => formatDecimal(weight));
  if (terms.length === 0) {
    return 'Nie ma w nim jedynek, więc oznacza 0.';
  }
  if (terms.length === 1) {
    return `Jedyna jedynka ma wagę ${terms[0]}.`;
  }
  const value = formatDecimal(decodeTwosComplement(bits));
  return `Wagi jedynek dają ${terms.join(' + ')} = ${value}.`;
}

function* runNegation(state: State): Steps<State, Bits> {
  state.inverted = invertBits(state.binary);
  yield {
    state,
    line: [2, 3],
    message: `Liczba jest ujemna, więc negujemy bity i dostajemy ${state.inverted.join('')}.`,
  };
  const result = [...state.inverted];
  state.result = result;
  for (const index of incrementBits(result)) {
    state.currentIndex = index;
    const position = result.length - 1 - index;
    const hasCarry = result[index] === 0;
    yield {
      state,
      line: 4,
      message: hasCarry
        ? `Dodajemy 1 na pozycji ${position}. Stała tam jedynka, więc piszemy 0 i przenosimy 1 w lewo.`
        : `Dodajemy 1 na pozycji ${position}. Stało tam zero, więc piszemy 1 i kończymy dodawanie.`,
      counters: {Przeniesienia: hasCarry ? position + 1 : position},
    };
  }
  state.currentIndex = null;
  return result;
}

function drawState(state: State, value: number): Drawing {
  const {binary, inverted, result, currentIndex} = state;
  const emptyCells = binary.map(() => null);
  const positions = binary.map((_, index) => String(binary.length - 1 - index));

  function getResultTone(index: number): CellTone {
    if (currentIndex === null) {
      return result !== null && 'success';
    }
    return index === currentIndex
      ? 'primary'
      : index > currentIndex && 'success';
  }

  const rows = [
    addTitle(
      drawArray(binary, {indexes: positions}),
      `${Math.abs(value)} dwójkowo`,
    ),
  ];
  if (value < 0) {
    rows.push(
      addTitle(
        drawArray(inverted ?? emptyCells, {indexes: false}),
        'po negacji',
      ),
    );
  }
  rows.push(
    addTitle(
      drawArray(result ?? emptyCells, {indexes: false, tones: getResultTone}),
      value < 0 ? 'po dodaniu 1' : 'kod U2',
    ),
  );
  return stackVertically(rows);
}

export default defineExample({
  title: 'Kodowanie w U2',
  fields: {
    value: defineIntegerField({
      label: 'Liczba x',
      default: -44,
      min: -(2 ** (MAX_BIT_COUNT - 1)),
      max: 2 ** (MAX_BIT_COUNT - 1) - 1,
    }),
    width: defineIntegerField({
      label: 'Liczba bitów n',
      default: 8,
      min: 2,
      max: MAX_BIT_COUNT,
    }),
  },
  presets: {
    'Minus jeden': {value: -1, width: 8},
    'Najmniejsza w bajcie': {value: -128, width: 8},
    'Szesnaście bitów': {value: -44, width: 16},
  },
  random: random => ({value: random.integer(-128, -1), width: 8}),
  pseudocode: [
    'b ← zapis |x| na n bitach',
    'jeżeli x < 0 to',
    '  zaneguj bity b',
    '  dodaj 1 do b',
    'zwróć b',
  ],
  *run({value, width}): Steps<State> {
    validateRange(value, width);
    const binary = toBinary(Math.abs(value), width);
    const state: State = {
      binary,
      inverted: null,
      result: null,
      currentIndex: null,
    };
    yield {
      state,
      line: 1,
      message: `Wartość bezwzględna liczby ${formatDecimal(value)} zapisana na ${width} bitach to ${binary.join('')}.`,
      counters: {Przeniesienia: 0},
    };
    if (value < 0) {
      state.result = yield* runNegation(state);
    } else {
      yield {
        state,
        line: 2,
        message: `Liczba ${value} nie jest ujemna, więc bity zostają bez zmian.`,
      };
      state.result = binary;
    }
    yield {
      state,
      line: 5,
      message: `Kod to ${state.result.join('')}. ${describeDecoding(state.result)}`,
    };
  },
  draw: (state, {input}) => drawState(state, input.value),
  legend: {primary: 'bieżący bit', success: 'gotowy bit'},
  programs: {
    parseInput(text) {
      const [queryCount, width, value] = readNumbers(text);
      return queryCount === 1 ? {width, value} : null;
    },
    formatOutput: ({result}) =>
      result ? `${result.join('')} ${decodeTwosComplement(result)}` : 'BRAK',
  },
});
