import {Buffer, isUtf8} from 'node:buffer';
import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** The valid code points of each encoded length, split at the surrogates. */
const VALID_RANGES = [
  [0x0, 0x7f],
  [0x80, 0x7ff],
  [0x800, 0xd7ff],
  [0xe000, 0xffff],
  [0x10000, 0x10ffff],
];

interface Query {
  line: string;
  expected: string;
}

const random = createRandom(3629);

function formatCodePoint(codePoint: number): string {
  return `U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}`;
}

function encodeToHex(codePoints: number[]): string {
  const text = String.fromCodePoint(...codePoints);
  return Buffer.from(text).toString('hex').toUpperCase();
}

function createEncodeQuery(codePoint: number): Query {
  const isValid = VALID_RANGES.some(
    ([min, max]) => min <= codePoint && codePoint <= max,
  );
  return {
    line: `K ${formatCodePoint(codePoint)}`,
    expected: isValid ? encodeToHex([codePoint]) : 'BRAK',
  };
}

function createDecodeQuery(hex: string): Query {
  const bytes = Buffer.from(hex, 'hex');
  const codePoints = Array.from(bytes.toString('utf8'), character =>
    formatCodePoint(character.codePointAt(0) ?? 0),
  );
  return {
    line: `D ${hex}`,
    expected: isUtf8(bytes) ? codePoints.join(' ') : 'BRAK',
  };
}

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries.map(({line}) => line)]),
    expected: formatLines(queries.map(({expected}) => expected)),
  };
}

function createRandomCodePoint(): number {
  const [min, max] = random.pick(VALID_RANGES);
  return random.integer(min, max);
}

function queryEveryLeadByte(suffix: string): Query[] {
  return Array.from({length: 256}, (_, byte) =>
    createDecodeQuery(byte.toString(16).padStart(2, '0') + suffix),
  );
}

export default defineCases({
  input:
    'Liczba poleceń $q$, a potem $q$ wierszy. Po literze `K` stoi punkt kodowy do zakodowania: `U+` i najwyżej sześć cyfr szesnastkowych. Po literze `D` stoi od 1 do $10\\,000$ bajtów do zdekodowania, zapisanych szesnastkowo bez odstępów.',
  output:
    'Dla `K` bajty znaku, a dla `D` odczytane punkty kodowe. Niedozwolony numer lub niepoprawny ciąg bajtów daje `BRAK`.',
  cases: [
    createCase('worked example', [
      createEncodeQuery(0x142),
      createDecodeQuery('C5BCC3B3C58277'),
      createDecodeQuery('C0AF'),
    ]),
    createCase('range boundaries', [
      ...VALID_RANGES.flat().map(createEncodeQuery),
      createDecodeQuery(encodeToHex(VALID_RANGES.flat())),
    ]),
    createCase('surrogates and values above U+10FFFF', [
      ...[0xd800, 0xdfff, 0x110000, 0xffffff].map(createEncodeQuery),
      ...['EDA080', 'EDBFBF', 'F4908080', 'F7BFBFBF'].map(createDecodeQuery),
    ]),
    createCase(
      'overlong encodings',
      ['C080', 'C1BF', 'E09FBF', 'F08FBFBF'].map(createDecodeQuery),
    ),
    createCase(
      'missing continuation bytes',
      ['41C5', 'E282', 'F09F98', 'C541', 'C5C5', 'E28241', 'F09F98C0'].map(
        createDecodeQuery,
      ),
    ),
    createCase(
      'every lead byte',
      ['', '80', 'a080', '908080', '88808080'].flatMap(queryEveryLeadByte),
    ),
    createCase('random code points', [
      ...random.array(500, createRandomCodePoint).map(createEncodeQuery),
      createDecodeQuery(encodeToHex(random.array(2500, createRandomCodePoint))),
    ]),
    createCase('longest input', [createDecodeQuery('41'.repeat(10_000))]),
  ],
});
