import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const PRINTABLE_ASCII = Array.from({length: 95}, (_, offset) =>
  String.fromCharCode(32 + offset),
).join('');

const random = createRandom(1);

/**
 * Counts the distinct symbols since the previous occurrence, with no list.
 * The reversed alphabet before the text stands for the initial order.
 */
function createCase(name: string, alphabet: string, text: string): TestCase {
  const history = [...alphabet].reverse().join('') + text;
  const indexes = Array.from(text, (symbol, offset) => {
    const position = alphabet.length + offset;
    const previous = history.lastIndexOf(symbol, position - 1);
    return new Set(history.slice(previous + 1, position)).size;
  });
  return {
    name,
    input: formatLines([alphabet, text]),
    expected: formatLines([indexes, text]),
  };
}

export default defineCases({
  input:
    'W pierwszym wierszu początkowa lista: różne znaki ASCII, bez separatorów. W drugim tekst złożony tylko z tych znaków.',
  output:
    'Indeksy kolejnych znaków, liczone od $0$, a pod nimi tekst odczytany z tych indeksów.',
  cases: [
    createCase('worked example', 'abcd', 'cccbbcbdddaa'),
    createCase('empty text', 'abc', ''),
    createCase('one-symbol alphabet', 'a', 'a'),
    createCase('one run, unsorted alphabet', 'cba', 'aaaa'),
    createCase('always the last symbol', 'abcd', 'dcba'.repeat(5)),
    createCase(
      'spaces and digits',
      ' 10Aa',
      ` ${random.string(200, ' 01aA')}0`,
    ),
    createCase(
      'long random text',
      PRINTABLE_ASCII,
      random.string(8000, PRINTABLE_ASCII),
    ),
  ],
});
