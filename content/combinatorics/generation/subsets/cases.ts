import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** Doubles the list for each value, so the first value alternates fastest. */
function listSubsets(values: number[]): number[][] {
  let subsets: number[][] = [[]];
  for (const value of values) {
    subsets = [...subsets, ...subsets.map(subset => [...subset, value])];
  }
  return subsets;
}

function formatSubset(subset: number[]): string {
  return `{${subset.join(', ')}}`;
}

function createCase(name: string, values: number[]): TestCase {
  const maskOrder = listSubsets(values);
  const recursionOrder = listSubsets(values.toReversed()).map(subset =>
    subset.toReversed(),
  );
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([
      ...maskOrder.map(formatSubset),
      '',
      ...recursionOrder.map(formatSubset),
    ]),
  };
}

export default defineCases({
  input:
    'Liczba $n$ (od 0 do 16), a po niej $n$ liczb całkowitych od $-10^9$ do $10^9$. Równe liczby są traktowane jak osobne elementy.',
  output:
    'Dwie listy podzbiorów rozdzielone pustym wierszem: pierwsza z masek, druga z rekurencji. Każdy podzbiór stoi w osobnym wierszu, w nawiasach klamrowych.',
  cases: [
    createCase('worked example', [2, 3, 5]),
    createCase('empty set', []),
    createCase('one value', [0]),
    createCase('unsorted values', [4, 7, 1, 9]),
    createCase('duplicates', [2, 2, 2, 5]),
    createCase('extreme values', [-1e9, 0, 1e9]),
    createCase('ten random values', createRandom(5).integers(10, -99, 99)),
  ],
});
