import {drawArrayRows, drawGrid, type CellTone} from '@kit';

const ALPHABET = 'abcd';
const TEXT = 'cccbbcbdddaa';

interface Move {
  before: string;
  index: number;
  after: string;
}

function traceMoves(alphabet: string, text: string): Move[] {
  const result: Move[] = [];
  let before = alphabet;
  for (const symbol of text) {
    const index = before.indexOf(symbol);
    const after = symbol + before.slice(0, index) + before.slice(index + 1);
    result.push({before, index, after});
    before = after;
  }
  return result;
}

const moves = traceMoves(ALPHABET, TEXT);
const [firstMove] = moves;

export const singleMove = drawArrayRows(
  [
    {
      label: 'przed',
      values: firstMove.before,
      indexes: true,
      tones: {[firstMove.index]: 'primary'},
    },
    {label: 'po', values: firstMove.after, tones: {0: 'primary'}},
  ],
  {
    cellWidth: 46,
    rowGap: 52,
    arrows: Array.from(firstMove.before, (symbol, index) => ({
      from: [0, index],
      to: [1, firstMove.after.indexOf(symbol)],
      tone: index === firstMove.index ? 'primary' : 'neutral',
      dashed: index !== firstMove.index,
    })),
  },
);

const listRows = Array.from(ALPHABET, (_, index) =>
  moves.map(move => move.before[index]),
);

/** The text is row 0, the list follows it, and the output is the last row. */
function getHistoryTone(row: number, column: number): CellTone {
  if (row === 0) {
    return 'primary';
  }
  if (row > ALPHABET.length) {
    return 'success';
  }
  return row - 1 === moves[column].index && {tone: 'primary', solid: true};
}

export const listHistory = drawGrid(
  [TEXT, ...listRows, moves.map(move => move.index)],
  {
    rowHeaders: ['t', ...listRows.map((_, index) => `A[${index}]`), 'r'],
    cellHeight: 28,
    tones: getHistoryTone,
  },
);
