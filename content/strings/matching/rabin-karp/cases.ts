import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Takes the positions from the standard library's `indexOf`. */
function createCase(name: string, text: string, pattern: string): TestCase {
  const positions: number[] = [];
  let position = text.indexOf(pattern);
  while (position !== -1) {
    positions.push(position);
    position = text.indexOf(pattern, position + 1);
  }
  return {
    name,
    input: formatLines([text, pattern]),
    expected: formatLines([positions.length, positions]),
  };
}

const longPattern = random.string(2000, ' !09AZaz~');
const longText = random
  .array(20, () => random.string(2000, ' az~'))
  .join(longPattern);

export default defineCases({
  input:
    'Dwa wiersze znaków ASCII: najpierw tekst, który może być pusty, potem wzorzec mający co najmniej jeden znak.',
  output:
    'Liczba okien równych wzorcowi, a w następnym wierszu ich początki, liczone od $0$.',
  cases: [
    createCase('worked example', '6183527146', '527'),
    createCase('empty text', '', 'a'),
    createCase('one character', 'a', 'a'),
    createCase('overlapping matches', 'aaaa', 'aa'),
    createCase('pattern longer than the text', 'ab', 'abab'),
    createCase('significant spaces', ' Ala ma  kota a ', 'a '),
    // Both words hash to 94,582,750 with base 257 and modulus 1,000,000,007.
    createCase('hash collision', 'fjnmkr wqddhn fjnmkr', 'wqddhn'),
    createCase('pattern of 2,000 characters', longText, longPattern),
  ],
});
