// Przekształcenia afiniczne: składa je w jedną macierz i przelicza punkty.
// Wejście: k i n, k przekształceń (T e f, S a d, H b, R stopnie), n par x y.
// Wyjście: dwa górne wiersze macierzy, a potem przekształcone punkty.
'use strict';

const fs = require('node:fs');

// Dolny wiersz każdej macierzy afinicznej jest taki sam.
function createMatrix(topRow, middleRow) {
  return [topRow, middleRow, [0, 0, 1]];
}

function createTranslation(dx, dy) {
  return createMatrix([1, 0, dx], [0, 1, dy]);
}

function createScaling(scaleX, scaleY) {
  return createMatrix([scaleX, 0, 0], [0, scaleY, 0]);
}

function createShear(factor) {
  return createMatrix([1, factor, 0], [0, 1, 0]);
}

function createRotation(degrees) {
  const radians = (degrees * Math.PI) / 180;
  const sine = Math.sin(radians);
  const cosine = Math.cos(radians);
  return createMatrix([cosine, -sine, 0], [sine, cosine, 0]);
}

// Punkt jest kolumną, więc późniejszy ruch stoi w iloczynie po lewej stronie.
function composeTransforms(first, second) {
  return second.map(row =>
    [0, 1, 2].map(
      j => row[0] * first[0][j] + row[1] * first[1][j] + row[2] * first[2][j],
    ),
  );
}

function transformPoint(matrix, x, y) {
  const [[a, b, e], [c, d, f]] = matrix;
  return [a * x + b * y + e, c * x + d * y + f];
}

function readNumber(tokens) {
  return Number(tokens.next().value);
}

function readTransform(tokens) {
  const symbol = tokens.next().value;
  switch (symbol) {
    case 'T':
      return createTranslation(readNumber(tokens), readNumber(tokens));
    case 'S':
      return createScaling(readNumber(tokens), readNumber(tokens));
    case 'H':
      return createShear(readNumber(tokens));
    case 'R':
      return createRotation(readNumber(tokens));
    default:
      throw new Error(`Unknown transform symbol: ${symbol}`);
  }
}

function printRow(values) {
  console.log(values.map(value => value.toFixed(4)).join(' '));
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const transformCount = readNumber(tokens);
  const pointCount = readNumber(tokens);
  let matrix = createMatrix([1, 0, 0], [0, 1, 0]);
  for (let i = 0; i < transformCount; i++) {
    matrix = composeTransforms(matrix, readTransform(tokens));
  }
  printRow(matrix[0]);
  printRow(matrix[1]);
  for (let i = 0; i < pointCount; i++) {
    printRow(transformPoint(matrix, readNumber(tokens), readNumber(tokens)));
  }
}

main();
