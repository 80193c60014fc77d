import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const COMMENTED_IMAGE = [
  [100, 120, 30],
  [200, 90, 140],
];

const random = createRandom(6);

/**
 * Gathers each pixel's correction from its four predecessors in exact
 * fixed-point arithmetic. An error is divided by 16 at most x + 2y times.
 */
function ditherExactly(image: number[][], maxValue: number): number[][] {
  const scale = 16n ** BigInt(image[0].length + 2 * image.length);
  const white = BigInt(maxValue) * scale;
  const errors = image.map((): bigint[] => []);
  const getError = (y: number, x: number) => errors[y]?.[x] ?? 0n;
  return image.map((row, y) =>
    row.map((pixel, x) => {
      const weightedErrorSum =
        7n * getError(y, x - 1) +
        3n * getError(y - 1, x + 1) +
        5n * getError(y - 1, x) +
        getError(y - 1, x - 1);
      const value = BigInt(pixel) * scale + weightedErrorSum / 16n;
      const isWhite = 2n * value >= white;
      errors[y][x] = isWhite ? value - white : value;
      return isWhite ? maxValue : 0;
    }),
  );
}

function createUniformImage(
  width: number,
  height: number,
  value: number,
): number[][] {
  return Array.from({length: height}, () =>
    new Array<number>(width).fill(value),
  );
}

function createCase(name: string, image: number[][], maxValue = 255): TestCase {
  const header = ['P2', [image[0].length, image.length], maxValue];
  return {
    name,
    input: formatLines([...header, ...image]),
    expected: formatLines([...header, ...ditherExactly(image, maxValue)]),
  };
}

export default defineCases({
  input:
    'Szary obraz PGM w wersji tekstowej. Nagłówek to `P2`, wymiary $w, h \\ge 1$ i jasność bieli $M$ od 1 do 255. Po nim następuje $w \\cdot h$ pikseli, wierszami od góry. Komentarze, od `#` do końca wiersza, są pomijane.',
  output:
    'Obraz PGM z niezmienionym nagłówkiem, złożony wyłącznie z pikseli 0 i $M$.',
  cases: [
    createCase('worked example', createUniformImage(3, 3, 96)),
    createCase('value just below the threshold', [[127]]),
    createCase('value equal to the threshold', createUniformImage(6, 4, 8), 16),
    createCase('one row', createUniformImage(30, 1, 64)),
    createCase('one column', createUniformImage(1, 12, 110)),
    createCase('corrected values outside the byte range', [
      [127, 255, 110, 0, 130],
      [0, 128, 0, 140, 255],
    ]),
    createCase(
      'binary image is unchanged',
      random.array(4, () => random.integers(6, 0, 1)),
      1,
    ),
    {
      ...createCase(
        'GIMP layout: a header comment and one pixel a line',
        COMMENTED_IMAGE,
      ),
      input: formatLines([
        'P2',
        '# Created by GIMP version 2.10.34 PNM plug-in',
        '3 2',
        '255',
        ...COMMENTED_IMAGE.flat(),
      ]),
    },
    {
      ...createCase('comments between and adjacent to tokens', COMMENTED_IMAGE),
      input: formatLines([
        'P2# format',
        '# zdjęcie 7 # 8',
        '#',
        '3# szerokość',
        ' 2 # wysokość',
        '255',
        '100 120 30 # 9',
        '200 90 140',
        '# koniec',
      ]),
    },
    createCase(
      'random image',
      random.array(80, () => random.integers(120, 0, 255)),
    ),
  ],
});
