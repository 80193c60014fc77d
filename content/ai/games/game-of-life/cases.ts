import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {
  GLIDER,
  createBoard,
  listLiveCells,
  mapCells,
  type Board,
} from './algorithm';
import {advanceLiveCells} from './sparseLife';

const random = createRandom(1);
const gliderBoard = createBoard(GLIDER, 6, 6);
const cornerBlock = ['#...#', '.....', '.....', '#...#'];

function createCase(
  name: string,
  board: Board,
  generationCount: number,
  expected: Board,
): TestCase {
  return {
    name,
    input: formatLines([
      [board.length, board[0].length, generationCount],
      ...board,
    ]),
    expected: formatLines(expected),
  };
}

/** The answer comes from the set-based method, which no program uses. */
function createRandomCase(
  name: string,
  rowCount: number,
  columnCount: number,
  generationCount: number,
): TestCase {
  const board = random.array(rowCount, () => random.string(columnCount, '#..'));
  let liveCells = new Set(
    listLiveCells(board).map(([row, column]) => row * columnCount + column),
  );
  for (let generation = 0; generation < generationCount; generation++) {
    liveCells = advanceLiveCells(liveCells, rowCount, columnCount);
  }
  const expected = mapCells(board, (row, column) =>
    liveCells.has(row * columnCount + column) ? '#' : '.',
  ).map(cells => cells.join(''));
  return createCase(name, board, generationCount, expected);
}

export default defineCases({
  input:
    'Liczby wierszy $n \\ge 1$, kolumn $m \\ge 1$ i pokoleń $t \\ge 0$, a pod nimi $n$ wierszy po $m$ znaków: `#` to komórka żywa, a `.` martwa. Brzegi są sklejone, więc przy boku krótszym niż 3 ta sama komórka bywa sąsiadem z kilku stron i tyle razy się liczy.',
  output: 'Plansza po $t$ pokoleniach, zapisana tymi samymi znakami.',
  cases: [
    createCase('worked example', gliderBoard, 4, [
      '......',
      '......',
      '...#..',
      '....#.',
      '..###.',
      '......',
    ]),
    createCase('zero generations', gliderBoard, 0, gliderBoard),
    createCase('glider wraps around the torus', gliderBoard, 24, gliderBoard),
    createCase('block split among four corners', cornerBlock, 3, cornerBlock),
    createCase('one cell', ['#'], 1, ['.']),
    createRandomCase('one row', 1, 12, 2),
    createRandomCase('small random board', 10, 12, 15),
    createRandomCase('large random board', 45, 30, 25),
  ],
});
