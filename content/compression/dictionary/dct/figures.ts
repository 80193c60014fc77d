import {
  addCaption,
  arrangeInGrid,
  createRaster,
  drawArray,
  drawGrid,
  drawPhoto,
  drawRaster,
  drawSteps,
  drawText,
  getGray,
  overlay,
  translate,
  type Drawing,
} from '@kit';
import {loadCameraPhoto} from '@tools/kit/photos';
import {
  BLOCK_SIZE,
  CELLS,
  COSINES,
  EXAMPLE_BLOCK,
  INDEXES,
  ZIGZAG,
  compressBlock,
  compressImage,
  listCode,
  type Matrix,
} from './algorithm';

const PATTERN_WIDTH = 32;
const PATTERN_PITCH = 36;
const CELL_SIZE = {cellWidth: 40, cellHeight: 26};
const MIN_HIGHLIGHTED_MAGNITUDE = 15;

const example = compressBlock(EXAMPLE_BLOCK, 50);
const code = listCode(example.quantized);
const photo = loadCameraPhoto();

function drawPattern(u: number, v: number): Drawing {
  const pattern = createRaster(
    BLOCK_SIZE,
    BLOCK_SIZE,
    (x, y) => 128 + 100 * COSINES[u][y] * COSINES[v][x],
  );
  return translate(
    drawRaster(pattern, {width: PATTERN_WIDTH}),
    v * PATTERN_PITCH,
    u * PATTERN_PITCH,
  );
}

function drawPatternHeaders(index: number): Drawing {
  const center = index * PATTERN_PITCH + PATTERN_WIDTH / 2;
  return overlay(
    drawText(index === 0 ? 'v = 0' : index, {x: center, y: -12}, {size: 12}),
    drawText(
      index === 0 ? 'u = 0' : index,
      {x: -6, y: center},
      {size: 12, anchor: 'right'},
    ),
  );
}

/** The labels are white, so every gray level must be below 118. */
function drawPixels(block: Matrix): Drawing {
  return drawGrid(block, {
    ...CELL_SIZE,
    variant: 'lines',
    tones: (row, column) => ({
      fill: `#${block[row][column].toString(16).padStart(2, '0').repeat(3)}`,
      color: '#ffffff',
    }),
  });
}

function drawCompressedPhoto(quality: number): Drawing {
  const image = Array.from({length: photo.height}, (_row, y) =>
    Array.from({length: photo.width}, (_pixel, x) => getGray(photo, x, y)),
  );
  const {blocks, decoded} = compressImage(image, quality);
  const values = blocks.flatMap(({quantized}) => quantized.flat());
  const nonZeroCount = values.filter(value => value !== 0).length;
  const percent = Math.round((100 * nonZeroCount) / values.length);
  return addCaption(
    drawPhoto(createRaster(photo.width, photo.height, (x, y) => decoded[y][x])),
    `jakość ${quality}: zostaje ${percent}%`,
  );
}

export const basis = overlay(
  CELLS.map(([u, v]) => drawPattern(u, v)),
  INDEXES.map(drawPatternHeaders),
);

export const transform = drawSteps(
  [
    {label: 'jasności pikseli', drawing: drawPixels(EXAMPLE_BLOCK)},
    {
      label: 'współczynniki F w zaokrągleniu',
      drawing: drawGrid(
        example.coefficients.map(row => row.map(Math.round)),
        {
          ...CELL_SIZE,
          variant: 'lines',
          tones: (u, v) =>
            Math.abs(example.coefficients[u][v]) >= MIN_HIGHLIGHTED_MAGNITUDE &&
            'primary',
        },
      ),
    },
  ],
  {columns: 1},
);

export const reconstruction = drawSteps(
  [
    {
      label: 'po kwantyzacji',
      drawing: drawGrid(example.quantized, {
        ...CELL_SIZE,
        cellHeight: 34,
        variant: 'lines',
        tones: (u, v) => (example.quantized[u][v] === 0 ? 'muted' : 'success'),
        path: ZIGZAG.slice(0, code.length),
      }),
    },
    {
      label: 'ciąg odczytany zygzakiem',
      drawing: drawArray(code, {
        indexes: false,
        columns: 7,
        tones: index => code[index] !== 0 && 'success',
      }),
    },
    {label: 'odtworzone piksele', drawing: drawPixels(example.decoded)},
  ],
  {columns: 1, firstNumber: 3},
);

export const qualities = arrangeInGrid(
  [
    addCaption(drawPhoto(photo), 'oryginał'),
    ...[50, 20, 10].map(drawCompressedPhoto),
  ],
  {columns: 2, gap: 12},
);
