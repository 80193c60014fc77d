import {createCipheriv} from 'node:crypto';
import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** `key`, `nonce` and `message` are hexadecimal. */
interface CipherInput {
  key: string;
  nonce: string;
  counter: number;
  message: string;
}

const RFC_PARAMETERS = {
  key: '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f',
  nonce: '000000000000004a00000000',
  counter: 1,
};

const random = createRandom(8439);

function createRandomHex(byteCount: number): string {
  return random.string(2 * byteCount, '0123456789abcdef');
}

function encryptWithOpenSsl({
  key,
  nonce,
  counter,
  message,
}: CipherInput): string {
  // OpenSSL's IV is the little-endian counter followed by the nonce.
  const iv = Buffer.alloc(16);
  iv.writeUInt32LE(counter);
  iv.write(nonce, 4, 'hex');
  const cipher = createCipheriv('chacha20', Buffer.from(key, 'hex'), iv);
  return cipher.update(message, 'hex', 'hex');
}

function createCase(
  name: string,
  input: CipherInput,
  expected = encryptWithOpenSsl(input),
): TestCase {
  return {
    name,
    input: formatLines([input.key, input.nonce, input.counter, input.message]),
    expected: formatLines([expected]),
  };
}

export default defineCases({
  input:
    'Cztery wiersze: klucz (64 cyfry szesnastkowe), liczba jednorazowa (24 cyfry szesnastkowe), początkowa wartość licznika (w zapisie dziesiętnym) i bajty wiadomości (szesnastkowo, bez odstępów). Licznik ostatniego bloku musi być mniejszy od $2^{32}$.',
  output:
    'Szyfrogram zapisany szesnastkowo. Podany w miejscu wiadomości zostanie odszyfrowany.',
  cases: [
    createCase('worked example', {
      ...RFC_PARAMETERS,
      message: Buffer.from('PIN 4821').toString('hex'),
    }),
    createCase(
      'decryption of the worked example',
      {...RFC_PARAMETERS, message: '72061fd37423ebd0'},
      Buffer.from('PIN 4821').toString('hex'),
    ),
    createCase(
      'RFC 8439 keystream for a zero key',
      {
        key: '00'.repeat(32),
        nonce: '00'.repeat(12),
        counter: 0,
        message: '00'.repeat(64),
      },
      '76b8e0ada0f13d90405d6ae55386bd28bdd219b8a08ded1aa836efcc8b770dc7' +
        'da41597c5157488d7724e03fb8d84a376a43b8f41518a11cc387b669b2ee6586',
    ),
    createCase('empty message', {...RFC_PARAMETERS, message: ''}),
    createCase('one byte in the second block', {
      ...RFC_PARAMETERS,
      message: createRandomHex(65),
    }),
    createCase('last two counter values', {
      ...RFC_PARAMETERS,
      counter: 2 ** 32 - 2,
      message: createRandomHex(128),
    }),
    createCase('long random message', {
      key: createRandomHex(32),
      nonce: createRandomHex(12),
      counter: 200,
      message: createRandomHex(10000),
    }),
  ],
});
