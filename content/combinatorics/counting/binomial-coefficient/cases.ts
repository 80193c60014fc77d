import {defineCases, formatLines, type TestCase} from '@cases';

function computeFactorial(n: number): bigint {
  return n === 0 ? 1n : BigInt(n) * computeFactorial(n - 1);
}

function computeFromDefinition(n: number, k: number): bigint {
  if (k < 0 || k > n) {
    return 0n;
  }
  return computeFactorial(n) / (computeFactorial(k) * computeFactorial(n - k));
}

function createCase(name: string, n: number, k: number): TestCase {
  const row = Array.from({length: n + 1}, (_, column) =>
    computeFromDefinition(n, column),
  );
  return {
    name,
    input: formatLines([[n, k]]),
    expected: formatLines([computeFromDefinition(n, k), row]),
  };
}

export default defineCases({
  input:
    'Liczba $n$ od 0 do 66 i liczba całkowita $k$. Zakładamy, że $|k| \\le 10^9$.',
  output:
    'Symbol $\\binom{n}{k}$ obliczony mnożeniem i dzieleniem, a pod nim cały wiersz numer $n$ trójkąta Pascala. Dla $k < 0$ i dla $k > n$ symbol jest równy `0`.',
  cases: [
    createCase('worked example', 6, 3),
    createCase('empty set', 0, 0),
    createCase('k greater than n', 4, 7),
    createCase('negative k', 1, -1),
    createCase('lottery', 49, 6),
    createCase('intermediate product above 2^63', 62, 31),
    createCase('largest result', 66, 33),
    createCase('k close to n', 66, 64),
  ],
});
