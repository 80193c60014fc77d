import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(6);

/** Compares every pair of elements, unlike the programs. */
function findLongestLength(values: number[]): number {
  const lengths = values.map(() => 1);
  for (let i = 0; i < values.length; i++) {
    for (let j = 0; j < i; j++) {
      if (values[j] < values[i]) {
        lengths[i] = Math.max(lengths[i], lengths[j] + 1);
      }
    }
  }
  return Math.max(0, ...lengths);
}

function isSubsequence(candidate: number[], values: number[]): boolean {
  let matchedCount = 0;
  for (const value of values) {
    if (value === candidate[matchedCount]) {
      matchedCount++;
    }
  }
  return matchedCount === candidate.length;
}

function createCase(
  name: string,
  values: number[],
  expectedLength = findLongestLength(values),
): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    check({output}) {
      const [lengthLine, elementLine] = output.split('\n');
      if (lengthLine !== String(expectedLength)) {
        return `expected length ${expectedLength}, actual ${lengthLine}`;
      }
      const elements = elementLine?.split(' ').map(Number) ?? [];
      if (elements.length !== expectedLength) {
        return `expected ${expectedLength} elements, actual ${elements.length}`;
      }
      if (elements.some((value, k) => k > 0 && value <= elements[k - 1])) {
        return 'expected strictly increasing elements';
      }
      return isSubsequence(elements, values)
        ? null
        : 'expected a subsequence of the input';
    },
  };
}

/** Each block decreases and lies above the previous one, so it adds 1 to the length. */
function createDecreasingBlocks(
  blockCount: number,
  blockSize: number,
): number[] {
  return random
    .array(blockCount, block =>
      random.array(blockSize, offset => block * blockSize - offset),
    )
    .flat();
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$, a po niej $n$ liczb całkowitych od $-10^9$ do $10^9$.',
  output:
    'W pierwszym wierszu długość najdłuższego podciągu ściśle rosnącego, w drugim elementy jednego z takich podciągów.',
  cases: [
    {
      ...createCase('worked example', [12, 14, 6, 11, 17, 13, 16, 8]),
      expected: '4\n6 11 13 16\n',
    },
    createCase('empty sequence', []),
    createCase('one element', [-1e9]),
    createCase('equal elements', [3, 3, 3, 3]),
    createCase('decreasing sequence', [1e9, 5, 0, -5, -1e9]),
    createCase('many duplicates', random.integers(200, -15, 15)),
    createCase('2,000 random values', random.integers(2000, -1e9, 1e9)),
    createCase(
      '30,000 values in decreasing blocks',
      createDecreasingBlocks(10_000, 3),
      10_000,
    ),
  ],
});
