import {defineCases, formatLines, type TestCase} from '@cases';

function createCase(name: string, n: number, factors: number[]): TestCase {
  return {name, input: formatLines([n]), expected: formatLines([factors])};
}

// The expected factors come from GNU coreutils `factor`.
export default defineCases({
  input: 'Liczba całkowita $n$ od $2$ do $10^{12}$.',
  output:
    'Czynniki pierwsze liczby $n$ w jednym wierszu, od najmniejszego, każdy tyle razy, ile razy występuje w rozkładzie.',
  cases: [
    createCase('worked example', 2340, [2, 2, 3, 3, 5, 13]),
    createCase('minimum input', 2, [2]),
    createCase('power of two', 2 ** 39, Array<number>(39).fill(2)),
    createCase('maximum input', 10 ** 12, [
      ...Array<number>(12).fill(2),
      ...Array<number>(12).fill(5),
    ]),
    createCase('Carmichael number', 3215031751, [151, 751, 28351]),
    createCase('factor above the square root', 4294967297, [641, 6700417]),
    createCase('square of a large prime', 999966000289, [999983, 999983]),
    createCase('largest prime in range', 999999999989, [999999999989]),
  ],
});
