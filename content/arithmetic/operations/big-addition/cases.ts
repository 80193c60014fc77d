import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MAX_DIGIT_COUNT = 10_000;
const DIGITS = '0123456789';

const random = createRandom(5);

function createCase(name: string, a: string, b: string): TestCase {
  return {
    name,
    input: formatLines([a, b]),
    expected: formatLines([BigInt(a) + BigInt(b), BigInt(a) - BigInt(b)]),
  };
}

export default defineCases({
  input:
    'Dwa wiersze z nieujemnymi liczbami całkowitymi $a$ i $b$, z których każda ma najwyżej $10\\,000$ cyfr.',
  output: 'Suma $a + b$, a pod nią różnica $a - b$, która może być ujemna.',
  cases: [
    createCase('worked example', '9704', '586'),
    createCase('both zero', '0', '0'),
    createCase('equal values with leading zeros', '500', '000500'),
    createCase('shorter operand with a larger first digit', '9', '10'),
    createCase('borrow through zeros', `1${'0'.repeat(40)}`, '1'),
    createCase(
      'common prefix and negative difference',
      '123456789012345678901219',
      '123456789012345678901221',
    ),
    createCase('carry at maximum length', '1', '9'.repeat(MAX_DIGIT_COUNT)),
    createCase(
      'random at maximum length',
      random.string(MAX_DIGIT_COUNT, DIGITS),
      random.string(MAX_DIGIT_COUNT, DIGITS),
    ),
  ],
});
