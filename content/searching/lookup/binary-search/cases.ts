import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const EXAMPLE_VALUES = [3, 8, 12, 17, 23, 31, 31, 31, 46, 52, 60, 74];

const random = createRandom(2);

function createCase(name: string, values: number[], keys: number[]): TestCase {
  return {
    name,
    input: formatLines([[values.length, keys.length], values, keys]),
    expected: formatLines(keys.map(key => values.indexOf(key))),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n$ i liczba zapytań $q$, potem $n$ liczb w kolejności niemalejącej oraz $q$ kluczy. Elementy i klucze są całkowite, od $-10^6$ do $10^6$.',
  output:
    'Dla każdego klucza wiersz z indeksem jego pierwszego wystąpienia albo `-1`.',
  cases: [
    createCase('worked example', EXAMPLE_VALUES, [31]),
    createCase(
      'every key from 0 to 80',
      EXAMPLE_VALUES,
      Array.from({length: 81}, (_, key) => key),
    ),
    createCase('empty array', [], [5]),
    createCase('no queries', [1, 2], []),
    createCase('one element', [4], [3, 4, 5]),
    createCase('all equal', [7, 7, 7, 7, 7, 7, 7, 7], [7]),
    createCase('extreme values', [-1e6, -1e6, -1, 1e6], [1e6, -1e6, 0, -1]),
    createCase(
      '10,000 values with duplicates',
      random.integers(10_000, -4000, 4000).sort((a, b) => a - b),
      random.integers(2000, -4100, 4100),
    ),
  ],
});
