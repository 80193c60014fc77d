// Gra w życie: oblicza kolejne pokolenia na planszy o sklejonych brzegach.
// Wejście: n, m, liczba pokoleń t, a potem n wierszy (# żywa, . martwa).
// Wyjście: plansza po t pokoleniach.
'use strict';

const fs = require('node:fs');

const ALIVE = '#';
const DEAD = '.';

function countNeighbors(board, row, column) {
  const n = board.length;
  const m = board[0].length;
  let count = 0;
  for (const dr of [-1, 0, 1]) {
    for (const dc of [-1, 0, 1]) {
      // Dodajemy n i m, żeby reszty nie wyszły ujemne.
      const cell = board[(row + dr + n) % n][(column + dc + m) % m];
      if ((dr !== 0 || dc !== 0) && cell === ALIVE) {
        count++;
      }
    }
  }
  return count;
}

function computeNextState(board, row, column) {
  switch (countNeighbors(board, row, column)) {
    case 3:
      return ALIVE;
    case 2:
      return board[row][column];
    default:
      return DEAD;
  }
}

function simulateLife(initialBoard, generationCount) {
  let board = initialBoard;
  for (let k = 0; k < generationCount; k++) {
    // Nowa plansza zastępuje starą dopiero wtedy, gdy jest cała gotowa.
    board = board.map((cells, row) =>
      cells.map((_, column) => computeNextState(board, row, column)),
    );
  }
  return board;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const generationCount = Number(tokens[2]);
  const board = tokens.slice(3).map(row => [...row]);
  for (const cells of simulateLife(board, generationCount)) {
    console.log(cells.join(''));
  }
}

main();
