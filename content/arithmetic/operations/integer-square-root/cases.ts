import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MAX_ROOT = 3_037_000_499n;

const random = createRandom(4);

type Query = [n: bigint, root: bigint];

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, queries.map(([n]) => n)]),
    expected: formatLines(queries.map(([, root]) => [root, root])),
  };
}

function solveByBruteForce(n: bigint): Query {
  let root = 0n;
  while ((root + 1n) ** 2n <= n) {
    root++;
  }
  return [n, root];
}

function createQueriesAroundSquare(root: bigint): Query[] {
  const square = root * root;
  return [
    [square - 1n, root - 1n],
    [square, root],
    [square + 1n, root],
  ];
}

function createRandomQuery(): Query {
  const root = random.bigInteger(1n, MAX_ROOT - 1n);
  return [root * root + random.bigInteger(0n, 2n * root), root];
}

export default defineCases({
  input:
    'Liczba zapytań $q$, a po niej $q$ liczb całkowitych od 0 do $2^{63} - 1$.',
  output:
    'Dla każdej liczby wiersz z jej całkowitym pierwiastkiem podanym dwukrotnie: z połowienia przedziału i z metody Herona.',
  cases: [
    createCase('worked example', [60n, 24n, 49n].map(solveByBruteForce)),
    createCase('no queries', []),
    createCase(
      'every n from 0 to 300',
      Array.from({length: 301}, (_, n) => solveByBruteForce(BigInt(n))),
    ),
    createCase(
      '32-bit overflow boundaries',
      [46_340n, 46_341n, 65_536n].flatMap(createQueriesAroundSquare),
    ),
    createCase(
      'beyond double precision',
      [67_108_865n, 10n ** 9n, MAX_ROOT].flatMap(createQueriesAroundSquare),
    ),
    createCase('maximum n', [[2n ** 63n - 1n, MAX_ROOT]]),
    createCase('random 63-bit values', random.array(1000, createRandomQuery)),
  ],
});
