import {
  drawPolygon,
  drawRect,
  inflateBox,
  overlay,
  reserveSpace,
  type Drawing,
  type Point,
} from '@kit';
import {
  defineChoiceField,
  defineExplorer,
  defineHiddenField,
  defineSliderField,
  formatCount,
  formatDecimal,
  type Step,
} from '@player';
import {
  createEquilateralTriangle,
  listCarpetCells,
  listTriangleCells,
  playChaosGame,
  subdivideTriangle,
  type Cell,
  type Triangle,
} from './algorithm';
import {drawCells, drawChaosGame, drawPolygons} from './drawShapes';

const FRAME = {x: 0, y: 0, width: 270, height: 270};
const OUTER_TRIANGLE = createEquilateralTriangle(FRAME.width);
const OUTLINE_STYLE = {fill: 'none', stroke: 'grid', radius: 0} as const;

type State =
  | {type: 'board'; size: number; cells: Cell[]}
  | {type: 'triangles'; triangles: Triangle[]}
  | {type: 'points'; points: Point[]};

function takePercentage<Item>(items: Item[], percentage: number): Item[] {
  return items.slice(0, Math.ceil((items.length * percentage) / 100));
}

function formatPercentage(ratio: number): string {
  return `${formatDecimal(100 * ratio, 1)}%`;
}

function createBoardStep(
  listCells: (size: number) => Cell[],
  size: number,
  progress: number,
): Step<State> {
  const allCells = listCells(size);
  const cells = takePercentage(allCells, progress);
  return {
    state: {type: 'board', size, cells},
    message: `Cała figura zajmuje ${formatCount(allCells.length, 'kratkę', 'kratki', 'kratek')}, czyli ${formatPercentage(allCells.length / size ** 2)} planszy o boku ${size}.`,
    counters: {Narysowane: cells.length},
  };
}

function createTriangleStep(level: number, progress: number): Step<State> {
  const allTriangles = subdivideTriangle(OUTER_TRIANGLE, level);
  const triangles = takePercentage(allTriangles, progress);
  return {
    state: {type: 'triangles', triangles},
    message: `Figura stopnia ${level} to ${formatCount(allTriangles.length, 'trójkąt', 'trójkąty', 'trójkątów')} i ${formatPercentage(allTriangles.length / 4 ** level)} początkowego pola.`,
    counters: {Narysowane: triangles.length},
  };
}

function createChaosStep(pointCount: number, seed: number): Step<State> {
  return {
    state: {
      type: 'points',
      points: playChaosGame(OUTER_TRIANGLE, pointCount, seed),
    },
    message: `Przeszliśmy ${pointCount} razy połowę odległości do wylosowanego wierzchołka.`,
    counters: {Narysowane: pointCount},
  };
}

function drawState(state: State): Drawing {
  switch (state.type) {
    case 'board':
      return overlay(
        drawRect(FRAME, OUTLINE_STYLE),
        drawCells(state.cells, FRAME.width / state.size),
      );
    case 'triangles':
      return overlay(
        drawPolygon(OUTER_TRIANGLE, OUTLINE_STYLE),
        drawPolygons(state.triangles),
      );
    case 'points':
      return drawChaosGame(OUTER_TRIANGLE, state.points);
  }
}

function formatBoard(size: number, cells: Cell[]): string {
  const rows = Array.from({length: size}, () => Array<string>(size).fill('.'));
  for (const {row, column} of cells) {
    rows[row][column] = '#';
  }
  return rows.map(row => row.join('')).join('\n');
}

export default defineExplorer({
  title: 'Trójkąt i dywan Sierpińskiego',
  fields: {
    shape: defineChoiceField({
      label: 'Figura',
      default: 'triangle',
      options: {
        triangle: 'Trójkąt',
        gridTriangle: 'Trójkąt z kratek',
        carpet: 'Dywan',
        chaos: 'Gra w chaos',
      },
    }),
    triangleLevel: defineSliderField({
      label: 'Stopień trójkąta',
      default: 4,
      min: 0,
      max: 7,
    }),
    carpetLevel: defineSliderField({
      label: 'Stopień dywanu',
      default: 3,
      min: 0,
      max: 4,
    }),
    progress: defineSliderField({
      label: 'Postęp rekurencji',
      default: 100,
      min: 1,
      max: 100,
      formatValue: value => `${value}%`,
    }),
    pointCount: defineSliderField({
      label: 'Liczba kropek',
      default: 2000,
      min: 20,
      max: 6000,
      step: 20,
    }),
    seed: defineHiddenField({
      default: 1,
      random: random => random.integer(1, 1e6),
    }),
  },
  visibleWhen: {
    triangleLevel: ({shape}) =>
      shape === 'triangle' || shape === 'gridTriangle',
    carpetLevel: ({shape}) => shape === 'carpet',
    progress: ({shape}) => shape !== 'chaos',
    pointCount: ({shape}) => shape === 'chaos',
  },
  random: random => ({
    triangleLevel: random.integer(1, 7),
    carpetLevel: random.integer(1, 4),
  }),
  run({
    shape,
    triangleLevel,
    carpetLevel,
    progress,
    pointCount,
    seed,
  }): Step<State> {
    switch (shape) {
      case 'triangle':
        return createTriangleStep(triangleLevel, progress);
      case 'gridTriangle':
        return createBoardStep(listTriangleCells, 2 ** triangleLevel, progress);
      case 'carpet':
        return createBoardStep(listCarpetCells, 3 ** carpetLevel, progress);
      case 'chaos':
        return createChaosStep(pointCount, seed);
    }
  },
  draw: state => overlay(reserveSpace(inflateBox(FRAME, 2)), drawState(state)),
  programs: {
    parseInput(text) {
      const [shape, level] = text.trim().split(/\s+/);
      return shape === 'T'
        ? {shape: 'gridTriangle' as const, triangleLevel: Number(level)}
        : {shape: 'carpet' as const, carpetLevel: Number(level)};
    },
    formatOutput: state =>
      state.type === 'board' ? formatBoard(state.size, state.cells) : '',
  },
});
