import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Query = [a: number, b: number, m: number, exponent: number | null];

const PRIME = 1_000_000_007;

const random = createRandom(1);

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([
      queries.length,
      ...queries.map(([a, b, m]) => [a, b, m]),
    ]),
    expected: formatLines(
      queries.map(([, , , exponent]) => exponent ?? 'BRAK'),
    ),
  };
}

function solveByBruteForce(a: number, b: number, m: number): Query {
  let power = 1 % m;
  for (let exponent = 0; exponent < m; exponent++) {
    if (power === b) {
      return [a, b, m, exponent];
    }
    power = (power * a) % m;
  }
  return [a, b, m, null];
}

function listAllQueries(m: number): Query[] {
  const residues = Array.from({length: m}, (_, residue) => residue);
  return residues.flatMap(a => residues.map(b => solveByBruteForce(a, b, m)));
}

function createSolvableQuery(): Query {
  const m = random.bigInteger(2n, 5000n);
  const a = random.bigInteger(0n, m - 1n);
  const b = a ** random.bigInteger(0n, m) % m;
  return solveByBruteForce(Number(a), Number(b), Number(m));
}

export default defineCases({
  input:
    'Liczba zapytań, a w każdym trzy liczby: $a$, $b$ i $m$, przy czym $1 \\le m \\le 2 \\cdot 10^9$ oraz $0 \\le a, b < m$.',
  output:
    'Dla każdego zapytania najmniejsze $x \\ge 0$ spełniające $a^x \\equiv b \\pmod m$ albo `BRAK`. Zerowa potęga zera wynosi tu 1.',
  cases: [
    createCase('worked examples', [
      [2, 5, 37, 23],
      [2, 16, 24, 4],
      [2, 20, 24, null],
    ]),
    createCase('no queries', []),
    createCase('smallest moduli', [1, 2, 3, 4].flatMap(listAllQueries)),
    createCase('small prime moduli', [7, 13].flatMap(listAllQueries)),
    createCase('small composite moduli', [16, 18, 28].flatMap(listAllQueries)),
    createCase(
      'random solvable queries',
      random.array(200, createSolvableQuery),
    ),
    createCase('large moduli', [
      // 5 is a primitive root, so its inverse is the last power in the cycle.
      [5, 400_000_003, PRIME, PRIME - 2],
      // Every power of 25 is a square, and a primitive root is not one.
      [25, 5, PRIME, null],
      // The expected value comes from a linear search.
      [2, 1_070_000_128, 2_000_000_000, 1_500_007],
    ]),
  ],
});
