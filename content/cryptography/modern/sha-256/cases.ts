import {createHash} from 'node:crypto';
import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const ALPHABET = 'klmnoPQRS2468 -!';

const random = createRandom(180);

function createCase(
  name: string,
  line: string,
  expected = createHash('sha256').update(line).digest('hex'),
): TestCase {
  return {name, input: formatLines([line]), expected: formatLines([expected])};
}

export default defineCases({
  input:
    'Wiadomość w jednym wierszu, w kodowaniu UTF-8. Może być pusta. Spacje do niej należą, a koniec wiersza nie.',
  output: 'Skrót SHA-256 jako 64 cyfry szesnastkowe, z małymi literami.',
  cases: [
    createCase('worked example', 'kot'),
    createCase(
      'NIST one-block vector',
      'abc',
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    ),
    createCase(
      'NIST 56-byte vector, padded to two blocks',
      'abcdbcdecdefdefgefghfghighijhijkijkljklmklmnlmnomnopnopq',
      '248d6a61d20638b8e5c026930c3e6039a33ce45964ff2167f6ecedd419db06c1',
    ),
    createCase('empty message', ''),
    createCase('multibyte characters and outer spaces', '  żółw 🐢 za 5 € '),
    createCase('longest one-block message', random.string(55, ALPHABET)),
    createCase('many full blocks', random.string(64 * 150, ALPHABET)),
  ],
});
