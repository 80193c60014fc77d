import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(4);

function createCase(name: string, values: number[]): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([values.toSorted((a, b) => a - b)]),
  };
}

function createRun(length: number, maxMagnitude: number): number[] {
  return random
    .integers(length, -maxMagnitude, maxMagnitude)
    .sort((a, b) => a - b);
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$, a po niej $n$ liczb całkowitych od $-10^9$ do $10^9$.',
  output: 'Te same liczby w kolejności niemalejącej, w jednym wierszu.',
  cases: [
    createCase('worked example', [1, 4, 6, 9, 12, 13, 11, 8, 5, 2, 7, 10, 3]),
    createCase('empty array', []),
    createCase('one element', [-7]),
    createCase('all equal', new Array<number>(200).fill(4)),
    createCase('descending run, then a one-element run', [
      ...random.array(100, index => 50 - index),
      -1e9,
      1e9,
    ]),
    createCase(
      'stack invariant violated below the top three runs',
      [260, 200, 50, 40, 60].flatMap(length => createRun(length, 1e9)),
    ),
    createCase(
      'galloping over duplicates in both runs',
      [400, 300, 500].flatMap(length => createRun(length, 5)),
    ),
    createCase('12,345 random values', random.integers(12_345, -1e9, 1e9)),
  ],
});
