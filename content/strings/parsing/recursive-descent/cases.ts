import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Query = [text: string, answer: number];

interface Expression {
  text: string;
  value: number;
  /** Of the root: 1 for a sum, 2 for a product, 3 for a factor. */
  precedence: number;
}

const random = createRandom(31);

function formatInput(queries: Query[]): string {
  return formatLines([queries.length, ...queries.map(([text]) => text)]);
}

function createValueCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatInput(queries),
    expected: formatLines(queries.map(([, value]) => value.toFixed(4))),
  };
}

function createErrorCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatInput(queries),
    expected: formatLines(queries.map(([, index]) => `BRAK ${index}`)),
  };
}

function formatOperand(
  {text, precedence}: Expression,
  minPrecedence: number,
): string {
  return precedence < minPrecedence ? `(${text})` : text;
}

/** Evaluates a random tree while printing it, so the reference parses nothing. */
function createRandomExpression(depth: number): Expression {
  if (depth === 0) {
    const literal = random.integer(0, 12);
    return {text: String(literal), value: literal, precedence: 3};
  }
  const left = createRandomExpression(depth - 1);
  if (random.boolean(0.15)) {
    return {
      text: `-${formatOperand(left, 3)}`,
      value: -left.value,
      precedence: 3,
    };
  }
  const right = createRandomExpression(depth - 1);
  const operations = [
    {symbol: '+', value: left.value + right.value, precedence: 1},
    {symbol: '-', value: left.value - right.value, precedence: 1},
    {symbol: '*', value: left.value * right.value, precedence: 2},
    {symbol: '/', value: left.value / right.value, precedence: 2},
  ].filter(operation => Number.isFinite(operation.value));
  const {symbol, value, precedence} = random.pick(operations);
  const parts = [
    formatOperand(left, precedence),
    symbol,
    formatOperand(right, precedence + 1),
  ];
  return {text: parts.join(random.pick(['', ' '])), value, precedence};
}

export default defineCases({
  input:
    'Liczba $q$, a pod nią $q$ wierszy po najwyżej $100\\,000$ znaków. Wyrażenie składa się z liczb naturalnych, znaków `+`, `-`, `*`, `/`, nawiasów okrągłych i spacji. Nawiasy i jednoargumentowe minusy tworzą najwyżej 200 poziomów. Liczby i wyniki działań nie przekraczają $10^{15}$ co do wartości bezwzględnej. Każde działanie zachowuje około 15 cyfr znaczących, więc powyżej $10^{10}$ cyfry po kropce mogą być niedokładne.',
  output:
    'Dla każdego wiersza wartość z czterema cyframi po kropce albo słowo `BRAK` i liczony od 0 indeks błędu. Urwane wyrażenie ma błąd tuż za ostatnim znakiem, a dzielenie przez zero – na swoim ukośniku. Dzielnik jest liczony w typie `double`, więc zaokrąglenia mogą zdecydować o tym, czy wyjdzie równy zeru.',
  tolerance: 1e-4,
  cases: [
    {
      name: 'worked example',
      input: '2\n20-2*(3+4)-1\n2*(3+)\n',
      expected: '5.0000\nBRAK 5\n',
    },
    createValueCase('precedence and associativity', [
      ['8-3-2', 3],
      ['36/6/4', 1.5],
      ['8/4*2', 4],
      ['2+3*4', 14],
      ['1+3000000000*4', 12_000_000_001],
    ]),
    createValueCase('unary minus', [
      ['5--3', 8],
      ['---7', -7],
      ['-2+5', 3],
      [' - ( 1 + 2 ) * -4 ', 12],
    ]),
    createErrorCase('syntax errors', [
      ['', 0],
      ['+1', 0],
      ['1+', 2],
      ['1 +  ', 5],
      ['(1+2', 4],
      ['2+3)*4', 3],
      ['2(3+4)', 1],
      ['1  2', 3],
      ['()', 1],
      ['2**3', 2],
      ['4*x', 2],
    ]),
    createErrorCase('division by zero', [
      ['1/0', 1],
      ['6/3 / (2-2)', 4],
      ['1/(5/-0)', 4],
    ]),
    createValueCase(
      'random trees',
      random
        .array(300, () => createRandomExpression(3))
        .map(({text, value}) => [text, value]),
    ),
    createValueCase('200 levels of nesting', [
      ['(1+'.repeat(200) + '0' + ')'.repeat(200), 200],
    ]),
    createValueCase('long chain of terms', [
      ['0' + '-2*3'.repeat(6_000), -36_000],
    ]),
  ],
});
