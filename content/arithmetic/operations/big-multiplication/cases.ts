import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const DIGITS = '0123456789';

const random = createRandom(6);

function createCase(name: string, a: string, b: string): TestCase {
  return {
    name,
    input: formatLines([a, b]),
    expected: formatLines([BigInt(a) * BigInt(b)]),
  };
}

export default defineCases({
  input:
    'Czynniki $a$ i $b$ w osobnych wierszach: nieujemne liczby całkowite, które mają do $10\\,000$ cyfr.',
  output: 'Iloczyn $a \\cdot b$ bez zer wiodących.',
  cases: [
    createCase('worked example', '478', '63'),
    createCase('zero factor', '123456789012345678901234567890', '0'),
    createCase('leading zeros', '0000000001', '050007'),
    createCase('zero blocks inside the product', '100000000007', '1000000003'),
    createCase('maximum carries', '9'.repeat(40), '9'.repeat(64)),
    createCase('maximum length', '52', random.string(10_000, DIGITS)),
    createCase(
      'random long factors',
      random.string(1803, DIGITS),
      random.string(1501, DIGITS),
    ),
  ],
});
