import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const UPPERCASE = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LETTERS = UPPERCASE + UPPERCASE.toLowerCase();

const random = createRandom(4);

/** Returns the tableau row that starts with `keyLetter`, in both cases. */
function getTableauRow(keyLetter: string): string {
  const offset = UPPERCASE.indexOf(keyLetter.toUpperCase());
  const row = UPPERCASE.slice(offset) + UPPERCASE.slice(0, offset);
  return row + row.toLowerCase();
}

/** Answers by tableau lookup, without adding letter indexes. */
function answerCommand(key: string, command: string): string {
  const rows = [...key].map(getTableauRow);
  let letterCount = 0;
  return command.slice(2).replace(/[A-Za-z]/g, letter => {
    const row = rows[letterCount % rows.length];
    letterCount++;
    return command.startsWith('E')
      ? row[LETTERS.indexOf(letter)]
      : LETTERS[row.indexOf(letter)];
  });
}

function createCase(
  name: string,
  key: string,
  commands: string[],
  answers = commands.map(command => answerCommand(key, command)),
): TestCase {
  return {
    name,
    input: formatLines([key, commands.length, ...commands]),
    expected: formatLines(answers),
  };
}

const repeatedLetters = Array.from(LETTERS, letter =>
  letter.repeat(UPPERCASE.length),
).join('');

export default defineCases({
  input:
    'Klucz: od 1 do 1000 liter łacińskich, wielkich lub małych. Pod nim $q$, a potem $q$ wierszy: `E tekst` do zaszyfrowania albo `D tekst` do odszyfrowania. Każdy tekst ma do $100\\,000$ bajtów w UTF-8.',
  output:
    'Po jednym wierszu na polecenie, przy czym klucz za każdym razem rusza od początku. Litery zachowują wielkość. Pozostałe znaki, także polskie litery, są przepisywane i nie zużywają klucza.',
  cases: [
    createCase(
      'worked example',
      'SOWA',
      ['E ATAK ZA LASEM'],
      ['SHWK RO HAKSI'],
    ),
    createCase(
      'decryption with a lowercase key',
      'sowa',
      ['D Shwk ro haksi'],
      ['Atak za lasem'],
    ),
    createCase(
      'published vector',
      'LEMON',
      ['E ATTACKATDAWN', 'D LXFOPVEFRNHR'],
      ['LXFOPVEFRNHR', 'ATTACKATDAWN'],
    ),
    createCase('texts shorter than the key', 'BORSUK', [
      'E',
      'D ',
      'E z',
      'D Ab',
    ]),
    createCase('one-letter key', 'Z', [`E ${LETTERS}`, `D ${LETTERS}`]),
    createCase('characters outside the alphabet', 'Wilk', [
      'E Wyślij 20 żołnierzy, już!',
      'D   @a[b`c{d',
    ]),
    createCase('every letter with every key letter', UPPERCASE, [
      `E ${repeatedLetters}`,
      `D ${repeatedLetters}`,
    ]),
    createCase('maximum key and text lengths', random.string(1000, LETTERS), [
      `E ${random.string(100000, `${LETTERS} ;3`)}`,
    ]),
  ],
});
