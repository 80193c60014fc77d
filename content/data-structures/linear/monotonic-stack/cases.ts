import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE_HEIGHTS} from './algorithm';

const random = createRandom(7);

/** Brute force over all ranges of bars. */
function findLargestArea(heights: number[]): number {
  let largestArea = 0;
  for (let left = 0; left < heights.length; left++) {
    let minHeight = Infinity;
    for (let right = left; right < heights.length; right++) {
      minHeight = Math.min(minHeight, heights[right]);
      largestArea = Math.max(largestArea, minHeight * (right - left + 1));
    }
  }
  return largestArea;
}

function createCase(name: string, heights: number[]): TestCase {
  const nextGreater = heights.map((height, j) =>
    heights.findIndex((other, i) => i > j && other > height),
  );
  return {
    name,
    input: formatLines([heights.length, heights]),
    expected: formatLines([nextGreater, findLargestArea(heights)]),
  };
}

export default defineCases({
  input:
    'Liczba $n$, a po niej $n$ wysokości słupków: liczb całkowitych od 0 do $10^9$.',
  output:
    'W pierwszym wierszu dla każdego słupka indeks najbliższego wyższego po prawej albo `-1`. W drugim pole największego prostokąta w histogramie.',
  cases: [
    createCase('worked example', SAMPLE_HEIGHTS),
    createCase('empty array', []),
    createCase('one element', [9]),
    createCase(
      'equal heights with a 64-bit area',
      random.array(6, () => 1e9),
    ),
    createCase('ascending heights', [1, 2, 3, 4, 5, 6]),
    createCase('the last element pops 2,000 indexes', [
      ...random.array(2000, index => 2000 - index),
      2001,
    ]),
    createCase('duplicates and zeros', random.integers(300, 0, 4)),
    createCase('large random array', random.integers(5000, 0, 1e9)),
  ],
});
