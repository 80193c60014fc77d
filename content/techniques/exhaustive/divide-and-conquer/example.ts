import {overlay, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  type InputOf,
  type Stage,
  type Steps,
} from '@player';
import {tileSquare, type Square, type Tile} from './algorithm';
import {drawTiling} from './drawTiling';

const SIZE = 8;
const CELL_SIZE = 35;
const QUADRANT_NAMES = [
  'lewej górnej',
  'prawej górnej',
  'lewej dolnej',
  'prawej dolnej',
];

interface State {
  tiles: Tile[];
  currentSquare?: Square;
}

const fields = {
  row: defineIntegerField({
    label: 'Wiersz odpływu',
    default: 2,
    min: 0,
    max: SIZE - 1,
  }),
  column: defineIntegerField({
    label: 'Kolumna odpływu',
    default: 5,
    min: 0,
    max: SIZE - 1,
  }),
};

function getCellIndex(coordinate: number): number {
  return Math.min(SIZE - 1, Math.max(0, Math.floor(coordinate / CELL_SIZE)));
}

function drawState(
  {tiles, currentSquare}: State,
  stage: Stage<InputOf<typeof fields>>,
): Drawing {
  const boardWidth = SIZE * CELL_SIZE;
  return overlay(
    drawTiling(tiles, {
      size: SIZE,
      drain: [stage.input.row, stage.input.column],
      cellSize: CELL_SIZE,
      currentSquare,
      hasHeaders: true,
      hasNumbers: true,
    }),
    stage.createTouchArea(
      {x: 0, y: 0, width: boardWidth, height: boardWidth},
      {onTap: ({x, y}) => ({row: getCellIndex(y), column: getCellIndex(x)})},
    ),
  );
}

export default defineExample({
  title: 'Płytki w kształcie litery L',
  fields,
  presets: {
    'Odpływ w rogu': {row: 7, column: 0},
    'Odpływ przy środku': {row: 3, column: 3},
  },
  pseudocode: [
    'funkcja pokryj(K, p)',
    '  jeżeli K ma bok 1 to',
    '    zwróć',
    '  podziel K na cztery ćwiartki',
    '  połóż płytkę na środku K,',
    '    omijając ćwiartkę z polem p',
    '  dla każdej ćwiartki C wykonuj',
    '    q ← jedyne zajęte pole w C',
    '    pokryj(C, q)',
  ],
  *run({row, column}): Steps<State> {
    const board = {top: 0, left: 0, size: SIZE};
    const tiles: Tile[] = [];
    for (const tile of tileSquare(board, [row, column])) {
      const {square, occupiedCell, skippedQuadrant} = tile;
      const state = {tiles, currentSquare: square};
      yield {
        state,
        line: 4,
        counters: {Płytki: tiles.length},
        message: `Dzielimy kwadrat o boku ${square.size}. Jego zajęte pole (${occupiedCell.join(', ')}) leży w ${QUADRANT_NAMES[skippedQuadrant]} ćwiartce.`,
      };
      tiles.push(tile);
      yield {
        state,
        line: [5, 6],
        counters: {Płytki: tiles.length},
        message:
          square.size === 2
            ? `Płytka ${tiles.length} domyka kwadrat. W jego ćwiartkach o boku 1 nie ma już nic do zrobienia.`
            : `Płytka ${tiles.length} zajmuje po jednym polu trzech pozostałych ćwiartek. Mamy cztery podproblemy o boku ${square.size / 2}.`,
      };
    }
    yield {
      state: {tiles},
      message: `Płytka ${tiles.length} była ostatnia. Nieprzykryty pozostał tylko odpływ na polu (${row}, ${column}).`,
    };
  },
  draw: drawState,
  hint: 'Dotknij pola, aby przenieść na nie odpływ.',
  legend: {
    primary: 'ramka: kwadrat K',
    accent: 'środek tarasu',
    info: 'środek ćwiartki',
    success: 'kwadrat 2 × 2',
  },
});
