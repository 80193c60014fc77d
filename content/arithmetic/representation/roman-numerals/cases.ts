import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const THOUSANDS = ['', 'M', 'MM', 'MMM'];
const HUNDREDS = ['', 'C', 'CC', 'CCC', 'CD', 'D', 'DC', 'DCC', 'DCCC', 'CM'];
const TENS = ['', 'X', 'XX', 'XXX', 'XL', 'L', 'LX', 'LXX', 'LXXX', 'XC'];
const ONES = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

/** Every valid numeral in ascending order: index 0 holds I. */
const numerals = THOUSANDS.flatMap(prefix =>
  HUNDREDS.map(part => prefix + part),
)
  .flatMap(prefix => TENS.map(part => prefix + part))
  .flatMap(prefix => ONES.map(part => prefix + part))
  .slice(1);

const random = createRandom(1);

function lookUpAnswer(query: number | string): number | string {
  if (typeof query === 'number') {
    return numerals[query - 1] ?? 'BRAK';
  }
  const index = numerals.indexOf(query);
  return index === -1 ? 'BRAK' : index + 1;
}

function createCase(name: string, queries: (number | string)[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries]),
    expected: formatLines(queries.map(lookUpAnswer)),
  };
}

export default defineCases({
  input:
    'Liczba zapytań $q$, a po niej $q$ wierszy. W każdym jest liczba całkowita od $-10^9$ do $10^9$ albo napis złożony z najwyżej 30 wielkich liter od `A` do `Z`.',
  output:
    'Dla liczby jej zapis rzymski, a dla napisu jego wartość, po jednym wyniku w wierszu. Słowo `BRAK` oznacza liczbę spoza zakresu 1–3999 lub niepoprawny zapis.',
  cases: [
    createCase('worked example', [1974, 'MCMLXXIV', 'IC']),
    createCase('no queries', []),
    createCase('range boundaries', [-1e9, -1, 0, 1, 3999, 4000, 1e9]),
    createCase('invalid repetition', ['IIII', 'VV', 'MMMM', 'M'.repeat(30)]),
    createCase('invalid order or letter', ['IIX', 'VIV', 'VX', 'A', 'XAV']),
    createCase(
      'every number',
      numerals.map((_, index) => index + 1),
    ),
    createCase('every numeral', numerals),
    createCase(
      'random strings',
      random.array(1000, () => random.string(random.integer(1, 5), 'IVXLCDM')),
    ),
  ],
});
