import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const randomValues = createRandom(1).integers(20_000, -1e9, 1e9);

function createCase(name: string, values: number[], key: number): TestCase {
  const index = values.indexOf(key);
  return {
    name,
    input: formatLines([values.length, values, key]),
    expected: formatLines([index, index]),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$, potem $n$ liczb w dowolnej kolejności i klucz $x$. Elementy i klucz są całkowite, od $-10^9$ do $10^9$.',
  output:
    'Dwa wiersze: wynik wersji zwykłej i wersji z wartownikiem. Każdy to indeks pierwszego wystąpienia klucza albo `-1`.',
  cases: [
    createCase('worked example', [14, 3, 27, 8, 19, 8, 5], 8),
    createCase('absent key', [14, 3, 27, 8, 19, 8, 5], 10),
    createCase('empty array', [], 0),
    createCase('one element', [-7], -7),
    createCase('all equal', [4, 4, 4, 4], 4),
    createCase('key at the last index', [1e9, 0, -1e9], -1e9),
    createCase('20,000 random values', randomValues, randomValues[19_000]),
  ],
});
