import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

interface Query {
  input: string;
  expected: string;
}

const MAX_DIGITS = 18;
const MAX_VALUE = 10n ** 18n - 1n;

const random = createRandom(1);

function sumDigits(value: bigint): number {
  return [...`${value}`].reduce((sum, digit) => sum + Number(digit), 0);
}

/** Tests every number from a to b. */
function createQuery(a: bigint, b: bigint, s: number, k: number): Query {
  const matches: bigint[] = [];
  for (let value = a; value <= b; value++) {
    if (sumDigits(value) === s) {
      matches.push(value);
    }
  }
  return {
    input: `${a} ${b} ${s} ${k}`,
    expected: `${matches.length} ${matches[k - 1] ?? 'BRAK'}`,
  };
}

function createRandomQuery(maxValue: bigint): Query {
  const a = random.bigInteger(0n, maxValue - 200n);
  const b = a + random.bigInteger(0n, 200n);
  const s = sumDigits(random.bigInteger(a, b));
  return createQuery(a, b, s, random.integer(1, 6));
}

function computeBinomial(n: number, k: number): bigint {
  let result = 1n;
  for (let i = 1; i <= k; i++) {
    result = (result * BigInt(n - k + i)) / BigInt(i);
  }
  return result;
}

/**
 * Counts by inclusion-exclusion over the digits that exceed 9, and asks for
 * the last match, which starts with as many nines as possible.
 */
function createFullRangeQuery(s: number): Query {
  let count = 0n;
  for (let j = 0; 10 * j <= s; j++) {
    const term =
      computeBinomial(MAX_DIGITS, j) *
      computeBinomial(s - 10 * j + MAX_DIGITS - 1, MAX_DIGITS - 1);
    count += j % 2 === 0 ? term : -term;
  }
  const lastDigits = Array.from({length: MAX_DIGITS}, (_, i) =>
    Math.min(9, Math.max(0, s - 9 * i)),
  );
  return {
    input: `0 ${MAX_VALUE} ${s} ${count}`,
    expected: `${count} ${BigInt(lastDigits.join(''))}`,
  };
}

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries.map(({input}) => input)]),
    expected: formatLines(queries.map(({expected}) => expected)),
  };
}

export default defineCases({
  input:
    'Liczba zapytań $q$, a po niej $q$ czwórek $a$, $b$, $s$, $k$, w których $0 \\le a \\le b < 10^{18}$, $0 \\le s \\le 162$ oraz $1 \\le k \\le 10^{18}$.',
  output:
    'Dla każdego zapytania jeden wiersz: ile liczb od $a$ do $b$ ma sumę cyfr $s$ i która z nich jest na miejscu $k$, licząc od najmniejszej. Jeśli jest ich mniej niż $k$, zamiast drugiej liczby stoi `BRAK`.',
  cases: [
    createCase('worked example', [
      createQuery(120n, 2314n, 10, 75),
      createQuery(0n, 119n, 10, 12),
    ]),
    createCase('zero digit sum', [
      createQuery(0n, 0n, 0, 1),
      createQuery(0n, 1000n, 0, 2),
      createQuery(1n, 1000n, 0, 1),
    ]),
    createCase('matches at the ends of the range', [
      createQuery(19n, 91n, 10, 1),
      createQuery(19n, 91n, 10, 9),
      createQuery(1n, 1000n, 1, 4),
      createQuery(MAX_VALUE, MAX_VALUE, 162, 1),
    ]),
    createCase('too few matches', [
      createQuery(0n, 999n, 28, 1),
      createQuery(0n, 999n, 162, 1),
      createQuery(0n, 999n, 13, 1e18),
    ]),
    createCase(
      'random ranges of small numbers',
      random.array(40, () => createRandomQuery(1500n)),
    ),
    createCase(
      'random ranges of 18-digit numbers',
      random.array(150, () => createRandomQuery(MAX_VALUE)),
    ),
    createCase(
      'every digit sum in the full range',
      random.array(9 * MAX_DIGITS + 1, createFullRangeQuery),
    ),
  ],
});
