import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Query = [text: string, expected: string];

const DIGITS = '0123456789';
const ISBN_SYMBOLS = `${DIGITS}X`;

const random = createRandom(1);

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries.map(([text]) => text)]),
    expected: formatLines(queries.map(([, expected]) => expected)),
  };
}

function hasValidEanSum(ean: string): boolean {
  const sum = [...'1313131313131'].reduce(
    (total, weight, index) => total + Number(weight) * Number(ean[index]),
    0,
  );
  return sum % 10 === 0;
}

function listCompletions(payload: string, symbols: string): string[] {
  return [...symbols].map(symbol => payload + symbol);
}

function createEanQueries(): Query[] {
  return listCompletions(random.string(12, DIGITS), DIGITS).map(ean => [
    ean,
    hasValidEanSum(ean) ? ean : 'NIE',
  ]);
}

function createIsbnQueries(): Query[] {
  const payload = random.string(9, DIGITS);
  // Ascending weights give the check symbol directly, as 10 - i ≡ -(i + 1).
  const sum = [...payload].reduce(
    (total, digit, index) => total + (index + 1) * Number(digit),
    0,
  );
  const validIsbn = payload + ISBN_SYMBOLS[sum % 11];
  const [ean] = listCompletions(`978${payload}`, DIGITS).filter(hasValidEanSum);
  return listCompletions(payload, ISBN_SYMBOLS).map(isbn => [
    isbn,
    isbn === validIsbn ? ean : 'NIE',
  ]);
}

export default defineCases({
  input:
    'Liczba $q$, a po niej $q$ wierszy do 100 znaków, każdy z numerem EAN-13 (także ISBN-13) albo ISBN-10. Spacje i kreski są pomijane, a `x` znaczy to samo co `X`.',
  output:
    'Dla poprawnego numeru jego trzynaście cyfr (ISBN-10 jest zamieniany na ISBN-13), a dla błędnego `NIE`.',
  cases: [
    createCase('worked example', [
      ['978-83-951274-3-4', '9788395127434'],
      ['83-951274-3-X', '9788395127434'],
      ['83-951724-3-X', 'NIE'],
    ]),
    createCase('transposition that EAN-13 does not detect', [
      ['978-83-951724-3-4', '9788395172434'],
    ]),
    createCase('unnormalized input', [
      [' 83 951274 3 x ', '9788395127434'],
      ['5 901234 567893', '5901234567893'],
    ]),
    createCase('line of 100 multibyte characters', [
      ['ą'.repeat(100), 'NIE'],
      ['83-951274-3-X', '9788395127434'],
    ]),
    createCase('all zeros', [
      ['0000000000000', '0000000000000'],
      ['0000000000', '9780000000002'],
    ]),
    createCase(
      'malformed numbers',
      [
        '',
        '---',
        '839512743',
        '839512743:',
        'X00000000X',
        '978839512743X',
        '97883951274340',
        '59O1234567893',
        'książka 839512743X',
        '0'.repeat(100),
      ].map(text => [text, 'NIE']),
    ),
    createCase(
      'random EAN-13 completions',
      random.array(150, createEanQueries).flat(),
    ),
    createCase(
      'random ISBN-10 completions',
      random.array(150, createIsbnQueries).flat(),
    ),
  ],
});
