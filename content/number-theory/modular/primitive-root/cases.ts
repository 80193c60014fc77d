import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

function isPrime(value: number): boolean {
  for (let divisor = 2; divisor * divisor <= value; divisor++) {
    if (value % divisor === 0) {
      return false;
    }
  }
  return value > 1;
}

function computeOrder(base: number, prime: number): number {
  let order = 1;
  for (let power = base; power !== 1; power = (power * base) % prime) {
    order++;
  }
  return order;
}

function findRootByBruteForce(prime: number): number {
  let candidate = 1;
  while (computeOrder(candidate, prime) < prime - 1) {
    candidate++;
  }
  return candidate;
}

function createCase(
  name: string,
  primes: number[],
  roots = primes.map(findRootByBruteForce),
): TestCase {
  return {
    name,
    input: formatLines([primes.length, primes]),
    expected: formatLines(roots),
  };
}

export default defineCases({
  input:
    'Liczba zapytań, a po niej tyle samo liczb pierwszych mniejszych od $2^{31}$.',
  output: 'Najmniejszy pierwiastek pierwotny każdej z nich, w osobnym wierszu.',
  cases: [
    createCase('worked examples', [41, 13], [6, 2]),
    createCase('no queries', []),
    createCase('p - 1 is a power of two', [2, 3, 5, 17, 257, 65537]),
    createCase(
      'all primes below 2000',
      Array.from({length: 2000}, (_, value) => value).filter(isPrime),
    ),
    createCase(
      'random primes',
      random.integers(300, 2000, 50000).filter(isPrime),
    ),
    createCase('largest root for primes below 10^6', [760321], [73]),
    // Moduli with published generators, from transforms, hashing and MINSTD.
    createCase(
      'products that need 64 bits',
      [754974721, 998244353, 1000000007, 1000000009, 2013265921, 2147483647],
      [11, 3, 5, 13, 31, 7],
    ),
  ],
});
