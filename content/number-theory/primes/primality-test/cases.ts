import {checkPrimeSync} from 'node:crypto';
import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

function createCase(name: string, values: number[]): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines(
      values.map(value =>
        value > 1 && checkPrimeSync(BigInt(value)) ? 'TAK' : 'NIE',
      ),
    ),
  };
}

export default defineCases({
  input:
    'Liczba zapytań $q$, a po niej $q$ liczb całkowitych od $-10^{12}$ do $10^{12}$.',
  output:
    'Dla każdej liczby jeden wiersz: `TAK`, jeśli jest pierwsza, albo `NIE`.',
  cases: [
    createCase('worked example', [91, 97]),
    createCase('no queries', []),
    createCase('numbers below 2', [1, 0, -1, -2, -7, -1e12]),
    createCase(
      'every number from 2 to 200',
      Array.from({length: 199}, (_, index) => index + 2),
    ),
    createCase('squares of primes', [4, 9, 25, 46349 ** 2, 999983 ** 2]),
    createCase('pseudoprimes', [341, 561, 1105, 2047, 3215031751]),
    createCase(
      'large numbers',
      [2147483647, 4294967291, 4294967297, 999999999989, 1e12],
    ),
    createCase('random numbers', createRandom(1).integers(300, 2, 1e8)),
  ],
});
