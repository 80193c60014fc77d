import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(4);

function createCase(name: string, values: number[], keys: number[]): TestCase {
  return {
    name,
    input: formatLines([[values.length, keys.length], values, keys]),
    expected: formatLines(keys.map(key => values.indexOf(key))),
  };
}

/** Queries every element and every gap of an array of odd numbers. */
function createExhaustiveCase(length: number): TestCase {
  return createCase(
    `every position in ${length} elements`,
    Array.from({length}, (_, index) => 2 * index + 1),
    Array.from({length: 2 * length + 1}, (_, key) => key),
  );
}

export default defineCases({
  input:
    'Liczby $n$ i $q$, następnie $n$ elementów niemalejącej tablicy i $q$ kluczy. Jedne i drugie to liczby całkowite od $-10^6$ do $10^6$.',
  output:
    'W kolejnych wierszach indeksy pierwszych wystąpień kluczy, a dla nieobecnych `-1`.',
  cases: [
    createCase(
      'worked example',
      [2, 5, 9, 14, 18, 23, 27, 34, 41, 45, 52, 58],
      [23, 2, 60],
    ),
    createCase('empty array', [], [1]),
    createExhaustiveCase(1),
    createExhaustiveCase(15),
    createExhaustiveCase(16),
    createCase(
      'duplicates across probed indexes',
      [-1e6, -1e6, 4, 4, 4, 4, 4, 4, 4, 1e6],
      [4, -1e6, 1e6, 5],
    ),
    createCase(
      '10,000 random values',
      random.integers(10_000, -6000, 6000).sort((a, b) => a - b),
      random.integers(2000, -6100, 6100),
    ),
  ],
});
