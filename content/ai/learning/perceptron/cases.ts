import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** The features, then the label. */
type Row = number[];

const random = createRandom(1958);

function computeDotProduct(a: number[], b: number[]): number {
  return a.reduce((sum, value, j) => sum + value * b[j], 0);
}

/**
 * The dual perceptron keeps a mistake count for each sample and reads scores
 * from the Gram matrix. The weights are computed only at the end.
 */
function trainInDualForm(
  rows: Row[],
  epochLimit: number,
): {hasConverged: boolean; weights: number[]} {
  const vectors = rows.map(row =>
    [1, ...row.slice(0, -1)].map(value => value * row[row.length - 1]),
  );
  const gram = vectors.map(a => vectors.map(b => computeDotProduct(a, b)));
  const mistakeCounts = rows.map(() => 0);
  let hasConverged = false;
  for (let epoch = 0; epoch < epochLimit && !hasConverged; epoch++) {
    hasConverged = true;
    for (const [i, products] of gram.entries()) {
      if (computeDotProduct(mistakeCounts, products) <= 0) {
        mistakeCounts[i]++;
        hasConverged = false;
      }
    }
  }
  const weights = vectors[0].map((_, j) =>
    computeDotProduct(
      mistakeCounts,
      vectors.map(vector => vector[j]),
    ),
  );
  return {hasConverged, weights};
}

function createCase(name: string, epochLimit: number, rows: Row[]): TestCase {
  const {hasConverged, weights} = trainInDualForm(rows, epochLimit);
  return {
    name,
    input: formatLines([
      [rows.length, rows[0].length - 1, epochLimit],
      ...rows,
    ]),
    expected: formatLines([hasConverged ? 'TAK' : 'NIE', weights]),
  };
}

function createSeparableRows(count: number, dimension: number): Row[] {
  const normal = random.integers(dimension, -9, 9);
  return random.array(count, () => {
    const features = random.integers(dimension, -1e5, 1e5);
    return [...features, computeDotProduct(normal, features) > 0 ? 1 : -1];
  });
}

const DAYS = [
  [3, -1, 1],
  [3, 3, 1],
  [1, 1, 1],
  [2, -3, -1],
  [-3, -3, -1],
  [-3, 3, -1],
];

export default defineCases({
  input:
    'Dodatnie liczby $n$, $d$ i limit epok, a potem $n$ przykładów: $d$ cech całkowitych od $-10^5$ do $10^5$ oraz etykieta `1` lub `-1`.',
  output:
    '`TAK`, jeśli któraś epoka minęła bez błędu, a w przeciwnym razie `NIE`. W drugim wierszu ostatnie wagi $w_0, w_1, \\ldots, w_d$.',
  cases: [
    createCase('worked example', 20, DAYS),
    createCase('limit one epoch short of the confirming pass', 2, DAYS),
    createCase('one sample at the origin', 5, [[0, -1]]),
    createCase('AND gate', 100, [
      [0, 0, -1],
      [0, 1, -1],
      [1, 0, -1],
      [1, 1, 1],
    ]),
    createCase('XOR gate', 50, [
      [0, 1, 1],
      [1, 0, 1],
      [0, 0, -1],
      [1, 1, -1],
    ]),
    createCase('threshold far from the origin', 5000, [
      [20, -1],
      [21, 1],
    ]),
    createCase(
      '200 samples with 64-bit scores',
      200,
      createSeparableRows(200, 6),
    ),
  ],
});
