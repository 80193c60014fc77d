import {
  addLegend,
  addTitle,
  drawGrid,
  drawText,
  getCenter,
  overlay,
  stackHorizontally,
  type Box,
  type CellTone,
  type CellValue,
  type Drawing,
} from '@kit';
import {
  CELLS,
  WORKED_EXAMPLE,
  hasCommonUnit,
  listCandidates,
  parseBoard,
  solveSudoku,
  type Cell,
} from './algorithm';
import {drawBoard} from './drawBoard';

const MIDDLE_COLUMNS = [3, 4, 5];

const states = Array.from(solveSudoku(parseBoard(WORKED_EXAMPLE)), state => ({
  ...state,
  board: state.board.map(digits => [...digits]),
}));
const choiceStates = states.filter(state => 'choice' in state);
const [firstPlacement] = choiceStates;
const [guess] = choiceStates.filter(({choice}) => choice.candidates.length > 1);
const [conflict] = choiceStates.filter(({action}) => action === 'conflict');
const boardBeforeGuess = states[states.indexOf(guess) - 1].board;
const solution = states[states.length - 1].board;

function isSameCell(first: Cell, second: Cell): boolean {
  return first.row === second.row && first.column === second.column;
}

/** Writes at most two digits a line. */
function drawCandidates(digits: number[], box: Box): Drawing {
  const lines = [digits.slice(0, 2).join(' '), digits.slice(2).join(' ')];
  return drawText(lines.join('\n').trim(), getCenter(box), {size: 11});
}

function drawBranch(board: number[][], conflictCell?: Cell): Drawing {
  const isConflict = (cell: Cell): boolean =>
    conflictCell !== undefined && isSameCell(cell, conflictCell);

  function getValue(cell: Cell): CellValue {
    return isConflict(cell) ? '✗' : board[cell.row][cell.column] || null;
  }

  function getTone(cell: Cell): CellTone {
    const {row, column} = cell;
    if (isConflict(cell)) {
      return 'danger';
    }
    if (isSameCell(cell, guess.choice)) {
      return {tone: 'primary', solid: true};
    }
    return board[row][column] !== boardBeforeGuess[row][column] && 'info';
  }

  return drawGrid(
    board.map((_, row) =>
      MIDDLE_COLUMNS.map(column => getValue({row, column})),
    ),
    {
      variant: 'lines',
      blockSize: [3, 3],
      rowHeaders: true,
      columnHeaders: MIDDLE_COLUMNS[0],
      cellWidth: 33,
      cellHeight: 30,
      tones: (row, index) => getTone({row, column: MIDDLE_COLUMNS[index]}),
    },
  );
}

export const firstDigit = addLegend(
  drawBoard(firstPlacement.board, cell =>
    isSameCell(cell, firstPlacement.choice)
      ? {tone: 'primary', solid: true}
      : hasCommonUnit(cell, firstPlacement.choice) && 'warning',
  ),
  [
    {tone: 'primary', solid: true, label: 'pierwszy wpis'},
    {tone: 'warning', label: 'jego wiersz, kolumna i blok'},
  ],
);

const emptyCells = CELLS.filter(
  ({row, column}) => boardBeforeGuess[row][column] === 0,
);
const candidateGrid = drawBoard(boardBeforeGuess, cell =>
  isSameCell(cell, guess.choice)
    ? 'primary'
    : boardBeforeGuess[cell.row][cell.column] === 0 && 'warning',
);

export const candidates = addLegend(
  overlay(
    candidateGrid,
    emptyCells.map(cell =>
      drawCandidates(
        listCandidates(boardBeforeGuess, cell),
        candidateGrid.getCellBox(cell.row, cell.column),
      ),
    ),
  ),
  [
    {tone: 'primary', label: 'wybrane pole'},
    {tone: 'warning', label: 'pozostałe puste pola'},
  ],
);

export const branches = addLegend(
  stackHorizontally(
    [
      addTitle(drawBranch(conflict.board, conflict.choice), 'próba z jedynką'),
      addTitle(drawBranch(solution), 'próba z czwórką'),
    ],
    {gap: 32},
  ),
  [
    {tone: 'primary', solid: true, label: 'zgadywana'},
    {tone: 'info', label: 'wymuszone'},
    {tone: 'danger', label: 'sprzeczność'},
  ],
);
