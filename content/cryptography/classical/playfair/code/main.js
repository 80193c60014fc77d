// Szyfr Playfaira: zamienia pary liter według kwadratu. Kod służy do nauki.
// Wejście: hasło, q, a potem q poleceń `E tekst` lub `D szyfrogram`.
// Wyjście: dla każdego polecenia pary liter rozdzielone spacjami.
'use strict';

const fs = require('node:fs');

const ALPHABET = 'ABCDEFGHIKLMNOPQRSTUVWXYZ';
const SIDE = 5;
const ENCRYPT_STEP = 1;
const DECRYPT_STEP = SIDE - 1;

function normalizeText(text) {
  const letters = text.replace(/[^A-Za-z]/g, '');
  return letters.toUpperCase().replaceAll('J', 'I');
}

// Zwraca 25 liter kwadratu, wiersz po wierszu.
function buildSquare(key) {
  // Zbiór zachowuje kolejność pierwszych wystąpień.
  return [...new Set(normalizeText(key) + ALPHABET)].join('');
}

function splitPairs(letters) {
  const pairs = [];
  let i = 0;
  while (i < letters.length) {
    const first = letters[i++];
    if (i < letters.length && letters[i] !== first) {
      pairs.push(first + letters[i++]);
    } else {
      // Wypełniacz nie zużywa litery tekstu.
      pairs.push(first + (first === 'X' ? 'Q' : 'X'));
    }
  }
  return pairs;
}

function findCell(square, letter) {
  const index = square.indexOf(letter);
  return [Math.floor(index / SIDE), index % SIDE];
}

function substitutePair(square, [first, second], step) {
  let [row1, column1] = findCell(square, first);
  let [row2, column2] = findCell(square, second);
  if (row1 === row2) {
    column1 = (column1 + step) % SIDE;
    column2 = (column2 + step) % SIDE;
  } else if (column1 === column2) {
    row1 = (row1 + step) % SIDE;
    row2 = (row2 + step) % SIDE;
  } else {
    [column1, column2] = [column2, column1];
  }
  return square[row1 * SIDE + column1] + square[row2 * SIDE + column2];
}

function applyPlayfair(text, square, step) {
  const pairs = splitPairs(normalizeText(text));
  return pairs.map(pair => substitutePair(square, pair, step));
}

function main() {
  const [key, queryCount, ...lines] = fs.readFileSync(0, 'utf8').split('\n');
  const square = buildSquare(key);
  for (const line of lines.slice(0, Number(queryCount))) {
    const step = line.startsWith('E') ? ENCRYPT_STEP : DECRYPT_STEP;
    console.log(applyPlayfair(line.slice(1), square, step).join(' '));
  }
}

main();
