// Transformata kosinusowa: koduje i dekoduje bloki obrazu tak jak JPEG.
// Wejście: jakość od 1 do 100, a potem obraz PGM (P2) o jasnościach do 255.
// Wyjście: wiersz współczynników na każdy blok i odtworzony obraz PGM.
'use strict';

const fs = require('node:fs');

const SIZE = 8;
const LEVEL_SHIFT = 128;
const BASE_STEPS = [
  [16, 11, 10, 16, 24, 40, 51, 61],
  [12, 12, 14, 19, 26, 58, 60, 55],
  [14, 13, 16, 24, 40, 57, 69, 56],
  [14, 17, 22, 29, 51, 87, 80, 62],
  [18, 22, 37, 56, 68, 109, 103, 77],
  [24, 35, 55, 64, 81, 104, 113, 92],
  [49, 64, 78, 87, 103, 121, 120, 101],
  [72, 92, 95, 98, 112, 100, 103, 99],
];
const INDEXES = [...Array(SIZE).keys()];
const BASIS = createBlock((k, j) => {
  const scale = Math.sqrt((k === 0 ? 1 : 2) / SIZE);
  return scale * Math.cos(((2 * j + 1) * k * Math.PI) / (2 * SIZE));
});
const ZIGZAG = createBlock((u, v) => ({u, v}))
  .flat()
  .sort((a, b) => getZigzagKey(a) - getZigzagKey(b));

function createBlock(getValue) {
  return INDEXES.map(row => INDEXES.map(column => getValue(row, column)));
}

// Nieparzyste przekątne biegną w dół, a parzyste w górę.
function getZigzagKey({u, v}) {
  const diagonal = u + v;
  return diagonal * SIZE + (diagonal % 2 === 1 ? u : v);
}

// Wynik jest transponowany, więc drugie wywołanie przekształci kolumny.
function transformRows(block, inverse) {
  const matrix = inverse ? createBlock((k, j) => BASIS[j][k]) : BASIS;
  return createBlock((k, row) =>
    block[row].reduce((sum, value, j) => sum + matrix[k][j] * value, 0),
  );
}

function dct(block, {inverse = false} = {}) {
  return transformRows(transformRows(block, inverse), inverse);
}

// Margines 1e-9 zaokrągla w górę także połówki obliczone z niedomiarem.
function roundHalfUp(value) {
  return Math.floor(value + 0.5 + 1e-9);
}

function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

function computeStep(u, v, quality) {
  const percent = quality < 50 ? Math.floor(5000 / quality) : 200 - 2 * quality;
  return clampValue(roundHalfUp((BASE_STEPS[u][v] * percent) / 100), 1, 255);
}

function encodeBlock(image, top, left, quality) {
  // Poza obrazem powtarzamy skrajne piksele.
  const block = createBlock((y, x) => {
    const row = image[Math.min(top + y, image.length - 1)];
    return row[Math.min(left + x, row.length - 1)] - LEVEL_SHIFT;
  });
  const f = dct(block);
  const code = ZIGZAG.map(({u, v}) =>
    roundHalfUp(f[u][v] / computeStep(u, v, quality)),
  );
  const length = Math.max(code.findLastIndex(value => value !== 0) + 1, 1);
  return code.slice(0, length);
}

function decodeBlock(code, image, top, left, quality) {
  const f = createBlock(() => 0);
  for (const [i, value] of code.entries()) {
    const {u, v} = ZIGZAG[i];
    f[u][v] = value * computeStep(u, v, quality);
  }
  const block = dct(f, {inverse: true});
  for (const [y, row] of image.slice(top, top + SIZE).entries()) {
    for (let x = 0; x < SIZE && left + x < row.length; x++) {
      const pixel = roundHalfUp(block[y][x] + LEVEL_SHIFT);
      row[left + x] = clampValue(pixel, 0, 255);
    }
  }
}

function main() {
  // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
  const input = fs.readFileSync(0, 'utf8').replace(/#.*/g, '');
  const tokens = input.trim().split(/\s+/);
  const quality = Number(tokens[0]);
  const [width, height] = tokens.slice(2, 4).map(Number);
  const pixels = tokens.slice(5).map(Number);
  const image = Array.from({length: height}, (_, y) =>
    pixels.slice(y * width, (y + 1) * width),
  );
  const decoded = image.map(() => new Array(width).fill(0));
  for (let top = 0; top < height; top += SIZE) {
    for (let left = 0; left < width; left += SIZE) {
      const code = encodeBlock(image, top, left, quality);
      console.log(code.join(' '));
      decodeBlock(code, decoded, top, left, quality);
    }
  }
  console.log(`P2\n${width} ${height}\n255`);
  console.log(decoded.map(row => row.join(' ')).join('\n'));
}

main();
