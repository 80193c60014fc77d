import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Query = [value: bigint, modulus: bigint, inverse: bigint | null];

const LIMIT = 10n ** 18n;

const random = createRandom(1);

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([
      queries.length,
      ...queries.map(([value, modulus]) => [value, modulus]),
    ]),
    expected: formatLines(queries.map(([, , inverse]) => inverse ?? 'BRAK')),
  };
}

function solveByBruteForce(value: bigint, modulus: bigint): Query {
  for (let inverse = 0n; inverse < modulus; inverse++) {
    if ((value * inverse - 1n) % modulus === 0n) {
      return [value, modulus, inverse];
    }
  }
  return [value, modulus, null];
}

/** Two factors are each other's inverses modulo their product minus 1. */
function createLargeQuery(): Query {
  const value = random.bigInteger(2n, 10n ** 9n);
  const inverse = random.bigInteger(2n, 10n ** 9n);
  return [value, value * inverse - 1n, inverse];
}

export default defineCases({
  input:
    'Liczba zapytań, a w każdym z nich liczba całkowita $a$ ($|a| \\le 10^{18}$) i moduł $m$ od 1 do $10^{18}$.',
  output:
    'Dla każdego zapytania odwrotność $a$ modulo $m$ albo `BRAK`. Modulo 1 wszystkie liczby przystają, więc odwrotnością jest wtedy `0`.',
  cases: [
    createCase('worked examples', [
      [7n, 26n, 15n],
      [3n, 10n, 7n],
      [4n, 10n, null],
    ]),
    createCase('no queries', []),
    createCase('multiples of the modulus', [
      [0n, 7n, null],
      [14n, 7n, null],
      [-7n, 7n, null],
      [0n, 1n, 0n],
      [5n, 1n, 0n],
    ]),
    createCase('values outside the residue range', [
      [33n, 26n, 15n],
      [-7n, 26n, 11n],
      [-1n, 2n, 1n],
    ]),
    createCase('64-bit limits', [
      [1n, LIMIT, 1n],
      [LIMIT - 1n, LIMIT, LIMIT - 1n],
      [-LIMIT, LIMIT - 1n, LIMIT - 2n],
      [LIMIT - 2n, LIMIT, null],
      // Consecutive Fibonacci numbers; the inverse comes from Python's pow.
      [420196140727489673n, 679891637638612258n, 259695496911122585n],
    ]),
    createCase(
      'random small moduli',
      random.array(300, () =>
        solveByBruteForce(
          random.bigInteger(-1000n, 1000n),
          random.bigInteger(1n, 500n),
        ),
      ),
    ),
    createCase('random large moduli', random.array(500, createLargeQuery)),
  ],
});
