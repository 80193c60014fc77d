import {defineCases, formatLines, type TestCase} from '@cases';

/** Evaluates Binet's formula exactly, on numbers of the form x + y·√5. */
function evaluateBinetFormula(n: number): bigint {
  let [x, y] = [1n, 0n];
  for (let exponent = 0; exponent < n; exponent++) {
    [x, y] = [x + 5n * y, x + y];
  }
  // (1 + √5)^n − (1 − √5)^n = 2y·√5.
  return (2n * y) / 2n ** BigInt(n);
}

function createCase(name: string, n: number): TestCase {
  const term = evaluateBinetFormula(n);
  return {name, input: formatLines([n]), expected: formatLines([term, term])};
}

export default defineCases({
  input: 'Numer wyrazu $n$, od 0 do 92.',
  output:
    'Wyraz $F_n$ obliczony pętlą, a w drugim wierszu rekurencją ze spamiętywaniem.',
  cases: [
    createCase('worked example', 6),
    createCase('zero', 0),
    createCase('one', 1),
    createCase('single addition', 2),
    createCase('first term above 2^31', 47),
    createCase('first term above 2^53', 79),
    createCase('last term below 2^63', 92),
  ],
});
