import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Each query is the product of one ascending list of primes. */
function createCase(name: string, factorizations: number[][]): TestCase {
  const numbers = factorizations.map(factors =>
    factors.reduce((product, factor) => product * BigInt(factor), 1n),
  );
  return {
    name,
    input: formatLines([numbers.length, ...numbers]),
    expected: formatLines(factorizations),
  };
}

function factorizeByTrialDivision(n: number): number[] {
  for (let divisor = 2; divisor * divisor <= n; divisor++) {
    if (n % divisor === 0) {
      return [divisor, ...factorizeByTrialDivision(n / divisor)];
    }
  }
  return [n];
}

function repeatFactor(prime: number, exponent: number): number[] {
  return Array<number>(exponent).fill(prime);
}

// The listed primes were confirmed with GNU coreutils `factor`.
export default defineCases({
  input:
    'Liczba $q$, a po niej $q$ liczb do rozłożenia, każda od $2$ do $10^{18}$.',
  output:
    'Dla każdej liczby wiersz z jej czynnikami pierwszymi w kolejności niemalejącej, z powtórzeniami.',
  cases: [
    createCase('worked example', [
      [83, 103],
      [999999929, 999999937],
    ]),
    // Includes 4, 21 (which needs c = 2) and 1363 (which needs c = 3).
    createCase(
      'every number from 2 to 1500',
      Array.from({length: 1499}, (_, index) =>
        factorizeByTrialDivision(index + 2),
      ),
    ),
    {
      name: 'largest prime in range',
      input: formatLines([1, 999999999999999989n]),
      expected: formatLines([999999999999999989n]),
    },
    createCase('prime powers', [
      repeatFactor(2, 59),
      repeatFactor(3, 37),
      repeatFactor(999983, 3),
      repeatFactor(999999937, 2),
    ]),
    createCase('pseudoprimes', [
      factorizeByTrialDivision(561),
      factorizeByTrialDivision(3215031751),
      [10670053, 32010157],
    ]),
    createCase('many factors near 10^18', [
      [...repeatFactor(2, 18), ...repeatFactor(5, 18)],
      [3, 3, 3, 3, 7, 11, 13, 19, 37, 52579, 333667],
      [2, 3, 5, 7, 11, 13, 17, 19, 23, 29, 31, 37, 41, 43, 47],
    ]),
    createCase(
      'random numbers',
      random.integers(100, 2, 1e9).map(factorizeByTrialDivision),
    ),
  ],
});
