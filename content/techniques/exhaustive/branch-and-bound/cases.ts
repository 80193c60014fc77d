import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Item = [weight: number, value: number];

const random = createRandom(1960);

/** Brute force: tries every subset of `items` that fits in `capacity`. */
function findBestValue(items: Item[], capacity: number): number {
  if (items.length === 0) {
    return 0;
  }
  const [[weight, value], ...rest] = items;
  const valueWithout = findBestValue(rest, capacity);
  return weight > capacity
    ? valueWithout
    : Math.max(valueWithout, value + findBestValue(rest, capacity - weight));
}

/** Dynamic programming over capacities, for many light items. */
function tabulateBestValue(items: Item[], capacity: number): number {
  const bestValues = new Array<number>(capacity + 1).fill(0);
  for (const [weight, value] of items) {
    for (let c = capacity; c >= weight; c--) {
      bestValues[c] = Math.max(bestValues[c], bestValues[c - weight] + value);
    }
  }
  return bestValues[capacity];
}

function createCase(
  name: string,
  capacity: number,
  items: Item[],
  solveKnapsack = findBestValue,
): TestCase {
  const expectedValue = solveKnapsack(items, capacity);
  return {
    name,
    input: formatLines([[items.length, capacity], ...items]),
    check({output}) {
      const [printedValue, ...indexes] = output.split(/\s+/).map(Number);
      if (printedValue !== expectedValue) {
        return `Expected value ${expectedValue}, got ${printedValue}.`;
      }
      if (indexes.some((index, i) => i > 0 && index <= indexes[i - 1])) {
        return 'The indexes must be strictly increasing.';
      }
      const weight = indexes.reduce((sum, index) => sum + items[index][0], 0);
      const value = indexes.reduce((sum, index) => sum + items[index][1], 0);
      return weight <= capacity && value === expectedValue
        ? null
        : `The printed items have weight ${weight} and value ${value}.`;
    },
  };
}

function createItems(count: number, maxWeight: number, minValue = 1): Item[] {
  return random.array(count, (): Item => [
    random.integer(1, maxWeight),
    random.integer(minValue, 1e7),
  ]);
}

export default defineCases({
  input:
    'Liczba przedmiotów $n \\le 500$ i udźwig $W \\le 10^9$, a potem $n$ par: waga i wartość, obie od 1 do $10^7$. Kolejność przedmiotów jest dowolna.',
  output:
    'Największa wartość załadunku, a w drugim wierszu rosnące numery wziętych przedmiotów, liczone od 0 w kolejności z wejścia.',
  cases: [
    {
      name: 'worked example',
      input: '5 13\n5 50\n4 36\n8 64\n7 42\n3 12\n',
      expected: '114\n0 2\n',
    },
    {name: 'no items', input: '0 7\n', expected: '0\n'},
    {name: 'zero capacity', input: '2 0\n1 5\n3 4\n', expected: '0\n'},
    {
      name: 'all items fit',
      input: '3 9\n4 1\n2 9\n3 5\n',
      expected: '15\n0 1 2\n',
    },
    createCase(
      'identical items',
      11,
      random.array(10, (): Item => [2, 2]),
    ),
    createCase('products above 2^32', 4e7, createItems(16, 1e7)),
    createCase(
      'total above 2^31',
      170_000,
      createItems(400, 1000, 4e6),
      tabulateBestValue,
    ),
  ],
});
