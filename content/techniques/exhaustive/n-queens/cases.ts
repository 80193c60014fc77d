import {defineCases, formatLines, type TestCase} from '@cases';

/** The order is lexicographic when `items` is sorted. */
function listPermutations(items: number[]): number[][] {
  if (items.length === 1) {
    return [items];
  }
  return items.flatMap(first =>
    listPermutations(items.filter(item => item !== first)).map(rest => [
      first,
      ...rest,
    ]),
  );
}

function hasDiagonalConflict(columns: number[]): boolean {
  return columns.some((column, row) =>
    columns.some(
      (otherColumn, otherRow) =>
        otherRow > row && Math.abs(otherColumn - column) === otherRow - row,
    ),
  );
}

/** Tests every permutation of the columns. */
function createCase(name: string, size: number): TestCase {
  const columns = Array.from({length: size}, (_, column) => column);
  const solutions = listPermutations(columns).filter(
    permutation => !hasDiagonalConflict(permutation),
  );
  return {
    name,
    input: formatLines([size]),
    expected: formatLines([solutions.length, solutions[0] ?? 'BRAK']),
  };
}

export default defineCases({
  input:
    'Liczba hetmanów $n \\ge 1$. Powyżej $n = 12$ obliczenia szybko się wydłużają.',
  output:
    'W pierwszym wierszu liczba rozwiązań. W drugim pierwsze znalezione, czyli najmniejsze leksykograficznie: kolumny hetmanów z kolejnych wierszy, liczone od $0$. Gdy rozwiązań nie ma, zastępuje je słowo `BRAK`.',
  cases: [
    createCase('worked example', 4),
    createCase('one queen', 1),
    createCase('no solution for two queens', 2),
    createCase('no solution for three queens', 3),
    createCase('no solution starts in a corner', 6),
    createCase('odd size', 7),
    createCase('eight queens', 8),
    // The count is OEIS A000170; the columns are the first valid permutation.
    {
      name: 'ten queens',
      input: formatLines([10]),
      expected: formatLines([724, [0, 2, 5, 7, 9, 4, 8, 1, 3, 6]]),
    },
  ],
});
