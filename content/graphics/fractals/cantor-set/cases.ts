import {defineCases, formatLines, type TestCase} from '@cases';

type Fraction = [numerator: number, denominator: number];

/** A unit segment remains if its start has no ternary digit 1. */
function findSegmentsByDigits(level: number): number[][] {
  return Array.from({length: 3 ** level}, (_, start) => start)
    .filter(start => !start.toString(3).includes('1'))
    .map(start => [start, start + 1]);
}

/** Long division in base 3. A digit 1 is allowed only as the last digit. */
function hasExpansionWithoutOnes([numerator, denominator]: Fraction): boolean {
  const remainders = new Set<number>();
  let remainder = numerator % denominator;
  while (!remainders.has(remainder)) {
    remainders.add(remainder);
    const digit = Math.floor((3 * remainder) / denominator);
    remainder = (3 * remainder) % denominator;
    if (digit === 1) {
      return remainder === 0;
    }
  }
  return true;
}

function listFractions(denominator: number): Fraction[] {
  return Array.from({length: denominator + 1}, (_, numerator) => [
    numerator,
    denominator,
  ]);
}

function createCase(
  name: string,
  level: number,
  fractions: Fraction[],
): TestCase {
  const answers = fractions.map(fraction =>
    hasExpansionWithoutOnes(fraction) ? 'TAK' : 'NIE',
  );
  return {
    name,
    input: formatLines([[level, fractions.length], ...fractions]),
    expected: formatLines([...findSegmentsByDigits(level), ...answers]),
  };
}

export default defineCases({
  input:
    'Stopień $n$ (od 0 do 19) i liczba ułamków $k$, która może być zerem. Potem $k$ par: licznik $p$ i mianownik $q$, gdzie $0 \\le p \\le q$ oraz $1 \\le q \\le 10^6$.',
  output:
    'Najpierw $2^n$ wierszy z końcami kawałków odcinka $[0, 3^n]$. Potem dla każdego ułamka `TAK`, jeśli nie usuwa go żadna z nieskończenie wielu rund, albo `NIE`.',
  cases: [
    createCase('worked example', 2, [
      [2, 7],
      [1, 4],
    ]),
    createCase('level zero without fractions', 0, []),
    createCase('segment endpoints', 1, [1, 3, 9, 27].flatMap(listFractions)),
    createCase(
      'periodic expansions',
      3,
      [2, 4, 10, 12, 13, 40, 121].flatMap(listFractions),
    ),
    createCase('large denominators', 4, [
      [1, 1_000_000],
      [999_999, 1_000_000],
      [333_333, 1_000_000],
      [1, 3 ** 10 + 1],
    ]),
    createCase('large output', 11, []),
  ],
});
