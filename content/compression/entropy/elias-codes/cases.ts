import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {
  SAMPLE,
  encodeDelta,
  encodeGamma,
  encodeOmega,
  joinFields,
} from './algorithm';

const random = createRandom(1);

const MAX_VALUE = 1e15;
const MAX_EXPONENT = 49;

/** Applies the definitions to the standard library's binary conversion. */
function encodeByDefinition(values: number[]): string[] {
  return [encodeGamma, encodeDelta, encodeOmega].map(encode =>
    joinFields(values.flatMap(encode)),
  );
}

/** `expectedStreams` lists gamma, delta and omega. Spaces in them are ignored. */
function createCase(
  name: string,
  values: number[],
  expectedStreams = encodeByDefinition(values),
): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines(
      expectedStreams.flatMap(stream => [stream.replace(/ /g, ''), values]),
    ),
  };
}

const powersOfTwo = Array.from(
  {length: MAX_EXPONENT},
  (_, index) => 2 ** (index + 1),
);

export default defineCases({
  input: 'Liczba $n$, a po niej $n$ liczb całkowitych od 1 do $10^{15}$.',
  output:
    'Po dwa wiersze dla kodów gamma, delta i omega: sklejone słowa kodowe oraz liczby, które odczytał z nich dekoder.',
  cases: [
    createCase('worked example', SAMPLE, [
      '00101 1 0001101 010',
      '01101 1 00100101 0100',
      '101010 0 1111010 100',
    ]),
    createCase('empty sequence', [], ['', '', '']),
    createCase('smallest value', [1], ['1', '1', '0']),
    createCase(
      'repeated one-bit codewords',
      [1, 1, 1, 1],
      ['1111', '1111', '0000'],
    ),
    createCase(
      'three omega groups',
      [100],
      ['000000 1100100', '00111 100100', '10 110 1100100 0'],
    ),
    createCase(
      'values around powers of two',
      powersOfTwo.flatMap(power => [power - 1, power, power + 1]),
    ),
    createCase('largest value', [MAX_VALUE, MAX_VALUE]),
    createCase(
      'long sequence of mixed magnitudes',
      random.array(3000, () => random.integer(1, 2 ** random.integer(0, 24))),
    ),
  ],
});
