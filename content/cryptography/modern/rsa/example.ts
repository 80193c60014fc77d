import {
  MAX_WIDTH,
  addTitle,
  drawArray,
  drawTable,
  placeAt,
  stackVertically,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  readNumbers,
  type InputOf,
  type Steps,
} from '@player';
import {
  WORKED_EXAMPLE,
  computeInverse,
  tracePower,
  type PowerTrace,
} from './algorithm';

const PRIMES = [
  2, 3, 5, 7, 11, 13, 17, 19, 23, 29, 31, 37, 41, 43, 47, 53, 59, 61, 67, 71,
  73, 79, 83, 89, 97,
];

const fields = {
  p: defineIntegerField({
    label: 'Liczba pierwsza p',
    default: WORKED_EXAMPLE.p,
    min: 2,
    max: 97,
  }),
  q: defineIntegerField({
    label: 'Liczba pierwsza q',
    default: WORKED_EXAMPLE.q,
    min: 2,
    max: 97,
  }),
  e: defineIntegerField({
    label: 'Wykładnik publiczny e',
    default: WORKED_EXAMPLE.e,
    min: 3,
    max: 9999,
  }),
  plaintext: defineIntegerField({
    label: 'Wiadomość m',
    default: WORKED_EXAMPLE.plaintext,
    min: 0,
    max: 9999,
  }),
};

type Input = InputOf<typeof fields>;

/** A property is absent until the algorithm computes it. */
interface State {
  n?: number;
  totient?: number;
  d?: number;
  ciphertext?: number;
  decrypted?: number;
  power?: {trace: PowerTrace; stepIndex: number};
}

function validatePrimes(input: Input): void {
  for (const name of ['p', 'q'] as const) {
    if (!PRIMES.includes(input[name])) {
      throw new InputError(`Liczba ${input[name]} nie jest pierwsza.`, name);
    }
  }
  if (input.p === input.q) {
    throw new InputError('Liczby p i q muszą być różne.', 'q');
  }
}

function computePrivateExponent(e: number, totient: number): number {
  if (e >= totient) {
    throw new InputError(`Wykładnik musi być mniejszy od φ = ${totient}.`, 'e');
  }
  const d = computeInverse(e, totient);
  if (d === null) {
    throw new InputError(
      `Liczby e = ${e} i φ = ${totient} nie są względnie pierwsze. Wybierz inny wykładnik.`,
      'e',
    );
  }
  return d;
}

function* explainPower(
  state: State,
  trace: PowerTrace,
  line: number,
): Steps<State, number> {
  const {base, exponent, modulus} = trace;
  for (const [stepIndex, step] of trace.steps.entries()) {
    const outcome = step.isBitSet
      ? `1, więc mnożymy: (${step.previousProduct} · ${step.square}) mod ${modulus} = ${step.product}`
      : '0, więc tę potęgę pomijamy';
    state.power = {trace, stepIndex};
    yield {
      state,
      line,
      message: `Mamy ${base}^{${step.weight}} ≡ ${step.square}. W wykładniku ${exponent} bit o wadze ${step.weight} to ${outcome}.`,
      counters: {'Iloczyn potęg': step.product},
    };
  }
  return trace.result;
}

function drawSquares(trace: PowerTrace, stepIndex: number): Drawing {
  const {base, modulus, steps} = trace;

  function getTone(index: number): CellTone {
    return index <= stepIndex && (steps[index].isBitSet ? 'primary' : 'muted');
  }

  return addTitle(
    drawArray(
      steps.map((step, index) => (index <= stepIndex ? step.square : null)),
      {
        indexes: steps.map(step => String(step.weight)),
        tones: getTone,
        cellWidth: 42,
        cellHeight: 28,
      },
    ),
    `potęgi liczby ${base} modulo ${modulus}`,
    {maxWidth: MAX_WIDTH},
  );
}

function drawState(state: State, {p, q, e, plaintext}: Input): Drawing {
  const {n, totient, d, ciphertext, decrypted, power} = state;
  const sections: Drawing[] = [
    drawTable([[n ?? '?', e, p, q, totient ?? '?', d ?? '?']], {
      headers: ['n', 'e', 'p', 'q', 'φ', 'd'],
      tones: (_, column) => (column < 2 ? 'info' : 'accent'),
    }),
    drawTable([[plaintext, ciphertext ?? '?', decrypted ?? '?']], {
      headers: ['wiadomość', 'szyfrogram', 'odczytano'],
      tones: (_, column) => (column === 1 ? 'info' : 'accent'),
    }),
  ];
  if (power) {
    sections.push(drawSquares(power.trace, power.stepIndex));
  }
  return placeAt(stackVertically(sections), {x: 0, y: 0}, 'top');
}

export default defineExample({
  title: 'Algorytm RSA',
  fields,
  presets: {
    'Małe liczby': {p: 5, q: 11, e: 3, plaintext: 8},
    'Większy klucz': {p: 89, q: 97, e: 17, plaintext: 2027},
    'Wielokrotność p': {...WORKED_EXAMPLE, plaintext: 26},
  },
  random(random) {
    const [p, q] = random.shuffle(PRIMES.filter(prime => prime > 10));
    const totient = (p - 1) * (q - 1);
    const e = random.pick(PRIMES.filter(prime => totient % prime !== 0));
    return {p, q, e, plaintext: random.integer(2, p * q - 2)};
  },
  pseudocode: [
    'n ← p · q',
    'φ ← (p − 1) · (q − 1)',
    'd ← odwrotność(e, φ)',
    'c ← m^{e} mod n  // nadawca',
    'm ← c^{d} mod n  // odbiorca',
  ],
  *run(input): Steps<State> {
    validatePrimes(input);
    const {p, q, e, plaintext} = input;
    const n = p * q;
    const totient = (p - 1) * (q - 1);
    const d = computePrivateExponent(e, totient);
    if (plaintext >= n) {
      throw new InputError(
        `Wiadomość musi być mniejsza od modułu n = ${n}.`,
        'plaintext',
      );
    }

    const state: State = {n};
    yield {
      state,
      line: 1,
      message: `Odbiorca mnoży swoje liczby pierwsze: n = ${p} · ${q} = ${n}.`,
      counters: {'Iloczyn potęg': '–'},
    };
    state.totient = totient;
    yield {
      state,
      line: 2,
      message: `Znając oba czynniki, oblicza φ = ${p - 1} · ${q - 1} = ${totient}.`,
    };
    state.d = d;
    yield {
      state,
      line: 3,
      message: `Wykładnik prywatny to d = ${d}, bo (${e} · ${d}) mod ${totient} = 1. Odbiorca ogłasza klucz (${n}, ${e}).`,
    };
    const encryption = tracePower(plaintext, e, n);
    state.ciphertext = yield* explainPower(state, encryption, 4);
    yield {
      state,
      line: 4,
      message: `Nadawca wysyła szyfrogram c = ${plaintext}^{${e}} mod ${n} = ${state.ciphertext}.`,
    };
    const decryption = tracePower(state.ciphertext, d, n);
    state.decrypted = yield* explainPower(state, decryption, 5);
    yield {
      state,
      line: 5,
      message: `Odbiorca odzyskuje wiadomość: ${state.ciphertext}^{${d}} mod ${n} = ${state.decrypted}.`,
    };
  },
  draw: (state, stage) => drawState(state, stage.input),
  legend: {info: 'jawne', accent: 'tajne', primary: 'czynnik iloczynu'},
  programs: {
    parseInput(text) {
      const [p, q, e, count, plaintext] = readNumbers(text);
      return count === 1 ? {p, q, e, plaintext} : null;
    },
    formatOutput: ({n, d, ciphertext, decrypted}) =>
      `${n} ${d}\n${ciphertext} ${decrypted}`,
  },
});
