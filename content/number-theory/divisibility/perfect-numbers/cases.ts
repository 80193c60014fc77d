import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Verdict = 'TAK' | 'NIE';
type Query = [n: number, sum: number, perfect: Verdict, amicable: Verdict];

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, queries.map(([n]) => n)]),
    expected: formatLines(queries.map(([, ...answer]) => answer)),
  };
}

function sumDivisorsByBruteForce(n: number): number {
  let sum = 0;
  for (let candidate = 1; candidate < n; candidate++) {
    if (n % candidate === 0) {
      sum += candidate;
    }
  }
  return sum;
}

function solveByBruteForce(n: number): Query {
  const sum = sumDivisorsByBruteForce(n);
  const isAmicable = sum !== n && sumDivisorsByBruteForce(sum) === n;
  return [n, sum, sum === n ? 'TAK' : 'NIE', isAmicable ? 'TAK' : 'NIE'];
}

export default defineCases({
  input:
    'Liczba zapytań, a potem tyle liczb całkowitych $n$, każda od $1$ do $10^{12}$.',
  output:
    'Dla każdej liczby wiersz z sumą $s(n)$ i dwiema odpowiedziami `TAK` albo `NIE`: czy jest doskonała i czy jest zaprzyjaźniona z liczbą $s(n)$.',
  cases: [
    createCase('worked example', [16, 28, 220, 284].map(solveByBruteForce)),
    createCase('one and primes', [1, 2, 3, 97, 8191].map(solveByBruteForce)),
    createCase('squares', [4, 9, 25, 36, 1024].map(solveByBruteForce)),
    createCase(
      'amicable pairs',
      [1184, 1210, 2620, 2924, 12285, 14595].map(solveByBruteForce),
    ),
    createCase('published perfect numbers', [
      [6, 6, 'TAK', 'NIE'],
      [496, 496, 'TAK', 'NIE'],
      [8128, 8128, 'TAK', 'NIE'],
      [33550336, 33550336, 'TAK', 'NIE'],
      [8589869056, 8589869056, 'TAK', 'NIE'],
    ]),
    // s(2^10 * 5^9) = (2^11 - 1) * (5^10 - 1) / 4 - 2^10 * 5^9.
    createCase('sum above 2^31', [[2000000000, 2997558082, 'NIE', 'NIE']]),
    createCase(
      'random numbers',
      createRandom(1).integers(300, 1, 10000).map(solveByBruteForce),
    ),
  ],
});
