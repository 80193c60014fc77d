import {defineCases, formatLines, type TestCase} from '@cases';

function isPrimeByTrialDivision(value: number): boolean {
  for (let divisor = 2; divisor * divisor <= value; divisor++) {
    if (value % divisor === 0) {
      return false;
    }
  }
  return value >= 2;
}

function createCase(name: string, a: number, b: number): TestCase {
  const values = Array.from({length: b - a + 1}, (_, index) => a + index);
  const primes = values.filter(isPrimeByTrialDivision);
  return {
    name,
    input: formatLines([[a, b]]),
    expected: formatLines([primes.length, primes]),
  };
}

export default defineCases({
  input:
    'Liczby całkowite $a$ i $b$, gdzie $0 \\le a \\le b \\le 10^{12}$ oraz $b - a \\le 10^6$.',
  output:
    'Pierwszy wiersz podaje, ile liczb pierwszych leży od $a$ do $b$ włącznie. Drugi wymienia je rosnąco.',
  cases: [
    createCase('worked example', 100, 129),
    createCase('only zero and one', 0, 1),
    createCase('no base primes', 2, 2),
    createCase('range contains its base primes', 1, 49),
    // Segments of 32768 numbers start at the primes 3, 32771 and 65539.
    createCase('primes at segment starts', 3, 65539),
    // The segments end at 32769 = 3^2 * 11 * 331 and at the prime 65537.
    createCase('odd numbers at segment ends', 0, 100000),
    createCase('range across 2^31', 2 ** 31 - 200, 2 ** 31 + 400),
    createCase('square of a prime above 2^32', 65537 ** 2 - 50, 65537 ** 2),
    createCase('maximum upper bound', 1e12 - 50, 1e12),
  ],
});
