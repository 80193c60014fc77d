import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type TextPair = [string, string];

const random = createRandom(1);

function compareWithOperators([first, second]: TextPair): string {
  if (first === second) {
    return '=';
  }
  return first < second ? '<' : '>';
}

function createCase(name: string, pairs: TextPair[]): TestCase {
  return {
    name,
    input: formatLines([pairs.length, ...pairs.flat()]),
    expected: formatLines(pairs.map(compareWithOperators)),
  };
}

function createShortText(): string {
  return random.string(random.integer(0, 4), 'aBół');
}

const longPrefix = random.string(99999, 'ab');

export default defineCases({
  input:
    'Liczba $q$, a pod nią $q$ par napisów, każdy napis w osobnym wierszu. Wiersz może być pusty. Zawiera znaki ASCII i polskie litery w UTF-8, razem do $100\\,000$ bajtów.',
  output:
    'Dla każdej pary znak `<`, `=` albo `>`, który należy wstawić między pierwszy napis a drugi. Decydują kody znaków.',
  cases: [
    createCase('worked example', [
      ['kotwica', 'kotlet'],
      ['kot', 'kotlet'],
      ['Zosia', 'las'],
      ['las', 'las'],
    ]),
    createCase('empty texts and prefixes', [
      ['', ''],
      ['', 'a'],
      ['a', 'aaaa'],
      ['aaaa', 'a'],
      ['a', ''],
    ]),
    createCase('numeric texts', [
      ['10', '9'],
      ['1e3', '1000'],
      ['0', '00'],
    ]),
    createCase('significant spaces', [
      [' b', 'a'],
      ['a ', 'a'],
      ['a z', 'aa'],
    ]),
    createCase('Polish letters in short texts', [
      ['ćma', 'zamek'],
      ['ósemka', 'ćma'],
      ['łoś', 'łoże'],
      ...random.array(300, (): TextPair => [
        createShortText(),
        createShortText(),
      ]),
    ]),
    createCase('texts of the maximum length', [
      [`${longPrefix}b`, `${longPrefix}a`],
      [longPrefix, `${longPrefix}a`],
    ]),
  ],
});
