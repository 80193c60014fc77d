import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Query = [a: number, b: number, c: number, d: number];

const random = createRandom(1);

/** Finds the smallest positive denominator by trial, with no GCD. */
function reduceByBruteForce(numerator: number, denominator: number): string {
  if (denominator === 0) {
    return 'BRAK';
  }
  let candidate = 1;
  while ((numerator * candidate) % denominator !== 0) {
    candidate++;
  }
  return `${(numerator * candidate) / denominator}/${candidate}`;
}

function answerQuery([a, b, c, d]: Query): (string | number)[] {
  return [
    reduceByBruteForce(a * d + c * b, b * d),
    reduceByBruteForce(a * d - c * b, b * d),
    reduceByBruteForce(a * c, b * d),
    reduceByBruteForce(a * d, b * c),
    Math.sign(a / b - c / d),
  ];
}

function createCase(name: string, ...queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries]),
    expected: formatLines(queries.map(answerQuery)),
  };
}

function createRandomFraction(): [number, number] {
  const denominator = random.pick([-1, 1]) * random.integer(1, 60);
  return [random.integer(-60, 60), denominator];
}

function createRandomQuery(): Query {
  return [...createRandomFraction(), ...createRandomFraction()];
}

export default defineCases({
  input:
    'Liczba zapytań, a potem dla każdego cztery liczby całkowite $a$, $b$, $c$, $d$ od $-10^9$ do $10^9$, czyli ułamki $a/b$ i $c/d$. Mianowniki są różne od zera.',
  output:
    'Dla każdej pary wiersz z sumą, różnicą, iloczynem i ilorazem w postaci nieskracalnej (`BRAK` przy dzieleniu przez zero). Na końcu stoi `-1`, `0` albo `1`, gdy pierwszy ułamek jest odpowiednio mniejszy, równy albo większy.',
  cases: [
    createCase('worked example', [5, 12, 7, 30]),
    createCase('no queries'),
    createCase('zero numerators', [0, 5, 3, 4], [3, 4, 0, -5], [0, -1, 0, 7]),
    createCase(
      'negative terms',
      [1, -2, 1, 3],
      [18, -24, -3, -8],
      [1, 2, -1, 2],
    ),
    createCase('equal values', [39, 60, -13, -20], [4, 2, 6, 3]),
    {
      // The expected output was computed with Python's fractions.Fraction.
      name: '64-bit results',
      input: formatLines([
        3,
        [999999999, 1000000000, 999999998, 999999999],
        [-1000000000, 1, 1, -1000000000],
        [1000000000, -999999937, 999999929, 999999893],
      ]),
      expected: formatLines([
        [
          '1999999996000000001/999999999000000000',
          '1/999999999000000000',
          '499999999/500000000',
          '999999998000000001/999999998000000000',
          1,
        ],
        [
          '-1000000000000000001/1000000000',
          '-999999999999999999/1000000000',
          '1/1',
          '1000000000000000000/1',
          -1,
        ],
        [
          '-26999995527/999999830000006741',
          '-1999999759000004473/999999830000006741',
          '-999999929000000000/999999830000006741',
          '-999999893000000000/999999866000004473',
          -1,
        ],
      ]),
    },
    createCase('random fractions', ...random.array(1000, createRandomQuery)),
  ],
});
