import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(3);

function evaluateByPowers(coefficients: number[], x: number): bigint {
  const degree = coefficients.length - 1;
  return coefficients
    .map((value, index) => BigInt(value) * BigInt(x) ** BigInt(degree - index))
    .reduce((sum, term) => sum + term, 0n);
}

function createCase(name: string, coefficients: number[], x: number): TestCase {
  const degree = coefficients.length - 1;
  const value = evaluateByPowers(coefficients, x);
  const quotient = Array.from({length: degree}, (_, index) =>
    evaluateByPowers(coefficients.slice(0, index + 1), x),
  );
  return {
    name,
    input: formatLines([degree, coefficients, x]),
    expected: formatLines([value, value, quotient]),
  };
}

export default defineCases({
  input:
    'Stopień $n$ od 0 do 500, potem $n + 1$ całkowitych współczynników od najwyższej potęgi, a na końcu liczba całkowita $c$. Wyniki pośrednie muszą mieścić się w 64 bitach ze znakiem.',
  output:
    'Wartość $W(c)$ obliczona iteracyjnie, pod nią ta sama wartość obliczona rekurencyjnie, a w trzecim wierszu $n$ współczynników ilorazu z dzielenia przez $x - c$.',
  cases: [
    createCase('worked example', [2, -5, 0, 4, -7], 3),
    createCase('constant polynomial', [-8], 5),
    createCase('negative root', [1, 0, -7, 6], -3),
    createCase('evaluation at zero', [-4, 0, 9, 11], 0),
    createCase('value above 2^53', [7, -3, 5, 1], -999_998),
    createCase('random degree 20', random.integers(21, -99, 99), 5),
    createCase('maximum degree', random.integers(501, -1e9, 1e9), -1),
  ],
});
