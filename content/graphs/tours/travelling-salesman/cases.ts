import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Matrix = number[][];

const random = createRandom(1962);

/** Brute force: tries every permutation that starts with `prefix`. */
function findMinimumCost(weights: Matrix, prefix: number[]): number {
  const remaining = [...weights.keys()].filter(v => !prefix.includes(v));
  if (remaining.length === 0) {
    return sumWeights(weights, [...prefix, 0]);
  }
  return Math.min(
    ...remaining.map(v => findMinimumCost(weights, [...prefix, v])),
  );
}

function sumWeights(weights: Matrix, tour: number[]): number {
  return tour
    .slice(1)
    .reduce((sum, v, index) => sum + weights[tour[index]][v], 0);
}

function createCase(
  name: string,
  weights: Matrix,
  expectedCost = findMinimumCost(weights, [0]),
): TestCase {
  const n = weights.length;
  return {
    name,
    input: formatLines([n, ...weights]),
    check({output}) {
      const [costLine, tourLine] = output.split('\n');
      if (costLine !== String(expectedCost)) {
        return `Expected cost ${expectedCost}, got ${costLine}.`;
      }
      const tour = tourLine.split(' ').map(Number);
      const isClosed = tour.length === n + 1 && tour[0] === 0 && tour[n] === 0;
      if (!isClosed || new Set(tour).size !== n) {
        return 'The tour must go from 0 to 0 and visit each other city once.';
      }
      const tourCost = sumWeights(weights, tour);
      return tourCost === expectedCost
        ? null
        : `The printed tour costs ${tourCost}.`;
    },
  };
}

function createMatrix(
  n: number,
  getWeight: (u: number, v: number) => number,
): Matrix {
  return random.array(n, u =>
    random.array(n, v => (u === v ? 0 : getWeight(u, v))),
  );
}

// For cities on a line, the optimum is twice the distance between the extremes.
const coordinates = random.integers(12, 0, 1000);
const coordinateRange = Math.max(...coordinates) - Math.min(...coordinates);

export default defineCases({
  input:
    'Liczba miast $n$, od 1 do 16, a potem macierz $n \\times n$ odległości całkowitych od 0 do $10^9$, z zerami na przekątnej. W wierszu $u$ i kolumnie $v$ stoi $w(u, v)$.',
  output:
    'Długość najkrótszej trasy, a w drugim wierszu jej kolejne miasta, od 0 do 0.',
  cases: [
    {
      name: 'worked example',
      input: '4\n0 3 5 9\n3 0 4 6\n5 4 0 7\n9 6 7 0\n',
      expected: '21\n0 1 3 2 0\n',
    },
    {name: 'one city', input: '1\n0\n', expected: '0\n0 0\n'},
    {name: 'two cities', input: '2\n0 4\n7 0\n', expected: '11\n0 1 0\n'},
    createCase(
      'zero weights',
      createMatrix(5, () => 0),
    ),
    createCase(
      'asymmetric weights',
      createMatrix(9, () => random.integer(1, 99)),
    ),
    createCase(
      'total above 2^32',
      createMatrix(7, () => random.integer(9e8, 1e9)),
    ),
    createCase(
      '12 cities on a line',
      createMatrix(coordinates.length, (u, v) =>
        Math.abs(coordinates[u] - coordinates[v]),
      ),
      2 * coordinateRange,
    ),
  ],
});
