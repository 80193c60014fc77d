import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Circle = [centerX: number, centerY: number, radius: number];

const random = createRandom(2);

/** Maps the pixel to the first octant and compares it with a rounded root. */
function isOnCircle(
  [centerX, centerY, radius]: Circle,
  x: number,
  y: number,
): boolean {
  const offsets = [Math.abs(x - centerX), Math.abs(y - centerY)];
  const minorOffset = Math.min(...offsets);
  const majorOffset = Math.max(...offsets);
  return (
    minorOffset <= radius &&
    majorOffset === Math.round(Math.sqrt(radius ** 2 - minorOffset ** 2))
  );
}

function createCase(
  name: string,
  width: number,
  height: number,
  circles: Circle[],
): TestCase {
  const rows = Array.from({length: height}, (_row, y) =>
    Array.from({length: width}, (_column, x) =>
      circles.some(circle => isOnCircle(circle, x, y)) ? '#' : '.',
    ).join(''),
  );
  return {
    name,
    input: formatLines([[width, height, circles.length], ...circles]),
    expected: formatLines(rows),
  };
}

export default defineCases({
  input:
    'Szerokość $w$ i wysokość $h$ obrazu (od 1 do 1000) oraz liczba okręgów $q$. Dla każdego okręgu trzy liczby całkowite o wartości bezwzględnej do $10^5$: współrzędne środka i nieujemny promień. Piksel $(0, 0)$ leży w lewym górnym rogu.',
  output:
    'Obraz w $h$ wierszach: `#` to piksel okręgu, a `.` to tło. Piksele wypadające poza obraz są pomijane.',
  cases: [
    createCase('worked example', 15, 15, [[7, 7, 7]]),
    createCase('no circles', 3, 2, []),
    createCase('zero radius', 1, 1, [[0, 0, 0]]),
    createCase('decision variable equal to zero', 13, 9, [
      [1, 4, 1],
      [8, 4, 4],
    ]),
    createCase(
      'concentric circles with radii up to 40',
      81,
      81,
      Array.from({length: 41}, (_, radius): Circle => [40, 40, radius]),
    ),
    createCase('squared radius beyond the signed 32-bit range', 60, 40, [
      [-30000, -39980, 50000],
    ]),
    createCase(
      'random circles crossing the image border',
      120,
      80,
      random.array(30, (): Circle => [
        random.integer(-20, 140),
        random.integer(-20, 100),
        random.integer(0, 70),
      ]),
    ),
  ],
});
