// Minimaks z cięciami alfa-beta: rozwiązuje pozycje w kółku i krzyżyku.
// Wejście: q, a potem q plansz, każda jako dziewięć znaków X, O lub kropek.
// Wyjście: dla każdej planszy wartość pozycji i najlepsze pole albo -1.
'use strict';

const fs = require('node:fs');

const EMPTY = '.';
const LINES = [
  [0, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
  [0, 3, 6],
  [1, 4, 7],
  [2, 5, 8],
  [0, 4, 8],
  [2, 4, 6],
];

function evaluateBoard(board) {
  for (const [a, b, c] of LINES) {
    if (board[a] !== EMPTY && board[a] === board[b] && board[a] === board[c]) {
      return board[a] === 'X' ? 1 : -1;
    }
  }
  return 0;
}

function minimax(board, isMaxTurn, alpha = -Infinity, beta = Infinity) {
  const score = evaluateBoard(board);
  if (score !== 0 || !board.includes(EMPTY)) {
    return {value: score, cell: -1};
  }
  let best = {value: isMaxTurn ? -Infinity : Infinity, cell: -1};
  for (let cell = 0; cell < board.length; cell++) {
    if (board[cell] !== EMPTY) {
      continue;
    }
    board[cell] = isMaxTurn ? 'X' : 'O';
    const {value} = minimax(board, !isMaxTurn, alpha, beta);
    board[cell] = EMPTY;
    // Nierówności są ostre, bo równy wynik może być tylko ograniczeniem.
    if (isMaxTurn && value > best.value) {
      best = {value, cell};
      alpha = Math.max(alpha, value);
    } else if (!isMaxTurn && value < best.value) {
      best = {value, cell};
      beta = Math.min(beta, value);
    }
    // Cięcie: przeciwnik ma wyżej co najmniej równie dobry ruch.
    if (alpha >= beta) {
      break;
    }
  }
  return best;
}

function main() {
  const [, ...positions] = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (const position of positions) {
    const board = [...position];
    const isMaxTurn = board.filter(mark => mark === EMPTY).length % 2 === 1;
    const {value, cell} = minimax(board, isMaxTurn);
    console.log(`${value} ${cell}`);
  }
}

main();
