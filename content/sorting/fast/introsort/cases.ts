import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {createAdversarialInput} from './algorithm';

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
    createCase('worked example', [2, 9, 12, 6, 11, 3, 8, 5, 10, 7, 4, 1]),
    createCase('empty array', []),
    createCase('one element', [-7]),
    createCase('all equal', new Array<number>(500).fill(4)),
    createCase(
      'one element above the threshold',
      random.array(17, index => 8 - index),
    ),
    createCase(
      'extreme values with duplicates',
      random.array(200, () => random.pick([-1e9, -1, 0, 1e9])),
    ),
    // The depth limit is 26, so 40 uneven levels exhaust it.
    createCase('heapsort fallback', createAdversarialInput(10_000, 40)),
    createCase('20,000 random values', random.integers(20_000, -1e9, 1e9)),
  ],
});
