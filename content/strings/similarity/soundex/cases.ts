import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const RUN_PATTERNS = [
  /[BFPV]+/g,
  /[CGJKQSXZ]+/g,
  /[DT]+/g,
  /L+/g,
  /[MN]+/g,
  /R+/g,
];
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

const random = createRandom(1918);

/** Applies each rule to the whole name, unlike the programs' single pass. */
function encodeByRewriting(name: string): string {
  const letters = name.toUpperCase();
  let rewritten = letters[0] + letters.slice(1).replace(/[HW]/g, '');
  for (const [index, pattern] of RUN_PATTERNS.entries()) {
    rewritten = rewritten.replace(pattern, String(index + 1));
  }
  const digits = rewritten.slice(1).replace(/\D/g, '');
  return `${letters[0]}${digits}000`.slice(0, 4);
}

function createCase(
  name: string,
  surnames: string[],
  codes = surnames.map(encodeByRewriting),
): TestCase {
  return {
    name,
    input: formatLines([surnames.length, ...surnames]),
    expected: formatLines(codes),
  };
}

export default defineCases({
  input:
    'Liczba nazwisk $q$, a potem $q$ wierszy. W każdym jest nazwisko mające od 1 do 100 znaków. Liczą się tylko małe i wielkie litery od `A` do `Z`, a pozostałe znaki, także `ą` czy `Ł`, są pomijane.',
  output:
    'Kod Soundex każdego nazwiska w osobnym wierszu. Napis bez żadnej litery od `A` do `Z` daje `0000`.',
  cases: [
    createCase(
      'worked example',
      ['Schmidt', 'Szmit', 'Fuchs', 'Tymczak'],
      ['S530', 'S530', 'F200', 'T522'],
    ),
    createCase(
      'vectors of the US National Archives',
      ['Washington', 'Lee', 'Gutierrez', 'Pfister', 'Jackson', 'Ashcraft'],
      ['W252', 'L000', 'G362', 'P236', 'J250', 'A261'],
    ),
    createCase('no names', []),
    createCase(
      'characters outside A-Z are skipped',
      [
        "O'Brien",
        'Dąbrowski',
        'Łukasiewicz',
        'Van Dyke',
        'Bąk-Kos',
        'Weiß',
        'Yıldız',
        'ż'.repeat(99) + 'b',
        '?',
      ],
      ['O165', 'D162', 'U222', 'V532', 'B220', 'W000', 'Y432', 'B000', '0000'],
    ),
    createCase('no digit after the first letter', [
      'a',
      'aaaa',
      'H',
      'whw',
      'z'.repeat(100),
    ]),
    createCase(
      'each letter between two consonants of one group',
      [...LETTERS].map(letter => `Ab${letter}p`),
    ),
    createCase(
      'random names in mixed case',
      random.array(3000, () =>
        random.string(random.integer(1, 12), LETTERS + LETTERS.toUpperCase()),
      ),
    ),
  ],
});
