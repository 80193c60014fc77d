import {defineCases, formatLines, type TestCase} from '@cases';

function computeFactorial(n: number): bigint {
  return n === 0 ? 1n : BigInt(n) * computeFactorial(n - 1);
}

function evaluateClosedForm(n: number): bigint {
  return (
    computeFactorial(2 * n) / (computeFactorial(n) * computeFactorial(n + 1))
  );
}

function createCase(name: string, n: number): TestCase {
  const terms = Array.from({length: n + 1}, (_, i) => evaluateClosedForm(i));
  return {name, input: formatLines([n]), expected: formatLines([terms])};
}

export default defineCases({
  input: 'Liczba par nawiasów $n$, od 0 do 35.',
  output: 'Liczby Catalana od $C_0$ do $C_n$ w jednym wierszu.',
  cases: [
    createCase('worked example', 4),
    createCase('no brackets', 0),
    createCase('one pair', 1),
    createCase('first term above 2^31', 20),
    createCase('first term above 2^53', 31),
    createCase('last term below 2^63', 35),
  ],
});
