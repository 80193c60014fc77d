import {defineCases, formatLines, type TestCase} from '@cases';

/** Stores every term, as a reference that is independent of the programs. */
function createCase(
  name: string,
  start: bigint,
  increment: bigint,
  modulus: bigint,
): TestCase {
  const visited = new Set<bigint>();
  let value = start;
  while (!visited.has(value)) {
    visited.add(value);
    value = (value * value + increment) % modulus;
  }
  const tailLength = [...visited].indexOf(value);
  return {
    name,
    input: `${start} ${increment} ${modulus}\n`,
    expected: formatLines([[tailLength, visited.size - tailLength]]),
  };
}

export default defineCases({
  input:
    'Liczby całkowite $x_0$, $c$ i $m$, gdzie $1 \\le m \\le 10^9$, a $x_0$ oraz $c$ leżą między $0$ a $m - 1$. Program bada ciąg o początku $x_0$ i funkcji $f(x) = (x^2 + c) \\bmod m$. Dla niektórych danych, na przykład `2 0 999999503`, cykl ma setki milionów wyrazów i obliczenia trwają długo.',
  output: 'Długość ogona $\\mu$ i długość cyklu $\\lambda$, oddzielone spacją.',
  cases: [
    createCase('worked example', 4n, 2n, 41n),
    createCase('modulus 1', 0n, 0n, 1n),
    createCase('empty tail', 0n, 1n, 10n),
    createCase('tail ends in a fixed point', 2n, 0n, 1024n),
    createCase('tail as long as the cycle', 2n, 1n, 1003n),
    createCase('tail much longer than the cycle', 2n, 1n, 1077n),
    createCase('largest square', 999_999_999n, 999_999_998n, 1_000_000_000n),
    createCase('long cycle', 123_456_789n, 987_654_321n, 999_999_893n),
  ],
});
