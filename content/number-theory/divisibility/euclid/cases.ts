import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

function createCase(name: string, a: bigint, b: bigint, gcd: bigint): TestCase {
  return {
    name,
    input: formatLines([[a, b]]),
    expected: formatLines([gcd, gcd]),
  };
}

function findGcdByBruteForce(a: bigint, b: bigint): bigint {
  let divisor = a;
  while (a % divisor !== 0n || b % divisor !== 0n) {
    divisor--;
  }
  return divisor;
}

function createRandomCase(index: number): TestCase {
  // Without a shared factor, most random pairs are coprime.
  const factor = random.bigInteger(2n, 30n);
  const a = factor * random.bigInteger(1n, 300n);
  const b = factor * random.bigInteger(1n, 300n);
  return createCase(`random pair ${index}`, a, b, findGcdByBruteForce(a, b));
}

export default defineCases({
  input: 'Dwie liczby całkowite $a$ i $b$, każda od $-10^{18}$ do $10^{18}$.',
  output:
    'Dwa wiersze z tą samą liczbą: NWD obliczony iteracyjnie i rekurencyjnie. Dla dwóch zer wynikiem jest `0`.',
  cases: [
    createCase('worked example', 96n, 42n, 6n),
    createCase('smaller number first', 42n, 96n, 6n),
    createCase('equal numbers', 17n, 17n, 17n),
    createCase('zero first', 0n, 5n, 5n),
    createCase('negative number and zero', -5n, 0n, 5n),
    createCase('both zero', 0n, 0n, 0n),
    createCase('negative first', -12n, 18n, 6n),
    createCase('negative second', 12n, -18n, 6n),
    createCase('both negative', -12n, -18n, 6n),
    createCase('too slow by subtraction', 10n ** 18n, 1n, 1n),
    createCase('64-bit result', 10n ** 18n, 6n * 10n ** 17n, 2n * 10n ** 17n),
    createCase('Fibonacci pair', 679891637638612258n, 420196140727489673n, 1n),
    ...random.array(4, createRandomCase),
  ],
});
