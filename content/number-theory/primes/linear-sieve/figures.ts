import {
  addCaption,
  addLegend,
  drawArray,
  drawFlowchart,
  drawGrid,
  type CellTone,
  type Drawing,
} from '@kit';

const LIMIT = 30;

function runLinearSieve(n: number) {
  const primes: number[] = [];
  const smallestFactors = Array<number>(n + 1).fill(0);
  for (let i = 2; i <= n; i++) {
    if (smallestFactors[i] === 0) {
      smallestFactors[i] = i;
      primes.push(i);
    }
    for (const p of primes) {
      if (p > smallestFactors[i] || p * i > n) {
        break;
      }
      smallestFactors[p * i] = p;
    }
  }
  return {primes, smallestFactors};
}

const sieve = runLinearSieve(LIMIT);

function drawProducts(): Drawing {
  const {primes, smallestFactors} = sieve;
  const columnPrimes = primes.filter(p => p * p <= LIMIT);
  const cofactors = Array.from({length: LIMIT / 2 - 1}, (_, row) => row + 2);
  const rows = cofactors.map(i =>
    columnPrimes.map(p => (p <= i && p * i <= LIMIT ? p * i : null)),
  );
  const grid = drawGrid(rows, {
    rowHeaders: cofactors.map(i => `i = ${i},  d[i] = ${smallestFactors[i]}`),
    columnHeaders: columnPrimes.map(p => `p = ${p}`),
    cellWidth: 56,
    cellHeight: 24,
    tones(row, column): CellTone {
      if (rows[row][column] === null) {
        return {fill: 'none', stroke: 'none'};
      }
      const isWritten = columnPrimes[column] <= smallestFactors[cofactors[row]];
      return isWritten ? 'success' : {tone: 'danger', dashed: true};
    },
  });
  return addLegend(grid, [
    {tone: 'success', label: 'zapisany iloczyn'},
    {tone: 'danger', dashed: true, label: 'pominięty, bo p > d[i]'},
  ]);
}

function drawFactorization(value: number): Drawing {
  const {smallestFactors} = sieve;
  const visitedIndexes: number[] = [];
  for (let x = value; x > 1; x /= smallestFactors[x]) {
    visitedIndexes.push(x);
  }
  const factors = visitedIndexes.map(x => smallestFactors[x]);
  const table = drawArray(smallestFactors.slice(1), {
    indexes: 1,
    columns: 10,
    tones: index => visitedIndexes.includes(index + 1) && 'primary',
    pointers: visitedIndexes.map(x => ({
      index: x - 1,
      label: `${x} div ${smallestFactors[x]} = ${x / smallestFactors[x]}`,
      tone: 'primary',
    })),
  });
  return addCaption(table, `${value} = ${factors.join(' · ')}`);
}

export const flowchart = drawFlowchart([
  {input: 'n'},
  'd[0..n] ← 0\nP ← pusta lista\ni ← 2',
  {
    while: 'i ≤ n',
    do: [
      {if: 'd[i] = 0', then: ['d[i] ← i\ndopisz i do P']},
      'j ← 0',
      {
        while: 'j < długość P',
        do: [
          'p ← P[j]',
          {if: 'p > d[i] lub\np · i > n', then: [{break: true}]},
          'd[p · i] ← p\nj ← j + 1',
        ],
      },
      'i ← i + 1',
    ],
  },
  {output: 'P, d'},
]);

export const products = drawProducts();

export const factorization = drawFactorization(28);
