import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

function findMaxLengthByBruteForce(values: number[], limit: number): number {
  let maxLength = 0;
  for (let left = 0; left < values.length; left++) {
    let sum = 0;
    for (let right = left; right < values.length; right++) {
      sum += values[right];
      if (sum <= limit) {
        maxLength = Math.max(maxLength, right - left + 1);
      }
    }
  }
  return maxLength;
}

function createCase(name: string, values: number[], limit: number): TestCase {
  return {
    name,
    input: formatLines([[values.length, limit], values]),
    expected: formatLines([findMaxLengthByBruteForce(values, limit)]),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$ i całkowity limit $M$ od $0$ do $10^{15}$. Potem $n$ liczb całkowitych od $0$ do $10^9$.',
  output:
    'Długość najdłuższego fragmentu o sumie nie większej niż $M$. Jest nią `0`, gdy nie mieści się żaden element.',
  cases: [
    createCase('worked example', [4, 2, 7, 1, 3, 2, 3, 6], 10),
    createCase('empty array', [], 5),
    createCase('every value exceeds the limit', [12, 11, 30], 10),
    createCase('suffix sum equals the limit', [2, 9, 1, 1, 3], 5),
    createCase('zero limit', [0, 3, 0, 0, 0, 1, 0], 0),
    createCase('whole array fits', [1e9, 1e9, 1e9, 1e9, 1e9], 1e15),
    createCase('small random values', random.integers(300, 0, 9), 40),
    createCase(
      '5,000 values, window sums beyond 32 bits',
      random.integers(5000, 0, 1e9),
      4e11,
    ),
  ],
});
