import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

function createCase(name: string, values: number[]): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([values.toSorted((a, b) => a - b)]),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$, a po niej $n$ liczb całkowitych od $-10^9$ do $10^9$. Największa i najmniejsza różnią się najwyżej o $10^6$.',
  output: 'Te same liczby w kolejności niemalejącej, w jednym wierszu.',
  cases: [
    createCase('worked example', [2, -1, 0, 2, -1, 3, 2, 0]),
    createCase('empty array', []),
    createCase('one element', [7]),
    createCase('all equal', [-500, -500, -500, -500]),
    createCase('near the lower limit', random.integers(50, -1e9, -1e9 + 20)),
    createCase('near the upper limit', random.integers(50, 1e9 - 20, 1e9)),
    createCase('widest range', [500_000, 0, -500_000, -1, 500_000]),
    createCase('20,000 random values', random.integers(20_000, -1000, 1000)),
  ],
});
