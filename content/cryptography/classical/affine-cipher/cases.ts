import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const UPPERCASE = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LETTERS = UPPERCASE + UPPERCASE.toLowerCase();

type Key = [a: number, b: number];

/** Decrypts by searching the cipher alphabet, without a modular inverse. */
function answerCommand([a, b]: Key, command: string): string {
  const repeated = UPPERCASE.repeat(UPPERCASE.length);
  const alphabet = Array.from(UPPERCASE, (_, x) => repeated[a * x + b]).join(
    '',
  );
  const replacements = alphabet + alphabet.toLowerCase();
  const [source, target] = command.startsWith('E')
    ? [LETTERS, replacements]
    : [replacements, LETTERS];
  return command
    .slice(2)
    .replace(/[A-Za-z]/g, letter => target[source.indexOf(letter)]);
}

function createCase(
  name: string,
  key: Key,
  commands: string[],
  answers = commands.map(command => answerCommand(key, command)),
): TestCase {
  return {
    name,
    input: formatLines([key, commands.length, ...commands]),
    expected: formatLines(answers),
  };
}

export default defineCases({
  input:
    'Mnożnik $a$ i przesunięcie $b$, oba od 0 do 25. W drugim wierszu liczba poleceń $q$, a dalej po jednym w wierszu: `E tekst` szyfruje, `D tekst` odszyfrowuje. Tekst to najwyżej $100\\,000$ bajtów w UTF-8.',
  output:
    'Wyniki kolejnych poleceń, z zachowaną wielkością liter i nietkniętymi znakami spoza A–Z. Jeżeli $a$ nie ma odwrotności modulo 26, tylko słowo `BRAK`.',
  cases: [
    createCase(
      'worked example',
      [7, 3],
      ['E ZEGAR', 'D WFTDS'],
      ['WFTDS', 'ZEGAR'],
    ),
    createCase('even multiplier', [4, 3], ['E BAR', 'D HDT'], ['BRAK']),
    createCase('multiplier 13', [13, 0], ['E BAR'], ['BRAK']),
    createCase(
      'Atbash',
      [25, 25],
      [`E ${UPPERCASE}`, 'D zyx'],
      [[...UPPERCASE].reverse().join(''), 'abc'],
    ),
    createCase('empty and one-letter texts', [1, 1], ['E', 'D ', 'E Z', 'D a']),
    createCase('zero shift', [3, 0], [`E ${LETTERS}`, `D ${LETTERS}`]),
    createCase(
      'characters outside the alphabet',
      [5, 8],
      ['E Już północ: 00:00!', 'D   @A[ `z{'],
    ),
    createCase(
      'maximum text length',
      [23, 19],
      [`D ${createRandom(3).string(100000, `${LETTERS} ?1`)}`, `E ${LETTERS}`],
    ),
  ],
});
