import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE_COSTS} from './algorithm';

const random = createRandom(1);

/** Tries every route from (i, j) to the last cell, without memoization. */
function findMinimumCost(costs: number[][], i = 0, j = 0): number {
  if (i === costs.length || j === costs[0].length) {
    return Infinity;
  }
  if (i === costs.length - 1 && j === costs[0].length - 1) {
    return costs[i][j];
  }
  const belowCost = findMinimumCost(costs, i + 1, j);
  const rightCost = findMinimumCost(costs, i, j + 1);
  return costs[i][j] + Math.min(belowCost, rightCost);
}

function createCase(
  name: string,
  costs: number[][],
  expectedCost = findMinimumCost(costs),
): TestCase {
  return {
    name,
    input: formatLines([[costs.length, costs[0].length], ...costs]),
    check({output}) {
      const [costLine, route = ''] = output.split('\n');
      if (costLine !== String(expectedCost)) {
        return `expected cost ${expectedCost}, actual ${costLine}`;
      }
      const expectedMoves =
        'D'.repeat(costs.length - 1) + 'P'.repeat(costs[0].length - 1);
      if ([...route].sort().join('') !== expectedMoves) {
        return `route "${route}" does not end in the last cell`;
      }
      let [i, j] = [0, 0];
      let routeCost = costs[0][0];
      for (const move of route) {
        [i, j] = move === 'D' ? [i + 1, j] : [i, j + 1];
        routeCost += costs[i][j];
      }
      return routeCost === expectedCost
        ? null
        : `expected a route of cost ${expectedCost}, actual ${routeCost}`;
    },
  };
}

/** One random route has cost 1 in each cell, and every other cell costs more. */
function createKnownRouteCase(name: string, size: number): TestCase {
  const costs = random.array(size, () => random.integers(size, 2, 9));
  let [i, j] = [0, 0];
  costs[0][0] = 1;
  for (const move of random.shuffle([...'DP'.repeat(size - 1)])) {
    [i, j] = move === 'D' ? [i + 1, j] : [i, j + 1];
    costs[i][j] = 1;
  }
  return createCase(name, costs, 2 * size - 1);
}

export default defineCases({
  input:
    'Liczba wierszy $n \\ge 1$ i liczba kolumn $m \\ge 1$, a potem, wiersz po wierszu, koszty pól: liczby całkowite od $-10^9$ do $10^9$.',
  output:
    'W pierwszym wierszu koszt najtańszej trasy z lewego górnego rogu do prawego dolnego. W drugim kroki jednej z takich tras: `D` to ruch w dół, a `P` w prawo.',
  cases: [
    {...createCase('worked example', SAMPLE_COSTS), expected: '14\nDDPDPP\n'},
    createCase('one cell', [[-7]]),
    createCase('one row, total beyond 32 bits', [[1e9, 1e9, 1e9, 1e9, 1e9]]),
    createCase('one column', [[3], [0], [5]]),
    createCase(
      'many tied routes',
      random.array(6, () => random.integers(5, 0, 1)),
    ),
    createCase(
      'random costs of both signs',
      random.array(8, () => random.integers(11, -1e9, 1e9)),
    ),
    createKnownRouteCase('150 by 150 grid', 150),
  ],
});
