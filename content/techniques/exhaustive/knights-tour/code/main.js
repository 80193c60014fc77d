// Trasa skoczka: przeszukiwanie z nawrotami i regułą Warnsdorffa.
// Wejście: bok szachownicy n (do 30), wiersz i kolumna startu.
// Wyjście: plansza z numerami kolejnych pól trasy albo BRAK.
'use strict';

const fs = require('node:fs');

const OFFSETS = [
  [-2, 1],
  [-1, 2],
  [1, 2],
  [2, 1],
  [2, -1],
  [1, -2],
  [-1, -2],
  [-2, -1],
];

// Poza planszą odczyt daje `undefined`, więc takie pola odpadają.
function listExits(board, [row, column]) {
  const targets = OFFSETS.map(([dy, dx]) => [row + dy, column + dx]);
  return targets.filter(([y, x]) => board[y]?.[x] === 0);
}

function listMoves(board, cell) {
  const center = (board.length - 1) / 2;
  const moves = listExits(board, cell).map(([row, column]) => ({
    cell: [row, column],
    exitCount: listExits(board, [row, column]).length,
    squaredDistance: (row - center) ** 2 + (column - center) ** 2,
  }));
  // Najpierw mniej wyjść, a przy remisie dalej od środka.
  return moves.sort(
    (first, second) =>
      first.exitCount - second.exitCount ||
      second.squaredDistance - first.squaredDistance,
  );
}

function extendTour(board, [row, column], step) {
  board[row][column] = step;
  if (step === board.length ** 2) {
    return true;
  }
  for (const move of listMoves(board, [row, column])) {
    if (extendTour(board, move.cell, step + 1)) {
      return true;
    }
    // Na pole bez wyjść nie da się wskoczyć później.
    if (move.exitCount === 0) {
      break;
    }
  }
  board[row][column] = 0;
  return false;
}

function findKnightsTour(n, [row, column]) {
  // Przy nieparzystym boku trasa musi się zacząć na kolorze rogów.
  if (n % 2 === 1 && (row + column) % 2 === 1) {
    return null;
  }
  const board = Array.from({length: n}, () => new Array(n).fill(0));
  return extendTour(board, [row, column], 1) ? board : null;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, row, column] = tokens.map(Number);
  const board = findKnightsTour(n, [row, column]);
  if (board === null) {
    console.log('BRAK');
    return;
  }
  console.log(board.map(numbers => numbers.join(' ')).join('\n'));
}

main();
