import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

function computeGcd(a: number, b: number): number {
  return b === 0 ? a : computeGcd(b, a % b);
}

function listNumbersUpTo(limit: number): number[] {
  return Array.from({length: limit}, (_, index) => index + 1);
}

function countCoprimes(n: number): number {
  return listNumbersUpTo(n).filter(k => computeGcd(k, n) === 1).length;
}

function createCase(
  name: string,
  limit: number,
  numbers: number[],
  totients = numbers.map(countCoprimes),
): TestCase {
  return {
    name,
    input: formatLines([[numbers.length, limit], numbers]),
    expected: formatLines([
      totients,
      listNumbersUpTo(limit).map(countCoprimes),
    ]),
  };
}

export default defineCases({
  input:
    'Liczba zapytań $q$ i zakres sita $m$ (od $1$ do $10^6$), a potem $q$ liczb od $1$ do $10^{12}$.',
  output:
    'W pierwszym wierszu wartości $\\varphi$ dla podanych liczb, obliczone z rozkładu. W drugim wartości od $\\varphi(1)$ do $\\varphi(m)$, obliczone sitem.',
  cases: [
    createCase('worked example', 12, [60, 12, 100]),
    createCase('minimum input', 1, [1]),
    createCase('prime powers', 49, [2, 4, 49, 97, 1024, 2187, 10201]),
    createCase('every number up to 600', 600, listNumbersUpTo(600)),
    createCase('random numbers', 97, createRandom(1).integers(20, 1, 20000)),
    // Products of (p - 1) * p^(k - 1) over the output of GNU coreutils `factor`.
    createCase(
      'large composites',
      2,
      [10 ** 12, 4294967297, 200560490130],
      [
        2 ** 11 * 4 * 5 ** 11,
        640 * 6700416,
        2 * 4 * 6 * 10 * 12 * 16 * 18 * 22 * 28 * 30,
      ],
    ),
    createCase('largest prime in range', 3, [999999999989], [999999999988]),
  ],
});
