import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Interval = [start: number, end: number];

const random = createRandom(1);

/** Finds the longest chain by trying every predecessor of every interval. */
function findMaximumCount(intervals: Interval[]): number {
  const sorted = intervals.toSorted(([a], [b]) => a - b);
  const chainLengths = sorted.map(() => 1);
  for (const [i, [start]] of sorted.entries()) {
    for (let j = 0; j < i; j++) {
      const previousEnd = sorted[j][1];
      if (previousEnd <= start) {
        chainLengths[i] = Math.max(chainLengths[i], chainLengths[j] + 1);
      }
    }
  }
  return Math.max(0, ...chainLengths);
}

function checkSelection(
  intervals: Interval[],
  maximumCount: number,
  output: string,
): string | null {
  const [countLine, ...lines] = output.split('\n');
  if (countLine !== String(maximumCount) || lines.length !== maximumCount) {
    return `expected the count ${maximumCount} and that many intervals`;
  }
  const inputLines = new Set(intervals.map(interval => interval.join(' ')));
  let lastEnd = -Infinity;
  for (const line of lines) {
    if (!inputLines.has(line)) {
      return `interval "${line}" is not in the input`;
    }
    const [start, end] = line.split(' ').map(Number);
    if (start < lastEnd) {
      return `interval "${line}" starts before the previous end, ${lastEnd}`;
    }
    lastEnd = end;
  }
  return null;
}

function createCase(name: string, intervals: Interval[]): TestCase {
  const maximumCount = findMaximumCount(intervals);
  return {
    name,
    input: formatLines([intervals.length, ...intervals]),
    check: ({output}) => checkSelection(intervals, maximumCount, output),
  };
}

function createRandomIntervals(
  count: number,
  maxTime: number,
  maxLength: number,
): Interval[] {
  return random
    .integers(count, -maxTime, maxTime - maxLength)
    .map(start => [start, start + random.integer(1, maxLength)]);
}

export default defineCases({
  input:
    'Liczba zgłoszeń $n \\ge 0$, a po niej $n$ par: początek i późniejszy od niego koniec, oba całkowite, od $-10^9$ do $10^9$.',
  output:
    'Największa liczba zajęć bez kolizji, a pod nią ich początki i końce w porządku chronologicznym, po jednej parze w wierszu. Jeśli najlepszych planów jest kilka, dowolny z nich.',
  cases: [
    {
      ...createCase('worked example', [
        [8, 13],
        [9, 11],
        [10, 12],
        [11, 15],
        [12, 19],
        [14, 16],
        [15, 18],
        [18, 20],
      ]),
      expected: '4\n9 11\n11 15\n15 18\n18 20\n',
    },
    createCase('no activities', []),
    createCase('one activity over the whole range', [[-1e9, 1e9]]),
    createCase('identical intervals', [
      [3, 7],
      [3, 7],
      [3, 7],
    ]),
    createCase('adjacent intervals with negative times', [
      [0, 2],
      [-3, 0],
      [-8, -3],
    ]),
    createCase('nested intervals', [
      [0, 20],
      [1, 9],
      [2, 4],
      [5, 8],
      [10, 19],
    ]),
    createCase('many equal ends', createRandomIntervals(200, 20, 8)),
    createCase('3,000 random intervals', createRandomIntervals(3000, 1e9, 1e7)),
  ],
});
