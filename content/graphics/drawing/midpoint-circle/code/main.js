// Rysowanie okręgu: algorytm punktu środkowego na obrazie ze znaków.
// Wejście: szerokość, wysokość i q, a potem q okręgów (środek x y, promień).
// Wyjście: obraz, w którym # oznacza piksel okręgu, a kropka tło.
'use strict';

const fs = require('node:fs');

function setPixel(image, x, y) {
  if (y >= 0 && y < image.length && x >= 0 && x < image[y].length) {
    image[y][x] = '#';
  }
}

function setMirroredPixels(image, center, dx, dy) {
  setPixel(image, center.x + dx, center.y + dy);
  setPixel(image, center.x - dx, center.y + dy);
  setPixel(image, center.x + dx, center.y - dy);
  setPixel(image, center.x - dx, center.y - dy);
}

function drawMidpointCircle(image, center, radius) {
  let y = radius;
  // Ujemna wartość oznacza, że punkt (x + 1, y - 1/2) leży w kole.
  let decision = 1 - radius;
  for (let x = 0; x <= y; x++) {
    setMirroredPixels(image, center, x, y);
    setMirroredPixels(image, center, y, x);
    // Przyrosty liczymy ze współrzędnych sprzed kroku.
    if (decision < 0) {
      decision += 2 * x + 3;
    } else {
      decision += 2 * (x - y) + 5;
      y--;
    }
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const width = readNumber();
  const height = readNumber();
  const circleCount = readNumber();
  const image = Array.from({length: height}, () => Array(width).fill('.'));
  for (let i = 0; i < circleCount; i++) {
    const center = {x: readNumber(), y: readNumber()};
    const radius = readNumber();
    drawMidpointCircle(image, center, radius);
  }
  console.log(image.map(row => row.join('')).join('\n'));
}

main();
