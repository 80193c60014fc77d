// Algorytm LZW z kodami 12-bitowymi: kompresja i dekompresja.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: kody fraz, a pod nimi zdekodowany tekst.
'use strict';

const fs = require('node:fs');

const ALPHABET_SIZE = 256;
const MAX_CODE_COUNT = 4096;

function encodeLzw(text) {
  if (text === '') {
    return [];
  }
  // Kodowi frazy i znakowi przypisuje kod frazy o ten znak dłuższej.
  const dictionary = new Map();
  const codes = [];
  let current = text.charCodeAt(0);
  for (let i = 1; i < text.length; i++) {
    const symbol = text.charCodeAt(i);
    const key = current * ALPHABET_SIZE + symbol;
    if (dictionary.has(key)) {
      current = dictionary.get(key);
      continue;
    }
    codes.push(current);
    const nextCode = ALPHABET_SIZE + dictionary.size;
    if (nextCode < MAX_CODE_COUNT) {
      dictionary.set(key, nextCode);
    }
    current = symbol;
  }
  codes.push(current);
  return codes;
}

function decodeLzw(codes) {
  const phrases = Array.from({length: ALPHABET_SIZE}, (_, code) =>
    String.fromCharCode(code),
  );
  let text = '';
  let previous = '';
  for (const code of codes) {
    // Nieznany kod to poprzednia fraza i jej pierwszy znak.
    const phrase = phrases[code] ?? previous + previous[0];
    text += phrase;
    if (previous !== '' && phrases.length < MAX_CODE_COUNT) {
      phrases.push(previous + phrase[0]);
    }
    previous = phrase;
  }
  return text;
}

function main() {
  const [text] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const codes = encodeLzw(text);
  console.log(codes.join(' '));
  console.log(decodeLzw(codes));
}

main();
