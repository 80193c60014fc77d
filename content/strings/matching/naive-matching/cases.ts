import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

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

export default defineCases({
  input:
    'Dwa wiersze znaków ASCII: tekst, który może być pusty, oraz niepusty wzorzec. Spacje liczą się tak samo jak litery.',
  output:
    'Liczba wystąpień wzorca, także tych nachodzących na siebie, a pod nią ich indeksy, liczone od $0$.',
  cases: [
    createCase('worked example', 'antananarywa', 'ana'),
    createCase('empty text', '', 'a'),
    createCase('one-letter text equal to the pattern', 'a', 'a'),
    createCase('overlapping matches', 'aaaa', 'aa'),
    createCase('pattern longer than the text', 'ab', 'abab'),
    createCase('significant spaces and case', ' a A a  ab a ', ' a '),
    createCase('worst case', 'a'.repeat(3000), `${'a'.repeat(59)}b`),
    createCase('long binary text', random.string(100000, '01'), '0100101'),
  ],
});
