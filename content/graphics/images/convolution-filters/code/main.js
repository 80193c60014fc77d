// Filtr splotowy: zastępuje każdy piksel ważoną sumą jego otoczenia.
// Wejście: obraz PGM (P2), nieparzyste k i maska k na k.
// Wyjście: przefiltrowany obraz PGM.
'use strict';

const fs = require('node:fs');

function clampValue(value, limit) {
  return Math.min(Math.max(value, 0), limit);
}

// Poza obrazem powielamy najbliższy piksel z brzegu.
function getPixel(image, y, x) {
  const row = image[clampValue(y, image.length - 1)];
  return row[clampValue(x, row.length - 1)];
}

function computeWeightedSum(image, kernel, y, x) {
  const radius = Math.floor(kernel.length / 2);
  let sum = 0;
  for (let i = 0; i < kernel.length; i++) {
    for (let j = 0; j < kernel.length; j++) {
      // Odejmowanie indeksów obraca maskę o 180 stopni.
      sum += kernel[i][j] * getPixel(image, y + radius - i, x + radius - j);
    }
  }
  return sum;
}

function convolveImage(image, kernel, maxValue) {
  const weightSum = kernel.flat().reduce((sum, weight) => sum + weight);
  const divisor = Math.max(weightSum, 1);
  return image.map((row, y) =>
    row.map((_, x) => {
      const sum = computeWeightedSum(image, kernel, y, x);
      return clampValue(Math.round(sum / divisor), maxValue);
    }),
  );
}

function main() {
  // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
  const input = fs.readFileSync(0, 'utf8').replace(/#.*/g, '');
  const tokens = input.split(/\s+/).slice(1).values();
  const readNumber = () => Number(tokens.next().value);
  const readRow = length => Array.from({length}, readNumber);
  const [width, height, maxValue] = readRow(3);
  const image = Array.from({length: height}, () => readRow(width));
  const k = readNumber();
  const kernel = Array.from({length: k}, () => readRow(k));
  console.log(`P2\n${width} ${height}\n${maxValue}`);
  for (const row of convolveImage(image, kernel, maxValue)) {
    console.log(row.join(' '));
  }
}

main();
