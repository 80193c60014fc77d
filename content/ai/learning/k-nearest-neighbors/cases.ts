import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** The features, then the label. */
type Row = number[];

const random = createRandom(1951);

/** A row is a neighbor if fewer than k rows precede it; nothing is sorted. */
function classifyByBruteForce(rows: Row[], k: number, query: number[]): number {
  const distances = rows.map(row =>
    query.reduce((sum, value, j) => sum + (value - row[j]) ** 2, 0),
  );
  const labels: number[] = [];
  distances.forEach((distance, index) => {
    const rank = distances.filter(
      (other, otherIndex) =>
        other < distance || (other === distance && otherIndex < index),
    ).length;
    if (rank < k) {
      labels[rank] = rows[index][query.length];
    }
  });
  const votes = labels.map(
    label => labels.filter(other => other === label).length,
  );
  return labels[votes.indexOf(Math.max(...votes))];
}

function createCase(
  name: string,
  k: number,
  rows: Row[],
  queries: number[][],
): TestCase {
  const header = [rows.length, rows[0].length - 1, k, queries.length];
  return {
    name,
    input: formatLines([header, ...rows, ...queries]),
    expected: formatLines(
      queries.map(query => classifyByBruteForce(rows, k, query)),
    ),
  };
}

function createRandomRows(
  count: number,
  dimension: number,
  limit: number,
): Row[] {
  return random.array(count, () => [
    ...random.integers(dimension, -limit, limit),
    random.integer(0, 4),
  ]);
}

const sortedRows = [7, 3].flatMap(label =>
  random.array(30_000, feature => [feature, label]),
);

export default defineCases({
  input:
    'Liczby $n$, $d$, $k$ i $q$, przy czym $1 \\le k \\le n$ oraz $1 \\le d \\le 1000$. Potem $n$ przykładów: $d$ cech całkowitych od $-10^6$ do $10^6$ i etykieta od 0 do 99. Na końcu $q$ zapytań po $d$ cech. W przykładzie 0, 1 i 2 oznaczają rozmiary S, M i L.',
  output: 'Dla każdego zapytania wybrana etykieta w osobnym wierszu.',
  cases: [
    createCase(
      'worked example',
      3,
      [
        [164, 60, 0],
        [168, 66, 0],
        [171, 61, 0],
        [172, 73, 1],
        [176, 69, 1],
        [182, 70, 1],
        [179, 76, 2],
        [184, 80, 2],
        [188, 75, 2],
      ],
      [
        [177, 74],
        [186, 72],
      ],
    ),
    createCase('one sample with the largest label', 1, [[-5, 99]], [[-5], [8]]),
    createCase(
      'tied votes when k equals n',
      4,
      [
        [0, 7],
        [1, 7],
        [9, 3],
        [10, 3],
      ],
      [[2], [5], [8]],
    ),
    createCase(
      'duplicate points with different labels',
      1,
      [
        [4, 4, 2],
        [4, 4, 0],
        [4, 4, 1],
      ],
      [
        [4, 4],
        [0, 0],
      ],
    ),
    createCase(
      'small grid with many equal distances',
      4,
      createRandomRows(60, 2, 2),
      random.array(30, () => random.integers(2, -3, 3)),
    ),
    createCase(
      '500 samples with 64-bit distances',
      15,
      createRandomRows(500, 6, 1e6),
      random.array(40, () => random.integers(6, -1e6, 1e6)),
    ),
    // The neighbors of 0 are the rows (0, 7), (0, 3) and (1, 7).
    {
      name: 'two classes, each sorted by distance',
      input: formatLines([[sortedRows.length, 1, 3, 1], ...sortedRows, 0]),
      expected: '7\n',
    },
  ],
});
