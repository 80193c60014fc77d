import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Pair = [u: number, v: number];

const random = createRandom(2);

/** The reference marks every ancestor of `u`, then walks up from `v`. */
function findLca(parents: number[], u: number, v: number): number {
  const ancestors = new Set([0]);
  for (let vertex = u; vertex !== 0; vertex = parents[vertex]) {
    ancestors.add(vertex);
  }
  let candidate = v;
  while (!ancestors.has(candidate)) {
    candidate = parents[candidate];
  }
  return candidate;
}

/** `parents[0]` belongs to the root, and is not part of the input. */
function createCase(name: string, parents: number[], pairs: Pair[]): TestCase {
  return {
    name,
    input: formatLines([
      [parents.length, pairs.length],
      parents.slice(1),
      ...pairs,
    ]),
    expected: formatLines(pairs.map(([u, v]) => findLca(parents, u, v))),
  };
}

function createAllPairsCase(name: string, parents: number[]): TestCase {
  const vertices = [...parents.keys()];
  const pairs = vertices.flatMap(u => vertices.map((v): Pair => [u, v]));
  return createCase(name, parents, pairs);
}

/** Each vertex is attached to one of the last `span` added, in random order. */
function createRandomTree(n: number, span: number): number[] {
  const order = [0, ...random.shuffle(random.array(n - 1, i => i + 1))];
  const parents = new Array<number>(n).fill(0);
  for (let i = 1; i < n; i++) {
    parents[order[i]] = order[random.integer(Math.max(0, i - span), i - 1)];
  }
  return parents;
}

function createRandomPairs(n: number, q: number): Pair[] {
  return random.array(q, () => [
    random.integer(0, n - 1),
    random.integer(0, n - 1),
  ]);
}

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 1$ i liczba zapytań $q$, obie do $500\\,000$. Potem rodzice wierzchołków od $1$ do $n - 1$ oraz $q$ par $u$, $v$. Korzeniem jest wierzchołek 0, a rodzic może mieć numer większy niż dziecko.',
  output: 'Dla każdej pary wiersz z numerem jej najniższego wspólnego przodka.',
  cases: [
    {
      name: 'worked example',
      input: '14 2\n0 0 1 1 2 3 4 4 6 7 9 11 12\n13 10\n12 3\n',
      expected: '1\n3\n',
    },
    createAllPairsCase('one vertex', [0]),
    createAllPairsCase('star', [0, 0, 0, 0, 0]),
    createAllPairsCase(
      'parents numbered after their children',
      [0, 3, 3, 5, 5, 0],
    ),
    createAllPairsCase(
      'two branches whose height is a power of two',
      random.array(17, v => Math.max(0, v - 2)),
    ),
    createCase(
      '2,000-vertex path',
      createRandomTree(2000, 1),
      createRandomPairs(2000, 100),
    ),
    createCase(
      'large',
      createRandomTree(8000, 60),
      createRandomPairs(8000, 5000),
    ),
    // PHP rounds an array's capacity up to a power of two, so past 2^18
    // vertices a jump table of plain arrays exceeds its 128 MB memory limit.
    createCase(
      '263,000-vertex path',
      random.array(263_000, v => Math.max(0, v - 1)),
      [
        [262_999, 1],
        [131_072, 262_143],
      ],
    ),
  ],
});
