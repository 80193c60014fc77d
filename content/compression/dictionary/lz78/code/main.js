// Algorytm LZ78: dzieli tekst na frazy i odtwarza go z ich opisów.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (numer frazy,znak), a pod nimi zdekodowany tekst.
'use strict';

const fs = require('node:fs');

function encodeLz78(text) {
  const dictionary = new Map();
  const tokens = [];
  // Numer dopasowanej frazy; 0 to fraza pusta.
  let prefix = 0;
  for (let i = 0; i < text.length; i++) {
    const key = `${prefix},${text[i]}`;
    // Ostatni znak zamyka parę nawet wtedy, gdy fraza jest znana.
    if (dictionary.has(key) && i < text.length - 1) {
      prefix = dictionary.get(key);
    } else {
      tokens.push({prefix, symbol: text[i]});
      dictionary.set(key, tokens.length);
      prefix = 0;
    }
  }
  return tokens;
}

function decodeLz78(tokens) {
  const symbols = [];
  // Frazę pamiętamy jako fragment już odtworzonego tekstu.
  const phrases = [{start: 0, length: 0}];
  for (const {prefix, symbol} of tokens) {
    const {start, length} = phrases[prefix];
    phrases.push({start: symbols.length, length: length + 1});
    symbols.push(...symbols.slice(start, start + length), symbol);
  }
  return symbols.join('');
}

function main() {
  const [text] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const tokens = encodeLz78(text);
  const labels = tokens.map(({prefix, symbol}) => `(${prefix},${symbol})`);
  console.log(labels.join(' '));
  console.log(decodeLz78(tokens));
}

main();
