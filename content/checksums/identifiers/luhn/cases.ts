import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

// Each pair adds a multiple of 10, so any concatenation of them is valid.
const VALID_PAIRS = [
  '00',
  '18',
  '26',
  '34',
  '42',
  '59',
  '67',
  '75',
  '83',
  '91',
];

const random = createRandom(1);

function createCase(
  name: string,
  line: string,
  expected: 'TAK' | 'NIE',
): TestCase {
  return {name, input: formatLines([line]), expected: formatLines([expected])};
}

export default defineCases({
  input: 'Jeden wiersz z numerem, do miliona znaków. Spacje są pomijane.',
  output:
    '`TAK`, jeśli numer przechodzi kontrolę. `NIE`, jeśli ma złą sumę, mniej niż dwie cyfry albo znak inny niż cyfra i spacja.',
  cases: [
    createCase('worked example', '7438 9065', 'TAK'),
    createCase('adjacent transposition', '7483 9065', 'NIE'),
    createCase('odd length with surrounding spaces', ' 1 0 9 ', 'TAK'),
    createCase('two zeros', '00', 'TAK'),
    createCase('single digit after a space', ' 0', 'NIE'),
    createCase('empty line', '', 'NIE'),
    // Skipping the colon, or reading it as 0 or 10, would give a valid sum.
    createCase('non-digit character', ':74389065', 'NIE'),
    createCase('non-ASCII separator', '7438–9065', 'NIE'),
    createCase(
      'long number',
      random.array(20000, () => random.pick(VALID_PAIRS)).join(' '),
      'TAK',
    ),
  ],
});
