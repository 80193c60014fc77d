import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

function createCase(name: string, values: bigint[], lcm: bigint): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([lcm]),
  };
}

/** Extends the result by trying its consecutive multiples, with no GCD. */
function findLcmByBruteForce(values: bigint[]): bigint {
  let lcm = 1n;
  for (const value of values) {
    let multiple = lcm;
    while (multiple % value !== 0n) {
      multiple += lcm;
    }
    lcm = multiple;
  }
  return lcm;
}

const random = createRandom(1);
// The LCM of 1 to 42 fits a signed 64-bit integer; that of 1 to 43 does not.
const randomValues = random.array(2000, () => random.bigInteger(1n, 42n));

export default defineCases({
  input:
    'Liczba $n$, a po niej $n$ liczb całkowitych. NWW tych z nich, które są różne od zera, nie może przekraczać $10^{18}$.',
  output:
    'NWW wszystkich liczb. Jeśli jest wśród nich zero, wynikiem jest `0`, a dla $n = 0$ wynikiem jest `1`.',
  cases: [
    createCase('worked example', [12n, 18n, 20n, 45n], 180n),
    createCase('no numbers', [], 1n),
    createCase('one negative number', [-7n], 7n),
    createCase('mixed signs', [-6n, 10n, -15n], 30n),
    createCase('repeated zero', [5n, 0n, 0n, 3n], 0n),
    createCase(
      'product overflows 64 bits',
      [5n * 10n ** 17n, 2n * 10n ** 17n],
      10n ** 18n,
    ),
    createCase(
      'large coprime pair',
      [999999999n, 1000000000n],
      999999999000000000n,
    ),
    createCase(
      'random numbers',
      randomValues,
      findLcmByBruteForce(randomValues),
    ),
  ],
});
