import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const DIGITS = '0123456789';
const LONG_DIVISOR = 10n ** 25n - 1n;

const random = createRandom(7);

function createCase(name: string, a: string, b: string): TestCase {
  return {
    name,
    input: formatLines([a, b]),
    expected: formatLines([BigInt(a) / BigInt(b), BigInt(a) % BigInt(b)]),
  };
}

export default defineCases({
  input:
    'W pierwszym wierszu dzielna (do $10\\,000$ cyfr), w drugim dzielnik (do 500 cyfr). Obie liczby są całkowite i nieujemne.',
  output: 'Iloraz, a pod nim reszta. Gdy dzielnik jest zerem, słowo `BRAK`.',
  cases: [
    createCase('worked example', '74215', '36'),
    {
      name: 'zero divisor',
      input: formatLines(['5', '00']),
      expected: formatLines(['BRAK']),
    },
    createCase('zero dividend', '0', '7'),
    createCase('dividend below the divisor', '99999', `${LONG_DIVISOR}`),
    createCase('equal values with leading zeros', '036', '00036'),
    createCase(
      'exact division with zeros in the quotient',
      `${LONG_DIVISOR * (10n ** 40n + 900n)}`,
      `${LONG_DIVISOR}`,
    ),
    createCase('maximum length', random.string(10_000, DIGITS), '7'),
    createCase(
      'random long divisor',
      random.string(900, DIGITS),
      random.string(150, DIGITS),
    ),
  ],
});
