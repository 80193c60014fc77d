// Algorytm Strassena: mnoży dwie macierze kwadratowe liczb całkowitych.
// Wejście: n, a potem n wierszy macierzy A i n wierszy macierzy B.
// Wyjście: n wierszy iloczynu AB.
'use strict';

const fs = require('node:fs');

// Bloki o takim lub mniejszym boku taniej jest mnożyć z definicji.
const THRESHOLD = 16;

function createMatrix(size, getEntry) {
  const indexes = [...Array(size).keys()];
  return indexes.map(i => indexes.map(j => getEntry(i, j)));
}

function addBlocks(a, b) {
  return createMatrix(a.length, (i, j) => a[i][j] + b[i][j]);
}

function subtractBlocks(a, b) {
  return createMatrix(a.length, (i, j) => a[i][j] - b[i][j]);
}

function multiplyNaive(a, b) {
  return createMatrix(a.length, (i, j) =>
    a[i].reduce((sum, value, k) => sum + value * b[k][j], 0),
  );
}

// Część bloku wystającą poza macierz wypełnia zerami.
function copyBlock(matrix, top, left, size) {
  return createMatrix(size, (i, j) => matrix[top + i]?.[left + j] ?? 0);
}

function splitBlocks(matrix) {
  const half = matrix.length / 2;
  return [
    copyBlock(matrix, 0, 0, half),
    copyBlock(matrix, 0, half, half),
    copyBlock(matrix, half, 0, half),
    copyBlock(matrix, half, half, half),
  ];
}

function joinBlocks(c11, c12, c21, c22) {
  return [
    ...c11.map((row, i) => row.concat(c12[i])),
    ...c21.map((row, i) => row.concat(c22[i])),
  ];
}

// Bok obu macierzy musi być potęgą dwójki.
function multiplyBlocks(a, b) {
  if (a.length <= THRESHOLD) {
    return multiplyNaive(a, b);
  }
  const [a11, a12, a21, a22] = splitBlocks(a);
  const [b11, b12, b21, b22] = splitBlocks(b);

  const m1 = multiplyBlocks(addBlocks(a11, a22), addBlocks(b11, b22));
  const m2 = multiplyBlocks(addBlocks(a21, a22), b11);
  const m3 = multiplyBlocks(a11, subtractBlocks(b12, b22));
  const m4 = multiplyBlocks(a22, subtractBlocks(b21, b11));
  const m5 = multiplyBlocks(addBlocks(a11, a12), b22);
  const m6 = multiplyBlocks(subtractBlocks(a21, a11), addBlocks(b11, b12));
  const m7 = multiplyBlocks(subtractBlocks(a12, a22), addBlocks(b21, b22));

  const c11 = addBlocks(subtractBlocks(addBlocks(m1, m4), m5), m7);
  const c12 = addBlocks(m3, m5);
  const c21 = addBlocks(m2, m4);
  const c22 = addBlocks(subtractBlocks(m1, m2), addBlocks(m3, m6));
  return joinBlocks(c11, c12, c21, c22);
}

function strassen(a, b) {
  // Dopisane zera nie zmieniają lewego górnego rogu iloczynu.
  let size = 1;
  while (size < a.length) {
    size *= 2;
  }
  const paddedA = copyBlock(a, 0, 0, size);
  const paddedB = copyBlock(b, 0, 0, size);
  return copyBlock(multiplyBlocks(paddedA, paddedB), 0, 0, a.length);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...values] = tokens.map(Number);
  const a = createMatrix(n, (i, j) => values[i * n + j]);
  const b = createMatrix(n, (i, j) => values[(n + i) * n + j]);
  for (const row of strassen(a, b)) {
    console.log(row.join(' '));
  }
}

main();
