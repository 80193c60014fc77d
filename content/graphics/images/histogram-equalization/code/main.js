// Wyrównywanie histogramu: rozkłada jasności pikseli na całą skalę.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM o wyrównanym histogramie.
'use strict';

const fs = require('node:fs');

function equalizeHistogram(pixels, maxValue) {
  const histogram = new Array(maxValue + 1).fill(0);
  for (const value of pixels) {
    histogram[value]++;
  }
  const darkest = histogram.findIndex(count => count > 0);
  const brighterCount = pixels.length - histogram[darkest];
  // W jednolitym obrazie nie ma czego rozsuwać.
  if (brighterCount === 0) {
    return [...pixels];
  }
  const table = new Array(maxValue + 1).fill(0);
  let rank = 0;
  for (let v = darkest + 1; v <= maxValue; v++) {
    // Liczymy piksele o jasności najwyżej v, pomijając najciemniejsze.
    rank += histogram[v];
    table[v] = Math.round((maxValue * rank) / brighterCount);
  }
  return pixels.map(value => table[value]);
}

function main() {
  // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
  const input = fs.readFileSync(0, 'utf8').replace(/#.*/g, '');
  const tokens = input.trim().split(/\s+/);
  const [width, height, maxValue, ...pixels] = tokens.slice(1).map(Number);
  const equalized = equalizeHistogram(pixels, maxValue);
  console.log(`P2\n${width} ${height}\n${maxValue}`);
  for (let start = 0; start < equalized.length; start += width) {
    console.log(equalized.slice(start, start + width).join(' '));
  }
}

main();
