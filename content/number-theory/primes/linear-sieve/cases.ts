import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

function factorizeByTrialDivision(value: number): number[] {
  for (let divisor = 2; divisor * divisor <= value; divisor++) {
    if (value % divisor === 0) {
      return [divisor, ...factorizeByTrialDivision(value / divisor)];
    }
  }
  return [value];
}

function createRange(first: number, last: number): number[] {
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}

function createCase(name: string, n: number, queries: number[]): TestCase {
  const primes = createRange(2, n).filter(
    value => factorizeByTrialDivision(value).length === 1,
  );
  return {
    name,
    input: formatLines([[n, queries.length], queries]),
    expected: formatLines([primes, ...queries.map(factorizeByTrialDivision)]),
  };
}

export default defineCases({
  input:
    'Granica sita $n$ od 1 do $10^6$ i liczba zapytań $q$, a po nich $q$ liczb od 2 do $n$.',
  output:
    'Wiersz z liczbami pierwszymi nie większymi od $n$, a pod nim dla każdego zapytania wiersz z czynnikami pierwszymi w kolejności niemalejącej.',
  cases: [
    createCase('worked example', 30, [28, 29, 30]),
    createCase('no primes', 1, []),
    createCase('smallest prime', 2, [2]),
    createCase('limit is the square of a prime', 49, [49]),
    createCase('every number up to the limit', 500, createRange(2, 500)),
    createCase('prime powers', 4096, [4096, 2187, 3125, 2401, 3721]),
    createCase('random queries', 1e5, createRandom(1).integers(1000, 2, 1e5)),
  ],
});
