// Kodowanie długości serii (RLE): koduje napis i odtwarza go z kodu.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (długość,znak), a pod nimi zdekodowany napis.
'use strict';

const fs = require('node:fs');

// Długość serii ma się zmieścić w jednym bajcie.
const MAX_RUN_LENGTH = 255;

function encodeRunLength(text) {
  const runs = [];
  let start = 0;
  while (start < text.length) {
    const limit = Math.min(text.length, start + MAX_RUN_LENGTH);
    let end = start + 1;
    while (end < limit && text[end] === text[start]) {
      end++;
    }
    runs.push({count: end - start, symbol: text[start]});
    // Znak, który nie wszedł do serii, rozpoczyna następną.
    start = end;
  }
  return runs;
}

function decodeRunLength(runs) {
  return runs.map(({count, symbol}) => symbol.repeat(count)).join('');
}

function main() {
  const [text] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const runs = encodeRunLength(text);
  console.log(runs.map(({count, symbol}) => `(${count},${symbol})`).join(' '));
  console.log(decodeRunLength(runs));
}

main();
