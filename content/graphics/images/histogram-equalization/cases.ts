import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const COMMENTED_IMAGE = [
  [80, 95, 95],
  [120, 160, 110],
];

const random = createRandom(2);

/** Ranks each pixel by comparing it with all pixels, without a histogram. */
function equalizeByBruteForce(rows: number[][], maxValue: number): number[][] {
  const pixels = rows.flat();
  const minValue = Math.min(...pixels);
  const brighterPixels = pixels.filter(value => value > minValue);
  if (brighterPixels.length === 0) {
    return rows;
  }
  return rows.map(row =>
    row.map(value => {
      const rank = brighterPixels.filter(other => other <= value).length;
      return Math.round((maxValue * rank) / brighterPixels.length);
    }),
  );
}

function createCase(
  name: string,
  maxValue: number,
  rows: number[][],
): TestCase {
  const header = ['P2', [rows[0].length, rows.length], maxValue];
  return {
    name,
    input: formatLines([...header, ...rows]),
    expected: formatLines([...header, ...equalizeByBruteForce(rows, maxValue)]),
  };
}

export default defineCases({
  input:
    'Obraz w tekstowym formacie PGM: napis `P2`, dodatnia szerokość i wysokość, jasność bieli $M$ (od 1 do 255), a potem jasności pikseli wiersz po wierszu. Komentarze, od `#` do końca wiersza, są pomijane.',
  output:
    'Obraz PGM o tych samych wymiarach i wyrównanym histogramie. Połówki są zaokrąglane w górę.',
  cases: [
    createCase('worked example', 15, [
      [5, 6, 6, 7],
      [6, 7, 7, 7],
      [7, 7, 8, 8],
      [7, 8, 9, 10],
    ]),
    createCase('one pixel', 255, [[255]]),
    createCase('uniform image', 255, [
      [90, 90, 90],
      [90, 90, 90],
    ]),
    createCase('repeated minimum', 255, [[100, 100, 101, 102, 102]]),
    createCase('half rounds up', 5, [[1], [2], [3]]),
    createCase('binary image', 1, [
      [0, 1, 1],
      [1, 1, 0],
    ]),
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
        '80 95 95 # 9',
        '120 160 110',
        '# koniec',
      ]),
    },
    createCase(
      'random image with a skewed histogram',
      255,
      random.array(40, () =>
        random.array(50, () => Math.min(...random.integers(3, 0, 255))),
      ),
    ),
  ],
});
