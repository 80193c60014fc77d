import {
  ORIGIN,
  addCaption,
  arrangeInGrid,
  drawPlane,
  drawSteps,
  drawText,
  stackVertically,
  type Drawing,
  type FigureStep,
  type Size,
} from '@kit';
import {moveForward, rewriteWord, traceTurtle} from './algorithm';
import {drawSegments} from './drawSegments';
import {
  BINARY_TREE,
  DRAGON_CURVE,
  HILBERT_CURVE,
  KOCH_SNOWFLAKE,
  PLANT,
  type LSystem,
} from './systems';

/** The indexes that split the worked example's word into the steps of the text. */
const STEP_BOUNDARIES = [0, 2, 5, 14, 17];

function expandSystem({axiom, rules, generationCount}: LSystem): string {
  let word = axiom;
  for (let generation = 0; generation < generationCount; generation++) {
    word = rewriteWord(word, rules);
  }
  return word;
}

function drawSystem(system: LSystem, size: Size): Drawing {
  const {segments} = traceTurtle(expandSystem(system), system.angle);
  return drawSegments(segments, size);
}

function createWalkStep(start: number, end: number): FigureStep {
  const word = expandSystem({...BINARY_TREE, generationCount: 2});
  const {segments, turtle, stack} = traceTurtle(
    word.slice(0, end),
    BINARY_TREE.angle,
  );
  const plane = drawPlane(
    {x: [-2, 2], y: [0, 4], axes: false, margin: 2, maxWidth: 136},
    [
      {polylines: segments, tone: 'primary', strokeWidth: 2.5},
      {vector: [turtle, moveForward(turtle, 0.75)], tone: 'warning'},
      {point: turtle, tone: 'warning'},
      {
        points: stack,
        tone: 'accent',
        hollow: true,
        labels: stack.map(() => 'na stosie'),
      },
    ],
  );
  return {
    label: `kierunek ${turtle.heading}°`,
    drawing: stackVertically(
      [plane, drawText(word.slice(start, end), ORIGIN, {font: 'mono'})],
      {gap: 4},
    ),
  };
}

function drawGalleryItem(name: string, system: LSystem): Drawing {
  return addCaption(
    drawSystem(system, {width: 146, height: 146}),
    `${name}, n = ${system.generationCount}`,
  );
}

export const walk = drawSteps(
  STEP_BOUNDARIES.slice(1).map((end, index) =>
    createWalkStep(STEP_BOUNDARIES[index], end),
  ),
  {columns: 2},
);

export const generations = arrangeInGrid(
  [1, 2, 3, 4, 5, 6].map(generationCount =>
    addCaption(
      drawSystem({...BINARY_TREE, generationCount}, {width: 96, height: 130}),
      `n = ${generationCount}`,
    ),
  ),
  {columns: 3},
);

export const gallery = arrangeInGrid(
  [
    drawGalleryItem('płatek Kocha', KOCH_SNOWFLAKE),
    drawGalleryItem('smok Heighwaya', DRAGON_CURVE),
    drawGalleryItem('krzywa Hilberta', HILBERT_CURVE),
    drawGalleryItem('roślina', PLANT),
  ],
  {columns: 2, gap: 18},
);
