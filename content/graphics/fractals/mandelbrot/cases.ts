import {defineCases, formatLines, type TestCase} from '@cases';
import type {Viewport} from './algorithm';

type Complex = [real: number, imaginary: number];

const FRACTION_BITS = 200n;
const SQUARED_RADIUS = 4n << (2n * FRACTION_BITS);

function convertToFixedPoint(value: number): bigint {
  return BigInt(value * 2 ** Number(FRACTION_BITS));
}

/** Iterates with FRACTION_BITS of precision, independently of double rounding. */
function computePreciseEscapeTime(
  start: Complex,
  c: Complex,
  limit: number,
): number {
  const [a, b] = c.map(convertToFixedPoint);
  let [x, y] = start.map(convertToFixedPoint);
  for (let iteration = 1; iteration <= limit; iteration++) {
    [x, y] = [
      (((x + y) * (x - y)) >> FRACTION_BITS) + a,
      ((2n * x * y) >> FRACTION_BITS) + b,
    ];
    if (x * x + y * y > SQUARED_RADIUS) {
      return iteration;
    }
  }
  return 0;
}

function createCase(
  name: string,
  {width, height, left, top, step}: Viewport,
  limit: number,
  juliaConstant?: Complex,
): TestCase {
  const columns = [...Array(width).keys()];
  const rows = Array.from({length: height}, (_, row) =>
    columns.map(column => {
      const point: Complex = [left + column * step, top - row * step];
      return juliaConstant
        ? computePreciseEscapeTime(point, juliaConstant, limit)
        : computePreciseEscapeTime([0, 0], point, limit);
    }),
  );
  return {
    name,
    input: formatLines([
      [width, height, limit],
      [left, top, step],
      juliaConstant ? ['J', ...juliaConstant] : 'M',
    ]),
    expected: formatLines(['P2', [width, height], limit, ...rows]),
  };
}

export default defineCases({
  input:
    'W pierwszym wierszu szerokość $w$, wysokość $h$ i limit $N$ (od 1 do $65\\,535$). W drugim dwie współrzędne lewego górnego piksela i odstęp $d$. W trzecim litera `M` (zbiór Mandelbrota) albo `J` oraz liczby $a$, $b$ (zbiór Julii dla $c = a + bi$, $|c| \\le 2$).',
  output:
    'Obraz w tekstowym formacie PGM: nagłówek `P2`, wymiary i $N$, a potem czasy ucieczki wiersz po wierszu. Zero, czyli czerń, oznacza brak ucieczki.',
  cases: [
    createCase(
      'worked example',
      {width: 7, height: 5, left: -2, top: 1, step: 0.5},
      20,
    ),
    createCase(
      'orbit on the escape circle',
      {width: 1, height: 1, left: -2, top: 0, step: 1},
      65_535,
    ),
    createCase(
      'one iteration',
      {width: 7, height: 3, left: -3, top: 1, step: 1},
      1,
    ),
    createCase(
      'escape in the last iteration',
      {width: 3, height: 1, left: 0.25, top: 0, step: 0.01},
      30,
    ),
    createCase(
      'Julia set of zero',
      {width: 7, height: 7, left: -1.5, top: 1.5, step: 0.5},
      10,
      [0, 0],
    ),
    createCase(
      'Julia set without mirror symmetry',
      {width: 25, height: 21, left: -1.5, top: 1.25, step: 0.125},
      50,
      [-0.12, 0.75],
    ),
    createCase(
      'large image',
      {width: 96, height: 72, left: -2.25, top: 1.25, step: 0.03125},
      100,
    ),
  ],
});
