import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MAX_COEFFICIENT = 10000;
const random = createRandom(1965);

function multiplyByDefinition(a: number[], b: number[]): number[] {
  const product = Array<number>(a.length + b.length - 1).fill(0);
  for (let i = 0; i < a.length; i++) {
    for (let j = 0; j < b.length; j++) {
      product[i + j] += a[i] * b[j];
    }
  }
  return product;
}

function createCase(name: string, a: number[], b: number[]): TestCase {
  return {
    name,
    input: formatLines([[a.length, b.length], a, b]),
    expected: formatLines([multiplyByDefinition(a, b)]),
  };
}

function createRandomPolynomial(length: number): number[] {
  return random.integers(length, -MAX_COEFFICIENT, MAX_COEFFICIENT);
}

export default defineCases({
  input:
    'Liczby współczynników dwóch wielomianów, od 1 do $10^5$. Potem współczynniki pierwszego i drugiego, począwszy od wyrazu wolnego: liczby całkowite od $-10^4$ do $10^4$.',
  output:
    'Współczynniki iloczynu w jednym wierszu, począwszy od wyrazu wolnego.',
  cases: [
    createCase('worked example', [1, 2, 3], [4, 5]),
    createCase('two constants', [-7], [6]),
    createCase('zero polynomial', [0], [3, -1, 4]),
    createCase('product longer than a power of two', [1, 0, 1], [1, 0, 1]),
    createCase('cancelling coefficients', [-1, 1], [1, 1, 1, 1, 1, 1, 1]),
    createCase(
      '64-bit totals',
      Array<number>(200).fill(MAX_COEFFICIENT),
      Array<number>(300).fill(-MAX_COEFFICIENT),
    ),
    createCase(
      'random',
      createRandomPolynomial(2000),
      createRandomPolynomial(1500),
    ),
  ],
});
