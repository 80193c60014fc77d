import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Compares every substring with its reverse. */
function createCase(name: string, text: string): TestCase {
  let longest = '';
  let palindromeCount = 0;
  for (let start = 0; start < text.length; start++) {
    let reversed = '';
    for (let end = start; end < text.length; end++) {
      reversed = text[end] + reversed;
      if (text.startsWith(reversed, start)) {
        palindromeCount++;
        if (reversed.length > longest.length) {
          longest = reversed;
        }
      }
    }
  }
  return {
    name,
    input: formatLines([text]),
    expected: formatLines([longest, palindromeCount]),
  };
}

/** Every substring of a repeated letter is a palindrome. */
function createRepeatedLetterCase(name: string, length: number): TestCase {
  const text = 'a'.repeat(length);
  return {
    name,
    input: formatLines([text]),
    expected: formatLines([text, (length * (length + 1)) / 2]),
  };
}

export default defineCases({
  input:
    'Jeden wiersz, być może pusty, złożony z najwyżej miliona znaków ASCII.',
  output:
    'Najdłuższe podsłowo będące palindromem, a przy remisie pierwsze z nich. Pod nim liczba wystąpień wszystkich niepustych palindromów.',
  cases: [
    createCase('worked example', 'abaabab'),
    createCase('empty text', ''),
    createCase('one letter', 'a'),
    createCase('repeated letter', 'aaaa'),
    createCase('tied palindromes', 'lokomotywa'),
    createCase('separators and spaces in the text', ' x#a# #a#$##^'),
    createCase('random binary text', random.string(400, 'ab')),
    createRepeatedLetterCase('count beyond a signed 32-bit integer', 66000),
  ],
});
