import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Tests every start index with the standard library. */
function createCase(name: string, text: string, pattern: string): TestCase {
  const positions = Array.from(text, (_, index) => index).filter(index =>
    text.startsWith(pattern, index),
  );
  return {
    name,
    input: formatLines([text, pattern]),
    expected: formatLines([positions.length, positions]),
  };
}

/** Prefixes of the Fibonacci word have many nested borders. */
function createFibonacciWord(length: number): string {
  let [previous, current] = ['a', 'ab'];
  while (current.length < length) {
    [previous, current] = [current, current + previous];
  }
  return current.slice(0, length);
}

export default defineCases({
  input:
    'W pierwszym wierszu tekst, w drugim niepusty wzorzec. Oba składają się ze znaków ASCII, a spacje się liczą.',
  output:
    'Liczba wystąpień, łącznie z nakładającymi się. Pod nią ich początki, rosnąco i licząc od $0$.',
  cases: [
    createCase('worked example', 'ababaabaabac', 'abaaba'),
    createCase('empty text', '', 'a'),
    createCase('one character', 'a', 'a'),
    createCase('overlapping matches', 'aaaa', 'aa'),
    createCase('pattern longer than the text', 'aaaa', 'aaaaa'),
    createCase('significant spaces', `  ${random.string(400, '  A')} `, '   '),
    createCase(
      'nested borders',
      createFibonacciWord(3000),
      createFibonacciWord(53),
    ),
    // The naive oracle is too slow here, and the only "b" fixes the match.
    {
      name: 'worst case of the naive search',
      input: formatLines([`${'a'.repeat(100000)}b`, `${'a'.repeat(30000)}b`]),
      expected: '1\n70000\n',
    },
  ],
});
