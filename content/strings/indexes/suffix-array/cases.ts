import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1990);

/** Sorts the suffixes as strings and compares neighbors letter by letter. */
function createCase(name: string, text: string): TestCase {
  const suffixes = Array.from(text, (_, start) => text.slice(start)).sort();
  const lcp = suffixes.map((suffix, row) => {
    const previous = suffixes[row - 1] ?? '';
    let length = 0;
    while (length < previous.length && previous[length] === suffix[length]) {
      length++;
    }
    return length;
  });
  return {
    name,
    input: formatLines([text]),
    expected: formatLines([
      suffixes.map(suffix => text.length - suffix.length),
      lcp,
    ]),
  };
}

export default defineCases({
  input: 'Jeden wiersz małych liter od `a` do `z`, być może pusty.',
  output:
    'W pierwszym wierszu tablica sufiksowa, w drugim tablica LCP. Obie mają po $n$ liczb, a pozycje liczymy od zera.',
  cases: [
    {
      name: 'worked example',
      input: 'rabarbar\n',
      expected: '1 6 3 5 2 7 0 4\n0 1 2 0 3 0 1 1\n',
    },
    createCase('empty text', ''),
    createCase('one letter', 'a'),
    createCase('equal letters', 'aaaa'),
    createCase('initial ranks above the text length', 'zaz'),
    createCase('initial maximum rank equal to the text length', 'cca'),
    createCase('periodic text', 'abaab'.repeat(205)),
    createCase('text longer than the alphabet', random.string(20_000)),
  ],
});
