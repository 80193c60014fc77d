import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MAX_VALUE = 2n ** 63n - 1n;

const random = createRandom(1);

function findHighestPowerOfTwo(value: bigint): bigint {
  return 2n ** BigInt(value.toString(2).length - 1);
}

// Both conversions follow the definition by reflection, and use no XOR.
function findWord(index: bigint): bigint {
  if (index === 0n) {
    return 0n;
  }
  const half = findHighestPowerOfTwo(index);
  return half + findWord(2n * half - 1n - index);
}

function findIndex(word: bigint): bigint {
  if (word === 0n) {
    return 0n;
  }
  const half = findHighestPowerOfTwo(word);
  return 2n * half - 1n - findIndex(word - half);
}

function createCase(name: string, n: number, values: bigint[]): TestCase {
  const words = Array.from({length: 2 ** n}, (_, index) =>
    findWord(BigInt(index)).toString(2).padStart(n, '0'),
  );
  return {
    name,
    input: formatLines([[n, values.length], values]),
    expected: formatLines([
      words,
      ...values.map(value => [findWord(value), findIndex(value)]),
    ]),
  };
}

export default defineCases({
  input:
    'Długość słowa $n$ (od 1 do 16) i liczba zapytań $q$, a potem $q$ liczb od $0$ do $2^{63} - 1$. Zapytania nie zależą od $n$.',
  output:
    'W pierwszym wierszu wszystkie $n$-bitowe słowa w kolejności kodu Graya. Dalej dla każdej liczby wiersz z wynikiem jej zakodowania i wynikiem jej zdekodowania. Oba są zapisane w systemie dziesiętnym, więc słowo `11101` to `29`.',
  cases: [
    createCase('worked example', 3, [22n, 29n]),
    createCase('one bit and no queries', 1, []),
    createCase('smallest values', 2, [0n, 1n, 2n, 3n]),
    createCase('32-bit boundary', 4, [2n ** 31n, 2n ** 32n - 1n, 2n ** 32n]),
    createCase('64-bit values', 5, [2n ** 53n + 1n, 2n ** 62n, MAX_VALUE]),
    createCase(
      'long list and random values',
      13,
      random.array(300, () => random.bigInteger(0n, MAX_VALUE)),
    ),
  ],
});
