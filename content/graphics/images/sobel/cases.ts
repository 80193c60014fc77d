import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** The vertical kernel is its transpose. */
const HORIZONTAL_KERNEL = [
  [-1, 0, 1],
  [-2, 0, 2],
  [-1, 0, 1],
];

const COMMENTED_IMAGE = [
  [10, 10, 90],
  [10, 60, 200],
];

const random = createRandom(5);

function padEdges<Item>(items: Item[]): Item[] {
  return [items[0], ...items, items[items.length - 1]];
}

/** Applies both full 3 × 3 kernels to an explicitly padded image. */
function detectEdgesByDefinition(image: number[][]): number[][] {
  const padded = padEdges(image.map(padEdges));
  return image.map((row, y) =>
    row.map((_, x) => {
      let gx = 0;
      let gy = 0;
      for (let i = 0; i < 3; i++) {
        for (let j = 0; j < 3; j++) {
          gx += HORIZONTAL_KERNEL[i][j] * padded[y + i][x + j];
          gy += HORIZONTAL_KERNEL[j][i] * padded[y + i][x + j];
        }
      }
      return Math.round(Math.sqrt(gx * gx + gy * gy) / 4);
    }),
  );
}

function createCase(name: string, image: number[][], maxValue = 255): TestCase {
  const header = ['P2', [image[0].length, image.length], maxValue];
  const expectedRows = detectEdgesByDefinition(image).map(row =>
    row.map(strength => Math.min(strength, maxValue)),
  );
  return {
    name,
    input: formatLines([...header, ...image]),
    expected: formatLines([...header, ...expectedRows]),
  };
}

export default defineCases({
  input:
    'Zdjęcie zapisane jako tekstowy PGM: `P2`, dodatnie liczby $w$, $h$ i $M \\le 255$, a dalej $h$ wierszy po $w$ jasności. Komentarze, od `#` do końca wiersza, są pomijane.',
  output:
    'Mapa krawędzi jako PGM z takim samym nagłówkiem. Im jaśniejszy piksel, tym silniejsza krawędź.',
  cases: [
    createCase('worked example', [
      [10, 10, 10, 10, 10],
      [10, 10, 10, 10, 10],
      [10, 10, 90, 90, 90],
      [10, 10, 90, 90, 90],
      [10, 10, 90, 90, 90],
    ]),
    createCase('one pixel', [[200]]),
    createCase('rising and falling edges in one row', [[0, 0, 255, 0, 0]]),
    createCase('decreasing ramp in one column', [[90], [60], [30], [0]]),
    createCase(
      'magnitude above maxValue',
      [
        [0, 0, 0],
        [0, 100, 100],
        [0, 100, 100],
      ],
      100,
    ),
    createCase('half rounds up', [
      [0, 0, 0],
      [0, 5, 0],
      [0, 0, 0],
    ]),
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
        '10 10 90 # 9',
        '10 60 200',
        '# koniec',
      ]),
    },
    createCase(
      'random image',
      random.array(50, () => random.integers(70, 0, 255)),
    ),
  ],
});
