import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(3);

function createCase(name: string, values: number[]): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([values.toSorted((a, b) => a - b)]),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$, a po niej $n$ liczb całkowitych od $-10^9$ do $10^9$.',
  output: 'Te same liczby w kolejności niemalejącej, w jednym wierszu.',
  cases: [
    createCase('worked example', [57, 23, 89, 52, 10, 74, 28, 55]),
    createCase('empty array', []),
    createCase('one element', [-3]),
    createCase('all equal', new Array<number>(10_000).fill(7)),
    createCase('negative duplicates', random.integers(200, -12, -1)),
    createCase('extreme values', [1e9, -1, -1e9, 0, 1e9, -1e9]),
    createCase('one outlier', [1e9, ...random.integers(300, -500, 500)]),
    createCase('20,000 random values', random.integers(20_000, -1e9, 1e9)),
  ],
});
