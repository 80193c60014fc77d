import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const TIE_TOLERANCE = 1e-6;
const COMMENTED_IMAGE = [
  [35, 190, 210],
  [180, 50, 20],
];

const random = createRandom(3);

function sumSquaredDeviations(values: number[]): number {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
}

/** Minimizes the within-class sum of squares directly, without a histogram. */
function findThresholdByBruteForce(pixels: number[], maxValue: number): number {
  const costs = Array.from(
    {length: maxValue},
    (_, threshold) =>
      sumSquaredDeviations(pixels.filter(value => value <= threshold)) +
      sumSquaredDeviations(pixels.filter(value => value > threshold)),
  );
  const minCost = Math.min(...costs);
  return costs.findIndex(cost => cost <= minCost + TIE_TOLERANCE);
}

function createUniformRows(
  rowCount: number,
  columnCount: number,
  value: number,
): number[][] {
  return Array.from({length: rowCount}, () =>
    Array.from({length: columnCount}, () => value),
  );
}

function createCase(
  name: string,
  maxValue: number,
  rows: number[][],
): TestCase {
  const threshold = findThresholdByBruteForce(rows.flat(), maxValue);
  const size = [rows[0].length, rows.length];
  return {
    name,
    input: formatLines(['P2', size, maxValue, ...rows]),
    expected: formatLines([
      'P2',
      `# t = ${threshold}`,
      size,
      maxValue,
      ...rows.map(row => row.map(value => (value <= threshold ? 0 : maxValue))),
    ]),
  };
}

export default defineCases({
  input:
    'Tekstowy plik PGM. Po napisie `P2` stoją dodatnie wymiary (szerokość i wysokość), górna granica skali $M$ od 1 do 255 oraz kolejne wiersze pikseli. Komentarze, od `#` do końca wiersza, są pomijane.',
  output:
    'Plik PGM z pikselami o jasnościach 0 i $M$. Wybrany próg jest zapisany w drugim wierszu jako komentarz.',
  cases: [
    createCase('worked example', 7, [
      [6, 1, 5, 7, 6],
      [5, 0, 6, 7, 7],
      [6, 2, 4, 5, 6],
      [5, 1, 2, 3, 6],
    ]),
    createCase('one pixel', 1, [[0]]),
    createCase('uniform image', 255, [
      [180, 180],
      [180, 180],
    ]),
    createCase('pixel equal to the threshold', 255, [[40, 200, 200, 40, 200]]),
    createCase('tie between two partitions', 255, [[10], [20], [30]]),
    createCase('tie with numerators beyond double precision', 255, [
      ...createUniformRows(15, 41, 0),
      ...createUniformRows(25, 41, 102),
      ...createUniformRows(5, 41, 255),
    ]),
    createCase('highest possible threshold', 255, [[255, 254, 255]]),
    {
      ...createCase(
        'GIMP layout: a header comment and one pixel a line',
        255,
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
      ...createCase(
        'comments between and adjacent to tokens',
        255,
        COMMENTED_IMAGE,
      ),
      input: formatLines([
        'P2# format',
        '# zdjęcie 7 # 8',
        '#',
        '3# szerokość',
        ' 2 # wysokość',
        '255',
        '35 190 210 # 9',
        '180 50 20',
        '# koniec',
      ]),
    },
    createCase(
      'random bimodal image with a numerator beyond 64 bits',
      255,
      random.array(100, () =>
        random.array(150, () =>
          random.boolean(0.4)
            ? random.integer(0, 120)
            : random.integer(110, 255),
        ),
      ),
    ),
  ],
});
