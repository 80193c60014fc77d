import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {ORDERS, RECIPES, type Matrix} from './algorithm';

const MAX_VALUE = 1e6;
const random = createRandom(1);

function createRandomMatrix(rowCount: number, columnCount: number): Matrix {
  return random.array(rowCount, () =>
    random.integers(columnCount, -MAX_VALUE, MAX_VALUE),
  );
}

/** Sums the outer products of column k of `a` and row k of `b`, exactly. */
function sumOuterProducts(a: Matrix, b: Matrix): bigint[][] {
  return b
    .map((bRow, k) =>
      a.map(aRow => bRow.map(value => BigInt(aRow[k]) * BigInt(value))),
    )
    .reduce((sum, outerProduct) =>
      sum.map((row, i) => row.map((value, j) => value + outerProduct[i][j])),
    );
}

function createCase(
  name: string,
  a: Matrix,
  b: Matrix,
  product: Matrix | bigint[][] = sumOuterProducts(a, b),
): TestCase {
  return {
    name,
    input: formatLines([[a.length, b.length, b[0].length], ...a, ...b]),
    expected: formatLines(product),
  };
}

export default defineCases({
  input:
    'Wymiary $n$, $m$ i $p$ (od 1 do 500), a potem wierszami macierze $A$ i $B$. Elementy są całkowite, od $-10^6$ do $10^6$.',
  output: 'Iloczyn $AB$: $n$ wierszy po $p$ liczb.',
  cases: [
    createCase('worked example', ORDERS, RECIPES, [
      [30, 12],
      [29, 6],
    ]),
    createCase('single entry', [[-7]], [[6]], [[-42]]),
    createCase('column times row', [[1], [0], [-3]], [[4, -5, 6, 0]]),
    createCase(
      'zero product',
      [
        [1, 2],
        [2, 4],
      ],
      [
        [2, -6],
        [-1, 3],
      ],
    ),
    createCase(
      'largest sum',
      [Array.from({length: 500}, () => MAX_VALUE)],
      Array.from({length: 500}, () => [MAX_VALUE, -MAX_VALUE]),
    ),
    createCase(
      'three different dimensions',
      createRandomMatrix(50, 70),
      createRandomMatrix(70, 60),
    ),
  ],
});
