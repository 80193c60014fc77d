import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** The features, then the label. */
type Row = number[];
type Tree = number | {feature: number; children: Tree[]};

const LABEL_COUNT = 10;

const random = createRandom(1979);

function countLabels(rows: Row[]): number[] {
  return Array.from(
    {length: LABEL_COUNT},
    (_, label) => rows.filter(row => row.at(-1) === label).length,
  );
}

function multiplySelfPowers(counts: number[]): bigint {
  return counts.reduce(
    (product, count) => product * BigInt(count) ** BigInt(count),
    1n,
  );
}

/**
 * Compares splits without logarithms or an epsilon: 2 to the power of the row
 * count times the conditional entropy is a fraction of two integers.
 */
function buildExactTree(
  rows: Row[],
  valueCounts: number[],
  features: number[],
): Tree {
  const counts = countLabels(rows);
  const label = counts.indexOf(Math.max(...counts));
  if (counts[label] === rows.length || features.length === 0) {
    return label;
  }
  const splits = features.map(feature => {
    const parts = Array.from({length: valueCounts[feature]}, (_, value) =>
      rows.filter(row => row[feature] === value),
    );
    return {
      feature,
      parts,
      numerator: multiplySelfPowers(parts.map(part => part.length)),
      denominator: multiplySelfPowers(parts.flatMap(countLabels)),
    };
  });
  const best = splits.reduce((a, b) =>
    b.numerator * a.denominator < a.numerator * b.denominator ? b : a,
  );
  const remaining = features.filter(feature => feature !== best.feature);
  return {
    feature: best.feature,
    children: best.parts.map(part =>
      part.length === 0 ? label : buildExactTree(part, valueCounts, remaining),
    ),
  };
}

function formatTree(tree: Tree): string {
  return typeof tree === 'number'
    ? String(tree)
    : `x${tree.feature}(${tree.children.map(formatTree).join(' ')})`;
}

function predictLabel(tree: Tree, query: number[]): number {
  return typeof tree === 'number'
    ? tree
    : predictLabel(tree.children[query[tree.feature]], query);
}

function createCase(
  name: string,
  valueCounts: number[],
  rows: Row[],
  queries: number[][],
): TestCase {
  const tree = buildExactTree(rows, valueCounts, [...valueCounts.keys()]);
  return {
    name,
    input: formatLines([
      [rows.length, valueCounts.length, queries.length],
      valueCounts,
      ...rows,
      ...queries,
    ]),
    expected: formatLines([
      formatTree(tree),
      ...queries.map(query => predictLabel(tree, query)),
    ]),
  };
}

function createNoisyCase(
  name: string,
  rowCount: number,
  valueCounts: number[],
): TestCase {
  const createFeatures = (): number[] =>
    valueCounts.map(count => random.integer(0, count - 1));
  const rows = random.array(rowCount, () => {
    const features = createFeatures();
    const label = random.boolean(0.2)
      ? random.integer(0, 2)
      : (features[1] + features[2]) % 3;
    return [...features, label];
  });
  return createCase(name, valueCounts, rows, random.array(50, createFeatures));
}

export default defineCases({
  input:
    'Liczby $n \\ge 1$, $d$ (od 1 do 100) i $q$, a po nich liczba wartości każdej cechy, od 1 do 10. Dalej $n$ przykładów: $d$ cech i etykieta od 0 do 9. Na końcu $q$ zapytań po $d$ cech. Cechy i ich wartości numerujemy od zera, w przykładzie w tej kolejności, w jakiej pojawiają się w tabeli.',
  output:
    'W pierwszym wierszu drzewo. Liść to jego etykieta, a zapis `x1(0 1)` oznacza pytanie o cechę 1, z poddrzewami dla kolejnych wartości w nawiasie. Niżej odpowiedzi na zapytania.',
  cases: [
    createCase(
      'worked example',
      [3, 2, 2],
      [
        [0, 0, 0, 0],
        [0, 1, 0, 0],
        [0, 1, 1, 0],
        [1, 0, 0, 0],
        [1, 0, 1, 0],
        [1, 1, 0, 1],
        [1, 1, 1, 1],
        [2, 0, 0, 0],
        [2, 0, 1, 1],
        [2, 1, 1, 1],
      ],
      [
        [2, 1, 0],
        [1, 1, 1],
      ],
    ),
    createCase('one sample with the largest label', [10], [[9, 9]], [[0]]),
    createCase(
      'XOR has zero gain at the root',
      [2, 2],
      [
        [0, 0, 0],
        [0, 1, 1],
        [1, 0, 1],
        [1, 1, 0],
      ],
      [
        [1, 0],
        [1, 1],
      ],
    ),
    createCase(
      'contradictory samples with tied labels',
      [1],
      [
        [0, 5],
        [0, 2],
      ],
      [[0]],
    ),
    createCase(
      'empty branch takes the majority label',
      [3],
      [
        [0, 1],
        [2, 4],
        [2, 4],
      ],
      [[0], [1]],
    ),
    createNoisyCase('few samples with tied gains', 20, [2, 3, 2, 3, 2]),
    createNoisyCase('600 noisy samples', 600, [2, 3, 4, 2, 10, 3, 2]),
  ],
});
