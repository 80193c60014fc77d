import {
  InputError,
  defineExample,
  defineIntegerField,
  defineToggleField,
  readNumbers,
  type Steps,
} from '@player';
import {
  ATTACKER_KEY,
  WORKED_EXAMPLE,
  simulateExchange,
  type Exchange,
  type Party,
} from './algorithm';
import {drawExchange, type Phase} from './drawing';

/** Safe primes, each with a primitive root. */
const GROUPS = [
  {p: 23, g: 5},
  {p: 47, g: 5},
  {p: 59, g: 2},
  {p: 83, g: 2},
];

interface State {
  exchange: Exchange;
  phase: Phase;
}

function defineKeyField(label: string, defaultKey: number) {
  return defineIntegerField({label, default: defaultKey, min: 1, max: 99});
}

function validateGroup(p: number, g: number): void {
  for (let divisor = 2; divisor * divisor <= p; divisor++) {
    if (p % divisor === 0) {
      throw new InputError(
        `Liczba ${p} nie jest pierwsza: dzieli się przez ${divisor}.`,
        'p',
      );
    }
  }
  if (g > p - 2) {
    throw new InputError(`Podstawa może wynosić najwyżej ${p - 2}.`, 'g');
  }
}

function explainSecret(
  name: string,
  party: Party,
  p: number,
): {line: number | number[]; message: string} {
  const {receivedKey, privateKey, secret} = party;
  if (!party.isReceivedKeyValid) {
    return {
      line: [4, 5],
      message: `${name} odrzuca liczbę ${receivedKey}, bo jej potęgi modulo ${p} zbyt łatwo zgadnąć.`,
    };
  }
  return {
    line: 6,
    message: `${name} oblicza sekret z odebranej liczby: ${receivedKey}^{${privateKey}} mod ${p} = ${secret}.`,
  };
}

export default defineExample({
  title: 'Protokół Diffiego-Hellmana',
  fields: {
    p: defineIntegerField({
      label: 'Liczba pierwsza p',
      default: WORKED_EXAMPLE.p,
      min: 5,
      max: 97,
    }),
    g: defineIntegerField({
      label: 'Podstawa g',
      default: WORKED_EXAMPLE.g,
      min: 2,
      max: 95,
    }),
    a: defineKeyField('Wykładnik Alicji a', WORKED_EXAMPLE.a),
    b: defineKeyField('Wykładnik Bartka b', WORKED_EXAMPLE.b),
    hasAttacker: defineToggleField({
      label: 'Ewa podmienia klucze',
      default: false,
    }),
    z: defineKeyField('Wykładnik Ewy z', ATTACKER_KEY),
  },
  visibleWhen: {z: input => input.hasAttacker},
  presets: {
    'Sam podsłuch': {...WORKED_EXAMPLE, hasAttacker: false},
    'Atak pośrednika': {...WORKED_EXAMPLE, hasAttacker: true, z: ATTACKER_KEY},
    'Słaby klucz': {...WORKED_EXAMPLE, a: 23, hasAttacker: false},
  },
  random(random) {
    const {p, g} = random.pick(GROUPS);
    // The exponent (p - 1) / 2 gives the invalid public key p - 1.
    const exponents = Array.from(
      {length: p - 3},
      (_, index) => index + 2,
    ).filter(exponent => exponent !== (p - 1) / 2);
    const [a, b, z] = random.shuffle(exponents);
    return {p, g, a, b, z};
  },
  pseudocode: [
    'funkcja uzgodnij(p, g, x)',
    '  wyślij potęga(g, x, p)',
    '  odbierz Y',
    '  jeżeli Y ≤ 1 lub Y ≥ p − 1 to',
    '    zwróć brak',
    '  zwróć potęga(Y, x, p)',
  ],
  *run({p, g, a, b, hasAttacker, z}): Steps<State> {
    validateGroup(p, g);
    const exchange = simulateExchange({p, g, a, b}, hasAttacker ? z : null);
    const {alice, bob, attacker} = exchange;
    yield {
      state: {exchange, phase: 'privateKeys'},
      line: 1,
      message: `Wszyscy znają p = ${p} i g = ${g}. Wykładnik ${a} zna tylko Alicja, a wykładnik ${b} tylko Bartek.`,
      counters: {Moduł: p, 'Wysłane klucze': 0},
    };
    yield {
      state: {exchange, phase: 'aliceSends'},
      line: 2,
      message: `Alicja wysyła A = ${g}^{${a}} mod ${p} = ${alice.publicKey}.`,
      counters: {'Wysłane klucze': 1},
    };
    yield {
      state: {exchange, phase: 'bobSends'},
      line: 2,
      message: `Bartek wysyła B = ${g}^{${b}} mod ${p} = ${bob.publicKey}.`,
      counters: {'Wysłane klucze': 2},
    };
    if (attacker) {
      yield {
        state: {exchange, phase: 'attackerSends'},
        line: 3,
        message: `Ewa zatrzymuje oba klucze. Zamiast nich strony odbierają Z = ${g}^{${z}} mod ${p} = ${alice.receivedKey}.`,
        counters: {'Wysłane klucze': 4},
      };
    }
    yield {
      state: {exchange, phase: 'aliceSecret'},
      ...explainSecret('Alicja', alice, p),
    };
    yield {
      state: {exchange, phase: 'bobSecret'},
      ...explainSecret('Bartek', bob, p),
    };
    if (attacker && alice.isReceivedKeyValid) {
      yield {
        state: {exchange, phase: 'attackerSecrets'},
        line: 6,
        message: `Ewa podnosi przejęte klucze do potęgi ${z}. Z Alicją dzieli sekret ${attacker.withAlice.secret}, a z Bartkiem ${attacker.withBob.secret}.`,
      };
    }
  },
  draw: ({exchange, phase}, stage) =>
    drawExchange(exchange, stage.input.g, phase),
  legend: {
    accent: 'klucz prywatny',
    info: 'publiczny',
    danger: 'podstawiony',
    success: 'sekret',
  },
  programs: {
    parseInput(text) {
      const [p, g, count, a, b] = readNumbers(text);
      return count === 1 ? {p, g, a, b} : null;
    },
    formatOutput({exchange: {alice, bob}}) {
      if (!alice.isReceivedKeyValid || !bob.isReceivedKeyValid) {
        return 'BRAK';
      }
      return `${alice.publicKey} ${bob.publicKey} ${alice.secret} ${bob.secret}`;
    },
  },
});
