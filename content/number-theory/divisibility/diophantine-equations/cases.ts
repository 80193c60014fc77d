import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Equation = [a: number, b: number, c: number];

const random = createRandom(1);

/** Tries consecutive values of x, with no GCD. */
function solveByBruteForce([a, b, c]: Equation): number[] | string {
  const solutions: {x: number; y: number}[] = [];
  // The range holds every non-negative solution, and two periods of x.
  for (let x = 0; x <= Math.max(c, 2 * b); x++) {
    if ((c - a * x) % b === 0) {
      solutions.push({x, y: (c - a * x) / b});
    }
  }
  if (solutions.length === 0) {
    return 'BRAK';
  }
  const [first, second] = solutions;
  const count = solutions.filter(({y}) => y >= 0).length;
  return [first.x, first.y, second.x - first.x, first.y - second.y, count];
}

function createCase(name: string, ...equations: Equation[]): TestCase {
  return {
    name,
    input: formatLines([equations.length, ...equations]),
    expected: formatLines(equations.map(solveByBruteForce)),
  };
}

function createRandomEquation(): Equation {
  return [
    random.integer(1, 60),
    random.integer(1, 60),
    random.integer(-200, 2000),
  ];
}

export default defineCases({
  input:
    'Liczba równań, a potem dla każdego liczby całkowite $a$, $b$, $c$, przy czym $1 \\le a, b \\le 10^9$ oraz $|c| \\le 10^{18}$.',
  output:
    'Dla każdego równania wiersz z pięcioma liczbami: rozwiązaniem $x$, $y$ o najmniejszym nieujemnym $x$, krokami $B$, $A$ i liczbą $k$ rozwiązań nieujemnych. Gdy nie ma rozwiązań całkowitych, wiersz zawiera słowo `BRAK`.',
  cases: [
    createCase('worked example', [14, 10, 206], [14, 10, 205], [14, 10, 46]),
    createCase('zero right side', [14, 10, 0], [1, 1, 0]),
    createCase('negative right side', [14, 10, -206], [14, 10, -3], [3, 1, -1]),
    createCase(
      'one coefficient divides the other',
      [6, 6, 18],
      [3, 12, 27],
      [12, 3, 27],
    ),
    createCase(
      'around the Frobenius number',
      [7, 5, 22],
      [7, 5, 23],
      [7, 5, 24],
    ),
    {
      // The expected output was computed with Python's pow(a, -1, b).
      name: '64-bit values',
      input: formatLines([
        3,
        '1 1 1000000000000000000',
        '999999937 618033989 1000000000000000000',
        '618033989 999999937 -1000000000000000000',
      ]),
      expected: formatLines([
        '0 1000000000000000000 1 1 1000000000000000001',
        '18158066 1588653622 618033989 999999937 2',
        '411346252 -1254226044 999999937 618033989 0',
      ]),
    },
    createCase('random equations', ...random.array(1000, createRandomEquation)),
  ],
});
