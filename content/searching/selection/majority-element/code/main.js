// Wyszukiwanie lidera: znajduje wartość zajmującą ponad połowę ciągu.
// Wejście: n, a potem n liczb.
// Wyjście: lider albo BRAK.
'use strict';

const fs = require('node:fs');

function findMajority(values) {
  let candidate = null;
  // Przeczytane liczby to pary różnych wartości i surplus kopii kandydata.
  let surplus = 0;
  for (const value of values) {
    if (surplus === 0) {
      candidate = value;
    }
    surplus += value === candidate ? 1 : -1;
  }

  // Jakiś kandydat zostaje także wtedy, gdy lidera nie ma.
  let occurrenceCount = 0;
  for (const value of values) {
    if (value === candidate) {
      occurrenceCount++;
    }
  }
  return occurrenceCount > values.length / 2 ? candidate : null;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  console.log(findMajority(values) ?? 'BRAK');
}

main();
