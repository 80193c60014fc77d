import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MIN_EPSILON = 1e-15;

function createCase(name: string, values: number[]): TestCase {
  return {
    name,
    input: formatLines([[values.length, MIN_EPSILON], values]),
    expected: formatLines(
      values.map(a => (a < 0 ? 'BRAK' : Math.sqrt(a).toFixed(10))),
    ),
  };
}

const random = createRandom(6);

export default defineCases({
  input:
    'Liczba pierwiastków do obliczenia $n$ i dokładność względna $\\varepsilon \\ge 10^{-15}$, a potem $n$ liczb rzeczywistych nie większych niż $10^{30}$. Dziesięć cyfr po kropce jest wiarygodnych dla liczb do $10^8$ i $\\varepsilon = 10^{-15}$, a dla większych liczb około 15 cyfr znaczących.',
  output:
    'W osobnych wierszach przybliżenia pierwiastków z dziesięcioma cyframi po kropce, a dla liczb ujemnych `BRAK`.',
  tolerance: 1e-10,
  cases: [
    {
      name: 'worked example',
      input: '1 0.001\n10\n',
      expected: '3.1624556228\n',
    },
    // The sides are 1 × 0.25, then 0.625 × 0.4, then 0.5125 × 0.4878….
    {
      name: 'epsilon is relative',
      input: '1 0.3\n0.25\n',
      expected: '0.5125000000\n',
    },
    createCase('zero, one and negative numbers', [0, 1, -4, -1e-9]),
    createCase('perfect squares', [4, 9, 144, 65536, 999999 ** 2]),
    createCase('numbers below one', [0.999999, 0.5, 0.01, 1e-12, 1e-300]),
    createCase('large numbers', [1e12, 2e20, 1e30]),
    createCase(
      'random magnitudes',
      random.array(500, () => 10 ** random.real(-12, 18)),
    ),
  ],
});
