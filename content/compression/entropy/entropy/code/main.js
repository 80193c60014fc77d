// Entropia informacji: średnia liczba bitów, jaką niesie jeden znak tekstu.
// Wejście: wiersz znaków ASCII.
// Wyjście: entropia w bitach na znak, a pod nią liczba bitów całego tekstu.
'use strict';

const fs = require('node:fs');

function computeEntropy(text) {
  const counts = new Map();
  for (const symbol of text) {
    counts.set(symbol, (counts.get(symbol) ?? 0) + 1);
  }
  let entropy = 0;
  // W mapie są tylko znaki obecne w tekście, więc p jest dodatnie.
  for (const count of counts.values()) {
    const p = count / text.length;
    entropy += p * Math.log2(1 / p);
  }
  return entropy;
}

function main() {
  const [text] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const entropy = computeEntropy(text);
  console.log(entropy.toFixed(4));
  console.log((entropy * text.length).toFixed(4));
}

main();
