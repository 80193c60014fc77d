// Algorytm LZ77: kompresja z oknem przesuwnym i dekompresja.
// Wejście: rozmiar okna i limit długości dopasowania, niżej tekst (ASCII).
// Wyjście: trójki (odległość,długość,znak), a pod nimi zdekodowany tekst.
'use strict';

const fs = require('node:fs');

// Źródło może zachodzić na kodowany fragment.
function measureMatch(text, source, target, limit) {
  let length = 0;
  while (length < limit && text[source + length] === text[target + length]) {
    length++;
  }
  return length;
}

function encodeLz77(text, windowSize, maxLength) {
  const tokens = [];
  let i = 0;
  while (i < text.length) {
    // Ostatni znak tekstu zostawiamy na zamknięcie trójki.
    const limit = Math.min(maxLength, text.length - 1 - i);
    let best = {distance: 0, length: 0};
    for (let distance = 1; distance <= Math.min(windowSize, i); distance++) {
      const length = measureMatch(text, i - distance, i, limit);
      if (length > best.length) {
        best = {distance, length};
      }
    }
    tokens.push({...best, symbol: text[i + best.length]});
    i += best.length + 1;
  }
  return tokens;
}

function decodeLz77(tokens) {
  const symbols = [];
  for (const {distance, length, symbol} of tokens) {
    // Po jednym znaku, bo kopia może czytać to, co sama dopisała.
    for (let j = 0; j < length; j++) {
      symbols.push(symbols.at(-distance));
    }
    symbols.push(symbol);
  }
  return symbols.join('');
}

function formatToken({distance, length, symbol}) {
  return `(${distance},${length},${symbol})`;
}

function main() {
  const [header, text = ''] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const [windowSize, maxLength] = header.trim().split(/\s+/).map(Number);
  const tokens = encodeLz77(text, windowSize, maxLength);
  console.log(tokens.map(formatToken).join(' '));
  console.log(decodeLz77(tokens));
}

main();
