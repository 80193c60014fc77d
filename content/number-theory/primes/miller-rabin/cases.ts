import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

// The only primes from 10^18 - 129 to 10^18, by GNU coreutils `factor`.
const LARGEST_PRIMES = [123n, 33n, 11n].map(offset => 10n ** 18n - offset);

// The smallest strong pseudoprimes to the first 1, 2, 3, 4, 5, 6 and 8 primes.
const STRONG_PSEUDOPRIMES = [
  23n * 89n,
  829n * 1657n,
  2251n * 11251n,
  151n * 751n * 28351n,
  6763n * 10627n * 29947n,
  1303n * 16927n * 157543n,
  10670053n * 32010157n,
];

function createCase(
  name: string,
  numbers: bigint[],
  isPrime: (n: bigint) => boolean,
): TestCase {
  return {
    name,
    input: formatLines([numbers.length, ...numbers]),
    expected: formatLines(numbers.map(n => (isPrime(n) ? 'TAK' : 'NIE'))),
  };
}

function createRange(start: bigint, length: number): bigint[] {
  return Array.from({length}, (_, index) => start + BigInt(index));
}

function isPrimeByTrialDivision(n: bigint): boolean {
  for (let divisor = 2n; divisor * divisor <= n; divisor++) {
    if (n % divisor === 0n) {
      return false;
    }
  }
  return n > 1n;
}

export default defineCases({
  input: 'Liczba $q$, a po niej $q$ badanych liczb, każda od $1$ do $10^{18}$.',
  output:
    'Po jednym wierszu na badaną liczbę: `TAK`, jeśli jest pierwsza, a w przeciwnym razie `NIE`.',
  cases: [
    createCase(
      'worked example',
      [561n, 113n, 2047n, 3215031751n, 1000000007n],
      isPrimeByTrialDivision,
    ),
    createCase('no queries', [], isPrimeByTrialDivision),
    createCase(
      'every number up to 3000',
      createRange(1n, 3000),
      isPrimeByTrialDivision,
    ),
    createCase('strong pseudoprimes', STRONG_PSEUDOPRIMES, () => false),
    createCase(
      'composites without small factors',
      [1093n ** 2n, 999983n ** 3n, 999999937n ** 2n, 999999929n * 999999937n],
      () => false,
    ),
    createCase(
      'random numbers around 2^32',
      random.array(150, () => random.bigInteger(2n ** 31n, 2n ** 33n)),
      isPrimeByTrialDivision,
    ),
    createCase('top of the range', createRange(10n ** 18n - 129n, 130), n =>
      LARGEST_PRIMES.includes(n),
    ),
  ],
});
