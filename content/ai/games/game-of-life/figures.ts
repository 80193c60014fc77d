import {
  addCaption,
  addLegend,
  addTitle,
  arrangeInGrid,
  createPlot,
  drawFlowchart,
  drawPlot,
  overlay,
  placeAt,
  stackHorizontally,
  wrapDrawings,
  type Drawing,
} from '@kit';
import {
  GLIDER,
  LIGHTWEIGHT_SPACESHIP,
  R_PENTOMINO,
  TOAD,
  computeNextGeneration,
  createBoard,
  listLiveCells,
  type Board,
} from './algorithm';
import {drawBoard} from './drawBoard';
import {advanceLiveCells} from './sparseLife';

const PLOTTED_GENERATION_COUNT = 1250;
// Gliders cover a cell in four generations, so none meet on this torus.
const TORUS_SIZE = 1000;

const generations = [createBoard(GLIDER, 6, 6)];
for (let index = 0; index < 4; index++) {
  generations.push(computeNextGeneration(generations[index]));
}

function addCellLegend(drawing: Drawing): Drawing {
  return addLegend(drawing, [
    {tone: 'primary', solid: true, label: 'żywa'},
    {tone: 'success', solid: true, label: 'nowo narodzona'},
    {tone: 'danger', label: 'właśnie zginęła'},
  ]);
}

function drawPattern(pattern: Board, name: string): Drawing {
  return addCaption(
    drawBoard(createBoard(pattern, 6, 7), {cellSize: 13}),
    name,
  );
}

function measurePopulation(pattern: Board): [number, number][] {
  let liveCells = new Set(
    listLiveCells(pattern).map(([row, column]) => row * TORUS_SIZE + column),
  );
  const samples: [number, number][] = [];
  for (let index = 0; index <= PLOTTED_GENERATION_COUNT; index++) {
    samples.push([index, liveCells.size]);
    liveCells = advanceLiveCells(liveCells, TORUS_SIZE, TORUS_SIZE);
  }
  return samples;
}

function drawPopulation(): Drawing {
  const samples = measurePopulation(R_PENTOMINO);
  const peak = samples.reduce((best, sample) =>
    sample[1] > best[1] ? sample : best,
  );
  const plot = createPlot({
    x: {range: [0, PLOTTED_GENERATION_COUNT], title: 'pokolenie'},
    y: {range: [0, 400], title: 'żywe komórki'},
  });
  return overlay(
    drawPlot(plot, [
      {polyline: samples, tone: 'primary', strokeWidth: 1},
      {point: peak, tone: 'accent', label: String(peak[1])},
    ]),
    placeAt(drawBoard(R_PENTOMINO, {cellSize: 14}), plot.toDrawing([130, 335])),
  );
}

export const flowchart = drawFlowchart(
  [
    's ← liczba żywych\nsąsiadów (r, c) w a',
    {if: 's = 3', then: [{return: '1'}]},
    {if: 's = 2', then: [{return: 'a[r][c]'}]},
    {return: '0'},
  ],
  {start: 'nowy stan (r, c)'},
);

export const firstGeneration = addCellLegend(
  stackHorizontally([
    addTitle(
      drawBoard(generations[0], {
        cellSize: 22,
        showsCounts: true,
        showsHeaders: true,
      }),
      'pokolenie 0',
    ),
    addTitle(
      drawBoard(generations[1], {
        cellSize: 22,
        previous: generations[0],
        showsHeaders: true,
      }),
      'pokolenie 1',
    ),
  ]),
);

export const flight = addCellLegend(
  wrapDrawings(
    [2, 3, 4].map(index =>
      addTitle(
        drawBoard(generations[index], {
          cellSize: 16,
          previous: generations[index - 1],
        }),
        `pokolenie ${index}`,
      ),
    ),
  ),
);

export const patterns = arrangeInGrid(
  [
    addTitle(drawPattern(['##', '##'], 'blok'), 'martwe natury'),
    addTitle(drawPattern(['###'], 'migacz'), 'oscylatory'),
    addTitle(drawPattern(GLIDER, 'szybowiec'), 'statki'),
    drawPattern(['.##.', '#..#', '.##.'], 'ul'),
    drawPattern(TOAD, 'żabka'),
    drawPattern(LIGHTWEIGHT_SPACESHIP, 'lekki statek'),
  ],
  {columns: 3},
);

export const population = drawPopulation();
