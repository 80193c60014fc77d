import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** `value` is NaN when the expression has none. */
type Expression = [text: string, value: number];

const random = createRandom(1924);

function createCase(name: string, expressions: Expression[]): TestCase {
  return {
    name,
    input: formatLines([
      expressions.length,
      ...expressions.map(([text]) => text),
    ]),
    expected: formatLines(
      expressions.map(([, value]) =>
        Number.isNaN(value) ? 'BRAK' : value.toFixed(4),
      ),
    ),
  };
}

/** The reference value comes from the generated tree, not from its text. */
function createRandomExpression(depth: number): Expression {
  if (depth === 0 || random.boolean(0.15)) {
    const value = random.integer(-12, 12);
    return [String(value), value];
  }
  const [leftText, left] = createRandomExpression(depth - 1);
  const [rightText, right] = createRandomExpression(depth - 1);
  const operands = `${leftText} ${rightText}`;
  return random.pick<Expression>([
    [`${operands} +`, left + right],
    [`${operands} -`, left - right],
    [`${operands} *`, left * right],
    [`${operands} /`, right === 0 ? NaN : left / right],
  ]);
}

export default defineCases({
  input:
    'Liczba $q$, a pod nią $q$ wyrażeń w ONP, każde w wierszu o długości do $100\\,000$ znaków. Tokeny są oddzielone spacjami. Token to operator `+`, `-`, `*`, `/` albo liczba, która może mieć minus i kropkę dziesiętną. Liczby i wyniki działań nie przekraczają $10^{15}$ co do wartości bezwzględnej. Każde działanie zachowuje około 15 cyfr znaczących, więc powyżej $10^{10}$ cyfry po kropce mogą być niedokładne.',
  output:
    'Wartość każdego wyrażenia z czterema cyframi po kropce. `BRAK` oznacza złą liczbę argumentów lub dzielenie przez zero. Dzielnik jest liczony w typie `double`, więc zaokrąglenia mogą zdecydować o tym, czy wyjdzie równy zeru.',
  tolerance: 1e-4,
  cases: [
    createCase('worked example', [['20 2 - 3 / 1 4 + *', 30]]),
    createCase('operand order', [
      ['9 5 - 1 -', 3],
      ['9 5 1 - -', 5],
      ['7 2 /', 3.5],
      ['7 2 3 * - 4 +', 5],
    ]),
    createCase('token formats', [
      ['0', 0],
      ['-3', -3],
      ['-7 2 / 0.25 -', -3.75],
      ['  2   -3 - ', 5],
      ['3000000000 4 *', 12e9],
    ]),
    createCase('wrong operand count', [
      ['', NaN],
      ['+', NaN],
      ['3 + 4 5 *', NaN],
      ['1 2 3 +', NaN],
      ['1 2 + -', NaN],
    ]),
    createCase('division by zero in a subexpression', [['1 8 5 5 - / /', NaN]]),
    createCase(
      'random trees',
      random.array(300, () => createRandomExpression(3)),
    ),
    createCase('stack of 10000 numbers', [
      [
        random.array(10_000, index => index + 1).join(' ') + ' +'.repeat(9_999),
        (10_000 * 10_001) / 2,
      ],
    ]),
  ],
});
