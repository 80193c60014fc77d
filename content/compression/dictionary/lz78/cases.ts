import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Cuts off the shortest new prefix, comparing whole phrases as strings. */
function createCase(name: string, text: string): TestCase {
  const phrases = [''];
  const pairs: string[] = [];
  let rest = text;
  while (rest !== '') {
    let length = 1;
    while (length < rest.length && phrases.includes(rest.slice(0, length))) {
      length++;
    }
    const prefixIndex = phrases.indexOf(rest.slice(0, length - 1));
    pairs.push(`(${prefixIndex},${rest[length - 1]})`);
    phrases.push(rest.slice(0, length));
    rest = rest.slice(length);
  }
  return {
    name,
    input: formatLines([text]),
    expected: formatLines([pairs, text]),
  };
}

export default defineCases({
  input: 'Tekst ze znaków ASCII w jednym wierszu, być może pustym.',
  output:
    'Pary złożone z numeru frazy i znaku, przy czym $0$ oznacza frazę pustą. W drugim wierszu wynik dekodowania.',
  cases: [
    createCase('worked example', 'tatataktamtakatak'),
    createCase('empty text', ''),
    createCase('one character', 'a'),
    createCase('last phrase is known', 'aaaa'),
    createCase('last phrase is new', 'abababaabb'),
    createCase('digits and separators', `  ${random.string(300, ' ,(01')}0`),
    createCase('long phrases', 'a'.repeat(5000)),
    createCase('many phrases', random.string(12000, 'aabc')),
  ],
});
