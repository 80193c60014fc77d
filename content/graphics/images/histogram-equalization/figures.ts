import {
  addTitle,
  createRaster,
  drawGrid,
  drawLine,
  drawPath,
  drawPhoto,
  drawPlot,
  drawText,
  getGray,
  overlay,
  stackHorizontally,
  stackVertically,
  type Drawing,
} from '@kit';
import {loadCatPhoto} from '@tools/kit/photos';

const SAMPLE_ROWS = [
  [5, 6, 6, 7],
  [6, 7, 7, 7],
  [7, 7, 8, 8],
  [7, 8, 9, 10],
];
const SAMPLE_MAX_VALUE = 15;
const PHOTO_HISTOGRAM_HEIGHT = 56;

function computeHistogram(pixels: number[], maxValue: number): number[] {
  const histogram = new Array<number>(maxValue + 1).fill(0);
  for (const value of pixels) {
    histogram[value]++;
  }
  return histogram;
}

function computePrefixSums(values: number[]): number[] {
  let sum = 0;
  return values.map(value => {
    sum += value;
    return sum;
  });
}

/** Requires at least two distinct values in `pixels`. */
function createLookupTable(pixels: number[], maxValue: number): number[] {
  const histogram = computeHistogram(pixels, maxValue);
  const darkestCount = histogram[Math.min(...pixels)];
  return computePrefixSums(histogram).map(count =>
    Math.round(
      (maxValue * Math.max(0, count - darkestCount)) /
        (pixels.length - darkestCount),
    ),
  );
}

function drawSampleImage(title: string, rows: number[][]): Drawing {
  const grid = drawGrid(rows, {
    variant: 'lines',
    cellWidth: 34,
    // A level from 0 to 15 is one hexadecimal digit.
    tones: (row, column) => ({
      fill: `#${rows[row][column].toString(16).repeat(6)}`,
    }),
  });
  return addTitle(grid, title);
}

function drawSampleHistogram(title: string, rows: number[][]): Drawing {
  const histogram = computeHistogram(rows.flat(), SAMPLE_MAX_VALUE);
  return drawPlot(
    {
      x: {range: [-0.6, 15.6], ticks: [...histogram.keys()], title: 'jasność'},
      y: {range: [0, 8], ticks: [1, 3, 7], title},
      height: 72,
      grid: false,
    },
    [{bars: [...histogram.entries()].filter(([, count]) => count > 0)}],
  );
}

function drawWorkedExample(): Drawing {
  const table = createLookupTable(SAMPLE_ROWS.flat(), SAMPLE_MAX_VALUE);
  const equalizedRows = SAMPLE_ROWS.map(row => row.map(value => table[value]));
  return stackVertically([
    stackHorizontally(
      [
        drawSampleImage('przed', SAMPLE_ROWS),
        drawSampleImage('po', equalizedRows),
      ],
      {gap: 24},
    ),
    drawSampleHistogram('liczba pikseli przed wyrównaniem', SAMPLE_ROWS),
    drawSampleHistogram('liczba pikseli po wyrównaniu', equalizedRows),
  ]);
}

const photo = loadCatPhoto();
const photoPixels = [
  ...createRaster(photo.width, photo.height, (x, y) => getGray(photo, x, y))
    .data,
];
const photoTable = createLookupTable(photoPixels, 255);
const equalizedPixels = photoPixels.map(value => photoTable[value]);

function drawPhotoHistogram(pixels: number[]): Drawing {
  const histogram = computeHistogram(pixels, 255);
  const barWidth = photo.width / histogram.length;
  const scale = PHOTO_HISTOGRAM_HEIGHT / Math.max(...histogram);
  const bars = histogram.map((count, value) => {
    const left = (value * barWidth).toFixed(2);
    const right = ((value + 1) * barWidth).toFixed(2);
    return `M${left} 0V${(-count * scale).toFixed(1)}H${right}V0Z`;
  });
  const tickStyle = {size: 11, tone: 'muted'} as const;
  return overlay(
    drawPath(bars.join(''), {fill: 'primary', stroke: 'none'}),
    drawLine({x: 0, y: 0}, {x: photo.width, y: 0}, {strokeWidth: 1}),
    drawText(0, {x: 0, y: 4}, {...tickStyle, anchor: 'top-left'}),
    drawText(128, {x: photo.width / 2, y: 4}, {...tickStyle, anchor: 'top'}),
    drawText(255, {x: photo.width, y: 4}, {...tickStyle, anchor: 'top-right'}),
  );
}

function drawPhotoWithHistogram(title: string, pixels: number[]): Drawing {
  const image = createRaster(
    photo.width,
    photo.height,
    (x, y) => pixels[y * photo.width + x],
  );
  return stackVertically([
    addTitle(drawPhoto(image), title),
    drawPhotoHistogram(pixels),
  ]);
}

function computeCumulativePercentages(pixels: number[]): [number, number][] {
  return computePrefixSums(computeHistogram(pixels, 255)).map(
    (count, value) => [value, (100 * count) / pixels.length],
  );
}

export const photos = stackHorizontally([
  drawPhotoWithHistogram('przed', photoPixels),
  drawPhotoWithHistogram('po', equalizedPixels),
]);

export const workedExample = drawWorkedExample();

export const cumulativeHistograms = drawPlot(
  {
    x: {range: [0, 255], ticks: [0, 64, 128, 192, 255], title: 'jasność v'},
    y: {
      range: [0, 100],
      title: 'piksele o jasności najwyżej v',
      format: value => `${value}%`,
    },
  },
  [
    {
      polyline: computeCumulativePercentages(photoPixels),
      tone: 'warning',
      dashed: true,
      name: 'przed wyrównaniem',
    },
    {
      polyline: computeCumulativePercentages(equalizedPixels),
      tone: 'primary',
      name: 'po wyrównaniu',
    },
  ],
);
