import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const LIMIT = 10n ** 18n;
// Every float near the input range is an integer after scaling by SCALE.
const SCALE = 2 ** 100;

const random = createRandom(1);
const view = new DataView(new ArrayBuffer(4));

type Fraction = [numerator: bigint, denominator: bigint];

/** The exact error of `code`, multiplied by SCALE and `denominator`. */
function getScaledError(
  code: number,
  [numerator, denominator]: Fraction,
): bigint {
  view.setUint32(0, code);
  const scaledValue = BigInt(view.getFloat32(0) * SCALE);
  const difference = scaledValue * denominator - numerator * BigInt(SCALE);
  return difference < 0n ? -difference : difference;
}

/** Conversion through a double can be off by one, so neighbors are compared. */
function findNearestCode(fraction: Fraction): number {
  const [numerator, denominator] = fraction;
  if (numerator === 0n) {
    return 0;
  }
  view.setFloat32(0, Number(numerator) / Number(denominator));
  const estimate = view.getUint32(0);
  return [estimate - 1, estimate, estimate + 1].reduce((best, code) => {
    const error = getScaledError(code, fraction);
    const bestError = getScaledError(best, fraction);
    const winsTie = error === bestError && code % 2 === 0;
    return error < bestError || winsTie ? code : best;
  });
}

function formatExpected(fraction: Fraction): string {
  const bits = findNearestCode(fraction).toString(2).padStart(32, '0');
  return `${bits[0]} ${bits.slice(1, 9)} ${bits.slice(9)}`;
}

function createCase(name: string, fractions: Fraction[]): TestCase {
  return {
    name,
    input: formatLines([fractions.length, ...fractions]),
    expected: formatLines(fractions.map(formatExpected)),
  };
}

function createRandomFraction(): Fraction {
  const numeratorLimit = 10n ** random.bigInteger(1n, 18n);
  const denominatorLimit = 10n ** random.bigInteger(1n, 18n);
  return [
    random.bigInteger(-numeratorLimit, numeratorLimit),
    random.bigInteger(1n, denominatorLimit),
  ];
}

export default defineCases({
  input:
    'Liczba ułamków $q$, a po niej $q$ par liczb całkowitych: licznik od $-10^{18}$ do $10^{18}$ i mianownik od 1 do $10^{18}$. Liczbę 0,1 podaje się jako `1 10`.',
  output:
    'Dla każdego ułamka wiersz z bitami znaku, cechy i mantysy w pojedynczej precyzji. Zero ma same zera.',
  cases: [
    createCase('worked example', [[1n, 10n]]),
    createCase('exact negative value', [[-13625n, 1000n]]),
    createCase('zero', [[0n, 7n]]),
    createCase('rounding carries into the exponent', [[2n ** 25n - 1n, 2n]]),
    createCase('ties round to even', [
      [2n ** 24n + 1n, 1n],
      [2n ** 24n + 3n, 1n],
      [-(2n ** 24n + 3n), 2n ** 30n],
    ]),
    createCase('near ties that a double cannot resolve', [
      [2n ** 59n + 2n ** 35n + 1n, 1n],
      [2n ** 59n + 3n * 2n ** 35n - 1n, 1n],
    ]),
    createCase('range limits', [
      [LIMIT, 1n],
      [-LIMIT, 1n],
      [1n, LIMIT],
      [LIMIT, LIMIT],
      [LIMIT - 1n, LIMIT],
    ]),
    createCase('random fractions', random.array(1000, createRandomFraction)),
  ],
});
