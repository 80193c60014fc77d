import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

interface Scheme {
  p: number;
  n: number;
  /** From the constant term, which is the secret. */
  coefficients: number[];
}

const WORKED_EXAMPLE: Scheme = {p: 13, n: 5, coefficients: [9, 4, 7]};
const LARGEST_PRIME = 2 ** 31 - 1;
const random = createRandom(1);

/** Sums the exact terms, and reduces only the total. */
function computeShare({p, coefficients}: Scheme, x: number): bigint {
  const terms = coefficients.map(
    (coefficient, degree) => BigInt(coefficient) * BigInt(x) ** BigInt(degree),
  );
  return terms.reduce((sum, term) => sum + term) % BigInt(p);
}

function listParticipants(count: number): number[] {
  return Array.from({length: count}, (_, index) => index + 1);
}

function createCase(
  name: string,
  scheme: Scheme,
  participants: number[],
  expectedSecret = scheme.coefficients[0],
): TestCase {
  const {p, n, coefficients} = scheme;
  return {
    name,
    input: formatLines([
      [p, n, coefficients.length],
      coefficients,
      participants.length,
      ...participants.map(x => [x, computeShare(scheme, x)]),
    ]),
    expected: formatLines([
      listParticipants(n).map(x => computeShare(scheme, x)),
      expectedSecret,
    ]),
  };
}

export default defineCases({
  input:
    'Liczba pierwsza $p < 2^{31}$, liczba osób $n < p$ i próg $k$, a po nich $k$ reszt: sekret oraz $a_1, \\ldots, a_{k-1}$. Dalej liczba zebranych udziałów i same udziały jako pary $x$, $y$ o różnych numerach $x$ od 1 do $n$ i wartościach $y$ od 0 do $p - 1$.',
  output:
    'W pierwszym wierszu wartości udziałów osób od 1 do $n$, w drugim liczba odtworzona z zebranych udziałów.',
  cases: [
    createCase('worked example', WORKED_EXAMPLE, [1, 3, 4]),
    createCase('fractional weights', WORKED_EXAMPLE, [5, 2, 4]),
    createCase('above the threshold', WORKED_EXAMPLE, [4, 1, 5, 2]),
    // The shares (1, 7) and (3, 6) lie on the line 1 + 6x modulo 13.
    createCase('below the threshold', WORKED_EXAMPLE, [1, 3], 1),
    createCase('smallest field', {p: 2, n: 1, coefficients: [1]}, [1]),
    createCase(
      'zero secret and leading coefficient',
      {p: 7, n: 6, coefficients: [0, 6, 3, 0]},
      [6, 1, 5, 3],
    ),
    createCase(
      'largest modulus',
      {
        p: LARGEST_PRIME,
        n: 200,
        coefficients: random.integers(120, 0, LARGEST_PRIME - 1),
      },
      random.shuffle(listParticipants(200)).slice(0, 120),
    ),
  ],
});
