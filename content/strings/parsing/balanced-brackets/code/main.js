// Poprawność nawiasowania: sprawdza stosem pary (), [] i {}.
// Wejście: jeden wiersz; znaki inne niż nawiasy są pomijane.
// Wyjście: TAK albo NIE i w drugim wierszu pozycja błędu, liczona od zera.
'use strict';

const fs = require('node:fs');

const OPENING = '([{';
const CLOSING = ')]}';

// Zwraca pozycję błędnego nawiasu albo -1, gdy nawiasowanie jest poprawne.
function findBracketError(text) {
  // Pozycje nawiasów, które czekają na zamknięcie.
  const stack = [];
  for (let i = 0; i < text.length; i++) {
    if (OPENING.includes(text[i])) {
      stack.push(i);
    } else if (CLOSING.includes(text[i])) {
      const expected = OPENING[CLOSING.indexOf(text[i])];
      if (stack.length === 0 || text[stack.pop()] !== expected) {
        return i;
      }
    }
  }
  return stack.at(-1) ?? -1;
}

function main() {
  const [text] = fs.readFileSync(0, 'utf8').split('\n');
  const errorIndex = findBracketError(text);
  console.log(errorIndex === -1 ? 'TAK' : `NIE\n${errorIndex}`);
}

main();
