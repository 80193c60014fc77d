import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MAX_POSITION = 1_000_000;

const random = createRandom(1);

/** Tries every sender of every sensor, in quadratic time. */
function findBestCost(positions: number[], fixedCost: number): number {
  const costs = [0];
  for (const x of positions.slice(1)) {
    const candidates = costs.map((cost, j) => cost + (x - positions[j]) ** 2);
    costs.push(Math.min(...candidates) + fixedCost);
  }
  return costs[positions.length - 1];
}

/** Several routes may be optimal, so a checker judges the output. */
function createCase(
  name: string,
  positions: number[],
  fixedCost: number,
  bestCost = findBestCost(positions, fixedCost),
): TestCase {
  const n = positions.length;
  return {
    name,
    input: formatLines([[n, fixedCost], positions]),
    check({output}) {
      const [costLine, routeLine] = output.split('\n');
      if (costLine !== `${bestCost}`) {
        return `expected the cost ${bestCost}`;
      }
      const route = routeLine.split(' ').map(Number);
      const distances = route
        .slice(1)
        .map((sensor, i) => positions[sensor] - positions[route[i]]);
      const isIncreasing = distances.every(distance => distance > 0);
      if (route[0] !== 0 || route.at(-1) !== n - 1 || !isIncreasing) {
        return `line 2 is not an increasing route from 0 to ${n - 1}`;
      }
      const cost = distances.reduce((sum, d) => sum + d * d + fixedCost, 0);
      return cost === bestCost ? null : `the route on line 2 costs ${cost}`;
    },
  };
}

function sortDistinct(values: number[]): number[] {
  return [...new Set(values)].sort((a, b) => a - b);
}

/**
 * With a fixed cost of step², a hop of length d costs at least 2 · step · d,
 * with equality at d = step. The multiples of step are thus the best route.
 */
function createPlantedCase(randomCount: number, step: number): TestCase {
  const positions = sortDistinct([
    ...random.array(MAX_POSITION / step + 1, i => i * step),
    ...random.integers(randomCount, 0, MAX_POSITION),
  ]);
  return createCase(
    `${positions.length} sensors with a planted route`,
    positions,
    step * step,
    2 * step * MAX_POSITION,
  );
}

export default defineCases({
  input:
    'Liczba czujników $n$ od $1$ do $200\\,000$ i koszt stały $c$ od $0$ do $10^{12}$. Potem $n$ różnych położeń w kolejności rosnącej: liczby całkowite od $0$ do $10^6$.',
  output:
    'W pierwszym wierszu najmniejszy koszt, w drugim numery kolejnych czujników jednej z najtańszych tras, od $0$ do $n - 1$.',
  cases: [
    {
      name: 'worked example',
      input: '6 16\n0 1 4 7 9 13\n',
      expected: '105\n0 2 4 5\n',
    },
    createCase('one sensor', [7], 5),
    createCase('zero fixed cost', [3, 4, 8, 9, 20], 0),
    createCase('largest values', [0, 1, 500_000, 999_999, MAX_POSITION], 1e12),
    createCase(
      'ties and concurrent lines',
      random.array(60, i => i),
      6,
    ),
    createCase(
      'small random positions',
      sortDistinct(random.integers(300, 0, 2000)),
      500,
    ),
    createCase(
      'large random positions',
      sortDistinct(random.integers(800, 0, MAX_POSITION)),
      3e10,
    ),
    createPlantedCase(20_000, 2500),
  ],
});
