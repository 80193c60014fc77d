import {
  addLegend,
  addTitle,
  drawChessboard,
  drawFlowchart,
  drawSteps,
  drawTree,
  stackHorizontally,
  type ChessPiece,
  type Drawing,
  type Tone,
} from '@kit';
import {listSafeColumns, placeQueens, type State} from './algorithm';

const SIZE = 4;

function listPositions(size: number, action: State['action']): number[][] {
  return [...placeQueens(size)]
    .filter(state => state.action === action)
    .map(({queens}) => queens);
}

const positions = listPositions(SIZE, 'place');
const solutions = listPositions(SIZE, 'solution');
const leaves = positions.filter(
  queens => listSafeColumns(SIZE, queens).length === 0,
);

function hasPrefix(queens: number[], prefix: number[]): boolean {
  return prefix.every((column, row) => queens[row] === column);
}

function isSolutionPrefix(queens: number[]): boolean {
  return solutions.some(solution => hasPrefix(solution, queens));
}

function createPieces(queens: number[], tone: Tone): ChessPiece[] {
  return queens.map((column, row) => ({
    cell: [row, column],
    piece: 'queen',
    tone,
  }));
}

function drawDiagonalIndexes(
  getIndex: (row: number, column: number) => number,
): Drawing {
  const indexes = [0, 1, 2, 3];
  return drawChessboard(SIZE, {
    values: indexes.map(row => indexes.map(column => getIndex(row, column))),
    pieces: [{cell: [1, 2], piece: 'queen', tone: 'primary'}],
    tones: (row, column) =>
      getIndex(row, column) === getIndex(1, 2) ? 'primary' : {fill: 'none'},
    rowHeaders: true,
    columnHeaders: true,
    cellWidth: 32,
  });
}

function drawLeaf(queens: number[]): Drawing {
  return drawChessboard(SIZE, {
    pieces: createPieces(
      queens,
      queens.length === SIZE ? 'success' : 'primary',
    ),
    values: Array.from({length: SIZE}, (_, row) =>
      Array(SIZE).fill(row === queens.length ? '✗' : null),
    ),
    tones: row => row === queens.length && 'danger',
    rowHeaders: true,
    columnHeaders: true,
    cellWidth: 30,
  });
}

export const diagonals = stackHorizontally([
  addTitle(
    drawDiagonalIndexes((row, column) => row + column),
    's = r + c',
  ),
  addTitle(
    drawDiagonalIndexes((row, column) => row - column + SIZE - 1),
    'd = r − c + 3',
  ),
]);

export const flowchart = drawFlowchart(
  [
    {if: 'r = n', then: [{output: 'h'}, {stop: true}]},
    {
      for: 'c',
      from: 0,
      to: 'n − 1',
      do: [
        {
          if: '(r, c) bezpieczne',
          then: [
            'h[r] ← c\nzajmij kolumnę i przekątne',
            {call: 'ustaw(r + 1)'},
            'zwolnij kolumnę i przekątne',
          ],
        },
      ],
    },
  ],
  {start: 'ustaw(r)'},
);

export const trace = drawSteps(
  leaves.slice(0, 4).map(queens => ({
    label: `Kolumny ${queens.join(', ')}`,
    drawing: drawLeaf(queens),
  })),
  {columns: 2},
);

export const searchTree = addLegend(
  drawTree<{queens: number[]}>(
    {queens: []},
    {
      children: parent =>
        positions
          .filter(queens => queens.length === parent.queens.length + 1)
          .filter(queens => hasPrefix(queens, parent.queens))
          .map(queens => ({queens})),
      labels: ({queens}) => queens.at(-1) ?? 'start',
      tones: ({queens}) =>
        isSolutionPrefix(queens)
          ? 'success'
          : leaves.includes(queens) && 'danger',
      edges: ({queens}) => isSolutionPrefix(queens) && 'success',
      levelNotes: ['', 'r = 0', 'r = 1', 'r = 2', 'r = 3'],
    },
  ),
  [
    {tone: 'success', label: 'ścieżka do rozwiązania', symbol: 'circle'},
    {tone: 'danger', label: 'ślepy zaułek', symbol: 'circle'},
  ],
);

export const eightQueens = drawChessboard(8, {
  pieces: createPieces(listPositions(8, 'solution')[0], 'success'),
  rowHeaders: true,
  columnHeaders: true,
  cellWidth: 30,
});
