import {
  addCaption,
  arrangeInGrid,
  drawFlowchart,
  drawGrid,
  drawSteps,
  drawTextBox,
  overlay,
  stackHorizontally,
  stackVertically,
  type Drawing,
} from '@kit';
import {
  createEquilateralTriangle,
  listCarpetCells,
  listTriangleCells,
  playChaosGame,
  subdivideTriangle,
} from './algorithm';
import {drawCells, drawChaosGame, drawPolygons} from './drawShapes';

const THUMBNAIL_SIZE = 94.5;
const EXAMPLE_SIZE = 4;
const CELLS_PER_QUADRANT = 3;
const PASCAL_SPACING = 32;
const CHAOS_SEED = 7;

function drawLevel(level: number): Drawing {
  const triangle = createEquilateralTriangle(THUMBNAIL_SIZE);
  const carpetSize = 3 ** level;
  return addCaption(
    stackVertically([
      drawPolygons(subdivideTriangle(triangle, level)),
      drawCells(listCarpetCells(carpetSize), THUMBNAIL_SIZE / carpetSize),
    ]),
    `stopień ${level}`,
  );
}

function drawBoardAfterQuadrant(quadrantIndex: number): Drawing {
  const previousCount = quadrantIndex * CELLS_PER_QUADRANT;
  const ordinals = Array.from({length: EXAMPLE_SIZE}, () =>
    Array<number | null>(EXAMPLE_SIZE).fill(null),
  );
  listTriangleCells(EXAMPLE_SIZE)
    .slice(0, previousCount + CELLS_PER_QUADRANT)
    .forEach(({row, column}, index) => {
      ordinals[row][column] = index + 1;
    });
  return drawGrid(ordinals, {
    variant: 'lines',
    cellWidth: 23,
    cellHeight: 23,
    tones(row, column) {
      const ordinal = ordinals[row][column];
      return (
        ordinal !== null && {tone: 'primary', solid: ordinal > previousCount}
      );
    },
  });
}

function drawPascalRow(row: number): Drawing {
  const boxes: Drawing[] = [];
  let coefficient = 1;
  for (let column = 0; column <= row; column++) {
    const box = {
      x: (column - row / 2) * PASCAL_SPACING,
      y: row * (PASCAL_SPACING - 4),
      width: PASCAL_SPACING - 3,
      height: PASCAL_SPACING - 7,
    };
    const isOdd = coefficient % 2 === 1;
    boxes.push(
      drawTextBox(coefficient, box, {
        tone: isOdd ? 'primary' : 'muted',
        solid: isOdd,
      }),
    );
    coefficient = (coefficient * (row - column)) / (column + 1);
  }
  return overlay(boxes);
}

export const levels = arrangeInGrid([1, 2, 3].map(drawLevel), {
  columns: 3,
  gap: 16,
});

export const flowchart = drawFlowchart(
  [
    {
      if: 'bok = 1',
      then: ['zamaluj (w, k)'],
      else: [
        'd ← bok div 2',
        {call: 'trójkąt(w, k, d)'},
        {call: 'trójkąt(w + d, k, d)'},
        {call: 'trójkąt(w + d, k + d, d)'},
      ],
    },
  ],
  {start: 'trójkąt(w, k, bok)'},
);

export const quadrants = drawSteps(
  ['lewa\ngórna', 'lewa\ndolna', 'prawa\ndolna'].map((label, index) => ({
    label,
    drawing: drawBoardAfterQuadrant(index),
  })),
  {columns: 3},
);

export const pascal = overlay(
  Array.from({length: 8}, (_, row) => drawPascalRow(row)),
);

export const chaos = stackHorizontally(
  [100, 1500].map(pointCount => {
    const triangle = createEquilateralTriangle(154);
    const points = playChaosGame(triangle, pointCount, CHAOS_SEED);
    return addCaption(drawChaosGame(triangle, points), `${pointCount} kropek`);
  }),
);
