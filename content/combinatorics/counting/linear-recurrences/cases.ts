import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

interface Query {
  coefficients: number[];
  initialTerms: number[];
  n: bigint;
  modulus: bigint;
}

const LARGE_INDEX = 10n ** 18n - 11n;
const LARGE_MODULUS = 1999999973n;
const random = createRandom(8);

function findTermByIteration(query: Query): bigint {
  const {coefficients, initialTerms, n, modulus} = query;
  const terms = initialTerms.map(BigInt);
  while (terms.length <= n) {
    const products = coefficients.map(
      (coefficient, index) =>
        BigInt(coefficient) * terms[terms.length - 1 - index],
    );
    terms.push(products.reduce((sum, product) => sum + product) % modulus);
  }
  return ((terms[Number(n)] % modulus) + modulus) % modulus;
}

function createCase(
  name: string,
  query: Query,
  term = findTermByIteration(query),
): TestCase {
  const {coefficients, initialTerms, n, modulus} = query;
  return {
    name,
    input: formatLines([
      [coefficients.length, n, modulus],
      coefficients,
      initialTerms,
    ]),
    expected: formatLines([term]),
  };
}

export default defineCases({
  input:
    'Rząd $k$ (od 1 do 30), indeks $n$ (od 0 do $10^{18}$) i moduł $m$ (od 1 do $2 \\cdot 10^9$). Potem współczynniki $c_1, \\ldots, c_k$ i wyrazy $a_0, \\ldots, a_{k-1}$, każdy od $-10^9$ do $10^9$.',
  output: 'Reszta z dzielenia $a_n$ przez $m$, od 0 do $m - 1$.',
  cases: [
    createCase('worked example', {
      coefficients: [1, 2],
      initialTerms: [1, 1],
      n: 13n,
      modulus: 1000000007n,
    }),
    createCase('negative term at index 0', {
      coefficients: [2, 0, -1],
      initialTerms: [-25, 4, 9],
      n: 0n,
      modulus: 7n,
    }),
    createCase('order 1', {
      coefficients: [-3],
      initialTerms: [5],
      n: 41n,
      modulus: 1000n,
    }),
    createCase('modulus 1', {
      coefficients: [1, 1],
      initialTerms: [0, 1],
      n: 1n,
      modulus: 1n,
    }),
    createCase('maximum order, index below the order', {
      coefficients: random.integers(30, -9, 9),
      initialTerms: random.integers(30, -1e9, 1e9),
      n: 3n,
      modulus: 998244353n,
    }),
    createCase(
      'sequence of cubes at a 60-bit index',
      {
        coefficients: [4, -6, 4, -1],
        initialTerms: [0, 1, 8, 27],
        n: LARGE_INDEX,
        modulus: LARGE_MODULUS,
      },
      LARGE_INDEX ** 3n % LARGE_MODULUS,
    ),
    createCase('sum of products overflows', {
      coefficients: random.integers(20, -1e9, 1e9),
      initialTerms: random.integers(20, -1e9, 1e9),
      n: 3000n,
      modulus: LARGE_MODULUS,
    }),
  ],
});
