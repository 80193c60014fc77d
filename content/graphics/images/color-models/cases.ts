import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** The hue hexagon's edges, starting from red: [channel, increment]. */
const HEXAGON_EDGES = [
  [1, 1],
  [0, -1],
  [2, 1],
  [1, -1],
  [0, 1],
  [2, -1],
];

const random = createRandom(1);

/** Traverses the hue hexagon in unit steps until it reaches `rgb`. */
function findHueByBruteForce(rgb: number[]): number {
  const max = Math.max(...rgb);
  const min = Math.min(...rgb);
  const edgeLength = max - min;
  const current = [max, min, min];
  for (let step = 0; step < 6 * edgeLength; step++) {
    if (current.every((level, index) => level === rgb[index])) {
      return (60 * step) / edgeLength;
    }
    const [channel, increment] = HEXAGON_EDGES[Math.floor(step / edgeLength)];
    current[channel] += increment;
  }
  return 0;
}

function formatColor(model: string, components: number[]): string {
  return [model, ...components.map(value => value.toFixed(3))].join(' ');
}

function formatHsv(rgb: number[]): string {
  const max = Math.max(...rgb);
  const saturation = max === 0 ? 0 : 1 - Math.min(...rgb) / max;
  return formatColor('HSV', [findHueByBruteForce(rgb), saturation, max / 255]);
}

/** Converts to CMY first, then extracts the common component as black. */
function formatCmyk(rgb: number[]): string {
  const cmy = rgb.map(level => 1 - level / 255);
  const black = Math.min(...cmy);
  const inks = cmy.map(ink => (black === 1 ? 0 : (ink - black) / (1 - black)));
  return formatColor('CMYK', [...inks, black]);
}

/** Converts each color to HSV and CMYK, and both results back to RGB. */
function createRoundTripCase(name: string, colors: number[][]): TestCase {
  const queries: string[] = [];
  const answers: string[] = [];
  for (const color of colors) {
    const rgb = `RGB ${color.join(' ')}`;
    const converted = [formatHsv(color), formatCmyk(color)];
    queries.push(rgb, ...converted);
    answers.push(...converted, rgb, rgb);
  }
  return {
    name,
    input: formatLines([queries.length, ...queries]),
    expected: formatLines(answers),
  };
}

export default defineCases({
  input:
    'Liczba barw $q$, a potem $q$ wierszy postaci `RGB r g b`, `HSV h s v` albo `CMYK c m y k`. Składowe RGB są całkowite, od 0 do 255. Odcień to liczba rzeczywista od 0 do 360, a pozostałe składowe to ułamki od 0 do 1 zapisane z kropką.',
  output:
    'Dla barwy RGB dwa wiersze: jej zapis w HSV i w CMYK, z trzema cyframi po kropce. Dla barwy HSV lub CMYK jeden wiersz: `RGB` i składowe zaokrąglone do liczb całkowitych.',
  tolerance: 1e-3,
  cases: [
    {
      name: 'worked example',
      input: formatLines([1, 'RGB 240 140 40']),
      expected: formatLines([
        'HSV 30.000 0.833 0.941',
        'CMYK 0.000 0.417 0.833 0.059',
      ]),
    },
    {
      name: 'worked example of the inverse conversion',
      input: formatLines([1, 'HSV 200 0.75 0.8']),
      expected: formatLines(['RGB 51 153 204']),
    },
    {
      name: 'hue of 360 degrees',
      input: formatLines([1, 'HSV 360 1 1']),
      expected: formatLines(['RGB 255 0 0']),
    },
    {
      name: 'four nonzero CMYK components',
      input: formatLines([1, 'CMYK 0.25 0.5 0.75 0.2']),
      expected: formatLines(['RGB 153 102 51']),
    },
    createRoundTripCase(
      'achromatic colors',
      [0, 1, 128, 255].map(level => [level, level, level]),
    ),
    createRoundTripCase('sector boundaries', [
      [255, 0, 0],
      [255, 255, 0],
      [0, 255, 0],
      [0, 255, 255],
      [0, 0, 255],
      [255, 0, 255],
      [255, 0, 1],
    ]),
    createRoundTripCase(
      'random colors',
      random.array(400, () => random.integers(3, 0, 255)),
    ),
  ],
});
