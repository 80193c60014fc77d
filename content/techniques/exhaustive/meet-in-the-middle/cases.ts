import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1974);

/** Brute force: tries every subset of the first `count` of `values`. */
function findBestSum(
  values: number[],
  limit: number,
  count = values.length,
): number {
  if (count === 0) {
    return limit >= 0 ? 0 : -Infinity;
  }
  const value = values[count - 1];
  return Math.max(
    findBestSum(values, limit, count - 1),
    value + findBestSum(values, limit - value, count - 1),
  );
}

function createCase(
  name: string,
  values: number[],
  limit: number,
  expectedSum = findBestSum(values, limit),
): TestCase {
  return {
    name,
    input: formatLines([[values.length, limit], values]),
    check({output}) {
      const [printedSum, ...indexes] = output.split(/\s+/).map(Number);
      if (printedSum !== expectedSum) {
        return `Expected sum ${expectedSum}, got ${printedSum}.`;
      }
      if (indexes.some((index, i) => i > 0 && index <= indexes[i - 1])) {
        return 'The indexes must be strictly increasing.';
      }
      const subsetSum = indexes.reduce((sum, index) => sum + values[index], 0);
      return subsetSum === expectedSum
        ? null
        : `The printed subset sums to ${subsetSum}.`;
    },
  };
}

// The subset sums are exactly the even numbers from 0 to 2^15.
const evenValues = [...random.array(14, exponent => 2 * 2 ** exponent), 2];

export default defineCases({
  input:
    'Liczba $n \\le 40$ i limit $S$ od 0 do $10^{15}$, a potem $n$ liczb całkowitych o wartości bezwzględnej do $10^{13}$.',
  output:
    'Największa suma podzbioru nieprzekraczająca $S$, a w drugim wierszu rosnące indeksy jego elementów.',
  cases: [
    {
      name: 'worked example',
      input: '6 48\n7 12 21 5 14 25\n',
      expected: '47\n0 2 3 4\n',
    },
    {name: 'empty sequence', input: '0 5\n', expected: '0\n'},
    {
      name: 'one value equal to the limit',
      input: '1 9\n9\n',
      expected: '9\n0\n',
    },
    {name: 'no value fits', input: '3 4\n5 8 6\n', expected: '0\n'},
    // Each half's sums form two sorted runs: quadratic for a middle pivot.
    createCase('duplicates', [...evenValues, ...evenValues], 54_321, 54_320),
    createCase('negative values', [90, 70, 55, -48, -81, -33], 21),
    createCase('sums above 2^32', random.integers(19, 1, 1e13), 4e13),
    // The subset sums are exactly the multiples of 10 below 10 * 2^30.
    createCase(
      '30 scaled powers of two',
      random.shuffle(random.array(30, exponent => 10 * 2 ** exponent)),
      7_654_321_987,
      7_654_321_980,
    ),
    // The subset is the limit's binary expansion, which has bits 32 and 33.
    createCase(
      'mask wider than 32 bits',
      random.array(34, exponent => 2 ** exponent),
      16_765_432_198,
      16_765_432_198,
    ),
  ],
});
