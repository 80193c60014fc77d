import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const ALPHABET_SIZE = 256;
const MAX_CODE_COUNT = 4096;

const random = createRandom(1);

/** Cuts off the longest known prefix, comparing whole phrases as strings. */
function computeCodes(text: string): number[] {
  const dictionary = new Map<string, number>();
  for (let code = 0; code < ALPHABET_SIZE; code++) {
    dictionary.set(String.fromCharCode(code), code);
  }
  const codes: number[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + 1;
    while (end < text.length && dictionary.has(text.slice(start, end + 1))) {
      end++;
    }
    codes.push(Number(dictionary.get(text.slice(start, end))));
    if (dictionary.size < MAX_CODE_COUNT) {
      dictionary.set(text.slice(start, end + 1), dictionary.size);
    }
    start = end;
  }
  return codes;
}

function createCase(
  name: string,
  text: string,
  codes = computeCodes(text),
): TestCase {
  return {
    name,
    input: formatLines([text]),
    expected: formatLines([codes, text]),
  };
}

export default defineCases({
  input:
    'Wiersz znaków ASCII do skompresowania. Pusty wiersz daje pusty ciąg kodów.',
  output:
    'Kody od $0$ do $4095$, rozdzielone spacjami, a niżej tekst odtworzony z samych kodów.',
  cases: [
    createCase('worked example', 'BANANANANA', [66, 65, 78, 257, 259, 258]),
    createCase('empty text', '', []),
    createCase('one character', 'a', [97]),
    createCase('code not in the dictionary yet', 'aaaa', [97, 256, 97]),
    createCase('two words', 'BARBARA BARAN'),
    createCase('spaces and digits', `0 0${random.string(300, ' 01,')}0`),
    createCase('consecutive unknown codes', 'A'.repeat(5000)),
    createCase('full dictionary', random.string(40000, 'abcd')),
  ],
});
