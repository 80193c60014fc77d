import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

function createRandomHex(byteCount: number): string {
  return random.string(2 * byteCount, '0123456789abcdef');
}

/** Treats both arguments as whole numbers, instead of splitting them into bytes. */
function xorHex(first: string, second: string): string {
  const result = BigInt(`0x${first}`) ^ BigInt(`0x${second}`);
  return result.toString(16).padStart(first.length, '0');
}

function createCase(
  name: string,
  key: string,
  messages: string[],
  results: string[],
): TestCase {
  return {
    name,
    input: formatLines([key, messages.length, ...messages]),
    expected: formatLines(results),
  };
}

function createRandomCase(name: string, byteCounts: number[]): TestCase {
  const keySegments = byteCounts.map(createRandomHex);
  const messages = byteCounts.map(createRandomHex);
  return createCase(
    name,
    keySegments.join(''),
    messages,
    messages.map((message, index) => xorHex(message, keySegments[index])),
  );
}

export default defineCases({
  input:
    'W osobnych wierszach: klucz, liczba $q$ oraz $q$ wiadomości. Klucz i każda wiadomość mają od 1 do $50\\,000$ bajtów, zapisanych bez odstępów po dwie cyfry szesnastkowe.',
  output:
    'Dla każdej wiadomości jej xor z kolejnymi niezużytymi bajtami klucza albo `BRAK`, gdy jest ich za mało. Odrzucona wiadomość nie zużywa klucza. Aby odszyfrować, podaj szyfrogramy zamiast wiadomości.',
  cases: [
    createCase(
      'worked example',
      '3ca7915e02b8',
      ['54414b', '54414b', '54414b'],
      ['68e6da', '0a43f3', 'BRAK'],
    ),
    createCase(
      'decryption of upper-case input',
      '3CA7915E02B8',
      ['68E6DA', '0A43F3'],
      ['54414b', '54414b'],
    ),
    createCase('no messages', 'ff', [], []),
    createCase(
      'boundary byte values',
      '00ffff8000',
      ['00', 'ff', '00', '7f', '30'],
      ['00', '00', 'ff', 'ff', '30'],
    ),
    createCase(
      'a rejected message consumes no key bytes',
      '0102',
      ['000000', '10', '1010', '20', '30'],
      ['BRAK', '11', 'BRAK', '22', 'BRAK'],
    ),
    createRandomCase('random short messages', random.integers(200, 1, 20)),
    createRandomCase('maximum length', [50000]),
  ],
});
