import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(13);

/** Once all substrings of one length differ, so do all longer ones. */
function countDistinctSubstrings(text: string): number {
  let total = 0;
  let hasRepeats = true;
  for (let length = 1; length <= text.length; length++) {
    const startCount = text.length - length + 1;
    if (hasRepeats) {
      const substrings = new Set<string>();
      for (let start = 0; start < startCount; start++) {
        substrings.add(text.slice(start, start + length));
      }
      hasRepeats = substrings.size < startCount;
      total += substrings.size;
    } else {
      total += startCount;
    }
  }
  return total;
}

function countOccurrences(text: string, pattern: string): number {
  return [...text].filter((_, start) => text.startsWith(pattern, start)).length;
}

function createCase(name: string, text: string, patterns: string[]): TestCase {
  return {
    name,
    input: formatLines([text, patterns.length, ...patterns]),
    expected: formatLines([
      countDistinctSubstrings(text),
      ...patterns.map(pattern => countOccurrences(text, pattern)),
    ]),
  };
}

/** A substring of "aa...abb...b" is determined by its counts of both letters. */
function createTwoRunCase(
  name: string,
  aCount: number,
  bCount: number,
): TestCase {
  return {
    name,
    input: formatLines(['a'.repeat(aCount) + 'b'.repeat(bCount), 2, 'a', 'b']),
    expected: formatLines([(aCount + 1) * (bCount + 1) - 1, aCount, bCount]),
  };
}

export default defineCases({
  input:
    'Wiersz z tekstem, być może pusty, wiersz z liczbą $q$ i $q$ wierszy z niepustymi wzorcami. Każdy napis ma najwyżej $100\\,000$ małych liter od `a` do `z`.',
  output:
    'Liczba różnych niepustych podsłów tekstu, a w kolejnych wierszach liczby wystąpień wzorców. Wystąpienia mogą na siebie nachodzić.',
  cases: [
    {
      name: 'worked example',
      input: 'panna\n3\nn\nann\nnan\n',
      expected: '13\n2\n1\n0\n',
    },
    createCase('empty text', '', ['a']),
    createCase('pattern longer than the text', 'a', ['aa', 'a']),
    createCase('overlapping matches', 'aaaa', ['a', 'aa', 'aaaa']),
    createCase('maximum state count', `a${'z'.repeat(200)}`, ['zz', 'az']),
    createCase(
      'two-letter alphabet',
      random.string(1000, 'ab'),
      random.array(200, () => random.string(random.integer(1, 12), 'ab')),
    ),
    createCase('more than 2^31 substrings', random.string(65_600), []),
    createTwoRunCase(
      'state order that is quadratic for quicksort',
      50_000,
      25_000,
    ),
  ],
});
