import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MAX_N = 10n ** 18n;
const random = createRandom(7);

function createCase(
  name: string,
  n: number | bigint,
  divisors: (number | bigint)[],
  count: number | bigint,
): TestCase {
  return {
    name,
    input: formatLines([[n, divisors.length], divisors]),
    expected: formatLines([count]),
  };
}

function createBruteForceCase(
  name: string,
  n: number,
  divisors: number[],
): TestCase {
  const multiples = Array.from({length: n}, (_, index) => index + 1).filter(
    value => divisors.some(divisor => value % divisor === 0),
  );
  return createCase(name, n, divisors, multiples.length);
}

export default defineCases({
  input:
    'Liczby $n$ (od 0 do $10^{18}$) i $k$ (od 0 do 20), a po nich $k$ dzielników, każdy od 1 do $10^{18}$.',
  output:
    'Ile liczb od 1 do $n$ dzieli się przez co najmniej jeden z podanych dzielników.',
  cases: [
    createBruteForceCase('worked example', 100, [4, 6, 10]),
    createBruteForceCase('no divisors', 50, []),
    createBruteForceCase('empty range', 0, [1, 2]),
    createBruteForceCase('duplicates, LCM equal to n', 60, [12, 5, 12, 61, 60]),
    createCase('sum of set sizes overflows', MAX_N, Array(12).fill(1), MAX_N),
    createCase(
      'LCM of two coprime divisors overflows',
      MAX_N,
      [2n ** 32n, 2n ** 32n + 1n],
      MAX_N / 2n ** 32n + MAX_N / (2n ** 32n + 1n),
    ),
    // Of every 30 consecutive integers, 22 are divisible by 2, 3 or 5.
    createCase(
      'result above 2^53',
      30n * 33333333333333333n,
      [2, 3, 5],
      22n * 33333333333333333n,
    ),
    createBruteForceCase('20 divisors', 200000, random.integers(20, 2, 60)),
  ],
});
