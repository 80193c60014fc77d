// Porządek leksykograficzny: porównuje napisy według kodów znaków.
// Wejście: q, a potem q par napisów, każdy napis w osobnym wierszu.
// Wyjście: znak <, = albo > dla każdej pary.
'use strict';

const fs = require('node:fs');

const RELATION_SYMBOLS = '<=>';

// Zwraca -1, gdy first < second, 1, gdy first > second, a inaczej 0.
function compareTexts(first, second) {
  const shorterLength = Math.min(first.length, second.length);
  for (let i = 0; i < shorterLength; i++) {
    if (first[i] !== second[i]) {
      return Math.sign(first.charCodeAt(i) - second.charCodeAt(i));
    }
  }
  // Jeden napis jest prefiksem drugiego, więc rozstrzyga długość.
  return Math.sign(first.length - second.length);
}

function main() {
  const [pairCount, ...lines] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  for (let i = 0; i < Number(pairCount); i++) {
    const [first = '', second = ''] = lines.slice(2 * i, 2 * i + 2);
    console.log(RELATION_SYMBOLS[compareTexts(first, second) + 1]);
  }
}

main();
