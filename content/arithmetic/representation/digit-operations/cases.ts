import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MAX_VALUE = 10n ** 18n;

const random = createRandom(1);

/** Works on the decimal text, with no division by 10. */
function describeDigits(n: bigint): (number | bigint)[] {
  const sign = n < 0n ? -1n : 1n;
  const magnitude = sign * n;
  const digits = [...String(magnitude)];
  const sum = digits.reduce((total, digit) => total + Number(digit), 0);
  const digitalRoot = n === 0n ? 0n : 1n + ((magnitude - 1n) % 9n);
  const reversed = sign * BigInt(digits.toReversed().join(''));
  return [digits.length, sum, digitalRoot, reversed];
}

function createCase(name: string, values: bigint[]): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines(values.map(describeDigits)),
  };
}

function createRandomValue(): bigint {
  const limit = 10n ** random.bigInteger(1n, 18n);
  return random.bigInteger(-limit, limit);
}

export default defineCases({
  input:
    'Liczba zapytań $q$, a potem $q$ liczb całkowitych od $-10^{18}$ do $10^{18}$.',
  output:
    'Dla każdej liczby wiersz z czterema wartościami: liczba cyfr, suma cyfr, pierwiastek cyfrowy i liczba o odwróconych cyfrach. Minus wpływa tylko na ostatnią z nich.',
  cases: [
    createCase('worked example', [40725n, -1200n]),
    createCase('no queries', []),
    createCase('single digits', [0n, 1n, 9n, -1n, -9n]),
    createCase('zeros and palindromes', [10n, 100n, 1001n, 12321n, -505n]),
    createCase('repeated summation', [19n, 199n, 70496n]),
    createCase('64-bit values', [
      1000000009n,
      10n ** 15n - 1n,
      MAX_VALUE - 1n,
      MAX_VALUE,
      -MAX_VALUE,
    ]),
    createCase('random values', random.array(2000, createRandomValue)),
  ],
});
