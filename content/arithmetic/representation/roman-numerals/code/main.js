// Liczby rzymskie: zamienia liczby na zapis rzymski i z powrotem.
// Wejście: q, a potem q wierszy z liczbą albo zapisem rzymskim.
// Wyjście: wynik każdej zamiany albo BRAK dla błędnych danych.
'use strict';

const fs = require('node:fs');

// Kolejność od największej wartości jest potrzebna w toRoman.
const SYMBOL_VALUES = new Map([
  ['M', 1000],
  ['CM', 900],
  ['D', 500],
  ['CD', 400],
  ['C', 100],
  ['XC', 90],
  ['L', 50],
  ['XL', 40],
  ['X', 10],
  ['IX', 9],
  ['V', 5],
  ['IV', 4],
  ['I', 1],
]);

function toRoman(n) {
  if (n < 1 || n > 3999) {
    return null;
  }
  let numeral = '';
  for (const [symbol, value] of SYMBOL_VALUES) {
    while (n >= value) {
      numeral += symbol;
      n -= value;
    }
  }
  return numeral;
}

function fromRoman(numeral) {
  const values = [...numeral].map(letter => SYMBOL_VALUES.get(letter) ?? 0);
  let total = 0;
  for (const [i, value] of values.entries()) {
    const next = values[i + 1] ?? 0;
    total += value < next ? -value : value;
  }
  // Zamiana powrotna odrzuca obce litery i zapisy takie jak IC.
  return toRoman(total) === numeral ? total : null;
}

function main() {
  const [, ...queries] = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (const query of queries) {
    const isNumeral = /^[A-Z]/.test(query);
    const result = isNumeral ? fromRoman(query) : toRoman(Number(query));
    console.log(String(result ?? 'BRAK'));
  }
}

main();
