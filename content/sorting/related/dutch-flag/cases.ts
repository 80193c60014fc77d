import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(7);

function formatSorted(values: number[]): string {
  return [...values].sort((a, b) => a - b).join(' ');
}

/** Accepts any order of the elements within a zone. */
function findPartitionFault(
  values: number[],
  pivot: number,
  output: string,
): string | null {
  const [boundsLine, valuesLine, ...extraLines] = output.split('\n');
  if (extraLines.length > 0) {
    return 'expected at most two lines';
  }
  const left = values.filter(value => value < pivot).length;
  const right = values.filter(value => value <= pivot).length;
  if (boundsLine !== `${left} ${right}`) {
    return `expected bounds "${left} ${right}", got "${boundsLine}"`;
  }
  const actual = valuesLine ? valuesLine.split(' ').map(Number) : [];
  if (formatSorted(actual) !== formatSorted(values)) {
    return 'line 2 is not a permutation of the input values';
  }
  const isPartitioned =
    actual.slice(0, left).every(value => value < pivot) &&
    actual.slice(left, right).every(value => value === pivot) &&
    actual.slice(right).every(value => value > pivot);
  return isPartitioned ? null : `line 2 is not partitioned by pivot ${pivot}`;
}

function createCase(name: string, values: number[], pivot: number): TestCase {
  return {
    name,
    input: formatLines([[values.length, pivot], values]),
    check: ({output}) => findPartitionFault(values, pivot, output),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$ i element osiowy $x$, a po nich $n$ elementów tablicy. Elementy i $x$ są liczbami całkowitymi od $-10^9$ do $10^9$.',
  output:
    'W pierwszym wierszu indeksy $l$ i $r$: elementy równe $x$ zajmują przedział $[l, r)$. W drugim wierszu tablica po podziale.',
  cases: [
    {
      ...createCase('worked example', [7, 5, 2, 9, 5, 1, 8, 3], 5),
      expected: formatLines([
        [3, 5],
        [3, 2, 1, 5, 5, 8, 9, 7],
      ]),
    },
    createCase('empty array', [], 0),
    createCase('one element, greater than the pivot', [4], -4),
    createCase('all equal to the pivot', [-3, -3, -3, -3], -3),
    createCase('negatives, all less than the pivot', [-2, -9, -4, -9], 0),
    createCase('extreme values', [1e9, -1e9, 0, 1e9, -1e9], -1e9),
    createCase('pivot absent', [9, 1, 8, 2, 7, 3], 5),
    createCase('10,000 random values', random.integers(10_000, -3, 3), 1),
  ],
});
