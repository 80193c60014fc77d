import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Point = [x: bigint, y: bigint];
type Query = [k: bigint, x: bigint, y: bigint];

interface Curve {
  p: bigint;
  a: bigint;
  b: bigint;
}

/** For a prime p ≡ 3 (mod 4), each curve y² = x³ + ax has p + 1 points. */
const LARGE_PRIME = 1999999943n;
const random = createRandom(1);

function reduceModulo(value: bigint, p: bigint): bigint {
  return ((value % p) + p) % p;
}

/** Uses the identity `1 / v ≡ -floor(p / v) / (p mod v)` for a prime `p`. */
function computeInverse(value: bigint, p: bigint): bigint {
  const residue = reduceModulo(value, p);
  if (residue === 1n) {
    return 1n;
  }
  return reduceModulo(-(p / residue) * computeInverse(p % residue, p), p);
}

function containsPoint({p, a, b}: Curve, [x, y]: Point): boolean {
  return (x ** 3n + a * x + b - y ** 2n) % p === 0n;
}

function addPoints({p, a}: Curve, first: Point, second: Point): Point | null {
  const [[x1, y1], [x2, y2]] = [first, second];
  const haveOppositeY = (y1 + y2) % p === 0n;
  if (haveOppositeY && x1 === x2) {
    return null;
  }
  // Unlike the programs, this uses the unified slope of chords and tangents.
  const slope = haveOppositeY
    ? (y2 - y1) * computeInverse(x2 - x1, p)
    : (x1 * x1 + x1 * x2 + x2 * x2 + a) * computeInverse(y1 + y2, p);
  const x = reduceModulo(slope ** 2n - x1 - x2, p);
  return [x, reduceModulo(slope * (x2 - x) - y2, p)];
}

/** Adds the point repeatedly, after reducing k by the group's `order`. */
function answerQuery(curve: Curve, order: bigint, query: Query): string {
  const [k, ...point] = query;
  if (!containsPoint(curve, point)) {
    return 'BRAK';
  }
  let sum: Point | null = null;
  for (let count = k % order; count > 0n; count--) {
    sum = sum === null ? point : addPoints(curve, sum, point);
  }
  return sum === null ? 'INF' : sum.join(' ');
}

function createCase(
  name: string,
  curve: Curve,
  order: bigint,
  queries: Query[],
): TestCase {
  const {p, a, b} = curve;
  return {
    name,
    input: formatLines([[p, a, b], queries.length, ...queries]),
    expected: formatLines(
      queries.map(query => answerQuery(curve, order, query)),
    ),
  };
}

/** Multiplies each pair of residues, on the curve or not, by a random k. */
function createExhaustiveCase(name: string, curve: Curve): TestCase {
  const queries: Query[] = [];
  let order = 1n;
  for (let x = 0n; x < curve.p; x++) {
    for (let y = 0n; y < curve.p; y++) {
      queries.push([random.bigInteger(0n, 10n ** 18n), x, y]);
      if (containsPoint(curve, [x, y])) {
        order++;
      }
    }
  }
  return createCase(name, curve, order, queries);
}

function createLargeCase(): TestCase {
  const p = LARGE_PRIME;
  const order = p + 1n;
  const [x, y] = [p - 12345n, p - 678n];
  const a = ((y ** 2n - x ** 3n) * computeInverse(x, p)) % p;
  const queries = random.array<Query>(50, () => [
    order * random.bigInteger(1n, 499999999n) + random.bigInteger(0n, 100n),
    x,
    y,
  ]);
  return createCase('modulus near the limit', {p, a, b: 0n}, order, queries);
}

export default defineCases({
  input:
    'Liczba pierwsza $p$ od 5 do $2 \\cdot 10^9$, współczynniki $a$ i $b$ krzywej eliptycznej, o wartościach bezwzględnych mniejszych od $p$, oraz liczba zapytań. Zapytanie to mnożnik $k$ od 0 do $10^{18}$ i współrzędne punktu $G$, obie od 0 do $p - 1$.',
  output:
    'Dla każdego zapytania wiersz ze współrzędnymi punktu $kG$. Słowo `INF` oznacza punkt w nieskończoności, a `BRAK` to, że $G$ nie leży na krzywej.',
  cases: [
    createCase('worked example', {p: 13n, a: -1n, b: 1n}, 19n, [[10n, 5n, 2n]]),
    createCase(
      'two full cycles from k = 0',
      {p: 13n, a: -1n, b: 1n},
      19n,
      Array.from({length: 41}, (_, k): Query => [BigInt(k), 5n, 2n]),
    ),
    createCase('vertical tangents', {p: 5n, a: -1n, b: 0n}, 8n, [
      [1n, 0n, 0n],
      [2n, 0n, 0n],
      [3n, 4n, 0n],
      [2n, 2n, 1n],
      [4n, 2n, 1n],
    ]),
    createExhaustiveCase('zero coefficient a', {p: 17n, a: 0n, b: 7n}),
    createExhaustiveCase('negative coefficients', {p: 23n, a: -20n, b: -5n}),
    createLargeCase(),
  ],
});
