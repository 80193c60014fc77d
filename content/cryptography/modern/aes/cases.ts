import {createCipheriv} from 'node:crypto';
import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type BlockPair = [plaintext: string, ciphertext: string];

const HEX_DIGITS = '0123456789abcdef';
const FIPS_KEY_128 = '000102030405060708090a0b0c0d0e0f';
const FIPS_KEY_192 = `${FIPS_KEY_128}1011121314151617`;
const FIPS_KEY_256 = `${FIPS_KEY_192}18191a1b1c1d1e1f`;
const FIPS_PLAINTEXT = '00112233445566778899aabbccddeeff';

const random = createRandom(197);

/** Each pair becomes one encryption and one decryption command. */
function createCase(name: string, key: string, pairs: BlockPair[]): TestCase {
  const commands = pairs.flatMap(([plaintext, ciphertext]) => [
    `E ${plaintext}`,
    `D ${ciphertext}`,
  ]);
  return {
    name,
    input: formatLines([key, commands.length, ...commands]),
    expected: formatLines(
      pairs.flatMap(([plaintext, ciphertext]) => [ciphertext, plaintext]),
    ),
  };
}

function createOpenSslCase(
  name: string,
  key: string,
  blocks: string[],
): TestCase {
  const keyBytes = Buffer.from(key, 'hex');
  const cipher = createCipheriv(
    `aes-${8 * keyBytes.length}-ecb`,
    keyBytes,
    null,
  );
  return createCase(
    name,
    key,
    blocks.map(block => [block, cipher.update(block, 'hex', 'hex')]),
  );
}

export default defineCases({
  input:
    'W pierwszym wierszu klucz: 32, 48 albo 64 cyfry szesnastkowe. W drugim liczba poleceń $q$. Każde polecenie to wiersz z literą `E` (zaszyfruj) albo `D` (odszyfruj) i blokiem zapisanym 32 cyframi szesnastkowymi.',
  output:
    'Dla każdego polecenia wiersz z otrzymanym blokiem, zapisanym szesnastkowo.',
  cases: [
    createOpenSslCase('worked example', FIPS_KEY_128, [
      Buffer.from('Spotkanie o 9:30').toString('hex'),
    ]),
    createCase('FIPS 197 vector for AES-128', FIPS_KEY_128, [
      [FIPS_PLAINTEXT, '69c4e0d86a7b0430d8cdb78070b4c55a'],
    ]),
    createCase('FIPS 197 vector for AES-192', FIPS_KEY_192, [
      [FIPS_PLAINTEXT, 'dda97ca4864cdfe06eaf70a0ec0d7191'],
    ]),
    createCase('FIPS 197 vector for AES-256', FIPS_KEY_256, [
      [FIPS_PLAINTEXT, '8ea2b7ca516745bfeafc49904b496089'],
    ]),
    createCase('no commands', FIPS_KEY_128, []),
    createOpenSslCase('zero key and uniform blocks', '00'.repeat(16), [
      '00'.repeat(16),
      'ff'.repeat(16),
    ]),
    createOpenSslCase(
      'random blocks',
      random.string(64, HEX_DIGITS),
      random.array(30, () => random.string(32, HEX_DIGITS)),
    ),
  ],
});
