import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const ALPHABET = 'ABCDEFGHIKLMNOPQRSTUVWXYZ';
const INDEXES = [0, 1, 2, 3, 4];

const random = createRandom(5);

function normalizeText(text: string): string {
  return text
    .replace(/[^A-Za-z]/g, '')
    .toUpperCase()
    .replace(/J/g, 'I');
}

function listDistinctPairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap(first =>
    items
      .filter(second => second !== first)
      .map((second): [Item, Item] => [first, second]),
  );
}

/** Lists all 600 digram substitutions by enumerating lines and rectangles. */
function listSubstitutions(key: string): [plain: string, cipher: string][] {
  const letters = [...new Set(normalizeText(key) + ALPHABET)];
  const rows = INDEXES.map(row => letters.slice(5 * row, 5 * row + 5));
  const columns = INDEXES.map(column => rows.map(row => row[column]));
  const substitutions: [string, string][] = [];
  for (const [i, j] of listDistinctPairs(INDEXES)) {
    for (const line of [...rows, ...columns]) {
      const rotated = [...line.slice(1), line[0]];
      substitutions.push([line[i] + line[j], rotated[i] + rotated[j]]);
    }
    for (const [first, second] of listDistinctPairs(rows)) {
      substitutions.push([first[i] + second[j], first[j] + second[i]]);
    }
  }
  return substitutions;
}

function answerCommand(key: string, command: string): string {
  const table = new Map(
    listSubstitutions(key).map(([plain, cipher]) =>
      command.startsWith('E') ? [plain, cipher] : [cipher, plain],
    ),
  );
  // Each match is one letter, followed by the next one if that differs.
  const groups =
    normalizeText(command.slice(2)).match(/(.)(?:(?!\1).)?/g) ?? [];
  return groups
    .map(group => table.get(group.padEnd(2, group === 'X' ? 'Q' : 'X')))
    .join(' ');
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

const allDigrams = listDistinctPairs([...ALPHABET])
  .flat()
  .join('');

export default defineCases({
  input:
    'Wiersz z hasłem, liczba $q$ i $q$ poleceń w osobnych wierszach: `E tekst` albo `D szyfrogram`. Hasło i każdy tekst mają do $20\\,000$ bajtów. Liczą się w nich tylko litery łacińskie, wielkie lub małe.',
  output:
    'Dla każdego polecenia pary wielkich liter rozdzielone spacjami: zaszyfrowane po `E`, odszyfrowane po `D`. Wypełniacze `X` i `Q` nie są usuwane.',
  cases: [
    createCase(
      'worked example',
      'TAJEMNICA',
      ['E LEKKA JAZDA', 'D SD RI HI EI YF IW'],
      ['SD RI HI EI YF IW', 'LE KX KA IA ZD AX'],
    ),
    createCase(
      'published vector',
      'playfair example',
      ['E Hide the gold in the tree stump'],
      ['BM OD ZB XD NA BE KU DM UI XM MO UV IF'],
    ),
    createCase('texts without letters', 'Okop', ['E', 'D ', 'E 1914!', 'E ok']),
    createCase('filler insertion', 'jijiZ', [
      'E ANNA',
      'E WANNA',
      'E a',
      'E X',
      'E xxx',
      'E ij',
      'E AAX',
      'E a a',
    ]),
    createCase('characters outside the alphabet', ' Żółć, gęś i 7 jaj', [
      'E Wyślij łącznika o 4:15 @[`{',
    ]),
    createCase('every digram with an empty key', '', [
      `E ${allDigrams}`,
      `D ${allDigrams}`,
    ]),
    createCase(
      'maximum key and text lengths',
      random.string(20000, 'qwertyJKXZ '),
      [
        `E ${'A'.repeat(20000)}`,
        `E ${random.string(20000, `${ALPHABET}Jjxx `)}`,
      ],
    ),
  ],
});
