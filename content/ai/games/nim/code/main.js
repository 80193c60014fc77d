// Nim i liczby Grundy'ego: znajduje wygrywający ruch w grze w zapałki.
// Wejście: k i k dozwolonych ruchów (k = 0 to Nim), q, q razy n i n stosów.
// Wyjście: dla każdej pozycji numer stosu i liczba zapałek albo BRAK.
'use strict';

const fs = require('node:fs');

function findNimMove(piles) {
  const nimSum = piles.reduce((sum, size) => sum ^ size, 0);
  for (const [pileIndex, size] of piles.entries()) {
    const target = size ^ nimSum;
    if (target < size) {
      return {pileIndex, count: size - target};
    }
  }
  return null;
}

function computeGrundyNumbers(allowedCounts, maxSize) {
  const grundy = [];
  // Przy k ruchach mex nie przekracza k.
  const reachable = new Array(allowedCounts.length + 1);
  for (let size = 0; size <= maxSize; size++) {
    reachable.fill(false);
    for (const count of allowedCounts) {
      if (count <= size) {
        reachable[grundy[size - count]] = true;
      }
    }
    grundy.push(reachable.indexOf(false));
  }
  return grundy;
}

function findGrundyMove(piles, allowedCounts, grundy) {
  // Gramy w Nim na liczbach Grundy'ego, a potem szukamy prawdziwego ruchu.
  const nimMove = findNimMove(piles.map(size => grundy[size]));
  if (nimMove === null) {
    return null;
  }
  const size = piles[nimMove.pileIndex];
  const target = grundy[size] - nimMove.count;
  // Z definicji mex każda mniejsza wartość jest osiągalna.
  const winningCount = allowedCounts.find(
    count => count <= size && grundy[size - count] === target,
  );
  return {pileIndex: nimMove.pileIndex, count: winningCount};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const readList = () => Array.from({length: readNumber()}, readNumber);

  const allowedCounts = readList();
  const isNim = allowedCounts.length === 0;
  const positions = Array.from({length: readNumber()}, readList);
  const sizes = positions.flat();
  // Jedna tablica służy wszystkim pozycjom. Nim jej nie potrzebuje.
  const maxSize = isNim ? 0 : sizes.reduce((a, b) => Math.max(a, b), 0);
  const grundy = computeGrundyNumbers(allowedCounts, maxSize);
  for (const piles of positions) {
    const move = isNim
      ? findNimMove(piles)
      : findGrundyMove(piles, allowedCounts, grundy);
    console.log(move === null ? 'BRAK' : `${move.pileIndex} ${move.count}`);
  }
}

main();
