import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

const PRINTABLE_ASCII = Array.from({length: 95}, (_, index) =>
  String.fromCharCode(32 + index),
).join('');

/** Tries every partition of `weights` between the root's two subtrees. */
function findMinimumCost(weights: number[]): number {
  if (weights.length === 1) {
    return 0;
  }
  let minimum = Infinity;
  for (let mask = 1; mask < 2 ** (weights.length - 1); mask++) {
    const sides = mask.toString(2).padStart(weights.length, '0');
    const left = weights.filter((_, index) => sides[index] === '0');
    const right = weights.filter((_, index) => sides[index] === '1');
    minimum = Math.min(minimum, findMinimumCost(left) + findMinimumCost(right));
  }
  return minimum + weights.reduce((sum, weight) => sum + weight);
}

function countSymbols(text: string): number[] {
  return [...new Set(text)].map(symbol => text.split(symbol).length - 1);
}

function isPrefixCode(codewords: string[]): boolean {
  return codewords.every(
    prefix =>
      /^[01]+$/.test(prefix) &&
      codewords.filter(codeword => codeword.startsWith(prefix)).length === 1,
  );
}

function createCase(
  name: string,
  text: string,
  expectedBitCount = findMinimumCost(countSymbols(text)),
): TestCase {
  return {
    name,
    input: formatLines([text]),
    check({output}) {
      const [symbolCount, ...lines] = output.split('\n');
      const table = lines.slice(0, Number(symbolCount));
      const [bits, decoded] = lines.slice(table.length);
      const codes = new Map(table.map(line => [line[0], line.slice(2)]));
      if (!isPrefixCode([...codes.values()])) {
        return 'expected a binary prefix code';
      }
      if (bits !== Array.from(text, symbol => codes.get(symbol)).join('')) {
        return 'the bits do not match the printed code table';
      }
      if (bits.length !== expectedBitCount) {
        return `expected ${expectedBitCount} bits, actual ${bits.length}`;
      }
      return decoded === text.trimEnd()
        ? null
        : 'the decoded text differs from the input';
    },
  };
}

/**
 * With counts 1, 1, 2, 4, ..., all probabilities are powers of two, so the
 * optimal length equals the entropy bound.
 */
function createDyadicCase(symbols: string): TestCase {
  const counts = Array.from(symbols, (_, index) => 2 ** Math.max(index - 1, 0));
  const text = counts
    .map((count, index) => symbols[index].repeat(count))
    .join('');
  return createCase(
    'long text with a maximally deep tree',
    random.shuffle([...text]).join(''),
    counts.reduce(
      (sum, count) => sum + count * Math.log2(text.length / count),
      0,
    ),
  );
}

export default defineCases({
  input:
    'Tekst do zakodowania: jeden wiersz, najwyżej $100\\,000$ drukowalnych znaków ASCII.',
  output:
    'Liczba różnych znaków $k$ oraz $k$ wierszy ze znakiem i jego słowem kodowym, w kolejności ASCII. Potem wiersz bitów i tekst odczytany z nich przez dekoder.',
  cases: [
    {
      ...createCase('worked example', 'abrakadabra'),
      expected: formatLines([
        5,
        'a 0',
        'b 110',
        'd 100',
        'k 101',
        'r 111',
        '01101110101010001101110',
        'abrakadabra',
      ]),
    },
    {name: 'empty text', input: '\n', expected: '0\n'},
    {name: 'one character', input: 'a\n', expected: '1\na 0\n0\na\n'},
    {
      name: 'one distinct symbol',
      input: 'aaaa\n',
      expected: '1\na 0\n0000\naaaa\n',
    },
    createCase('digits and spaces', ' 0 10 100 12'),
    // A complete tree with 95 leaves has 33 at depth 6 and 62 at depth 7.
    createCase('equal weights', PRINTABLE_ASCII, 33 * 6 + 62 * 7),
    createCase('random text', random.string(200, 'aaaaabbbccdeAB')),
    createDyadicCase('abcdefghijklmnop'),
  ],
});
