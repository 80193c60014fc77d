import {
  addTitle,
  drawGrid,
  drawRect,
  drawText,
  overlay,
  stackHorizontally,
  stackVertically,
  uniteBoxes,
  type Box,
  type Drawing,
  type GridDrawing,
} from '@kit';
import {clampValue, type Matrix, type PixelCalculation} from './algorithm';

/** `null` is a pixel that has not been computed yet. */
export type PartialImage = (number | null)[][];

const CELL_HEIGHT = 26;

function drawImage(image: PartialImage): GridDrawing {
  return drawGrid(image, {
    variant: 'lines',
    cellWidth: 30,
    cellHeight: CELL_HEIGHT,
    tones(row, column) {
      const gray = image[row][column];
      return gray === null
        ? null
        : {fill: `#${gray.toString(16).padStart(2, '0').repeat(3)}`};
    },
  });
}

/** The `surface` outline keeps the frame visible on every gray level. */
function drawFrame(box: Box): Drawing {
  return overlay(
    drawRect(box, {fill: 'none', stroke: 'surface', strokeWidth: 5, radius: 2}),
    drawRect(box, {fill: 'none', stroke: 'primary', strokeWidth: 3, radius: 2}),
  );
}

function drawProducts(calculation: PixelCalculation): Drawing {
  const drawOperand = (title: string, matrix: Matrix, cellWidth: number) =>
    addTitle(
      drawGrid(matrix, {variant: 'lines', cellWidth, cellHeight: CELL_HEIGHT}),
      title,
    );
  const drawOperator = (symbol: string) =>
    drawText(symbol, {x: 0, y: 1.5 * CELL_HEIGHT});
  return stackHorizontally(
    [
      drawOperand('okno', calculation.neighborhood, 30),
      drawOperator('×'),
      drawOperand('wagi', calculation.rotatedKernel, 25),
      drawOperator('='),
      drawOperand('iloczyny', calculation.products, 41),
    ],
    {gap: 4, align: 'origin'},
  );
}

export function drawCalculation(
  image: Matrix,
  result: PartialImage,
  calculation: PixelCalculation,
): Drawing {
  const {row, column} = calculation;
  const imageGrid = drawImage(image);
  const resultGrid = drawImage(result);
  const windowCorners = [-1, 1].map(offset =>
    imageGrid.getCellBox(
      clampValue(row + offset, image.length - 1),
      clampValue(column + offset, image[0].length - 1),
    ),
  );
  return stackVertically([
    stackHorizontally(
      [
        overlay(
          addTitle(imageGrid, 'obraz'),
          drawFrame(uniteBoxes(windowCorners)),
        ),
        overlay(
          addTitle(resultGrid, 'wynik'),
          drawFrame(resultGrid.getCellBox(row, column)),
        ),
      ],
      {gap: 18, align: 'origin'},
    ),
    drawProducts(calculation),
  ]);
}
