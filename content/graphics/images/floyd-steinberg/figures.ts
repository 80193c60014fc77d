import {
  addCaption,
  addLegend,
  arrangeInGrid,
  createRaster,
  cropRaster,
  drawGrid,
  drawPhoto,
  drawRect,
  drawSteps,
  formatCellValue,
  getGray,
  overlay,
  type CellTone,
  type Drawing,
} from '@kit';
import {loadCameraPhoto} from '@tools/kit/photos';

const MAX_VALUE = 255;
const SAMPLE_SIZE = 3;
const SAMPLE_VALUE = 96;
const DETAIL_BOX = {x: 48, y: 16, width: 52, height: 52};
const NEIGHBORS = [
  {dy: 0, dx: 1, weight: 7},
  {dy: 1, dx: -1, weight: 3},
  {dy: 1, dx: 0, weight: 5},
  {dy: 1, dx: 1, weight: 1},
];

function quantizeValue(value: number): number {
  return value < MAX_VALUE / 2 ? 0 : MAX_VALUE;
}

/** Quantizes `rows[y][x]` in place, diffuses its error and returns that error. */
function ditherPixel(rows: number[][], y: number, x: number): number {
  const value = rows[y][x];
  rows[y][x] = quantizeValue(value);
  const error = value - rows[y][x];
  for (const {dy, dx, weight} of NEIGHBORS) {
    if (rows[y + dy]?.[x + dx] !== undefined) {
      rows[y + dy][x + dx] += (error * weight) / 16;
    }
  }
  return error;
}

function isNeighborOffset(rowOffset: number, columnOffset: number): boolean {
  return NEIGHBORS.some(({dy, dx}) => dy === rowOffset && dx === columnOffset);
}

function drawWeights(): Drawing {
  const labels = [
    ['', '', ''],
    ['', 'e', ''],
    ['', '', ''],
  ];
  for (const {dy, dx, weight} of NEIGHBORS) {
    labels[1 + dy][1 + dx] = `${weight}/16`;
  }
  const grid = drawGrid(labels, {
    cellWidth: 64,
    cellHeight: 50,
    tones(row, column) {
      if (row === 1 && column === 1) {
        return 'primary';
      }
      return isNeighborOffset(row - 1, column - 1) ? 'warning' : 'success';
    },
    arrows: NEIGHBORS.map(({dy, dx}) => ({from: [1, 1], to: [1 + dy, 1 + dx]})),
  });
  return addLegend(grid, [
    {tone: 'success', label: 'ustalone'},
    {tone: 'primary', label: 'bieżący'},
    {tone: 'warning', label: 'dostają część błędu'},
  ]);
}

/** Draws `rows` just after the pixel at (`y`, `x`) was quantized. */
function drawState(rows: number[][], y: number, x: number): Drawing {
  return drawGrid(
    rows.map(row => row.map(Math.round)),
    {
      variant: 'lines',
      cellWidth: 32,
      cellHeight: 28,
      tones(row, column): CellTone {
        if (row < y || (row === y && column <= x)) {
          return {fill: rows[row][column] === 0 ? '#000000' : '#FFFFFF'};
        }
        return isNeighborOffset(row - y, column - x) ? 'warning' : 'neutral';
      },
    },
  );
}

function drawWorkedExample(): Drawing {
  const rows = Array.from({length: SAMPLE_SIZE}, () =>
    new Array<number>(SAMPLE_SIZE).fill(SAMPLE_VALUE),
  );
  const steps = [];
  for (let y = 0; y < SAMPLE_SIZE; y++) {
    for (let x = 0; x < SAMPLE_SIZE; x++) {
      const error = ditherPixel(rows, y, x);
      steps.push({
        label: `błąd ${formatCellValue(Math.round(error))}`,
        drawing: drawState(rows, y, x),
      });
    }
  }
  return addLegend(drawSteps(steps, {columns: 3}), [
    {tone: 'warning', label: 'piksele poprawione w tym kroku'},
  ]);
}

function drawPhotos(): Drawing {
  const photo = loadCameraPhoto();
  const {width, height} = photo;
  const rows = Array.from({length: height}, (_, y) => [
    ...photo.data.subarray(y * width, (y + 1) * width),
  ]);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      ditherPixel(rows, y, x);
    }
  }
  const dithered = createRaster(width, height, (x, y) => rows[y][x]);
  const quantized = createRaster(width, height, (x, y) =>
    quantizeValue(getGray(photo, x, y)),
  );
  return arrangeInGrid(
    [
      addCaption(drawPhoto(photo), 'oryginał'),
      addCaption(drawPhoto(quantized, {crisp: true}), 'samo zaokrąglanie'),
      addCaption(
        overlay(
          drawPhoto(dithered, {crisp: true}),
          drawRect(DETAIL_BOX, {
            fill: 'none',
            stroke: 'primary',
            strokeWidth: 2,
            radius: 0,
          }),
        ),
        'rozpraszanie błędu',
      ),
      addCaption(
        drawPhoto(cropRaster(dithered, DETAIL_BOX), {width}),
        'powiększony fragment',
      ),
    ],
    {columns: 2, gap: 12},
  );
}

export const photos = drawPhotos();

export const weights = drawWeights();

export const workedExample = drawWorkedExample();
