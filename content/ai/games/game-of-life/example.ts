import {overlay, uniteBoxes} from '@kit';
import {
  defineExample,
  defineGridField,
  defineIntegerField,
  defineToggleField,
  formatCount,
  type Steps,
} from '@player';
import {
  GLIDER,
  LIGHTWEIGHT_SPACESHIP,
  R_PENTOMINO,
  TOAD,
  computeNextGeneration,
  createBoard,
  isAlive,
  listLiveCells,
  type Board,
} from './algorithm';
import {drawBoard} from './drawBoard';

const ROW_COUNT = 10;
const COLUMN_COUNT = 12;

interface State {
  board: Board;
  previous: Board;
  generation: number;
}

function createExampleBoard(pattern: Board): Board {
  return createBoard(pattern, ROW_COUNT, COLUMN_COUNT);
}

/** Counts the cells that are alive in `board` and dead in `other`. */
function countExclusiveCells(board: Board, other: Board): number {
  return listLiveCells(board).filter(
    ([row, column]) => !isAlive(other, row, column),
  ).length;
}

function describeChange({board, previous, generation}: State): string {
  if (listLiveCells(board).length === 0) {
    return `W pokoleniu ${generation} nie żyje już żadna komórka. Pusta plansza pozostanie pusta.`;
  }
  const birthCount = countExclusiveCells(board, previous);
  const deathCount = countExclusiveCells(previous, board);
  return `Pokolenie ${generation} zyskuje ${formatCount(birthCount, 'nową komórkę', 'nowe komórki', 'nowych komórek')}, a przez samotność lub tłok traci ${deathCount}.`;
}

function describeRepetition(
  generation: number,
  lastOccurrence: number,
): string {
  const period = generation - lastOccurrence;
  return period === 1
    ? 'Nic się nie rodzi ani nie ginie. Ten układ to martwa natura.'
    : `Plansza wygląda jak w pokoleniu ${lastOccurrence}, więc gra powtarza się z okresem ${period}.`;
}

export default defineExample({
  title: 'Gra w życie',
  fields: {
    board: defineGridField({
      label: 'Układ początkowy',
      default: createExampleBoard(GLIDER),
      brushes: [
        {symbol: '.', label: 'Martwa'},
        {symbol: '#', label: 'Żywa', tone: 'primary', solid: true},
      ],
      random: random =>
        random.array(ROW_COUNT, () => random.string(COLUMN_COUNT, '#..')),
    }),
    generationCount: defineIntegerField({
      label: 'Liczba pokoleń t',
      default: 40,
      min: 0,
      max: 100,
      random: false,
    }),
    isTorus: defineToggleField({
      label: 'Sklejone brzegi (torus)',
      default: true,
    }),
    showsCounts: defineToggleField({
      label: 'Pokaż liczby żywych sąsiadów',
      default: false,
    }),
  },
  presets: {
    Szybowiec: {board: createExampleBoard(GLIDER)},
    Żabka: {board: createExampleBoard(TOAD)},
    'Lekki statek': {board: createExampleBoard(LIGHTWEIGHT_SPACESHIP)},
    'R-pentomino': {board: createExampleBoard(R_PENTOMINO)},
    'Pusta plansza': {board: createExampleBoard(['.'])},
  },
  pseudocode: [
    'dla k = 1, 2, …, t wykonuj',
    '  b ← nowa plansza z samych zer',
    '  dla r = 0, 1, …, n − 1 wykonuj',
    '    dla c = 0, 1, …, m − 1 wykonuj',
    '      s ← żywi sąsiedzi (r, c) w a',
    '      jeżeli s = 3 to',
    '        b[r][c] ← 1',
    '      jeżeli s = 2 to',
    '        b[r][c] ← a[r][c]',
    '  a ← b',
  ],
  *run({board, generationCount, isTorus}): Steps<State> {
    const state = {board, previous: board, generation: 0};
    const lastOccurrences = new Map([[board.join(''), 0]]);
    let population = listLiveCells(board).length;
    yield {
      state,
      line: 1,
      counters: {Pokolenie: 0, Żywe: population},
      message:
        population === 0
          ? 'Plansza jest pusta. Dotknij kilku sąsiednich pól, aby je ożywić.'
          : `Układ początkowy ma ${formatCount(population, 'żywą komórkę', 'żywe komórki', 'żywych komórek')}.`,
    };
    // An empty board also gets generation 1. If its first step were the last,
    // the player would answer a tap with the final generation.
    for (let generation = 1; generation <= generationCount; generation++) {
      state.generation = generation;
      state.previous = state.board;
      state.board = computeNextGeneration(state.previous, isTorus);
      population = listLiveCells(state.board).length;
      const key = state.board.join('');
      const lastOccurrence = lastOccurrences.get(key);
      lastOccurrences.set(key, generation);
      yield {
        state,
        line: [5, 6, 7, 8, 9, 10],
        counters: {Pokolenie: generation, Żywe: population},
        message:
          lastOccurrence === undefined || population === 0
            ? describeChange(state)
            : describeRepetition(generation, lastOccurrence),
      };
      if (population === 0) {
        break;
      }
    }
  },
  draw({board, previous}, stage) {
    const {showsCounts, isTorus} = stage.input;
    const grid = drawBoard(board, {
      cellSize: 26,
      previous,
      showsCounts,
      isTorus,
    });
    const cells = uniteBoxes([
      grid.getCellBox(0, 0),
      grid.getCellBox(board.length - 1, board[0].length - 1),
    ]);
    return overlay(grid, stage.editGrid('board', cells));
  },
  hint: 'Rysując palcem, zmieniasz układ początkowy, czyli pokolenie 0.',
  afterTap: 'start',
  legend: {
    primary: 'żywa',
    success: 'nowo narodzona',
    danger: 'właśnie zginęła',
  },
  programs: {
    parseInput(text) {
      const [, , generationCount, ...board] = text.trim().split(/\s+/);
      return {board, generationCount: Number(generationCount)};
    },
    formatOutput: ({board}) => board.join('\n'),
  },
});
