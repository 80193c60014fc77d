import {defineCases, formatLines, type TestCase} from '@cases';

const MODULUS = 2n ** 31n - 1n;

/** Tests the unscaled generator states, so that no rounding occurs. */
function countHitsExactly(pointCount: number, seed: number): number {
  let state = BigInt(seed);
  let hitCount = 0;
  for (let i = 0; i < pointCount; i++) {
    const x = (state * 48271n) % MODULUS;
    const y = (x * 48271n) % MODULUS;
    state = y;
    if (x ** 2n + y ** 2n <= MODULUS ** 2n) {
      hitCount++;
    }
  }
  return hitCount;
}

function createCase(
  name: string,
  {pointCount, seed}: {pointCount: number; seed: number},
  estimate = (4 * countHitsExactly(pointCount, seed)) / pointCount,
): TestCase {
  return {
    name,
    input: formatLines([[pointCount, seed]]),
    expected: formatLines([estimate.toFixed(6)]),
  };
}

export default defineCases({
  input:
    'Liczba punktów $n$ od 1 do $10^9$ i ziarno od 1 do $2^{31} - 2$. Po nieco ponad miliardzie punktów generator zacząłby je powtarzać.',
  output: 'Przybliżenie liczby $\\pi$ z sześcioma cyframi po kropce.',
  tolerance: 1e-6,
  cases: [
    createCase('worked example', {pointCount: 10, seed: 31415}, 3.2),
    createCase('single hit', {pointCount: 1, seed: 1}, 4),
    createCase('single miss', {pointCount: 1, seed: 123456}, 0),
    createCase('repeating decimal', {pointCount: 7, seed: 2027}),
    createCase('article table row', {pointCount: 1000, seed: 31415}, 3.116),
    createCase('largest seed', {pointCount: 1999, seed: 2147483646}),
    createCase('many points', {pointCount: 100000, seed: 31415}),
  ],
});
