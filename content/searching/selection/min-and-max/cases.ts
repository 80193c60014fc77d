import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

function createCase(name: string, values: number[]): TestCase {
  const extremes = [Math.min(...values), Math.max(...values)];
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([extremes, extremes]),
  };
}

export default defineCases({
  input:
    'Długość tablicy $n \\ge 1$, a po niej $n$ liczb całkowitych od $-10^9$ do $10^9$.',
  output:
    'Minimum i maksimum: w pierwszym wierszu z metody par, w drugim z wersji rekurencyjnej.',
  cases: [
    createCase('worked example', [23, 17, 12, 29, 34, 20, 9, 26]),
    createCase('one element', [-4]),
    createCase('two elements at the value limits', [1e9, -1e9]),
    createCase('negative values, maximum first', [-1, -8, -3, -9, -5]),
    createCase('last pair updates both extremes', [5, 4, 6, 3, 7, 9, 1]),
    createCase('extremes in the first pair', [2, 8, 5, 4, 3, 7]),
    createCase('all equal', [6, 6, 6, 6]),
    createCase('20,001 random values', random.integers(20_001, -1e9, 1e9)),
  ],
});
