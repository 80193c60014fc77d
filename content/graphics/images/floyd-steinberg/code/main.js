// Algorytm Floyda-Steinberga: oddaje szarości czarnymi i białymi pikselami.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM po rozproszeniu błędu.
'use strict';

const fs = require('node:fs');

// Zmienia obraz w miejscu.
function applyFloydSteinberg(image, maxValue) {
  const width = image[0].length;
  // Kolumna x ma indeks x + 1, a skrajne pola leżą poza obrazem.
  let errors = new Float64Array(width + 2);
  for (const row of image) {
    const nextErrors = new Float64Array(width + 2);
    for (let x = 0; x < width; x++) {
      const value = row[x] + errors[x + 1];
      row[x] = value < maxValue / 2 ? 0 : maxValue;
      // Błąd dostaje prawy sąsiad i trzej dolni, licząc od lewej.
      const error = value - row[x];
      errors[x + 2] += (error * 7) / 16;
      nextErrors[x] += (error * 3) / 16;
      nextErrors[x + 1] += (error * 5) / 16;
      nextErrors[x + 2] += error / 16;
    }
    errors = nextErrors;
  }
}

function main() {
  // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
  const input = fs.readFileSync(0, 'utf8').replace(/#.*/g, '');
  const tokens = input.trim().split(/\s+/);
  const [width, height, maxValue, ...pixels] = tokens.slice(1).map(Number);
  const image = Array.from({length: height}, (_, y) =>
    pixels.slice(y * width, (y + 1) * width),
  );
  applyFloydSteinberg(image, maxValue);
  console.log(`P2\n${width} ${height}\n${maxValue}`);
  console.log(image.map(row => row.join(' ')).join('\n'));
}

main();
