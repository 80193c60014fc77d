import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

interface Product {
  cost: number;
  expression: string;
}

const random = createRandom(1);

/** Every parenthesization of matrices i..j, the leftmost splits first. */
function listProducts(dimensions: number[], i: number, j: number): Product[] {
  if (i === j) {
    return [{cost: 0, expression: `A${i}`}];
  }
  const products: Product[] = [];
  for (let k = i; k < j; k++) {
    const lastCost = dimensions[i] * dimensions[k + 1] * dimensions[j + 1];
    const rightProducts = listProducts(dimensions, k + 1, j);
    for (const left of listProducts(dimensions, i, k)) {
      for (const right of rightProducts) {
        products.push({
          cost: left.cost + right.cost + lastCost,
          expression: `(${left.expression} ${right.expression})`,
        });
      }
    }
  }
  return products;
}

function createCase(name: string, dimensions: number[]): TestCase {
  const n = dimensions.length - 1;
  const {cost, expression} = listProducts(dimensions, 0, n - 1).reduce(
    (best, product) => (product.cost < best.cost ? product : best),
  );
  return {
    name,
    input: formatLines([n, dimensions]),
    expected: formatLines([cost, expression]),
  };
}

/** With strictly increasing dimensions, only left-to-right order is optimal. */
function createIncreasingCase(n: number): TestCase {
  const dimensions = random.array(n + 1, i => 80 * i + random.integer(1, 80));
  let cost = 0;
  let expression = 'A0';
  for (let i = 1; i < n; i++) {
    cost += dimensions[0] * dimensions[i] * dimensions[i + 1];
    expression = `(${expression} A${i})`;
  }
  return {
    name: `${n} matrices with increasing dimensions`,
    input: formatLines([n, dimensions]),
    expected: formatLines([cost, expression]),
  };
}

export default defineCases({
  input:
    'Liczba macierzy $n$ od $1$ do $500$, a po niej $n + 1$ wymiarów $d_0, \\dots, d_n$, każdy od $1$ do $10\\,000$.',
  output:
    'W pierwszym wierszu najmniejsza liczba mnożeń. W drugim iloczyn macierzy `A0`, `A1`, …, w którym każde mnożenie ma własną parę nawiasów. Spośród równie dobrych cięć programy wybierają pierwsze od lewej.',
  cases: [
    createCase('worked example', [8, 5, 2, 3, 6, 4]),
    createCase('one matrix', [7, 3]),
    createCase('two matrices', [1, 1, 1]),
    createCase('two matrices and a vector', [1000, 1000, 1000, 1]),
    createCase('tied costs beyond 32 bits', [1e4, 1e4, 1e4, 1e4, 1e4, 1e4]),
    createCase('small random dimensions', random.integers(11, 1, 4)),
    createCase('large random dimensions', random.integers(11, 3000, 10_000)),
    createIncreasingCase(120),
  ],
});
