import {defineCases, formatLines, type Checker, type TestCase} from '@cases';

/** Accepts any open or closed tour from the input's start cell. */
const checkTour: Checker = ({input, output}) => {
  const [size, startRow, startColumn] = input.trim().split(/\s+/).map(Number);
  const board = output.split('\n').map(line => line.split(' ').map(Number));
  if (board.length !== size || board.some(row => row.length !== size)) {
    return `Expected ${size} rows of ${size} numbers.`;
  }
  if (board[startRow][startColumn] !== 1) {
    return `Expected 1 at row ${startRow}, column ${startColumn}.`;
  }
  const numbers = board.flat();
  for (let step = 2; step <= size * size; step++) {
    const from = numbers.indexOf(step - 1);
    const to = numbers.indexOf(step);
    if (to === -1) {
      return `Step ${step} is missing.`;
    }
    const rowOffset = Math.floor(to / size) - Math.floor(from / size);
    const columnOffset = (to % size) - (from % size);
    if (Math.abs(rowOffset * columnOffset) !== 2) {
      return `Step ${step} is not a knight's move from step ${step - 1}.`;
    }
  }
  return null;
};

function createTourCase(name: string, size: number, start: number[]): TestCase {
  return {name, input: formatLines([size, start]), check: checkTour};
}

function createNoTourCase(
  name: string,
  size: number,
  start: number[],
): TestCase {
  return {name, input: formatLines([size, start]), expected: 'BRAK'};
}

export default defineCases({
  input:
    'Bok szachownicy $n$ od $1$ do $30$, a po nim wiersz i kolumna pola startowego, liczone od $0$.',
  output:
    'Plansza w $n$ wierszach, z numerami pól w kolejności odwiedzania, albo `BRAK`, jeśli z podanego pola nie ma trasy.',
  cases: [
    {
      ...createTourCase('worked example', 5, [0, 0]),
      expected: formatLines([
        [1, 14, 9, 20, 3],
        [24, 19, 2, 15, 10],
        [13, 8, 25, 4, 21],
        [18, 23, 6, 11, 16],
        [7, 12, 17, 22, 5],
      ]),
    },
    createTourCase('one cell', 1, [0, 0]),
    createNoTourCase('start without moves', 3, [1, 1]),
    createNoTourCase('exhaustive search fails', 4, [0, 1]),
    createNoTourCase('start excluded by parity', 9, [2, 5]),
    createTourCase('heuristic needs backtracking', 7, [1, 5]),
    createTourCase('standard chessboard', 8, [7, 2]),
    createTourCase('largest board', 30, [11, 29]),
  ],
});
