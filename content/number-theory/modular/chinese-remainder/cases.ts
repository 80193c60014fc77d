import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Congruence = [remainder: bigint, modulus: bigint];

const random = createRandom(1);

function createCase(
  name: string,
  system: Congruence[],
  solution: Congruence | null,
): TestCase {
  return {
    name,
    input: formatLines([system.length, ...system]),
    expected: formatLines([solution ?? 'BRAK']),
  };
}

function computeGcd(a: bigint, b: bigint): bigint {
  return b === 0n ? a : computeGcd(b, a % b);
}

/** Picks the solution first, and derives the remainders from it. */
function createSolvableCase(name: string, moduli: bigint[]): TestCase {
  const period = moduli.reduce((a, b) => (a * b) / computeGcd(a, b));
  const solution = random.bigInteger(period / 2n, period - 1n);
  return createCase(
    name,
    moduli.map(modulus => [solution % modulus, modulus]),
    [solution, period],
  );
}

/** A divisor of 30030^4, which bounds the period of any such system. */
function createSmoothModulus(): bigint {
  return random
    .shuffle([2n, 3n, 5n, 7n, 11n, 13n])
    .slice(0, 2)
    .reduce(
      (product, prime) => product * prime ** random.bigInteger(0n, 4n),
      1n,
    );
}

export default defineCases({
  input:
    'Liczba $n$, a po niej $n$ par: liczba całkowita $a_i$ ($|a_i| \\le 10^{18}$) i moduł $m_i$ od 1 do $2 \\cdot 10^9$. NWW modułów nie przekracza $4 \\cdot 10^{18}$.',
  output:
    'Najmniejsze nieujemne rozwiązanie $x$ i okres $M$ albo `BRAK`, gdy układ jest sprzeczny.',
  cases: [
    createCase(
      'worked example',
      [
        [3n, 4n],
        [1n, 5n],
        [3n, 6n],
      ],
      [51n, 60n],
    ),
    createCase(
      'contradiction',
      [
        [3n, 4n],
        [1n, 5n],
        [2n, 6n],
      ],
      null,
    ),
    createCase('empty system', [], [0n, 1n]),
    createCase(
      'zero solution',
      [
        [0n, 1n],
        [-12n, 6n],
        [8n, 4n],
      ],
      [0n, 12n],
    ),
    createCase(
      'remainders outside the residue range',
      [
        [-(10n ** 18n), 999999999n],
        [10n ** 18n - 1n, 10n ** 9n],
      ],
      [999999998999999999n, 999999999000000000n],
    ),
    createSolvableCase('primes above 10^9', [1000000007n, 1000000009n]),
    createSolvableCase('largest moduli', [2000000000n, 1999999973n]),
    createSolvableCase(
      'many moduli with shared factors',
      random.array(1000, createSmoothModulus),
    ),
  ],
});
