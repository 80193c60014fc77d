import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Job = [deadline: number, profit: number];

const random = createRandom(1);

/** Dynamic programming in deadline order: `profits[k]` is the best for k jobs. */
function findMaximumProfit(jobs: Job[]): number {
  const profits = [0, ...jobs.map(() => -Infinity)];
  for (const [deadline, profit] of jobs.toSorted(([a], [b]) => a - b)) {
    for (let k = Math.min(deadline, jobs.length); k > 0; k--) {
      profits[k] = Math.max(profits[k], profits[k - 1] + profit);
    }
  }
  return Math.max(...profits);
}

function checkSchedule(
  jobs: Job[],
  maximumProfit: number,
  output: string,
): string | null {
  const [printedProfit, ...tokens] = output.split(/\s+/);
  if (printedProfit !== String(maximumProfit)) {
    return `expected the profit ${maximumProfit}, got "${printedProfit}"`;
  }
  const indexes = tokens.map(Number);
  if (new Set(indexes).size !== indexes.length) {
    return 'the schedule has a duplicate job index';
  }
  let totalProfit = 0;
  for (const [position, index] of indexes.entries()) {
    const [deadline, profit] = jobs[index];
    const day = position + 1;
    if (day > deadline) {
      return `job ${index} runs on day ${day}, after its deadline ${deadline}`;
    }
    totalProfit += profit;
  }
  return totalProfit === maximumProfit
    ? null
    : `the schedule has the profit ${totalProfit}, expected ${maximumProfit}`;
}

function createCase(name: string, jobs: Job[]): TestCase {
  const maximumProfit = findMaximumProfit(jobs);
  return {
    name,
    input: formatLines([jobs.length, ...jobs]),
    check: ({output}) => checkSchedule(jobs, maximumProfit, output),
  };
}

function createRandomJobs(deadlines: number[], maxProfit: number): Job[] {
  return deadlines.map(deadline => [deadline, random.integer(1, maxProfit)]);
}

export default defineCases({
  input:
    'Liczba zadań $n \\ge 0$, a po niej $n$ par: termin i zysk, oba całkowite, od $1$ do $10^9$.',
  output:
    'Największy łączny zysk, a w drugim wierszu numery wybranych zadań, liczone od $0$, w kolejności wykonywania. Puste dni są pomijane. Przy równych zyskach plan może zależeć od języka, ale suma jest ta sama.',
  cases: [
    {
      ...createCase('worked example', [
        [3, 900],
        [3, 800],
        [1, 700],
        [2, 600],
        [5, 500],
        [3, 400],
        [5, 300],
      ]),
      expected: '3200\n2 1 0 6 4\n',
    },
    createCase('no jobs', []),
    createCase('one job with the maximum deadline', [[1e9, 7]]),
    createCase('all deadlines on day 1', [
      [1, 4],
      [1, 9],
      [1, 9],
    ]),
    createCase('idle day and profit beyond 32 bits', [
      [1, 1e9],
      [1, 5],
      [9, 1e9],
      [9, 1e9],
      [9, 1e9],
      [9, 1e9],
    ]),
    createCase(
      'many equal profits',
      createRandomJobs(random.integers(100, 1, 60), 5),
    ),
    createCase(
      '3,000 equal deadlines',
      createRandomJobs(new Array<number>(3000).fill(2500), 1e9),
    ),
    createCase(
      '3,000 random jobs',
      createRandomJobs(random.integers(3000, 1, 2000), 1e9),
    ),
  ],
});
