import {defineCases, formatLines, type TestCase} from '@cases';

type GeneratorParameters = [a: bigint, c: bigint, m: bigint, seed: bigint];

function createCase(
  name: string,
  parameters: GeneratorParameters,
  values: number[],
): TestCase {
  return {
    name,
    input: formatLines([values.length, parameters]),
    expected: formatLines([values]),
  };
}

/** x_i = (a^i * seed + c * (a^i - 1) / (a - 1)) mod m, for a > 1. */
function createClosedFormCase(
  name: string,
  parameters: GeneratorParameters,
  count: number,
): TestCase {
  const [a, c, m, seed] = parameters;
  const values = Array.from({length: count}, (_, index) => {
    const power = a ** BigInt(index + 1);
    return Number((power * seed + (c * (power - 1n)) / (a - 1n)) % m);
  });
  return createCase(name, parameters, values);
}

export default defineCases({
  input:
    'Liczba losowań $n$, a po niej mnożnik $a$, przyrost $c$, moduł $m$ i ziarno. Moduł wynosi od 1 do $2^{32}$, a pozostałe trzy wartości od 0 do $m - 1$.',
  output: 'Wyrazy od $x_1$ do $x_n$ w jednym wierszu, bez samego ziarna.',
  cases: [
    createCase(
      'worked example',
      [5n, 3n, 16n, 7n],
      [6, 1, 8, 11, 10, 5, 12, 15, 14, 9, 0, 3, 2, 13, 4, 7],
    ),
    createCase('short period', [7n, 3n, 16n, 7n], [4, 15, 12, 7, 4, 15]),
    createCase('no values', [5n, 3n, 16n, 7n], []),
    createCase('modulus 1', [0n, 0n, 1n, 0n], [0, 0]),
    createCase(
      'Numerical Recipes test vector',
      [1664525n, 1013904223n, 2n ** 32n, 0n],
      [0x3c6ef35f, 0x47502932, 0xd1ccf6e9, 0xaaf95334, 0x6252e503],
    ),
    createClosedFormCase(
      'products above 2^63',
      [4000000007n, 4294967290n, 4294967291n, 4294967290n],
      100,
    ),
    createClosedFormCase(
      'long MINSTD run',
      [48271n, 0n, 2147483647n, 1n],
      2000,
    ),
  ],
});
