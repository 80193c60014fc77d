import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(2);

function isSubsequence(candidate: string, text: string): boolean {
  let matchedCount = 0;
  for (const character of text) {
    if (character === candidate[matchedCount]) {
      matchedCount++;
    }
  }
  return matchedCount === candidate.length;
}

/** Extends `prefix` with every subsequence of `a` while it still fits in `b`. */
function findMaxLength(a: string, b: string, prefix = ''): number {
  if (!isSubsequence(prefix, b)) {
    return 0;
  }
  if (a === '') {
    return prefix.length;
  }
  return Math.max(
    findMaxLength(a.slice(1), b, prefix),
    findMaxLength(a.slice(1), b, prefix + a[0]),
  );
}

function createCase(
  name: string,
  a: string,
  b: string,
  expectedLength = findMaxLength(a, b),
): TestCase {
  return {
    name,
    input: formatLines([a, b]),
    check({output}) {
      const [lengthLine, subsequenceLine = ''] = output.split('\n');
      if (lengthLine !== String(expectedLength)) {
        return `expected length ${expectedLength}, actual ${lengthLine}`;
      }
      // The verifier strips trailing spaces from `output`.
      const subsequence = subsequenceLine.padEnd(expectedLength);
      if (subsequence.length !== expectedLength) {
        return `expected ${expectedLength} characters, actual ${subsequence.length}`;
      }
      return isSubsequence(subsequence, a) && isSubsequence(subsequence, b)
        ? null
        : `"${subsequence}" is not a subsequence of both texts`;
    },
  };
}

function insertRandomCharacters(text: string, alphabet: string): string {
  return Array.from(
    text,
    character => character + random.string(random.integer(0, 1), alphabet),
  ).join('');
}

// The inserted alphabets are disjoint, so this text is the whole answer.
const sharedText = random.string(300, 'abcd');

export default defineCases({
  input:
    'Napisy $a$ i $b$ ze znaków ASCII, każdy w osobnym wierszu. Spacja jest zwykłym znakiem, a pusty wiersz pustym napisem.',
  output:
    'Długość najdłuższego wspólnego podciągu, a w następnym wierszu jeden z takich podciągów.',
  cases: [
    {
      ...createCase('worked example', 'skorupa', 'koparka'),
      expected: '4\nkora\n',
    },
    createCase('empty first text', '', 'abc'),
    createCase('empty second text', '0', ''),
    createCase('no shared characters', 'kot', 'pies'),
    createCase('one repeated letter', 'a', 'aaaa'),
    createCase('leading and trailing spaces', ' Ala ma kota ', ' kot ma Ale '),
    createCase(
      'random short texts',
      random.string(16, 'abc'),
      random.string(19, 'abc'),
    ),
    createCase(
      'long texts with a known subsequence',
      insertRandomCharacters(sharedText, 'xyz'),
      insertRandomCharacters(sharedText, 'ABC'),
      sharedText.length,
    ),
  ],
});
