import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {
  GAUSSIAN_KERNEL,
  LAPLACIAN_KERNEL,
  SAMPLE_IMAGE,
  SHARPENING_KERNEL,
  type Matrix,
} from './algorithm';

const COMMENTED_IMAGE = [
  [40, 55, 70],
  [50, 90, 60],
];

const random = createRandom(4);

/** Adds a scaled copy of `kernel` around each pixel of the padded image. */
function convolveBySuperposition(image: Matrix, kernel: Matrix): Matrix {
  const radius = (kernel.length - 1) / 2;
  const padEdges = <Item>(items: Item[]): Item[] => [
    ...new Array<Item>(radius).fill(items[0]),
    ...items,
    ...new Array<Item>(radius).fill(items[items.length - 1]),
  ];
  const padded = padEdges(image.map(padEdges));
  const sums = padEdges(padded).map(row => padEdges(row).fill(0));
  for (const [y, row] of padded.entries()) {
    for (const [x, value] of row.entries()) {
      kernel.forEach((weights, i) =>
        weights.forEach((weight, j) => {
          sums[y + i][x + j] += weight * value;
        }),
      );
    }
  }
  return image.map((row, y) =>
    row.map((_, x) => sums[y + 2 * radius][x + 2 * radius]),
  );
}

function createCase(
  name: string,
  image: Matrix,
  kernel: Matrix,
  maxValue = 255,
): TestCase {
  const weightSum = kernel.flat().reduce((sum, weight) => sum + weight);
  const divisor = weightSum > 0 ? weightSum : 1;
  const expectedRows = convolveBySuperposition(image, kernel).map(row =>
    row.map(sum => Math.min(maxValue, Math.max(0, Math.round(sum / divisor)))),
  );
  const header = ['P2', [image[0].length, image.length], maxValue];
  return {
    name,
    input: formatLines([...header, ...image, kernel.length, ...kernel]),
    expected: formatLines([...header, ...expectedRows]),
  };
}

export default defineCases({
  input:
    'Najpierw niepusty obraz PGM: `P2`, szerokość, wysokość, jasność bieli $M \\le 255$ i wiersze pikseli. Po nim nieparzysty bok maski $k \\le 25$ oraz $k$ wierszy po $k$ wag całkowitych od $-10\\,000$ do $10\\,000$. Komentarze, od `#` do końca wiersza, są pomijane.',
  output:
    'Przefiltrowany obraz w tym samym formacie. Iloraz leżący dokładnie między dwiema jasnościami zaokrąglamy w górę.',
  cases: [
    createCase('worked example', SAMPLE_IMAGE, GAUSSIAN_KERNEL),
    createCase('clamping at both limits', SAMPLE_IMAGE, SHARPENING_KERNEL, 100),
    createCase('zero weight sum', SAMPLE_IMAGE, LAPLACIAN_KERNEL),
    createCase('negative weight sum', [[7]], [[-2]]),
    createCase('asymmetric kernel', SAMPLE_IMAGE, [
      [0, 0, 0],
      [0, 0, 3],
      [0, 1, 0],
    ]),
    createCase('half rounds up', [[0, 0, 2, 0, 0]], GAUSSIAN_KERNEL),
    createCase(
      'kernel larger than the image',
      [[200], [30]],
      random.array(7, () => random.integers(7, 0, 10_000)),
    ),
    {
      ...createCase(
        'GIMP layout: a header comment and one pixel a line',
        COMMENTED_IMAGE,
        SHARPENING_KERNEL,
      ),
      input: formatLines([
        'P2',
        '# Created by GIMP version 2.10.34 PNM plug-in',
        '3 2',
        '255',
        ...COMMENTED_IMAGE.flat(),
        3,
        ...SHARPENING_KERNEL,
      ]),
    },
    {
      ...createCase(
        'comments between and adjacent to tokens',
        COMMENTED_IMAGE,
        SHARPENING_KERNEL,
      ),
      input: formatLines([
        'P2# format',
        '# zdjęcie 7 # 8',
        '#',
        '3# szerokość',
        ' 2 # wysokość',
        '255',
        '40 55 70 # 9',
        '50 90 60',
        '3 # bok maski',
        '0 -1 0',
        '# środek',
        '-1 5 -1',
        '0 -1 0',
        '# koniec',
      ]),
    },
    createCase(
      'random image and kernel',
      random.array(40, () => random.integers(60, 0, 255)),
      random.array(5, () => random.integers(5, -4, 9)),
    ),
  ],
});
