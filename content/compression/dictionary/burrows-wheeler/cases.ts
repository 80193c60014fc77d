import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Sorts all rotations as whole strings. */
function createCase(name: string, text: string): TestCase {
  const doubled = text + text;
  const rows = Array.from(text, (_, start) =>
    doubled.slice(start, start + text.length),
  ).sort();
  const lastColumn = rows.map(row => row.slice(-1)).join('');
  const primaryIndex = rows.filter(row => row < text).length;
  return {
    name,
    input: formatLines([text]),
    expected: formatLines([lastColumn, primaryIndex, text]),
  };
}

export default defineCases({
  input: 'Jeden wiersz znaków ASCII. O kolejności znaków decydują ich kody.',
  output:
    'Trzy wiersze: ostatnia kolumna $L$, numer $k$ (dla pustego tekstu $0$) oraz wynik transformaty odwrotnej.',
  cases: [
    createCase('worked example', 'barbara'),
    createCase('empty text', ''),
    createCase('one character', 'a'),
    createCase('all rotations equal', 'aaaa'),
    createCase('periodic text', 'babbabbab'),
    createCase('ASCII order', ` ${random.string(200, ' 019Zaz~$')}0`),
    createCase('long common prefixes', `${'a'.repeat(512)}b${'a'.repeat(512)}`),
    createCase('two copies of a long run', `${'a'.repeat(7999)}b`.repeat(2)),
    createCase('long random text', random.string(4000, 'acgt')),
  ],
});
