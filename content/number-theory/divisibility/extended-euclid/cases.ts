import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** A pair, its GCD, and one of its valid coefficient pairs. */
type Query = [a: bigint, b: bigint, gcd: bigint, x: bigint, y: bigint];

const VERSION_COUNT = 2;
const MAX_VALUE = 10n ** 18n;

const random = createRandom(1);

/** Accepts any valid x and y: for negative input they differ by language. */
function checkIdentities(queries: Query[], output: string): string | null {
  const lines = output.split('\n');
  const expectedLineCount = VERSION_COUNT * queries.length;
  if (lines.length !== expectedLineCount) {
    return `expected ${expectedLineCount} lines, got ${lines.length}`;
  }
  for (const [index, line] of lines.entries()) {
    const [a, b, expectedGcd] = queries[Math.floor(index / VERSION_COUNT)];
    const [gcd, x, y] = line.split(' ').map(BigInt);
    if (gcd !== expectedGcd || a * x + b * y !== gcd) {
      return `"${line}" is not a valid gcd, x, y for a = ${a}, b = ${b}`;
    }
  }
  return null;
}

function createCase(name: string, ...queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries.map(([a, b]) => [a, b])]),
    expected: formatLines(
      queries.flatMap(([, , ...answer]) => [answer, answer]),
    ),
    check: ({output}) => checkIdentities(queries, output),
  };
}

/** Requires a non-zero `b`. */
function solveByBruteForce(a: bigint, b: bigint): Query {
  let gcd = b < 0n ? -b : b;
  while (a % gcd !== 0n || b % gcd !== 0n) {
    gcd--;
  }
  let x = 0n;
  while ((gcd - a * x) % b !== 0n) {
    x++;
  }
  return [a, b, gcd, x, (gcd - a * x) / b];
}

/** Takes x and y from d'Ocagne's identity; `index` must be odd. */
function createFibonacciQuery(index: number): Query {
  const terms = [0n, 1n];
  while (terms.length <= index) {
    terms.push(terms[terms.length - 1] + terms[terms.length - 2]);
  }
  return [
    terms[index],
    terms[index - 1],
    1n,
    -terms[index - 3],
    terms[index - 2],
  ];
}

function createRandomQuery(): Query {
  const b = random.pick([-1n, 1n]) * random.bigInteger(1n, 500n);
  return solveByBruteForce(random.bigInteger(-500n, 500n), b);
}

export default defineCases({
  input:
    'Liczba par, a potem pary liczb całkowitych $a$ i $b$ z zakresu od $-10^{18}$ do $10^{18}$.',
  output:
    'Dla każdej pary dwa wiersze z liczbami $d$, $x$, $y$: z wersji iteracyjnej i z rekurencyjnej. Dla ujemnych danych różne języki mogą podać różne, ale zawsze poprawne współczynniki.',
  cases: [
    createCase('worked example', [26n, 7n, 1n, 3n, -11n]),
    createCase('smaller number first', solveByBruteForce(39n, 141n)),
    createCase(
      'zeros',
      [0n, 5n, 5n, 0n, 1n],
      [0n, -5n, 5n, 0n, -1n],
      [-5n, 0n, 5n, -1n, 0n],
      [0n, 0n, 0n, 1n, 0n],
    ),
    createCase(
      'one number divides the other',
      solveByBruteForce(17n, 17n),
      solveByBruteForce(12n, 36n),
      solveByBruteForce(36n, 12n),
    ),
    createCase(
      'negative numbers',
      solveByBruteForce(-12n, 18n),
      solveByBruteForce(12n, -18n),
      solveByBruteForce(-12n, -18n),
    ),
    createCase(
      '64-bit values',
      [MAX_VALUE, MAX_VALUE - 1n, 1n, 1n, -1n],
      [-MAX_VALUE, 3n, 1n, -1n, -333333333333333333n],
      createFibonacciQuery(87),
    ),
    createCase('random pairs', ...random.array(500, createRandomQuery)),
  ],
});
