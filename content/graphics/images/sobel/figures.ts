import {
  addCaption,
  addTitle,
  arrangeInGrid,
  createRaster,
  drawArrow,
  drawGrid,
  drawPhoto,
  getCenter,
  getGray,
  offsetPoint,
  overlay,
  stackHorizontally,
  wrapDrawings,
  type Drawing,
  type Point,
  type RasterImage,
  type Tone,
} from '@kit';
import {loadCameraPhoto} from '@tools/kit/photos';

const HORIZONTAL_KERNEL = [
  [-1, 0, 1],
  [-2, 0, 2],
  [-1, 0, 1],
];
const VERTICAL_KERNEL = [
  [-1, -2, -1],
  [0, 0, 0],
  [1, 2, 1],
];
const SAMPLE_ROWS = [
  [10, 10, 10, 10, 10],
  [10, 10, 10, 10, 10],
  [10, 10, 90, 90, 90],
  [10, 10, 90, 90, 90],
  [10, 10, 90, 90, 90],
];
const SAMPLE_GRID = {variant: 'lines', cellWidth: 31} as const;
const ARROW_SCALE = 0.036;

function computeGradient(image: RasterImage, x: number, y: number): Point {
  const gradient = {x: 0, y: 0};
  for (let i = 0; i < 3; i++) {
    for (let j = 0; j < 3; j++) {
      const value = getGray(image, x + j - 1, y + i - 1);
      gradient.x += HORIZONTAL_KERNEL[i][j] * value;
      gradient.y += VERTICAL_KERNEL[i][j] * value;
    }
  }
  return gradient;
}

function computeEdgeStrength({x, y}: Point): number {
  return Math.round(Math.hypot(x, y) / 4);
}

function drawKernel(title: string, kernel: number[][]): Drawing {
  const grid = drawGrid(kernel, {
    tones(row, column) {
      const weight = kernel[row][column];
      return weight !== 0 && (weight > 0 ? 'primary' : 'warning');
    },
  });
  return addTitle(grid, title);
}

/** Highlights the cells above the minimum of `rows`. */
function drawValues(title: string, rows: number[][], tone: Tone): Drawing {
  const minValue = Math.min(...rows.flat());
  const grid = drawGrid(rows, {
    ...SAMPLE_GRID,
    tones: (row, column) => rows[row][column] > minValue && tone,
  });
  return addTitle(grid, title);
}

function drawGradientField(gradients: Point[][]): Drawing {
  const grid = drawGrid(
    gradients.map(row => row.map(() => null)),
    {
      ...SAMPLE_GRID,
      tones: (row, column) =>
        SAMPLE_ROWS[row][column] > SAMPLE_ROWS[0][0] && 'warning',
    },
  );
  const arrows = gradients.map((rowGradients, row) =>
    rowGradients.map(({x, y}, column) => {
      if (x === 0 && y === 0) {
        return undefined;
      }
      const center = getCenter(grid.getCellBox(row, column));
      return drawArrow(
        offsetPoint(center, -ARROW_SCALE * x, -ARROW_SCALE * y),
        offsetPoint(center, ARROW_SCALE * x, ARROW_SCALE * y),
        {tone: 'primary'},
      );
    }),
  );
  return addTitle(overlay(grid, arrows.flat()), 'gradient');
}

function drawWorkedExample(): Drawing {
  const image = createRaster(5, 5, (x, y) => SAMPLE_ROWS[y][x]);
  const gradients = SAMPLE_ROWS.map((row, y) =>
    row.map((_, x) => computeGradient(image, x, y)),
  );
  const mapGradients = (getValue: (gradient: Point) => number) =>
    gradients.map(row => row.map(getValue));
  const horizontalComponents = mapGradients(({x}) => x);
  const verticalComponents = mapGradients(({y}) => y);
  return wrapDrawings([
    drawValues('obraz', SAMPLE_ROWS, 'warning'),
    drawGradientField(gradients),
    drawValues('składowa g_{x}', horizontalComponents, 'primary'),
    drawValues('składowa g_{y}', verticalComponents, 'primary'),
    drawValues('wynik g / 4', mapGradients(computeEdgeStrength), 'success'),
  ]);
}

const photo = loadCameraPhoto();

function drawGradientPhoto(
  caption: string,
  getValue: (gradient: Point) => number,
): Drawing {
  const image = createRaster(photo.width, photo.height, (x, y) =>
    getValue(computeGradient(photo, x, y)),
  );
  return addCaption(drawPhoto(image), caption);
}

export const kernels = stackHorizontally(
  [
    drawKernel('maska dla g_{x}', HORIZONTAL_KERNEL),
    drawKernel('maska dla g_{y}', VERTICAL_KERNEL),
  ],
  {gap: 36},
);

export const workedExample = drawWorkedExample();

export const photos = arrangeInGrid(
  [
    addCaption(drawPhoto(photo), 'oryginał'),
    drawGradientPhoto('mapa krawędzi', computeEdgeStrength),
    drawGradientPhoto('składowa pozioma g_{x}', ({x}) => 128 + x / 4),
    drawGradientPhoto('składowa pionowa g_{y}', ({y}) => 128 + y / 4),
  ],
  {columns: 2, gap: 12},
);
