import {crc32} from 'node:zlib';
import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

function createCase(
  name: string,
  line: string,
  expected = crc32(line).toString(16).padStart(8, '0'),
): TestCase {
  return {name, input: formatLines([line]), expected: formatLines([expected])};
}

export default defineCases({
  input:
    'Wiersz tekstu, który może być pusty. Sumę liczymy z jego bajtów w UTF-8, pomijając znaki końca wiersza.',
  output: 'Suma CRC-32 jako osiem cyfr szesnastkowych, z zerami wiodącymi.',
  cases: [
    createCase('worked example', 'kot'),
    createCase('published check value', '123456789', 'cbf43926'),
    createCase('empty line', '', '00000000'),
    createCase('single zero digit', '0'),
    createCase('outer spaces and a tab', '  Ala\tma kota '),
    createCase('bytes above 127', 'Zażółć gęślą jaźń 📦'),
    createCase('long line', createRandom(32).string(100_000, 'abcXYZ019 ąż')),
  ],
});
