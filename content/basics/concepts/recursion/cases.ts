import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MAX_COUNT = 2000;

function createCase(name: string, values: number[]): TestCase {
  const sum = values.reduce((total, value) => total + value, 0);
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([sum, sum]),
  };
}

export default defineCases({
  input:
    'Liczba $n$ od 0 do 2000, a po niej $n$ składników: liczb całkowitych od $-10^9$ do $10^9$.',
  output:
    'Dwa wiersze z tą samą sumą: obliczoną przez odłączanie ostatniego elementu i przez dzielenie tablicy na połowy.',
  cases: [
    createCase('worked example', [12, 7, 25, 6, 10]),
    createCase('empty array', []),
    createCase('one negative element', [-8]),
    createCase('zero sum', [5, -5, 0, 5, -5, 0]),
    createCase('64-bit sum', [1e9, 1e9, 1e9, 1e9, 1e9]),
    createCase('power-of-two length', createRandom(1).integers(64, -99, 0)),
    createCase('maximum depth', createRandom(2).integers(MAX_COUNT, -1e9, 1e9)),
  ],
});
