// Adler-32: oblicza sumę kontrolną złożoną z dwóch 16-bitowych liczników.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
'use strict';

const fs = require('node:fs');

// Największa liczba pierwsza mniejsza od 2^16.
const MODULUS = 65521;

function computeAdler32(data) {
  let a = 1;
  let b = 0;
  for (const byte of data) {
    a = (a + byte) % MODULUS;
    // Im wcześniejszy bajt, tym więcej razy trafia do b.
    b = (b + a) % MODULUS;
  }
  // Mnożymy, bo b << 16 mogłoby dać liczbę ujemną.
  return b * 2 ** 16 + a;
}

function main() {
  const [line] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  console.log(computeAdler32(Buffer.from(line)).toString(16).padStart(8, '0'));
}

main();
