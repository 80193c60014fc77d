import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const UPPERCASE = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LETTERS = UPPERCASE + UPPERCASE.toLowerCase();

/** Encrypts by lookup in a rotated alphabet, without character codes. */
function encryptByLookup(text: string, key: number): string {
  // A negative `offset` makes `slice` count from the end.
  const offset = key % UPPERCASE.length;
  const rotated = UPPERCASE.slice(offset) + UPPERCASE.slice(0, offset);
  const replacements = rotated + rotated.toLowerCase();
  return text.replace(
    /[A-Za-z]/g,
    letter => replacements[LETTERS.indexOf(letter)],
  );
}

function createCase(
  name: string,
  key: number,
  text: string,
  ciphertext = encryptByLookup(text, key),
): TestCase {
  return {
    name,
    input: formatLines([key, text]),
    expected: formatLines([ciphertext, text]),
  };
}

export default defineCases({
  input:
    'W pierwszym wierszu klucz $k$ od $-10^9$ do $10^9$, w drugim tekst w UTF-8, do $100\\,000$ bajtów. Żeby odczytać gotowy szyfrogram, podaj klucz ze zmienionym znakiem.',
  output:
    'Szyfrogram, a pod nim wynik jego odszyfrowania. Przesuwane są tylko wielkie i małe litery łacińskie.',
  cases: [
    createCase('worked example', 3, 'RZYM CZEKA', 'UCBP FCHND'),
    createCase('negative key', -7, 'SLNPVU', 'LEGION'),
    createCase('empty text', 5, ''),
    createCase('key that is a multiple of 26', 52, 'z', 'z'),
    createCase('largest shift of every letter', 25, LETTERS),
    createCase('characters outside the alphabet', 107, '  Żółw @[`{ 09, gęś!'),
    createCase('minimum key', -1e9, LETTERS),
    createCase(
      'maximum key and text length',
      1e9,
      createRandom(1).string(100000, `${LETTERS} .7`),
    ),
  ],
});
