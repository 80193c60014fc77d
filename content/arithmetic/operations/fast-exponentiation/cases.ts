import {defineCases, formatLines, type TestCase} from '@cases';

const MAX_EXPONENT = 10n ** 18n;

type Query = [a: bigint, n: bigint, power: bigint];

function createCase(name: string, ...queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries.map(([a, n]) => [a, n])]),
    expected: formatLines(queries.map(([, , power]) => [power, power])),
  };
}

/** Lists the powers that fit a signed 64-bit integer, by repeated multiplication. */
function listPowers(a: bigint): Query[] {
  const queries: Query[] = [];
  let power = 1n;
  for (let n = 0n; power === BigInt.asIntN(64, power); n++) {
    queries.push([a, n, power]);
    power *= a;
  }
  return queries;
}

const smallBases = Array.from({length: 40}, (_, index) => BigInt(index + 2));
const largeBases = [2097151n, 3037000499n, 2n ** 63n - 1n, -(2n ** 63n)];

export default defineCases({
  input:
    'Liczba zapytań $q$, a potem $q$ par liczb całkowitych: podstawa $a$ i wykładnik $n$ od $0$ do $10^{18}$. Zarówno $a$, jak i $a^n$ muszą mieścić się w 64-bitowym typie ze znakiem.',
  output:
    'Dla każdej pary wiersz, w którym $a^n$ stoi dwa razy: jako wynik pętli i jako wynik rekurencji.',
  cases: [
    createCase('worked example', [3n, 13n, 1594323n]),
    createCase('zero to the power of zero', [0n, 0n, 1n]),
    createCase('an extra squaring would overflow', [3n, 32n, 3n ** 32n]),
    createCase('minimum 64-bit result', [-2n, 63n, -(2n ** 63n)]),
    createCase(
      'maximum exponents',
      [0n, MAX_EXPONENT, 0n],
      [1n, MAX_EXPONENT, 1n],
      [-1n, MAX_EXPONENT, 1n],
      [-1n, MAX_EXPONENT - 1n, -1n],
    ),
    createCase('large bases', ...largeBases.flatMap(listPowers)),
    createCase(
      'small bases of both signs',
      ...smallBases.flatMap(a => [a, -a]).flatMap(listPowers),
    ),
  ],
});
