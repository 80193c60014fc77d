import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MAX_VALUE = 2n ** 63n - 1n;

const random = createRandom(1);

type Query = [
  numeral: string,
  sourceBase: number,
  targetBase: number,
  expected: string,
];

function createQuery(
  value: bigint,
  sourceBase: number,
  targetBase: number,
): Query {
  return [
    value.toString(sourceBase).toUpperCase(),
    sourceBase,
    targetBase,
    value.toString(targetBase).toUpperCase(),
  ];
}

function createRandomQuery(): Query {
  const limit = 2n ** random.bigInteger(1n, 63n) - 1n;
  return createQuery(
    random.bigInteger(-limit, limit),
    random.integer(2, 36),
    random.integer(2, 36),
  );
}

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([
      queries.length,
      ...queries.map(query => query.slice(0, 3)),
    ]),
    expected: formatLines(
      queries.map(([, , , expected]) => [expected, expected]),
    ),
  };
}

export default defineCases({
  input:
    'Liczba zapytań $q$, a w każdym zapis liczby, jego podstawa $p$ i nowa podstawa $t$, obie od 2 do 36. Zapis ma najwyżej 64 znaki, może zaczynać się minusem i zawierać małe lub wielkie litery. Wartość bezwzględna liczby jest mniejsza od $2^{63}$.',
  output:
    'Dla każdego zapytania wiersz z nowym zapisem podanym dwa razy: z wersji iteracyjnej i z rekurencyjnej.',
  cases: [
    createCase('worked example', [['754', 8, 2, '111101100']]),
    createCase('zero', [['0', 10, 2, '0']]),
    createCase('negative number', [['-492', 10, 16, '-1EC']]),
    createCase('non-canonical numerals', [
      ['-0', 7, 16, '0'],
      ['000101', 2, 2, '101'],
      ['ff', 16, 10, '255'],
      ['-zZ', 36, 10, '-1295'],
    ]),
    createCase(
      'digit count boundaries',
      [2, 10, 16, 36].flatMap(base =>
        [base - 1, base, base ** 3 - 1, base ** 3].map(value =>
          createQuery(BigInt(value), 10, base),
        ),
      ),
    ),
    createCase('64-bit limits', [
      createQuery(MAX_VALUE, 10, 2),
      createQuery(-MAX_VALUE, 2, 36),
      createQuery(-MAX_VALUE, 36, 2),
    ]),
    createCase(
      'random values and bases',
      random.array(1000, createRandomQuery),
    ),
  ],
});
