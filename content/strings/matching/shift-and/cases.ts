import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Compares the pattern with every substring of its length. */
function createCase(name: string, text: string, pattern: string): TestCase {
  const symbols = [...pattern];
  const positions: number[] = [];
  for (let start = 0; start + pattern.length <= text.length; start++) {
    if (
      symbols.every((symbol, j) => symbol === '?' || symbol === text[start + j])
    ) {
      positions.push(start);
    }
  }
  return {
    name,
    input: formatLines([text, pattern]),
    expected: formatLines([positions.length, positions]),
  };
}

const block = random.string(64, 'ab');
const mutatedBlocks = Array.from(
  block,
  (_, index) => `${block.slice(0, index)}c${block.slice(index + 1)}`,
);

export default defineCases({
  input:
    'Wiersz tekstu ASCII, a pod nim wzorzec mający od $1$ do $64$ znaków. Znak `?` we wzorcu pasuje do każdego znaku tekstu.',
  output:
    'Liczba pasujących podsłów, a w drugim wierszu indeksy ich początków, liczone od $0$.',
  cases: [
    createCase('worked example', 'tatamtafta', 'ta?ta'),
    createCase('empty text', '', '?'),
    createCase('one character', 'a', 'a'),
    createCase('only wildcards', 'aaaa', '??'),
    createCase('pattern longer than the text', 'aaaa', 'aaaa?'),
    createCase('question marks in the text', ' 0? ?? 01 0  ', ' 0? '),
    createCase(
      'mismatch at each of 64 bits',
      block + mutatedBlocks.join(''),
      `${block.slice(0, 40)}?${block.slice(41)}`,
    ),
    createCase(
      '100,000 random letters',
      random.string(100000, 'ab'),
      'aba?ab?aba',
    ),
  ],
});
