import {
  addTitle,
  drawArray,
  drawTable,
  stackVertically,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  defineExample,
  defineIntegerField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {tracePower, type LoopState} from './algorithm';

const MAX_EXACT_DIGIT_COUNT = 19;

interface State extends LoopState {
  /** The position of the exponent's current bit. */
  bitIndex: number;
  /** p = a^pExponent and w = a^wExponent. */
  pExponent: number;
  wExponent: number;
}

/** Formats `a^exponent = value`; a long value gets four significant digits. */
function formatPower(a: number, exponent: number, value: bigint): string {
  const base = a < 0 ? `(${formatDecimal(a)})` : a;
  const sign = value < 0n ? '−' : '';
  const digits = String(value < 0n ? -value : value);
  const mantissa = `${digits[0]},${digits.slice(1, 4)}…`;
  const magnitude =
    digits.length > MAX_EXACT_DIGIT_COUNT
      ? `${mantissa} · 10^{${digits.length - 1}}`
      : digits;
  return `${base}^{${exponent}} = ${sign}${magnitude}`;
}

function drawExponent(n: number, bitIndex: number): Drawing {
  const bits = [...n.toString(2)];
  const currentIndex = bits.length - 1 - bitIndex;
  const cells = drawArray(bits, {
    indexes: bits.map((_, index) => String(2 ** (bits.length - 1 - index))),
    tones(index): CellTone {
      if (index > currentIndex) {
        return bits[index] === '1' ? 'success' : 'muted';
      }
      return n > 0 && index === currentIndex && 'primary';
    },
  });
  return addTitle(cells, 'bity n i ich wagi');
}

export default defineExample({
  title: 'Szybkie potęgowanie',
  fields: {
    a: defineIntegerField({label: 'Podstawa a', default: 3, min: -99, max: 99}),
    n: defineIntegerField({
      label: 'Wykładnik n',
      default: 13,
      min: 0,
      max: 1000,
    }),
  },
  presets: {
    'Same jedynki': {a: 2, n: 31},
    'Jedna jedynka': {a: 2, n: 32},
    'Duży wykładnik': {a: 2, n: 1000},
  },
  random: random => ({a: random.integer(2, 7), n: random.integer(5, 22)}),
  pseudocode: [
    'w ← 1, p ← a, k ← n',
    'dopóki k > 0 wykonuj',
    '  jeżeli k mod 2 = 1 to',
    '    w ← w · p',
    '  k ← k div 2',
    '  jeżeli k > 0 to',
    '    p ← p · p',
    'zwróć w',
  ],
  *run({a, n}): Steps<State> {
    const [initial, ...nextStates] = tracePower(BigInt(a), n);
    const state = {...initial, bitIndex: 0, pExponent: 1, wExponent: 0};
    let multiplicationCount = 0;
    yield {
      state,
      line: 1,
      message: `Wykładnik ${n} to dwójkowo ${n.toString(2)}. Czytamy jego bity od prawej.`,
      counters: {Mnożenia: 0, 'Zwykłą metodą': Math.max(n - 1, 0)},
    };
    for (const next of nextStates) {
      if (state.k % 2 === 1) {
        state.w = next.w;
        state.wExponent += state.pExponent;
        multiplicationCount++;
        const product = formatPower(a, state.wExponent, state.w);
        yield {
          state,
          line: [3, 4],
          message: `Liczba k = ${state.k} jest nieparzysta, więc dołączamy p do iloczynu. Teraz w = ${product}.`,
          counters: {Mnożenia: multiplicationCount},
        };
      } else {
        yield {
          state,
          line: 3,
          message: `Liczba k = ${state.k} jest parzysta, więc bieżące p nie wchodzi do iloczynu.`,
        };
      }
      state.k = next.k;
      state.bitIndex++;
      if (state.k > 0) {
        state.p = next.p;
        state.pExponent *= 2;
        multiplicationCount++;
        const square = formatPower(a, state.pExponent, state.p);
        yield {
          state,
          line: [5, 6, 7],
          message: `Po podzieleniu przez 2 zostaje k = ${state.k}. Następny kwadrat to p = ${square}.`,
          counters: {Mnożenia: multiplicationCount},
        };
      } else {
        yield {
          state,
          line: [5, 6],
          message: 'Zostaje k = 0, więc następny kwadrat nie jest potrzebny.',
        };
      }
    }
    yield {state, line: 8, message: `Wynik to ${formatPower(a, n, state.w)}.`};
  },
  draw(state, {input: {a, n}}) {
    const variables = drawTable(
      [
        ['k', state.k],
        ['p', formatPower(a, state.pExponent, state.p)],
        ['w', formatPower(a, state.wExponent, state.w)],
      ],
      {align: 'left'},
    );
    return stackVertically([drawExponent(n, state.bitIndex), variables], {
      align: 'start',
    });
  },
  legend: {primary: 'bieżący bit', success: 'użyty', muted: 'pominięty'},
  programs: {
    parseInput(text) {
      const [queryCount, a, n] = readNumbers(text);
      return queryCount === 1 ? {a, n} : null;
    },
    formatOutput: ({w}) => `${w} ${w}`,
  },
});
