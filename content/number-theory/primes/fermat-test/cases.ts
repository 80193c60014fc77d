import {defineCases, formatLines, type TestCase} from '@cases';

function createCase(
  name: string,
  numbers: bigint[],
  shouldPass: (n: bigint) => boolean,
): TestCase {
  return {
    name,
    input: formatLines([numbers.length, numbers]),
    expected: formatLines(numbers.map(n => (shouldPass(n) ? 'TAK' : 'NIE'))),
  };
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
  input:
    'Liczba zapytań $q$, a po niej $q$ liczb całkowitych od $1$ do $10^{18}$.',
  output:
    'Dla każdej liczby jeden wiersz: `NIE`, jeśli na pewno nie jest pierwsza, albo `TAK`, jeśli w 20 próbach nie znalazł się świadek. Odpowiedź `TAK` może dostać także liczba Carmichaela.',
  cases: [
    createCase(
      'worked example',
      [91n, 97n, 341n, 561n],
      isPrimeByTrialDivision,
    ),
    createCase(
      'every number up to 1000',
      Array.from({length: 1000}, (_, index) => BigInt(index + 1)),
      isPrimeByTrialDivision,
    ),
    createCase(
      'pseudoprimes to base 2',
      [1387n, 2047n, 2701n, 3277n, 4294967297n],
      isPrimeByTrialDivision,
    ),
    createCase(
      'Carmichael numbers with small factors',
      [561n, 1105n, 1729n, 2465n, 2821n],
      isPrimeByTrialDivision,
    ),
    // 3215031751 = 151 * 751 * 28351. None of these factors divides any of the
    // 20 bases drawn from seed 12345, so a correct Fermat test accepts it.
    createCase('Carmichael false positive', [3215031751n], () => true),
    // Confirmed with GNU coreutils `factor`.
    createCase(
      'large primes',
      [1000000007n, 999999999989n, 999999999999999967n, 999999999999999989n],
      () => true,
    ),
    createCase(
      'large composites',
      [999999937n ** 2n, 999999929n * 999999937n, 10n ** 18n - 1n, 10n ** 18n],
      () => false,
    ),
  ],
});
