import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

type Query = [width: number, value: bigint];

function formatExpected([width, value]: Query): string {
  if (BigInt.asIntN(width, value) !== value) {
    return 'BRAK';
  }
  const bits = BigInt.asUintN(width, value).toString(2).padStart(width, '0');
  return `${bits} ${value}`;
}

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries]),
    expected: formatLines(queries.map(formatExpected)),
  };
}

function createRandomQuery(): Query {
  const width = random.integer(1, 64);
  const limit = 2n ** BigInt(width - 1);
  return [width, random.bigInteger(-limit, limit - 1n)];
}

export default defineCases({
  input:
    'Liczba zapytań $q$, a w każdym liczba bitów $n$ od 1 do 64 oraz liczba całkowita $x$ od $-2^{63}$ do $2^{63} - 1$.',
  output:
    'Dla każdego zapytania wiersz z kodem U2 i liczbą odczytaną z powrotem z tego kodu albo `BRAK`, gdy $x$ nie mieści się na $n$ bitach.',
  cases: [
    createCase('worked example', [[8, -44n]]),
    createCase('zero', [[8, 0n]]),
    createCase('smallest byte', [[8, -128n]]),
    createCase('out of range', [
      [8, 128n],
      [8, -129n],
      [8, -256n],
      [32, 2n ** 31n],
      [63, -(2n ** 63n)],
    ]),
    createCase('64-bit limits', [
      [64, -(2n ** 63n)],
      [64, 1n - 2n ** 63n],
      [64, -1n],
      [64, 2n ** 63n - 1n],
    ]),
    createCase(
      'all small values and widths',
      [1, 2, 3, 4].flatMap(width =>
        Array.from({length: 41}, (_, index): Query => [
          width,
          BigInt(index - 20),
        ]),
      ),
    ),
    createCase(
      'random values and widths',
      random.array(1000, createRandomQuery),
    ),
  ],
});
