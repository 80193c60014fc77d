import {
  defineExample,
  defineMatrixField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  GAUSSIAN_KERNEL,
  LAPLACIAN_KERNEL,
  MAX_VALUE,
  SAMPLE_IMAGE,
  SHARPENING_KERNEL,
  convolvePixel,
  type PixelCalculation,
} from './algorithm';
import {drawCalculation, type PartialImage} from './drawing';

const KERNEL_SIZE = 3;

interface State {
  result: PartialImage;
  calculation: PixelCalculation;
}

function describeCalculation(calculation: PixelCalculation): string {
  const {row, column, sum, divisor, unclampedValue, value} = calculation;
  const quotient =
    divisor === 1
      ? ''
      : `, po podzieleniu przez ${divisor} i zaokrągleniu ${formatDecimal(unclampedValue)}`;
  const action =
    value === unclampedValue ? 'Wpisujemy' : 'Przycinamy wynik do skali:';
  return `Suma iloczynów to ${formatDecimal(sum)}${quotient}. ${action} b[${row}, ${column}] = ${value}.`;
}

export default defineExample({
  title: 'Splot z maską 3 × 3',
  fields: {
    image: defineMatrixField({
      label: 'Jasności pikseli',
      default: SAMPLE_IMAGE,
      min: 0,
      max: MAX_VALUE,
      maxRows: 5,
      maxColumns: 5,
    }),
    kernel: defineMatrixField({
      label: 'Maska',
      hint: 'Trzy wiersze po trzy wagi całkowite od −9 do 9.',
      default: GAUSSIAN_KERNEL,
      min: -9,
      max: 9,
      minRows: KERNEL_SIZE,
      maxRows: KERNEL_SIZE,
      minColumns: KERNEL_SIZE,
      maxColumns: KERNEL_SIZE,
      random: false,
    }),
  },
  presets: {
    'Rozmycie Gaussa': {kernel: GAUSSIAN_KERNEL},
    Wyostrzenie: {kernel: SHARPENING_KERNEL},
    "Maska Laplace'a": {kernel: LAPLACIAN_KERNEL},
    Przesunięcie: {
      kernel: [
        [0, 0, 0],
        [0, 0, 1],
        [0, 0, 0],
      ],
    },
  },
  pseudocode: [
    'wagi ← maska obrócona o 180°',
    'd ← max(suma wag, 1)',
    'dla każdego piksela (y, x) wykonuj',
    '  okno ← otoczenie a[y, x]',
    '  s ← suma iloczynów okna i wag',
    '  v ← zaokrąglij(s / d)',
    '  b[y, x] ← przytnij(v, 255)',
  ],
  *run({image, kernel}): Steps<State> {
    const result: PartialImage = image.map(pixels => pixels.map(() => null));
    const firstCalculation = convolvePixel(image, kernel, 0, 0);
    let multiplicationCount = 0;
    yield {
      state: {result, calculation: firstCalculation},
      line: [1, 2],
      message: `Obracamy maskę i ustalamy dzielnik d = ${firstCalculation.divisor}. Tam, gdzie okno wystaje poza obraz, powielamy piksele z brzegu.`,
      counters: {Mnożenia: multiplicationCount},
    };
    for (let row = 0; row < image.length; row++) {
      for (let column = 0; column < image[row].length; column++) {
        const calculation = convolvePixel(image, kernel, row, column);
        result[row][column] = calculation.value;
        multiplicationCount += KERNEL_SIZE ** 2;
        yield {
          state: {result, calculation},
          line: [4, 5, 6, 7],
          message: describeCalculation(calculation),
          counters: {Mnożenia: multiplicationCount},
        };
      }
    }
  },
  draw: ({result, calculation}, stage) =>
    drawCalculation(stage.input.image, result, calculation),
  legend: {primary: 'okno i obliczany piksel'},
  programs: {
    parseInput(text) {
      const numbers = readNumbers(text.replace(/^P2|#.*/g, ''));
      const readMatrix = (columnCount: number, rowCount: number) =>
        Array.from({length: rowCount}, () => numbers.splice(0, columnCount));
      const [width, height, maxValue] = numbers.splice(0, 3);
      const image = readMatrix(width, height);
      const [kernelSize] = numbers.splice(0, 1);
      const kernel = readMatrix(kernelSize, kernelSize);
      return maxValue === MAX_VALUE ? {image, kernel} : null;
    },
    formatOutput: ({result}) =>
      [
        'P2',
        `${result[0].length} ${result.length}`,
        MAX_VALUE,
        ...result.map(row => row.join(' ')),
      ].join('\n'),
  },
});
