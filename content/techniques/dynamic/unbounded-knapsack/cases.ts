import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Item = [weight: number, value: number];

const random = createRandom(3);

/** Tries every quantity of each item from `index` on. */
function findBestValue(items: Item[], capacity: number, index = 0): number {
  if (index === items.length) {
    return 0;
  }
  const [weight, value] = items[index];
  let best = 0;
  for (let quantity = 0; quantity * weight <= capacity; quantity++) {
    const remaining = capacity - quantity * weight;
    const remainderValue = findBestValue(items, remaining, index + 1);
    best = Math.max(best, quantity * value + remainderValue);
  }
  return best;
}

function createCase(name: string, capacity: number, items: Item[]): TestCase {
  const expectedValue = findBestValue(items, capacity);
  return {
    name,
    input: formatLines([[items.length, capacity], ...items]),
    check({output}) {
      const [valueLine, quantityLine] = output.split('\n');
      if (valueLine !== String(expectedValue)) {
        return `expected value ${expectedValue}, actual ${valueLine}`;
      }
      const tokens = quantityLine?.split(' ') ?? [];
      if (
        tokens.length !== items.length ||
        tokens.some(token => !/^\d+$/.test(token))
      ) {
        return `expected ${items.length} non-negative integer quantities`;
      }
      let totalWeight = 0;
      let totalValue = 0;
      for (const [i, [weight, value]] of items.entries()) {
        totalWeight += Number(tokens[i]) * weight;
        totalValue += Number(tokens[i]) * value;
      }
      if (totalWeight > capacity) {
        return `total weight ${totalWeight} exceeds capacity ${capacity}`;
      }
      return totalValue === expectedValue
        ? null
        : `expected items of value ${expectedValue}, actual ${totalValue}`;
    },
  };
}

function createSimilarRatioItem(): Item {
  const weight = random.integer(2000, 9000);
  return [weight, 1000 * weight + random.integer(0, 50_000)];
}

export default defineCases({
  input:
    'Liczba rodzajów $n \\ge 0$ i pojemność $W$ od $0$ do $10^6$. Potem $n$ par liczb całkowitych: waga od $1$ do $10^9$ i wartość od $0$ do $10^9$.',
  output:
    'W pierwszym wierszu największa łączna wartość. W drugim $n$ liczb: ile sztuk kolejnych rodzajów wziąć, żeby ją uzyskać.',
  cases: [
    {
      ...createCase('worked example', 11, [
        [3, 13],
        [5, 23],
        [7, 35],
      ]),
      expected: '49\n2 1 0\n',
    },
    createCase('no items', 6, []),
    createCase('zero capacity', 0, [[1, 5]]),
    createCase('only an item of zero value fits', 4, [
      [1e9, 7],
      [2, 0],
    ]),
    createCase('duplicate items and unused capacity', 15, [
      [4, 9],
      [6, 14],
      [4, 9],
      [5, 1],
    ]),
    createCase('total beyond 32 bits', 1001, [[2, 1e9]]),
    createCase(
      'similar ratios, capacity 30,000',
      30_000,
      random.array(10, createSimilarRatioItem),
    ),
  ],
});
