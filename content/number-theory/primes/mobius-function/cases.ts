import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

function listNumbersUpTo(limit: number): number[] {
  return Array.from({length: limit}, (_, index) => index + 1);
}

function findPrimeFactors(n: number): number[] {
  for (let divisor = 2; divisor * divisor <= n; divisor++) {
    if (n % divisor === 0) {
      return [divisor, ...findPrimeFactors(n / divisor)];
    }
  }
  return n === 1 ? [] : [n];
}

function computeMobiusByDefinition(n: number): number {
  const factors = findPrimeFactors(n);
  const isSquareFree = new Set(factors).size === factors.length;
  return isSquareFree ? (-1) ** factors.length : 0;
}

function computeGcd(a: number, b: number): number {
  return b === 0 ? a : computeGcd(b, a % b);
}

function countCoprimePairsByBruteForce(limit: number): number {
  const numbers = listNumbersUpTo(limit);
  return numbers.flatMap(a => numbers.filter(b => computeGcd(a, b) === 1))
    .length;
}

function createCase(
  name: string,
  limit: number,
  numbers: number[],
  pairCount = countCoprimePairsByBruteForce(limit),
): TestCase {
  return {
    name,
    input: formatLines([[numbers.length, limit], numbers]),
    expected: formatLines([
      numbers.map(computeMobiusByDefinition),
      listNumbersUpTo(limit).map(computeMobiusByDefinition),
      pairCount,
    ]),
  };
}

export default defineCases({
  input:
    'Liczby $q$ i $m$, gdzie $1 \\le m \\le 10^6$, a po nich $q$ argumentów funkcji, każdy od $1$ do $10^{12}$.',
  output:
    'Trzy wiersze: wartości $\\mu$ dla podanych argumentów, tablica od $\\mu(1)$ do $\\mu(m)$ oraz liczba uporządkowanych par względnie pierwszych o wyrazach od $1$ do $m$.',
  cases: [
    createCase('worked example', 6, [30, 12, 6]),
    createCase('minimum input', 1, [1]),
    createCase('repeated factors', 49, [4, 18, 49, 150, 1024, 2 * 65537 ** 2]),
    createCase('every number up to 300', 300, listNumbersUpTo(300)),
    createCase('random numbers', 97, createRandom(1).integers(50, 1, 1e8)),
    createCase('64-bit arguments', 2, [
      4294967297,
      200560490130,
      999999999989,
      10 ** 12,
    ]),
    // The pair count is 2 * (φ(1) + ... + φ(60000)) - 1, with Euler's totient φ.
    createCase('pair count above 2^31', 60000, [2], 2188555011),
  ],
});
