import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE, encodeGolomb, formatCodeword} from './algorithm';

const random = createRandom(1);

const MAX_VALUE = 1e9;

interface Input {
  values: number[];
  divisor: number;
}

function createCase(
  name: string,
  {values, divisor}: Input,
  expectedCodewords = encodeGolomb(values, divisor).map(formatCodeword),
): TestCase {
  return {
    name,
    input: formatLines([[values.length, divisor], values]),
    expected: formatLines([expectedCodewords.join(''), values]),
  };
}

export default defineCases({
  input:
    'Liczby $n$ i $m$, a po nich $n$ nieujemnych liczb całkowitych. Dzielnik jest dodatni, wszystkie wartości nie przekraczają $10^9$, a cały kod ma najwyżej milion bitów.',
  output:
    'Słowa kodowe zapisane bez odstępów, a niżej odzyskane z nich liczby.',
  cases: [
    createCase('worked example', SAMPLE, [
      '0110',
      '10111',
      '000',
      '111010',
      '1001',
    ]),
    createCase('empty sequence', {values: [], divisor: 3}, []),
    createCase('single zero', {values: [0], divisor: 1}, ['0']),
    createCase('unary code', {values: [2, 0, 0, 5], divisor: 1}, [
      '110',
      '0',
      '0',
      '111110',
    ]),
    createCase('Rice code', {values: [9, 0, 3, 4], divisor: 4}, [
      '11001',
      '000',
      '011',
      '1000',
    ]),
    createCase('every remainder with several quotients', {
      values: Array.from({length: 44}, (_, value) => value),
      divisor: 11,
    }),
    createCase(
      'largest divisor',
      {values: [0, MAX_VALUE - 1, MAX_VALUE], divisor: MAX_VALUE},
      [`0${'0'.repeat(29)}`, `0${'1'.repeat(30)}`, `10${'0'.repeat(29)}`],
    ),
    createCase('long sequence with an outlier', {
      values: [...random.integers(5000, 0, 400), 100_000],
      divisor: 100,
    }),
  ],
});
