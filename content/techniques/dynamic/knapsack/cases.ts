import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Item = [weight: number, value: number];

const random = createRandom(2);

/** Tries every subset of `items` from `index` on that fits in `capacity`. */
function findBestValue(items: Item[], capacity: number, index = 0): number {
  if (index === items.length) {
    return 0;
  }
  const [weight, value] = items[index];
  const valueWithout = findBestValue(items, capacity, index + 1);
  if (weight > capacity) {
    return valueWithout;
  }
  const valueWith = value + findBestValue(items, capacity - weight, index + 1);
  return Math.max(valueWithout, valueWith);
}

function createCase(name: string, capacity: number, items: Item[]): TestCase {
  const expectedValue = findBestValue(items, capacity);
  return {
    name,
    input: formatLines([[items.length, capacity], ...items]),
    check({output}) {
      const [valueLine, indexLine] = output.split('\n');
      if (valueLine !== String(expectedValue)) {
        return `expected value ${expectedValue}, actual ${valueLine}`;
      }
      const indexes = indexLine?.split(' ').map(Number) ?? [];
      if (indexes.some((index, k) => k > 0 && index <= indexes[k - 1])) {
        return 'expected strictly increasing indexes';
      }
      const weight = indexes.reduce((sum, i) => sum + items[i][0], 0);
      if (weight > capacity) {
        return `total weight ${weight} exceeds capacity ${capacity}`;
      }
      const value = indexes.reduce((sum, i) => sum + items[i][1], 0);
      return value === expectedValue
        ? null
        : `expected items of value ${expectedValue}, actual ${value}`;
    },
  };
}

export default defineCases({
  input:
    'Liczba przedmiotów $n \\ge 0$ i pojemność $W \\ge 0$, a potem $n$ par: waga i wartość, obie całkowite, od $0$ do $10^9$. Tablica decyzji ma $n(W + 1)$ pól i musi zmieścić się w pamięci.',
  output:
    'W pierwszym wierszu największa wartość plecaka. W drugim rosnące indeksy przedmiotów z jednego z najlepszych zestawów, liczone od $0$.',
  cases: [
    {
      ...createCase('worked example', 8, [
        [2, 6],
        [3, 8],
        [7, 15],
        [5, 11],
      ]),
      expected: '19\n1 3\n',
    },
    createCase('no items', 5, []),
    createCase('the only item is too heavy', 9, [[1e9, 4]]),
    createCase('zero capacity, weights and values', 0, [
      [0, 3],
      [1, 9],
      [0, 0],
      [0, 4],
    ]),
    createCase(
      'identical items, total beyond 32 bits',
      17,
      random.array<Item>(7, () => [3, 1e9]),
    ),
    createCase(
      'many tied subsets',
      23,
      random.array<Item>(15, () => [
        random.integer(1, 6),
        random.integer(0, 5),
      ]),
    ),
    createCase(
      'capacity 20,000',
      20_000,
      random.array<Item>(22, () => [
        random.integer(500, 4000),
        random.integer(1, 1e9),
      ]),
    ),
  ],
});
