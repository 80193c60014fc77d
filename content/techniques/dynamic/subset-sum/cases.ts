import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(5);

/** Tries every subset of `values` from `index` on. */
function hasSubset(values: number[], target: number, index = 0): boolean {
  if (index === values.length) {
    return target === 0;
  }
  return (
    hasSubset(values, target, index + 1) ||
    hasSubset(values, target - values[index], index + 1)
  );
}

function createCase(name: string, target: number, values: number[]): TestCase {
  const input = formatLines([[values.length, target], values]);
  if (!hasSubset(values, target)) {
    return {name, input, expected: 'NIE\n'};
  }
  return {
    name,
    input,
    check({output}) {
      const [verdict, indexLine] = output.split('\n');
      if (verdict !== 'TAK') {
        return `expected TAK, actual ${verdict}`;
      }
      const indexes = indexLine?.split(' ').map(Number) ?? [];
      if (indexes.some((index, k) => k > 0 && index <= indexes[k - 1])) {
        return 'expected strictly increasing indexes';
      }
      const total = indexes.reduce((sum, index) => sum + values[index], 0);
      return total === target
        ? null
        : `expected sum ${target}, actual ${total}`;
    },
  };
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$ i szukana suma $S$ od $0$ do $10^6$, a potem $n$ liczb całkowitych od $0$ do $10^9$.',
  output:
    '`TAK`, a w drugim wierszu rosnące indeksy elementów o sumie $S$, liczone od $0$. Gdy takiego podzbioru nie ma, samo `NIE`.',
  cases: [
    {
      ...createCase('worked example', 12, [5, 3, 8, 4]),
      expected: 'TAK\n0 1 3\n',
    },
    createCase('empty sequence, zero target', 0, []),
    createCase('empty sequence, positive target', 3, []),
    createCase('reachable only by reusing a value', 10, [5, 3, 8, 4]),
    createCase('both duplicates are needed', 4, [2, 2]),
    createCase('zeros and a value above the target', 7, [0, 1e9, 7, 0]),
    createCase('all values are needed', 63, [8, 1, 32, 4, 2, 16]),
    createCase('target 25,000', 25_000, random.integers(20, 500, 4500)),
  ],
});
