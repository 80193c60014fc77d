import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Rounding to 32 bits leaves this many leading bits of the test text intact. */
const EXACT_PREFIX_LENGTH = 24;

/**
 * Computes the final interval in exact fractions, without scaling. The code is
 * the common binary prefix of its points, followed by 1.
 */
function encodeExactly(text: string, modelText = text): string {
  const sorted = [...modelText].sort();
  const total = BigInt(modelText.length);
  let low = 0n;
  let high = 1n;
  let denominator = 1n;
  for (const symbol of text) {
    const width = high - low;
    high = low * total + width * BigInt(sorted.lastIndexOf(symbol) + 1);
    low = low * total + width * BigInt(sorted.indexOf(symbol));
    denominator *= total;
  }

  let bits = '';
  while (2n * high <= denominator || 2n * low >= denominator) {
    const bit = (2n * low) / denominator;
    bits += String(bit);
    low = 2n * low - bit * denominator;
    high = 2n * high - bit * denominator;
  }
  return `${bits}1`;
}

function createCase(
  name: string,
  text: string,
  expectedBits = encodeExactly(text),
): TestCase {
  return {
    name,
    input: formatLines([text]),
    expected: formatLines([expectedBits, text]),
  };
}

/** In a long text, rounding changes the later bits but not the length bound. */
function createLongCase(name: string, text: string): TestCase {
  const information = [...new Set(text)]
    .map(symbol => text.split(symbol).length - 1)
    .reduce((sum, count) => sum + count * Math.log2(text.length / count), 0);
  const maxBitCount = Math.ceil(information) + 1;
  const expectedPrefix = encodeExactly(text.slice(0, 200), text).slice(
    0,
    EXACT_PREFIX_LENGTH,
  );
  return {
    name,
    input: formatLines([text]),
    check({output}) {
      const [bits, decoded] = output.split('\n');
      if (!bits.startsWith(expectedPrefix)) {
        return `expected the bits to start with ${expectedPrefix}`;
      }
      if (bits.length > maxBitCount) {
        return `expected at most ${maxBitCount} bits, actual ${bits.length}`;
      }
      return decoded === text
        ? null
        : 'the decoded text differs from the input';
    },
  };
}

export default defineCases({
  input:
    'Wiersz o długości do $100\\,000$ znaków ASCII. Modelem są częstości jego znaków.',
  output:
    'Bity ułamka stojące po przecinku, a w drugim wierszu tekst odtworzony z nich i z modelu.',
  cases: [
    createCase('worked example', 'kakao', '01111101'),
    createCase('empty text', '', '1'),
    createCase('one character', 'a', '1'),
    createCase('one distinct symbol', 'aaaa', '1'),
    createCase('digits and spaces', ' 0 ~10 1'),
    createCase(
      'more pending bits than a machine word holds',
      'b'.repeat(128) + 'ca'.repeat(64),
    ),
    createCase('pending bits at the end', 'acbb'),
    createLongCase('long skewed text', random.string(20_000, 'aaaaaaaaabbcd')),
  ],
});
