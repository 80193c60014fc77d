import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {EXAMPLE_BLOCK, compressImage, listCode, type Matrix} from './algorithm';

interface Answer {
  codes: number[][];
  decoded: Matrix;
}

const COMMENTED_IMAGE = [
  [10, 10, 90],
  [10, 60, 200],
];

const random = createRandom(1992);

function createImage(
  width: number,
  height: number,
  getPixel: (x: number, y: number) => number,
): Matrix {
  return Array.from({length: height}, (_row, y) =>
    Array.from({length: width}, (_pixel, x) => getPixel(x, y)),
  );
}

function listPgmLines(image: Matrix): (string | number[])[] {
  return ['P2', [image[0].length, image.length], '255', ...image];
}

function computeAnswer(image: Matrix, quality: number): Answer {
  const {blocks, decoded} = compressImage(image, quality);
  return {codes: blocks.map(({quantized}) => listCode(quantized)), decoded};
}

function createCase(
  name: string,
  image: Matrix,
  quality: number,
  {codes, decoded}: Answer = computeAnswer(image, quality),
): TestCase {
  return {
    name,
    input: formatLines([quality, ...listPgmLines(image)]),
    expected: formatLines([...codes, ...listPgmLines(decoded)]),
  };
}

export default defineCases({
  input:
    'Jakość od 1 do 100, a po niej obraz w tekstowym formacie PGM: `P2`, szerokość, wysokość, `255` i jasności pikseli, wiersz po wierszu. Komentarze, od `#` do końca wiersza, mogą stać w dowolnym miejscu po `P2`.',
  output:
    'Po jednym wierszu na blok: jego współczynniki po kwantyzacji, w kolejności zygzaka i bez końcowych zer. Pod nimi odtworzony obraz w formacie PGM.',
  cases: [
    // This answer comes from SciPy's dctn and idctn with norm="ortho".
    createCase('worked example', EXAMPLE_BLOCK, 50, {
      codes: [[-28, -9, 8, -2, -5, 3, 0, -4, 1, 0, 0, 0, -1, 1]],
      decoded: [
        [48, 54, 68, 87, 104, 110, 105, 98],
        [52, 57, 67, 84, 99, 107, 106, 102],
        [58, 60, 66, 77, 91, 101, 106, 107],
        [63, 63, 64, 69, 79, 91, 102, 108],
        [66, 63, 60, 60, 65, 78, 92, 102],
        [66, 62, 56, 50, 52, 62, 78, 90],
        [63, 60, 52, 43, 40, 48, 64, 77],
        [61, 58, 50, 39, 34, 40, 56, 69],
      ],
    }),
    createCase('single pixel', [[200]], 50, {codes: [[36]], decoded: [[200]]}),
    createCase('all coefficients zero', [[128], [128]], 75, {
      codes: [[0]],
      decoded: [[128], [128]],
    }),
    {
      ...createCase(
        'comments between and adjacent to tokens',
        COMMENTED_IMAGE,
        75,
      ),
      input: formatLines([
        75,
        'P2# format',
        '# zdjęcie 7 # 8',
        '#',
        '3# szerokość',
        ' 2 # wysokość',
        '255',
        '10 10 90 # 9',
        '10 60 200',
        '# koniec',
      ]),
    },
    createCase(
      'exact halves in quantization',
      createImage(16, 1, x => (x < 8 ? 201 : 55)),
      50,
    ),
    createCase(
      'sharp edges need clamping',
      createImage(11, 9, (x, y) => (x > y ? 255 : 0)),
      30,
    ),
    createCase(
      'checkerboard at the lowest quality',
      createImage(8, 8, (x, y) => 255 * ((x + y) % 2)),
      1,
    ),
    createCase(
      'noise at the highest quality',
      createImage(8, 16, () => random.integer(0, 255)),
      100,
    ),
    createCase(
      'noisy gradient with partial blocks',
      createImage(61, 43, (x, y) => 2 * (x + y) + random.integer(0, 40)),
      80,
    ),
  ],
});
