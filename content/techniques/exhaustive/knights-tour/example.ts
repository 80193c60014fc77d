import {overlay, type CellAddress, type Drawing} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  defineToggleField,
  formatCount,
  readNumbers,
  type InputOf,
  type Stage,
  type Steps,
} from '@player';
import {
  findKnightsTour,
  isExcludedByParity,
  numberCells,
  type State,
} from './algorithm';
import {drawSearchState} from './drawSearchState';

const MAX_SIZE = 8;
const MAX_JUMP_COUNT = 1000;
const BOARD_WIDTH = 280;

const LINES: Record<State['action'], number[]> = {
  jump: [7, 8],
  prune: [10, 11],
  backtrack: [12, 13],
  finish: [3, 4],
};

const fields = {
  size: defineIntegerField({
    label: 'Bok szachownicy n',
    default: 5,
    min: 3,
    max: MAX_SIZE,
    random: random => random.integer(5, MAX_SIZE),
  }),
  row: defineIntegerField({
    label: 'Wiersz startu',
    default: 0,
    min: 0,
    max: MAX_SIZE - 1,
  }),
  column: defineIntegerField({
    label: 'Kolumna startu',
    default: 0,
    min: 0,
    max: MAX_SIZE - 1,
  }),
  usesWarnsdorff: defineToggleField({
    label: 'Reguła Warnsdorffa',
    default: true,
  }),
};

function formatCell([row, column]: CellAddress): string {
  return `(${row}, ${column})`;
}

function describeChoice({moves}: State, usesWarnsdorff: boolean): string {
  if (moves.length === 1) {
    return 'Innego ruchu do sprawdzenia nie ma.';
  }
  if (!usesWarnsdorff) {
    return 'To pierwszy niesprawdzony ruch w kolejności zegarowej.';
  }
  const [{exitCount}, nextMove] = moves;
  const exits = formatCount(exitCount, 'wyjście', 'wyjścia', 'wyjść');
  return exitCount === nextMove.exitCount
    ? `Ma ono ${exits} i wygrywa remis z polem ${formatCell(nextMove.cell)}.`
    : `Ma ono ${exits}, najmniej z dostępnych.`;
}

function describeState(state: State, usesWarnsdorff: boolean): string {
  const {action, path, moves} = state;
  const currentCell = formatCell(path[path.length - 1]);
  switch (action) {
    case 'jump':
      return `Numer ${path.length + 1} dostanie pole ${formatCell(moves[0].cell)}. ${describeChoice(state, usesWarnsdorff)}`;
    case 'prune':
      return `Skok na ${formatCell(moves[0].cell)} zawiódł, a później nie da się już tam dotrzeć. Innych ruchów nie sprawdzamy.`;
    case 'backtrack':
      return path.length === 1
        ? `Wszystkie próby zawiodły. Trasa z pola ${currentCell} nie istnieje.`
        : `Z pola ${currentCell} nie da się dokończyć trasy. Wymazujemy numer ${path.length} i wracamy.`;
    case 'finish':
      return `Pole ${currentCell} dostaje numer ${path.length} i trasa jest gotowa. Liczby podają teraz kolejność pól.`;
  }
}

function drawState(
  state: State,
  stage: Stage<InputOf<typeof fields>>,
): Drawing {
  const {size} = stage.input;
  const cellSize = Math.min(48, Math.floor(BOARD_WIDTH / size));
  const getCellIndex = (coordinate: number): number =>
    Math.min(size - 1, Math.max(0, Math.floor(coordinate / cellSize)));
  return overlay(
    drawSearchState(state, size, cellSize),
    stage.createTouchArea(
      {x: 0, y: 0, width: size * cellSize, height: size * cellSize},
      {onTap: ({x, y}) => ({row: getCellIndex(y), column: getCellIndex(x)})},
    ),
  );
}

export default defineExample({
  title: 'Trasa skoczka',
  fields,
  random: (random, {size}) => ({
    row: random.integer(0, size - 1),
    column: random.integer(0, size - 1),
  }),
  presets: {
    'Szachownica 8 × 8': {size: 8, row: 0, column: 0, usesWarnsdorff: true},
    'Reguła się myli': {size: 7, row: 1, column: 5, usesWarnsdorff: true},
    'Bez reguły': {size: 5, row: 0, column: 0, usesWarnsdorff: false},
    'Brak trasy': {size: 3, row: 0, column: 0},
  },
  pseudocode: ({usesWarnsdorff}) => [
    'funkcja skacz(u, k)',
    '  T[u] ← k',
    '  jeżeli k = n · n to',
    '    zwróć prawda',
    '  R ← wyjścia pola u',
    usesWarnsdorff
      ? '  uporządkuj R regułą Warnsdorffa'
      : '  // R ma kolejność zegarową',
    '  dla każdego v z R wykonuj',
    '    jeżeli skacz(v, k + 1) to',
    '      zwróć prawda',
    '    jeżeli v nie ma wyjść to',
    '      przerwij',
    '  T[u] ← 0',
    '  zwróć fałsz',
  ],
  // A jump adds at most one `prune` step and one `backtrack` step.
  maxSteps: 3 * (MAX_JUMP_COUNT + 1),
  *run({size, row, column, usesWarnsdorff}): Steps<State> {
    const start: CellAddress = [row, column];
    if (row >= size || column >= size) {
      throw new InputError(
        `Pole ${formatCell(start)} leży poza planszą. Współrzędne muszą być mniejsze od ${size}.`,
        row >= size ? 'row' : 'column',
      );
    }
    if (isExcludedByParity(size, start)) {
      yield {
        state: {action: 'backtrack', path: [start], moves: []},
        message: `Bok ${size} jest nieparzysty, a pole ${formatCell(start)} ma inny kolor niż rogi. Trasy nie ma, więc jej nie szukamy.`,
      };
      return;
    }
    let jumpCount = 0;
    let backtrackCount = 0;
    for (const state of findKnightsTour(size, start, usesWarnsdorff)) {
      if (state.action === 'jump' && jumpCount === MAX_JUMP_COUNT) {
        yield {
          state,
          message: `Po ${MAX_JUMP_COUNT} skokach trasa wciąż nie jest gotowa. Tu kończymy pokaz, choć algorytm szukałby dalej.`,
        };
        return;
      }
      if (state.action === 'jump') {
        jumpCount++;
      } else if (state.action === 'backtrack' && state.path.length > 1) {
        backtrackCount++;
      }
      yield {
        state,
        line: LINES[state.action],
        counters: {Skoki: jumpCount, Nawroty: backtrackCount},
        message: describeState(state, usesWarnsdorff),
      };
    }
  },
  draw: drawState,
  hint: 'Liczba na dostępnym polu to jego wyjścia. Dotknij dowolnego pola, aby zacząć z niego.',
  legend: {
    primary: 'odwiedzone',
    warning: 'dostępne',
    success: 'wybrane',
    danger: 'ślepy zaułek',
  },
  programs: {
    parseInput(text) {
      const [size, row, column] = readNumbers(text);
      return {size, row, column};
    },
    formatOutput: ({action, path}, {size}) =>
      action === 'finish'
        ? numberCells(size, path)
            .map(numbers => numbers.join(' '))
            .join('\n')
        : 'BRAK',
  },
});
