import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MIN_VALUE = -(2 ** 31);
const MAX_VALUE = 2 ** 31 - 1;

type Query = [x: number, k: number];

const random = createRandom(1);

/** Edits the two's complement digits as text, with no bitwise operator. */
function answerQuery([x, k]: Query): number[] {
  const unsigned = x < 0 ? x + 2 ** 32 : x;
  const bits = unsigned.toString(2).padStart(32, '0');
  const index = 31 - k;
  const bit = Number(bits[index]);
  const oneCount = bits.replaceAll('0', '').length;

  function replaceBit(digit: number): number {
    const edited = bits.slice(0, index) + digit + bits.slice(index + 1);
    return Number(BigInt.asIntN(32, BigInt(`0b${edited}`)));
  }

  return [bit, replaceBit(1), replaceBit(0), replaceBit(1 - bit), oneCount];
}

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries]),
    expected: formatLines(queries.map(answerQuery)),
  };
}

function queryEveryBit(x: number): Query[] {
  return Array.from({length: 31}, (_, k) => [x, k]);
}

function createRandomQuery(): Query {
  return [random.integer(MIN_VALUE, MAX_VALUE), random.integer(0, 30)];
}

export default defineCases({
  input:
    'Liczba zapytań $q$, a potem $q$ par: 32-bitowa liczba ze znakiem $x$ oraz numer bitu $k$ od 0 do 30 (bit 31 przechowuje znak).',
  output:
    'Dla każdej pary wiersz z pięcioma liczbami: wartość bitu $k$, liczba $x$ po jego ustawieniu, po wyzerowaniu i po odwróceniu, a na końcu liczba jedynek wśród wszystkich 32 bitów $x$.',
  cases: [
    createCase('worked example', [
      [180, 3],
      [-1, 0],
    ]),
    createCase('no queries', []),
    createCase('zero', queryEveryBit(0)),
    createCase('minus one', queryEveryBit(-1)),
    createCase('minimum value', queryEveryBit(MIN_VALUE)),
    createCase('maximum value', queryEveryBit(MAX_VALUE)),
    createCase('random queries', random.array(2000, createRandomQuery)),
  ],
});
