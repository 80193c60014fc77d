import {defineCases, formatLines, type TestCase} from '@cases';

function createCase(name: string, n: number, factorial: bigint): TestCase {
  return {
    name,
    input: formatLines([n]),
    expected: formatLines([factorial, factorial]),
  };
}

export default defineCases({
  input:
    'Liczba całkowita $n$ od 0 do 20. Większe silnie nie mieszczą się w 64 bitach.',
  output:
    'Wartość $n!$ obliczona pętlą, a w drugim wierszu ta sama wartość obliczona rekurencyjnie.',
  // The expected values come from Python's math.factorial.
  cases: [
    createCase('worked example', 5, 120n),
    createCase('empty product', 0, 1n),
    createCase('one', 1, 1n),
    createCase('largest 32-bit result', 12, 479001600n),
    createCase('first result above 2^32', 13, 6227020800n),
    createCase('largest 64-bit result', 20, 2432902008176640000n),
  ],
});
