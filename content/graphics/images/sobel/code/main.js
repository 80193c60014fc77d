// Operator Sobela: wyznacza siłę krawędzi w każdym pikselu obrazu.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM z długościami gradientu podzielonymi przez 4.
'use strict';

const fs = require('node:fs');

// Powielamy skrajne piksele, żeby brzeg obrazu nie udawał krawędzi.
function getPixel(image, y, x) {
  const row = image[Math.min(Math.max(y, 0), image.length - 1)];
  return row[Math.min(Math.max(x, 0), row.length - 1)];
}

function computeMagnitude(image, y, x) {
  let gx = 0;
  let gy = 0;
  for (let i = -1; i <= 1; i++) {
    const weight = i === 0 ? 2 : 1;
    gx += weight * getPixel(image, y + i, x + 1);
    gx -= weight * getPixel(image, y + i, x - 1);
    gy += weight * getPixel(image, y + 1, x + i);
    gy -= weight * getPixel(image, y - 1, x + i);
  }
  return Math.sqrt(gx * gx + gy * gy);
}

function applySobel(image, maxValue) {
  return image.map((row, y) =>
    row.map((_, x) => {
      // Dzielimy przez sumę wag 1 + 2 + 1, by wrócić do skali jasności.
      const strength = computeMagnitude(image, y, x) / 4;
      return Math.min(Math.round(strength), maxValue);
    }),
  );
}

function main() {
  // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
  const input = fs.readFileSync(0, 'utf8').replace(/#.*/g, '');
  const tokens = input.trim().split(/\s+/);
  const [width, height, maxValue, ...pixels] = tokens.slice(1).map(Number);
  const image = Array.from({length: height}, (_, y) =>
    pixels.slice(y * width, (y + 1) * width),
  );
  console.log(`P2\n${width} ${height}\n${maxValue}`);
  for (const row of applySobel(image, maxValue)) {
    console.log(row.join(' '));
  }
}

main();
