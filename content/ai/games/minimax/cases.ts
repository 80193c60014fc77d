import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE_BOARD, computeValue, listMoves, playMove} from './ticTacToe';

const EMPTY_BOARD = '.........';
const random = createRandom(1);

function solveWithoutPruning(board: string): number[] {
  const value = computeValue(board);
  const move = listMoves(board).find(
    cell => computeValue(playMove(board, cell)) === value,
  );
  return [value, move ?? -1];
}

function createCase(name: string, boards: string[]): TestCase {
  return {
    name,
    input: formatLines([boards.length, ...boards]),
    expected: formatLines(boards.map(solveWithoutPruning)),
  };
}

function playRandomMoves(board: string, moveCount: number): string {
  const moves = listMoves(board);
  return moveCount === 0 || moves.length === 0
    ? board
    : playRandomMoves(playMove(board, random.pick(moves)), moveCount - 1);
}

export default defineCases({
  input:
    'Liczba $q$, a po niej $q$ pozycji gry w kółko i krzyżyk. Pozycja to dziewięć znaków `X`, `O` i `.` (puste pole), zapisanych wierszami, bez odstępów. Partię zaczyna `X`, więc z liczby znaków wynika, kto ma ruch.',
  output:
    'Dla każdej pozycji jej wartość (`1`, gdy wygra `X`, `-1`, gdy wygra `O`, i `0` przy remisie) oraz najlepszy ruch jako numer pola od $0$ do $8$. Z równie dobrych pól wybieramy pierwsze. Gdy partia już się skończyła, ruchem jest `-1`.',
  cases: [
    createCase('worked example', [SAMPLE_BOARD]),
    createCase('no positions', []),
    createCase('empty board', [EMPTY_BOARD]),
    createCase('finished games', [
      'XXXOO....',
      'XXO.OXO..',
      'XOXXOOOXX',
      'XOXOXOOXX',
    ]),
    createCase('every move loses', ['OOXXO..XX', 'OO.OXX.X.']),
    createCase(
      'replies to a corner opening',
      listMoves('X........').map(cell => playMove('X........', cell)),
    ),
    createCase(
      'random positions',
      random.array(200, () =>
        playRandomMoves(EMPTY_BOARD, random.integer(3, 9)),
      ),
    ),
  ],
});
