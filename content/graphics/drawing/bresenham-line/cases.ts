import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const LIMIT = 1e5;
const random = createRandom(1);

function roundHalfTowardZero(value: number): number {
  return Math.sign(value) * Math.ceil(Math.abs(value) - 0.5);
}

/** Rounds the exact position at each unit step along the major axis. */
function rasterizeByRounding([ax, ay, bx, by]: number[]): number[][] {
  const stepCount = Math.max(Math.abs(bx - ax), Math.abs(by - ay));
  if (stepCount === 0) {
    return [[ax, ay]];
  }
  return Array.from({length: stepCount + 1}, (_, step) => [
    ax + roundHalfTowardZero(((bx - ax) * step) / stepCount),
    ay + roundHalfTowardZero(((by - ay) * step) / stepCount),
  ]);
}

function createCase(name: string, segments: number[][]): TestCase {
  return {
    name,
    input: formatLines([segments.length, ...segments]),
    expected: formatLines(
      segments
        .map(rasterizeByRounding)
        .flatMap(pixels => [pixels.length, ...pixels]),
    ),
  };
}

const offsets = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

export default defineCases({
  input:
    'Liczba odcinków $q$, a dla każdego cztery liczby całkowite od $-10^5$ do $10^5$: współrzędne końców $A$ i $B$.',
  output:
    'Dla każdego odcinka liczba jego pikseli, a pod nią ich współrzędne w kolejności od $A$ do $B$, po jednej parze w wierszu.',
  cases: [
    createCase('worked example', [[0, 0, 8, 3]]),
    createCase('tie in the reverse direction', [[8, 3, 0, 0]]),
    createCase('steep segment', [[4, 0, 2, 5]]),
    createCase('equal endpoints', [[3, 3, 3, 3]]),
    createCase(
      'all octants, axes and diagonals',
      offsets.flatMap(x => offsets.map(y => [0, 0, x, y])),
    ),
    createCase('coordinates at the limits', [
      [LIMIT, -LIMIT, LIMIT - 1000, -LIMIT + 333],
    ]),
    createCase(
      'random segments',
      random.array(60, () => random.integers(4, -50, 50)),
    ),
  ],
});
