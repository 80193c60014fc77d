import {
  addLegend,
  drawGrid,
  drawLine,
  drawText,
  formatCellValue,
  overlay,
  type Drawing,
} from '@kit';
import {SAMPLE_SCORES, buildTree, createProgress, minimax} from './algorithm';
import {drawSearch} from './drawSearch';
import {
  SAMPLE_BOARD,
  computeValue,
  findWinningLine,
  listMoves,
  playMove,
} from './ticTacToe';

const CELL_SIZE = 16;
const BOARD_SIZE = 3 * CELL_SIZE;
const LEVEL_HEIGHT = 96;
const TREE_WIDTH = 330;

function drawBoard(
  board: string,
  centerX: number,
  top: number,
  lastMove?: number,
): Drawing {
  const winningLine = findWinningLine(board);
  return drawGrid(
    [0, 3, 6].map(start =>
      [...board.slice(start, start + 3)].map(mark =>
        mark === '.' ? '' : mark,
      ),
    ),
    {
      variant: 'lines',
      cellWidth: CELL_SIZE,
      cellHeight: CELL_SIZE,
      origin: {x: centerX - BOARD_SIZE / 2, y: top},
      tones(row, column) {
        const cell = 3 * row + column;
        if (winningLine?.includes(cell)) {
          return board[cell] === 'X' ? 'success' : 'danger';
        }
        return cell === lastMove && 'warning';
      },
    },
  );
}

/** Children divide `width` equally, which suits a tree of even branching. */
function drawGameTree(
  board: string,
  centerX: number,
  top: number,
  width: number,
  lastMove?: number,
): Drawing {
  const value = computeValue(board);
  const moves = listMoves(board);
  const subtrees = moves.map((cell, index) => {
    const child = playMove(board, cell);
    const childWidth = width / moves.length;
    const childX = centerX - width / 2 + (index + 0.5) * childWidth;
    const childTop = top + LEVEL_HEIGHT;
    return overlay(
      drawLine(
        {x: centerX, y: top + BOARD_SIZE + 22},
        {x: childX, y: childTop - 3},
        computeValue(child) === value
          ? {tone: 'primary', strokeWidth: 2.5}
          : {dashed: true, strokeWidth: 1},
      ),
      drawGameTree(child, childX, childTop, childWidth, cell),
    );
  });
  return overlay(
    subtrees,
    drawBoard(board, centerX, top, lastMove),
    drawText(
      formatCellValue(value),
      {x: centerX, y: top + BOARD_SIZE + 11},
      {font: 'semibold'},
    ),
  );
}

function drawPruning(): Drawing {
  const root = buildTree(SAMPLE_SCORES, 2);
  const progress = createProgress();
  const notes: Record<string, string> = {};
  for (const {action, node, alpha, beta} of minimax(root, progress, true)) {
    if (action === 'prune') {
      notes[node.id] = node.isMaxTurn ? `β = ${beta}` : `α = ${alpha}`;
    }
  }
  return drawSearch(root, progress, {notes});
}

export const endgame = addLegend(
  overlay(
    drawGameTree(SAMPLE_BOARD, 0, 0, TREE_WIDTH),
    ['MAX', 'MIN'].map((player, depth) =>
      drawText(
        player,
        {x: -TREE_WIDTH / 6, y: depth * LEVEL_HEIGHT + BOARD_SIZE / 2},
        {size: 12, color: 'text-secondary'},
      ),
    ),
  ),
  [
    {tone: 'primary', label: 'najlepszy wybór gracza', symbol: 'line'},
    {tone: 'warning', label: 'ostatni ruch'},
    {tone: 'success', label: 'trzy krzyżyki'},
    {tone: 'danger', label: 'trzy kółka'},
  ],
);

export const pruning = addLegend(drawPruning(), [
  {tone: 'success', label: 'ocenione', symbol: 'circle'},
  {tone: 'muted', label: 'pominięte', symbol: 'circle'},
  {tone: 'danger', label: 'cięcie', symbol: 'line', dashed: true},
]);
