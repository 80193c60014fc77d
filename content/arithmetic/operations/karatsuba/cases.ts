import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const DIGITS = '0123456789';

const random = createRandom(8);

function createCase(name: string, a: string, b: string): TestCase {
  return {
    name,
    input: formatLines([a, b]),
    expected: formatLines([BigInt(a) * BigInt(b)]),
  };
}

export default defineCases({
  input:
    'Dwie nieujemne liczby całkowite o długości do $10\\,000$ cyfr, każda w osobnym wierszu.',
  output: 'Ich iloczyn.',
  cases: [
    createCase('worked example', '2132', '1413'),
    createCase('single digits', '2', '3'),
    createCase('zero factor', '0', random.string(70, DIGITS)),
    createCase('one digit above the threshold', '9'.repeat(33), '9'.repeat(32)),
    createCase('zero low halves', `1${'0'.repeat(127)}`, `7${'0'.repeat(64)}`),
    createCase('unequal lengths', random.string(301, DIGITS), '0047'),
    createCase('large coefficients', '9'.repeat(1024), '9'.repeat(1024)),
    createCase(
      'random odd lengths',
      random.string(1501, DIGITS),
      random.string(1377, DIGITS),
    ),
  ],
});
