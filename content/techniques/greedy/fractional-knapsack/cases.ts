import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Item = [weight: number, value: number];

const TOLERANCE = 1e-4;

const random = createRandom(1);

/**
 * Solves the dual linear program by brute force, without sorting. Its objective
 * is convex and piecewise linear in the price of a unit of capacity, so the
 * minimum lies at 0 or at an item's unit price.
 */
function findMaximumValue(items: Item[], capacity: number): number {
  const prices = [0, ...items.map(([weight, value]) => value / weight)];
  const upperBounds = prices.map(price =>
    items.reduce(
      (sum, [weight, value]) => sum + Math.max(0, value - price * weight),
      price * capacity,
    ),
  );
  return Math.min(...upperBounds);
}

function isClose(actual: number, expected: number): boolean {
  return Math.abs(actual - expected) <= TOLERANCE;
}

function createCase(name: string, capacity: number, items: Item[]): TestCase {
  const maximumValue = findMaximumValue(items, capacity);
  return {
    name,
    input: formatLines([[items.length, capacity], ...items]),
    check({output}) {
      const [printedValue, ...amounts] = output.split(/\s+/).map(Number);
      if (!isClose(printedValue, maximumValue)) {
        return `expected the value ${maximumValue}, got ${printedValue}`;
      }
      if (amounts.length !== items.length) {
        return `expected ${items.length} amounts, got ${amounts.length}`;
      }
      let totalWeight = 0;
      let totalValue = 0;
      for (const [index, [weight, value]] of items.entries()) {
        if (amounts[index] < 0 || amounts[index] > weight) {
          return `amount at index ${index} is outside [0, ${weight}]`;
        }
        totalWeight += amounts[index];
        totalValue += (value * amounts[index]) / weight;
      }
      if (totalWeight > capacity) {
        return `total weight ${totalWeight} exceeds capacity ${capacity}`;
      }
      return isClose(totalValue, maximumValue)
        ? null
        : `the amounts have the value ${totalValue}, expected ${maximumValue}`;
    },
  };
}

function createRandomItems(count: number, limit: number): Item[] {
  return random
    .integers(count, 1, limit)
    .map(weight => [weight, random.integer(0, limit)]);
}

export default defineCases({
  input:
    'Liczba towarów $n \\ge 0$ i udźwig od $0$ do $10^9$, a po nich $n$ par: waga zapasu od $1$ do $10^6$ i jego wartość od $0$ do $10^6$. Wszystkie liczby są całkowite.',
  output:
    'Największa wartość ładunku z czterema cyframi po kropce, a w drugim wierszu zabrane ilości towarów w kolejności z wejścia. Przy równych cenach jednostkowych dowolny z najlepszych ładunków.',
  cases: [
    {
      ...createCase('worked example', 12, [
        [5, 250],
        [3, 210],
        [7, 280],
        [2, 180],
        [4, 120],
      ]),
      expected: '720.0000\n5 3 2 2 0\n',
    },
    createCase('no items', 10, []),
    createCase('zero capacity', 0, [[3, 8]]),
    createCase('all items fit', 1e9, [
      [4, 0],
      [2, 9],
    ]),
    createCase('equal integer quotients', 3, [
      [3, 10],
      [2, 7],
    ]),
    createCase('cross products beyond 32 bits', 1e6, [
      [1e6, 5000],
      [4000, 1e6],
      [999_999, 1e6],
    ]),
    createCase('many equal unit prices', 101, createRandomItems(80, 6)),
    createCase('1,500 random items', 2e8, createRandomItems(1500, 1e6)),
  ],
});
