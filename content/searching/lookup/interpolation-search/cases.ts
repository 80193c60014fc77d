import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(3);
const uniformValues = random.integers(10_000, -1e6, 1e6).sort((a, b) => a - b);

function createCase(name: string, values: number[], keys: number[]): TestCase {
  return {
    name,
    input: formatLines([[values.length, keys.length], values, keys]),
    expected: formatLines(keys.map(key => values.indexOf(key))),
  };
}

export default defineCases({
  input:
    'Długość tablicy $n$ i liczba kluczy $q$, dalej $n$ liczb uporządkowanych niemalejąco i $q$ kluczy. Wszystkie wartości są całkowite, od $-10^6$ do $10^6$.',
  output:
    'Po jednym wierszu na klucz: najmniejszy indeks, pod którym występuje, albo `-1`.',
  cases: [
    createCase(
      'worked example',
      [10, 13, 18, 24, 29, 35, 41, 52, 63, 71, 82, 90],
      [52],
    ),
    createCase('empty array', [], [0]),
    createCase('one element', [-3], [-4, -3, -2]),
    createCase('all equal', [7, 7, 7, 7, 7], [7, 6, 8]),
    createCase(
      'equal keys at the end',
      [10, 20, 50, 50, 50, 50, 50, 50, 50, 50],
      [50],
    ),
    createCase(
      'long runs of equal keys',
      random.array(5000, () => 2 * random.integer(-3, 3)).sort((a, b) => a - b),
      random.integers(500, -7, 7),
    ),
    createCase(
      'one outlier',
      [...Array.from({length: 999}, (_, index) => index + 1), 1e6],
      [999, 1000, 500, 1e6, 999_999],
    ),
    createCase('numerator above 32 bits', uniformValues, [
      ...random.array(1000, () => random.pick(uniformValues)),
      ...random.integers(1000, -1e6, 1e6),
    ]),
  ],
});
