import {Buffer} from 'node:buffer';
import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const BASE64_PATTERN = /^[A-Za-z0-9+/]*={0,2}$/;

const random = createRandom(4648);

function encodeBytes(bytes: number[]): string {
  return Buffer.from(bytes).toString('base64');
}

/** `Buffer` skips invalid characters, so the syntax is validated first. */
function decodeToHex(encoded: string): string {
  const isValid = encoded.length % 4 === 0 && BASE64_PATTERN.test(encoded);
  return isValid ? Buffer.from(encoded, 'base64').toString('hex') : 'BRAK';
}

function createCase(
  name: string,
  text: string,
  encodedLines: string[] = [],
): TestCase {
  return {
    name,
    input: formatLines([text, ...encodedLines]),
    expected: formatLines([
      Buffer.from(text).toString('base64'),
      ...encodedLines.map(decodeToHex),
    ]),
  };
}

export default defineCases({
  input:
    'W pierwszym wierszu tekst do zakodowania, czytany jako bajty UTF-8. W następnych, nieobowiązkowych wierszach po jednym napisie Base64 do zdekodowania.',
  output:
    'Zakodowany tekst. Potem dla każdego napisu jego bajty, po dwie cyfry szesnastkowe na bajt, albo `BRAK`, jeśli napis jest niepoprawny.',
  cases: [
    createCase('worked example', 'Kotek', ['S290ZWs=', 'S290Z']),
    createCase('empty line', ''),
    createCase('single zero digit', '0'),
    createCase('RFC 4648 vectors', 'foobar', [
      'Zg==',
      'Zm8=',
      'Zm9v',
      'Zm9vYg==',
      'Zm9vYmE=',
      'Zm9vYmFy',
    ]),
    createCase('multibyte characters and outer spaces', ' Załącznik 📎 '),
    createCase('all byte values and symbols', '???>>>', [
      'AA==',
      encodeBytes(Array.from({length: 256}, (_, byte) => byte)),
    ]),
    createCase('invalid length, padding or symbol', 'Koty', [
      'eQ',
      'eQ=',
      'e===',
      '====',
      'e=Q=',
      'eQ==eQ==',
      'Pz8_',
      'S2*0',
      'S2ż',
    ]),
    createCase('spaces in encoded lines', 'Kot', ['S290 ZWs=', '  S290  ']),
    createCase(
      'long line and random bytes',
      random.string(30_000, 'abcXYZ019 ?>~ąęż'),
      random.array(200, () =>
        encodeBytes(random.integers(random.integer(1, 90), 0, 255)),
      ),
    ),
  ],
});
