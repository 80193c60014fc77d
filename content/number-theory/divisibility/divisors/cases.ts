import {defineCases, formatLines, type TestCase} from '@cases';

/** Builds the divisors as products of `primeFactors`, with no division. */
function createCase(name: string, primeFactors: number[]): TestCase {
  const products = new Set([1]);
  for (const prime of primeFactors) {
    for (const product of [...products]) {
      products.add(product * prime);
    }
  }
  const divisors = [...products].toSorted((a, b) => a - b);
  const n = divisors[divisors.length - 1];
  const sum = divisors.reduce((total, divisor) => total + divisor);
  return {
    name,
    input: formatLines([n]),
    expected: formatLines([divisors, [divisors.length, sum]]),
  };
}

export default defineCases({
  input: 'Liczba całkowita $n$ od $1$ do $10^{12}$.',
  output:
    'W pierwszym wierszu dodatnie dzielniki $n$ w kolejności rosnącej, w drugim ich liczba i suma.',
  cases: [
    createCase('worked example', [2, 2, 3, 3]),
    createCase('one', []),
    createCase('smallest prime', [2]),
    createCase('product of consecutive numbers', [2, 2, 5]),
    createCase('largest signed 32-bit integer', [2147483647]),
    createCase('square of a prime, above 2^32', [65537, 65537]),
    createCase(
      'most divisors up to 10^12',
      [2, 2, 2, 2, 2, 2, 3, 3, 3, 3, 5, 5, 7, 11, 13, 17, 19, 23],
    ),
  ],
});
