import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE_VALUES, SAMPLE_WINDOW_SIZE} from './algorithm';

const random = createRandom(8);

/** The reference scans each window separately. */
function createCase(
  name: string,
  values: number[],
  windowSize: number,
): TestCase {
  const maxima: number[] = [];
  for (let end = windowSize; end <= values.length; end++) {
    maxima.push(Math.max(...values.slice(end - windowSize, end)));
  }
  return {
    name,
    input: formatLines([[values.length, windowSize], values]),
    expected: formatLines([maxima]),
  };
}

export default defineCases({
  input:
    'Długość ciągu $n$ i długość okna $k \\ge 1$, a po nich $n$ liczb całkowitych. Moduły elementów są mniejsze niż $2^{53}$.',
  output:
    'Maksima kolejnych okien w jednym wierszu. Dla $k > n$ nie ma żadnego okna i wiersz jest pusty.',
  cases: [
    createCase('worked example', SAMPLE_VALUES, SAMPLE_WINDOW_SIZE),
    createCase('empty sequence', [], 1),
    createCase('window longer than the sequence', [4, 2], 5),
    createCase('window of one element', [3, -1, 0, 7], 1),
    createCase('one window of negative values', [-8, -3, -5, -4], 4),
    createCase(
      'descending values fill the deque',
      random.array(100, index => 50 - index),
      7,
    ),
    createCase('many duplicates', random.integers(400, 0, 3), 4),
    createCase(
      'large, with 64-bit values',
      random.integers(15_000, -1e12, 1e12),
      200,
    ),
  ],
});
