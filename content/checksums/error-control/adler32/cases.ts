import {deflateSync} from 'node:zlib';
import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** A zlib stream ends with the big-endian Adler-32 of its uncompressed data. */
function createCase(name: string, line: string): TestCase {
  const checksum = deflateSync(line).subarray(-4).toString('hex');
  return {name, input: formatLines([line]), expected: formatLines([checksum])};
}

export default defineCases({
  input:
    'Dowolny wiersz, także pusty. Do liczników trafiają jego bajty w UTF-8, bez znaków końca wiersza.',
  output:
    'Osiem cyfr szesnastkowych: cztery cyfry licznika $B$, a po nich cztery cyfry licznika $A$.',
  cases: [
    createCase('worked example', 'kot'),
    createCase('empty line', ''),
    createCase('single zero digit', '0'),
    createCase('bytes above 127 and outer spaces', ' Źdźbło żyta 🌾 '),
    createCase('highest bit set', 'z'.repeat(24)),
    createCase('first sum equal to the modulus', 'x'.repeat(546)),
    createCase('long line', createRandom(1950).string(100_000, 'xyz~ 0ółż')),
  ],
});
