import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

function sumCosts(costs: number[][], tasks: number[]): number {
  return tasks.reduce((sum, task, person) => sum + costs[person][task], 0);
}

/** Tries every permutation that starts with `tasks`. */
function findBestCost(costs: number[][], tasks: number[] = []): number {
  const freeTasks = [...costs.keys()].filter(task => !tasks.includes(task));
  if (freeTasks.length === 0) {
    return sumCosts(costs, tasks);
  }
  return Math.min(
    ...freeTasks.map(task => findBestCost(costs, [...tasks, task])),
  );
}

/** Several assignments may be optimal, so a checker judges the output. */
function createCase(
  name: string,
  costs: number[][],
  bestCost = findBestCost(costs),
): TestCase {
  return {
    name,
    input: formatLines([costs.length, ...costs]),
    check({output}) {
      const [costLine, taskLine] = output.split('\n');
      if (costLine !== `${bestCost}`) {
        return `expected the cost ${bestCost}`;
      }
      const tasks = taskLine.split(' ').map(Number);
      const hasEveryTask = costs.every((_, task) => tasks.includes(task));
      if (tasks.length !== costs.length || !hasEveryTask) {
        return 'line 2 is not a permutation of the tasks';
      }
      return sumCosts(costs, tasks) === bestCost
        ? null
        : `the assignment on line 2 does not cost ${bestCost}`;
    },
  };
}

function createRandomCosts(n: number, min: number, max: number): number[][] {
  return random.array(n, () => random.integers(n, min, max));
}

/**
 * For costs a[i] · b[j], the rearrangement inequality gives the minimum:
 * ascending a is paired with descending b.
 */
function createProductCase(n: number): TestCase {
  const a = random.integers(n, 1, 30_000);
  const b = random.integers(n, 1, 30_000);
  const ascending = a.toSorted((x, y) => x - y);
  const descending = b.toSorted((x, y) => y - x);
  return createCase(
    `${n} tasks with product costs`,
    a.map(x => b.map(y => x * y)),
    ascending.reduce((sum, x, i) => sum + x * descending[i], 0),
  );
}

export default defineCases({
  input:
    'Liczba osób i zadań $n$ od $0$ do $20$, a po niej $n$ wierszy tablicy kosztów, po jednym dla każdej osoby. Koszty są całkowite, od $-10^9$ do $10^9$.',
  output:
    'W pierwszym wierszu najmniejszy łączny koszt, w drugim numery zadań kolejnych osób w jednym z najtańszych przydziałów, liczone od $0$.',
  cases: [
    {
      name: 'worked example',
      input: '4\n38 37 34 33\n39 38 36 29\n37 42 36 30\n35 38 31 29\n',
      expected: '134\n1 3 0 2\n',
    },
    {name: 'no tasks', input: '0\n', expected: '0\n'},
    createCase('one task', [[-7]]),
    createCase('the cheapest pair is not optimal', [
      [1, 2],
      [2, 100],
    ]),
    createCase('many ties', createRandomCosts(6, 0, 2)),
    createCase('mixed signs', createRandomCosts(7, -1e9, 1e9)),
    createCase('sum beyond 32 bits', createRandomCosts(7, 9e8, 1e9)),
    createProductCase(14),
  ],
});
