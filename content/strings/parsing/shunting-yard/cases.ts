import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Conversion = [infix: string, postfix: string];

interface Expression {
  infix: string;
  postfix: string;
  /** The precedence of the root. */
  precedence: number;
}

const OPERAND_PRECEDENCE = 4;
/** `minLeft` and `minRight` are the lowest precedences that need no parentheses. */
const OPERATORS = [
  {symbol: '+', precedence: 1, minLeft: 1, minRight: 2},
  {symbol: '-', precedence: 1, minLeft: 1, minRight: 2},
  {symbol: '*', precedence: 2, minLeft: 2, minRight: 3},
  {symbol: '/', precedence: 2, minLeft: 2, minRight: 3},
  {symbol: '^', precedence: 3, minLeft: 4, minRight: 3},
];

const random = createRandom(1961);

function createCase(name: string, conversions: Conversion[]): TestCase {
  return {
    name,
    input: formatLines([
      conversions.length,
      ...conversions.map(([infix]) => infix),
    ]),
    expected: formatLines(conversions.map(([, postfix]) => postfix)),
  };
}

function createInvalidCase(name: string, expressions: string[]): TestCase {
  return createCase(
    name,
    expressions.map(infix => [infix, 'BRAK']),
  );
}

function formatOperand(
  {infix, precedence}: Expression,
  minPrecedence: number,
): string {
  return precedence < minPrecedence || random.boolean(0.05)
    ? `(${infix})`
    : infix;
}

/** Prints one random tree in both notations, so the reference parses nothing. */
function createRandomExpression(depth: number): Expression {
  if (depth === 0 || random.boolean(0.15)) {
    const operand = random.pick([
      'a',
      'x1',
      'Sum',
      String(random.integer(0, 999)),
    ]);
    return {infix: operand, postfix: operand, precedence: OPERAND_PRECEDENCE};
  }
  const {symbol, precedence, minLeft, minRight} = random.pick(OPERATORS);
  const left = createRandomExpression(depth - 1);
  const right = createRandomExpression(depth - 1);
  const parts = [
    formatOperand(left, minLeft),
    symbol,
    formatOperand(right, minRight),
  ];
  return {
    infix: parts.join(random.pick(['', ' '])),
    postfix: `${left.postfix} ${right.postfix} ${symbol}`,
    precedence,
  };
}

export default defineCases({
  input:
    'Liczba $q$, a pod nią $q$ wyrażeń, po jednym w wierszu (do $100\\,000$ znaków). Argument to ciąg cyfr i liter alfabetu angielskiego. Dozwolone są nawiasy okrągłe i dwuargumentowe operatory `+`, `-`, `*`, `/`, `^`. Spacje można pominąć.',
  output:
    'Dla każdego wyrażenia wiersz z tokenami w kolejności ONP albo `BRAK`, gdy ma ono błąd składni.',
  cases: [
    createCase('worked example', [
      ['9 - 4 * (1 + 3) ^ 2 / 8', '9 4 1 3 + 2 ^ * 8 / -'],
    ]),
    createCase('single operand in parentheses', [[' (( 42 )) ', '42']]),
    createCase('associativity', [
      ['a-b-c', 'a b - c -'],
      ['a/b*c', 'a b / c *'],
      ['a^b^c', 'a b c ^ ^'],
      ['(a^b)^c', 'a b ^ c ^'],
    ]),
    createCase('one token pops several operators', [
      ['9 - 4 * 2 + 1', '9 4 2 * - 1 +'],
      ['a * (b + c / d) - e', 'a b c d / + * e -'],
    ]),
    createInvalidCase('unbalanced parentheses', [
      'a + b)',
      '(a + b',
      'a)+(b',
      '(',
      ')',
    ]),
    createInvalidCase('missing or unexpected tokens', [
      '',
      '1 2 +',
      '1 2',
      '1+',
      '-1',
      '2*-3',
      '()',
      '2(3)',
      '(a)b',
      '(a+)',
      'a%b',
      'a+?',
    ]),
    createCase(
      'random trees',
      random
        .array(300, () => createRandomExpression(4))
        .map(({infix, postfix}) => [infix, postfix]),
    ),
    createCase('deep stack', [
      ['x^'.repeat(5_000) + 'y', 'x '.repeat(5_000) + 'y' + ' ^'.repeat(5_000)],
      [
        '('.repeat(5_000) + '0' + '-1)'.repeat(5_000),
        '0' + ' 1 -'.repeat(5_000),
      ],
    ]),
  ],
});
