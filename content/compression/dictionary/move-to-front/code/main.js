// Kodowanie Move-To-Front: zamienia znaki na indeksy i z powrotem.
// Wejście: wiersz z alfabetem (ASCII) i wiersz z tekstem nad tym alfabetem.
// Wyjście: indeksy liczone od 0, a pod nimi zdekodowany tekst.
'use strict';

const fs = require('node:fs');

// Pozostałe znaki zachowują wzajemną kolejność.
function moveToFront(symbols, index) {
  const symbol = symbols[index];
  symbols.copyWithin(1, 0, index);
  symbols[0] = symbol;
}

function encodeMtf(alphabet, text) {
  const symbols = [...alphabet];
  const indexes = [];
  for (const symbol of text) {
    const index = symbols.indexOf(symbol);
    indexes.push(index);
    moveToFront(symbols, index);
  }
  return indexes;
}

function decodeMtf(alphabet, indexes) {
  // Zaczynamy od tej samej listy co koder i powtarzamy jego ruchy.
  const symbols = [...alphabet];
  let text = '';
  for (const index of indexes) {
    text += symbols[index];
    moveToFront(symbols, index);
  }
  return text;
}

function main() {
  const [alphabet, text = ''] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const indexes = encodeMtf(alphabet, text);
  console.log(indexes.join(' '));
  console.log(decodeMtf(alphabet, indexes));
}

main();
