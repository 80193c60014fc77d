// Metoda Otsu: dobiera próg i zamienia obraz na czarno-biały.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM z progiem t w komentarzu.
'use strict';

const fs = require('node:fs');

const TIE_TOLERANCE = 1e-14;

function findOtsuThreshold(pixels, maxValue) {
  const histogram = new Array(maxValue + 1).fill(0);
  let totalSum = 0;
  for (const value of pixels) {
    histogram[value]++;
    totalSum += value;
  }
  let darkCount = 0;
  let darkSum = 0;
  let threshold = 0;
  let bestScore = 0;
  for (let t = 0; t < maxValue; t++) {
    // Klasa ciemna obejmuje jasności od 0 do t włącznie.
    darkCount += histogram[t];
    darkSum += t * histogram[t];
    const lightCount = pixels.length - darkCount;
    const lightSum = totalSum - darkSum;
    if (darkCount === 0 || lightCount === 0) {
      continue;
    }
    const difference = darkCount * lightSum - lightCount * darkSum;
    const score = difference ** 2 / (darkCount * lightCount);
    // Margines sprawia, że o remisie nie rozstrzyga zaokrąglenie.
    if (score > bestScore * (1 + TIE_TOLERANCE)) {
      bestScore = score;
      threshold = t;
    }
  }
  return threshold;
}

function main() {
  // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
  const input = fs.readFileSync(0, 'utf8').replace(/#.*/g, '');
  const tokens = input.trim().split(/\s+/);
  const [width, height, maxValue, ...pixels] = tokens.slice(1).map(Number);
  const threshold = findOtsuThreshold(pixels, maxValue);
  const binary = pixels.map(value => (value <= threshold ? 0 : maxValue));
  console.log(`P2\n# t = ${threshold}\n${width} ${height}\n${maxValue}`);
  for (let start = 0; start < binary.length; start += width) {
    console.log(binary.slice(start, start + width).join(' '));
  }
}

main();
