import {
  addCaption,
  addTitle,
  arrangeInGrid,
  createRaster,
  drawGrid,
  drawPhoto,
  getGray,
  stackVertically,
  type Drawing,
} from '@kit';
import {loadCameraPhoto} from '@tools/kit/photos';
import {
  GAUSSIAN_KERNEL,
  LAPLACIAN_KERNEL,
  SAMPLE_IMAGE,
  SHARPENING_KERNEL,
  convolveImage,
  convolvePixel,
  type Matrix,
} from './algorithm';
import {drawCalculation} from './drawing';

const IDENTITY_KERNEL: Matrix = [
  [0, 0, 0],
  [0, 1, 0],
  [0, 0, 0],
];

const photo = loadCameraPhoto();
const photoRows = Array.from({length: photo.height}, (_row, y) =>
  Array.from({length: photo.width}, (_pixel, x) => getGray(photo, x, y)),
);

function drawWorkedExample(): Drawing {
  const result = convolveImage(SAMPLE_IMAGE, GAUSSIAN_KERNEL);
  const calculation = convolvePixel(SAMPLE_IMAGE, GAUSSIAN_KERNEL, 1, 2);
  const {sum, divisor, value} = calculation;
  return addCaption(
    drawCalculation(SAMPLE_IMAGE, result, calculation),
    `suma iloczynów przez sumę wag: ${sum} / ${divisor} = ${value}`,
  );
}

function drawFilteredPhoto(title: string, kernel: Matrix): Drawing {
  const rows = convolveImage(photoRows, kernel);
  const image = createRaster(photo.width, photo.height, (x, y) => rows[y][x]);
  return stackVertically(
    [
      addTitle(drawPhoto(image), title),
      drawGrid(kernel, {variant: 'lines', cellWidth: 30, cellHeight: 22}),
    ],
    {gap: 6},
  );
}

export const workedExample = drawWorkedExample();

export const photos = arrangeInGrid(
  [
    drawFilteredPhoto('oryginał', IDENTITY_KERNEL),
    drawFilteredPhoto('rozmycie Gaussa', GAUSSIAN_KERNEL),
    drawFilteredPhoto("maska Laplace'a", LAPLACIAN_KERNEL),
    drawFilteredPhoto('wyostrzenie', SHARPENING_KERNEL),
  ],
  {columns: 2, gap: 12, rowGap: 18},
);
