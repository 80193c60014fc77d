import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** The interpolant of `f` at `nodes` must equal `f` within the tolerance. */
function createCase(
  name: string,
  f: (x: number) => number,
  nodes: number[],
  queries: number[],
): TestCase {
  return {
    name,
    input: formatLines([
      [nodes.length, queries.length],
      ...nodes.map(x => [x, f(x)]),
      queries,
    ]),
    expected: formatLines(queries.map(t => f(t).toFixed(6))),
  };
}

const CHEBYSHEV_NODE_COUNT = 60;
const chebyshevNodes = Array.from({length: CHEBYSHEV_NODE_COUNT}, (_, i) =>
  Math.cos(((2 * i + 1) * Math.PI) / (2 * CHEBYSHEV_NODE_COUNT)),
);

export default defineCases({
  input:
    'Liczba punktów $n \\ge 1$ i liczba argumentów $q$, potem $n$ par $x_i$, $y_i$, a na końcu $q$ argumentów. Wszystkie cyfry wyniku są wiarygodne dla $n \\le 10$ równoodległych węzłów, argumentów między nimi i danych o modułach do 100 z dwiema cyframi po kropce.',
  output:
    'Wartości wielomianu z sześcioma cyframi po kropce, po jednej w wierszu, albo słowo `BRAK`, gdy któryś węzeł się powtarza.',
  tolerance: 1e-6,
  cases: [
    {
      name: 'worked example',
      input: formatLines(['4 1', '0 1', '1 4', '3 5', '4 2', '2']),
      expected: formatLines(['5.500000']),
    },
    createCase('single node', () => -2.5, [3], [3, 0, -100]),
    createCase('extrapolated line', x => x - 1, [0, 2, 5], [7.5]),
    createCase(
      'unsorted nodes of a quartic',
      x => x ** 4 - 3 * x ** 2 + 0.5 * x - 7,
      [2, -1.5, 0, 4.25, -3],
      [-3, 0, 4.25, 1, -0.75, 10],
    ),
    createCase('no queries', x => x, [1, 2], []),
    {
      name: 'duplicate node',
      input: formatLines(['3 2', '1 2', '3 4', '1.0 5', '0 2']),
      expected: formatLines(['BRAK']),
    },
    {
      name: 'zero and negative zero are one node',
      input: formatLines(['2 2', '0 1', '-0.0 2', '1 2']),
      expected: formatLines(['BRAK']),
    },
    createCase(
      'sine at Chebyshev nodes',
      x => Math.sin(5 * x),
      chebyshevNodes,
      createRandom(1)
        .integers(50, -1000, 1000)
        .map(value => value / 1000),
    ),
  ],
});
