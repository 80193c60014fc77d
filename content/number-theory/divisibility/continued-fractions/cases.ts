import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Fraction = [numerator: bigint, denominator: bigint];

const MAX_VALUE = 10n ** 18n;

const random = createRandom(1);

/** Evaluates from the last term, without the programs' forward recurrence. */
function evaluateTerms([first, ...rest]: bigint[]): Fraction {
  if (rest.length === 0) {
    return [first, 1n];
  }
  const [numerator, denominator] = evaluateTerms(rest);
  return [first * numerator + denominator, numerator];
}

function formatConvergents(terms: bigint[]): string[] {
  return terms.map((_, index) =>
    evaluateTerms(terms.slice(0, index + 1)).join('/'),
  );
}

/** Derives each input fraction from its expected terms. */
function createCase(
  name: string,
  expansions: bigint[][],
  commonFactor = 1n,
): TestCase {
  const fractions = expansions.map(terms =>
    evaluateTerms(terms).map(part => part * commonFactor),
  );
  return {
    name,
    input: formatLines([fractions.length, ...fractions]),
    expected: formatLines(
      expansions.flatMap(terms => [terms, formatConvergents(terms)]),
    ),
  };
}

function createRandomTerms(): bigint[] {
  const middleTerms = random.array(random.integer(0, 10), () =>
    random.bigInteger(1n, 20n),
  );
  // The shorter of the two valid expansions ends with a term above 1.
  return [
    random.bigInteger(-50n, 50n),
    ...middleTerms,
    random.bigInteger(2n, 20n),
  ];
}

export default defineCases({
  input:
    'Liczba ułamków, a potem licznik $m$ i mianownik $n$ każdego z nich, przy czym $|m| \\le 10^{18}$ oraz $1 \\le n \\le 10^{18}$.',
  output:
    'Dla każdego ułamka dwa wiersze: wyrazy rozwinięcia, a pod nimi kolejne redukty w postaci `p/q`.',
  cases: [
    createCase('worked example', [[2n, 1n, 1n, 5n, 1n, 3n]]),
    createCase('integers', [[0n], [1n], [-4n]]),
    createCase('negative fractions', [
      [-3n, 1n, 2n],
      [-1n, 2n],
    ]),
    createCase('unreduced fractions', [[0n, 2n, 3n], [-2n], [0n]], 6n),
    createCase('values at the limit', [
      [-MAX_VALUE],
      [0n, MAX_VALUE],
      [-1n, 1n, MAX_VALUE - 1n],
      [1n, MAX_VALUE - 1n],
    ]),
    createCase('ratio of Fibonacci numbers', [
      [...Array<bigint>(84).fill(1n), 2n],
    ]),
    createCase('random fractions', random.array(300, createRandomTerms)),
  ],
});
