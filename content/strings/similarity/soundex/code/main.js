// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q wierszy z nazwiskami; liczą się tylko A–Z i a–z.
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
  let code = '';
  let previous = 0;
  for (let i = 0; i < name.length && code.length < CODE_LENGTH; i++) {
    if (!/[A-Za-z]/.test(name[i])) {
      continue;
    }
    const letter = name[i].toUpperCase();
    const digit = getDigit(letter);
    if (code === '') {
      code += letter;
    } else if (digit !== 0 && digit !== previous) {
      code += digit;
    }
    // H i W, inaczej niż samogłoski, nie przerywają serii.
    if (letter !== 'H' && letter !== 'W') {
      previous = digit;
    }
  }
  return code.padEnd(CODE_LENGTH, '0');
}

function main() {
  const [q, ...names] = fs.readFileSync(0, 'utf8').split('\n');
  for (const name of names.slice(0, Number(q))) {
    console.log(soundex(name));
  }
}

main();
