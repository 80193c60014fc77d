import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type PrivateKeys = [a: bigint, b: bigint];

const LARGE_SAFE_PRIME = 2999999543n;
const random = createRandom(1);

/** Multiplies repeatedly, after reducing `exponent` by Fermat's theorem. */
function computePowerNaively(g: bigint, exponent: bigint, p: bigint): bigint {
  let power = 1n;
  for (let count = exponent % (p - 1n); count > 0n; count--) {
    power = (power * g) % p;
  }
  return power;
}

function createCase(
  name: string,
  {p, g}: {p: bigint; g: bigint},
  exchanges: PrivateKeys[],
): TestCase {
  const rows = exchanges.map(([a, b]) => {
    const publicKeys = [a, b].map(key => computePowerNaively(g, key, p));
    const secret = computePowerNaively(g, a * b, p);
    const isRejected = publicKeys.some(key => key === 1n || key === p - 1n);
    return isRejected ? 'BRAK' : [...publicKeys, secret, secret];
  });
  return {
    name,
    input: formatLines([[p, g], exchanges.length, ...exchanges]),
    expected: formatLines(rows),
  };
}

/** A key up to 10^18 whose residue modulo p - 1 suits brute force. */
function createLargeKey(): bigint {
  const periodCount = random.bigInteger(1n, 333000000n);
  return periodCount * (LARGE_SAFE_PRIME - 1n) + random.bigInteger(1n, 60n);
}

export default defineCases({
  input:
    'Liczba pierwsza $p$ od 5 do $3 \\cdot 10^9$, podstawa $g$ od 2 do $p - 2$ i liczba wymian. Dla każdej wymiany klucze prywatne $a$ i $b$ od 1 do $10^{18}$.',
  output:
    'Po jednym wierszu na wymianę: klucze publiczne $A$ i $B$, sekret Alicji i sekret Bartka albo `BRAK`, gdy któraś strona odrzuci odebrany klucz.',
  cases: [
    createCase('worked example', {p: 47n, g: 5n}, [[12n, 29n]]),
    createCase('public key p - 1', {p: 47n, g: 5n}, [[23n, 29n]]),
    createCase('public key 1', {p: 47n, g: 5n}, [[12n, 46n]]),
    createCase('smallest group', {p: 5n, g: 2n}, [
      [1n, 1n],
      [1n, 3n],
      [2n, 4n],
      [3n, 3n],
    ]),
    createCase(
      'base of a prime-order subgroup',
      {p: 83n, g: 4n},
      random.array<PrivateKeys>(100, () => [
        random.bigInteger(1n, 10n ** 18n),
        random.bigInteger(1n, 10n ** 18n),
      ]),
    ),
    createCase(
      'modulus near the limit',
      {p: LARGE_SAFE_PRIME, g: 2718281828n},
      random.array<PrivateKeys>(200, () => [
        createLargeKey(),
        createLargeKey(),
      ]),
    ),
  ],
});
