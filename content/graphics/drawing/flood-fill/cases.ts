import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Pixel = [x: number, y: number];

const random = createRandom(3);

/** Scans the whole image repeatedly until the region stops growing. */
function findRegion(rows: string[], [startX, startY]: Pixel): boolean[][] {
  const oldColor = rows[startY][startX];
  const mask = rows.map(row => Array<boolean>(row.length).fill(false));
  const isInRegion = (x: number, y: number): boolean =>
    y >= 0 && y < rows.length && x >= 0 && x < rows[y].length && mask[y][x];
  const isNextToRegion = (x: number, y: number): boolean =>
    isInRegion(x - 1, y) ||
    isInRegion(x + 1, y) ||
    isInRegion(x, y - 1) ||
    isInRegion(x, y + 1);
  mask[startY][startX] = true;
  let hasGrown = true;
  while (hasGrown) {
    hasGrown = false;
    for (let y = 0; y < rows.length; y++) {
      for (let x = 0; x < rows[y].length; x++) {
        if (!mask[y][x] && rows[y][x] === oldColor && isNextToRegion(x, y)) {
          mask[y][x] = true;
          hasGrown = true;
        }
      }
    }
  }
  return mask;
}

function createCase(
  name: string,
  rows: string[],
  start: Pixel,
  newColor: string,
): TestCase {
  const mask = findRegion(rows, start);
  const filledRows = rows.map((row, y) =>
    [...row].map((color, x) => (mask[y][x] ? newColor : color)).join(''),
  );
  const changedPixels = rows.flatMap((row, y) =>
    [...row].filter((color, x) => color !== filledRows[y][x]),
  );
  return {
    name,
    input: formatLines([
      [rows[0].length, rows.length],
      ...rows,
      start,
      newColor,
    ]),
    expected: formatLines([changedPixels.length, ...filledRows]),
  };
}

export default defineCases({
  input:
    'Szerokość $w$ i wysokość $h$ obrazu (od 1 do 1000), a pod nimi $h$ wierszy po $w$ znaków. Kolorem jest dowolny widoczny znak ASCII. Następny wiersz zawiera kolumnę i wiersz piksela startowego, liczone od 0, a ostatni – nowy kolor.',
  output:
    'Liczba pikseli, które zmieniły kolor, a pod nią obraz po wypełnieniu. Farba przechodzi tylko przez wspólne boki pikseli.',
  cases: [
    createCase(
      'worked example',
      ['..###..', '.#...#.', '#..#.#.', '.#..#..', '..##...'],
      [2, 2],
      'o',
    ),
    createCase('single pixel', ['.'], [0, 0], 'o'),
    createCase('new color equal to the old color', ['aab', 'aab'], [1, 0], 'a'),
    createCase('diagonal neighbors only', ['.#.', '#.#', '.#.'], [1, 1], 'o'),
    createCase(
      'no wraparound at the image border',
      ['..#.', '..#.', '####', '..#.'],
      [0, 1],
      'o',
    ),
    createCase(
      'region bounded by the new color',
      ['11211', '13211'],
      [4, 1],
      '2',
    ),
    createCase(
      'random image',
      random
        .array(60, () => random.string(80, '......#x'))
        .with(30, '.'.repeat(80)),
      [40, 30],
      '*',
    ),
    createCase(
      'region deeper than the default recursion limit',
      Array<string>(150).fill('.'.repeat(250)),
      [0, 0],
      'x',
    ),
  ],
});
