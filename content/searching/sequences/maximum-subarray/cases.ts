import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Tries every subarray. A tie goes to the earliest end, then the shortest. */
function createCase(name: string, values: number[]): TestCase {
  let best = {sum: -Infinity, left: 0, right: 0};
  for (let right = 0; right < values.length; right++) {
    let sum = 0;
    for (let left = right; left >= 0; left--) {
      sum += values[left];
      if (sum > best.sum) {
        best = {sum, left, right};
      }
    }
  }
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([best.sum, [best.left, best.right]]),
  };
}

export default defineCases({
  input:
    'Długość ciągu $n \\ge 1$, a po niej jego wyrazy: liczby całkowite od $-10^9$ do $10^9$.',
  output:
    'W pierwszym wierszu największa suma niepustego fragmentu, w drugim indeksy jego końców, liczone od $0$. Przy remisie wygrywa fragment, który kończy się najwcześniej, a spośród takich najkrótszy.',
  cases: [
    createCase('worked example', [3, -5, 4, -1, 6, -3, 5, -12, 7]),
    createCase('one element', [-1e9]),
    createCase('only negative values', [-7, -2, -5]),
    createCase('zero is the maximum', [-3, 0, 0, -1]),
    createCase('tied subarrays', [2, -2, 1, 4, 0, -9, 5]),
    createCase('sum beyond 32 bits', [1e9, 1e9, 1e9, -1, 1e9, 1e9]),
    createCase('small random values', random.integers(300, -5, 4)),
    createCase('5,000 random values', random.integers(5000, -1e9, 1e9)),
  ],
});
