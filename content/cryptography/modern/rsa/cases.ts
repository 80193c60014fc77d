import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

interface KeyParameters {
  p: bigint;
  q: bigint;
  e: bigint;
}

const random = createRandom(1);

/** Tries each k in `e * d = 1 + k * totient`. */
function findPrivateExponent({p, q, e}: KeyParameters): bigint | null {
  for (let k = 1n; k < e; k++) {
    const product = 1n + k * (p - 1n) * (q - 1n);
    if (product % e === 0n) {
      return product / e;
    }
  }
  return null;
}

function encryptNaively(message: bigint, e: bigint, n: bigint): bigint {
  let ciphertext = 1n;
  for (let i = 0n; i < e; i++) {
    ciphertext = (ciphertext * message) % n;
  }
  return ciphertext;
}

function createCase(
  name: string,
  parameters: KeyParameters,
  messages: bigint[],
): TestCase {
  const {p, q, e} = parameters;
  const n = p * q;
  const d = findPrivateExponent(parameters);
  const rows = messages.map(message => [
    encryptNaively(message, e, n),
    message,
  ]);
  return {
    name,
    input: formatLines([[p, q, e], messages.length, messages]),
    expected: formatLines(d === null ? ['BRAK'] : [[n, d], ...rows]),
  };
}

export default defineCases({
  input:
    'Różne liczby pierwsze $p$ i $q$ o iloczynie do $3 \\cdot 10^9$ oraz wykładnik $e$, gdzie $1 < e < \\varphi$. Potem liczba wiadomości i same wiadomości, każda od 0 do $pq - 1$.',
  output:
    'Moduł $n$ i wykładnik $d$, a dalej po jednym wierszu na wiadomość: szyfrogram i wynik jego odszyfrowania. Samo słowo `BRAK`, gdy $e$ nie ma odwrotności modulo $\\varphi$.',
  cases: [
    createCase('worked example', {p: 13n, q: 23n, e: 5n}, [42n]),
    createCase('non-invertible exponent', {p: 13n, q: 23n, e: 9n}, [42n, 7n]),
    createCase('no messages', {p: 5n, q: 11n, e: 3n}, []),
    createCase('smallest key', {p: 2n, q: 5n, e: 3n}, [0n, 1n, 2n, 5n, 9n]),
    createCase(
      'every residue',
      {p: 19n, q: 17n, e: 11n},
      Array.from({length: 19 * 17}, (_, message) => BigInt(message)),
    ),
    createCase('exponent 65537', {p: 54709n, q: 54799n, e: 65537n}, [
      2n,
      54709n,
      54709n * 54799n - 1n,
    ]),
    createCase(
      'modulus near the limit',
      {p: 54767n, q: 54773n, e: 17n},
      random.array(500, () => random.bigInteger(0n, 54767n * 54773n - 1n)),
    ),
  ],
});
