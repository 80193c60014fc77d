// Funkcja Z: długość wspólnego prefiksu napisu i każdego jego sufiksu.
// Wejście: wiersz małych liter, być może pusty.
// Wyjście: tablica Z w jednym wierszu; Z[0] to długość napisu.
'use strict';

const fs = require('node:fs');

function computeZFunction(text) {
  const n = text.length;
  if (n === 0) {
    return [];
  }
  const z = [n];
  // Okno [left, right) to kopia prefiksu, która sięga najdalej w prawo.
  let left = 0;
  let right = 0;
  for (let i = 1; i < n; i++) {
    // Wcześniejszemu wynikowi wolno ufać tylko do brzegu okna.
    let length = i < right ? Math.min(z[i - left], right - i) : 0;
    while (i + length < n && text[length] === text[i + length]) {
      length++;
    }
    z.push(length);
    if (i + length > right) {
      left = i;
      right = i + length;
    }
  }
  return z;
}

function main() {
  const text = fs.readFileSync(0, 'utf8').trim();
  console.log(computeZFunction(text).join(' '));
}

main();
