// Algorytm Shift-And: wystąpienia wzorca, w którym ? to dowolny znak.
// Wejście: wiersz z tekstem i wiersz z wzorcem (od 1 do 64 znaków ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
'use strict';

const fs = require('node:fs');

const WILDCARD = '?';

// Operatory bitowe obcinają zwykłe liczby do 32 bitów, stąd typ BigInt.
function searchShiftAnd(text, pattern) {
  let wildcardMask = 0n;
  for (let j = 0; j < pattern.length; j++) {
    if (pattern[j] === WILDCARD) {
      wildcardMask |= 1n << BigInt(j);
    }
  }
  // Bit j maski mówi, czy dany znak może stać na pozycji j wzorca.
  const masks = new Map();
  const getMask = symbol => masks.get(symbol) ?? wildcardMask;
  for (let j = 0; j < pattern.length; j++) {
    masks.set(pattern[j], getMask(pattern[j]) | (1n << BigInt(j)));
  }

  const matchBit = 1n << BigInt(pattern.length - 1);
  const positions = [];
  // Bit j stanu: prefiks długości j + 1 pasuje do ostatnich znaków.
  let state = 0n;
  for (let i = 0; i < text.length; i++) {
    state = ((state << 1n) | 1n) & getMask(text[i]);
    if ((state & matchBit) !== 0n) {
      positions.push(i - pattern.length + 1);
    }
  }
  return positions;
}

function main() {
  const [text, pattern] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const positions = searchShiftAnd(text, pattern);
  console.log(`${positions.length}\n${positions.join(' ')}`);
}

main();
