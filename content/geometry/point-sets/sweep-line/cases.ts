import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import type {Segment} from './algorithm';

const LIMIT = 1e9;
const random = createRandom(261);

function isBetween(value: number, a: number, b: number): boolean {
  return Math.min(a, b) <= value && value <= Math.max(a, b);
}

/** The reference tests every horizontal segment against every vertical one. */
function createCase(name: string, segments: Segment[]): TestCase {
  const horizontals = segments.filter(([x1, , x2]) => x1 !== x2);
  const verticals = segments.filter(([x1, , x2]) => x1 === x2);
  let pairCount = 0;
  for (const [x1, y, x2] of horizontals) {
    for (const [x, y1, , y2] of verticals) {
      if (isBetween(x, x1, x2) && isBetween(y, y1, y2)) {
        pairCount++;
      }
    }
  }
  return {
    name,
    input: formatLines([segments.length, ...segments]),
    expected: formatLines([pairCount]),
  };
}

function createRandomSegment(limit: number): Segment {
  const level = random.integer(-limit, limit);
  const low = random.integer(-limit, limit - 1);
  const [from, to] = random.shuffle([low, random.integer(low + 1, limit)]);
  return random.boolean() ? [from, level, to, level] : [level, from, level, to];
}

/**
 * Lists all horizontal segments first. That gives two ascending runs, on which
 * a middle-pivot quicksort is quadratic. Only consecutive segments of the
 * staircase touch.
 */
function createStaircaseCase(stepCount: number): TestCase {
  const steps = Array.from({length: stepCount}, (_, index) => index);
  const segments = [
    ...steps.map(i => [i, i, i + 1, i]),
    ...steps.map(i => [i + 1, i, i + 1, i + 1]),
  ];
  return {
    name: 'long staircase',
    input: formatLines([segments.length, ...segments]),
    expected: formatLines([segments.length - 1]),
  };
}

export default defineCases({
  input:
    'Liczba odcinków $n \\le 10^5$, a potem $n$ wierszy `x1 y1 x2 y2` z ich końcami w dowolnej kolejności. Każdy odcinek jest poziomy albo pionowy i ma dodatnią długość. Współrzędne są całkowite, od $-10^9$ do $10^9$.',
  output:
    'Liczba par odcinków, poziomego i pionowego, które się przecinają lub stykają.',
  cases: [
    {
      name: 'worked example',
      input:
        '7\n1 2 9 2\n2 5 7 5\n5 4 11 4\n7 6 12 6\n3 1 3 6\n7 3 7 7\n10 1 10 5\n',
      expected: '6\n',
    },
    createCase('no segments', []),
    createCase('one segment', [[0, 0, 0, 1]]),
    createCase('a square with extreme coordinates and reversed endpoints', [
      [-LIMIT, -LIMIT, LIMIT, -LIMIT],
      [LIMIT, -LIMIT, LIMIT, LIMIT],
      [LIMIT, LIMIT, -LIMIT, LIMIT],
      [-LIMIT, LIMIT, -LIMIT, -LIMIT],
    ]),
    createCase('overlapping and repeated segments', [
      [0, 0, 4, 0],
      [2, 0, 8, 0],
      [2, 0, 8, 0],
      [3, -1, 3, 1],
      [6, -1, 6, 0],
      [6, 0, 6, 1],
    ]),
    createCase(
      'many equal coordinates',
      random.array(300, () => createRandomSegment(4)),
    ),
    createCase(
      'large random',
      random.array(3000, () => createRandomSegment(LIMIT)),
    ),
    createStaircaseCase(30_000),
  ],
});
