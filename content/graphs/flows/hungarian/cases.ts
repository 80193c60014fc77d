import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE_COSTS} from './sample';

const random = createRandom(1);

/** Brute force: tries every unused column in the next row. */
function findMinimumCost(
  costs: number[][],
  usedColumns: number[] = [],
): number {
  if (usedColumns.length === costs.length) {
    return 0;
  }
  const totals = costs[usedColumns.length].map((cost, column) =>
    usedColumns.includes(column)
      ? Infinity
      : cost + findMinimumCost(costs, [...usedColumns, column]),
  );
  return Math.min(...totals);
}

/** Several assignments may be optimal, so a checker judges the output. */
function createCase(
  name: string,
  costs: number[][],
  expectedCost = findMinimumCost(costs),
): TestCase {
  return {
    name,
    input: formatLines([[costs.length, costs[0].length], ...costs]),
    check({output}) {
      const [costLine, columnLine] = output.split('\n');
      if (costLine !== String(expectedCost)) {
        return `expected the cost ${expectedCost}`;
      }
      const columns = columnLine.split(' ').map(Number);
      if (
        columns.length !== costs.length ||
        new Set(columns).size !== costs.length
      ) {
        return `expected ${costs.length} distinct columns on line 2`;
      }
      const total = columns.reduce(
        (sum, column, row) => sum + costs[row][column],
        0,
      );
      return total === expectedCost
        ? null
        : `the assignment on line 2 costs ${total}`;
    },
  };
}

function createRandomCosts(
  n: number,
  m: number,
  min: number,
  max: number,
): number[][] {
  return random.array(n, () => random.integers(m, min, max));
}

/** By the rearrangement inequality, opposite orders minimize the products. */
function createProductCase(name: string, n: number): TestCase {
  const rowFactors = random.integers(n, 1, 30_000);
  const columnFactors = random.integers(n, 1, 30_000);
  const ascending = rowFactors.toSorted((a, b) => a - b);
  const descending = columnFactors.toSorted((a, b) => b - a);
  return createCase(
    name,
    rowFactors.map(a => columnFactors.map(b => a * b)),
    ascending.reduce((sum, a, i) => sum + a * descending[i], 0),
  );
}

export default defineCases({
  input:
    'Liczba wierszy $n$ i liczba kolumn $m$, gdzie $0 \\le n \\le m$. Potem tabela kosztów, wiersz po wierszu: liczby całkowite od $-10^9$ do $10^9$.',
  output:
    'Najmniejszy łączny koszt, a pod nim $n$ numerów kolumn (od $0$) przydzielonych kolejnym wierszom tabeli. Spośród równie tanich przydziałów program wybiera dowolny.',
  cases: [
    {...createCase('worked example', SAMPLE_COSTS), expected: '16\n1 0 2\n'},
    {name: 'empty matrix', input: '0 0\n', expected: '0\n'},
    {name: 'one negative cell', input: '1 1\n-7\n', expected: '-7\n0\n'},
    createCase('many ties', createRandomCosts(7, 7, 0, 2)),
    createCase('costs of both signs', createRandomCosts(8, 8, -1e9, 1e9)),
    createCase('more columns than rows', createRandomCosts(6, 8, 0, 99)),
    createProductCase('large, total past 2^31', 80),
  ],
});
