// Bit parzystości: zabezpiecza i sprawdza wiersze oraz kolumny bloku bitów.
// Wejście: r, potem r słów danych i r + 1 wierszy odebranego bloku.
// Wyjście: blok do wysłania, potem nieparzyste wiersze i kolumny odebranego.
'use strict';

const fs = require('node:fs');

function computeParity(bits) {
  // Każda jedynka odwraca wynik, a zero go nie zmienia.
  return bits.reduce((parity, bit) => parity ^ bit, 0);
}

function getColumns(rows) {
  return rows[0].map((_, j) => rows.map(row => row[j]));
}

function encodeBlock(words) {
  const rows = words.map(word => [...word, computeParity(word)]);
  // Ostatni wiersz obejmuje też kolumnę dopisanych bitów.
  return [...rows, getColumns(rows).map(computeParity)];
}

function findOddIndexes(words) {
  return [...words.keys()].filter(i => computeParity(words[i]) === 1);
}

function printIndexes(indexes) {
  console.log(indexes.length === 0 ? 'BRAK' : indexes.join(' '));
}

function main() {
  const [header, ...tokens] = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const wordCount = Number(header);
  const words = tokens.map(token => Array.from(token, Number));
  for (const row of encodeBlock(words.slice(0, wordCount))) {
    console.log(row.join(''));
  }
  const received = words.slice(wordCount);
  printIndexes(findOddIndexes(received));
  printIndexes(findOddIndexes(getColumns(received)));
}

main();
