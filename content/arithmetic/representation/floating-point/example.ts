import {
  ORIGIN,
  addTitle,
  drawArray,
  drawText,
  formatBits,
  stackHorizontally,
  stackVertically,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  InputError,
  defineExample,
  defineTextField,
  formatDecimal,
  type Steps,
} from '@player';
import {
  EXPONENT_BIAS,
  EXPONENT_BIT_COUNT,
  MANTISSA_BIT_COUNT,
  encodeFloat,
  formatFraction,
  type EncodingStep,
  type Fraction,
} from './algorithm';

const RESULT_FRACTION_DIGITS = 27;
const LINES_BY_PHASE = {
  sign: [1],
  halve: [2, 3],
  double: [2, 3],
  exponent: [4, 5],
  bit: [7, 8],
  round: [9],
};

/** Each field holds only the bits computed so far. */
interface State {
  sign: string;
  exponent: string;
  mantissa: string;
  currentIndex: number | null;
  equation: string;
}

function parseFraction(text: string): Fraction {
  if (/^-?\d+\/\d+$/.test(text)) {
    const [numerator, denominator] = text.split('/').map(BigInt);
    if (denominator === 0n) {
      throw new InputError('Mianownik nie może być zerem.', 'numeral');
    }
    return {numerator, denominator};
  }
  if (!/^-?(\d+|\d*[,.]\d+)$/.test(text)) {
    throw new InputError(
      `Zapis „${text}” nie jest liczbą. Wpisz na przykład −13,625 albo 1/3.`,
      'numeral',
    );
  }
  const [integerDigits, fractionDigits = ''] = text.split(/[,.]/);
  return {
    numerator: BigInt(integerDigits + fractionDigits),
    denominator: 10n ** BigInt(fractionDigits.length),
  };
}

function formatStoredValue({sign, exponent, mantissa}: EncodingStep): string {
  const significand = BigInt(2 ** MANTISSA_BIT_COUNT + mantissa);
  const shift = exponent - MANTISSA_BIT_COUNT;
  const magnitude = {
    numerator: significand * 2n ** BigInt(Math.max(shift, 0)),
    denominator: 2n ** BigInt(Math.max(-shift, 0)),
  };
  return (
    (sign === 1 ? '−' : '') + formatFraction(magnitude, RESULT_FRACTION_DIGITS)
  );
}

function describeRounding(step: EncodingStep, previous: EncodingStep): string {
  const {numerator, denominator} = step.fraction;
  if (numerator === 0n) {
    return 'Zostało u = 0, więc zapis jest dokładny.';
  }
  const direction = step.mantissa === previous.mantissa ? 'w dół' : 'w górę';
  const rule =
    2n * numerator === denominator
      ? `To remis, więc zaokrąglamy ${direction}, do parzystej mantysy.`
      : `Zaokrąglamy ${direction}, do bliższej liczby.`;
  const carryNote =
    step.exponent > previous.exponent
      ? ' Przeniesienie zeruje mantysę i zwiększa cechę.'
      : '';
  return `Zostało u = ${formatFraction(step.fraction)}. ${rule}${carryNote}`;
}

function describeStep(step: EncodingStep, previous: EncodingStep): string {
  const before = formatFraction(previous.fraction);
  const after = formatFraction(step.fraction);
  const exponent = formatDecimal(step.exponent);
  switch (step.phase) {
    case 'sign':
      return `Liczba jest ${step.sign === 1 ? 'ujemna' : 'dodatnia'}, więc bit znaku to ${step.sign}. Dalej kodujemy x = ${after}.`;
    case 'halve':
      return `${before} to co najmniej 2, więc dzielimy x przez 2. Wykładnik rośnie do ${exponent}.`;
    case 'double':
      return `${before} to mniej niż 1, więc podwajamy x. Wykładnik maleje do ${exponent}.`;
    case 'exponent':
      return `${before} leży w przedziale [1, 2). Cecha to ${exponent} + ${EXPONENT_BIAS} = ${step.exponent + EXPONENT_BIAS}, a jedynkę przed przecinkiem pomijamy.`;
    case 'bit':
      return `Podwojenie ${before} daje część całkowitą ${step.mantissa % 2}, czyli kolejny bit. Zostaje u = ${after}.`;
    case 'round':
      return describeRounding(step, previous);
  }
}

function createState(step: EncodingStep): State {
  const {phase, sign, exponent, mantissa, bitCount, fraction} = step;
  const isNormalized = ['exponent', 'bit', 'round'].includes(phase);
  return {
    sign: String(sign),
    exponent: isNormalized
      ? formatBits(exponent + EXPONENT_BIAS, EXPONENT_BIT_COUNT)
      : '',
    mantissa: bitCount > 0 ? formatBits(mantissa, bitCount) : '',
    currentIndex: phase === 'bit' ? bitCount - 1 : null,
    equation: `${isNormalized ? 'u' : 'x'} = ${formatFraction(fraction)}`,
  };
}

function drawField(
  title: string,
  bits: string,
  length: number,
  getTone: (index: number) => CellTone,
): Drawing {
  const cells = Array.from({length}, (_, index) => bits[index] ?? null);
  const array = drawArray(cells, {
    indexes: false,
    columns: 12,
    cellWidth: 23,
    cellHeight: 30,
    tones: index => index < bits.length && getTone(index),
  });
  return addTitle(array, title);
}

function drawState(state: State): Drawing {
  return stackVertically([
    drawText(state.equation, ORIGIN, {size: 15, font: 'semibold'}),
    stackHorizontally([
      drawField('znak', state.sign, 1, () => 'accent'),
      drawField('cecha', state.exponent, EXPONENT_BIT_COUNT, () => 'info'),
    ]),
    drawField('mantysa', state.mantissa, MANTISSA_BIT_COUNT, index =>
      index === state.currentIndex ? 'primary' : 'success',
    ),
  ]);
}

export default defineExample({
  title: 'Kodowanie w IEEE 754',
  fields: {
    numeral: defineTextField({
      label: 'Liczba x',
      default: '0,1',
      maxLength: 12,
      alphabet: '0123456789-,./',
      hint: 'Najwyżej 12 znaków, na przykład −13,625 albo 1/3.',
      random: random =>
        String(random.integer(-9999, 9999) / 100).replace('.', ','),
    }),
  },
  presets: {
    'Zapis dokładny': {numeral: '-13,625'},
    'Jedna trzecia': {numeral: '1/3'},
    Remis: {numeral: '16777217'},
    'Prawie dwa': {numeral: '1,99999999'},
  },
  pseudocode: [
    'zapisz znak s i usuń go z x',
    'dopóki x ≥ 2 lub x < 1 wykonuj',
    '  przesuń przecinek i popraw e',
    'c ← e + 127',
    'u ← x − 1',
    'dla i = 1, 2, …, 23 wykonuj',
    '  u ← 2 · u',
    '  przenieś część całkowitą u do m',
    'zaokrąglij m według u',
    'zwróć (s, c, m)',
  ],
  *run({numeral}): Steps<State> {
    const value = parseFraction(numeral);
    if (value.numerator === 0n) {
      yield {
        state: {
          sign: numeral.startsWith('-') ? '1' : '0',
          exponent: formatBits(0, EXPONENT_BIT_COUNT),
          mantissa: formatBits(0, MANTISSA_BIT_COUNT),
          currentIndex: null,
          equation: 'x = 0',
        },
        line: 10,
        message:
          'Zera nie da się znormalizować. Ma osobny kod: same zera w cesze i w mantysie.',
      };
      return;
    }
    const steps = [...encodeFloat(value)];
    let previous = steps[0];
    for (const step of steps) {
      yield {
        state: createState(step),
        line: LINES_BY_PHASE[step.phase],
        // An ellipsis that ends a sentence takes no full stop.
        message: describeStep(step, previous).replace('….', '…'),
        counters: {
          'Wykładnik e': formatDecimal(step.exponent),
          'Bity mantysy': step.bitCount,
        },
      };
      previous = step;
    }
    const storedValue = formatStoredValue(previous);
    yield {
      state: {...createState(previous), equation: storedValue},
      line: 10,
      message: `Do pamięci trafia ${storedValue} w postaci tych 32 bitów.`,
    };
  },
  draw: drawState,
  centered: true,
  legend: {primary: 'nowy bit mantysy'},
  programs: {
    parseInput(text) {
      const [queryCount, numerator, denominator] = text.trim().split(/\s+/);
      return queryCount === '1'
        ? {numeral: `${numerator}/${denominator}`}
        : null;
    },
    formatOutput: ({sign, exponent, mantissa}) =>
      `${sign} ${exponent} ${mantissa}`,
  },
});
