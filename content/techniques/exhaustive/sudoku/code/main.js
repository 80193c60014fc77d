// Sudoku: nawroty z wyborem pola o najmniejszej liczbie kandydatów.
// Wejście: 81 znaków planszy; 0 albo kropka oznacza puste pole.
// Wyjście: dziewięć wierszy rozwiązania albo BRAK.
'use strict';

const fs = require('node:fs');

const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

// Zwraca wiersz, kolumnę i blok pola o numerze od 0 do 80.
function getUnits(cell) {
  const row = Math.floor(cell / 9);
  const column = cell % 9;
  const block = Math.floor(row / 3) * 3 + Math.floor(column / 3);
  return {row, column, block};
}

function solveSudoku(givens) {
  const board = new Array(81).fill(0);
  // Bit numer x mówi, że cyfra x jest już użyta.
  const rowMasks = new Array(9).fill(0);
  const columnMasks = new Array(9).fill(0);
  const blockMasks = new Array(9).fill(0);

  function listCandidates(cell) {
    const {row, column, block} = getUnits(cell);
    const used = rowMasks[row] | columnMasks[column] | blockMasks[block];
    return DIGITS.filter(digit => (used & (1 << digit)) === 0);
  }

  // Wpisuje cyfrę w puste pole, a wywołana ponownie ją wymazuje.
  function toggleDigit(cell, digit) {
    const {row, column, block} = getUnits(cell);
    board[cell] = board[cell] === 0 ? digit : 0;
    rowMasks[row] ^= 1 << digit;
    columnMasks[column] ^= 1 << digit;
    blockMasks[block] ^= 1 << digit;
  }

  function chooseCell() {
    let best = null;
    for (let cell = 0; cell < board.length; cell++) {
      if (board[cell] !== 0) {
        continue;
      }
      // Pole bez kandydatów wygrywa i od razu wymusza nawrót.
      const candidates = listCandidates(cell);
      if (best === null || candidates.length < best.candidates.length) {
        best = {cell, candidates};
      }
    }
    return best;
  }

  function fillBoard() {
    const choice = chooseCell();
    if (choice === null) {
      return true;
    }
    for (const digit of choice.candidates) {
      toggleDigit(choice.cell, digit);
      if (fillBoard()) {
        return true;
      }
      toggleDigit(choice.cell, digit);
    }
    return false;
  }

  // Podane cyfry też mogą być ze sobą sprzeczne.
  for (const [cell, digit] of givens.entries()) {
    if (digit === 0) {
      continue;
    }
    if (!listCandidates(cell).includes(digit)) {
      return null;
    }
    toggleDigit(cell, digit);
  }
  return fillBoard() ? board : null;
}

function main() {
  const input = fs.readFileSync(0, 'utf8').replaceAll('.', '0');
  const solution = solveSudoku(input.match(/\d/g).map(Number));
  if (solution === null) {
    console.log('BRAK');
    return;
  }
  for (let start = 0; start < solution.length; start += 9) {
    console.log(solution.slice(start, start + 9).join(''));
  }
}

main();
