// Algorytm Knutha-Morrisa-Pratta: wszystkie wystąpienia wzorca w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
'use strict';

const fs = require('node:fs');

// Zwraca długość dopasowania po przeczytaniu kolejnego znaku.
function advanceMatch(pattern, prefix, matched, symbol) {
  // Próbujemy przedłużyć coraz krótsze prefikso-sufiksy.
  while (matched > 0 && pattern[matched] !== symbol) {
    matched = prefix[matched - 1];
  }
  return pattern[matched] === symbol ? matched + 1 : 0;
}

function computePrefixFunction(pattern) {
  const prefix = [0];
  for (let i = 1; i < pattern.length; i++) {
    prefix.push(advanceMatch(pattern, prefix, prefix[i - 1], pattern[i]));
  }
  return prefix;
}

function searchKmp(text, pattern) {
  const prefix = computePrefixFunction(pattern);
  const positions = [];
  let matched = 0;
  for (let i = 0; i < text.length; i++) {
    matched = advanceMatch(pattern, prefix, matched, text[i]);
    if (matched === pattern.length) {
      positions.push(i - matched + 1);
      // Koniec tego wystąpienia może być początkiem następnego.
      matched = prefix.at(-1);
    }
  }
  return positions;
}

function main() {
  const [text, pattern] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const positions = searchKmp(text, pattern);
  console.log(`${positions.length}\n${positions.join(' ')}`);
}

main();
