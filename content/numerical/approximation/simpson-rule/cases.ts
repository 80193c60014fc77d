import {defineCases, formatLines, type TestCase} from '@cases';

interface Input {
  a: number;
  b: number;
  pairCount: number;
}

function createCase(
  name: string,
  {a, b, pairCount}: Input,
  expected: number,
): TestCase {
  return {
    name,
    input: formatLines([[a, b, pairCount]]),
    expected: formatLines([expected.toFixed(9)]),
  };
}

export default defineCases({
  input:
    'Granice całkowania $a$ i $b$ oraz liczba par pasków $m \\ge 1$. Moduły granic nie przekraczają 100, a $m \\le 10^5$.',
  output:
    'Przybliżenie całki z funkcji $e^{-x^2}$ z dziewięcioma cyframi po kropce.',
  tolerance: 1e-9,
  cases: [
    // Expected values: scipy.integrate.simpson on the same nodes.
    createCase('worked example', {a: 0, b: 1, pairCount: 2}, 0.74685538),
    createCase('single parabola', {a: 0, b: 1, pairCount: 1}, 0.747180429),
    createCase(
      'reversed limits',
      {a: 2.5, b: -0.75, pairCount: 3},
      -1.517906002,
    ),
    createCase(
      'undersampled peak',
      {a: -100, b: 100, pairCount: 5},
      26.666666667,
    ),
    // Expected values: the exact integrals, from Python's math.erf.
    createCase('zero-length interval', {a: 0.5, b: 0.5, pairCount: 4}, 0),
    createCase(
      'negative limits',
      {a: -3, b: -0.5, pairCount: 500},
      0.424926342,
    ),
    createCase('many pairs', {a: -10, b: 10, pairCount: 50000}, 1.772453851),
  ],
});
