// Trójkąt i dywan Sierpińskiego: maluje fraktal na kwadratowej planszy.
// Wejście: litera T (trójkąt) albo D (dywan) i stopień n.
// Wyjście: plansza, na której # to kratka zamalowana, a kropka to pusta.
'use strict';

const fs = require('node:fs');

// Bok musi być potęgą dwójki. Prawa górna ćwiartka zostaje pusta.
function fillTriangle(board, row, column, size) {
  if (size === 1) {
    board[row][column] = '#';
    return;
  }
  const half = size / 2;
  fillTriangle(board, row, column, half);
  fillTriangle(board, row + half, column, half);
  fillTriangle(board, row + half, column + half, half);
}

// Bok musi być potęgą trójki. Środkowy z dziewięciu kwadratów zostaje pusty.
function fillCarpet(board, row, column, size) {
  if (size === 1) {
    board[row][column] = '#';
    return;
  }
  const third = size / 3;
  for (let i = 0; i < 3; i++) {
    for (let j = 0; j < 3; j++) {
      if (i !== 1 || j !== 1) {
        fillCarpet(board, row + i * third, column + j * third, third);
      }
    }
  }
}

function main() {
  const [shape, level] = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [base, fillShape] = shape === 'T' ? [2, fillTriangle] : [3, fillCarpet];
  const size = base ** Number(level);
  const board = Array.from({length: size}, () => Array(size).fill('.'));
  fillShape(board, 0, 0, size);
  console.log(board.map(line => line.join('')).join('\n'));
}

main();
