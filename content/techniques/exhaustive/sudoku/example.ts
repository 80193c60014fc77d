import type {Random} from '@cases';
import {overlay, uniteBoxes, type CellTone} from '@kit';
import {
  InputError,
  defineExample,
  defineGridField,
  formatCount,
  type Steps,
} from '@player';
import {
  CELLS,
  DIGITS,
  WORKED_EXAMPLE,
  findDuplicate,
  parseBoard,
  solveSudoku,
  type Cell,
  type State,
} from './algorithm';
import {drawBoard} from './drawBoard';

const MAX_SHOWN_STEP_COUNT = 1500;
const MAX_PLACEMENT_COUNT = 20000;
const RANDOM_EMPTY_CELL_COUNT = 51;
const EMPTY_ROWS = Array<string>(9).fill('000000000');

const LINES: Record<State['action'], number[]> = {
  start: [1],
  place: [8, 9],
  conflict: [6, 12],
  remove: [11],
  solved: [2, 3],
  unsolvable: [12],
};

/** Erases cells of a solved board, so the result has at least one solution. */
function generatePuzzle(random: Random): string[] {
  const board = parseBoard(EMPTY_ROWS);
  // The diagonal blocks have no common row or column.
  for (const offset of [0, 3, 6]) {
    random.shuffle(DIGITS).forEach((digit, index) => {
      board[offset + Math.floor(index / 3)][offset + (index % 3)] = digit;
    });
  }
  const states = [...solveSudoku(board)];
  const puzzle = states[states.length - 1].board;
  const erasedCells = random.shuffle(CELLS).slice(0, RANDOM_EMPTY_CELL_COUNT);
  for (const {row, column} of erasedCells) {
    puzzle[row][column] = 0;
  }
  return puzzle.map(digits => digits.join(''));
}

function describeState(state: State): string {
  switch (state.action) {
    case 'start': {
      const emptyCount = state.board.flat().filter(digit => digit === 0).length;
      return `Podane cyfry się nie powtarzają. Do wypełnienia mamy ${formatCount(emptyCount, 'pole', 'pola', 'pól')}.`;
    }
    case 'solved':
      return 'Nie ma już pustych pól, więc sudoku jest rozwiązane.';
    case 'unsolvable':
      return 'Każda gałąź skończyła się sprzecznością. Tej planszy nie da się uzupełnić.';
  }
  const {row, column, candidates} = state.choice;
  const cell = `(${row}, ${column})`;
  const digit = state.board[row][column];
  switch (state.action) {
    case 'place':
      return candidates.length === 1
        ? `Pole ${cell} ma jednego kandydata. Wpisujemy ${digit}.`
        : `Najmniej kandydatów ma pole ${cell}: ${candidates.join(', ')}. Próbujemy cyfry ${digit}.`;
    case 'conflict':
      return `Sprzeczność: do pola ${cell} nie pasuje żadna cyfra.`;
    case 'remove':
      return digit === candidates[candidates.length - 1]
        ? `Wymazujemy ${digit} z pola ${cell}. Kandydaci się skończyli, więc cofamy się dalej.`
        : `Wymazujemy ${digit} z pola ${cell}. Możemy tu spróbować następnego kandydata.`;
  }
}

function getTone(state: State, rows: string[], {row, column}: Cell): CellTone {
  const isCurrent =
    'choice' in state &&
    state.choice.row === row &&
    state.choice.column === column;
  if (isCurrent) {
    return {tone: state.action === 'place' ? 'primary' : 'danger', solid: true};
  }
  return rows[row][column] === '0' && state.board[row][column] !== 0 && 'info';
}

export default defineExample({
  title: 'Sudoku',
  fields: {
    rows: defineGridField({
      label: 'Plansza',
      default: WORKED_EXAMPLE,
      brushes: [
        {symbol: '0', label: 'Puste'},
        {symbol: '1', label: '1'},
        ...Array.from('23456789', symbol => ({symbol, label: symbol})),
      ],
      random: generatePuzzle,
    }),
  },
  presets: {
    'Jedno zgadywanie': {rows: WORKED_EXAMPLE},
    'Brak rozwiązania': {rows: ['530910007', ...WORKED_EXAMPLE.slice(1)]},
    'Pusta plansza': {rows: EMPTY_ROWS},
  },
  pseudocode: [
    'funkcja wypełnij()',
    '  jeżeli nie ma pustych pól to',
    '    zwróć prawda',
    '  p ← puste pole o najmniejszej',
    '      liczbie kandydatów',
    '  C ← kandydaci pola p',
    '  dla każdego x z C wykonuj',
    '    a[p] ← x',
    '    jeżeli wypełnij() to',
    '      zwróć prawda',
    '    a[p] ← 0',
    '  zwróć fałsz',
  ],
  // Long searches are truncated, not rejected: the reader enters a puzzle one
  // digit at a time, and every intermediate board must be accepted.
  *run({rows}): Steps<State> {
    const board = parseBoard(rows);
    const duplicate = findDuplicate(board);
    if (duplicate) {
      throw new InputError(
        `Cyfra ${board[duplicate.row][duplicate.column]} powtarzałaby się w wierszu, kolumnie lub bloku.`,
      );
    }
    let stepCount = 0;
    let placementCount = 0;
    let removalCount = 0;
    for (const state of solveSudoku(board)) {
      stepCount++;
      if (state.action === 'place') {
        placementCount++;
      } else if (state.action === 'remove') {
        removalCount++;
      }
      const line = LINES[state.action];
      const counters = {Wpisy: placementCount, Wymazania: removalCount};
      if (stepCount <= MAX_SHOWN_STEP_COUNT) {
        yield {state, line, counters, message: describeState(state)};
      } else if (state.action === 'solved' || state.action === 'unsolvable') {
        const message = `Przeskakujemy na koniec. ${describeState(state)}`;
        yield {state, line, counters, message};
      } else if (placementCount === MAX_PLACEMENT_COUNT) {
        const message =
          'Ta plansza wymaga zbyt wielu prób, więc przerywamy bez wyniku. Podaj więcej cyfr.';
        yield {state, counters, message};
        return;
      }
    }
  },
  draw(state, stage) {
    const grid = drawBoard(
      state.board,
      cell => getTone(state, stage.input.rows, cell),
      29,
    );
    const cells = uniteBoxes([grid.getCellBox(0, 0), grid.getCellBox(8, 8)]);
    return overlay(grid, stage.editGrid('rows', cells));
  },
  hint: 'Wybierz cyfrę i dotknij pola, aby ją wpisać. Drugie dotknięcie ją usuwa.',
  legend: {
    primary: 'bieżący wpis',
    info: 'wcześniejsze',
    danger: 'nawrót',
  },
  programs: {
    parseInput(text) {
      const digits = text.replace(/\s/g, '').replace(/\./g, '0');
      return {
        rows: EMPTY_ROWS.map((_, row) => digits.slice(9 * row, 9 * row + 9)),
      };
    },
    formatOutput: ({action, board}) =>
      action === 'solved'
        ? board.map(digits => digits.join('')).join('\n')
        : 'BRAK',
  },
});
