import {
  addCaption,
  addTitle,
  createRaster,
  drawGrid,
  drawPhoto,
  drawPlot,
  getGray,
  stackHorizontally,
  stackVertically,
  type Drawing,
  type RasterImage,
} from '@kit';
import {loadCameraPhoto} from '@tools/kit/photos';

const SAMPLE_ROWS = [
  [6, 1, 5, 7, 6],
  [5, 0, 6, 7, 7],
  [6, 2, 4, 5, 6],
  [5, 1, 2, 3, 6],
];
const SAMPLE_MAX_VALUE = 7;
const SHADOW_STRENGTH = 0.75;

function computeHistogram(pixels: number[], maxValue: number): number[] {
  const histogram = new Array<number>(maxValue + 1).fill(0);
  for (const value of pixels) {
    histogram[value]++;
  }
  return histogram;
}

function findOtsuThreshold(pixels: number[], maxValue: number): number {
  const totalSum = pixels.reduce((sum, value) => sum + value, 0);
  let darkCount = 0;
  let darkSum = 0;
  const scores = computeHistogram(pixels, maxValue).map((count, value) => {
    darkCount += count;
    darkSum += value * count;
    const lightCount = pixels.length - darkCount;
    if (darkCount === 0 || lightCount === 0) {
      return 0;
    }
    const difference = darkCount * (totalSum - darkSum) - lightCount * darkSum;
    return difference ** 2 / (darkCount * lightCount);
  });
  return scores.indexOf(Math.max(...scores));
}

function drawSampleImage(title: string, rows: number[][]): Drawing {
  const grid = drawGrid(rows, {
    variant: 'lines',
    cellWidth: 30,
    tones(row, column) {
      const gray = Math.round((255 * rows[row][column]) / SAMPLE_MAX_VALUE);
      return {fill: `#${gray.toString(16).padStart(2, '0').repeat(3)}`};
    },
  });
  return addTitle(grid, title);
}

function drawWorkedExample(): Drawing {
  const pixels = SAMPLE_ROWS.flat();
  const threshold = findOtsuThreshold(pixels, SAMPLE_MAX_VALUE);
  const bars = [...computeHistogram(pixels, SAMPLE_MAX_VALUE).entries()];
  const binaryRows = SAMPLE_ROWS.map(row =>
    row.map(value => (value <= threshold ? 0 : SAMPLE_MAX_VALUE)),
  );
  return stackVertically([
    stackHorizontally(
      [
        drawSampleImage('wycinek notatek', SAMPLE_ROWS),
        drawSampleImage('po progowaniu', binaryRows),
      ],
      {gap: 18},
    ),
    drawPlot(
      {
        x: {range: [-0.6, 7.6], ticks: [...bars.keys()], title: 'jasność'},
        y: {range: [0, 7], ticks: [0, 2, 4, 6], title: 'liczba pikseli'},
        height: 110,
        grid: false,
      },
      [
        {
          bars: bars.slice(0, threshold + 1),
          tone: 'primary',
          name: 'klasa ciemna',
        },
        {bars: bars.slice(threshold + 1), tone: 'warning', name: 'klasa jasna'},
        {
          vertical: threshold + 0.5,
          tone: 'accent',
          dashed: true,
          label: `podział dla t = ${threshold}`,
        },
      ],
    ),
  ]);
}

function drawThresholdedPhoto(caption: string, image: RasterImage): Drawing {
  const threshold = findOtsuThreshold([...image.data], 255);
  const binary = createRaster(image.width, image.height, (x, y) =>
    getGray(image, x, y) <= threshold ? 0 : 255,
  );
  return stackHorizontally([
    addCaption(drawPhoto(image), caption),
    addCaption(drawPhoto(binary, {crisp: true}), `próg ${threshold}`),
  ]);
}

const photo = loadCameraPhoto();
const shadedPhoto = createRaster(
  photo.width,
  photo.height,
  (x, y) => getGray(photo, x, y) * (1 - (SHADOW_STRENGTH * x) / photo.width),
);

export const workedExample = drawWorkedExample();

export const photos = stackVertically([
  drawThresholdedPhoto('oryginał', photo),
  drawThresholdedPhoto('nierówne oświetlenie', shadedPhoto),
]);
