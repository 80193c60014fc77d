// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q niepustych nazwisk z liter A–Z dowolnej wielkości.
// Wyjście: kod każdego nazwiska w osobnym wierszu.
'use strict';

const fs = require('node:fs');

const CODE_LENGTH = 4;
const GROUPS = ['BFPV', 'CGJKQSXZ', 'DT', 'L', 'MN', 'R'];

// Dla litery spoza sześciu grup zwraca 0.
function getDigit(letter) {
  return GROUPS.findIndex(group => group.includes(letter)) + 1;
}

function soundex(name) {
  let code = name[0].toUpperCase();
  let previous = getDigit(code);
  for (let i = 1; i < name.length && code.length < CODE_LENGTH; i++) {
    const letter = name[i].toUpperCase();
    // H i W, inaczej niż samogłoski, nie przerywają serii.
    if (letter === 'H' || letter === 'W') {
      continue;
    }
    const digit = getDigit(letter);
    if (digit !== 0 && digit !== previous) {
      code += digit;
    }
    previous = digit;
  }
  return code.padEnd(CODE_LENGTH, '0');
}

function main() {
  const [q, ...names] = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (const name of names.slice(0, Number(q))) {
    console.log(soundex(name));
  }
}

main();
