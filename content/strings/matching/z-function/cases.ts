import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const RUN_LENGTH = 100000;

const random = createRandom(1);

/** Compares every suffix with the text from its first character. */
function createCase(name: string, text: string): TestCase {
  const z = Array.from(text, (_, start) => {
    let end = start;
    while (end < text.length && text[end] === text[end - start]) {
      end++;
    }
    return end - start;
  });
  return {name, input: formatLines([text]), expected: formatLines([z])};
}

export default defineCases({
  input: 'Jeden wiersz z małymi literami od `a` do `z`. Może być pusty.',
  output:
    'Wartości $Z[0], \\ldots, Z[n-1]$ w jednym wierszu, przy czym $Z[0] = n$.',
  cases: [
    createCase('worked example', 'aabaabaaab'),
    createCase('empty text', ''),
    createCase('one letter', 'a'),
    createCase('equal letters', 'aaaa'),
    createCase('copied value exceeds the window', 'aaab'),
    createCase('distinct letters', 'abcdefghijklmnopqrstuvwxyz'),
    createCase(
      'random repetitive text',
      random.array(800, () => random.pick(['ab', 'aba', 'abaab'])).join(''),
    ),
    {
      name: 'run of 100,000 letters',
      input: formatLines(['z'.repeat(RUN_LENGTH)]),
      // Every suffix of a run is also its prefix.
      expected: formatLines([
        Array.from({length: RUN_LENGTH}, (_, index) => RUN_LENGTH - index),
      ]),
    },
  ],
});
