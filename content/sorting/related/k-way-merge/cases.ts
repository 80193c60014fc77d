import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(4);

function createCase(name: string, sequences: number[][]): TestCase {
  return {
    name,
    input: formatLines([
      sequences.length,
      ...sequences.map(sequence => [sequence.length, ...sequence]),
    ]),
    expected: formatLines([sequences.flat().sort((a, b) => a - b)]),
  };
}

function createSortedSequence(): number[] {
  const length = random.integer(0, 40);
  return random.integers(length, -1e9, 1e9).sort((a, b) => a - b);
}

export default defineCases({
  input:
    'Liczba ciągów $k \\ge 0$, a po niej $k$ wierszy. Każdy zawiera długość ciągu (być może 0) i jego elementy w kolejności niemalejącej: liczby całkowite od $-10^9$ do $10^9$.',
  output: 'Elementy wszystkich ciągów, niemalejąco, w jednym wierszu.',
  cases: [
    createCase('worked example', [[3, 8, 12], [1, 8], [4, 5, 15], [2]]),
    createCase('no sequences', []),
    createCase('only empty sequences', [[], [], []]),
    createCase('one negative sequence', [[-9, -4, -4, -1]]),
    createCase('all equal', [[5, 5], [5], [5, 5, 5]]),
    createCase('disjoint and empty sequences', [[], [7, 8], [], [4, 5], [1]]),
    createCase('extreme values', [[1e9, 1e9], [-1e9, 0, 1e9], [-1e9]]),
    createCase('500 random sequences', random.array(500, createSortedSequence)),
  ],
});
