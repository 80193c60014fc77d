import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Query = [iban: string, isValid: boolean];

const DIGITS = '0123456789';
const ALPHABET = `${DIGITS}ABCDEFGHIJKLMNOPQRSTUVWXYZ`;
const DIGIT_PAIRS = Array.from({length: 100}, (_, value) =>
  String(value).padStart(2, '0'),
);

const random = createRandom(1);

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries.map(([iban]) => iban)]),
    expected: formatLines(
      queries.map(([, isValid]) => (isValid ? 'TAK' : 'NIE')),
    ),
  };
}

function createIban(countryCode: string, bban: string): string {
  const digits = [...`${bban}${countryCode}00`]
    .map(symbol => ALPHABET.indexOf(symbol))
    .join('');
  const checkDigits = String(98n - (BigInt(digits) % 97n)).padStart(2, '0');
  return countryCode + checkDigits + bban;
}

function createPolishIban(): string {
  return createIban('PL', random.string(24, DIGITS));
}

function listCheckDigitVariants(validCheckDigits: string): Query[] {
  let iban = createPolishIban();
  while (iban.slice(2, 4) !== validCheckDigits) {
    iban = createPolishIban();
  }
  return DIGIT_PAIRS.map(pair => [
    `PL${pair}${iban.slice(4)}`,
    pair === validCheckDigits,
  ]);
}

function createTranspositionQuery(): Query {
  const symbols = [...createPolishIban()];
  const [i, j] = random.integers(2, 2, symbols.length - 1);
  [symbols[i], symbols[j]] = [symbols[j], symbols[i]];
  return [symbols.join(''), symbols[i] === symbols[j]];
}

function createAlphanumericQuery(): Query {
  return [
    createIban('ZZ', random.string(random.integer(11, 30), ALPHABET)),
    true,
  ];
}

export default defineCases({
  input:
    'Liczba $q$, a po niej $q$ wierszy do 100 znaków, każdy z numerem IBAN wraz z kodem kraju. Spacje i wielkość liter nie mają znaczenia.',
  output: '`TAK` dla każdego poprawnego numeru rachunku, `NIE` dla błędnego.',
  cases: [
    createCase('worked example', [
      ['PL77 9990 1237 0000 0000 5678 1234', true],
      ['PL77 9990 1237 0000 0000 5768 1234', false],
    ]),
    createCase('published specimen numbers', [
      ['GB82 WEST 1234 5698 7654 32', true],
      ['gb82west12345698765432', true],
      ['DE89 3704 0044 0532 0130 00', true],
      [' NO93 8601 1117 947 ', true],
    ]),
    createCase(
      'malformed numbers',
      [
        '',
        'PL',
        '77999012370000000056781234',
        'PL77-9990-1237-0000-0000-5678-1234',
        'PL77–9990–1237–0000–0000–5678–1234',
        '1'.repeat(100),
      ].map(iban => [iban, false]),
    ),
    createCase('invalid format with remainder 1', [
      [createIban('PL', '1'.repeat(23)), false],
      [createIban('PL', '1'.repeat(25)), false],
      [createIban('PL', `${'1'.repeat(23)}A`), false],
      [createIban('ZZ', '1'.repeat(10)), false],
      [createIban('ZZ', '1'.repeat(31)), false],
      [createIban('Z1', '1'.repeat(20)), false],
    ]),
    createCase(
      'check digits congruent modulo 97',
      ['02', '97', '98'].flatMap(listCheckDigitVariants),
    ),
    createCase(
      'random transpositions',
      random.array(1000, createTranspositionQuery),
    ),
    createCase(
      'random alphanumeric accounts',
      random.array(1000, createAlphanumericQuery),
    ),
  ],
});
