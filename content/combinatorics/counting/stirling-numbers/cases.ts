import {defineCases, formatLines, type TestCase} from '@cases';

function computeFactorial(n: number): bigint {
  return n === 0 ? 1n : BigInt(n) * computeFactorial(n - 1);
}

/** Yields every non-increasing list of positive sizes with the sum `total`. */
function* listSizes(total: number, maxSize = total): Generator<number[]> {
  if (total === 0) {
    yield [];
  }
  for (let size = Math.min(total, maxSize); size >= 1; size--) {
    for (const rest of listSizes(total - size, size)) {
      yield [size, ...rest];
    }
  }
}

/**
 * Counts the splits of `n` elements by their number of groups, without a
 * recurrence. `countSymmetries(size)` is the number of orderings that describe
 * the same group: `size!` for a block and `size` for a cycle.
 */
function countSplits(
  n: number,
  countSymmetries: (size: number) => bigint,
): bigint[] {
  const counts = new Array<bigint>(n + 1).fill(0n);
  for (const sizes of listSizes(n)) {
    let symmetryCount = 1n;
    for (const size of new Set(sizes)) {
      const multiplicity = sizes.filter(other => other === size).length;
      symmetryCount *= countSymmetries(size) ** BigInt(multiplicity);
      symmetryCount *= computeFactorial(multiplicity);
    }
    counts[sizes.length] += computeFactorial(n) / symmetryCount;
  }
  return counts;
}

function createCase(name: string, n: number): TestCase {
  const secondKind = countSplits(n, computeFactorial);
  const firstKind = countSplits(n, size => BigInt(size));
  const bellNumber = secondKind.reduce((sum, count) => sum + count);
  return {
    name,
    input: formatLines([n]),
    expected: formatLines([secondKind, bellNumber, firstKind]),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n$, od 0 do 20. Dla większych $n$ liczby pierwszego rodzaju nie mieszczą się w 64 bitach ze znakiem.',
  output:
    'Trzy wiersze: liczby drugiego rodzaju $S(n, k)$ dla $k$ od 0 do $n$, liczba Bella $B_n$ oraz liczby pierwszego rodzaju $c(n, k)$ dla tych samych $k$.',
  cases: [
    createCase('worked example', 5),
    createCase('empty set', 0),
    createCase('one element', 1),
    createCase('smallest n where the kinds differ', 3),
    createCase('Bell number above 2^32', 16),
    createCase('first kind above 2^53', 20),
  ],
});
