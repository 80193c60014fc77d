import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {
  SAMPLE_ENTRIES,
  SAMPLE_ROW_COUNT,
  SAMPLE_VECTOR,
  compressRows,
  createDenseMatrix,
  type Entry,
} from './algorithm';

type Query = [row: number, column: number];

interface CaseData {
  rowCount: number;
  entries: Entry[];
  /** Assignments made after the matrix is built. */
  updates?: Entry[];
  vector: number[];
  queries: Query[];
}

const random = createRandom(10);

/** A dense matrix is the reference. */
function createCase(
  name: string,
  {rowCount, entries, updates = [], vector, queries}: CaseData,
): TestCase {
  const rows = createDenseMatrix(rowCount, vector.length, entries);
  for (const [row, column, value] of updates) {
    rows[row][column] = value;
  }
  const {rowStarts, columns, values} = compressRows(rows);
  const product = rows.map(row =>
    row.reduce((sum, value, column) => sum + value * vector[column], 0),
  );
  const answers = queries.map(([row, column]) => rows[row][column]);
  return {
    name,
    input: formatLines([
      [rowCount, vector.length, entries.length],
      ...entries,
      updates.length,
      ...updates,
      vector,
      queries.length,
      ...queries,
    ]),
    expected: formatLines([rowStarts, columns, values, product, ...answers]),
  };
}

function createRandomData(
  rowCount: number,
  columnCount: number,
  entryCount: number,
): CaseData {
  function pickCell(): Query {
    return [
      random.integer(0, rowCount - 1),
      random.integer(0, columnCount - 1),
    ];
  }

  return {
    rowCount,
    entries: random.array<Entry>(entryCount, () => [
      ...pickCell(),
      random.integer(-3, 3),
    ]),
    updates: random.array<Entry>(40, () => [
      ...pickCell(),
      random.integer(-1, 1),
    ]),
    vector: random.integers(columnCount, -1e6, 1e6),
    queries: random.array(500, pickCell),
  };
}

const sortedEntries = random.array<Entry>(5000, index => [
  Math.floor(index / 100),
  index % 100,
  1,
]);

export default defineCases({
  input:
    'Wymiary $n, m \\ge 1$ i liczba trójek $t$. Dalej $t$ trójek `i j v`, z których powstaje macierz, oraz liczba $u$ i $u$ przypisań `i j v`, z których każde ustawia $A[i][j] = v$. Na końcu $m$ elementów wektora $x$, liczba pytań $q$ oraz $q$ par `i j`. Wszystkie liczby są całkowite, a indeksy liczymy od 0. Moduły wszystkich liczb, iloczynów i sum częściowych muszą być mniejsze niż $2^{53}$.',
  output:
    'W czterech wierszach tablice $P$, $K$ i $W$ oraz iloczyn $Ax$. Potem dla każdego pytania wiersz z wartością $A[i][j]$.',
  cases: [
    createCase('worked example', {
      rowCount: SAMPLE_ROW_COUNT,
      entries: SAMPLE_ENTRIES,
      vector: SAMPLE_VECTOR,
      queries: [
        [1, 3],
        [1, 4],
      ],
    }),
    createCase('no entries', {
      rowCount: 2,
      entries: [],
      vector: [1, 2, 3],
      queries: [[1, 2]],
    }),
    createCase('one cell and no queries', {
      rowCount: 1,
      entries: [[0, 0, -7]],
      vector: [3],
      queries: [],
    }),
    createCase('duplicates whose partial sum is zero', {
      rowCount: 1,
      entries: [
        [0, 1, 5],
        [0, 1, -5],
        [0, 1, 2],
      ],
      vector: [1, 10],
      queries: [[0, 1]],
    }),
    createCase('a lookup does not cross into the next row', {
      rowCount: 4,
      entries: [
        [1, 0, 4],
        [2, 2, 9],
      ],
      vector: [1, 1, 1],
      queries: [
        [0, 0],
        [1, 2],
        [3, 2],
      ],
    }),
    createCase('an update inserts into an empty row', {
      rowCount: SAMPLE_ROW_COUNT,
      entries: SAMPLE_ENTRIES,
      updates: [[2, 1, 8]],
      vector: SAMPLE_VECTOR,
      queries: [[2, 1]],
    }),
    createCase('an update inserts into an empty matrix', {
      rowCount: 2,
      entries: [],
      updates: [[0, 1, 5e9]],
      vector: [1, 1],
      queries: [[0, 1]],
    }),
    createCase('an update to zero removes the only element', {
      rowCount: 2,
      entries: [[0, 1, 5]],
      updates: [[0, 1, 0]],
      vector: [1, 1],
      queries: [[0, 1]],
    }),
    createCase('a sum of matrices as two sorted runs of entries', {
      rowCount: 50,
      entries: [...sortedEntries, ...sortedEntries],
      vector: random.integers(100, -9, 9),
      queries: [[49, 99]],
    }),
    createCase('64-bit values and products', {
      rowCount: 2,
      entries: [
        [1, 0, -2e9],
        [0, 1, 2e9],
        [0, 1, 2e9],
      ],
      vector: [1e6, 999_999],
      queries: [[0, 1]],
    }),
    createCase(
      'small matrix with many duplicates',
      createRandomData(6, 9, 120),
    ),
    createCase('large random matrix', createRandomData(600, 400, 8000)),
  ],
});
