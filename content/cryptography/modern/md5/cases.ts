import {createHash} from 'node:crypto';
import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {createCollisionText} from './algorithm';

const ALPHABET = 'abcXYZ019 .,';

const random = createRandom(1321);

function createCase(
  name: string,
  line: string,
  expected = createHash('md5').update(line).digest('hex'),
): TestCase {
  return {name, input: formatLines([line]), expected: formatLines([expected])};
}

export default defineCases({
  input:
    'Jeden wiersz tekstu, być może pusty. Wiadomością są jego bajty w kodowaniu UTF-8, bez znaków końca wiersza.',
  output: 'Skrót MD5: 32 cyfry szesnastkowe, pisane małymi literami.',
  cases: [
    createCase('worked example', 'kot'),
    createCase(
      'RFC 1321 empty message',
      '',
      'd41d8cd98f00b204e9800998ecf8427e',
    ),
    createCase(
      'RFC 1321 two-block message',
      '1234567890'.repeat(8),
      '57edf4a22be3c955ac49da2e2107b67a',
    ),
    createCase(
      'published text collision',
      createCollisionText('E'),
      'faad49866e9498fc1719f5289e7a0269',
    ),
    createCase(
      'multibyte characters and outer spaces',
      ' Zażółć gęślą jaźń 🔑 ',
    ),
    createCase('longest one-block message', random.string(55, ALPHABET)),
    createCase('shortest two-block message', random.string(56, ALPHABET)),
    createCase('many full blocks', random.string(64 * 300, ALPHABET)),
  ],
});
