import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Operands = [base: bigint, exponent: bigint, modulus: bigint];

const LIMIT = 2_000_000_000n;

const random = createRandom(1);

function computeByBruteForce([base, exponent, modulus]: Operands): bigint {
  return ((base ** exponent % modulus) + modulus) % modulus;
}

function createCase(
  name: string,
  operands: Operands,
  expected = computeByBruteForce(operands),
): TestCase {
  return {
    name,
    input: formatLines([operands]),
    expected: formatLines([expected]),
  };
}

export default defineCases({
  input:
    'Trzy liczby całkowite: podstawa $a$ od $-2 \\cdot 10^9$ do $2 \\cdot 10^9$, wykładnik $b$ od 0 do $10^{18}$ i moduł $m$ od 1 do $2 \\cdot 10^9$.',
  output: 'Nieujemna reszta $a^b \\bmod m$.',
  cases: [
    createCase('worked example', [7n, 45n, 1000n]),
    createCase('zero exponent modulo 1', [5n, 0n, 1n]),
    createCase('zero base and exponent', [0n, 0n, 7n]),
    createCase('base divisible by the modulus', [LIMIT, 3n, 1000n]),
    createCase('negative base', [-LIMIT, 7n, 13n]),
    createCase('random operands', [
      random.bigInteger(LIMIT / 2n, LIMIT),
      random.bigInteger(1000n, 5000n),
      random.bigInteger(LIMIT / 2n, LIMIT),
    ]),
    // These two expected values come from Python's built-in pow.
    createCase(
      'largest exponent',
      [LIMIT - 1n, 10n ** 18n, 1999999973n],
      623981025n,
    ),
    createCase(
      'exponent that a double cannot represent',
      [123456789n, 2n ** 59n - 1n, LIMIT],
      466733629n,
    ),
  ],
});
