import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

function createCase(
  name: string,
  values: (number | string)[],
  {naiveSum, kahanSum}: {naiveSum: number; kahanSum: number},
): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([naiveSum.toFixed(6), kahanSum.toFixed(6)]),
  };
}

/** The expected sum is computed exactly, in integer hundredths. */
function createRandomCase(): TestCase {
  const hundredths = createRandom(1).integers(2000, -100000, 100000);
  const sum = hundredths.reduce((total, value) => total + value, 0) / 100;
  return createCase(
    'random terms of both signs',
    hundredths.map(value => value / 100),
    {naiveSum: sum, kahanSum: sum},
  );
}

export default defineCases({
  input:
    'Liczba $n \\ge 0$, a po niej $n$ składników z kropką dziesiętną lub w zapisie wykładniczym. W przykładzie sześć kursów rowerzysty dodajemy do $10^{15}$, a na końcu odejmujemy ten stan początkowy. Suma modułów składników nie może przekroczyć $10^{20}$.',
  output:
    'Zwykła suma, a pod nią suma Kahana, obie z sześcioma cyframi po kropce.',
  tolerance: 1e-6,
  cases: [
    // Doubles near 1e15 are 1/8 apart, so the small terms round to 15/8 in all.
    createCase(
      'worked example in double precision',
      ['1e15', 0.4, 0.3, 0.4, 0.3, 0.4, 0.2, '-1e15'],
      {naiveSum: 1.875, kahanSum: 2},
    ),
    createCase('empty input', [], {naiveSum: 0, kahanSum: 0}),
    createCase('single negative term', [-2.5], {
      naiveSum: -2.5,
      kahanSum: -2.5,
    }),
    createCase('negative compensation', [-1e16, -1, -1, 1e16], {
      naiveSum: 0,
      kahanSum: -2,
    }),
    createCase('compensation absorbed by a large term', [1e16, 1, -1e16], {
      naiveSum: 0,
      kahanSum: 0,
    }),
    createCase(
      'many terms below the rounding threshold',
      [1e16, ...Array<number>(8000).fill(0.25), -1e16],
      {naiveSum: 0, kahanSum: 2000},
    ),
    createRandomCase(),
  ],
});
