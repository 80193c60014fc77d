import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {
  HyperLogLog,
  SAMPLE_PRECISION,
  SAMPLE_VISITS,
  createIdentifiers,
} from './algorithm';

const random = createRandom(2007);

/** Throws unless the estimate is within 3 standard errors of the exact count. */
function estimateCount(precision: number, words: string[]): number {
  const estimate = new HyperLogLog(precision, words).estimateCount();
  const exactCount = new Set(words).size;
  const standardError = (1.04 / Math.sqrt(2 ** precision)) * exactCount;
  if (Math.abs(estimate - exactCount) > 3 * standardError) {
    throw new RangeError(
      `estimate ${estimate} is too far from exactCount ${exactCount}.`,
    );
  }
  return Math.round(estimate);
}

/** The reference counts the concatenated streams instead of merging. */
function createCase(
  name: string,
  precision: number,
  first: string[],
  second: string[],
): TestCase {
  const streams = [first, second, [...first, ...second]];
  return {
    name,
    input: formatLines([
      [precision, first.length, second.length],
      ...first,
      ...second,
    ]),
    expected: formatLines(
      streams.map(words => estimateCount(precision, words)),
    ),
  };
}

const identifiers = createIdentifiers(15_000);

export default defineCases({
  input:
    'Precyzja $p$ od 4 do 16 oraz długości $a$ i $b$ dwóch strumieni. Potem $a$ słów pierwszego i $b$ słów drugiego, każde w osobnym wierszu, bez spacji, do 100 bajtów w UTF-8.',
  output:
    'Trzy wiersze z zaokrągloną, szacowaną liczbą różnych słów: w pierwszym strumieniu, w drugim i w obu po scaleniu rejestrów.',
  cases: [
    createCase('worked example', SAMPLE_PRECISION, SAMPLE_VISITS, [
      'ola',
      'ewa',
    ]),
    {name: 'empty streams', input: '4 0 0\n', expected: '0\n0\n0\n'},
    {
      name: 'one repeated word',
      input: '10 3 2\nx\nx\nx\nx\nx\n',
      expected: '1\n1\n1\n',
    },
    {
      name: 'a hash whose low 16 bits are zero',
      input: '16 1 0\nz19398\n',
      expected: '1\n0\n1\n',
    },
    createCase('no empty register', 4, identifiers.slice(0, 1000), []),
    createCase(
      'merging crosses the small-range threshold',
      8,
      identifiers.slice(0, 400),
      identifiers.slice(400, 800),
    ),
    createCase(
      'UTF-8 words of 100 bytes',
      5,
      random.array(200, () => random.string(50, 'ąćęłńóśźż')),
      [],
    ),
    createCase(
      'large overlapping streams',
      10,
      identifiers.slice(0, 10_000),
      identifiers.slice(5000),
    ),
  ],
});
